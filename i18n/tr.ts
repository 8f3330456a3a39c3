// Model-written; not yet reviewed by a native speaker.
import type {Catalogue} from './en';

export const tr: Catalogue = {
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
  'reportPreview.confirm.paper':
    'Burada imzalamayanlar için kâğıt üzerinde imza satırı bırakılır.',
  'reportPreview.confirm.text':
    'Belge numarasını ve parmak izini alır, artık değiştirilemez. Sonraki bir değişiklik yeni bir revizyon oluşturur.',
  'reportPreview.confirm.title': 'Belge kesinleştirilsin mi?',
  'reportPreview.drawing': 'Sayfalar hazırlanıyor',
  'reportPreview.issue': 'Belgeyi kesinleştir',
  'reportPreview.issuing': 'Düzenleniyor',
  'reportPreview.title': 'Taslak',
  'reportPreview.unreadable': 'Sayfalar gösterilemedi.',
  'reports.fault.kept':
    'Saklanan PDF eksik veya bozuk. Yeni bir revizyon düzenleyin.',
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
  'reports.gap.outcome': 'Teslimde sonuç seçilmedi.',
  'reports.issued.header': 'Düzenlenen belgeler',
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
  'settings.about.affiliation':
    'Bu uygulama ONVIF, Dahua, Hikvision, Xiongmai veya başka bir üretici ya da protokol sahibiyle bağlantılı değildir ve onlarca onaylanmamıştır. Adlar sahiplerine aittir.',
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
    'İşler, fotoğraflar, müşteri bilgileri ve cihaz parolaları bu telefonda kalır. Hesap ve sunucu kopyası yoktur, yedeklere de girmez. Paylaştığınız PDF tek kopyadır: telefon kaybolur veya uygulama silinirse gerisi gider.',
  'settings.data.network':
    'İnternet yalnızca hız testi, WAN IP sorgusu, port denetimi ve garanti sorgusu için, siz başlattığınızda kullanılır.',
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
  'signature.clear': 'Baştan başla',
  'signature.method': 'İmza',
  'signature.method.absent': 'Hazır değil',
  'signature.method.declined': 'İmzalamıyor',
  'signature.method.paper': 'Kâğıtta',
  'signature.method.screen': 'Ekranda',
  'signature.name': 'Ad soyad',
  'signature.pad': 'Buraya imzalayın',
  'signature.pad.empty': 'İmzayı kutuya çizin veya başka bir yol seçin.',
  'signature.pad.hint':
    'Az önce okuduğunuz belgeyi imzalıyorsunuz. Belgede yapılacak her değişiklik imzanızı siler.',
  'signature.party.customer': 'Müşteri',
  'signature.party.technician': 'Teknisyen',
  'signature.unsigned': 'İmzala',
  'tools.PortChecker': 'Port kontrolü',
  'tools.PortChecker.detail': 'Bir sahanın veya cihazın açık portlarını görün',
  'tools.StorageCalculator': 'Depolama hesabı',
  'tools.StorageCalculator.detail':
    'Gün sayısına göre disk veya diske göre gün sayısı',
  'tools.WarrantyLookup': 'Garanti',
  'tools.WarrantyLookup.detail':
    'Yazılan veya taranan seri numarasını sorgulayın',
  'tools.title': 'Araçlar',
};
