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
};
