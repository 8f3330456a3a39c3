// Model-written; not yet reviewed by a native speaker.
import type {Catalogue} from './en';

export const ar: Catalogue = {
  'ads.banner': 'إعلان · التطبيق مجاني مع إعلانات.',
  'ads.choose.text': 'اختر ما تحصل عليه مقابله.',
  'ads.choose.title': 'شاهد فيديو قصيرًا',
  'ads.failed.text': 'لم تحصل على مكافأة. يمكنك المحاولة مجددًا في أي وقت.',
  'ads.failed.title': 'لم يكتمل الفيديو',
  'ads.hide': 'إخفاء',
  'ads.reward.adFree': '{minutes} دقيقة بلا إعلانات',
  'ads.reward.cleanExport': 'ملف PDF واحد بلا علامة مائية',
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
  'device.advertisedHost': 'العنوان المُعلَن',
  'device.changeNetwork': 'تغيير إعدادات الشبكة',
  'device.copied': 'تم النسخ',
  'device.copy': 'نسخ',
  'device.endpoint': 'معرّف ONVIF',
  'device.identity': 'الهوية',
  'device.inferred': 'استُنتج عنوان MAC من معرّف ONVIF. قارنه بالملصق.',
  'device.network': 'الشبكة',
  'device.portCheck': 'فحص المنافذ',
  'device.rescan': 'إعادة فحص هذا الجهاز',
  'device.rescan.found': 'استجاب الجهاز على {ip}.',
  'device.rescan.silent':
    'لم يستجب الجهاز. تحقق من الطاقة والكابل. التفاصيل المعروضة سابقة.',
  'device.signIn': 'تسجيل الدخول لقراءة التفاصيل',
  'device.signIn.duplicate':
    'لا يمكن قراءة التفاصيل ما دام لجهاز آخر العنوان نفسه.',
  'device.signIn.unreachable':
    'يمكن قراءة التفاصيل متى صار الهاتف والجهاز على شبكة فرعية واحدة.',
  'device.unlisted':
    'لم يُدرج الفحص الأخير هذا الجهاز. التفاصيل المعروضة سابقة.',
  'device.web': 'فتح واجهة الويب',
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
  'houseClip.left': 'المكافأة بعد {seconds} ث',
  'houseClip.slide.file-protect': 'غادر الموقع ومعك محضر موقَّع.',
  'houseClip.slide.qrcode': 'امسح كل ملصق فيظهر الموضع التالي.',
  'houseClip.slide.wifi': 'فحص واحد يعثر على الكاميرات من كل الشركات.',
  'houseClip.title': 'إعلان',
  'issuedRecord.by.save': 'حفظ نسخة',
  'issuedRecord.by.share': 'مشاركة',
  'issuedRecord.exporting': 'جارٍ إعداد النسخة',
  'issuedRecord.remove': 'إزالتها',
  'issuedRecord.shared': 'آخر تصدير: {time}.',
  'issuedRecord.useCredit': 'بلا علامة مائية (المتبقي {count})',
  'issuedRecord.watermarked': 'تحمل النسخ المصدَّرة علامة مائية.',
  'labels.aim': 'وجّه الكاميرا إلى رمز QR أو باركود الرقم التسلسلي على الجهاز.',
  'labels.camera.denied':
    'لا يملك التطبيق إذن الكاميرا. اكتب الرقم التسلسلي أو اسمح بالكاميرا في إعدادات الهاتف.',
  'labels.camera.unavailable': 'الكاميرا غير متاحة. اكتب الرقم التسلسلي.',
  'labels.doubt.checkDigit':
    'قد تكون هذه الأرقام باركود المنتج، وهو مشترك بين كل وحدات الطراز. قارنها بالرقم التسلسلي على الجهاز.',
  'labels.doubt.confirm': 'استخدام هذا الرقم',
  'labels.doubt.macAddress':
    'قد يكون هذا عنوان MAC. قارنه بالرقم التسلسلي على الجهاز.',
  'labels.doubt.materialCode':
    'قد تكون الأرقام التسعة رمز الصنف على العلبة، وهو مشترك بين كل وحدات الطراز. قارنها بالرقم التسلسلي على الجهاز.',
  'labels.doubt.short':
    'هذا أقصر من الرقم التسلسلي المعتاد. تأكد من أنه ليس رمز التحقق أو كلمة مرور.',
  'labels.doubt.title': 'هل هذا هو الرقم التسلسلي؟',
  'labels.refused.appLink':
    'هذا رابط لتطبيق أو صفحة ويب. استخدم الرمز المعلَّم بـ SN.',
  'labels.refused.cloudId':
    'هذا معرّف سحابي يتيح الوصول إلى الكاميرا عن بُعد، لذا لا يُحفظ. اربط الجهاز من الشبكة أو بعنوان MAC.',
  'labels.refused.macAddress': 'هذا عنوان MAC. استخدم الرمز المعلَّم بـ SN.',
  'labels.refused.productBarcode':
    'هذا الباركود يخص المنتج لا هذه الوحدة. استخدم الرمز المعلَّم بـ SN.',
  'labels.refused.registerCode':
    'هذا رمز تسجيل سحابي يربط الجهاز بحساب، لذا لا يُحفظ. استخدم الرمز المعلَّم بـ SN.',
  'labels.refused.secret':
    'يبدو أن هذا يتضمن رمز تحقق، وهو كلمة مرور لا تُحفظ. استخدم الرقم التسلسلي وحده.',
  'labels.refused.severalLabels':
    'يظهر أكثر من رقم تسلسلي. اقترب أو غطِّ الأرقام الأخرى.',
  'labels.refused.unrecognised':
    'لم يُعثر على رقم تسلسلي. استخدم الحروف والأرقام المعلَّمة بـ SN على الملصق.',
  'labels.title': 'مسح الملصق',
  'labels.torch': 'المصباح',
  'labels.typeInstead': 'كتابة الرقم التسلسلي',
  'reportPreview.confirm.paper':
    'من لم يوقّع هنا يُترك له سطر للتوقيع على الورق.',
  'reportPreview.confirm.text':
    'يحصل على رقمه وبصمته الرقمية ولا يمكن تغييره بعد ذلك. أي تعديل لاحق ينشئ نسخة منقّحة.',
  'reportPreview.confirm.title': 'هل تريد إصدار هذا المستند؟',
  'reportPreview.drawing': 'جارٍ إعداد الصفحات',
  'reportPreview.issue': 'إصدار',
  'reportPreview.issuing': 'جارٍ الإصدار',
  'reportPreview.title': 'مسودة',
  'reportPreview.unreadable': 'تعذّر عرض الصفحات.',
  'reports.fault.kept': 'ملف PDF المحفوظ مفقود أو تالف. أصدر نسخة منقّحة.',
  'reports.fault.logo': 'شعارك مفقود أو تالف. اختره من جديد في بيانات الشركة.',
  'reports.fault.other':
    'تعذّر إنشاء ملف PDF. أفرغ بعض المساحة على الهاتف وحاول مجددًا.',
  'reports.fault.otherLayout':
    'أعدّ هذا المحضرَ إصدارٌ أقدم من التطبيق، فلا يمكن تصديره إلا كما هو.',
  'reports.fault.overLimit':
    'يتجاوز هذا المشروع حد المواضع أو الصور أو طول الملاحظة.',
  'reports.fault.photo':
    'إحدى صور «{position}» مفقودة أو تالفة. احذفها من ذلك الموضع أو لا تضمّن الصور.',
  'reports.fault.signed': 'لم يعد المستند هو الذي وُقِّع. ارجع وعاينه من جديد.',
  'reports.gap.company': 'لم يُدخل اسم شركتك، لذا لا ترويسة للمستند.',
  'reports.gap.company.fix': 'إدخال بيانات الشركة',
  'reports.gap.open':
    '{count, plural, one {موضع واحد بلا جهاز حتى الآن.} two {موضعان بلا جهاز حتى الآن.} few {# مواضع بلا جهاز حتى الآن.} other {# موضعًا بلا جهاز حتى الآن.}}',
  'reports.gap.outcome': 'لم تُختر نتيجة في التسليم.',
  'reports.issued.header': 'المستندات الصادرة',
  'reports.issued.neverShared': 'لم يُشارك قط',
  'reports.issued.replaced': 'مستبدَل',
  'reports.issued.signed': 'موقَّع',
  'reports.language': 'لغة التقرير',
  'reports.photos': 'تضمين الصور',
  'reports.preparing': 'جارٍ تحضير المستند',
  'reports.preview': 'معاينة المسودة',
  'reports.replaces': 'ستكون هذه نسخة منقّحة تحل محل {id}.',
  'reports.signed.clear': 'مسح التوقيعات',
  'reports.signed.cleared':
    'تغيّر المشروع بعد توقيعه فمُسحت التوقيعات. اطلبها من جديد.',
  'reports.signed.otherOptions':
    'أُعطيت التوقيعات بخيارات أخرى ولا تشمل هذا المستند.',
  'reports.signed.restore': 'استخدام الخيارات الموقَّعة',
  'reports.signer': 'اسم الموقِّع',
  'reports.signer.hint': 'من يوقّع عن العميل.',
  'reports.size': 'الحجم المتوقع: {size}',
  'reports.smallPhotos': 'صور أصغر',
  'reports.smallPhotos.hint': 'ترفض خوادم بريد كثيرة ملفًا يزيد على {size}.',
  'reports.title': 'التقارير',
  'reports.type': 'المستند',
  'reports.type.acceptance': 'محضر الاستلام',
  'reports.type.survey': 'تقرير المعاينة',
  'scanner.advice.duplicate':
    'لجهاز آخر العنوان نفسه. افصل أحدهما وأعطِ الآخر عنوانًا شاغرًا ثم أعد الفحص.',
  'scanner.advice.gatewayOutside':
    'لا يصل إلى الإنترنت ولا إلى الشبكات الفرعية الأخرى. اجعل بوابته عنوان الموجّه.',
  'scanner.advice.linkLocal':
    'لم يحصل على عنوان من DHCP فاختار عنوانًا بنفسه. تحقق من DHCP في الموجّه ثم أعد تشغيل الجهاز.',
  'scanner.advice.noAddress':
    'ينتظر عنوانًا. تحقق من DHCP في الموجّه أو عيّن عنوانًا بأداة الشركة المصنّعة.',
  'scanner.advice.notActivated':
    'ليست له كلمة مرور بعد. افتح واجهة الويب وعيّن واحدة.',
  'scanner.advice.otherSubnet':
    'يقع خارج الشبكة الفرعية للهاتف، وغالبًا على عنوان المصنع. أعطِ الهاتف عنوانًا ثابتًا في شبكة الجهاز الفرعية ثم غيّر عنوان الجهاز.',
  'scanner.advice.probableDuplicate':
    'يبدو أن جهازين يستجيبان من هذا العنوان، لكن لم يذكر كلاهما عنوان MAC. افصل أحدهما وأعد الفحص للتأكد.',
  'scanner.again': 'إعادة الفحص',
  'scanner.changes.added': 'جديد',
  'scanner.changes.gone': 'اختفى منذ الفحص السابق',
  'scanner.changes.moved': 'انتقل من {ip}',
  'scanner.changes.summary':
    'منذ الفحص السابق: الجديد {added, number}، المنتقل {moved, number}، المختفي {gone, number}',
  'scanner.count.all':
    '{count, plural, one {جهاز واحد} two {جهازان} few {# أجهزة} other {# جهاز}}',
  'scanner.count.camera':
    '{count, plural, one {كاميرا واحدة} two {كاميرتان} few {# كاميرات} other {# كاميرا}}',
  'scanner.count.other': '{count, number} من نوع آخر',
  'scanner.count.recorder':
    '{count, plural, one {جهاز تسجيل واحد} two {جهازا تسجيل} few {# أجهزة تسجيل} other {# جهاز تسجيل}}',
  'scanner.count.unknown': '{count, number} من نوع غير معروف',
  'scanner.csv.failed': 'تعذّرت مشاركة القائمة. أخلِ بعض المساحة وحاول مجددًا.',
  'scanner.csv.share': 'مشاركة CSV',
  'scanner.duplicates.certain': 'أجهزة تتشارك عنوان IP: {addresses}',
  'scanner.duplicates.probable': 'يُرجَّح أن أجهزة تتشارك عنوان IP: {addresses}',
  'scanner.empty.title': 'لم يستجب أي جهاز',
  'scanner.end.backgrounded':
    'انتهى الفحص عند مغادرة التطبيق للشاشة، فقد تنقص بعض الأجهزة.',
  'scanner.end.denied':
    'لا يسمح الهاتف لهذا التطبيق باستخدام الشبكة المحلية. اسمح بذلك في إعدادات الهاتف.',
  'scanner.end.failed':
    'تعذّر على الفحص استخدام الشبكة. أوقف أي VPN واتصل بشبكة Wi-Fi مجددًا.',
  'scanner.end.notOnWifi':
    'لا يمكن الفحص عبر بيانات الجوّال. لا تحتاج شبكة Wi-Fi إلى إنترنت.',
  'scanner.end.notOnWifi.title': 'اتصل بشبكة Wi-Fi نفسها التي عليها المعدات',
  'scanner.end.stopped': 'أُوقف الفحص مبكرًا، فقد تنقص بعض الأجهزة.',
  'scanner.end.wifiLost':
    'انقطعت شبكة Wi-Fi أثناء الفحص، فقد تنقص بعض الأجهزة. اتصل بها مجددًا.',
  'scanner.field.activated': 'مفعَّل',
  'scanner.field.dhcp': 'DHCP',
  'scanner.field.firmware': 'البرنامج الثابت',
  'scanner.field.gateway': 'البوابة',
  'scanner.field.httpPort': 'منفذ HTTP',
  'scanner.field.ip': 'عنوان IP',
  'scanner.field.kind': 'النوع',
  'scanner.field.mac': 'MAC',
  'scanner.field.maker': 'الشركة المصنّعة',
  'scanner.field.mask': 'قناع الشبكة',
  'scanner.field.model': 'الطراز',
  'scanner.field.name': 'الاسم',
  'scanner.field.onvifPort': 'منفذ ONVIF',
  'scanner.field.protocols': 'وُجد عبر',
  'scanner.field.serial': 'الرقم التسلسلي',
  'scanner.field.tcpPort': 'منفذ TCP',
  'scanner.filter.all': 'الكل',
  'scanner.filter.label': 'عرض: {choice}',
  'scanner.filter.none': 'لا يوجد جهاز مطابق',
  'scanner.filter.reset': 'عرض كل الأجهزة',
  'scanner.filter.shown': 'المعروض {shown, number} من {total, number}',
  'scanner.flag.duplicate': 'عنوان IP مكرر',
  'scanner.flag.gatewayOutside': 'البوابة خارج شبكته',
  'scanner.flag.linkLocal': 'عنوان ذاتي التعيين',
  'scanner.flag.noAddress': 'بلا عنوان IP',
  'scanner.flag.notActivated': 'غير مفعَّل',
  'scanner.flag.otherSubnet': 'شبكة فرعية أخرى',
  'scanner.flag.probableDuplicate': 'يُرجَّح تكرار عنوان IP',
  'scanner.listening': 'جارٍ البحث عن الأجهزة',
  'scanner.notice.deviceLimit':
    'تتوقف القائمة عند {max, number} جهازًا. افحص بروتوكولًا واحدًا كل مرة لرؤية غيرها.',
  'scanner.notice.multicastRefused':
    'رفض الهاتف البث المتعدد، فسُئلت العناوين واحدًا تلو الآخر. لن تظهر أجهزة الشبكات الفرعية الأخرى ما لم تُدخلها في «عناوين إضافية».',
  'scanner.notice.partlySwept':
    'هذه الشبكة كبيرة، فسُئل النطاق {range} فقط عنوانًا بعنوان. إن نقص جهاز فأدخله في «عناوين إضافية».',
  'scanner.notice.portBusy':
    'يشغل تطبيق آخر منفذ {protocol}، فقد تنقص أجهزة الشبكات الفرعية الأخرى. أغلق تطبيقات الكاميرات الأخرى.',
  'scanner.notice.protocolFailed':
    'تعذّر تشغيل {protocol}، فقد تنقص أجهزته. أغلق تطبيقات الكاميرات الأخرى وأوقف أي VPN.',
  'scanner.notice.sweepUnfinished':
    'سُئل {swept, number} فقط من أصل {total, number} من العناوين خلال المدة. اختر مدة فحص أطول.',
  'scanner.options.lastProtocol': 'يبقى بروتوكول واحد على الأقل مفعّلًا.',
  'scanner.options.longer': 'إطالة مدة الفحص',
  'scanner.options.protocol': 'الفحص عبر {protocol}',
  'scanner.options.protocols': 'البروتوكولات',
  'scanner.options.seconds': '{seconds, number} ث',
  'scanner.options.short': 'الخيارات',
  'scanner.options.shorter': 'تقصير مدة الفحص',
  'scanner.options.window': 'مدة الفحص',
  'scanner.progress': 'وُجد {count, number}، بقي {seconds, number} ث',
  'scanner.range.hint':
    'للكاميرات على شبكة VLAN موجَّهة: عنوان واحد أو {block} أو {span}.',
  'scanner.range.label': 'عناوين إضافية',
  'scanner.range.notAnAddress': 'أدخل عنوانًا واحدًا أو {block} أو {span}.',
  'scanner.range.notPrivate': 'يمكن فحص العناوين الخاصة فقط، مثل {block}.',
  'scanner.range.tooLarge': 'أدخل {max, number} عنوانًا على الأكثر (بادئة 22).',
  'scanner.ready.text': 'اتصل بشبكة Wi-Fi في الموقع ثم اضغط «فحص».',
  'scanner.ready.title': 'ابحث عن الكاميرات وأجهزة التسجيل',
  'scanner.scan': 'فحص',
  'scanner.search': 'بحث',
  'scanner.search.clear': 'مسح البحث',
  'scanner.search.hint': 'IP أو الطراز أو التسلسلي أو MAC',
  'scanner.stop': 'إيقاف',
  'scanner.tip.guest':
    'شبكة Wi-Fi للضيوف لا تصل إلى المعدات. اتصل بالشبكة الرئيسية.',
  'scanner.tip.ios':
    'تحقق في إعدادات الهاتف من السماح لهذا التطبيق بالشبكة المحلية.',
  'scanner.tip.onvif':
    'تأتي أجهزة Hikvision وبعض العلامات الأخرى مع تعطيل ONVIF. أبقِ SADP مفعّلًا أو فعّل ONVIF في الكاميرا.',
  'scanner.tip.poe':
    'لا يمكن الوصول إلى الكاميرات الموصولة بمنافذ PoE في جهاز التسجيل. صِلها بالمبدّل.',
  'scanner.tip.power':
    'تحقق من الطاقة والكابلات. تحتاج الكاميرا إلى نحو دقيقة لتعمل.',
  'scanner.tip.protocols': 'فعّل البروتوكولات الثلاثة.',
  'scanner.tip.vlan':
    'للكاميرات على شبكة VLAN أخرى، أدخل عناوينها في «عناوين إضافية».',
  'scanner.title': 'الفحص',
  'scanner.unknownModel': 'طراز غير معروف',
  'scanner.word.camera': 'كاميرا',
  'scanner.word.inferred': 'مستنتَج',
  'scanner.word.no': 'لا',
  'scanner.word.notes': 'ملاحظات',
  'scanner.word.other': 'آخر',
  'scanner.word.recorder': 'جهاز تسجيل',
  'scanner.word.yes': 'نعم',
  'settings.about.affiliation':
    'هذا التطبيق غير تابع لـ ONVIF أو Dahua أو Hikvision أو Xiongmai أو أي شركة مصنّعة أو مالك بروتوكول آخر، وغير معتمد منها. الأسماء ملك لأصحابها.',
  'settings.about.credits':
    'تستخدم التقارير خط IBM Plex من شركة IBM برخصة SIL Open Font License 1.1. الأيقونات من Ant Design برخصة MIT. الترجمات كتبها نموذج لغوي.',
  'settings.about.header': 'حول التطبيق',
  'settings.about.version': 'الإصدار {version} من Camera Survey على {model}',
  'settings.ads.credits': 'ملفات PDF بلا علامة مائية',
  'settings.ads.header': 'الإعلانات',
  'settings.ads.minutes': '{minutes} د',
  'settings.ads.timeLeft': 'الوقت المتبقي بلا إعلانات',
  'settings.ads.watch': 'مشاهدة فيديو',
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
  'signIn.failure.certificate':
    'يوفّر الجهاز ONVIF عبر HTTPS فقط، وتعذّر إنشاء اتصال آمن. اقرأ التفاصيل من واجهة الويب.',
  'signIn.failure.duplicateIp': 'لجهاز آخر العنوان نفسه، لذا لم يُرسل شيء.',
  'signIn.failure.noAnswer':
    'لم يستجب الجهاز. تحقق من الطاقة والكابل ثم حاول مجددًا.',
  'signIn.failure.noService':
    'لا يوفّر الجهاز خدمة ONVIF. فعّلها من واجهة الويب ثم أعد فحصه.',
  'signIn.failure.notOnWifi':
    'اتصل بشبكة Wi-Fi نفسها التي عليها المعدات ثم حاول مجددًا.',
  'signIn.failure.notUnderstood':
    'لم يعطِ الجهاز تفاصيله عبر ONVIF. اقرأها من واجهة الويب.',
  'signIn.failure.otherDevice':
    'يستجيب الآن جهاز مختلف على هذا العنوان، لذا لم يُحفظ شيء. أعد الفحص.',
  'signIn.failure.refused':
    'رفض الجهاز بيانات الدخول هذه. غيّرها قبل المحاولة مجددًا: بضع محاولات خاطئة تقفل الكاميرا حتى 30 دقيقة. لدى Hikvision مستخدمون منفصلون لـ ONVIF.',
  'signIn.intro':
    'أدخل بيانات دخول ONVIF للجهاز {ip}. تُجرَّب مرة واحدة، ولا تُحفظ على هذا الهاتف إلا إذا نجحت.',
  'signIn.notSaved.text':
    'قُرئت التفاصيل، لكن الهاتف لم يحفظ كلمة المرور. ستُطلب منك في المرة القادمة.',
  'signIn.notSaved.title': 'لم تُحفظ كلمة المرور',
  'signIn.password': 'كلمة المرور',
  'signIn.saved': 'أُدخلت كلمة المرور المحفوظة.',
  'signIn.submit': 'دخول',
  'signIn.title': 'قراءة التفاصيل',
  'signIn.username': 'اسم المستخدم',
  'signIn.waiting': 'جارٍ سؤال الجهاز',
  'signature.clear': 'البدء من جديد',
  'signature.method': 'التوقيع',
  'signature.method.absent': 'غائب',
  'signature.method.declined': 'يرفض',
  'signature.method.paper': 'على الورق',
  'signature.method.screen': 'على الشاشة',
  'signature.name': 'الاسم',
  'signature.pad': 'وقّع هنا',
  'signature.pad.empty': 'ارسم التوقيع في المربع أو اختر طريقة أخرى.',
  'signature.pad.hint':
    'أنت توقّع المستند الذي قرأته للتو. أي تغيير فيه يمسح توقيعك.',
  'signature.party.customer': 'العميل',
  'signature.party.technician': 'الفني',
  'signature.unsigned': 'توقيع',
  'tools.PortChecker': 'فحص المنافذ',
  'tools.PortChecker.detail': 'اعرف المنافذ المفتوحة في موقع أو جهاز',
  'tools.StorageCalculator': 'حاسبة التخزين',
  'tools.StorageCalculator.detail':
    'سعة القرص لعدد من الأيام، أو عدد الأيام لقرص',
  'tools.WarrantyLookup': 'الضمان',
  'tools.WarrantyLookup.detail': 'استعلم برقم تسلسلي مكتوب أو ممسوح',
  'tools.title': 'الأدوات',
  'web.duplicate':
    'لجهاز آخر العنوان نفسه، فقد تكون الصفحة صفحته. افصل أحدهما قبل تسجيل الدخول أو تغيير أي شيء.',
  'web.failed':
    'لم يُفتح {address}. قد يكون الجهاز مطفأً، أو يستخدم منفذًا آخر، أو يتطلب HTTPS بشهادة لا يثق بها الهاتف.',
  'web.loading': 'جارٍ فتح {address}',
  'web.noAddress':
    'ليس للجهاز عنوان IP بعد، فلا صفحة لفتحها. تحقق من DHCP في الموجّه ثم أعد فحص الجهاز.',
  'web.openAnyway': 'الفتح على أي حال',
  'web.outOfReach':
    'الجهاز على شبكة فرعية أخرى، فالأرجح ألا تُفتح صفحته. عيّن في إعدادات Wi-Fi بالهاتف عنوانًا ثابتًا ضمن شبكة {ip} الفرعية ثم أعد فحص الجهاز.',
  'web.reload': 'إعادة التحميل',
  'web.tryOther': 'جرّب {address}',
};
