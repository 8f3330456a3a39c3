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
};
