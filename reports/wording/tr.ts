import type {Phrases} from './en';

export const tr: Phrases = {
  decimalMark: ',',
  listSeparator: ', ',
  unknown: 'Bilinmiyor',
  'unit.mbps': '{n}\u00a0Mbps',
  'unit.kbps': '{n}\u00a0kbps',
  'unit.ms': '{n}\u00a0ms',
  'unit.dbm': '{n}\u00a0dBm',
  'unit.percent': '%{n}',
  'unit.metres': '{n}\u00a0m',
  'unit.feet': '{n}\u00a0ft',

  'title.acceptance': 'Kabul tutanağı',
  'title.survey': 'Keşif raporu',
  'title.surveySubject': 'Kamera noktaları, ağ bağlantıları ve internet hattı',
  'footer.fingerprint': 'Parmak izi (SHA-256)',
  'footer.page': 'Sayfa {page} / {pages}',
  'stamp.draftWord': 'TASLAK',
  'stamp.draft': 'TASLAK: kesinleşmedi. Numara, saat ve parmak izi geçicidir.',
  'stamp.watermark': '{product} ile hazırlandı',

  'fact.reportId': 'Belge no',
  'fact.issuedAt': 'Düzenlenme',
  'fact.replaces': 'Yerine geçtiği belge',
  'fact.customer': 'Müşteri',
  'fact.address': 'Saha',
  'fact.phone': 'Telefon',
  'fact.signer': 'Müşteri yetkilisi',
  'fact.technician': 'Teknisyen',
  'fact.recording': 'Kayıt',
  'fact.plannedModel': 'Planlanan model',
  'fact.guaranteeStart': 'Garanti başlangıcı',
  'fact.time': 'Zaman',
  'recording.nvr': 'Ağ kayıt cihazı (NVR)',
  'recording.dvr': 'Dijital kayıt cihazı (DVR)',
  'recording.sdCard': 'Her kamerada SD kart',
  'recording.cloud': 'Bulut',

  'position.title': '{number}. {name}',
  'position.reference': 'No\u00a0{number}',
  'position.streams': 'Ana akış {main}, alt akış {sub}',
  'position.location': 'Konum',
  'position.notes': 'Notlar',
  'photos.title': 'Fotoğraflar',
  'photos.leftOut': 'Bu belgeye eklenmedi',
  'photos.withheld': 'Cihaz etiketi göründüğü için eklenmeyen: {count}',
  'photo.survey': 'Keşif',
  'photo.installed': 'Kurulum sonrası',

  'column.number': 'No',
  'column.position': 'Nokta',
  'column.device': 'Model ve seri numarası',
  'column.address': 'IP ve MAC',
  'column.networkCheck': 'Ağ kontrolü',
  'column.equipment': 'Ekipman',
  'column.reason': 'Neden',
  'column.removedDevice': 'Sökülen cihaz',
  'column.reasonAndDate': 'Neden ve tarih',
  'column.check': 'Kontrol',
  'column.result': 'Sonuç',
  'column.defect': 'Eksik',
  'column.dueDate': 'Giderilme tarihi',
  'column.notes': 'Notlar ve konum',
  'column.item': 'Kalem',
  'column.link': 'Bağlantı',

  'section.devices': 'Kurulan cihazlar',
  'section.equipment': 'Diğer ekipman',
  'section.withoutDevice': 'Cihazı olmayan noktalar',
  'section.replaced': 'Değiştirilen cihazlar',
  'section.cameraChecks': 'Kamera kontrolleri',
  'section.systemChecks': 'Sistem kontrolleri',
  'section.defects': 'Eksikler',
  'section.notes': 'Noktalara göre notlar',
  'section.tally': 'Nokta sayısı: {count}',
  'section.line': 'İnternet hattı',
  'section.upload': 'Gereken yükleme hızı',
  'section.summary': 'Özet',
  'section.positions': 'Noktalar',
  'section.conclusion': 'Sonuç',
  'section.thresholds': 'Eşikler ve kaynaklar',
  'section.method': 'Yöntem ve sınırlar',

  'outcome.title': 'Sonuç',
  'outcome.accepted': 'Kabul edildi',
  'outcome.withReservations': 'Şartlı kabul',
  'outcome.notAccepted': 'Kabul edilmedi',
  'outcome.open': 'Kaydedilmedi',
  'outcome.byHand': 'İmzaların üstünde elle işaretlenecek',
  'tally.positions': 'Nokta',
  'tally.installed': 'Kuruldu',
  'tally.leftOut': 'Kapsam dışı',
  'tally.noDevice': 'Cihaz kaydı yok',
  'tally.failedChecks': 'Uygun olmayan kontrol',
  'tally.defects': 'Kayıtlı eksik',

  'device.noModel': 'Model bilinmiyor',
  'device.noSerial': 'Seri numarası bilinmiyor',
  'device.noIp': 'IP bilinmiyor',
  'device.noMac': 'MAC bilinmiyor',
  'device.labelSerial': 'Etikette: {value}',
  'device.firmware': 'Yazılım sürümü: {value}',
  'device.planned': 'Planlanan: {value}',
  'device.macInferred': 'MAC türetildi',
  'device.macInferredNote':
    'Türetilen MAC, cihazın ONVIF kimliğinden çıkarılmıştır. Cihaz bu adresi kendisi bildirmedi.',
  'source.label': 'Etiketten',
  'source.scan': 'Ağ taramasından',
  'source.typed': 'Elle girildi',
  'equipment.recorder': 'Kayıt cihazı',
  'equipment.disk': 'Disk',
  'equipment.switch': 'Ağ anahtarı',
  'equipment.other': 'Diğer',
  'network.seen': 'Görüldü',
  'network.seenElsewhere': 'Başka adreste görüldü',
  'network.unconfirmed': 'Doğrulanamadı',
  'network.silence':
    '“Doğrulanamadı” bir arıza değildir. Kayıt cihazının arkasındaki ya da başka ağdaki bir kamera taramaya yanıt vermez.',

  'check.pass': 'Uygun',
  'check.fail': 'Uygun değil',
  'check.notApplicable': 'Uygulanmaz',
  'check.notChecked': 'Kontrol edilmedi',
  'check.view': 'Görüş açısı',
  'check.recording': 'Kayıt',
  'check.night': 'Gece görüntüsü',
  'check.clock': 'Tarih ve saat doğru',
  'check.playback': 'Kayıtlar oynatılıyor',
  'check.remoteView': 'Uzaktan izleme çalışıyor',
  'check.passwords': 'Parolalar teslim edildi',
  'check.training': 'Müşteriye eğitim verildi',
  'defect.system': 'Genel',
  'defect.noDate': 'Tarih belirlenmedi',

  'notClaimed.title': 'Bu tutanağın ileri sürmedikleri',
  'notClaimed.later':
    'Kurulumu belirtilen zamanlardaki hâliyle anlatır. Sonraki durumu, fotoğrafların dışında kalan kapsama alanı ya da kayıtların ne kadar saklandığı hakkında bir şey söylemez.',
  'notClaimed.checks':
    'Yalnızca sonucu yazılı kontroller yapılmıştır. Bir cihazın ağda görülmesi, kayıt yaptığını ya da kullanılabilir görüntü verdiğini göstermez.',
  'notClaimed.identity':
    'Model, seri numarası ve adresler etiketlerin, cihazların ya da teknisyenin bildirdiği gibidir. Üreticilerle doğrulanmamıştır.',
  'notClaimed.standards':
    'Gizlilik, elektrik güvenliği ve ağ güvenliği dâhil, herhangi bir standarda ya da yasaya uygunluk belgesi değildir.',
  'notClaimed.contract':
    'Sözleşmeyi ya da garanti koşullarını değiştirmez ve sistemin zararı önleyeceğini taahhüt etmez.',
  'integrity.title': 'Parmak izi',
  'integrity.text':
    'Her sayfanın altındaki parmak izi, PDF’e record.json adıyla eklenen belge içeriğinin SHA-256 özetidir. İçeriğin değişmediğini gösterir. Kimin ne zaman imzaladığını kanıtlamaz ve kâğıda elle eklenenleri kapsamaz. Başka içerikle yeniden düzenlenen bir belge ancak karşı tarafın kopyasıyla karşılaştırılınca anlaşılır; bu yüzden her iki taraf da bu dosyayı saklamalıdır.',
  'integrity.undrawn':
    '\ufffd işareti, bu belgenin yazı tiplerinde bulunmayan bir karakterin yerini tutar. Metnin tamamı record.json dosyasındadır.',

  'signing.title': 'İmzalar',
  'signing.declaration':
    'Aşağıda imzası bulunanlar bu tutanağı okumuş olup neyin kurulduğunu, neyin kontrol edildiğini ve neyin açık kaldığını doğru yansıttığını onaylar.',
  'signing.received':
    'Müşterinin imzası yalnızca bu raporun teslim alındığını gösterir.',
  'signing.customer': 'Müşteri adına',
  'signing.technician': 'Kurulum firması adına',
  'signing.name': 'Ad soyad:',
  'signing.screen': 'Ekranda imzalandı',
  'signing.paper': 'İmza ve tarih',
  'signing.absent': 'Hazır bulunmadı',
  'signing.declined': 'İmzadan kaçındı',
  'signing.unsigned': 'İmzalanmadı',

  'verdict.good': 'İyi',
  'verdict.fair': 'Orta',
  'verdict.poor': 'Zayıf',
  'verdict.noAnswer': 'Yönlendirici yanıt vermedi',
  'verdict.cabled': 'Kablolu',
  'verdict.notMeasured': 'Ölçülmedi',
  'verdict.leftOut': 'Kapsam dışı',
  'figure.download': 'İndirme',
  'figure.upload': 'Yükleme',
  'figure.latency': 'Gecikme',
  'figure.jitter': 'Jitter',
  'figure.loss': 'Paket kaybı',
  'figure.signal': 'Sinyal',
  'figure.channel': 'Kanal',
  'figure.linkRate': 'Bağlantı hızı',
  'figure.score': 'Puan',
  'reading.missing': 'Ölçülmedi: {list}',
  'reading.blank':
    'Çizgi, ölçülmeyen ya da puanlanmayan değeri gösterir. Sinyal ölçülmediyse puan aralık olarak verilir.',
  'reading.probes': 'Sınamalar',
  'reading.answers': '{sent} gönderildi, {answered} yanıtlandı',

  'line.notMeasured': 'İnternet hattı ölçülmedi.',
  'line.isp': 'Sağlayıcı',
  'line.source': 'Kaynak',
  'line.tested': 'Teknisyenin telefonundan yapılan hız testi.',
  'line.enteredByHand':
    'Hat değerleri elle girildi, uygulama tarafından ölçülmedi.',
  'line.overMobileData':
    'Test mobil veri üzerinden yapıldı; sahanın kendi hattı hakkında bilgi vermez.',
  'upload.cameras':
    'Kameralar ({count}): ana ve alt akışlar, {headroom} pay ile',
  'upload.viewers': 'Uzaktan izleyenler ({count})',
  'upload.required': 'Gereken',
  'upload.measured': 'Hattın yükleme hızı',
  'upload.usable': 'Kullanılabilir: hattın {share} kadarı',
  'upload.offSite':
    'Kayıt saha dışında yapıldığından her kameranın akışları hattı kullanır. Her uzak izleyici bir alt akış alır.',
  'upload.onSite':
    'Kayıt sahada kaldığından hattı yalnızca uzak izleyiciler kullanır. Her biri bir ana akış alır.',

  'conclusion.upload.pass':
    'Hat yeterli: gereken {required}, kullanılabilir {usable}.',
  'conclusion.upload.fail':
    'Hat yetersiz: gereken {required}, kullanılabilir {usable}. Daha yüksek yükleme hızı ya da daha düşük bit hızları gerekir.',
  'conclusion.upload.notMeasured':
    'Gereken yükleme hızı {required}. Hat ölçülmediği için değerlendirilmedi.',
  'conclusion.good': 'Wi-Fi bağlantısı iyi olan noktalar: {list}.',
  'conclusion.fair':
    'Bağlantısı orta olan, görüntünün zaman zaman takılabileceği noktalar: {list}.',
  'conclusion.poor':
    'Bağlantısı zayıf olan, kablo ya da daha yakın bir erişim noktası gerektiren noktalar: {list}.',
  'conclusion.noAnswer':
    'Yönlendirici yanıt vermediği için bağlantısı değerlendirilmeyen noktalar: {list}.',
  'conclusion.notMeasured': 'Ölçülmeyen noktalar: {list}.',
  'conclusion.cabled':
    'Kablo çekileceği için Wi-Fi değerlendirmesi yapılmayan noktalar: {list}.',
  'conclusion.range':
    'Sinyal ölçülmediği için bağlantısı derecesinden kötü olabilecek noktalar: {list}.',
  'thresholds.score':
    'Bağlantı 100 puanla başlar. {latency} üzerindeki her {latencyStep} gecikme için 1, {jitter} üzerindeki her milisaniye jitter için {pointsPerJitterMs}, her yüzde bir paket kaybı için {pointsPerLossPct} puan düşülür.',
  'thresholds.signal':
    '{floor} altındaki her desibel sinyal {pointsPerDb} puan, toplamda en çok {signalPoints} puan düşürür. Telefon sinyal değeri vermiyorsa (iOS gibi) puan {signalPoints} puan aşağı uzanan bir aralıktır ve üst ucuna göre derecelendirilir.',
  'thresholds.grades':
    'Bağlantı {goodFrom} puandan itibaren İyi, {fairFrom} puandan itibaren Orta, bunun altında Zayıf sayılır.',
  'thresholds.upload':
    'Gereken yükleme hızı hattın yükleme hızının en çok {usable} kadarıysa hat yeterlidir. Değerler yuvarlanmadan önce karşılaştırılır.',
  'thresholds.sources':
    'Bu eşikler uygulamanın kendi eşikleridir. Bunları belirleyen bir standart yoktur; {floor} Wi-Fi üzerinden video için yaygın uygulamaya dayanır.',
  'method.probes':
    'Her nokta, orada tutulan bir telefondan ölçülür. Bir sınama, yönlendiriciyle yapılan süresi ölçülmüş tek bir TCP el sıkışmasıdır; ret de yanıt sayılır. Yanıtsız sınama, yeniden gönderilmeden önce, bir saniye içinde bırakılır ve kayıp sayılır.',
  'method.jitter':
    'Gecikme, ortalama gidiş dönüş süresidir. Jitter, ardışık gidiş dönüş süreleri arasındaki mutlak farkların ortalamasıdır. Kayıp, tek bir sınamadan daha hassas gösterilemez.',
  'method.line':
    'Hız testi telefondan tek bir sunucuya yapılır; Wi-Fi ve o sunucu sonucu sınırlayabilir. Gecikme, jitter ve kayıp, o sunucuya gönderilen aynı tür sınamalardan gelir.',
  'method.upload':
    'Gereken yükleme hızı planlanan bit hızlarından hesaplanır. Gerçek bir kameranın bit hızı sahneye ve ışığa göre değişir.',
  'method.limits':
    'Her ölçüm yalnızca yapıldığı an için geçerlidir ve telefonun anteni kameranınkiyle aynı değildir. Bu rapor performans garantisi ya da herhangi bir standarda göre sertifika değildir.',
};
