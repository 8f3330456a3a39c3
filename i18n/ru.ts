// Model-written; not yet reviewed by a native speaker.
import type {Catalogue} from './en';

export const ru: Catalogue = {
  'acceptance.against.defects': 'Открытых замечаний: {count, number}',
  'acceptance.against.failed': 'Не пройдено проверок: {count, number}',
  'acceptance.against.open': 'Точек без устройства: {count, number}',
  'acceptance.against.title': 'Возможно, точнее «Принято с замечаниями»',
  'acceptance.check.clock': 'Дата и время верны',
  'acceptance.check.night': 'Ночная съёмка',
  'acceptance.check.passwords': 'Пароли переданы',
  'acceptance.check.playback': 'Записи воспроизводятся',
  'acceptance.check.recording': 'Запись',
  'acceptance.check.remoteView': 'Удалённый просмотр работает',
  'acceptance.check.training': 'Заказчик обучен',
  'acceptance.check.view': 'Обзор',
  'acceptance.checksHint':
    'Без результата в акте будет «Не проверено». Чтобы сбросить результат, нажмите его ещё раз.',
  'acceptance.decision': 'Решение заказчика',
  'acceptance.decision.clear': 'Сбросить итог',
  'acceptance.defect.add': 'Добавить замечание',
  'acceptance.defect.delete': 'Удалить это замечание?',
  'acceptance.defect.description': 'Что не так',
  'acceptance.defect.due': 'Срок: {day}',
  'acceptance.defect.dueDate': 'Срок устранения',
  'acceptance.defect.general':
    'Относится ко всей системе. Замечание к одной камере добавляйте из её точки.',
  'acceptance.defect.position': 'Точка: {position}',
  'acceptance.defect.title': 'Замечание',
  'acceptance.defects': 'Замечания',
  'acceptance.guarantee': 'Гарантия',
  'acceptance.guaranteeStart': 'Начало гарантии',
  'acceptance.outcome': 'Итог',
  'acceptance.outcome.accepted': 'Принято',
  'acceptance.outcome.notAccepted': 'Не принято',
  'acceptance.outcome.withReservations': 'Принято с замечаниями',
  'acceptance.result.fail': 'Не норма',
  'acceptance.result.notApplicable': 'Неприменимо',
  'acceptance.result.pass': 'Норма',
  'acceptance.systemChecks': 'Проверка системы',
  'acceptance.title': 'Проверки и итог',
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
  'changeNetwork.after': 'Станет',
  'changeNetwork.backToForm': 'Вернуться к форме',
  'changeNetwork.before': 'Было',
  'changeNetwork.checking':
    'Отправлено, пока не подтверждено. Ищем устройство…',
  'changeNetwork.close': 'Закрыть',
  'changeNetwork.code': 'Код от устройства: {code}',
  'changeNetwork.confirm': 'Подтвердить',
  'changeNetwork.dhcpGoesOff':
    'DHCP будет выключен: устройство сохранит этот адрес, пока его не изменят.',
  'changeNetwork.dhcpUnknown':
    'Устройство не сообщило, включён ли DHCP. Проверьте в веб-интерфейсе, что он выключен.',
  'changeNetwork.done': 'Готово',
  'changeNetwork.hiddenPort':
    'Поиск не показывает порт TCP этого устройства. После следующего поиска изменить его можно будет только в веб-интерфейсе.',
  'changeNetwork.ip.hint':
    'Выберите адрес, который роутер не раздаёт. Он сверяется только с найденными устройствами.',
  'changeNetwork.kept': 'Без изменений',
  'changeNetwork.leavesSubnet':
    'Новый адрес — вне подсети телефона ({subnet}). Телефон может потерять связь с устройством, и отменить это не получится.',
  'changeNetwork.login': 'Вход в устройство',
  'changeNetwork.lookAgain': 'Искать снова',
  'changeNetwork.now': 'Сейчас',
  'changeNetwork.off': 'Выкл.',
  'changeNetwork.on': 'Вкл.',
  'changeNetwork.onlyXiongmai':
    'Устройство найдено не по DHIP, поэтому изменить его здесь можно, только если в нём прошивка Xiongmai. Это выяснится после подтверждения.',
  'changeNetwork.openWeb': 'Открыть веб-интерфейс',
  'changeNetwork.password.hint':
    'Отправляется один раз, после подтверждения. Неверные пароли могут заблокировать устройство на 30 минут.',
  'changeNetwork.password.refused':
    'Устройство отклонило эти данные. Введите их заново перед новой попыткой.',
  'changeNetwork.port.hint': 'Оставьте пустым, чтобы не менять.',
  'changeNetwork.problem.broadcast': 'Это широковещательный адрес подсети.',
  'changeNetwork.problem.brokenMask':
    'Единицы в маске должны идти подряд. Обычная маска — {example}.',
  'changeNetwork.problem.gateway': 'Это адрес шлюза.',
  'changeNetwork.problem.maskSize':
    'С такой маской подсеть непригодна. Обычная маска — {example}.',
  'changeNetwork.problem.network': 'Это адрес самой подсети.',
  'changeNetwork.problem.outsideSubnet':
    'Шлюз должен быть в подсети нового адреса.',
  'changeNetwork.problem.phone': 'Это адрес самого телефона.',
  'changeNetwork.problem.portInUse':
    'Этот порт занят другой службой устройства. Выберите другой.',
  'changeNetwork.problem.reserved':
    'Этот адрес зарезервирован, его нельзя назначить устройству.',
  'changeNetwork.problem.taken':
    'Этот адрес занят другим найденным устройством.',
  'changeNetwork.review': 'Далее',
  'changeNetwork.rightDevice': 'Это нужное устройство',
  'changeNetwork.sending': 'Отправка на устройство…',
  'changeNetwork.setting.dhcp': 'DHCP',
  'changeNetwork.setting.gateway': 'Шлюз',
  'changeNetwork.setting.httpPort': 'Порт HTTP',
  'changeNetwork.setting.ip': 'IP-адрес',
  'changeNetwork.setting.mask': 'Маска подсети',
  'changeNetwork.setting.tcpPort': 'Порт TCP',
  'changeNetwork.sharedIp':
    'Адрес {ip} есть и у другого устройства, и ответить может оно. Тогда ничего не изменится: отключите другое устройство и повторите.',
  'changeNetwork.staysOnSubnet': 'Новый адрес — в подсети телефона.',
  'changeNetwork.stillShared': 'По адресу {ip} отвечает и другое устройство.',
  'changeNetwork.stop': 'Стоп',
  'changeNetwork.stop.busy': 'Этот пользователь уже вошёл',
  'changeNetwork.stop.ignored': 'Устройство оставило прежнее значение',
  'changeNetwork.stop.locked': 'Учётная запись заблокирована',
  'changeNetwork.stop.loginRefused': 'Вход отклонён',
  'changeNetwork.stop.noPermission':
    'У пользователя нет прав на настройку сети',
  'changeNetwork.stop.notActivated': 'Устройство не активировано',
  'changeNetwork.stop.notOnWifi': 'Нет подключения к Wi-Fi',
  'changeNetwork.stop.otherDevice': 'Ответило другое устройство',
  'changeNetwork.stop.otherMake': 'Эта марка не поддерживается',
  'changeNetwork.stop.outOfReach': 'Устройство недоступно',
  'changeNetwork.stop.portClosed': 'DVRIP недоступен',
  'changeNetwork.stop.portInUse': 'Порт занят',
  'changeNetwork.stop.refused': 'Устройство отклонило запрос',
  'changeNetwork.stop.timeout': 'Устройство не ответило',
  'changeNetwork.stop.unidentified': 'Это нужное устройство?',
  'changeNetwork.stop.unsupported': 'Эта прошивка не поддерживается',
  'changeNetwork.stop.wrongPassword': 'Неверное имя или пароль',
  'changeNetwork.stopText.busy':
    'Закройте другие программы с этой учётной записью и повторите.',
  'changeNetwork.stopText.ignored':
    'Следующие настройки не отправлялись. Попробуйте другое значение или веб-интерфейс.',
  'changeNetwork.stopText.locked':
    'Было слишком много неверных паролей. Подождите 30 минут: каждая попытка может продлить блокировку.',
  'changeNetwork.stopText.loginRefused':
    'Устройство не назвало известной причины. Проверьте вход в его веб-интерфейсе.',
  'changeNetwork.stopText.noPermission': 'Войдите как администратор.',
  'changeNetwork.stopText.notActivated':
    'У него ещё нет пароля. Задайте пароль в веб-интерфейсе и повторите поиск.',
  'changeNetwork.stopText.notOnWifi':
    'Подключитесь к той же сети Wi-Fi, что и оборудование.',
  'changeNetwork.stopText.otherDevice':
    'По адресу {ip} отвечает устройство с MAC {detail} — не то, которое вы выбрали. Отключите его или повторите поиск.',
  'changeNetwork.stopText.otherMake':
    'Устройства, найденные по SADP, не поддерживают DVRIP. Измените адрес в веб-интерфейсе устройства.',
  'changeNetwork.stopText.outOfReach':
    'Телефон не может подключиться к {ip}. Если это другая подсеть, задайте телефону в настройках Wi-Fi статический адрес из неё и повторите поиск.',
  'changeNetwork.stopText.portClosed':
    'Порт TCP {detail} закрыт, поэтому пароль не отправлялся. Используйте веб-интерфейс устройства.',
  'changeNetwork.stopText.portInUse':
    'Порт {detail} занят другой службой устройства. Выберите другой.',
  'changeNetwork.stopText.refused':
    'Некоторые прошивки принимают новые порты только от 1025. Попробуйте другие значения или веб-интерфейс.',
  'changeNetwork.stopText.timeout':
    'Соединение закрылось или прошло 10 секунд. Проверьте питание и кабель устройства.',
  'changeNetwork.stopText.unidentified':
    'Поиск не дал точного MAC. По адресу {ip} отвечает устройство с MAC {detail}. Сверьте этот MAC с этикеткой, прежде чем продолжить.',
  'changeNetwork.stopText.unsupported':
    'Приложение не поняло ответ устройства. Используйте его веб-интерфейс.',
  'changeNetwork.stopText.wrongPassword':
    'Была одна попытка. Ещё несколько ошибок могут заблокировать устройство на 30 минут.',
  'changeNetwork.title': 'Сеть',
  'changeNetwork.unchanged': 'Ничего не изменено.',
  'changeNetwork.verdict.applied': 'Настройки изменены',
  'changeNetwork.verdict.notApplied': 'Не применено',
  'changeNetwork.verdict.partlyApplied': 'Применено частично',
  'changeNetwork.verdict.restartNeeded': 'Нужна перезагрузка',
  'changeNetwork.verdict.unconfirmed': 'Отправлено, не подтверждено',
  'changeNetwork.verdictText.applied':
    'Если устройство подключено к регистратору, укажите новый адрес и порты и в нём.',
  'changeNetwork.verdictText.notApplied':
    'Новых настроек на устройстве нет. В таблице — текущие значения.',
  'changeNetwork.verdictText.partlyApplied':
    'Устройство приняло только часть настроек. В таблице — текущие значения.',
  'changeNetwork.verdictText.restartNeeded':
    'Часть настроек вступит в силу только после перезагрузки. Выключите и включите устройство, затем повторите поиск.',
  'changeNetwork.verdictText.unconfirmed':
    'Устройство не показало новых настроек. Возможно, оно перезагружается или находится в подсети, недоступной телефону. Считайте занятыми и старый, и новый адрес.',
  'changeNetwork.wanted': 'Задано',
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
  'company.address': 'Адрес',
  'company.email': 'Эл. почта',
  'company.email.wrong': 'Введите адрес эл. почты, например {example}.',
  'company.intro':
    'Эти данные печатаются в шапке всех документов, которые вы выпустите с этого момента.',
  'company.logo': 'Логотип',
  'company.logo.choose': 'Выбрать логотип',
  'company.logo.remove': 'Убрать логотип',
  'company.name': 'Название организации',
  'company.phone': 'Телефон',
  'company.title': 'Реквизиты',
  'date.choose': 'Выбрать дату',
  'date.clear': 'Очистить',
  'device.advertisedHost': 'Заявленный адрес',
  'device.changeNetwork': 'Изменить настройки сети',
  'device.copied': 'Скопировано',
  'device.copy': 'Копировать',
  'device.endpoint': 'Идентификатор ONVIF',
  'device.identity': 'Об устройстве',
  'device.inferred':
    'MAC вычислен по идентификатору ONVIF. Сверьте его с этикеткой.',
  'device.network': 'Сеть',
  'device.portCheck': 'Проверить порты',
  'device.rescan': 'Найти устройство заново',
  'device.rescan.found': 'Устройство ответило с адреса {ip}.',
  'device.rescan.silent':
    'Устройство не ответило. Проверьте питание и кабель. Здесь показаны прежние данные.',
  'device.signIn': 'Войти и прочитать данные',
  'device.signIn.duplicate':
    'Пока этот адрес есть у другого устройства, данные прочитать нельзя.',
  'device.signIn.unreachable':
    'Данные можно будет прочитать, когда телефон и устройство окажутся в одной подсети.',
  'device.unlisted':
    'Последний поиск не показал это устройство. Здесь показаны прежние данные.',
  'device.web': 'Открыть веб-интерфейс',
  'equipment.add': 'Добавить оборудование',
  'equipment.delete': 'Убрать из списка?',
  'equipment.empty.text':
    'Добавьте регистратор, его диски и коммутаторы, чтобы они попали в акт.',
  'equipment.empty.title': 'Оборудование не указано',
  'equipment.form': 'Устройство',
  'equipment.kind': 'Тип',
  'equipment.notes': 'Заметки',
  'equipment.question': 'Сохранить это оборудование?',
  'equipment.saveAnyway': 'Всё равно сохранить',
  'equipment.title': 'Прочее оборудование',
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
  'handover.check.at': 'Последняя сверка: {at}',
  'handover.check.noneSeen.keep': 'Оставить прежние результаты',
  'handover.check.noneSeen.record': 'Записать',
  'handover.check.noneSeen.text':
    'В прошлый раз некоторые были найдены. Телефон подключён к Wi-Fi объекта? Запись заменит прежние результаты.',
  'handover.check.noneSeen.title': 'Ни одно привязанное устройство не ответило',
  'handover.check.notRecorded':
    'Поиск прошёл не полностью, поэтому ничего не записано.',
  'handover.check.start': 'Сверить с сетью',
  'handover.check.stop': 'Стоп',
  'handover.checked': 'Проверено: {done, number} из {total, number}',
  'handover.empty.text':
    'Вернитесь и добавьте точку для каждой камеры. Затем привяжите здесь установленные устройства.',
  'handover.empty.title': 'Точек пока нет',
  'handover.equipmentCount': 'В списке: {count, number}',
  'handover.equipmentHint': 'Регистратор, диски, коммутаторы',
  'handover.noOutcome': 'Итог не указан',
  'handover.positions': 'Точки',
  'handover.progress': 'Закрыто точек: {done, number} из {total, number}',
  'handover.reports': 'Отчёты',
  'handover.status.installed': 'Установлено',
  'handover.status.leftOut': 'Исключена',
  'handover.status.open': 'Без устройства',
  'handover.title': 'Сдача',
  'handover.type': 'Вручную',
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
  'jobEditor.address': 'Адрес',
  'jobEditor.cameraModel': 'Модель камеры',
  'jobEditor.cameraModel.hint': 'Для любой точки можно указать другую.',
  'jobEditor.customer': 'Заказчик',
  'jobEditor.headroomPct.hint': 'На оживлённые сцены, дождь и ночной шум.',
  'jobEditor.method.cloud': 'Облако',
  'jobEditor.method.dvr': 'DVR',
  'jobEditor.method.nvr': 'NVR',
  'jobEditor.method.sdCard': 'SD-карта',
  'jobEditor.phone': 'Телефон',
  'jobEditor.profile': 'Профиль битрейта',
  'jobEditor.profile.headroomPct': 'Запас на сцену (%)',
  'jobEditor.profile.mainKbps': 'Основной поток (кбит/с)',
  'jobEditor.profile.remoteViewers': 'Удалённые зрители',
  'jobEditor.profile.subKbps': 'Дополнительный поток (кбит/с)',
  'jobEditor.recordingMethod': 'Способ записи',
  'jobEditor.remoteViewers.hint': 'Сколько человек одновременно смотрят извне.',
  'jobEditor.system': 'Планируемая система',
  'jobEditor.technician': 'Техник',
  'jobEditor.title.edit': 'Объект',
  'jobEditor.title.new': 'Объект',
  'jobs.delete.failed.text':
    'Перезапустите приложение. Если объект остался в списке, удалите его снова.',
  'jobs.delete.failed.title': 'Удалено не всё',
  'jobs.delete.issued': 'Вместе с ним удалятся выпущенные документы:',
  'jobs.delete.onlyCopy': 'Не отправлялся: это единственная копия',
  'jobs.delete.text':
    'Его точки, фото, замеры и отчёты будут удалены с этого телефона. Отменить это нельзя.',
  'jobs.delete.title': 'Удалить «{customer}»?',
  'jobs.delete.unknown':
    'Объект не читается; в нём могут быть подписанные акты.',
  'jobs.empty.text':
    'В объекте собрано всё по одному адресу: точки камер, замеры, сдача и отчёты.',
  'jobs.empty.title': 'Создайте первый объект',
  'jobs.failed': 'Телефон не смог прочитать объекты. Ничего не изменено.',
  'jobs.loading': 'Чтение объектов…',
  'jobs.new': 'Новый объект',
  'jobs.noMatch': 'Ничего не найдено. Проверьте написание или очистите поиск.',
  'jobs.problem.damaged': 'Повреждён',
  'jobs.problem.newer': 'Нужна новая версия',
  'jobs.problem.unreadable': 'Не удалось прочитать',
  'jobs.search': 'Поиск по заказчику или адресу',
  'jobs.status.draft': 'Черновик',
  'jobs.status.installed': 'Смонтирован',
  'jobs.status.surveyed': 'Обследован',
  'jobs.title': 'Объекты',
  'jobs.unnamed': 'Объект {code}',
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
    'Коротковато для серийного номера. Убедитесь, что это не код подтверждения и не пароль.',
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
  'line.byHand': 'Введено вручную',
  'line.changeServer': 'Сменить сервер',
  'line.download': 'Загрузка',
  'line.form.downMbps': 'Загрузка (Мбит/с)',
  'line.form.intro':
    'В отчётах эти значения будут помечены как введённые вручную.',
  'line.form.jitterMs': 'Джиттер (мс)',
  'line.form.latencyMs': 'Задержка (мс)',
  'line.form.lossPct': 'Потери пакетов (%)',
  'line.form.replaces': 'При сохранении замер от {at} будет заменён.',
  'line.form.title': 'Канал',
  'line.form.upMbps': 'Отдача (Мбит/с)',
  'line.intro':
    'Встаньте рядом с роутером, в сети Wi-Fi объекта. Тест занимает канал примерно на 25 секунд.',
  'line.isp': 'Провайдер',
  'line.last': 'Последний замер',
  'line.noServer':
    'Укажите адрес сервера LibreSpeed или измерьте скорость другим тестом и введите его результаты.',
  'line.onMobile.text':
    'Сейчас тест измерит мобильную сеть, а не канал объекта, и может потратить несколько сотен мегабайт.',
  'line.onMobile.title': 'Телефон в мобильной сети',
  'line.overMobile': 'Измерено по мобильной сети',
  'line.setServer': 'Задать сервер',
  'line.stage.download': 'Замер загрузки…',
  'line.stage.latency': 'Замер задержки…',
  'line.stage.upload': 'Замер отдачи…',
  'line.start': 'Начать тест',
  'line.title': 'Замер канала',
  'line.type': 'Ввести вручную',
  'line.upload': 'Отдача',
  'link.answered': 'Получено ответов',
  'link.channel': 'Канал',
  'link.comma': ',',
  'link.finding': 'Поиск роутера…',
  'link.hold': 'Держите телефон неподвижно там, где будет камера.',
  'link.iosNotice':
    'iPhone и iPad не сообщают приложениям сигнал Wi-Fi, канал, скорость связи и соседние сети. Оценка строится на задержке, джиттере и потерях, поэтому дана диапазоном. Для полной оценки нужен Android.',
  'link.item.channel': 'канал',
  'link.item.linkRate': 'скорость связи',
  'link.item.signal': 'сигнал',
  'link.linkRate': 'Скорость связи',
  'link.missing': 'Не измерено: {items}',
  'link.noAnswer':
    'Оценки нет. Либо здесь нет связи, либо роутер игнорирует пробы. Чтобы это выяснить, измерьте рядом с роутером.',
  'link.outOf': '{score} из 100',
  'link.probing': 'Проба {done} из {total}',
  'link.score': 'Оценка',
  'link.sent': 'Отправлено',
  'link.signal': 'Сигнал',
  'link.stopped': 'Остановлено. Ничего не сохранено.',
  'link.title': 'Замер связи',
  'link.verdict.cabled': 'По кабелю',
  'link.verdict.fair': 'Средне',
  'link.verdict.good': 'Хорошо',
  'link.verdict.noAnswer': 'Роутер не ответил',
  'link.verdict.notMeasured': 'Не измерено',
  'link.verdict.poor': 'Плохо',
  'linking.done': 'Готово',
  'linking.finished': 'Все точки закрыты',
  'linking.link': 'Привязать',
  'linking.linkAnyway': 'Всё равно привязать',
  'linking.linked': 'Привязано: {position}',
  'linking.method.label': 'Этикетка',
  'linking.method.scan': 'Сеть',
  'linking.method.typed': 'Вручную',
  'linking.planned': 'По плану: {model}',
  'linking.question': 'Привязать к точке «{position}»?',
  'linking.remaining':
    '{count, plural, one {Осталась # точка} few {Осталось # точки} many {Осталось # точек} other {Осталось # точки}}',
  'linking.skip': 'Пропустить',
  'linking.title': 'Привязка',
  'linking.undo': 'Отменить',
  'measuring.again': 'Измерить снова',
  'measuring.at': 'Время',
  'measuring.done': 'Готово',
  'measuring.fault.backgrounded':
    'Приложение было свёрнуто, а это искажает замер времени. Не сворачивайте его и повторите.',
  'measuring.fault.denied':
    'Телефон не пускает приложение в эту сеть. Разрешите в настройках доступ к локальной сети и отключите VPN.',
  'measuring.fault.failed':
    'Сбой соединения. Проверьте адрес, убедитесь, что эта сеть Wi-Fi не требует входа, и повторите.',
  'measuring.fault.needsHttps':
    'Этот телефон не разрешает обычный HTTP к этому серверу. Укажите его адрес с https.',
  'measuring.fault.networkChanged':
    'Во время замера телефон потерял или сменил сеть. Повторите.',
  'measuring.fault.noGateway':
    'Эта сеть Wi-Fi не выдала телефону адрес роутера. Проверьте её DHCP или настройки IP телефона.',
  'measuring.fault.noPublicAddress':
    'Роутер сообщает, что у него нет публичного адреса. Он либо не в сети, либо стоит за другим роутером или общим адресом провайдера, и проброс портов только на нём не сработает.',
  'measuring.fault.noServer': 'Сервер теста скорости не задан',
  'measuring.fault.notOnWifi': 'Подключитесь к Wi-Fi объекта и повторите.',
  'measuring.fault.notSpeedTest':
    'Ответил не сервер теста скорости. Если у этой сети Wi-Fi есть страница входа, сначала войдите. Иначе проверьте адрес сервера.',
  'measuring.fault.offline': 'Телефон не в сети. Подключитесь и повторите.',
  'measuring.fault.refused':
    'Сервер отклонил запрос. Проверьте его адрес или повторите позже.',
  'measuring.fault.routerSilent':
    'Роутер не сообщил свой WAN IP. Повторите или введите адрес с его страницы состояния.',
  'measuring.fault.routerUnreachable':
    'У телефона нет связи с роутером. Отключите VPN, заново подключитесь к Wi-Fi и повторите.',
  'measuring.fault.scanStarted':
    'Был запущен поиск устройств, а это искажает замер времени. Повторите, когда он закончится.',
  'measuring.fault.serverOnSite':
    'Сервер находится в этой же сети и не может измерить интернет-канал. Укажите сервер за пределами объекта.',
  'measuring.fault.timeout':
    'Сервер не ответил вовремя. Проверьте подключение к интернету и повторите.',
  'measuring.fault.unknownHost':
    'Имя хоста не найдено. Проверьте написание и подключение к интернету.',
  'measuring.fault.unreachable':
    'Из этой сети хост недоступен. Проверьте адрес и повторите.',
  'measuring.fault.uploadRefused':
    'Сервер отклонил отправку как слишком большую. Его владелец должен разрешить запросы по 8 МБ.',
  'measuring.jitter': 'Джиттер',
  'measuring.latency': 'Задержка',
  'measuring.loss': 'Потери пакетов',
  'measuring.notMeasured': 'Не измерено',
  'measuring.notSaved': 'Этот замер ещё не сохранён.',
  'measuring.nothingSaved': 'Ничего не сохранено',
  'measuring.saved': 'Сохранено в объекте.',
  'overview.addPoint': 'Добавить точку',
  'overview.delete.defects': 'Её замечания останутся в объекте, без точки.',
  'overview.delete.device': 'Привязка установленного устройства {device}',
  'overview.delete.photos': 'Фото: {count}',
  'overview.delete.readings': 'Замеры связи: {count}',
  'overview.delete.replacements': 'Заменённые устройства: {count}',
  'overview.delete.text': 'Отменить это нельзя.',
  'overview.delete.title': 'Удалить «{name}»?',
  'overview.delete.with': 'Вместе с ней удалятся:',
  'overview.handover': 'Сдача',
  'overview.measureSite': 'Измерить канал',
  'overview.noPositions': 'Добавьте точку для каждого места, где будет камера.',
  'overview.opening': 'Открытие объекта…',
  'overview.photos':
    '{count, plural, one {# фото} few {# фото} many {# фото} other {# фото}}',
  'overview.positions': 'Точки ({count})',
  'overview.problem.damaged':
    'Последнее сохранение объекта повреждено. Предыдущая копия может быть цела: в ней нет только последнего изменения.',
  'overview.problem.newer':
    'Объект сохранён более новой версией приложения. Обновите приложение, чтобы открыть его. Ничего не изменено.',
  'overview.problem.unreadable':
    'Телефон не смог прочитать этот объект. Ничего не изменено.',
  'overview.reports': 'Отчёты',
  'overview.restore': 'Открыть предыдущую копию',
  'overview.restore.failed.text':
    'Файлы объекта не изменены. Если память заполнена, освободите место и повторите.',
  'overview.restore.failed.title': 'Предыдущую копию открыть не удалось',
  'overview.site': 'Интернет-канал',
  'overview.site.none':
    'Ещё не измерен. Нажмите «Измерить канал» рядом с роутером.',
  'overview.title': 'Объект',
  'overview.upload': 'Требуемая отдача',
  'overview.upload.cloud':
    'Запись в облако. Камер: {cameras}. Удалённых зрителей: {viewers}.',
  'overview.upload.fail': 'Не норма',
  'overview.upload.local':
    'Запись ведётся на объекте, поэтому учтены только удалённые зрители: {viewers}.',
  'overview.upload.measured': 'Измерено',
  'overview.upload.notMeasured': 'Не измерено',
  'overview.upload.pass': 'Норма',
  'overview.upload.required': 'Требуется',
  'overview.upload.usable': 'Доступно ({percent})',
  'photos.camera.denied':
    'У приложения нет доступа к камере. Разрешите его в настройках телефона или вернитесь и добавьте фото из галереи.',
  'photos.camera.done': 'Готово',
  'photos.camera.shutter': 'Снять',
  'photos.camera.taken': 'Снято фото: {count}',
  'photos.camera.title': 'Камера',
  'photos.camera.torch': 'Фонарик',
  'photos.camera.unavailable':
    'Не удалось включить камеру. Закройте другие приложения, которые её используют.',
  'photos.damaged': 'Ошибка',
  'photos.failed.text':
    'Снимок не удалось прочитать или сохранить. Если память заполнена, освободите место и повторите.',
  'photos.failed.title': 'Фото не добавлено',
  'photos.full.text':
    'В объекте может быть не более {most, number} фото. Удалите лишние или продолжите во втором объекте.',
  'photos.full.title': 'Больше фото добавить нельзя',
  'photos.label': 'Этикетка',
  'photos.labelHint':
    'На этикетке устройства может быть пароль. Откройте такое фото и отметьте его, чтобы оно не попало в отчёты.',
  'photos.library.add': 'Добавить фото ({count})',
  'photos.library.adding': 'Добавление фото {number} из {total}…',
  'photos.library.denied':
    'У приложения нет доступа к галерее. Разрешите его в настройках телефона.',
  'photos.library.empty': 'Нет доступных фото',
  'photos.library.emptyText':
    'Если вы разрешили доступ только к части фото, выберите другие в настройках телефона.',
  'photos.library.failed': 'Не удалось прочитать галерею.',
  'photos.library.loading': 'Чтение галереи…',
  'photos.library.title': 'Галерея',
  'photos.phase.installed': 'Монтаж',
  'photos.phase.survey': 'Обследование',
  'photos.photo': 'Фото {number}',
  'photos.pick': 'Из галереи',
  'photos.take': 'Снять фото',
  'photos.viewer.delete': 'Удалить фото',
  'photos.viewer.deleteQuestion': 'Удалить это фото?',
  'photos.viewer.export': 'Сохранить в галерею',
  'photos.viewer.exportFailed':
    'Не удалось сохранить копию. Если память заполнена, освободите место и повторите.',
  'photos.viewer.exported':
    'Копия сохранена в галерее. Она может попасть в ваши резервные копии.',
  'photos.viewer.phase': 'Вид фото',
  'photos.viewer.showsLabel': 'Видна этикетка устройства',
  'photos.viewer.showsLabel.hint':
    'Такое фото не попадёт в отчёты: на этикетке может быть пароль.',
  'photos.viewer.title': 'Фото',
  'point.accuracy': 'По GPS, с точностью {distance}',
  'point.bitrate.hint': 'Оставьте пустым, если битрейт как в объекте.',
  'point.cabled': 'По кабелю',
  'point.cabled.hint': 'Для проводной камеры Wi-Fi не оценивается.',
  'point.camera': 'Камера',
  'point.coordinates': 'Широта, долгота',
  'point.coordinates.wrong':
    'Введите широту (от −90 до 90), затем долготу (от −180 до 180), например {example}.',
  'point.full.text':
    'В объекте может быть не более {most, number} точек. Продолжите во втором объекте.',
  'point.full.title': 'Больше точек добавить нельзя',
  'point.link': 'Связь по Wi-Fi',
  'point.locate': 'Определить по GPS',
  'point.locate.denied':
    'У приложения нет доступа к геопозиции. Введите или вставьте координаты либо разрешите доступ в настройках телефона.',
  'point.locate.failed':
    'Нет сигнала GPS. Проверьте, включена ли геолокация, и повторите под открытым небом либо введите или вставьте координаты.',
  'point.location': 'Координаты',
  'point.measure': 'Измерить связь',
  'point.name': 'Название',
  'point.next': 'Сохранить и далее',
  'point.notes': 'Заметки',
  'point.numbered': 'Точка {number}',
  'point.override': 'Другая модель камеры',
  'point.override.hint': 'Оставьте пустым, если камера как в объекте.',
  'point.photos': 'Фото',
  'point.saved': 'Сохранено: «{name}».',
  'point.title.edit': 'Точка',
  'point.title.new': 'Новая точка',
  'ports.allBlocked':
    'Ни один порт не ответил. Возможно, хост выключен, закрыт брандмауэром или недоступен из этой сети.',
  'ports.common': 'Частые',
  'ports.failed': 'Порты не проверены',
  'ports.host': 'Хост',
  'ports.host.hint': 'Имя хоста, IP-адрес или вставленная ссылка.',
  'ports.host.wrong':
    'Введите имя хоста латиницей или адрес IPv4, например {example}.',
  'ports.legend':
    'Закрыт: хост отклонил соединение. Блокирован: нет ответа за 3 секунды.',
  'ports.maybeOwnAddress':
    'Если это адрес самого объекта, проверка изнутри ничего не доказывает. Выключите Wi-Fi и проверьте снова.',
  'ports.over.cellular': 'Проверено с этого телефона по мобильной сети.',
  'ports.over.other': 'Проверено с этого телефона по кабелю или через VPN.',
  'ports.over.wifi': 'Проверено с этого телефона по Wi-Fi.',
  'ports.ownAddress':
    'Это WAN IP самого объекта. Проверка изнутри ничего не говорит о доступе из интернета. Выключите Wi-Fi и проверьте снова.',
  'ports.port': 'Порт',
  'ports.ports': 'Порты',
  'ports.ports.backwards':
    'Диапазон «{part}» задан наоборот. Сначала укажите меньший порт.',
  'ports.ports.empty': 'Введите порт или выберите набор.',
  'ports.ports.hint': 'Например, {example}. Не более {max} портов TCP.',
  'ports.ports.notPort': '«{part}» — не порт и не диапазон от 1 до 65535.',
  'ports.ports.tooMany': 'За один раз можно проверить не более {max} портов.',
  'ports.presets': 'Наборы',
  'ports.progress': 'Проверено {done} из {total}',
  'ports.run': 'Проверить',
  'ports.state': 'Состояние',
  'ports.state.blocked': 'Блокирован',
  'ports.state.closed': 'Закрыт',
  'ports.state.open': 'Открыт',
  'ports.time': 'Время',
  'ports.title': 'Проверка портов',
  'ports.useWanIp': 'Подставить мой WAN IP',
  'ports.wanIp.carrierGrade':
    'WAN-адрес роутера, {address}, находится за CGNAT: провайдер делит один публичный адрес между клиентами. Проброс портов не заработает, пока объекту не выдадут свой адрес.',
  'ports.wanIp.failed': 'WAN IP не определён',
  'ports.wanIp.private':
    'WAN-адрес роутера, {address}, частный: перед ним стоит другой роутер. Пробросьте порты и на нём или переведите его в режим моста.',
  'positionHandover.checks': 'Проверки',
  'positionHandover.device': 'Установленное устройство',
  'positionHandover.leaveOut': 'Исключить',
  'positionHandover.leaveOut.intro':
    'В акте эта точка будет указана как не смонтированная, с причиной.',
  'positionHandover.leaveOut.title': 'Исключение',
  'positionHandover.leaveOut.undo': 'Вернуть точку',
  'positionHandover.linkedAt': 'Привязано',
  'positionHandover.next': 'Далее',
  'positionHandover.open': 'Устройство ещё не привязано.',
  'positionHandover.photos': 'Фото после монтажа',
  'positionHandover.planned': 'Модель по плану',
  'positionHandover.reason': 'Причина',
  'positionHandover.replace': 'Заменить',
  'positionHandover.replace.intro':
    'Старое устройство останется в акте с сегодняшней датой и причиной. Его проверки будут сброшены. Затем привяжите новое устройство и переснимите фото, на которых было старое.',
  'positionHandover.replace.title': 'Замена',
  'positionHandover.replaced': 'Заменённые устройства',
  'positionHandover.replaced.delete': 'Удалить эту запись из акта?',
  'positionHandover.unlink': 'Отвязать',
  'positionHandover.unlink.text':
    'Его проверки будут сброшены, и в акт оно не попадёт. Если его поменяли на другое, выберите «Заменить».',
  'positionHandover.unlink.title': 'Отвязать это устройство?',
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
    '{count, plural, one {У # точки ещё нет устройства.} few {У # точек ещё нет устройства.} many {У # точек ещё нет устройства.} other {У # точки ещё нет устройства.}}',
  'reports.gap.outcome': 'В разделе «Сдача» не выбран итог.',
  'reports.issued.earlier':
    'Прежние редакции в разделе «Отчёты»: {count}. Из них не отправлялись: {unshared}.',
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
  'reports.signed.uncovered':
    'Подписи поставлены под другим документом. Чтобы продолжить с этим, удалите их и соберите заново.',
  'reports.signer': 'Ф. И. О. подписанта',
  'reports.signer.hint': 'Кто подписывает со стороны заказчика.',
  'reports.size': 'Ожидаемый размер: {size}',
  'reports.smallPhotos': 'Уменьшить фото',
  'reports.smallPhotos.hint':
    'Многие почтовые серверы не принимают файлы больше {size}.',
  'reports.title': 'Отчёты',
  'reports.type': 'Документ',
  'reports.type.acceptance': 'Акт приёмки',
  'reports.type.survey': 'Отчёт об обследовании',
  'scanner.advice.duplicate':
    'Этот адрес есть и у другого устройства. Отключите одно, задайте другому свободный адрес и повторите поиск.',
  'scanner.advice.gatewayOutside':
    'Устройству недоступны интернет и другие подсети. Укажите шлюзом адрес роутера.',
  'scanner.advice.linkLocal':
    'Устройство не получило адрес по DHCP и выбрало его само. Проверьте DHCP на роутере и перезапустите устройство.',
  'scanner.advice.noAddress':
    'Устройство ждёт адрес. Проверьте DHCP на роутере или задайте адрес утилитой производителя.',
  'scanner.advice.notActivated':
    'Пароль ещё не задан. Откройте веб-интерфейс и задайте его.',
  'scanner.advice.otherSubnet':
    'Устройство вне подсети телефона, часто на заводском адресе. Задайте телефону статический адрес в подсети устройства, затем смените адрес устройства.',
  'scanner.advice.probableDuplicate':
    'Похоже, с этого адреса отвечают два устройства, но как минимум одно не сообщило MAC. Отключите одно и повторите поиск, чтобы убедиться.',
  'scanner.again': 'Искать снова',
  'scanner.changes.added': 'Новое',
  'scanner.changes.gone': 'Пропало с прошлого поиска',
  'scanner.changes.moved': 'Прежний адрес: {ip}',
  'scanner.changes.summary':
    'С прошлого поиска: новых {added, number}, сменили адрес {moved, number}, пропали {gone, number}',
  'scanner.count.all':
    '{count, plural, one {# устройство} few {# устройства} many {# устройств} other {# устройства}}',
  'scanner.count.camera':
    '{count, plural, one {# камера} few {# камеры} many {# камер} other {# камеры}}',
  'scanner.count.other': 'прочих: {count, number}',
  'scanner.count.recorder':
    '{count, plural, one {# регистратор} few {# регистратора} many {# регистраторов} other {# регистратора}}',
  'scanner.count.unknown': 'тип неизвестен: {count, number}',
  'scanner.csv.failed':
    'Не удалось отправить список. Освободите место и повторите.',
  'scanner.csv.share': 'Экспорт CSV',
  'scanner.duplicates.certain': 'У устройств один IP-адрес: {addresses}',
  'scanner.duplicates.probable':
    'Вероятно, у устройств один IP-адрес: {addresses}',
  'scanner.empty.hindered': 'Что ещё проверить',
  'scanner.empty.title': 'Ни одно устройство не ответило',
  'scanner.end.backgrounded':
    'Поиск прервался, когда приложение свернули; список может быть неполным.',
  'scanner.end.denied':
    'Телефон не даёт приложению доступ к локальной сети. Разрешите его в настройках телефона.',
  'scanner.end.failed':
    'Поиск не смог использовать сеть. Отключите VPN и заново подключитесь к Wi-Fi.',
  'scanner.end.notOnWifi':
    'Через мобильную сеть поиск невозможен. Интернет в сети Wi-Fi не нужен.',
  'scanner.end.notOnWifi.title':
    'Подключитесь к той же сети Wi-Fi, что и оборудование',
  'scanner.end.stopped':
    'Поиск остановлен досрочно, список может быть неполным.',
  'scanner.end.wifiLost':
    'Во время поиска пропал Wi-Fi, список может быть неполным. Подключитесь снова.',
  'scanner.field.activated': 'Активировано',
  'scanner.field.dhcp': 'DHCP',
  'scanner.field.firmware': 'Прошивка',
  'scanner.field.gateway': 'Шлюз',
  'scanner.field.httpPort': 'Порт HTTP',
  'scanner.field.ip': 'IP-адрес',
  'scanner.field.kind': 'Тип',
  'scanner.field.mac': 'MAC',
  'scanner.field.maker': 'Производитель',
  'scanner.field.mask': 'Маска подсети',
  'scanner.field.model': 'Модель',
  'scanner.field.name': 'Имя',
  'scanner.field.onvifPort': 'Порт ONVIF',
  'scanner.field.protocols': 'Найдено по',
  'scanner.field.serial': 'Серийный номер',
  'scanner.field.tcpPort': 'Порт TCP',
  'scanner.filter.all': 'Все',
  'scanner.filter.label': 'Показать: {choice}',
  'scanner.filter.none': 'Нет подходящих устройств',
  'scanner.filter.reset': 'Показать все устройства',
  'scanner.filter.shown': 'Показано {shown, number} из {total, number}',
  'scanner.flag.duplicate': 'Конфликт IP',
  'scanner.flag.gatewayOutside': 'Шлюз вне подсети',
  'scanner.flag.linkLocal': 'Адрес link-local',
  'scanner.flag.noAddress': 'Нет IP-адреса',
  'scanner.flag.notActivated': 'Не активировано',
  'scanner.flag.otherSubnet': 'Другая подсеть',
  'scanner.flag.probableDuplicate': 'Вероятен конфликт IP',
  'scanner.listening': 'Идёт поиск устройств',
  'scanner.notice.deviceLimit':
    'Предел списка — {max, number} устройств. Чтобы увидеть остальные, ищите по одному протоколу.',
  'scanner.notice.multicastRefused':
    'Телефон запретил мультикаст, поэтому адреса опрошены по очереди. Устройства из других подсетей не видны, пока вы не введёте их адреса в поле «Дополнительные адреса».',
  'scanner.notice.partlySwept':
    'Сеть большая, поэтому по очереди опрошены только адреса {range}. Если устройства нет, введите его адрес в поле «Дополнительные адреса».',
  'scanner.notice.portBusy':
    'Порт {protocol} занят другим приложением, устройства из других подсетей могут отсутствовать. Закройте другие приложения для камер.',
  'scanner.notice.protocolFailed':
    '{protocol} не запустился, его устройства могут отсутствовать. Закройте другие приложения для камер и отключите VPN.',
  'scanner.notice.stillArriving':
    'В конце поиска ещё отвечали новые устройства, список может быть неполным. Увеличьте время поиска.',
  'scanner.notice.sweepUnfinished':
    'Опрошено адресов: только {swept, number} из {total, number}. Увеличьте время поиска.',
  'scanner.options.lastProtocol': 'Хотя бы один протокол остаётся включённым.',
  'scanner.options.longer': 'Увеличить время поиска',
  'scanner.options.protocol': 'Искать по {protocol}',
  'scanner.options.protocols': 'Протоколы',
  'scanner.options.seconds': '{seconds, number} с',
  'scanner.options.short': 'Параметры',
  'scanner.options.shorter': 'Уменьшить время поиска',
  'scanner.options.window': 'Время поиска',
  'scanner.progress': 'Найдено: {count, number}, осталось {seconds, number} с',
  'scanner.range.hint':
    'Для камер в маршрутизируемой VLAN: один адрес, {block} или {span}.',
  'scanner.range.label': 'Дополнительные адреса',
  'scanner.range.notAnAddress': 'Введите один адрес, {block} или {span}.',
  'scanner.range.notPrivate':
    'Искать можно только по частным адресам, например {block}.',
  'scanner.range.tooLarge':
    'Число адресов — не больше {max, number} (сеть /22).',
  'scanner.ready.text': 'Подключитесь к Wi-Fi объекта и нажмите «Искать».',
  'scanner.ready.title': 'Найдите камеры и регистраторы',
  'scanner.scan': 'Искать',
  'scanner.search': 'Поиск в списке',
  'scanner.search.clear': 'Очистить поиск',
  'scanner.search.hint': 'IP, модель, серийный №, MAC',
  'scanner.stop': 'Стоп',
  'scanner.tip.guest':
    'Из гостевой сети Wi-Fi оборудование недоступно. Подключитесь к основной.',
  'scanner.tip.ios':
    'Проверьте в настройках телефона, что приложению разрешена «Локальная сеть».',
  'scanner.tip.onvif':
    'У Hikvision и некоторых других марок ONVIF с завода выключен. Оставьте SADP включённым или включите ONVIF в камере.',
  'scanner.tip.poe':
    'Камеры на PoE-портах самого регистратора недоступны. Подключите их к коммутатору.',
  'scanner.tip.power':
    'Проверьте питание и кабели. Камера запускается около минуты.',
  'scanner.tip.protocols': 'Включите все три протокола.',
  'scanner.tip.vlan':
    'Адреса камер из другой VLAN введите в поле «Дополнительные адреса».',
  'scanner.title': 'Поиск',
  'scanner.unknownModel': 'Модель неизвестна',
  'scanner.word.camera': 'Камера',
  'scanner.word.inferred': 'вычислен',
  'scanner.word.no': 'Нет',
  'scanner.word.notes': 'Примечания',
  'scanner.word.other': 'Другое',
  'scanner.word.recorder': 'Регистратор',
  'scanner.word.yes': 'Да',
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
  'settings.company.title': 'Реквизиты',
  'settings.company.unset': 'Печатаются в шапке документов',
  'settings.data.header': 'Ваши данные',
  'settings.data.kept':
    'Объекты, фото, данные заказчиков и пароли устройств хранятся только на этом телефоне. Нет ни учётной записи, ни копии на сервере, в резервные копии они не попадают. Единственная копия — отправленный вами PDF: при потере телефона или удалении приложения объекты пропадут.',
  'settings.data.network':
    'Интернет используется только для теста скорости, запроса WAN IP, проверки портов и гарантии — и только по вашей команде.',
  'settings.display.header': 'Отображение',
  'settings.language': 'Язык',
  'settings.logins.confirm':
    'Каждый пароль придётся ввести заново. На самих устройствах пароли не изменятся.',
  'settings.logins.count':
    '{count, plural, =0 {Сохранённых паролей нет.} one {В связке ключей телефона # пароль.} few {В связке ключей телефона # пароля.} many {В связке ключей телефона # паролей.} other {В связке ключей телефона # пароля.}}',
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
  'signIn.failure.certificate':
    'Устройство предлагает ONVIF только по HTTPS, а защищённое соединение не установилось. Посмотрите данные в веб-интерфейсе.',
  'signIn.failure.duplicateIp':
    'Этот адрес есть и у другого устройства, поэтому ничего не отправлено.',
  'signIn.failure.noAnswer':
    'Устройство не ответило. Проверьте питание и кабель и повторите.',
  'signIn.failure.noService':
    'У устройства нет службы ONVIF. Включите ONVIF в веб-интерфейсе и найдите устройство заново.',
  'signIn.failure.notOnWifi':
    'Подключитесь к той же сети Wi-Fi, что и оборудование, и повторите.',
  'signIn.failure.notUnderstood':
    'Устройство не сообщило данные по ONVIF. Посмотрите их в веб-интерфейсе.',
  'signIn.failure.otherDevice':
    'По этому адресу теперь отвечает другое устройство, ничего не сохранено. Повторите поиск.',
  'signIn.failure.refused':
    'Устройство отклонило эти данные. Исправьте их перед новой попыткой: несколько ошибок блокируют камеру на срок до 30 минут. У Hikvision пользователи ONVIF заводятся отдельно.',
  'signIn.intro':
    'Введите логин и пароль ONVIF для {ip}. Они проверяются один раз и сохраняются на этом телефоне, только если подошли.',
  'signIn.notSaved.text':
    'Данные прочитаны, но телефон не сохранил пароль. В следующий раз его придётся ввести снова.',
  'signIn.notSaved.title': 'Пароль не сохранён',
  'signIn.password': 'Пароль',
  'signIn.saved': 'Подставлен сохранённый пароль.',
  'signIn.submit': 'Войти',
  'signIn.title': 'Вход',
  'signIn.username': 'Имя пользователя',
  'signIn.waiting': 'Запрос к устройству',
  'signature.clear': 'Начать заново',
  'signature.method': 'Подпись',
  'signature.method.absent': 'Отсутствует',
  'signature.method.declined': 'Отказ',
  'signature.method.paper': 'На бумаге',
  'signature.method.screen': 'На экране',
  'signature.name': 'Ф. И. О.',
  'signature.pad': 'Распишитесь здесь',
  'signature.pad.empty': 'Распишитесь в рамке или выберите другой способ.',
  'signature.pad.hint':
    'Вы подписываете только что прочитанный документ. Любое его изменение удалит вашу подпись.',
  'signature.pad.renamed':
    'Эта подпись поставлена под другим именем. Начните заново или верните прежнее имя.',
  'signature.party.customer': 'Заказчик',
  'signature.party.technician': 'Техник',
  'signature.unsigned': 'Подписать',
  'storage.add': 'Добавить группу',
  'storage.channels': 'Число каналов',
  'storage.codec': 'Кодек',
  'storage.codec.hint':
    'Умные кодеки со знаком + снижают рекомендуемый битрейт на 40%.',
  'storage.dayCount':
    '{count, plural, =0 {Меньше суток} one {# день} few {# дня} many {# дней} other {# дня}}',
  'storage.defaultName': 'Группа {number}',
  'storage.delete.button': 'Удалить группу',
  'storage.delete.title': 'Удалить «{name}»?',
  'storage.empty.text':
    'Группа — это любое число камер с одинаковыми настройками записи.',
  'storage.empty.title': 'Добавьте первую группу',
  'storage.estimate': 'Оценка',
  'storage.form.edit': 'Группа',
  'storage.form.new': 'Новая группа',
  'storage.fps': 'Частота кадров (к/с)',
  'storage.fps.hint': 'Для {standard} — не больше {max}.',
  'storage.given.days': 'Срок хранения (дней)',
  'storage.given.diskTb': 'Объём диска (ТБ)',
  'storage.group': 'Группа',
  'storage.groups': 'Группы камер',
  'storage.mode': 'Рассчитать',
  'storage.mode.days': 'Срок хранения',
  'storage.mode.disk': 'Объём диска',
  'storage.motion': 'Движение',
  'storage.motion.high': 'Много',
  'storage.motion.hint':
    'Учитывается {percent}% битрейта. При постоянном битрейте выберите «Много».',
  'storage.motion.low': 'Мало',
  'storage.motion.medium': 'Средне',
  'storage.name': 'Название',
  'storage.override': 'Свой битрейт (кбит/с)',
  'storage.override.hint':
    'На одну камеру. Оставьте пустым, чтобы взять рекомендуемый.',
  'storage.perDay': 'В сутки',
  'storage.recordings': 'Записи',
  'storage.resolution': 'Разрешение',
  'storage.result.days': 'Диска хватит на',
  'storage.result.disk': 'Нужен диск',
  'storage.rounding':
    'Объём округляется вверх, дни — вниз. 1 ТБ равен 1000 ГБ, как указывают производители дисков; регистратор покажет для того же диска примерно на 9% меньше.',
  'storage.standard': 'Видеостандарт',
  'storage.suggested': 'Рекомендуемый битрейт',
  'storage.title': 'Расчёт архива',
  'storage.typical':
    'Рекомендуемый битрейт — типичное значение, а не данные производителя. Для точного результата введите битрейт самой камеры.',
  'storage.worst': 'Движение всё время',
  'storageNotice.afresh': 'Начать с новыми настройками',
  'storageNotice.afresh.text':
    'Реквизиты организации, адреса сервисов и группы камер придётся ввести заново. Объекты не пострадают.',
  'storageNotice.problem.damaged':
    'Настройки повреждены. Они оставлены как есть, а изменения в них не сохраняются.',
  'storageNotice.problem.newer':
    'Настройки сохранены более новой версией приложения. Обновите его; до тех пор изменения в них не сохраняются.',
  'storageNotice.problem.notSaved':
    'Последнее изменение настроек не сохранено. Освободите место и повторите.',
  'storageNotice.problem.slow':
    'Настройки ещё читаются. Они заменят всё, что вы измените сейчас.',
  'storageNotice.problem.unreadable':
    'Телефон не смог прочитать настройки. Они оставлены как есть, а изменения в них не сохраняются.',
  'tools.detail.PortChecker': 'Какие порты объекта или устройства открыты',
  'tools.detail.StorageCalculator': 'Диск для нужного срока или срок для диска',
  'tools.detail.WarrantyLookup':
    'Проверка по серийному номеру: введите или отсканируйте',
  'tools.name.PortChecker': 'Проверка портов',
  'tools.name.StorageCalculator': 'Расчёт архива',
  'tools.name.WarrantyLookup': 'Гарантия',
  'tools.title': 'Утилиты',
  'unit.firmware': 'Прошивка',
  'unit.fromNetwork': 'Из сети',
  'unit.ip': 'IP-адрес',
  'unit.kind.disk': 'Диск',
  'unit.kind.other': 'Другое',
  'unit.kind.recorder': 'Регистратор',
  'unit.kind.switch': 'Коммутатор',
  'unit.labelSerial': 'Номер на этикетке',
  'unit.mac': 'MAC-адрес',
  'unit.macInferred': 'MAC-адрес (вычислен)',
  'unit.model': 'Модель',
  'unit.needsAnything': 'Введите серийный номер, модель или MAC-адрес.',
  'unit.needsIdentity': 'Введите серийный номер или MAC-адрес.',
  'unit.network.adopt': 'Записать новый адрес',
  'unit.network.moved': '{at} устройство ответило с адреса {ip}.',
  'unit.network.seen': 'Найдено',
  'unit.network.seenElsewhere': 'Найдено по другому адресу',
  'unit.network.unconfirmed': 'Не удалось подтвердить',
  'unit.picker.again': 'Искать снова',
  'unit.picker.empty': 'Ни одно устройство не ответило',
  'unit.picker.empty.text':
    'Камеры на портах регистратора не отвечают при поиске. Отсканируйте их этикетки или введите серийные номера.',
  'unit.picker.linked': 'Привязано: {place}',
  'unit.picker.noMatch': 'Нет подходящих устройств',
  'unit.picker.search': 'Поиск по IP, модели, номеру, MAC',
  'unit.picker.title': 'Выберите устройство',
  'unit.picker.waiting': 'Ждём серийный номер…',
  'unit.scanLabel': 'Сканировать этикетку',
  'unit.serial': 'Серийный номер',
  'unit.silence':
    '«Не удалось подтвердить» не означает неисправность. Камера за регистратором или в другой сети на поиск не отвечает.',
  'unit.warning.addressTaken': 'Этот IP-адрес уже занят: {place}.',
  'unit.warning.alreadyLinked':
    'Этот серийный номер или MAC уже привязан: {place}.',
  'unit.warning.duplicateIp': 'Этот IP-адрес есть у другого устройства в сети.',
  'unit.warning.nameless':
    'Устройство не сообщило ни серийного номера, ни MAC, поэтому подтвердить его потом не получится. Отсканируйте этикетку или войдите в него на вкладке «Поиск».',
  'unit.warning.otherModel': 'По плану модель {planned}.',
  'unit.warning.probableDuplicateIp':
    'Вероятно, этот IP-адрес есть у другого устройства в сети.',
  'unit.warning.takenOut': 'Это устройство уже было заменено на этом объекте.',
  'unit.wholeLabel':
    'Это вся этикетка, в ней может быть пароль. Введите только модель.',
  'warranty.endDate': 'Дата окончания',
  'warranty.lookUp': 'Проверить',
  'warranty.model': 'Модель',
  'warranty.serial': 'Серийный номер',
  'warranty.serial.hint': 'Отправляется только серийный номер.',
  'warranty.setAddress': 'Указать адрес сервиса',
  'warranty.status.active': 'На гарантии',
  'warranty.status.expired': 'Гарантия истекла',
  'warranty.status.void': 'Гарантия аннулирована',
  'warranty.text.noService':
    'Проверка не выполнялась. Узнайте адрес сервиса у дистрибьютора.',
  'warranty.text.notFound':
    'В сервисе нет записи о {serial}. Сверьте номер с этикеткой или спросите продавца.',
  'warranty.text.notUnderstood':
    'Возможно, адрес сервиса неверен или эта сеть Wi-Fi требует входа.',
  'warranty.text.unavailable': 'Проверьте интернет на телефоне и повторите.',
  'warranty.title': 'Гарантия',
  'warranty.title.noService': 'Сервис гарантии не задан',
  'warranty.title.notFound': 'Не найдено',
  'warranty.title.notUnderstood': 'Ответ не распознан',
  'warranty.title.unavailable': 'Сервис гарантии не отвечает',
  'web.failed':
    '{address} не открылся. Возможно, устройство выключено, использует другой порт или требует HTTPS с сертификатом, которому телефон не доверяет.',
  'web.loading': 'Открывается {address}',
  'web.obstacle.duplicate':
    'Этот адрес есть и у другого устройства, поэтому может открыться его страница. Отключите одно из них, прежде чем входить или что-то менять.',
  'web.obstacle.noAddress':
    'У устройства ещё нет IP-адреса, открывать нечего. Проверьте DHCP на роутере и найдите устройство заново.',
  'web.obstacle.outOfReach':
    'Устройство в другой подсети, его страница вряд ли откроется. В настройках Wi-Fi телефона задайте статический адрес в одной подсети с {ip}, затем найдите устройство заново.',
  'web.openAnyway': 'Всё равно открыть',
  'web.reload': 'Обновить',
  'web.tryOther': 'Попробовать {address}',
};
