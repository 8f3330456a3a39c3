// Model-written; not yet reviewed by a native speaker.
import type {Catalogue} from './en';

export const ru: Catalogue = {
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
  'settings.about.affiliation':
    'Приложение не связано с ONVIF, Dahua, Hikvision, Xiongmai и другими производителями или владельцами протоколов и не одобрено ими. Названия принадлежат их владельцам.',
  'settings.about.credits':
    'Документы набраны шрифтом IBM Plex (© IBM Corp., SIL Open Font License 1.1). Значки — Ant Design (лицензия MIT). Переводы написаны языковой моделью.',
  'settings.about.header': 'О приложении',
  'settings.about.version': 'Camera Survey {version} на {model}',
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
  'tools.PortChecker': 'Проверка портов',
  'tools.PortChecker.detail': 'Какие порты объекта или устройства открыты',
  'tools.StorageCalculator': 'Расчёт архива',
  'tools.StorageCalculator.detail': 'Диск для нужного срока или срок для диска',
  'tools.WarrantyLookup': 'Гарантия',
  'tools.WarrantyLookup.detail':
    'Проверка по серийному номеру: введите или отсканируйте',
  'tools.title': 'Инструменты',
};
