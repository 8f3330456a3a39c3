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
  'settings.about.affiliation':
    'هذا التطبيق غير تابع لـ ONVIF أو Dahua أو Hikvision أو Xiongmai أو أي شركة مصنّعة أو مالك بروتوكول آخر، وغير معتمد منها. الأسماء ملك لأصحابها.',
  'settings.about.credits':
    'تستخدم التقارير خط IBM Plex من شركة IBM برخصة SIL Open Font License 1.1. الأيقونات من Ant Design برخصة MIT. الترجمات كتبها نموذج لغوي.',
  'settings.about.header': 'حول التطبيق',
  'settings.about.version': 'الإصدار {version} من Camera Survey على {model}',
  'settings.company.title': 'بيانات الشركة',
  'settings.company.unset': 'تُطبع في أعلى تقاريرك',
  'settings.data.header': 'بياناتك',
  'settings.data.kept':
    'تبقى المشاريع والصور وبيانات العملاء وكلمات مرور الأجهزة على هذا الهاتف. لا يوجد حساب ولا نسخة على خادم، وهي مستثناة من النسخ الاحتياطي. ملف PDF الذي تشاركه هو النسخة الوحيدة: إذا فُقد الهاتف أو حُذف التطبيق ضاع الباقي.',
  'settings.data.network':
    'يُستخدم الإنترنت فقط لاختبار السرعة ومعرفة WAN IP وفحص المنافذ والاستعلام عن الضمان، وذلك عندما تبدأها أنت.',
  'settings.display.header': 'العرض',
  'settings.language': 'اللغة',
  'settings.logins.confirm':
    'ستُطلب منك كل واحدة من جديد. تبقى كلمات مرور الأجهزة كما هي.',
  'settings.logins.count':
    '{count, plural, =0 {لا توجد كلمات مرور محفوظة.} one {كلمة مرور واحدة محفوظة في سلسلة مفاتيح الهاتف.} two {كلمتا مرور محفوظتان في سلسلة مفاتيح الهاتف.} few {# كلمات مرور محفوظة في سلسلة مفاتيح الهاتف.} other {# كلمة مرور محفوظة في سلسلة مفاتيح الهاتف.}}',
  'settings.logins.forget': 'نسيان كل كلمات المرور',
  'settings.logins.header': 'كلمات مرور الأجهزة',
  'settings.logins.unreadable': 'تعذّرت قراءة سلسلة المفاتيح.',
  'settings.services.detail': 'اختبار السرعة والاستعلام عن الضمان',
  'settings.services.intro':
    'لا يأتي التطبيق بخادم خاص به، ولا يتصل بهذه العناوين إلا عندما تبدأ اختبارًا أو استعلامًا.',
  'settings.services.notAddress':
    'أدخل عنوان ويب بلا بيانات دخول أو معاملات، مثل {example}.',
  'settings.services.speedTest': 'خادم اختبار السرعة',
  'settings.services.speedTest.hint':
    'مجلد backend في خادم LibreSpeed. يعطي أيضًا عنوان WAN IP ومزوّد الخدمة.',
  'settings.services.title': 'عناوين الخدمات',
  'settings.services.warranty': 'خدمة الضمان',
  'settings.services.warranty.hint':
    'اطلب العنوان من الموزّع. لا يُرسل إليه إلا الرقم التسلسلي.',
  'settings.system': 'حسب النظام',
  'settings.theme': 'المظهر',
  'settings.theme.dark': 'داكن',
  'settings.theme.light': 'فاتح',
  'settings.title': 'الإعدادات',
  'settings.units': 'الوحدات',
  'settings.units.feet': 'قدم',
  'settings.units.metres': 'متر',
  'tools.PortChecker': 'فحص المنافذ',
  'tools.PortChecker.detail': 'اعرف المنافذ المفتوحة في موقع أو جهاز',
  'tools.StorageCalculator': 'حاسبة التخزين',
  'tools.StorageCalculator.detail':
    'سعة القرص لعدد من الأيام، أو عدد الأيام لقرص',
  'tools.WarrantyLookup': 'الضمان',
  'tools.WarrantyLookup.detail': 'استعلم برقم تسلسلي مكتوب أو ممسوح',
  'tools.title': 'الأدوات',
};
