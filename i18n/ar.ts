// Model-written; not yet reviewed by a native speaker.
import type {Catalogue} from './en';

export const ar: Catalogue = {
  'app.back': 'رجوع',
  'app.crash.text': 'كل ما حفظته ما زال على الهاتف.',
  'app.crash.title': 'حدث خلل في هذه الشاشة',
  'app.tab.jobs': 'المشاريع',
  'app.tab.scanner': 'الفحص',
  'app.tab.settings': 'الإعدادات',
  'app.tab.tools': 'الأدوات',
  'common.cancel': 'إلغاء',
  'common.delete': 'حذف',
  'common.edit': 'تعديل',
  'common.notSaved.text':
    'تعذّر على الهاتف تخزين هذا التغيير. أفرغ بعض المساحة وحاول مجددًا. ما حُفظ سابقًا لم يتغير.',
  'common.notSaved.title': 'لم يتم الحفظ',
  'common.ok': 'حسنًا',
  'common.openSettings': 'فتح إعدادات الهاتف',
  'common.retry': 'إعادة المحاولة',
  'common.save': 'حفظ',
  'common.unknown': 'غير معروف',
  'forms.discard.confirm': 'تجاهل',
  'forms.discard.keep': 'متابعة التعديل',
  'forms.discard.title': 'هل تريد تجاهل التغييرات؟',
  'forms.notIp': 'أدخل أربعة أرقام من 0 إلى 255، مثل {example}.',
  'forms.notMac':
    'أدخل الخانات الست عشرية الاثنتي عشرة لعنوان MAC، مثل {example}.',
  'forms.notNumber': 'أدخل رقمًا.',
  'forms.notWhole': 'أدخل عددًا صحيحًا.',
  'forms.outOfRange': 'أدخل قيمة من {min} إلى {max}.',
  'forms.required': 'هذا الحقل مطلوب.',
  'forms.tooLong': 'الحد الأقصى لعدد الأحرف {max, number}.',
};
