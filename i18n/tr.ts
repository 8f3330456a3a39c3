// Model-written; not yet reviewed by a native speaker.
import type {Catalogue} from './en';

export const tr: Catalogue = {
  'acceptance.against.defects': 'Açık eksik: {count, number}',
  'acceptance.against.failed': 'Uygun olmayan kontrol: {count, number}',
  'acceptance.against.open': 'Bekleyen nokta: {count, number}',
  'acceptance.against.title': '“Şartlı kabul” daha uygun olabilir',
  'acceptance.check.clock': 'Tarih ve saat doğru',
  'acceptance.check.night': 'Gece görüntüsü',
  'acceptance.check.passwords': 'Parolalar teslim edildi',
  'acceptance.check.playback': 'Kayıtlar oynatılıyor',
  'acceptance.check.recording': 'Kayıt',
  'acceptance.check.remoteView': 'Uzaktan izleme çalışıyor',
  'acceptance.check.training': 'Müşteriye eğitim verildi',
  'acceptance.check.view': 'Görüş açısı',
  'acceptance.checksHint':
    'Sonuç seçilmezse tutanakta “Kontrol edilmedi” yazar. Silmek için sonuca yeniden dokunun.',
  'acceptance.decision': 'Müşterinin kararı',
  'acceptance.decision.clear': 'Sonucu temizle',
  'acceptance.defect.add': 'Eksik ekle',
  'acceptance.defect.delete': 'Bu eksik silinsin mi?',
  'acceptance.defect.description': 'Sorun nedir',
  'acceptance.defect.due': 'Son tarih {day}',
  'acceptance.defect.dueDate': 'Giderilme tarihi',
  'acceptance.defect.general':
    'Tüm sistemle ilgilidir. Bir eksiği tek kameraya bağlamak için o noktadan ekleyin.',
  'acceptance.defect.position': 'Nokta: {position}',
  'acceptance.defect.title': 'Eksik',
  'acceptance.defects': 'Eksikler',
  'acceptance.guarantee': 'Garanti',
  'acceptance.guaranteeStart': 'Garanti başlangıcı',
  'acceptance.outcome': 'Sonuç',
  'acceptance.outcome.accepted': 'Kabul edildi',
  'acceptance.outcome.notAccepted': 'Kabul edilmedi',
  'acceptance.outcome.withReservations': 'Şartlı kabul',
  'acceptance.result.fail': 'Uygun değil',
  'acceptance.result.notApplicable': 'Uygulanmaz',
  'acceptance.result.pass': 'Uygun',
  'acceptance.systemChecks': 'Sistem kontrolleri',
  'acceptance.title': 'Kontroller ve sonuç',
  'ads.banner': 'Reklam · Camera Survey ücretsizdir.',
  'ads.choose.text': 'Karşılığında ne alacağınızı seçin.',
  'ads.choose.title': 'Kısa bir video izleyin',
  'ads.failed.text':
    'Ödül kazanılmadı. İstediğiniz zaman yeniden deneyebilirsiniz.',
  'ads.failed.title': 'Video tamamlanmadı',
  'ads.hide': 'Gizle',
  'ads.reward.adFree': '{minutes} dakika reklamsız kullanım',
  'ads.reward.cleanExport': 'Filigransız bir PDF',
  'app.back': 'Geri',
  'app.crash.text': 'Kaydettiğiniz her şey telefonda duruyor.',
  'app.crash.title': 'Bu ekranda bir hata oluştu',
  'app.tab.jobs': 'İşler',
  'app.tab.scanner': 'Tarama',
  'app.tab.settings': 'Ayarlar',
  'app.tab.tools': 'Araçlar',
  'changeNetwork.after': 'Sonra',
  'changeNetwork.backToForm': 'Forma dön',
  'changeNetwork.before': 'Önce',
  'changeNetwork.checking': 'Gönderildi, henüz doğrulanmadı. Cihaz aranıyor…',
  'changeNetwork.close': 'Kapat',
  'changeNetwork.code': 'Cihazın verdiği kod: {code}',
  'changeNetwork.confirm': 'Onayla',
  'changeNetwork.dhcpGoesOff':
    'DHCP kapalı olacak; cihaz, biri değiştirene kadar bu adresi korur.',
  'changeNetwork.dhcpUnknown':
    'Cihaz DHCP’nin açık olup olmadığını bildirmedi. Kapalı olduğunu web arayüzünden kontrol edin.',
  'changeNetwork.done': 'Bitti',
  'changeNetwork.hiddenPort':
    'Tarama bu cihazın TCP portunu göstermez. Sonraki taramadan itibaren cihaz yalnızca web arayüzünden değiştirilebilir.',
  'changeNetwork.ip.hint':
    'Yönlendiricinin dağıtmadığı bir adres seçin. Yalnızca taramadaki cihazlarla karşılaştırılır.',
  'changeNetwork.kept': 'Değişmez',
  'changeNetwork.leavesSubnet':
    'Yeni adres telefonun alt ağının ({subnet}) dışında. Telefon cihaza bir daha ulaşamayabilir ve bunu geri alamayabilir.',
  'changeNetwork.login': 'Cihaz girişi',
  'changeNetwork.lookAgain': 'Yeniden ara',
  'changeNetwork.now': 'Şimdi',
  'changeNetwork.off': 'Kapalı',
  'changeNetwork.on': 'Açık',
  'changeNetwork.onlyXiongmai':
    'Bu cihaz DHIP ile bulunmadı; burada yalnızca Xiongmai yazılımı varsa değiştirilebilir. Bu, onayınızdan sonra anlaşılır.',
  'changeNetwork.openWeb': 'Web arayüzünü aç',
  'changeNetwork.password.hint':
    'Onayınızdan sonra bir kez gönderilir. Yanlış parolalar cihazı 30 dakika kilitleyebilir.',
  'changeNetwork.password.refused':
    'Cihaz bu giriş bilgilerini reddetti. Tekrar denemeden önce yeniden yazın.',
  'changeNetwork.port.hint': 'Cihazdaki değeri korumak için boş bırakın.',
  'changeNetwork.problem.broadcast': 'Bu, alt ağın yayın adresidir.',
  'changeNetwork.problem.brokenMask':
    'Maskedeki birler arasında boşluk olamaz. Yaygın olanı: {example}.',
  'changeNetwork.problem.gateway': 'Bu, ağ geçidinin adresidir.',
  'changeNetwork.problem.maskSize':
    'Bu maske kullanılabilir bir alt ağ oluşturmaz. Yaygın olanı: {example}.',
  'changeNetwork.problem.network': 'Bu, alt ağın ağ adresidir.',
  'changeNetwork.problem.outsideSubnet':
    'Ağ geçidi yeni adresin alt ağında olmalıdır.',
  'changeNetwork.problem.phone': 'Bu, telefonun kendi adresidir.',
  'changeNetwork.problem.portInUse':
    'Bu portu cihazın başka bir hizmeti kullanıyor. Farklı bir port seçin.',
  'changeNetwork.problem.reserved':
    'Bu adres ayrılmıştır, bir cihaza verilemez.',
  'changeNetwork.problem.taken': 'Bu adres taramadaki başka bir cihaza ait.',
  'changeNetwork.review': 'İncele',
  'changeNetwork.rightDevice': 'Doğru cihaz bu',
  'changeNetwork.sending': 'Cihaza gönderiliyor…',
  'changeNetwork.setting.dhcp': 'DHCP',
  'changeNetwork.setting.gateway': 'Ağ geçidi',
  'changeNetwork.setting.httpPort': 'HTTP portu',
  'changeNetwork.setting.ip': 'IP adresi',
  'changeNetwork.setting.mask': 'Alt ağ maskesi',
  'changeNetwork.setting.tcpPort': 'TCP portu',
  'changeNetwork.sharedIp':
    '{ip} adresi başka bir cihazda da var ve bunun yerine o yanıt verebilir. O durumda hiçbir şey değişmez: diğerinin fişini çekip yeniden deneyin.',
  'changeNetwork.staysOnSubnet': 'Yeni adres telefonun alt ağında.',
  'changeNetwork.stillShared':
    '{ip} adresinde başka bir cihaz da yanıt veriyor.',
  'changeNetwork.stop': 'Durdur',
  'changeNetwork.stop.busy': 'Bu kullanıcı zaten giriş yapmış',
  'changeNetwork.stop.ignored': 'Cihaz eski bir değeri korudu',
  'changeNetwork.stop.locked': 'Hesap kilitli',
  'changeNetwork.stop.loginRefused': 'Giriş reddedildi',
  'changeNetwork.stop.noPermission':
    'Bu kullanıcının ağı değiştirme yetkisi yok',
  'changeNetwork.stop.notActivated': 'Cihaz etkinleştirilmemiş',
  'changeNetwork.stop.notOnWifi': 'Wi-Fi bağlantısı yok',
  'changeNetwork.stop.otherDevice': 'Başka bir cihaz yanıt verdi',
  'changeNetwork.stop.otherMake': 'Bu marka buradan ayarlanamaz',
  'changeNetwork.stop.outOfReach': 'Cihaza ulaşılamıyor',
  'changeNetwork.stop.portClosed': 'DVRIP kullanılamıyor',
  'changeNetwork.stop.portInUse': 'Port kullanımda',
  'changeNetwork.stop.refused': 'Cihaz isteği reddetti',
  'changeNetwork.stop.timeout': 'Cihaz yanıt vermedi',
  'changeNetwork.stop.unidentified': 'Doğru cihaz bu mu?',
  'changeNetwork.stop.unsupported': 'Bu yazılım sürümü desteklenmiyor',
  'changeNetwork.stop.wrongPassword': 'Kullanıcı adı veya parola yanlış',
  'changeNetwork.stopText.busy':
    'Bu hesabı kullanan diğer programları kapatıp yeniden deneyin.',
  'changeNetwork.stopText.ignored':
    'O ayardan sonrakiler gönderilmedi. Başka bir değer deneyin veya web arayüzünü kullanın.',
  'changeNetwork.stopText.locked':
    'Çok fazla yanlış parola girilmiş. 30 dakika bekleyin: her deneme kilidi uzatabilir.',
  'changeNetwork.stopText.loginRefused':
    'Cihaz bilinen bir neden bildirmedi. Girişi web arayüzünde deneyin.',
  'changeNetwork.stopText.noPermission': 'Bir yönetici hesabı kullanın.',
  'changeNetwork.stopText.notActivated':
    'Henüz parolası yok. Web arayüzünden bir parola belirleyin, sonra yeniden tarayın.',
  'changeNetwork.stopText.notOnWifi': 'Cihazlarla aynı Wi-Fi ağına bağlanın.',
  'changeNetwork.stopText.otherDevice':
    '{ip} adresindeki cihazın MAC adresi {detail}; bu, seçtiğiniz cihaz değil. Fişini çekin veya yeniden tarayın.',
  'changeNetwork.stopText.otherMake':
    'SADP ile bulunan cihazlar DVRIP kullanmaz. Adresi cihazın web arayüzünden değiştirin.',
  'changeNetwork.stopText.outOfReach':
    'Telefon {ip} adresine bağlanamıyor. Adres başka bir alt ağdaysa Wi-Fi ayarlarından telefona o ağda sabit bir adres verin, sonra yeniden tarayın.',
  'changeNetwork.stopText.portClosed':
    '{detail} numaralı TCP portu kapalı, bu yüzden parola gönderilmedi. Cihazın web arayüzünü kullanın.',
  'changeNetwork.stopText.portInUse':
    '{detail} portunu cihazın başka bir hizmeti kullanıyor. Farklı bir port seçin.',
  'changeNetwork.stopText.refused':
    'Bazı yazılımlar yeni portları yalnızca 1025 ve üzerinde kabul eder. Başka değerler deneyin veya web arayüzünü kullanın.',
  'changeNetwork.stopText.timeout':
    'Bağlantı kapandı veya 10 saniye doldu. Cihazın gücünü ve kablosunu kontrol edin.',
  'changeNetwork.stopText.unidentified':
    'Tarama kesin bir MAC vermedi. {ip} adresindeki cihazınki {detail}. Devam etmeden önce etiketle karşılaştırın.',
  'changeNetwork.stopText.unsupported':
    'Cihaz, uygulamanın anlamadığı bir yanıt verdi. Web arayüzünü kullanın.',
  'changeNetwork.stopText.wrongPassword':
    'Bir kez denendi. Birkaç yanlış deneme daha cihazı 30 dakika kilitleyebilir.',
  'changeNetwork.title': 'Ağ ayarları',
  'changeNetwork.unchanged': 'Hiçbir şey değiştirilmedi.',
  'changeNetwork.verdict.applied': 'Ayarlar değiştirildi',
  'changeNetwork.verdict.notApplied': 'Uygulanmadı',
  'changeNetwork.verdict.partlyApplied': 'Kısmen uygulandı',
  'changeNetwork.verdict.restartNeeded': 'Yeniden başlatma gerekli',
  'changeNetwork.verdict.unconfirmed': 'Gönderildi, doğrulanmadı',
  'changeNetwork.verdictText.applied':
    'Bu cihazı bir kayıt cihazı kullanıyorsa yeni adresi ve portları ona da girin.',
  'changeNetwork.verdictText.notApplied':
    'Yeni ayarlar cihazda yok. Tablo şu anki değerleri gösterir.',
  'changeNetwork.verdictText.partlyApplied':
    'Cihaz ayarların yalnızca bir kısmını aldı. Tablo şu anki değerleri gösterir.',
  'changeNetwork.verdictText.restartNeeded':
    'Bazı ayarlar ancak yeniden başlatınca geçerli olur. Cihazı kapatıp açın, sonra yeniden tarayın.',
  'changeNetwork.verdictText.unconfirmed':
    'Cihaz yeni ayarları göstermedi. Yeniden başlıyor ya da telefonun erişemediği bir alt ağda olabilir. Eski adresi de yeni adresi de dolu sayın.',
  'changeNetwork.wanted': 'İstenen',
  'common.cancel': 'Vazgeç',
  'common.delete': 'Sil',
  'common.edit': 'Düzenle',
  'common.notSaved.text':
    'Telefon bu değişikliği kaydedemedi. Yer açıp yeniden deneyin. Önceden kaydedilenler olduğu gibi duruyor.',
  'common.notSaved.title': 'Kaydedilmedi',
  'common.ok': 'Tamam',
  'common.openSettings': 'Telefon ayarlarını aç',
  'common.retry': 'Yeniden dene',
  'common.save': 'Kaydet',
  'common.unknown': 'Bilinmiyor',
  'company.address': 'Adres',
  'company.email': 'E-posta',
  'company.email.wrong': 'Bir e-posta adresi girin; örneğin {example}.',
  'company.intro':
    'Bunlar, bundan sonra düzenleyeceğiniz her raporun başına yazılır.',
  'company.logo': 'Logo',
  'company.logo.choose': 'Logo seç',
  'company.logo.remove': 'Logoyu kaldır',
  'company.name': 'Firma adı',
  'company.phone': 'Telefon',
  'company.title': 'Firma bilgileri',
  'date.choose': 'Tarih seç',
  'date.clear': 'Temizle',
  'device.advertisedHost': 'Bildirdiği adres',
  'device.changeNetwork': 'Ağ ayarlarını değiştir',
  'device.copied': 'Kopyalandı',
  'device.copy': 'Kopyala',
  'device.endpoint': 'ONVIF kimliği',
  'device.identity': 'Kimlik',
  'device.inferred':
    'MAC, ONVIF kimliğinden türetildi. Etiketle karşılaştırın.',
  'device.network': 'Ağ',
  'device.portCheck': 'Port kontrolü',
  'device.rescan': 'Bu cihazı yeniden tara',
  'device.rescan.found': 'Cihaz {ip} adresinden yanıt verdi.',
  'device.rescan.silent':
    'Cihaz yanıt vermedi. Gücünü ve kablosunu kontrol edin. Buradaki bilgiler öncesine aittir.',
  'device.signIn': 'Ayrıntılar için oturum aç',
  'device.signIn.duplicate':
    'Bu adresi başka bir cihaz da kullanırken ayrıntılar okunamaz.',
  'device.signIn.unreachable':
    'Telefon ve cihaz aynı alt ağda olduğunda ayrıntılar okunabilir.',
  'device.unlisted':
    'Son tarama bu cihazı listelemedi. Buradaki bilgiler öncesine aittir.',
  'device.web': 'Web arayüzünü aç',
  'equipment.add': 'Ekipman ekle',
  'equipment.delete': 'Listeden çıkarılsın mı?',
  'equipment.empty.text':
    'Tutanakta yer almaları için kayıt cihazını, disklerini ve ağ anahtarlarını ekleyin.',
  'equipment.empty.title': 'Listede ekipman yok',
  'equipment.form': 'Ekipman',
  'equipment.kind': 'Tür',
  'equipment.notes': 'Notlar',
  'equipment.question': 'Bu ekipman kaydedilsin mi?',
  'equipment.saveAnyway': 'Yine de kaydet',
  'equipment.title': 'Diğer ekipman',
  'forms.discard.confirm': 'Değişiklikleri sil',
  'forms.discard.keep': 'Düzenlemeye devam et',
  'forms.discard.title': 'Değişiklikler silinsin mi?',
  'forms.notIp': '0 ile 255 arasında dört sayı girin, örneğin {example}.',
  'forms.notMac':
    'MAC adresinin 12 onaltılık basamağını girin, örneğin {example}.',
  'forms.notNumber': 'Bir sayı girin.',
  'forms.notWhole': 'Bir tam sayı girin.',
  'forms.outOfRange': '{min} ile {max} arasında bir değer girin.',
  'forms.required': 'Bu alan zorunludur.',
  'forms.tooLong': 'En fazla {max, number} karakter kullanın.',
  'handover.check.at': 'Son kontrol: {at}',
  'handover.check.noneSeen.keep': 'Önceki sonuçları koru',
  'handover.check.noneSeen.record': 'Kaydet',
  'handover.check.noneSeen.text':
    'Geçen sefer bazıları görülmüştü. Telefon sahanın Wi-Fi ağında mı? Bunu kaydetmek önceki sonuçların yerini alır.',
  'handover.check.noneSeen.title': 'Eşlenen cihazların hiçbiri yanıt vermedi',
  'handover.check.notRecorded':
    'Tarama tam çalışmadığı için hiçbir şey kaydedilmedi.',
  'handover.check.start': 'Ağ üzerinden kontrol et',
  'handover.check.stop': 'Durdur',
  'handover.checked': 'Kontrol: {done, number} / {total, number}',
  'handover.empty.text':
    'Geri dönüp her kamera için bir nokta ekleyin. Ardından kurulan cihazları burada eşleyin.',
  'handover.empty.title': 'Henüz nokta yok',
  'handover.equipmentCount': 'Listede: {count, number}',
  'handover.equipmentHint': 'Kayıt cihazı, diskler, ağ anahtarları',
  'handover.noOutcome': 'Henüz sonuç yok',
  'handover.positions': 'Noktalar',
  'handover.progress': 'Tamamlanan nokta: {done, number} / {total, number}',
  'handover.reports': 'Raporlar',
  'handover.status.installed': 'Kuruldu',
  'handover.status.leftOut': 'Kapsam dışı',
  'handover.status.open': 'Bekliyor',
  'handover.title': 'Teslim',
  'handover.type': 'Yaz',
  'houseClip.left': 'Ödülünüze {seconds} sn kaldı',
  'houseClip.slide.file-protect': 'Sahadan imzalı bir tutanakla ayrılın.',
  'houseClip.slide.qrcode':
    'Etiketi okutun, sıradaki nokta kendiliğinden gelsin.',
  'houseClip.slide.wifi': 'Tek tarama her markadan kamerayı bulur.',
  'houseClip.title': 'Reklam',
  'issuedRecord.by.save': 'Kaydet',
  'issuedRecord.by.share': 'Paylaş',
  'issuedRecord.exporting': 'Kopya hazırlanıyor',
  'issuedRecord.remove': 'Kaldır',
  'issuedRecord.shared': 'Son dışa aktarma: {time}.',
  'issuedRecord.useCredit': 'Filigransız (kalan: {count})',
  'issuedRecord.watermarked': 'Dışa aktarılan kopya filigranlıdır.',
  'jobEditor.address': 'Adres',
  'jobEditor.cameraModel': 'Kamera modeli',
  'jobEditor.cameraModel.hint': 'Her noktada farklı bir model seçilebilir.',
  'jobEditor.customer': 'Müşteri',
  'jobEditor.headroomPct.hint':
    'Hareketli sahneler, yağmur ve gece gürültüsü için ek pay.',
  'jobEditor.method.cloud': 'Bulut',
  'jobEditor.method.dvr': 'DVR',
  'jobEditor.method.nvr': 'NVR',
  'jobEditor.method.sdCard': 'SD kart',
  'jobEditor.phone': 'Telefon',
  'jobEditor.profile': 'Bit hızı profili',
  'jobEditor.profile.headroomPct': 'Sahne payı (%)',
  'jobEditor.profile.mainKbps': 'Ana akış (kbps)',
  'jobEditor.profile.remoteViewers': 'Uzaktan izleyenler',
  'jobEditor.profile.subKbps': 'Alt akış (kbps)',
  'jobEditor.recordingMethod': 'Kayıt yöntemi',
  'jobEditor.remoteViewers.hint':
    'Saha dışından aynı anda izleyen kişi sayısı.',
  'jobEditor.system': 'Planlanan sistem',
  'jobEditor.technician': 'Teknisyen',
  'jobEditor.title.edit': 'İşi düzenle',
  'jobEditor.title.new': 'Yeni iş',
  'jobs.delete.failed.text':
    'Uygulamayı yeniden başlatın. İş hâlâ listedeyse tekrar silin.',
  'jobs.delete.failed.title': 'Bazı veriler silinemedi',
  'jobs.delete.issued': 'Kesinleşmiş şu belgeler de silinir:',
  'jobs.delete.onlyCopy': 'Hiç paylaşılmadı: tek kopya bu',
  'jobs.delete.text':
    'Noktaları, fotoğrafları, ölçümleri ve raporları bu telefondan silinir. Bu işlem geri alınamaz.',
  'jobs.delete.title': '“{customer}” silinsin mi?',
  'jobs.delete.unknown': 'Okunamıyor; içinde imzalı tutanaklar olabilir.',
  'jobs.empty.text':
    'Her iş bir sahayı kapsar: kamera noktaları, ölçümler, teslim ve raporlar.',
  'jobs.empty.title': 'İlk işinizi oluşturun',
  'jobs.failed': 'Telefon işlerinizi okuyamadı. Hiçbir şey değiştirilmedi.',
  'jobs.loading': 'İşleriniz okunuyor…',
  'jobs.new': 'Yeni iş',
  'jobs.noMatch':
    'Eşleşen iş yok. Yazımı kontrol edin veya aramayı temizleyin.',
  'jobs.problem.damaged': 'Bozuk',
  'jobs.problem.newer': 'Daha yeni sürüm gerekiyor',
  'jobs.problem.unreadable': 'Okunamadı',
  'jobs.search': 'Müşteri veya adrese göre ara',
  'jobs.status.draft': 'Taslak',
  'jobs.status.installed': 'Kuruldu',
  'jobs.status.surveyed': 'Keşif yapıldı',
  'jobs.title': 'İşler',
  'jobs.unnamed': 'İş {code}',
  'labels.aim':
    'Kamerayı cihazdaki QR koduna veya seri numarası barkoduna tutun.',
  'labels.camera.denied':
    'Uygulamanın kamera izni yok. Seri numarasını yazın veya telefon ayarlarından kameraya izin verin.',
  'labels.camera.unavailable': 'Kamera kullanılamıyor. Seri numarasını yazın.',
  'labels.doubt.checkDigit':
    'Bu rakamlar ürün barkodu olabilir; barkod modelin tüm cihazlarında aynıdır. Cihazdaki seri numarasıyla karşılaştırın.',
  'labels.doubt.confirm': 'Bu numarayı kullan',
  'labels.doubt.macAddress':
    'Bu, MAC adresi olabilir. Cihazdaki seri numarasıyla karşılaştırın.',
  'labels.doubt.materialCode':
    'Dokuz rakam, kutudaki malzeme kodu olabilir; bu kod modelin tüm cihazlarında aynıdır. Cihazdaki seri numarasıyla karşılaştırın.',
  'labels.doubt.short':
    'Seri numarası için kısa. Doğrulama kodu veya parola olmadığından emin olun.',
  'labels.doubt.title': 'Seri numarası bu mu?',
  'labels.refused.appLink':
    'Bu, bir uygulama veya web sayfası bağlantısı. SN yazan kodu kullanın.',
  'labels.refused.cloudId':
    'Bu bir bulut kimliği. Kameraya uzaktan erişim sağladığı için saklanmaz. Cihazı ağdan veya MAC adresiyle eşleyin.',
  'labels.refused.macAddress': 'Bu bir MAC adresi. SN yazan kodu kullanın.',
  'labels.refused.productBarcode':
    'Bu barkod bu cihazı değil, ürünü belirtir. SN yazan kodu kullanın.',
  'labels.refused.registerCode':
    'Bu bir bulut kayıt kodu. Cihazı bir hesaba bağladığı için saklanmaz. SN yazan kodu kullanın.',
  'labels.refused.secret':
    'Bu, doğrulama kodu içeriyor gibi görünüyor. O kod bir paroladır ve saklanmaz. Yalnızca seri numarasını kullanın.',
  'labels.refused.severalLabels':
    'Görüntüde birden çok seri numarası var. Yaklaşın veya diğerlerini kapatın.',
  'labels.refused.unrecognised':
    'Seri numarası bulunamadı. Etikette SN yazan harf ve rakamları kullanın.',
  'labels.title': 'Etiketi tara',
  'labels.torch': 'Fener',
  'labels.typeInstead': 'Seri numarasını yaz',
  'line.byHand': 'Elle girildi',
  'line.changeServer': 'Sunucuyu değiştir',
  'line.download': 'İndirme',
  'line.form.downMbps': 'İndirme (Mbps)',
  'line.form.intro': 'Raporlarda bu değerlerin elle girildiği belirtilir.',
  'line.form.jitterMs': 'Jitter (ms)',
  'line.form.latencyMs': 'Gecikme (ms)',
  'line.form.lossPct': 'Paket kaybı (%)',
  'line.form.replaces': 'Kaydederseniz {at} tarihli ölçümün yerini alır.',
  'line.form.title': 'Hat değerleri',
  'line.form.upMbps': 'Yükleme (Mbps)',
  'line.intro':
    'Sahanın Wi-Fi ağında, yönlendiricinin yakınında durun. Test, hattı yaklaşık 25 saniye meşgul eder.',
  'line.isp': 'Sağlayıcı',
  'line.last': 'Son ölçüm',
  'line.noServer':
    'Bir LibreSpeed sunucusunun adresini girin ya da başka bir hız testi yapıp değerlerini yazın.',
  'line.onMobile.text':
    'Şimdi yapılan test sahanın hattını değil mobil ağı ölçer ve birkaç yüz megabayt harcayabilir.',
  'line.onMobile.title': 'Telefon mobil veride',
  'line.overMobile': 'Mobil veriyle ölçüldü',
  'line.setServer': 'Sunucu ayarla',
  'line.stage.download': 'İndirme ölçülüyor…',
  'line.stage.latency': 'Gecikme ölçülüyor…',
  'line.stage.upload': 'Yükleme ölçülüyor…',
  'line.start': 'Testi başlat',
  'line.title': 'Saha ölçümü',
  'line.type': 'Değerleri yaz',
  'line.upload': 'Yükleme',
  'link.answered': 'Yanıtlanan',
  'link.channel': 'Kanal',
  'link.comma': ',',
  'link.finding': 'Yönlendirici aranıyor…',
  'link.hold': 'Telefonu kameranın takılacağı yerde sabit tutun.',
  'link.iosNotice':
    'iPhone ve iPad, uygulamalara Wi-Fi sinyalini, kanalı, bağlantı hızını ve yakındaki ağları göstermez. Puan gecikme, jitter ve kayba dayanır; bu yüzden bir aralıktır. Tam puanlama için Android gerekir.',
  'link.item.channel': 'kanal',
  'link.item.linkRate': 'bağlantı hızı',
  'link.item.signal': 'sinyal',
  'link.linkRate': 'Bağlantı hızı',
  'link.missing': 'Ölçülmedi: {items}',
  'link.noAnswer':
    'Puan yok. Ya burada bağlantı yok ya da yönlendirici sınamaları yanıtlamıyor. Hangisi olduğunu anlamak için yönlendiricinin yanında ölçün.',
  'link.outOf': '100 üzerinden {score}',
  'link.probing': 'Sınama {done} / {total}',
  'link.score': 'Puan',
  'link.sent': 'Gönderilen',
  'link.signal': 'Sinyal',
  'link.stopped': 'Durduruldu. Hiçbir şey kaydedilmedi.',
  'link.title': 'Bağlantı ölçümü',
  'link.verdict.cabled': 'Kablolu',
  'link.verdict.fair': 'Orta',
  'link.verdict.good': 'İyi',
  'link.verdict.noAnswer': 'Yönlendirici yanıt vermedi',
  'link.verdict.notMeasured': 'Ölçülmedi',
  'link.verdict.poor': 'Zayıf',
  'linking.done': 'Bitti',
  'linking.finished': 'Bekleyen nokta kalmadı',
  'linking.link': 'Eşle',
  'linking.linkAnyway': 'Yine de eşle',
  'linking.linked': 'Eşlendi: {position}',
  'linking.method.label': 'Etiket',
  'linking.method.scan': 'Ağ',
  'linking.method.typed': 'Yaz',
  'linking.planned': 'Planlanan: {model}',
  'linking.question': '{position} noktasına eşlensin mi?',
  'linking.remaining': '{count, plural, other {# nokta kaldı}}',
  'linking.skip': 'Atla',
  'linking.title': 'Cihazları eşle',
  'linking.undo': 'Geri al',
  'measuring.again': 'Yeniden ölç',
  'measuring.at': 'Zaman',
  'measuring.done': 'Bitti',
  'measuring.fault.backgrounded':
    'Uygulama arka plana geçti; bu, süre ölçümünü bozar. Açık tutup yeniden deneyin.',
  'measuring.fault.denied':
    'Telefon, uygulamanın bu ağa erişmesine izin vermiyor. Ayarlardan yerel ağ erişimine izin verin ve varsa VPN’i kapatın.',
  'measuring.fault.failed':
    'Bağlantı kurulamadı. Adresi ve bu Wi-Fi’nin giriş sayfası olup olmadığını kontrol edip yeniden deneyin.',
  'measuring.fault.needsHttps':
    'Bu telefon o sunucuya şifresiz HTTP ile bağlanmaya izin vermiyor. Sunucunun https adresini kullanın.',
  'measuring.fault.networkChanged':
    'Telefonun ağı işlem sırasında koptu veya değişti. Yeniden deneyin.',
  'measuring.fault.noGateway':
    'Bu Wi-Fi telefona yönlendirici adresi vermedi. Ağın DHCP ayarını veya telefonun IP ayarlarını kontrol edin.',
  'measuring.fault.noPublicAddress':
    'Yönlendirici genel bir adresi olmadığını bildiriyor. Ya çevrimdışı ya da başka bir yönlendiricinin veya sağlayıcının ortak adresinin arkasında; bu durumda yalnızca onda port yönlendirmek işe yaramaz.',
  'measuring.fault.noServer': 'Hız testi sunucusu ayarlanmamış',
  'measuring.fault.notOnWifi': 'Sahanın Wi-Fi ağına bağlanıp yeniden deneyin.',
  'measuring.fault.notSpeedTest':
    'Yanıt veren bir hız testi sunucusu değil. Bu Wi-Fi’nin giriş sayfası varsa önce giriş yapın. Yoksa sunucu adresini kontrol edin.',
  'measuring.fault.offline': 'Telefon çevrimdışı. Bağlanıp yeniden deneyin.',
  'measuring.fault.refused':
    'Sunucu testi reddetti. Adresini kontrol edin veya daha sonra deneyin.',
  'measuring.fault.routerSilent':
    'Yönlendirici WAN IP adresini vermedi. Yeniden deneyin veya adresi durum sayfasından bakıp yazın.',
  'measuring.fault.routerUnreachable':
    'Telefon yönlendiriciye ulaşamıyor. VPN açıksa kapatın, Wi-Fi’ye yeniden bağlanıp tekrar deneyin.',
  'measuring.fault.scanStarted':
    'Bir tarama başlatıldı; bu, süre ölçümünü bozar. Tarama bitince yeniden deneyin.',
  'measuring.fault.serverOnSite':
    'Sunucu aynı ağda olduğu için internet hattını ölçemez. Saha dışındaki bir sunucuyu kullanın.',
  'measuring.fault.timeout':
    'Sunucu zamanında yanıt vermedi. İnternet bağlantısını kontrol edip yeniden deneyin.',
  'measuring.fault.unknownHost':
    'Bu sunucu adı bulunamadı. Yazımını ve internet bağlantısını kontrol edin.',
  'measuring.fault.unreachable':
    'Bu ağdan o adrese ulaşılamıyor. Adresi kontrol edip yeniden deneyin.',
  'measuring.fault.uploadRefused':
    'Sunucu, yüklemeyi çok büyük bularak reddetti. Sahibi 8 MB’lık isteklere izin vermelidir.',
  'measuring.jitter': 'Jitter',
  'measuring.latency': 'Gecikme',
  'measuring.loss': 'Paket kaybı',
  'measuring.notMeasured': 'Ölçülmedi',
  'measuring.notSaved': 'Bu ölçüm henüz kaydedilmedi.',
  'measuring.nothingSaved': 'Hiçbir şey kaydedilmedi',
  'measuring.saved': 'İşe kaydedildi.',
  'overview.addPoint': 'Nokta ekle',
  'overview.delete.defects': 'Eksikleri, noktası olmadan işte kalır.',
  'overview.delete.device': 'Kurulu {device} cihazıyla eşleme',
  'overview.delete.photos': 'Fotoğraflar: {count}',
  'overview.delete.readings': 'Bağlantı ölçümleri: {count}',
  'overview.delete.replacements': 'Değiştirilen cihazlar: {count}',
  'overview.delete.text': 'Bu işlem geri alınamaz.',
  'overview.delete.title': '“{name}” silinsin mi?',
  'overview.delete.with': 'Şunlar da silinir:',
  'overview.handover': 'Teslim',
  'overview.measureSite': 'Sahayı ölç',
  'overview.noPositions': 'Kamera takılacak her yer için bir nokta ekleyin.',
  'overview.opening': 'İş açılıyor…',
  'overview.photos': '{count, plural, one {# fotoğraf} other {# fotoğraf}}',
  'overview.positions': 'Noktalar ({count})',
  'overview.problem.damaged':
    'Bu işin son kaydı bozuk. Bir önceki kopya sağlam olabilir: onda yalnızca son değişiklik eksiktir.',
  'overview.problem.newer':
    'Bu işi uygulamanın daha yeni bir sürümü kaydetmiş. Açmak için uygulamayı güncelleyin. Hiçbir şey değiştirilmedi.',
  'overview.problem.unreadable':
    'Telefon bu işi okuyamadı. Hiçbir şey değiştirilmedi.',
  'overview.reports': 'Raporlar',
  'overview.restore': 'Önceki kopyayı aç',
  'overview.restore.failed.text':
    'İşin dosyaları değişmedi. Telefon doluysa yer açıp tekrar deneyin.',
  'overview.restore.failed.title': 'Önceki kopya açılamadı',
  'overview.site': 'İnternet hattı',
  'overview.site.none':
    'Henüz ölçülmedi. Yönlendiricinin yanında “Sahayı ölç”ü kullanın.',
  'overview.title': 'İş',
  'overview.upload': 'Yükleme ihtiyacı',
  'overview.upload.cloud':
    'Buluta kayıt. Kamera: {cameras}. Uzaktan izleyen: {viewers}.',
  'overview.upload.fail': 'Uygun değil',
  'overview.upload.local':
    'Kayıt sahada kalır; yalnızca uzaktan izleyenler sayılır: {viewers}.',
  'overview.upload.measured': 'Ölçülen',
  'overview.upload.notMeasured': 'Ölçülmedi',
  'overview.upload.pass': 'Uygun',
  'overview.upload.required': 'Gereken',
  'overview.upload.usable': 'Kullanılabilir ({percent})',
  'photos.camera.denied':
    'Uygulamanın kamera izni yok. Telefon ayarlarından izin verin veya geri dönüp galeriden fotoğraf ekleyin.',
  'photos.camera.done': 'Bitti',
  'photos.camera.shutter': 'Çek',
  'photos.camera.taken': 'Çekilen fotoğraf: {count}',
  'photos.camera.title': 'Kamera',
  'photos.camera.torch': 'Fener',
  'photos.camera.unavailable':
    'Kamera başlatılamadı. Kamerayı kullanan diğer uygulamaları kapatın.',
  'photos.damaged': 'Bozuk',
  'photos.failed.text':
    'Resim okunamadı veya kaydedilemedi. Telefon doluysa yer açıp tekrar deneyin.',
  'photos.failed.title': 'Fotoğraf eklenmedi',
  'photos.full.text':
    'Bir işte en fazla {most, number} fotoğraf olabilir. Bazılarını silin veya ikinci bir işte devam edin.',
  'photos.full.title': 'Daha fazla fotoğrafa yer yok',
  'photos.label': 'Etiket',
  'photos.labelHint':
    'Cihaz etiketinde parola görünebilir. Böyle bir fotoğrafı açıp işaretleyin; raporlara girmez.',
  'photos.library.add': 'Fotoğrafları ekle ({count})',
  'photos.library.adding': 'Fotoğraf ekleniyor: {number}/{total}…',
  'photos.library.denied':
    'Uygulamanın galeri izni yok. Telefon ayarlarından izin verin.',
  'photos.library.empty': 'Gösterilecek fotoğraf yok',
  'photos.library.emptyText':
    'Yalnızca bazı fotoğraflara izin verdiyseniz telefon ayarlarından başkalarını seçin.',
  'photos.library.failed': 'Galeri okunamadı.',
  'photos.library.loading': 'Galeri okunuyor…',
  'photos.library.title': 'Galeri',
  'photos.phase.installed': 'Kurulum',
  'photos.phase.survey': 'Keşif',
  'photos.photo': 'Fotoğraf {number}',
  'photos.pick': 'Galeriden',
  'photos.take': 'Fotoğraf çek',
  'photos.viewer.delete': 'Fotoğrafı sil',
  'photos.viewer.deleteQuestion': 'Bu fotoğraf silinsin mi?',
  'photos.viewer.export': 'Telefon galerisine kaydet',
  'photos.viewer.exportFailed':
    'Kopya kaydedilemedi. Telefon doluysa yer açıp tekrar deneyin.',
  'photos.viewer.exported':
    'Bir kopya telefon galerisinde. Yedeklerinize dahil olabilir.',
  'photos.viewer.phase': 'Fotoğraf türü',
  'photos.viewer.showsLabel': 'Cihaz etiketi görünüyor',
  'photos.viewer.showsLabel.hint':
    'Etikette parola olabileceği için hiçbir rapora girmez.',
  'photos.viewer.title': 'Fotoğraf',
  'point.accuracy': 'GPS ile, {distance} doğrulukla',
  'point.bitrate.hint': 'İşin bit hızını kullanmak için boş bırakın.',
  'point.cabled': 'Kablolu',
  'point.cabled.hint': 'Kablolu kamera için Wi-Fi değerlendirmesi yapılmaz.',
  'point.camera': 'Kamera',
  'point.coordinates': 'Enlem, boylam',
  'point.coordinates.wrong':
    'Önce enlemi (−90 ile 90), sonra boylamı (−180 ile 180) girin; örneğin {example}.',
  'point.full.text':
    'Bir işte en fazla {most, number} nokta olabilir. İkinci bir işte devam edin.',
  'point.full.title': 'Daha fazla noktaya yer yok',
  'point.link': 'Wi-Fi bağlantısı',
  'point.locate': 'GPS kullan',
  'point.locate.denied':
    'Uygulamanın konum izni yok. Koordinatları yazın veya yapıştırın ya da telefon ayarlarından izin verin.',
  'point.locate.failed':
    'GPS konumu alınamadı. Konumun açık olduğunu kontrol edip açık alana yakın deneyin ya da koordinatları yazın veya yapıştırın.',
  'point.location': 'Konum',
  'point.measure': 'Bağlantıyı ölç',
  'point.name': 'Ad',
  'point.next': 'Kaydet ve yeni ekle',
  'point.notes': 'Notlar',
  'point.numbered': 'Nokta {number}',
  'point.override': 'Farklı kamera modeli',
  'point.override.hint': 'İşin kamerasını kullanmak için boş bırakın.',
  'point.photos': 'Fotoğraflar',
  'point.saved': '“{name}” kaydedildi.',
  'point.title.edit': 'Nokta',
  'point.title.new': 'Yeni nokta',
  'ports.allBlocked':
    'Hiçbir port yanıt vermedi. Cihaz kapalı veya güvenlik duvarı arkasında olabilir ya da bu ağ ona ulaşamıyor olabilir.',
  'ports.common': 'Yaygın',
  'ports.failed': 'Portlar kontrol edilemedi',
  'ports.host': 'Adres',
  'ports.host.hint': 'Sunucu adı, IP adresi veya yapıştırılmış bir bağlantı.',
  'ports.host.wrong':
    'Latin harfleriyle bir sunucu adı veya {example} gibi bir IPv4 adresi girin.',
  'ports.legend':
    'Kapalı: karşı taraf bağlantıyı reddetti. Engelli: 3 saniye içinde yanıt gelmedi.',
  'ports.maybeOwnAddress':
    'Bu, sahanın kendi adresiyse içeriden yapılan kontrol hiçbir şey kanıtlamaz. Wi-Fi’yi kapatıp yeniden çalıştırın.',
  'ports.over.cellular': 'Bu telefondan mobil veri üzerinden kontrol edildi.',
  'ports.over.other': 'Bu telefondan kablo veya VPN üzerinden kontrol edildi.',
  'ports.over.wifi': 'Bu telefondan Wi-Fi üzerinden kontrol edildi.',
  'ports.ownAddress':
    'Bu, sahanın kendi WAN IP adresi. İçeriden alınan sonuç internetten erişim hakkında hiçbir şey kanıtlamaz. Wi-Fi’yi kapatıp yeniden çalıştırın.',
  'ports.port': 'Port',
  'ports.ports': 'Portlar',
  'ports.ports.backwards': '“{part}” ters yazılmış. Küçük portu başa yazın.',
  'ports.ports.empty': 'Bir port girin veya hazır liste seçin.',
  'ports.ports.hint': 'Örneğin {example}. En çok {max} TCP portu.',
  'ports.ports.notPort':
    '“{part}”, 1 ile 65535 arasında bir port veya aralık değil.',
  'ports.ports.tooMany': 'Bir seferde en çok {max} port kontrol edin.',
  'ports.presets': 'Hazır listeler',
  'ports.progress': 'Kontrol: {done} / {total}',
  'ports.run': 'Çalıştır',
  'ports.state': 'Durum',
  'ports.state.blocked': 'Engelli',
  'ports.state.closed': 'Kapalı',
  'ports.state.open': 'Açık',
  'ports.time': 'Süre',
  'ports.title': 'Port kontrolü',
  'ports.useWanIp': 'WAN IP adresimi kullan',
  'ports.wanIp.carrierGrade':
    'Yönlendiricinin WAN adresi ({address}) bir CGNAT adresi: sağlayıcı tek bir genel adresi müşterileri arasında paylaştırıyor. Sahaya kendi adresi verilmeden port yönlendirme çalışmaz.',
  'ports.wanIp.failed': 'WAN IP bulunamadı',
  'ports.wanIp.private':
    'Yönlendiricinin WAN adresi ({address}) özel bir adres: önünde başka bir yönlendirici var. Portları onda da yönlendirin veya onu köprü moduna alın.',
  'positionHandover.checks': 'Kontroller',
  'positionHandover.device': 'Kurulan cihaz',
  'positionHandover.leaveOut': 'Kapsam dışı bırak',
  'positionHandover.leaveOut.intro':
    'Bu nokta tutanakta nedeniyle birlikte kurulmadı olarak gösterilir.',
  'positionHandover.leaveOut.title': 'Kapsam dışı',
  'positionHandover.leaveOut.undo': 'Geri ekle',
  'positionHandover.linkedAt': 'Eşlenme zamanı',
  'positionHandover.next': 'Sonraki',
  'positionHandover.open': 'Henüz cihaz eşlenmedi.',
  'positionHandover.photos': 'Kurulum fotoğrafları',
  'positionHandover.planned': 'Planlanan model',
  'positionHandover.reason': 'Neden',
  'positionHandover.replace': 'Değiştir',
  'positionHandover.replace.intro':
    'Eski cihaz, bugünün tarihi ve nedeniyle birlikte tutanakta kalır. Kontrolleri silinir. Ardından yeni cihazı eşleyin ve eskisini gösteren fotoğrafları yeniden çekin.',
  'positionHandover.replace.title': 'Cihazı değiştir',
  'positionHandover.replaced': 'Değiştirilen cihazlar',
  'positionHandover.replaced.delete': 'Bu kayıt tutanaktan silinsin mi?',
  'positionHandover.unlink': 'Eşlemeyi kaldır',
  'positionHandover.unlink.text':
    'Kontrolleri silinir ve cihaz tutanakta yer almaz. Başka bir cihazla değiştirildiyse Değiştir’i kullanın.',
  'positionHandover.unlink.title': 'Bu cihazın eşlemesi kaldırılsın mı?',
  'reportPreview.confirm.paper':
    'Burada imzalamayanlar için kâğıt üzerinde imza satırı bırakılır.',
  'reportPreview.confirm.text':
    'Belge numarasını ve parmak izini alır, artık değiştirilemez. Sonraki bir değişiklik yeni bir revizyon oluşturur.',
  'reportPreview.confirm.title': 'Belge kesinleştirilsin mi?',
  'reportPreview.drawing': 'Sayfalar hazırlanıyor',
  'reportPreview.issue': 'Belgeyi kesinleştir',
  'reportPreview.issuing': 'Kesinleştiriliyor',
  'reportPreview.title': 'Taslak',
  'reportPreview.unreadable': 'Sayfalar gösterilemedi.',
  'reports.fault.kept':
    'Saklanan PDF eksik veya bozuk. Yeni bir revizyon oluşturun.',
  'reports.fault.logo':
    'Logonuz eksik veya bozuk. Firma bilgilerinden yeniden seçin.',
  'reports.fault.other':
    'PDF oluşturulamadı. Telefonda yer açıp yeniden deneyin.',
  'reports.fault.otherLayout':
    'Bu belgeyi uygulamanın eski bir sürümü hazırladı; yalnızca olduğu gibi dışa aktarılabilir.',
  'reports.fault.overLimit':
    'Bu iş nokta, fotoğraf veya not uzunluğu sınırını aşıyor.',
  'reports.fault.photo':
    '“{position}” noktasının bir fotoğrafı eksik veya bozuk. Fotoğrafı o noktadan kaldırın ya da fotoğrafları eklemeyin.',
  'reports.fault.signed':
    'Belge artık imzalanan belge değil. Geri dönüp yeniden önizleyin.',
  'reports.gap.company': 'Firmanızın adı girilmediği için belgede antet yok.',
  'reports.gap.company.fix': 'Firma bilgilerini gir',
  'reports.gap.open': '{count, plural, other {# noktada henüz cihaz yok.}}',
  'reports.gap.outcome': 'Teslim ekranında sonuç seçilmedi.',
  'reports.issued.earlier':
    'Raporlar bölümündeki önceki revizyonlar: {count}. Bunlardan hiç paylaşılmayan: {unshared}.',
  'reports.issued.header': 'Kesinleşen belgeler',
  'reports.issued.neverShared': 'Hiç paylaşılmadı',
  'reports.issued.replaced': 'Yenisi var',
  'reports.issued.signed': 'İmzalı',
  'reports.language': 'Rapor dili',
  'reports.photos': 'Fotoğrafları ekle',
  'reports.preparing': 'Belge hazırlanıyor',
  'reports.preview': 'Önizle',
  'reports.replaces':
    'Bu, {id} numaralı belgenin yerine geçen yeni bir revizyon olacak.',
  'reports.signed.clear': 'İmzaları sil',
  'reports.signed.cleared':
    'İş, imzalandıktan sonra değiştiği için imzalar silindi. Yeniden imza alın.',
  'reports.signed.otherOptions':
    'İmzalar başka seçeneklerle atıldı ve bu belgeyi kapsamıyor.',
  'reports.signed.restore': 'İmzalanan seçenekleri kullan',
  'reports.signed.uncovered':
    'İmzalar başka bir belge için atıldı. Bu belgeyle devam etmek için imzaları silip yeniden alın.',
  'reports.signer': 'İmzalayanın adı',
  'reports.signer.hint': 'Müşteri adına imzalayan kişi.',
  'reports.size': 'Tahmini boyut: {size}',
  'reports.smallPhotos': 'Daha küçük fotoğraflar',
  'reports.smallPhotos.hint':
    'Birçok e-posta sunucusu {size} üzerindeki dosyaları reddeder.',
  'reports.title': 'Raporlar',
  'reports.type': 'Belge',
  'reports.type.acceptance': 'Kabul tutanağı',
  'reports.type.survey': 'Keşif raporu',
  'scanner.advice.duplicate':
    'Bu adresi başka bir cihaz da kullanıyor. Birini çıkarın, diğerine boş bir adres verin ve yeniden tarayın.',
  'scanner.advice.gatewayOutside':
    'İnternete veya diğer alt ağlara erişemez. Ağ geçidini yönlendiricinin adresi yapın.',
  'scanner.advice.linkLocal':
    'DHCP’den adres alamadı ve kendisi bir adres seçti. Yönlendiricinin DHCP’sini kontrol edip cihazı yeniden başlatın.',
  'scanner.advice.noAddress':
    'Adres bekliyor. Yönlendiricinin DHCP’sini kontrol edin veya üreticinin aracıyla adres verin.',
  'scanner.advice.notActivated':
    'Henüz parolası yok. Web arayüzünü açıp bir parola belirleyin.',
  'scanner.advice.otherSubnet':
    'Telefonun alt ağının dışında; çoğunlukla fabrika adresindedir. Telefona cihazın alt ağında sabit bir adres verin, ardından cihazın adresini değiştirin.',
  'scanner.advice.probableDuplicate':
    'Bu adresten iki cihaz yanıt veriyor gibi, ancak en az biri MAC bildirmedi. Emin olmak için birini çıkarıp yeniden tarayın.',
  'scanner.again': 'Yeniden tara',
  'scanner.changes.added': 'Yeni',
  'scanner.changes.gone': 'Son taramadan beri kayıp',
  'scanner.changes.moved': 'Önceki adres: {ip}',
  'scanner.changes.summary':
    'Son taramadan beri: {added, number} yeni, {moved, number} taşınan, {gone, number} kaybolan',
  'scanner.count.all': '{count, plural, one {# cihaz} other {# cihaz}}',
  'scanner.count.camera': '{count, plural, one {# kamera} other {# kamera}}',
  'scanner.count.other': '{count, number} diğer',
  'scanner.count.recorder':
    '{count, plural, one {# kayıt cihazı} other {# kayıt cihazı}}',
  'scanner.count.unknown': '{count, number} türü bilinmeyen',
  'scanner.csv.failed': 'Liste paylaşılamadı. Biraz yer açıp yeniden deneyin.',
  'scanner.csv.share': 'CSV paylaş',
  'scanner.duplicates.certain':
    'Cihazlar aynı IP adresini kullanıyor: {addresses}',
  'scanner.duplicates.probable':
    'Cihazlar muhtemelen aynı IP adresini kullanıyor: {addresses}',
  'scanner.empty.hindered': 'Başka neler kontrol edilmeli',
  'scanner.empty.title': 'Hiçbir cihaz yanıt vermedi',
  'scanner.end.backgrounded':
    'Uygulama arka plana geçince tarama sona erdi; eksik cihaz olabilir.',
  'scanner.end.denied':
    'Telefon bu uygulamanın yerel ağı kullanmasına izin vermiyor. Telefon ayarlarından izin verin.',
  'scanner.end.failed':
    'Tarama ağı kullanamadı. VPN varsa kapatın ve Wi-Fi’ye yeniden bağlanın.',
  'scanner.end.notOnWifi':
    'Mobil veriyle tarama yapılamaz. Wi-Fi’de internet olması gerekmez.',
  'scanner.end.notOnWifi.title': 'Cihazlarla aynı Wi-Fi ağına bağlanın',
  'scanner.end.stopped': 'Tarama erken durduruldu; eksik cihaz olabilir.',
  'scanner.end.wifiLost':
    'Tarama sırasında Wi-Fi koptu; eksik cihaz olabilir. Yeniden bağlanın.',
  'scanner.field.activated': 'Etkinleştirildi',
  'scanner.field.dhcp': 'DHCP',
  'scanner.field.firmware': 'Yazılım sürümü',
  'scanner.field.gateway': 'Ağ geçidi',
  'scanner.field.httpPort': 'HTTP portu',
  'scanner.field.ip': 'IP adresi',
  'scanner.field.kind': 'Tür',
  'scanner.field.mac': 'MAC',
  'scanner.field.maker': 'Üretici',
  'scanner.field.mask': 'Alt ağ maskesi',
  'scanner.field.model': 'Model',
  'scanner.field.name': 'Ad',
  'scanner.field.onvifPort': 'ONVIF portu',
  'scanner.field.protocols': 'Protokol',
  'scanner.field.serial': 'Seri numarası',
  'scanner.field.tcpPort': 'TCP portu',
  'scanner.filter.all': 'Tümü',
  'scanner.filter.label': 'Göster: {choice}',
  'scanner.filter.none': 'Eşleşen cihaz yok',
  'scanner.filter.reset': 'Tüm cihazları göster',
  'scanner.filter.shown': 'Gösterilen: {shown, number} / {total, number}',
  'scanner.flag.duplicate': 'IP çakışması',
  'scanner.flag.gatewayOutside': 'Ağ geçidi alt ağın dışında',
  'scanner.flag.linkLocal': 'Link-local adres',
  'scanner.flag.noAddress': 'IP adresi yok',
  'scanner.flag.notActivated': 'Etkinleştirilmemiş',
  'scanner.flag.otherSubnet': 'Başka alt ağ',
  'scanner.flag.probableDuplicate': 'Olası IP çakışması',
  'scanner.listening': 'Cihazlar aranıyor',
  'scanner.notice.deviceLimit':
    'Liste en fazla {max, number} cihaz gösterir. Diğerlerini görmek için protokolleri tek tek tarayın.',
  'scanner.notice.multicastRefused':
    'Telefon çoklu yayını reddetti; adresler tek tek sorgulandı. Diğer alt ağlardaki cihazlar, adresleri “Ek adresler” alanına girilmedikçe görünmez.',
  'scanner.notice.partlySwept':
    'Bu ağ büyük olduğundan yalnızca {range} tek tek sorgulandı. Eksik cihaz varsa adresini “Ek adresler” alanına girin.',
  'scanner.notice.portBusy':
    '{protocol} portunu başka bir uygulama kullanıyor; diğer alt ağlardaki cihazlar eksik olabilir. Diğer kamera uygulamalarını kapatın.',
  'scanner.notice.protocolFailed':
    '{protocol} çalışamadı; cihazları eksik olabilir. Diğer kamera uygulamalarını ve varsa VPN’i kapatın.',
  'scanner.notice.stillArriving':
    'Tarama biterken hâlâ yeni cihazlar yanıt veriyordu; eksik olabilir. Daha uzun bir tarama süresi seçin.',
  'scanner.notice.sweepUnfinished':
    'Süre içinde {total, number} adresten yalnızca {swept, number} tanesi sorgulandı. Daha uzun bir tarama süresi seçin.',
  'scanner.options.lastProtocol': 'En az bir protokol açık kalır.',
  'scanner.options.longer': 'Tarama süresini uzat',
  'scanner.options.protocol': '{protocol} ile tara',
  'scanner.options.protocols': 'Protokoller',
  'scanner.options.seconds': '{seconds, number} sn',
  'scanner.options.short': 'Seçenekler',
  'scanner.options.shorter': 'Tarama süresini kısalt',
  'scanner.options.window': 'Tarama süresi',
  'scanner.progress':
    'Taranıyor: {count, number} bulundu, {seconds, number} sn kaldı',
  'scanner.range.hint':
    'Yönlendirilen bir VLAN’daki kameralar için: tek adres, {block} veya {span}.',
  'scanner.range.label': 'Ek adresler',
  'scanner.range.notAnAddress': 'Tek adres, {block} veya {span} girin.',
  'scanner.range.notPrivate':
    'Yalnızca {block} gibi özel adresler taranabilir.',
  'scanner.range.tooLarge': 'En çok {max, number} adres (bir /22) girin.',
  'scanner.ready.text':
    'Sahanın Wi-Fi ağına bağlanın, ardından Tara’ya dokunun.',
  'scanner.ready.title': 'Kameraları ve kayıt cihazlarını bulun',
  'scanner.scan': 'Tara',
  'scanner.search': 'Ara',
  'scanner.search.clear': 'Aramayı temizle',
  'scanner.search.hint': 'IP, model, seri no veya MAC',
  'scanner.stop': 'Durdur',
  'scanner.tip.guest':
    'Misafir Wi-Fi ağı cihazlara erişemez. Ana ağa bağlanın.',
  'scanner.tip.ios':
    'Telefon ayarlarında bu uygulamaya Yerel Ağ izni verildiğini kontrol edin.',
  'scanner.tip.onvif':
    'Hikvision ve bazı başka markalar ONVIF kapalı gelir. SADP’yi açık tutun veya kamerada ONVIF’i açın.',
  'scanner.tip.poe':
    'Kayıt cihazının kendi PoE portlarındaki kameralara erişilemez. Onları ağ anahtarına takın.',
  'scanner.tip.power':
    'Gücü ve kabloları kontrol edin. Bir kameranın açılması yaklaşık bir dakika sürer.',
  'scanner.tip.protocols': 'Üç protokolü de açın.',
  'scanner.tip.vlan':
    'Başka bir VLAN’daki kameraların adreslerini “Ek adresler” alanına girin.',
  'scanner.title': 'Tarama',
  'scanner.unknownModel': 'Model bilinmiyor',
  'scanner.word.camera': 'Kamera',
  'scanner.word.inferred': 'türetildi',
  'scanner.word.no': 'Hayır',
  'scanner.word.notes': 'Notlar',
  'scanner.word.other': 'Diğer',
  'scanner.word.recorder': 'Kayıt cihazı',
  'scanner.word.yes': 'Evet',
  'settings.about.affiliation':
    'Bu uygulama ONVIF, Dahua, Hikvision, Xiongmai veya başka bir üretici ya da protokol sahibiyle bağlantılı değildir ve onlar tarafından onaylanmamıştır. Adlar sahiplerine aittir.',
  'settings.about.credits':
    'Raporlarda SIL Open Font License 1.1 kapsamındaki IBM Plex (© IBM Corp.) kullanılır. Simgeler MIT lisanslı Ant Design’dandır. Çevirileri bir dil modeli yazmıştır.',
  'settings.about.header': 'Hakkında',
  'settings.about.version': 'Camera Survey {version}, {model}',
  'settings.ads.credits': 'Filigransız PDF hakkı',
  'settings.ads.header': 'Reklamlar',
  'settings.ads.minutes': '{minutes} dk',
  'settings.ads.timeLeft': 'Kalan reklamsız süre',
  'settings.ads.watch': 'Video izle',
  'settings.company.title': 'Firma bilgileri',
  'settings.company.unset': 'Raporlarınızın başına yazılır',
  'settings.data.header': 'Verileriniz',
  'settings.data.kept':
    'İşler, fotoğraflar, müşteri bilgileri ve cihaz parolaları bu telefonda kalır. Hesap ve sunucu kopyası yoktur; bu veriler yedeklere de girmez. Paylaştığınız PDF tek kopyadır: telefon kaybolur veya uygulama silinirse işlerinizi kaybedersiniz.',
  'settings.data.network':
    'İnternet yalnızca hız testi, WAN IP sorgusu, port kontrolü ve garanti sorgusu için, siz başlattığınızda kullanılır.',
  'settings.display.header': 'Görünüm',
  'settings.language': 'Dil',
  'settings.logins.confirm':
    'Her biri size yeniden sorulacak. Cihazların parolaları değişmez.',
  'settings.logins.count':
    '{count, plural, =0 {Kayıtlı parola yok.} other {Bu telefonun anahtarlığında # parola kayıtlı.}}',
  'settings.logins.forget': 'Tüm parolaları unut',
  'settings.logins.header': 'Cihaz parolaları',
  'settings.logins.unreadable': 'Anahtarlık okunamadı.',
  'settings.services.detail': 'Hız testi ve garanti sorgusu',
  'settings.services.intro':
    'Uygulamanın kendi sunucusu yoktur. Bu adreslere yalnızca siz bir test veya sorgu başlattığınızda bağlanır.',
  'settings.services.notAddress':
    'Kullanıcı bilgisi ve sorgu içermeyen bir web adresi girin, örneğin {example}.',
  'settings.services.speedTest': 'Hız testi sunucusu',
  'settings.services.speedTest.hint':
    'Bir LibreSpeed sunucusunun backend klasörü. WAN IP adresinizi ve sağlayıcınızı da verir.',
  'settings.services.title': 'Hizmet adresleri',
  'settings.services.warranty': 'Garanti hizmeti',
  'settings.services.warranty.hint':
    'Adresi distribütörünüzden isteyin. Yalnızca seri numarası gönderilir.',
  'settings.system': 'Sistem',
  'settings.theme': 'Tema',
  'settings.theme.dark': 'Koyu',
  'settings.theme.light': 'Açık',
  'settings.title': 'Ayarlar',
  'settings.units': 'Birimler',
  'settings.units.feet': 'Fit',
  'settings.units.metres': 'Metre',
  'signIn.failure.certificate':
    'Cihaz ONVIF’i yalnızca HTTPS üzerinden sunuyor ve güvenli bağlantı kurulamadı. Ayrıntıları web arayüzünden okuyun.',
  'signIn.failure.duplicateIp':
    'Bu adresi başka bir cihaz da kullandığı için hiçbir şey gönderilmedi.',
  'signIn.failure.noAnswer':
    'Cihaz yanıt vermedi. Gücünü ve kablosunu kontrol edip yeniden deneyin.',
  'signIn.failure.noService':
    'Cihaz ONVIF hizmeti sunmuyor. Web arayüzünden ONVIF’i açıp cihazı yeniden tarayın.',
  'signIn.failure.notOnWifi':
    'Cihazlarla aynı Wi-Fi ağına bağlanıp yeniden deneyin.',
  'signIn.failure.notUnderstood':
    'Cihaz ayrıntılarını ONVIF üzerinden vermedi. Web arayüzünden okuyun.',
  'signIn.failure.otherDevice':
    'Bu adreste artık başka bir cihaz yanıt veriyor; hiçbir şey saklanmadı. Yeniden tarayın.',
  'signIn.failure.refused':
    'Cihaz bu giriş bilgilerini reddetti. Yeniden denemeden önce düzeltin: birkaç yanlış deneme kamerayı 30 dakikaya kadar kilitler. Hikvision’da ONVIF kullanıcıları ayrıdır.',
  'signIn.intro':
    '{ip} cihazının ONVIF giriş bilgilerini girin. Bir kez denenir ve yalnızca doğruysa bu telefonda saklanır.',
  'signIn.notSaved.text':
    'Ayrıntılar okundu, ancak telefon parolayı saklamadı. Bir dahaki sefere yeniden sorulacak.',
  'signIn.notSaved.title': 'Parola kaydedilmedi',
  'signIn.password': 'Parola',
  'signIn.saved': 'Kayıtlı parola dolduruldu.',
  'signIn.submit': 'Oturum aç',
  'signIn.title': 'Ayrıntılar',
  'signIn.username': 'Kullanıcı adı',
  'signIn.waiting': 'Cihaz sorgulanıyor',
  'signature.clear': 'Baştan başla',
  'signature.method': 'İmza',
  'signature.method.absent': 'Bulunmuyor',
  'signature.method.declined': 'İmzalamıyor',
  'signature.method.paper': 'Kâğıtta',
  'signature.method.screen': 'Ekranda',
  'signature.name': 'Ad soyad',
  'signature.pad': 'Burayı imzalayın',
  'signature.pad.empty': 'İmzayı kutuya çizin veya başka bir yol seçin.',
  'signature.pad.hint':
    'Az önce okuduğunuz belgeyi imzalıyorsunuz. Belgede yapılacak her değişiklik imzanızı siler.',
  'signature.pad.renamed':
    'Bu imza başka bir adla atıldı. Baştan başlayın veya eski adı geri yazın.',
  'signature.party.customer': 'Müşteri',
  'signature.party.technician': 'Teknisyen',
  'signature.unsigned': 'İmzala',
  'storage.add': 'Grup ekle',
  'storage.channels': 'Kanal sayısı',
  'storage.codec': 'Kodek',
  'storage.codec.hint':
    '+ işaretli akıllı kodekler önerilen bit hızını %40 düşürür.',
  'storage.dayCount': '{count, plural, =0 {Bir günden az} other {# gün}}',
  'storage.defaultName': 'Grup {number}',
  'storage.delete.button': 'Grubu sil',
  'storage.delete.title': '“{name}” silinsin mi?',
  'storage.empty.text': 'Grup, aynı ayarlarla kayıt yapan kameralardan oluşur.',
  'storage.empty.title': 'İlk grubunuzu ekleyin',
  'storage.estimate': 'Tahmin',
  'storage.form.edit': 'Grubu düzenle',
  'storage.form.new': 'Yeni grup',
  'storage.fps': 'Kare hızı (fps)',
  'storage.fps.hint': '{standard} için en çok {max}.',
  'storage.given.days': 'Saklanacak gün sayısı',
  'storage.given.diskTb': 'Disk boyutu (TB)',
  'storage.group': 'Grup',
  'storage.groups': 'Kamera grupları',
  'storage.mode': 'Hesaplanacak',
  'storage.mode.days': 'Saklama süresi',
  'storage.mode.disk': 'Disk boyutu',
  'storage.motion': 'Hareket',
  'storage.motion.high': 'Yüksek',
  'storage.motion.hint':
    'Bit hızının %{percent} kadarı sayılır. Sabit bit hızı için Yüksek seçin.',
  'storage.motion.low': 'Düşük',
  'storage.motion.medium': 'Orta',
  'storage.name': 'Ad',
  'storage.override': 'Kendi bit hızınız (kbps)',
  'storage.override.hint':
    'Kamera başına. Önerileni kullanmak için boş bırakın.',
  'storage.perDay': 'Günlük',
  'storage.recordings': 'Kayıtlar',
  'storage.resolution': 'Çözünürlük',
  'storage.result.days': 'Diskin saklama süresi',
  'storage.result.disk': 'Gereken disk',
  'storage.rounding':
    'Disk yukarı, gün aşağı yuvarlanır. Disklerin satıldığı gibi 1 TB, 1.000 GB sayılır; kayıt cihazı aynı diski yaklaşık %9 daha küçük gösterir.',
  'storage.standard': 'Video standardı',
  'storage.suggested': 'Önerilen bit hızı',
  'storage.title': 'Depolama hesabı',
  'storage.typical':
    'Önerilen bit hızları tipik değerlerdir, üreticiye ait değildir. Kesin sonuç için kameranın kendi değerini girin.',
  'storage.worst': 'Sürekli hareket',
  'storageNotice.afresh': 'Yeni ayarlarla başla',
  'storageNotice.afresh.text':
    'Firma bilgilerinizi, hizmet adreslerini ve kamera gruplarını yeniden girmeniz gerekecek. İşler etkilenmez.',
  'storageNotice.problem.damaged':
    'Ayarlarınız bozuk. Oldukları gibi bırakıldılar; değişiklikler kaydedilmiyor.',
  'storageNotice.problem.newer':
    'Ayarlarınızı uygulamanın daha yeni bir sürümü kaydetmiş. Uygulamayı güncelleyin; o zamana kadar ayar değişiklikleri kaydedilmez.',
  'storageNotice.problem.notSaved':
    'Ayarlardaki son değişikliğiniz kaydedilmedi. Yer açıp tekrar deneyin.',
  'storageNotice.problem.slow':
    'Ayarlarınız hâlâ okunuyor. Okunduğunda şimdi değiştirdiklerinizin yerini alacak.',
  'storageNotice.problem.unreadable':
    'Telefon, ayarlarınızı okuyamadı. Oldukları gibi bırakıldılar; değişiklikler kaydedilmiyor.',
  'tools.detail.PortChecker': 'Bir sahanın veya cihazın açık portlarını görün',
  'tools.detail.StorageCalculator':
    'Gün sayısına göre disk veya diske göre gün sayısı',
  'tools.detail.WarrantyLookup':
    'Yazılan veya taranan seri numarasını sorgulayın',
  'tools.name.PortChecker': 'Port kontrolü',
  'tools.name.StorageCalculator': 'Depolama hesabı',
  'tools.name.WarrantyLookup': 'Garanti',
  'tools.title': 'Araçlar',
  'unit.firmware': 'Yazılım sürümü',
  'unit.fromNetwork': 'Ağdan seç',
  'unit.ip': 'IP adresi',
  'unit.kind.disk': 'Disk',
  'unit.kind.other': 'Diğer',
  'unit.kind.recorder': 'Kayıt cihazı',
  'unit.kind.switch': 'Ağ anahtarı',
  'unit.labelSerial': 'Etiketteki seri numarası',
  'unit.mac': 'MAC adresi',
  'unit.macInferred': 'MAC adresi (türetildi)',
  'unit.model': 'Model',
  'unit.needsAnything': 'Seri numarasını, modeli veya MAC adresini girin.',
  'unit.needsIdentity': 'Seri numarasını veya MAC adresini girin.',
  'unit.network.adopt': 'Yeni adresi kullan',
  'unit.network.moved': '{at} tarihinde {ip} adresinden yanıt verdi.',
  'unit.network.seen': 'Görüldü',
  'unit.network.seenElsewhere': 'Başka adreste görüldü',
  'unit.network.unconfirmed': 'Doğrulanamadı',
  'unit.picker.again': 'Yeniden tara',
  'unit.picker.empty': 'Hiçbir cihaz yanıt vermedi',
  'unit.picker.empty.text':
    'Kayıt cihazının kendi portlarındaki kameralar taramaya yanıt vermez. Etiketlerini tarayın veya seri numaralarını yazın.',
  'unit.picker.linked': 'Eşlendi: {place}',
  'unit.picker.noMatch': 'Eşleşen cihaz yok',
  'unit.picker.search': 'IP, model, seri no veya MAC ara',
  'unit.picker.title': 'Cihaz seçin',
  'unit.picker.waiting': 'Seri numarası bekleniyor…',
  'unit.scanLabel': 'Etiketi tara',
  'unit.serial': 'Seri numarası',
  'unit.silence':
    '“Doğrulanamadı” bir arıza değildir. Kayıt cihazının arkasındaki ya da başka ağdaki bir kamera taramaya yanıt vermez.',
  'unit.warning.addressTaken': 'Bu IP adresi zaten kullanılıyor: {place}.',
  'unit.warning.alreadyLinked':
    'Bu seri numarası veya MAC zaten eşlenmiş: {place}.',
  'unit.warning.duplicateIp':
    'Ağdaki başka bir cihaz da bu IP adresini kullanıyor.',
  'unit.warning.nameless':
    'Seri numarası veya MAC vermedi, bu yüzden sonradan doğrulanamaz. Etiketini tarayın veya Tarama sekmesinden cihazda oturum açın.',
  'unit.warning.otherModel': 'Planlanan model: {planned}.',
  'unit.warning.probableDuplicateIp':
    'Ağdaki başka bir cihaz da büyük olasılıkla bu IP adresini kullanıyor.',
  'unit.warning.takenOut': 'Bu cihaz bu işte daha önce değiştirilmişti.',
  'unit.wholeLabel':
    'Bu, etiketin tamamı ve parola içerebilir. Yalnızca modeli girin.',
  'warranty.endDate': 'Bitiş tarihi',
  'warranty.lookUp': 'Sorgula',
  'warranty.model': 'Model',
  'warranty.serial': 'Seri numarası',
  'warranty.serial.hint': 'Yalnızca seri numarası gönderilir.',
  'warranty.setAddress': 'Hizmet adresini ayarla',
  'warranty.status.active': 'Garanti kapsamında',
  'warranty.status.expired': 'Garanti süresi dolmuş',
  'warranty.status.void': 'Garanti geçersiz',
  'warranty.text.noService':
    'Sorgu yapılmadı. Hizmet adresini distribütörünüzden isteyin.',
  'warranty.text.notFound':
    'Hizmette {serial} için kayıt yok. Etiketle karşılaştırın veya satıcıya sorun.',
  'warranty.text.notUnderstood':
    'Hizmet adresi yanlış olabilir veya bu Wi-Fi önce oturum açmanızı istiyor olabilir.',
  'warranty.text.unavailable':
    'Telefonun internet bağlantısını kontrol edip yeniden deneyin.',
  'warranty.title': 'Garanti',
  'warranty.title.noService': 'Garanti hizmeti ayarlanmamış',
  'warranty.title.notFound': 'Bulunamadı',
  'warranty.title.notUnderstood': 'Yanıt anlaşılamadı',
  'warranty.title.unavailable': 'Garanti hizmeti yanıt vermiyor',
  'web.failed':
    '{address} açılmadı. Cihaz kapalı olabilir, başka bir port kullanıyor veya telefonun güvenmediği bir sertifikayla HTTPS istiyor olabilir.',
  'web.loading': '{address} açılıyor',
  'web.obstacle.duplicate':
    'Bu adresi başka bir cihaz da kullanıyor; açılan sayfa diğerine ait olabilir. Oturum açmadan veya bir şey değiştirmeden önce birini çıkarın.',
  'web.obstacle.noAddress':
    'Cihazın henüz IP adresi yok; açılacak bir sayfası da yok. Yönlendiricinin DHCP’sini kontrol edip cihazı yeniden tarayın.',
  'web.obstacle.outOfReach':
    'Cihaz başka bir alt ağda; sayfası büyük olasılıkla açılmaz. Telefonun Wi-Fi ayarlarında {ip} ile aynı alt ağda sabit bir adres belirleyin, ardından cihazı yeniden tarayın.',
  'web.openAnyway': 'Yine de aç',
  'web.reload': 'Yenile',
  'web.tryOther': '{address} adresini dene',
};
