import type {Phrases} from './en';

export const es: Phrases = {
  decimalMark: ',',
  listSeparator: ', ',
  unknown: 'Desconocido',
  'unit.mbps': '{n}\u00a0Mbps',
  'unit.kbps': '{n}\u00a0kbps',
  'unit.ms': '{n}\u00a0ms',
  'unit.dbm': '{n}\u00a0dBm',
  'unit.percent': '{n}\u00a0%',
  'unit.metres': '{n}\u00a0m',
  'unit.feet': '{n}\u00a0ft',

  'title.acceptance': 'Acta de recepción',
  'title.survey': 'Informe de estudio',
  'title.surveySubject':
    'Puntos de cámara, sus enlaces de red y la línea de internet',
  'footer.fingerprint': 'Huella (SHA-256)',
  'footer.page': 'Página {page} de {pages}',
  'stamp.draftWord': 'BORRADOR',
  'stamp.draft':
    'BORRADOR: sin emitir. El número, la hora y la huella son provisionales.',
  'stamp.watermark': 'Hecho con {product}',

  'fact.reportId': 'Número',
  'fact.issuedAt': 'Emisión',
  'fact.replaces': 'Sustituye a',
  'fact.customer': 'Cliente',
  'fact.address': 'Sitio',
  'fact.phone': 'Teléfono',
  'fact.signer': 'Por el cliente',
  'fact.technician': 'Técnico',
  'fact.recording': 'Grabación',
  'fact.plannedModel': 'Modelo previsto',
  'fact.guaranteeStart': 'Inicio de la garantía',
  'fact.time': 'Fecha y hora',
  'recording.nvr': 'Grabador de red (NVR)',
  'recording.dvr': 'Grabador digital (DVR)',
  'recording.sdCard': 'Tarjeta SD en cada cámara',
  'recording.cloud': 'Nube',

  'position.title': '{number}. {name}',
  'position.reference': 'n.º\u00a0{number}',
  'position.streams': 'Flujo principal {main}, secundario {sub}',
  'position.location': 'Ubicación',
  'position.notes': 'Notas',
  'photos.title': 'Fotos',
  'photos.leftOut': 'No incluidas en este documento',
  'photos.withheld':
    'Omitidas por mostrar la etiqueta de un dispositivo: {count}',
  'photo.survey': 'Estudio',
  'photo.installed': 'Instalado',

  'column.number': 'N.º',
  'column.position': 'Punto',
  'column.device': 'Modelo y número de serie',
  'column.address': 'IP y MAC',
  'column.networkCheck': 'Comprobación en red',
  'column.equipment': 'Equipo',
  'column.reason': 'Motivo',
  'column.removedDevice': 'Dispositivo retirado',
  'column.reasonAndDate': 'Motivo y fecha',
  'column.check': 'Comprobación',
  'column.result': 'Resultado',
  'column.defect': 'Defecto',
  'column.dueDate': 'Fecha límite',
  'column.notes': 'Notas y ubicación',
  'column.item': 'Concepto',
  'column.link': 'Enlace',

  'section.devices': 'Dispositivos instalados',
  'section.equipment': 'Otros equipos',
  'section.withoutDevice': 'Puntos sin dispositivo',
  'section.replaced': 'Dispositivos sustituidos',
  'section.cameraChecks': 'Comprobaciones de las cámaras',
  'section.systemChecks': 'Comprobaciones del sistema',
  'section.defects': 'Defectos',
  'section.notes': 'Notas por punto',
  'section.tally': 'Puntos: {count}',
  'section.line': 'Línea de internet',
  'section.upload': 'Subida necesaria',
  'section.summary': 'Resumen',
  'section.positions': 'Puntos',
  'section.conclusion': 'Conclusión',
  'section.thresholds': 'Umbrales y fuentes',
  'section.method': 'Método y límites',

  'outcome.title': 'Resultado',
  'outcome.accepted': 'Aceptado',
  'outcome.withReservations': 'Aceptado con reservas',
  'outcome.notAccepted': 'No aceptado',
  'outcome.open': 'Sin registrar',
  'outcome.byHand': 'Se marca a mano, sobre las firmas',
  'tally.positions': 'Puntos',
  'tally.installed': 'Instalados',
  'tally.leftOut': 'Excluidos',
  'tally.noDevice': 'Sin dispositivo',
  'tally.failedChecks': 'Controles no conformes',
  'tally.defects': 'Defectos anotados',

  'device.noModel': 'Modelo desconocido',
  'device.noSerial': 'Número de serie desconocido',
  'device.noIp': 'IP desconocida',
  'device.noMac': 'MAC desconocida',
  'device.labelSerial': 'En la etiqueta: {value}',
  'device.firmware': 'Firmware: {value}',
  'device.planned': 'Previsto: {value}',
  'device.macInferred': 'MAC deducida',
  'device.macInferredNote':
    'Una MAC deducida se obtuvo del identificador ONVIF del dispositivo, que no la declaró.',
  'source.label': 'De la etiqueta',
  'source.scan': 'Del escaneo de red',
  'source.typed': 'Introducido a mano',
  'equipment.recorder': 'Grabador',
  'equipment.disk': 'Disco',
  'equipment.switch': 'Conmutador',
  'equipment.other': 'Otro',
  'network.seen': 'Visto',
  'network.seenElsewhere': 'Visto en otra dirección',
  'network.unconfirmed': 'No se pudo confirmar',
  'network.silence':
    '«No se pudo confirmar» no es una avería. Una cámara situada tras un grabador, o en otra red, no responde al escaneo.',

  'check.pass': 'Conforme',
  'check.fail': 'No conforme',
  'check.notApplicable': 'No aplica',
  'check.notChecked': 'Sin comprobar',
  'check.view': 'Encuadre',
  'check.recording': 'Grabación',
  'check.night': 'Imagen nocturna',
  'check.clock': 'La fecha y la hora son correctas',
  'check.playback': 'Las grabaciones se reproducen',
  'check.remoteView': 'La vista remota funciona',
  'check.passwords': 'Contraseñas entregadas',
  'check.training': 'Formación al cliente',
  'defect.system': 'General',
  'defect.noDate': 'Sin fecha',

  'notClaimed.title': 'Lo que esta acta no afirma',
  'notClaimed.later':
    'Describe la instalación en los momentos indicados. No dice nada de su estado posterior, de la cobertura más allá de las fotos ni del tiempo que se conservan las grabaciones.',
  'notClaimed.checks':
    'Solo se hicieron las comprobaciones que figuran con un resultado. Que un dispositivo se vea en la red no demuestra que grabe ni que dé una imagen útil.',
  'notClaimed.identity':
    'Los modelos, números de serie y direcciones son los que dieron las etiquetas, los dispositivos o el técnico. No se comprobaron con los fabricantes.',
  'notClaimed.standards':
    'No es un certificado de conformidad con ninguna norma o ley, incluidas las de privacidad, seguridad eléctrica y seguridad de redes.',
  'notClaimed.contract':
    'No modifica el contrato ni las condiciones de ninguna garantía, ni promete que el sistema evite pérdidas.',
  'integrity.title': 'La huella',
  'integrity.text':
    'La huella al pie de cada página es el SHA-256 del contenido de este documento, adjunto al PDF como record.json. Muestra que el contenido no ha cambiado. No prueba quién firmó ni cuándo, ni cubre lo añadido a mano en papel. Un documento emitido de nuevo con otro contenido solo se detecta frente a la copia de la otra parte, por lo que cada parte debe guardar este archivo.',
  'integrity.undrawn':
    'La marca \ufffd sustituye a un carácter que falta en las fuentes de este documento. El texto está completo en record.json.',

  'signing.title': 'Firmas',
  'signing.declaration':
    'Quienes firman han leído esta acta y confirman que recoge lo instalado, lo comprobado y lo que queda pendiente.',
  'signing.received':
    'La firma del cliente solo confirma la recepción de este informe.',
  'signing.customer': 'Por el cliente',
  'signing.technician': 'Por el instalador',
  'signing.name': 'Nombre:',
  'signing.screen': 'Firmado en pantalla',
  'signing.paper': 'Firma y fecha',
  'signing.absent': 'No estuvo presente',
  'signing.declined': 'Rehusó firmar',
  'signing.unsigned': 'Sin firmar',

  'verdict.good': 'Buena',
  'verdict.fair': 'Regular',
  'verdict.poor': 'Mala',
  'verdict.noAnswer': 'El router no respondió',
  'verdict.cabled': 'Cableado',
  'verdict.notMeasured': 'Sin medir',
  'verdict.leftOut': 'Excluido',
  'figure.download': 'Bajada',
  'figure.upload': 'Subida',
  'figure.latency': 'Latencia',
  'figure.jitter': 'Jitter',
  'figure.loss': 'Pérdida',
  'figure.signal': 'Señal',
  'figure.channel': 'Canal',
  'figure.linkRate': 'Velocidad',
  'figure.score': 'Puntuación',
  'reading.missing': 'Sin medir: {list}',
  'reading.blank':
    'Un guion marca lo que no se midió o no se puntuó. La puntuación es un intervalo cuando no se midió la señal.',
  'reading.probes': 'Sondeos',
  'reading.answers': 'enviados: {sent}, respondidos: {answered}',

  'line.notMeasured': 'La línea de internet no se midió.',
  'line.isp': 'Proveedor',
  'line.source': 'Origen',
  'line.tested': 'Prueba de velocidad desde el teléfono del técnico.',
  'line.enteredByHand':
    'Las cifras de la línea se introdujeron a mano; la aplicación no las midió.',
  'line.overMobileData':
    'La prueba se hizo con datos móviles, así que no dice nada de la línea del sitio.',
  'upload.cameras':
    'Cámaras ({count}): flujos principal y secundario, más un margen del {headroom}',
  'upload.viewers': 'Espectadores remotos ({count})',
  'upload.required': 'Necesaria',
  'upload.measured': 'Subida de la línea',
  'upload.usable': 'Utilizable: el {share} de la línea',
  'upload.offSite':
    'Se graba fuera del sitio, así que los flujos de todas las cámaras usan la línea. Cada espectador remoto recibe un flujo secundario.',
  'upload.onSite':
    'Se graba en el sitio, así que solo los espectadores remotos usan la línea. Cada uno recibe un flujo principal.',

  'conclusion.upload.pass':
    'La línea es suficiente: se necesitan {required} y hay {usable} utilizables.',
  'conclusion.upload.fail':
    'La línea no es suficiente: se necesitan {required} y hay {usable} utilizables. Hace falta más subida o menor tasa de bits.',
  'conclusion.upload.notMeasured':
    'Se necesita una subida de {required}. La línea no se midió, así que no se valora.',
  'conclusion.good': 'Puntos con buen enlace Wi-Fi: {list}.',
  'conclusion.fair':
    'Puntos con enlace regular, donde el vídeo puede cortarse a ratos: {list}.',
  'conclusion.poor':
    'Puntos con enlace malo, que necesitan cable o un punto de acceso más cercano: {list}.',
  'conclusion.noAnswer':
    'Puntos donde el router no respondió, cuyo enlace no se valora: {list}.',
  'conclusion.notMeasured': 'Puntos sin medir: {list}.',
  'conclusion.cabled': 'Puntos cableados, sin valoración de Wi-Fi: {list}.',
  'conclusion.range':
    'Puntos donde no se midió la señal, cuyo enlace puede ser peor que su nota: {list}.',
  'thresholds.score':
    'Un enlace parte de 100. Pierde 1 por cada {latencyStep} de latencia sobre {latency}, {pointsPerJitterMs} por cada milisegundo de jitter sobre {jitter} y {pointsPerLossPct} por cada uno por ciento de pérdida de paquetes.',
  'thresholds.signal':
    'Cada decibelio de señal por debajo de {floor} resta {pointsPerDb}, hasta un máximo de {signalPoints}. Si el teléfono no da la señal, como en iOS, la puntuación es un intervalo que baja {signalPoints} y se valora por su extremo superior.',
  'thresholds.grades':
    'La conexión es Buena desde {goodFrom}, Regular desde {fairFrom} y Mala por debajo.',
  'thresholds.upload':
    'La línea es suficiente si la subida necesaria no pasa del {usable} de la subida de la línea. Las cifras se comparan antes de redondearlas.',
  'thresholds.sources':
    'Estos umbrales son propios de la aplicación. Ninguna norma los fija; {floor} sigue la práctica habitual para vídeo por Wi-Fi.',
  'method.probes':
    'Cada punto se mide desde un teléfono situado allí. Un sondeo es una negociación TCP cronometrada con el router; un rechazo cuenta como respuesta. Un sondeo sin respuesta se abandona antes de su reenvío, en menos de un segundo, y cuenta como perdido.',
  'method.jitter':
    'La latencia es el tiempo medio de ida y vuelta. El jitter es la diferencia absoluta media entre tiempos consecutivos. La pérdida no puede darse con más precisión que un sondeo.',
  'method.line':
    'La prueba de velocidad va del teléfono a un solo servidor, así que el Wi-Fi y ese servidor pueden limitarla. Su latencia, jitter y pérdida salen de sondeos del mismo tipo a ese servidor.',
  'method.upload':
    'La subida necesaria se calcula con las tasas de bits previstas. La de una cámara real varía con la escena y la luz.',
  'method.limits':
    'Cada lectura vale solo para su momento, y la antena de un teléfono no es la de una cámara. Este informe no garantiza el rendimiento ni certifica según ninguna norma.',
};
