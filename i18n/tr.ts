// Model-written; not yet reviewed by a native speaker.
import type {Catalogue} from './en';

export const tr: Catalogue = {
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
  'settings.about.affiliation':
    'Bu uygulama ONVIF, Dahua, Hikvision, Xiongmai veya başka bir üretici ya da protokol sahibiyle bağlantılı değildir ve onlarca onaylanmamıştır. Adlar sahiplerine aittir.',
  'settings.about.credits':
    'Raporlarda SIL Open Font License 1.1 kapsamındaki IBM Plex (© IBM Corp.) kullanılır. Simgeler MIT lisanslı Ant Design’dandır. Çevirileri bir dil modeli yazmıştır.',
  'settings.about.header': 'Hakkında',
  'settings.about.version': 'Camera Survey {version}, {model}',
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
