// Model-written; not yet reviewed by a native speaker.
import type {Catalogue} from './en';

export const ru: Catalogue = {
  'ads.banner': 'Реклама · Camera Survey бесплатен.',
  'ads.choose.text': 'Выберите, что получить взамен.',
  'ads.choose.title': 'Посмотрите короткий ролик',
  'ads.failed.text': 'Награда не начислена. Можно повторить в любое время.',
  'ads.failed.title': 'Ролик не досмотрен',
  'ads.hide': 'Скрыть',
  'ads.reward.adFree': '{minutes} минут без рекламы',
  'ads.reward.cleanExport': 'Один PDF без водяного знака',
  'app.back': 'Назад',
  'app.crash.text': 'Всё сохранённое осталось на телефоне.',
  'app.crash.title': 'На этом экране произошёл сбой',
  'app.tab.jobs': 'Объекты',
  'app.tab.scanner': 'Поиск',
  'app.tab.settings': 'Настройки',
  'app.tab.tools': 'Утилиты',
  'common.cancel': 'Отмена',
  'common.delete': 'Удалить',
  'common.edit': 'Изменить',
  'common.notSaved.text':
    'Телефону не удалось записать это изменение. Освободите место и повторите. Сохранённое ранее не пострадало.',
  'common.notSaved.title': 'Не сохранено',
  'common.ok': 'ОК',
  'common.openSettings': 'Открыть настройки телефона',
  'common.retry': 'Повторить',
  'common.save': 'Сохранить',
  'common.unknown': 'Неизвестно',
  'forms.discard.confirm': 'Не сохранять',
  'forms.discard.keep': 'Продолжить правку',
  'forms.discard.title': 'Отменить изменения?',
  'forms.notIp': 'Введите четыре числа от 0 до 255, например {example}.',
  'forms.notMac':
    'Введите 12 шестнадцатеричных цифр MAC-адреса, например {example}.',
  'forms.notNumber': 'Введите число.',
  'forms.notWhole': 'Введите целое число.',
  'forms.outOfRange': 'Введите значение от {min} до {max}.',
  'forms.required': 'Обязательное поле.',
  'forms.tooLong': 'Не более {max, number} символов.',
  'houseClip.left': 'До награды {seconds} с',
  'houseClip.slide.file-protect': 'Уезжайте с объекта с подписанным актом.',
  'houseClip.slide.qrcode':
    'Отсканируйте этикетку — следующая точка откроется сама.',
  'houseClip.slide.wifi': 'Один поиск находит камеры любых марок.',
  'houseClip.title': 'Реклама',
  'issuedRecord.by.save': 'Сохранить',
  'issuedRecord.by.share': 'Отправить',
  'issuedRecord.exporting': 'Создание копии',
  'issuedRecord.remove': 'Убрать',
  'issuedRecord.shared': 'Последний экспорт: {time}.',
  'issuedRecord.useCredit': 'Без водяного знака (осталось {count})',
  'issuedRecord.watermarked': 'На копии будет водяной знак.',
  'labels.aim':
    'Наведите камеру на QR-код или штрихкод серийного номера на устройстве.',
  'labels.camera.denied':
    'У приложения нет доступа к камере. Введите серийный номер или разрешите доступ в настройках телефона.',
  'labels.camera.unavailable': 'Камера недоступна. Введите серийный номер.',
  'labels.doubt.checkDigit':
    'Эти цифры могут быть штрихкодом товара, общим для всех устройств модели. Сверьте с серийным номером на устройстве.',
  'labels.doubt.confirm': 'Использовать этот номер',
  'labels.doubt.macAddress':
    'Это может быть MAC-адрес. Сверьте с серийным номером на устройстве.',
  'labels.doubt.materialCode':
    'Девять цифр могут быть артикулом с коробки, общим для всех устройств модели. Сверьте с серийным номером на устройстве.',
  'labels.doubt.short':
    'Для серийного номера это коротко. Убедитесь, что это не код подтверждения и не пароль.',
  'labels.doubt.title': 'Это серийный номер?',
  'labels.refused.appLink':
    'Это ссылка на приложение или сайт. Используйте код с пометкой SN.',
  'labels.refused.cloudId':
    'Это облачный ID. Он даёт удалённый доступ к камере, поэтому не сохраняется. Привяжите устройство из сети или по MAC-адресу.',
  'labels.refused.macAddress': 'Это MAC-адрес. Используйте код с пометкой SN.',
  'labels.refused.productBarcode':
    'Это штрихкод товара, а не этого экземпляра. Используйте код с пометкой SN.',
  'labels.refused.registerCode':
    'Это код регистрации в облаке. Он привязывает устройство к учётной записи, поэтому не сохраняется. Используйте код с пометкой SN.',
  'labels.refused.secret':
    'Похоже, здесь есть код подтверждения. Это пароль, и он не сохраняется. Используйте только серийный номер.',
  'labels.refused.severalLabels':
    'В кадре несколько серийных номеров. Поднесите камеру ближе или закройте лишние.',
  'labels.refused.unrecognised':
    'Серийный номер не найден. Используйте буквы и цифры с пометкой SN на этикетке.',
  'labels.title': 'Сканировать этикетку',
  'labels.torch': 'Фонарик',
  'labels.typeInstead': 'Ввести номер',
  'reportPreview.confirm.paper':
    'Для тех, кто не подписал здесь, останется строка для подписи на бумаге.',
  'reportPreview.confirm.text':
    'Он получит номер и отпечаток, изменить его будет нельзя. Последующая правка создаст новую редакцию.',
  'reportPreview.confirm.title': 'Выпустить документ?',
  'reportPreview.drawing': 'Вёрстка страниц',
  'reportPreview.issue': 'Выпустить',
  'reportPreview.issuing': 'Выпуск',
  'reportPreview.title': 'Черновик',
  'reportPreview.unreadable': 'Не удалось показать страницы.',
  'reports.fault.kept':
    'Сохранённый PDF отсутствует или повреждён. Выпустите новую редакцию.',
  'reports.fault.logo':
    'Логотип отсутствует или повреждён. Выберите его заново в реквизитах.',
  'reports.fault.other':
    'Не удалось создать PDF. Освободите место на телефоне и повторите.',
  'reports.fault.otherLayout':
    'Этот документ свёрстан прежней версией приложения, его можно экспортировать только как есть.',
  'reports.fault.overLimit':
    'Превышен предел числа точек, фото или длины заметки.',
  'reports.fault.photo':
    'Фото точки «{position}» отсутствует или повреждено. Удалите его из этой точки или не включайте фото.',
  'reports.fault.signed':
    'Документ уже не тот, что был подписан. Вернитесь и откройте просмотр заново.',
  'reports.gap.company':
    'Название вашей организации не указано, поэтому у документа нет шапки.',
  'reports.gap.company.fix': 'Указать реквизиты',
  'reports.gap.open':
    '{count, plural, one {У # точки ещё нет устройства.} few {У # точек ещё нет устройства.} other {У # точек ещё нет устройства.}}',
  'reports.gap.outcome': 'В сдаче не выбран итог.',
  'reports.issued.header': 'Выпущенные документы',
  'reports.issued.neverShared': 'Не отправлялся',
  'reports.issued.replaced': 'Заменён',
  'reports.issued.signed': 'Подписан',
  'reports.language': 'Язык документа',
  'reports.photos': 'Включить фото',
  'reports.preparing': 'Подготовка документа',
  'reports.preview': 'Просмотр',
  'reports.replaces': 'Это будет новая редакция, заменяющая {id}.',
  'reports.signed.clear': 'Удалить подписи',
  'reports.signed.cleared':
    'После подписания данные изменились, поэтому подписи удалены. Соберите их заново.',
  'reports.signed.otherOptions':
    'Подписи поставлены при других параметрах и к этому документу не относятся.',
  'reports.signed.restore': 'Вернуть подписанные параметры',
  'reports.signer': 'Имя подписанта',
  'reports.signer.hint': 'Кто подписывает со стороны заказчика.',
  'reports.size': 'Ожидаемый размер: {size}',
  'reports.smallPhotos': 'Уменьшить фото',
  'reports.smallPhotos.hint':
    'Многие почтовые серверы не принимают файлы больше {size}.',
  'reports.title': 'Документы',
  'reports.type': 'Документ',
  'reports.type.acceptance': 'Акт приёмки',
  'reports.type.survey': 'Отчёт об обследовании',
  'settings.about.affiliation':
    'Приложение не связано с ONVIF, Dahua, Hikvision, Xiongmai и другими производителями или владельцами протоколов и не одобрено ими. Названия принадлежат их владельцам.',
  'settings.about.credits':
    'Документы набраны шрифтом IBM Plex (© IBM Corp., SIL Open Font License 1.1). Значки — Ant Design (лицензия MIT). Переводы написаны языковой моделью.',
  'settings.about.header': 'О приложении',
  'settings.about.version': 'Camera Survey {version} на {model}',
  'settings.ads.credits': 'PDF без водяного знака',
  'settings.ads.header': 'Реклама',
  'settings.ads.minutes': '{minutes} мин',
  'settings.ads.timeLeft': 'Осталось без рекламы',
  'settings.ads.watch': 'Посмотреть ролик',
  'settings.company.title': 'Реквизиты организации',
  'settings.company.unset': 'Печатаются в шапке документов',
  'settings.data.header': 'Ваши данные',
  'settings.data.kept':
    'Объекты, фото, данные заказчиков и пароли устройств хранятся только на этом телефоне. Нет ни учётной записи, ни копии на сервере, в резервные копии они не попадают. Единственная копия — отправленный вами PDF: при потере телефона или удалении приложения остальное пропадёт.',
  'settings.data.network':
    'Интернет используется только для теста скорости, запроса WAN IP, проверки портов и гарантии — и только по вашей команде.',
  'settings.display.header': 'Отображение',
  'settings.language': 'Язык',
  'settings.logins.confirm':
    'Каждый пароль придётся ввести заново. На самих устройствах пароли не изменятся.',
  'settings.logins.count':
    '{count, plural, =0 {Сохранённых паролей нет.} one {В связке ключей телефона # пароль.} few {В связке ключей телефона # пароля.} other {В связке ключей телефона # паролей.}}',
  'settings.logins.forget': 'Забыть все пароли',
  'settings.logins.header': 'Пароли устройств',
  'settings.logins.unreadable': 'Не удалось прочитать связку ключей.',
  'settings.services.detail': 'Тест скорости и проверка гарантии',
  'settings.services.intro':
    'У приложения нет своего сервера. Оно обращается по этим адресам, только когда вы запускаете тест или проверку.',
  'settings.services.notAddress':
    'Введите веб-адрес без логина и параметров, например {example}.',
  'settings.services.speedTest': 'Сервер теста скорости',
  'settings.services.speedTest.hint':
    'Папка backend сервера LibreSpeed. Он же сообщает ваш WAN IP и провайдера.',
  'settings.services.title': 'Адреса сервисов',
  'settings.services.warranty': 'Сервис гарантии',
  'settings.services.warranty.hint':
    'Узнайте адрес у дистрибьютора. Передаётся только серийный номер.',
  'settings.system': 'Как в системе',
  'settings.theme': 'Тема',
  'settings.theme.dark': 'Тёмная',
  'settings.theme.light': 'Светлая',
  'settings.title': 'Настройки',
  'settings.units': 'Единицы',
  'settings.units.feet': 'Футы',
  'settings.units.metres': 'Метры',
  'signature.clear': 'Начать заново',
  'signature.method': 'Подпись',
  'signature.method.absent': 'Отсутствует',
  'signature.method.declined': 'Отказ',
  'signature.method.paper': 'На бумаге',
  'signature.method.screen': 'На экране',
  'signature.name': 'Имя',
  'signature.pad': 'Распишитесь здесь',
  'signature.pad.empty': 'Распишитесь в рамке или выберите другой способ.',
  'signature.pad.hint':
    'Вы подписываете только что прочитанный документ. Любое его изменение удалит вашу подпись.',
  'signature.party.customer': 'Заказчик',
  'signature.party.technician': 'Техник',
  'signature.unsigned': 'Подписать',
  'tools.PortChecker': 'Проверка портов',
  'tools.PortChecker.detail': 'Какие порты объекта или устройства открыты',
  'tools.StorageCalculator': 'Расчёт архива',
  'tools.StorageCalculator.detail': 'Диск для нужного срока или срок для диска',
  'tools.WarrantyLookup': 'Гарантия',
  'tools.WarrantyLookup.detail':
    'Проверка по серийному номеру: введите или отсканируйте',
  'tools.title': 'Инструменты',
};
