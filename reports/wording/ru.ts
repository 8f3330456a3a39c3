import type {Phrases} from './en';

export const ru: Phrases = {
  decimalMark: ',',
  listSeparator: ', ',
  unknown: 'Неизвестно',
  'unit.mbps': '{n}\u00a0Мбит/с',
  'unit.kbps': '{n}\u00a0кбит/с',
  'unit.ms': '{n}\u00a0мс',
  'unit.dbm': '{n}\u00a0дБм',
  'unit.percent': '{n}\u00a0%',
  'unit.metres': '{n}\u00a0м',
  'unit.feet': '{n}\u00a0фт',

  'title.acceptance': 'Акт приёмки',
  'title.survey': 'Отчёт об обследовании',
  'title.surveySubject':
    'Точки установки камер, их связь с сетью и интернет-канал',
  'footer.fingerprint': 'Отпечаток (SHA-256)',
  'footer.page': 'Страница {page} из {pages}',
  'stamp.draftWord': 'ЧЕРНОВИК',
  'stamp.draft':
    'ЧЕРНОВИК: не выпущен. Номер, время и отпечаток предварительные.',
  'stamp.watermark': 'Создано в {product}',

  'fact.reportId': 'Номер',
  'fact.issuedAt': 'Выпущен',
  'fact.replaces': 'Взамен документа',
  'fact.customer': 'Заказчик',
  'fact.address': 'Объект',
  'fact.phone': 'Телефон',
  'fact.signer': 'От заказчика',
  'fact.technician': 'Техник',
  'fact.recording': 'Запись',
  'fact.plannedModel': 'Модель по плану',
  'fact.guaranteeStart': 'Начало гарантии',
  'fact.time': 'Время',
  'recording.nvr': 'Сетевой регистратор (NVR)',
  'recording.dvr': 'Цифровой регистратор (DVR)',
  'recording.sdCard': 'SD-карта в каждой камере',
  'recording.cloud': 'Облако',

  'position.title': '{number}. {name}',
  'position.reference': '№\u00a0{number}',
  'position.streams': 'Основной поток {main}, дополнительный {sub}',
  'position.location': 'Координаты',
  'position.notes': 'Заметки',
  'photos.title': 'Фотографии',
  'photos.leftOut': 'В этот документ не включены',
  'photos.withheld':
    'Не включены, так как на них видна этикетка устройства: {count}',
  'photo.survey': 'Обследование',
  'photo.installed': 'После монтажа',

  'column.number': '№',
  'column.position': 'Точка',
  'column.device': 'Модель и серийный номер',
  'column.address': 'IP и MAC',
  'column.networkCheck': 'Проверка в сети',
  'column.equipment': 'Оборудование',
  'column.reason': 'Причина',
  'column.removedDevice': 'Снятое устройство',
  'column.reasonAndDate': 'Причина и дата',
  'column.check': 'Проверка',
  'column.result': 'Результат',
  'column.defect': 'Замечание',
  'column.dueDate': 'Срок устранения',
  'column.notes': 'Заметки и координаты',
  'column.item': 'Показатель',
  'column.link': 'Связь',

  'section.devices': 'Установленные устройства',
  'section.equipment': 'Прочее оборудование',
  'section.withoutDevice': 'Точки без устройства',
  'section.replaced': 'Заменённые устройства',
  'section.cameraChecks': 'Проверка камер',
  'section.systemChecks': 'Проверка системы',
  'section.defects': 'Замечания',
  'section.notes': 'Заметки по точкам',
  'section.tally': 'Всего точек: {count}',
  'section.line': 'Интернет-канал',
  'section.upload': 'Необходимая скорость отдачи',
  'section.summary': 'Сводка',
  'section.positions': 'Точки',
  'section.conclusion': 'Заключение',
  'section.thresholds': 'Пороги и источники',
  'section.method': 'Методика и ограничения',

  'outcome.title': 'Итог',
  'outcome.accepted': 'Принято',
  'outcome.withReservations': 'Принято с замечаниями',
  'outcome.notAccepted': 'Не принято',
  'outcome.open': 'Не указан',
  'outcome.byHand': 'Отмечается от руки над подписями',
  'tally.positions': 'Всего точек',
  'tally.installed': 'Установлено',
  'tally.leftOut': 'Исключено',
  'tally.noDevice': 'Нет устройства',
  'tally.failedChecks': 'Проверок не пройдено',
  'tally.defects': 'Замечаний',

  'device.noModel': 'Модель неизвестна',
  'device.noSerial': 'Серийный номер неизвестен',
  'device.noIp': 'IP неизвестен',
  'device.noMac': 'MAC неизвестен',
  'device.labelSerial': 'На этикетке: {value}',
  'device.firmware': 'Прошивка: {value}',
  'device.planned': 'По плану: {value}',
  'device.macInferred': 'MAC вычислен',
  'device.macInferredNote':
    'Вычисленный MAC получен из идентификатора ONVIF. Само устройство его не сообщало.',
  'source.label': 'С этикетки',
  'source.scan': 'Из поиска в сети',
  'source.typed': 'Введено вручную',
  'equipment.recorder': 'Регистратор',
  'equipment.disk': 'Диск',
  'equipment.switch': 'Коммутатор',
  'equipment.other': 'Другое',
  'network.seen': 'Найдено',
  'network.seenElsewhere': 'Найдено по другому адресу',
  'network.unconfirmed': 'Не удалось подтвердить',
  'network.silence':
    '«Не удалось подтвердить» не означает неисправность. Камера за регистратором или в другой сети на поиск не отвечает.',

  'check.pass': 'Норма',
  'check.fail': 'Не норма',
  'check.notApplicable': 'Неприменимо',
  'check.notChecked': 'Не проверено',
  'check.view': 'Обзор',
  'check.recording': 'Запись',
  'check.night': 'Ночная съёмка',
  'check.clock': 'Дата и время верны',
  'check.playback': 'Записи воспроизводятся',
  'check.remoteView': 'Удалённый просмотр работает',
  'check.passwords': 'Пароли переданы',
  'check.training': 'Заказчик обучен',
  'defect.system': 'Общее',
  'defect.noDate': 'Срок не указан',

  'notClaimed.title': 'Чего этот акт не утверждает',
  'notClaimed.later':
    'Акт описывает систему на указанное время. Он ничего не говорит о её дальнейшем состоянии, о зоне обзора за пределами фотографий и о сроке хранения записей.',
  'notClaimed.checks':
    'Выполнены только проверки, для которых указан результат. То, что устройство найдено в сети, не доказывает, что оно ведёт запись или даёт пригодное изображение.',
  'notClaimed.identity':
    'Модели, серийные номера и адреса приведены по этикеткам, ответам устройств или со слов техника. У производителей они не проверялись.',
  'notClaimed.standards':
    'Акт не удостоверяет соответствие стандартам или законам, в том числе о персональных данных, электробезопасности и защите сетей.',
  'notClaimed.contract':
    'Акт не изменяет договор и условия гарантии и не обещает, что система предотвратит ущерб.',
  'integrity.title': 'Об отпечатке',
  'integrity.text':
    'Отпечаток внизу каждой страницы — это SHA-256 содержимого документа, вложенного в PDF как record.json. Он показывает, что содержимое не менялось. Он не доказывает, кто и когда подписал документ, и не охватывает дописанное от руки. Повторный выпуск с другим содержимым виден только при сравнении с экземпляром другой стороны, поэтому каждой стороне следует хранить этот файл.',
  'integrity.undrawn':
    'Знак \ufffd заменяет символ, которого нет в шрифтах этого документа. Полный текст находится в record.json.',

  'signing.title': 'Подписи',
  'signing.declaration':
    'Подписавшиеся прочитали этот акт и подтверждают, что в нём отражено установленное, проверенное и оставшееся невыполненным.',
  'signing.received':
    'Подпись заказчика подтверждает только получение этого отчёта.',
  'signing.customer': 'От заказчика',
  'signing.technician': 'От монтажной организации',
  'signing.name': 'Ф. И. О.:',
  'signing.screen': 'Подписано на экране',
  'signing.paper': 'Подпись и дата',
  'signing.absent': 'Не присутствовал(а)',
  'signing.declined': 'Отказ от подписи',
  'signing.unsigned': 'Не подписано',

  'verdict.good': 'Хорошо',
  'verdict.fair': 'Средне',
  'verdict.poor': 'Плохо',
  'verdict.noAnswer': 'Роутер не ответил',
  'verdict.cabled': 'По кабелю',
  'verdict.notMeasured': 'Не измерено',
  'verdict.leftOut': 'Исключена',
  'figure.download': 'Загрузка',
  'figure.upload': 'Отдача',
  'figure.latency': 'Задержка',
  'figure.jitter': 'Джиттер',
  'figure.loss': 'Потери пакетов',
  'figure.signal': 'Сигнал',
  'figure.channel': 'Канал',
  'figure.linkRate': 'Скорость связи',
  'figure.score': 'Оценка',
  'reading.missing': 'Не измерено: {list}',
  'reading.blank':
    'Прочерк означает, что значение не измерено или не оценено. Если сигнал не измерен, оценка дана диапазоном.',
  'reading.probes': 'Пробы',
  'reading.answers': 'отправлено {sent}, с ответом {answered}',

  'line.notMeasured': 'Интернет-канал не измерялся.',
  'line.isp': 'Провайдер',
  'line.source': 'Источник',
  'line.tested': 'Тест скорости с телефона техника.',
  'line.enteredByHand':
    'Показатели канала введены вручную, а не измерены приложением.',
  'line.overMobileData':
    'Тест шёл через мобильную сеть и ничего не говорит о собственном канале объекта.',
  'upload.cameras':
    'Камеры ({count}): основной и дополнительный потоки с запасом {headroom}',
  'upload.viewers': 'Удалённые зрители ({count})',
  'upload.required': 'Требуется',
  'upload.measured': 'Отдача канала',
  'upload.usable': 'Доступно: {share} канала',
  'upload.offSite':
    'Запись ведётся вне объекта, поэтому канал занимают потоки всех камер. Каждый удалённый зритель получает один дополнительный поток.',
  'upload.onSite':
    'Запись ведётся на объекте, поэтому канал занимают только удалённые зрители. Каждый получает один основной поток.',

  'conclusion.upload.pass':
    'Канала достаточно: требуется {required}, доступно {usable}.',
  'conclusion.upload.fail':
    'Канала недостаточно: требуется {required}, доступно {usable}. Нужна более быстрая отдача или меньший битрейт.',
  'conclusion.upload.notMeasured':
    'Требуется отдача {required}. Канал не измерялся, поэтому вывод о нём не делается.',
  'conclusion.good': 'Точки с хорошей связью по Wi-Fi: {list}.',
  'conclusion.fair':
    'Точки со средней связью, где видео может временами прерываться: {list}.',
  'conclusion.poor':
    'Точки с плохой связью, где нужен кабель или более близкая точка доступа: {list}.',
  'conclusion.noAnswer':
    'Точки, где роутер не ответил и связь не оценена: {list}.',
  'conclusion.notMeasured': 'Точки, где измерений не было: {list}.',
  'conclusion.cabled':
    'Точки с кабельным подключением, без оценки Wi-Fi: {list}.',
  'conclusion.range':
    'Точки, где сигнал не измерен и связь может быть хуже оценки: {list}.',
  'thresholds.score':
    'Исходная оценка связи — 100. Вычитается 1 за каждые {latencyStep} задержки сверх {latency}, {pointsPerJitterMs} за каждую миллисекунду джиттера сверх {jitter} и {pointsPerLossPct} за каждый процент потерь.',
  'thresholds.signal':
    'За каждый децибел сигнала ниже {floor} вычитается {pointsPerDb}, всего не более {signalPoints}. Если телефон не сообщает уровень сигнала, как в iOS, оценка даётся диапазоном на {signalPoints} вниз, а вывод делается по верхней границе.',
  'thresholds.grades':
    '«Хорошо» — от {goodFrom}, «Средне» — от {fairFrom}, ниже — «Плохо».',
  'thresholds.upload':
    'Канала достаточно, если требуемая отдача не превышает {usable} его скорости. Значения сравниваются до округления.',
  'thresholds.sources':
    'Эти пороги заданы самим приложением, а не каким-либо стандартом; значение {floor} следует обычной практике для видео по Wi-Fi.',
  'method.probes':
    'Измерение ведётся с телефона, находящегося в точке. Проба — одно TCP-рукопожатие с роутером с замером времени; отказ считается ответом. Проба без ответа прекращается до повторной отправки, в пределах секунды, и считается потерянной.',
  'method.jitter':
    'Задержка — среднее время туда и обратно. Джиттер — среднее абсолютное различие между соседними замерами. Потери нельзя определить точнее, чем до одной пробы.',
  'method.line':
    'Тест скорости идёт с телефона до одного сервера, поэтому его могут ограничивать Wi-Fi и сам сервер. Задержка, джиттер и потери получены такими же пробами до этого сервера.',
  'method.upload':
    'Требуемая отдача рассчитана по плановому битрейту. Битрейт настоящей камеры зависит от сцены и освещения.',
  'method.limits':
    'Каждое измерение верно только на свой момент, а антенна телефона отличается от антенны камеры. Отчёт не гарантирует качество работы и не является сертификатом по какому-либо стандарту.',
};
