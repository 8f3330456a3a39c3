// Model-written; not yet reviewed by a native speaker.
import type {Catalogue} from './en';

export const es: Catalogue = {
  'acceptance.against.defects': 'Defectos pendientes: {count, number}',
  'acceptance.against.failed': 'Comprobaciones no conformes: {count, number}',
  'acceptance.against.open': 'Puntos pendientes: {count, number}',
  'acceptance.against.title': 'Quizá encaje mejor «Aceptado con reservas»',
  'acceptance.check.clock': 'La fecha y la hora son correctas',
  'acceptance.check.night': 'Imagen nocturna',
  'acceptance.check.passwords': 'Contraseñas entregadas',
  'acceptance.check.playback': 'Las grabaciones se reproducen',
  'acceptance.check.recording': 'Grabación',
  'acceptance.check.remoteView': 'La vista remota funciona',
  'acceptance.check.training': 'Formación al cliente',
  'acceptance.check.view': 'Encuadre',
  'acceptance.checksHint':
    'Sin resultado, el acta dice «Sin comprobar». Toque de nuevo un resultado para borrarlo.',
  'acceptance.decision': 'Decisión del cliente',
  'acceptance.decision.clear': 'Borrar el resultado',
  'acceptance.defect.add': 'Añadir defecto',
  'acceptance.defect.delete': '¿Eliminar este defecto?',
  'acceptance.defect.description': 'Qué falla',
  'acceptance.defect.due': 'Vence el {day}',
  'acceptance.defect.dueDate': 'Fecha límite',
  'acceptance.defect.general':
    'Afecta a todo el sistema. Para asociar un defecto a una cámara, añádalo desde su punto.',
  'acceptance.defect.position': 'Punto: {position}',
  'acceptance.defect.title': 'Defecto',
  'acceptance.defects': 'Defectos',
  'acceptance.guarantee': 'Garantía',
  'acceptance.guaranteeStart': 'Inicio de la garantía',
  'acceptance.outcome': 'Resultado',
  'acceptance.outcome.accepted': 'Aceptado',
  'acceptance.outcome.notAccepted': 'No aceptado',
  'acceptance.outcome.withReservations': 'Aceptado con reservas',
  'acceptance.result.fail': 'No conforme',
  'acceptance.result.notApplicable': 'No aplica',
  'acceptance.result.pass': 'Conforme',
  'acceptance.systemChecks': 'Comprobaciones del sistema',
  'acceptance.title': 'Comprobaciones y resultado',
  'ads.banner': 'Anuncio · Camera Survey es gratis.',
  'ads.choose.text': 'Elija qué recibe a cambio.',
  'ads.choose.title': 'Vea un vídeo corto',
  'ads.failed.text':
    'No ha obtenido nada. Puede volver a intentarlo cuando quiera.',
  'ads.failed.title': 'El vídeo no terminó',
  'ads.hide': 'Ocultar',
  'ads.reward.adFree': '{minutes} minutos sin anuncios',
  'ads.reward.cleanExport': 'Un PDF sin marca de agua',
  'app.back': 'Atrás',
  'app.crash.text': 'Todo lo que guardó sigue en el teléfono.',
  'app.crash.title': 'Esta pantalla ha fallado',
  'app.tab.jobs': 'Trabajos',
  'app.tab.scanner': 'Escáner',
  'app.tab.settings': 'Ajustes',
  'app.tab.tools': 'Utilidades',
  'changeNetwork.after': 'Después',
  'changeNetwork.backToForm': 'Volver al formulario',
  'changeNetwork.before': 'Antes',
  'changeNetwork.checking':
    'Enviado, aún sin confirmar. Buscando el dispositivo…',
  'changeNetwork.close': 'Cerrar',
  'changeNetwork.code': 'Código del dispositivo: {code}',
  'changeNetwork.confirm': 'Confirmar',
  'changeNetwork.dhcpGoesOff':
    'DHCP quedará desactivado, así que el dispositivo conservará esta dirección hasta que alguien la cambie.',
  'changeNetwork.dhcpUnknown':
    'El dispositivo no indicó si DHCP está activado. Compruebe en su interfaz web que está desactivado.',
  'changeNetwork.done': 'Listo',
  'changeNetwork.hiddenPort':
    'El escaneo no muestra el puerto TCP de este dispositivo. Tras el próximo escaneo, solo podrá cambiarse desde su interfaz web.',
  'changeNetwork.ip.hint':
    'Elija una que el router no reparta. Solo se compara con los dispositivos del escaneo.',
  'changeNetwork.kept': 'Sin cambios',
  'changeNetwork.leavesSubnet':
    'La nueva dirección queda fuera de la subred del teléfono ({subnet}). Puede que el teléfono ya no llegue al dispositivo ni pueda deshacerlo.',
  'changeNetwork.login': 'Credenciales del dispositivo',
  'changeNetwork.lookAgain': 'Buscar de nuevo',
  'changeNetwork.now': 'Ahora',
  'changeNetwork.off': 'Desactivado',
  'changeNetwork.on': 'Activado',
  'changeNetwork.onlyXiongmai':
    'Este dispositivo no se encontró por DHIP, así que solo se puede cambiar aquí si lleva firmware de Xiongmai. Se sabrá tras confirmar.',
  'changeNetwork.openWeb': 'Abrir la interfaz web',
  'changeNetwork.password.hint':
    'Se envía una vez, tras confirmar. Las contraseñas erróneas pueden bloquear el dispositivo 30 minutos.',
  'changeNetwork.password.refused':
    'El dispositivo rechazó estas credenciales. Escríbalas de nuevo antes de otro intento.',
  'changeNetwork.port.hint': 'Déjelo vacío para conservar el del dispositivo.',
  'changeNetwork.problem.broadcast':
    'Es la dirección de difusión de la subred.',
  'changeNetwork.problem.brokenMask':
    'Los unos de una máscara van seguidos. La habitual es {example}.',
  'changeNetwork.problem.gateway': 'Es la dirección de la puerta de enlace.',
  'changeNetwork.problem.maskSize':
    'Esta máscara no forma una subred útil. La habitual es {example}.',
  'changeNetwork.problem.network': 'Es la dirección de red de la subred.',
  'changeNetwork.problem.outsideSubnet':
    'La puerta de enlace debe estar en la subred de la nueva dirección.',
  'changeNetwork.problem.phone': 'Es la dirección del propio teléfono.',
  'changeNetwork.problem.portInUse':
    'Otro servicio del dispositivo usa este puerto. Elija otro.',
  'changeNetwork.problem.reserved':
    'Esta dirección está reservada y no se puede dar a un dispositivo.',
  'changeNetwork.problem.taken':
    'Otro dispositivo del escaneo tiene esta dirección.',
  'changeNetwork.review': 'Revisar',
  'changeNetwork.rightDevice': 'Es el dispositivo correcto',
  'changeNetwork.sending': 'Enviando al dispositivo…',
  'changeNetwork.setting.dhcp': 'DHCP',
  'changeNetwork.setting.gateway': 'Puerta de enlace',
  'changeNetwork.setting.httpPort': 'Puerto HTTP',
  'changeNetwork.setting.ip': 'Dirección IP',
  'changeNetwork.setting.mask': 'Máscara de subred',
  'changeNetwork.setting.tcpPort': 'Puerto TCP',
  'changeNetwork.sharedIp':
    'Otro dispositivo también tiene {ip} y puede responder en lugar de este. En ese caso no se cambia nada: desconecte el otro y vuelva a intentarlo.',
  'changeNetwork.staysOnSubnet':
    'La nueva dirección está en la subred del teléfono.',
  'changeNetwork.stillShared': 'Otro dispositivo también responde en {ip}.',
  'changeNetwork.stop': 'Detener',
  'changeNetwork.stop.busy': 'Este usuario ya tiene una sesión abierta',
  'changeNetwork.stop.ignored': 'El dispositivo conservó un valor anterior',
  'changeNetwork.stop.locked': 'La cuenta está bloqueada',
  'changeNetwork.stop.loginRefused': 'Se rechazó el acceso',
  'changeNetwork.stop.noPermission': 'Este usuario no puede cambiar la red',
  'changeNetwork.stop.notActivated': 'El dispositivo no está activado',
  'changeNetwork.stop.notOnWifi': 'Sin Wi-Fi',
  'changeNetwork.stop.otherDevice': 'Respondió otro dispositivo',
  'changeNetwork.stop.otherMake': 'Esta marca no se configura aquí',
  'changeNetwork.stop.outOfReach': 'El dispositivo está fuera de alcance',
  'changeNetwork.stop.portClosed': 'DVRIP no está disponible',
  'changeNetwork.stop.portInUse': 'El puerto está en uso',
  'changeNetwork.stop.refused': 'El dispositivo rechazó la petición',
  'changeNetwork.stop.timeout': 'El dispositivo no respondió',
  'changeNetwork.stop.unidentified': '¿Es el dispositivo correcto?',
  'changeNetwork.stop.unsupported': 'Este firmware no es compatible',
  'changeNetwork.stop.wrongPassword': 'Usuario o contraseña incorrectos',
  'changeNetwork.stopText.busy':
    'Cierre otros programas que usen esta cuenta y vuelva a intentarlo.',
  'changeNetwork.stopText.ignored':
    'No se envió nada después de ese ajuste. Pruebe otro valor o use su interfaz web.',
  'changeNetwork.stopText.locked':
    'Hubo demasiadas contraseñas erróneas. Espere 30 minutos: cada intento puede alargar el bloqueo.',
  'changeNetwork.stopText.loginRefused':
    'El dispositivo no dio un motivo conocido. Pruebe las credenciales en su interfaz web.',
  'changeNetwork.stopText.noPermission': 'Use una cuenta de administrador.',
  'changeNetwork.stopText.notActivated':
    'Aún no tiene contraseña. Póngale una en su interfaz web y vuelva a escanear.',
  'changeNetwork.stopText.notOnWifi':
    'Conéctese al mismo Wi-Fi que los equipos.',
  'changeNetwork.stopText.otherDevice':
    'El equipo en {ip} tiene la MAC {detail} y no es el que usted eligió. Desconéctelo o vuelva a escanear.',
  'changeNetwork.stopText.otherMake':
    'Los dispositivos encontrados por SADP no admiten DVRIP. Cambie la dirección en su interfaz web.',
  'changeNetwork.stopText.outOfReach':
    'El teléfono no puede conectar con {ip}. Si está en otra subred, dé al teléfono una dirección fija de esa subred en sus ajustes de Wi-Fi y vuelva a escanear.',
  'changeNetwork.stopText.portClosed':
    'El puerto TCP {detail} está cerrado, así que no se envió la contraseña. Use la interfaz web del dispositivo.',
  'changeNetwork.stopText.portInUse':
    'Otro servicio del dispositivo usa el puerto {detail}. Elija otro.',
  'changeNetwork.stopText.refused':
    'Algunos firmwares solo aceptan puertos nuevos desde 1025. Pruebe otros valores o use su interfaz web.',
  'changeNetwork.stopText.timeout':
    'La conexión se cerró o pasaron 10 segundos. Revise la alimentación y el cable del dispositivo.',
  'changeNetwork.stopText.unidentified':
    'El escaneo no dio una MAC segura. El equipo en {ip} tiene {detail}. Compárela con la etiqueta antes de seguir.',
  'changeNetwork.stopText.unsupported':
    'El dispositivo respondió de una forma que la aplicación no entiende. Use su interfaz web.',
  'changeNetwork.stopText.wrongPassword':
    'Se probó una vez. Unos pocos fallos más pueden bloquear el dispositivo 30 minutos.',
  'changeNetwork.title': 'Ajustes de red',
  'changeNetwork.unchanged': 'No se cambió nada.',
  'changeNetwork.verdict.applied': 'Ajustes cambiados',
  'changeNetwork.verdict.notApplied': 'No aplicado',
  'changeNetwork.verdict.partlyApplied': 'Aplicado en parte',
  'changeNetwork.verdict.restartNeeded': 'Hace falta reiniciar',
  'changeNetwork.verdict.unconfirmed': 'Enviado, sin confirmar',
  'changeNetwork.verdictText.applied':
    'Si un grabador usa este dispositivo, póngale también la dirección y los puertos nuevos.',
  'changeNetwork.verdictText.notApplied':
    'El dispositivo no tiene los nuevos ajustes. La tabla muestra lo que tiene ahora.',
  'changeNetwork.verdictText.partlyApplied':
    'El dispositivo aceptó solo algunos ajustes. La tabla muestra lo que tiene ahora.',
  'changeNetwork.verdictText.restartNeeded':
    'Algunos ajustes solo se aplican tras reiniciar. Apague y encienda el dispositivo y vuelva a escanear.',
  'changeNetwork.verdictText.unconfirmed':
    'El dispositivo no ha mostrado los nuevos ajustes. Puede estar reiniciándose o en una subred a la que el teléfono no llega. Dé por ocupadas la dirección antigua y la nueva.',
  'changeNetwork.wanted': 'Deseado',
  'common.cancel': 'Cancelar',
  'common.delete': 'Eliminar',
  'common.edit': 'Editar',
  'common.notSaved.text':
    'El teléfono no pudo guardar este cambio. Libere espacio y vuelva a intentarlo. Lo guardado antes sigue intacto.',
  'common.notSaved.title': 'No se ha guardado',
  'common.ok': 'Aceptar',
  'common.openSettings': 'Abrir los ajustes del teléfono',
  'common.retry': 'Reintentar',
  'common.save': 'Guardar',
  'common.unknown': 'Desconocido',
  'company.address': 'Dirección',
  'company.email': 'Correo electrónico',
  'company.email.wrong':
    'Escriba una dirección de correo, por ejemplo {example}.',
  'company.intro':
    'Se imprimen en la cabecera de cada informe que emita a partir de ahora.',
  'company.logo': 'Logotipo',
  'company.logo.choose': 'Elegir logotipo',
  'company.logo.remove': 'Quitar logotipo',
  'company.name': 'Nombre de la empresa',
  'company.phone': 'Teléfono',
  'company.title': 'Empresa',
  'date.choose': 'Elegir fecha',
  'date.clear': 'Borrar',
  'device.advertisedHost': 'Dirección anunciada',
  'device.changeNetwork': 'Cambiar los ajustes de red',
  'device.copied': 'Copiado',
  'device.copy': 'Copiar',
  'device.endpoint': 'Identificador ONVIF',
  'device.identity': 'Identidad',
  'device.inferred':
    'La MAC se dedujo del identificador ONVIF. Compárela con la etiqueta.',
  'device.network': 'Red',
  'device.portCheck': 'Comprobar puertos',
  'device.rescan': 'Volver a buscar este dispositivo',
  'device.rescan.found': 'El dispositivo respondió en {ip}.',
  'device.rescan.silent':
    'El dispositivo no respondió. Revise la alimentación y el cable. Estos datos son anteriores.',
  'device.signIn': 'Iniciar sesión para leer los datos',
  'device.signIn.duplicate':
    'No se pueden leer los datos mientras otro dispositivo tenga esta dirección.',
  'device.signIn.unreachable':
    'Los datos se podrán leer cuando el teléfono y el dispositivo estén en la misma subred.',
  'device.unlisted':
    'El último escaneo no mostró este dispositivo. Estos datos son anteriores.',
  'device.web': 'Abrir la interfaz web',
  'equipment.add': 'Añadir equipo',
  'equipment.delete': '¿Quitarlo de la lista?',
  'equipment.empty.text':
    'Añada el grabador, sus discos y los conmutadores para que figuren en el acta.',
  'equipment.empty.title': 'No hay equipos en la lista',
  'equipment.form': 'Equipo',
  'equipment.kind': 'Tipo',
  'equipment.notes': 'Notas',
  'equipment.question': '¿Guardar este equipo?',
  'equipment.saveAnyway': 'Guardar de todos modos',
  'equipment.title': 'Otros equipos',
  'forms.discard.confirm': 'Descartar',
  'forms.discard.keep': 'Seguir editando',
  'forms.discard.title': '¿Descartar los cambios?',
  'forms.notIp': 'Introduzca cuatro números de 0 a 255, por ejemplo {example}.',
  'forms.notMac':
    'Introduzca los 12 dígitos hexadecimales de una dirección MAC, por ejemplo {example}.',
  'forms.notNumber': 'Introduzca un número.',
  'forms.notWhole': 'Introduzca un número entero.',
  'forms.outOfRange': 'Introduzca un valor entre {min} y {max}.',
  'forms.required': 'Este campo es obligatorio.',
  'forms.tooLong': 'Use {max, number} caracteres como máximo.',
  'handover.check.at': 'Última comprobación: {at}',
  'handover.check.noneSeen.keep': 'Conservar los anteriores',
  'handover.check.noneSeen.record': 'Registrarlo',
  'handover.check.noneSeen.text':
    'La última vez se vieron algunos. ¿Está el teléfono en el Wi-Fi del sitio? Registrar esto sustituye los resultados anteriores.',
  'handover.check.noneSeen.title': 'No respondió ningún dispositivo vinculado',
  'handover.check.notRecorded':
    'El escaneo no se completó, así que no se registró nada.',
  'handover.check.start': 'Comprobar en la red',
  'handover.check.stop': 'Detener',
  'handover.checked': 'Comprobado: {done, number} de {total, number}',
  'handover.empty.text':
    'Vuelva y añada un punto por cámara. Después vincule aquí los dispositivos instalados.',
  'handover.empty.title': 'Aún no hay puntos',
  'handover.equipmentCount': 'En la lista: {count, number}',
  'handover.equipmentHint': 'Grabador, discos, conmutadores',
  'handover.noOutcome': 'Aún sin resultado',
  'handover.positions': 'Puntos',
  'handover.progress': 'Puntos resueltos: {done, number} de {total, number}',
  'handover.reports': 'Informes',
  'handover.status.installed': 'Instalado',
  'handover.status.leftOut': 'Excluido',
  'handover.status.open': 'Pendiente',
  'handover.title': 'Entrega',
  'handover.type': 'Escribir',
  'houseClip.left': 'Su recompensa llega en {seconds} s',
  'houseClip.slide.file-protect': 'Salga del sitio con el acta firmada.',
  'houseClip.slide.qrcode':
    'Escanee cada etiqueta y aparece el punto siguiente.',
  'houseClip.slide.wifi':
    'Un solo escaneo encuentra cámaras de cualquier marca.',
  'houseClip.title': 'Anuncio',
  'issuedRecord.by.save': 'Guardar',
  'issuedRecord.by.share': 'Compartir',
  'issuedRecord.exporting': 'Preparando la copia',
  'issuedRecord.remove': 'Quitarla',
  'issuedRecord.shared': 'Última exportación: {time}.',
  'issuedRecord.useCredit':
    'Sin marca de agua ({count, plural, one {queda #} other {quedan #}})',
  'issuedRecord.watermarked': 'Las copias llevan marca de agua.',
  'jobEditor.address': 'Dirección',
  'jobEditor.cameraModel': 'Modelo de cámara',
  'jobEditor.cameraModel.hint': 'Cada punto puede llevar otro distinto.',
  'jobEditor.customer': 'Cliente',
  'jobEditor.headroomPct.hint':
    'Extra para escenas con movimiento, lluvia y ruido nocturno.',
  'jobEditor.method.cloud': 'Nube',
  'jobEditor.method.dvr': 'DVR',
  'jobEditor.method.nvr': 'NVR',
  'jobEditor.method.sdCard': 'Tarjeta SD',
  'jobEditor.phone': 'Teléfono',
  'jobEditor.profile': 'Perfil de tasa de bits',
  'jobEditor.profile.headroomPct': 'Margen de escena (%)',
  'jobEditor.profile.mainKbps': 'Flujo principal (kbps)',
  'jobEditor.profile.remoteViewers': 'Espectadores remotos',
  'jobEditor.profile.subKbps': 'Flujo secundario (kbps)',
  'jobEditor.recordingMethod': 'Método de grabación',
  'jobEditor.remoteViewers.hint':
    'Personas que miran a la vez desde fuera del sitio.',
  'jobEditor.system': 'Sistema previsto',
  'jobEditor.technician': 'Técnico',
  'jobEditor.title.edit': 'Editar trabajo',
  'jobEditor.title.new': 'Nuevo trabajo',
  'jobs.delete.failed.text':
    'Reinicie la aplicación. Si el trabajo sigue en la lista, elimínelo de nuevo.',
  'jobs.delete.failed.title': 'No se eliminó todo',
  'jobs.delete.issued': 'También se borran estos documentos emitidos:',
  'jobs.delete.onlyCopy': 'Nunca compartido: es la única copia',
  'jobs.delete.text':
    'Sus puntos, fotos, mediciones e informes se borran de este teléfono. No se puede deshacer.',
  'jobs.delete.title': '¿Eliminar «{customer}»?',
  'jobs.delete.unknown':
    'No se puede leer, así que podría contener actas firmadas.',
  'jobs.empty.text':
    'Un trabajo abarca un sitio: sus puntos de cámara, mediciones, entrega e informes.',
  'jobs.empty.title': 'Cree su primer trabajo',
  'jobs.failed':
    'El teléfono no pudo leer sus trabajos. No se ha cambiado nada.',
  'jobs.loading': 'Leyendo sus trabajos…',
  'jobs.new': 'Nuevo trabajo',
  'jobs.noMatch':
    'Ningún trabajo coincide. Revise el texto o borre la búsqueda.',
  'jobs.problem.damaged': 'Dañado',
  'jobs.problem.newer': 'Requiere una versión más reciente',
  'jobs.problem.unreadable': 'No se pudo leer',
  'jobs.search': 'Buscar por cliente o dirección',
  'jobs.status.draft': 'Borrador',
  'jobs.status.installed': 'Instalado',
  'jobs.status.surveyed': 'Estudiado',
  'jobs.title': 'Trabajos',
  'jobs.unnamed': 'Trabajo {code}',
  'labels.aim':
    'Apunte la cámara al código QR o al código de barras del número de serie.',
  'labels.camera.denied':
    'La aplicación no tiene permiso para usar la cámara. Escriba el número de serie o conceda el permiso en los ajustes del teléfono.',
  'labels.camera.unavailable':
    'La cámara no está disponible. Escriba el número de serie.',
  'labels.doubt.checkDigit':
    'Estas cifras podrían ser un código de producto, común a todas las unidades del modelo. Compárelas con el número de serie del dispositivo.',
  'labels.doubt.confirm': 'Usar este número',
  'labels.doubt.macAddress':
    'Podría ser la dirección MAC. Compárelo con el número de serie del dispositivo.',
  'labels.doubt.materialCode':
    'Nueve cifras pueden ser el código de material de la caja, común a todas las unidades del modelo. Compárelo con el número de serie del dispositivo.',
  'labels.doubt.short':
    'Es corto para un número de serie. Asegúrese de que no es el código de verificación ni una contraseña.',
  'labels.doubt.title': '¿Es este el número de serie?',
  'labels.refused.appLink':
    'Es un enlace a una aplicación o página web. Use el código marcado SN.',
  'labels.refused.cloudId':
    'Es un ID de nube. Da acceso remoto a la cámara, por lo que no se guarda. Vincule el dispositivo desde la red o por su dirección MAC.',
  'labels.refused.macAddress':
    'Es una dirección MAC. Use el código marcado SN.',
  'labels.refused.productBarcode':
    'Ese código identifica el producto, no esta unidad. Use el código marcado SN.',
  'labels.refused.registerCode':
    'Es un código de registro en la nube. Asocia el dispositivo a una cuenta, por lo que no se guarda. Use el código marcado SN.',
  'labels.refused.secret':
    'Parece contener un código de verificación, que es una contraseña y no se guarda. Use solo el número de serie.',
  'labels.refused.severalLabels':
    'Hay más de un número de serie a la vista. Acérquese o tape los demás.',
  'labels.refused.unrecognised':
    'No se encontró un número de serie. Use las letras y cifras marcadas SN en la etiqueta.',
  'labels.title': 'Escanear etiqueta',
  'labels.torch': 'Linterna',
  'labels.typeInstead': 'Escribir el n.º de serie',
  'line.byHand': 'Introducido a mano',
  'line.changeServer': 'Cambiar el servidor',
  'line.download': 'Bajada',
  'line.form.downMbps': 'Bajada (Mbps)',
  'line.form.intro':
    'Los informes marcarán estos valores como introducidos a mano.',
  'line.form.jitterMs': 'Jitter (ms)',
  'line.form.latencyMs': 'Latencia (ms)',
  'line.form.lossPct': 'Pérdida de paquetes (%)',
  'line.form.replaces': 'Al guardar se sustituye la medición del {at}.',
  'line.form.title': 'Línea',
  'line.form.upMbps': 'Subida (Mbps)',
  'line.intro':
    'Sitúese cerca del router, en el Wi-Fi del sitio. La prueba ocupa la línea unos 25 segundos.',
  'line.isp': 'Proveedor',
  'line.last': 'Última medición',
  'line.noServer':
    'Indique la dirección de un servidor LibreSpeed, o haga otra prueba de velocidad y escriba sus valores.',
  'line.onMobile.text':
    'Ahora la prueba mide la red móvil, no la línea del sitio, y puede gastar varios cientos de megabytes.',
  'line.onMobile.title': 'El teléfono usa datos móviles',
  'line.overMobile': 'Medido con datos móviles',
  'line.setServer': 'Indicar un servidor',
  'line.stage.download': 'Midiendo la bajada…',
  'line.stage.latency': 'Midiendo la latencia…',
  'line.stage.upload': 'Midiendo la subida…',
  'line.start': 'Iniciar prueba',
  'line.title': 'Medición del sitio',
  'line.type': 'Escribir los valores',
  'line.upload': 'Subida',
  'link.answered': 'Respondidos',
  'link.channel': 'Canal',
  'link.comma': ',',
  'link.finding': 'Buscando el router…',
  'link.hold': 'Mantenga el teléfono quieto donde irá la cámara.',
  'link.iosNotice':
    'El iPhone y el iPad no muestran a las aplicaciones la señal Wi-Fi, el canal, la velocidad de enlace ni las redes cercanas. La puntuación se basa en latencia, jitter y pérdida, por lo que es un intervalo. La puntuación completa requiere Android.',
  'link.item.channel': 'canal',
  'link.item.linkRate': 'velocidad de enlace',
  'link.item.signal': 'señal',
  'link.linkRate': 'Velocidad de enlace',
  'link.missing': 'Sin medir: {items}',
  'link.noAnswer':
    'No hay puntuación. O aquí no hay enlace, o el router ignora los sondeos. Mida junto al router para saberlo.',
  'link.outOf': '{score} de 100',
  'link.probing': 'Sondeo {done} de {total}',
  'link.score': 'Puntuación',
  'link.sent': 'Sondeos enviados',
  'link.signal': 'Señal',
  'link.stopped': 'Detenido. No se guardó nada.',
  'link.title': 'Medición del enlace',
  'link.verdict.cabled': 'Cableado',
  'link.verdict.fair': 'Regular',
  'link.verdict.good': 'Buena',
  'link.verdict.noAnswer': 'El router no respondió',
  'link.verdict.notMeasured': 'Sin medir',
  'link.verdict.poor': 'Mala',
  'linking.done': 'Listo',
  'linking.finished': 'No quedan puntos pendientes',
  'linking.link': 'Vincular',
  'linking.linkAnyway': 'Vincular de todos modos',
  'linking.linked': 'Vinculado: {position}',
  'linking.method.label': 'Etiqueta',
  'linking.method.scan': 'Red',
  'linking.method.typed': 'Escribir',
  'linking.planned': 'Previsto: {model}',
  'linking.question': '¿Vincular a {position}?',
  'linking.remaining':
    '{count, plural, one {# punto pendiente} other {# puntos pendientes}}',
  'linking.skip': 'Saltar',
  'linking.title': 'Vincular',
  'linking.undo': 'Deshacer',
  'measuring.again': 'Medir de nuevo',
  'measuring.at': 'Fecha y hora',
  'measuring.done': 'Listo',
  'measuring.fault.backgrounded':
    'La aplicación pasó a segundo plano, lo que altera los tiempos. Manténgala abierta e inténtelo de nuevo.',
  'measuring.fault.denied':
    'El teléfono no deja que la aplicación acceda a esta red. Permita el acceso a la red local en sus ajustes y desactive cualquier VPN.',
  'measuring.fault.failed':
    'La conexión falló. Revise la dirección y si este Wi-Fi tiene página de acceso, e inténtelo de nuevo.',
  'measuring.fault.needsHttps':
    'Este teléfono no permite HTTP sin cifrar con ese servidor. Use su dirección https.',
  'measuring.fault.networkChanged':
    'El teléfono perdió la red o cambió de red durante la prueba. Inténtelo de nuevo.',
  'measuring.fault.noGateway':
    'Este Wi-Fi no dio al teléfono la dirección de un router. Revise su DHCP o los ajustes IP del teléfono.',
  'measuring.fault.noPublicAddress':
    'El router indica que no tiene dirección pública. Está sin conexión, o detrás de otro router o de la dirección compartida del proveedor, donde no basta con redirigir puertos en él.',
  'measuring.fault.noServer': 'No hay servidor de prueba de velocidad',
  'measuring.fault.notOnWifi':
    'Conéctese al Wi-Fi del sitio e inténtelo de nuevo.',
  'measuring.fault.notSpeedTest':
    'Respondió algo que no es un servidor de prueba de velocidad. Si este Wi-Fi tiene página de acceso, inicie sesión primero. Si no, revise la dirección del servidor.',
  'measuring.fault.offline':
    'El teléfono no tiene conexión. Conéctelo e inténtelo de nuevo.',
  'measuring.fault.refused':
    'El servidor rechazó la prueba. Revise su dirección o inténtelo más tarde.',
  'measuring.fault.routerSilent':
    'El router no dio su IP WAN. Inténtelo de nuevo o escriba la dirección de su página de estado.',
  'measuring.fault.routerUnreachable':
    'El teléfono no llega al router. Desactive cualquier VPN, vuelva a conectarse al Wi-Fi y reinténtelo.',
  'measuring.fault.scanStarted':
    'Se inició un escaneo, lo que altera los tiempos. Inténtelo de nuevo cuando termine.',
  'measuring.fault.serverOnSite':
    'El servidor está en esta misma red, así que no puede medir la línea de internet. Use uno fuera del sitio.',
  'measuring.fault.timeout':
    'El servidor no respondió a tiempo. Revise la conexión a internet e inténtelo de nuevo.',
  'measuring.fault.unknownHost':
    'No se encontró ese nombre de host. Revise cómo está escrito y la conexión a internet.',
  'measuring.fault.unreachable':
    'No se llega a ese host desde esta red. Revise la dirección e inténtelo de nuevo.',
  'measuring.fault.uploadRefused':
    'El servidor rechazó la subida por su tamaño. Su propietario debe permitir peticiones de 8 MB.',
  'measuring.jitter': 'Jitter',
  'measuring.latency': 'Latencia',
  'measuring.loss': 'Pérdida de paquetes',
  'measuring.notMeasured': 'Sin medir',
  'measuring.notSaved': 'Esta medición aún no está guardada.',
  'measuring.nothingSaved': 'No se guardó nada',
  'measuring.saved': 'Guardado en el trabajo.',
  'overview.addPoint': 'Añadir punto',
  'overview.delete.defects': 'Sus defectos quedan en el trabajo, sin punto.',
  'overview.delete.device': 'El vínculo con el dispositivo instalado {device}',
  'overview.delete.photos': 'Fotos: {count}',
  'overview.delete.readings': 'Mediciones del enlace: {count}',
  'overview.delete.replacements': 'Dispositivos sustituidos: {count}',
  'overview.delete.text': 'No se puede deshacer.',
  'overview.delete.title': '¿Eliminar «{name}»?',
  'overview.delete.with': 'También se borra:',
  'overview.handover': 'Entrega',
  'overview.measureSite': 'Medir el sitio',
  'overview.noPositions': 'Añada un punto por cada lugar donde irá una cámara.',
  'overview.opening': 'Abriendo el trabajo…',
  'overview.photos': '{count, plural, one {# foto} other {# fotos}}',
  'overview.positions': 'Puntos ({count})',
  'overview.problem.damaged':
    'El último guardado de este trabajo está dañado. La copia anterior puede estar intacta: solo le falta el último cambio.',
  'overview.problem.newer':
    'Una versión más reciente de la aplicación guardó este trabajo. Actualícela para abrirlo. No se ha cambiado nada.',
  'overview.problem.unreadable':
    'El teléfono no pudo leer este trabajo. No se ha cambiado nada.',
  'overview.reports': 'Informes',
  'overview.restore': 'Abrir la copia anterior',
  'overview.restore.failed.text':
    'Los archivos del trabajo no han cambiado. Si el teléfono está lleno, libere espacio y vuelva a intentarlo.',
  'overview.restore.failed.title': 'No se pudo abrir una copia anterior',
  'overview.site': 'Línea de internet',
  'overview.site.none': 'Aún sin medir. Use «Medir el sitio» cerca del router.',
  'overview.title': 'Trabajo',
  'overview.upload': 'Subida necesaria',
  'overview.upload.cloud':
    'Grabación en la nube. Cámaras: {cameras}. Espectadores remotos: {viewers}.',
  'overview.upload.fail': 'No conforme',
  'overview.upload.local':
    'La grabación queda en el sitio, así que solo cuentan los espectadores remotos: {viewers}.',
  'overview.upload.measured': 'Medida',
  'overview.upload.notMeasured': 'Sin medir',
  'overview.upload.pass': 'Conforme',
  'overview.upload.required': 'Necesaria',
  'overview.upload.usable': 'Utilizable ({percent})',
  'photos.camera.denied':
    'La aplicación no tiene permiso para usar la cámara. Concédalo en los ajustes del teléfono, o vuelva y añada una foto de la galería.',
  'photos.camera.done': 'Listo',
  'photos.camera.shutter': 'Capturar',
  'photos.camera.taken': 'Fotos hechas: {count}',
  'photos.camera.title': 'Cámara',
  'photos.camera.torch': 'Linterna',
  'photos.camera.unavailable':
    'No se pudo iniciar la cámara. Cierre cualquier otra aplicación que la use.',
  'photos.damaged': 'Dañada',
  'photos.failed.text':
    'No se pudo leer o guardar la imagen. Si el teléfono está lleno, libere espacio y vuelva a intentarlo.',
  'photos.failed.title': 'Foto no añadida',
  'photos.full.text':
    'Un trabajo admite {most, number} fotos como máximo. Elimine algunas o continúe en otro trabajo.',
  'photos.full.title': 'No caben más fotos',
  'photos.label': 'Etiqueta',
  'photos.labelHint':
    'La etiqueta de un dispositivo puede mostrar una contraseña. Abra esa foto y márquela para que no salga en los informes.',
  'photos.library.add': 'Añadir fotos ({count})',
  'photos.library.adding': 'Añadiendo la foto {number} de {total}…',
  'photos.library.denied':
    'La aplicación no tiene permiso para usar la galería. Concédalo en los ajustes del teléfono.',
  'photos.library.empty': 'No hay fotos que mostrar',
  'photos.library.emptyText':
    'Si solo permitió algunas fotos, elija más en los ajustes del teléfono.',
  'photos.library.failed': 'No se pudo leer la galería.',
  'photos.library.loading': 'Leyendo la galería…',
  'photos.library.title': 'Galería',
  'photos.phase.installed': 'Instalación',
  'photos.phase.survey': 'Estudio',
  'photos.photo': 'Foto {number}',
  'photos.pick': 'De la galería',
  'photos.take': 'Hacer foto',
  'photos.viewer.delete': 'Eliminar foto',
  'photos.viewer.deleteQuestion': '¿Eliminar esta foto?',
  'photos.viewer.export': 'Guardar en la galería',
  'photos.viewer.exportFailed':
    'No se pudo guardar la copia. Si el teléfono está lleno, libere espacio y vuelva a intentarlo.',
  'photos.viewer.exported':
    'Hay una copia en la galería del teléfono. Sus copias de seguridad pueden incluirla.',
  'photos.viewer.phase': 'Tipo de foto',
  'photos.viewer.showsLabel': 'Muestra la etiqueta de un dispositivo',
  'photos.viewer.showsLabel.hint':
    'No sale en ningún informe, ya que una etiqueta puede mostrar una contraseña.',
  'photos.viewer.title': 'Foto',
  'point.accuracy': 'Por GPS, con precisión de {distance}',
  'point.bitrate.hint': 'Déjelo vacío para usar la tasa del trabajo.',
  'point.cabled': 'Cableado',
  'point.cabled.hint': 'Una cámara cableada no recibe valoración de Wi-Fi.',
  'point.camera': 'Cámara',
  'point.coordinates': 'Latitud, longitud',
  'point.coordinates.wrong':
    'Escriba la latitud (de −90 a 90) y luego la longitud (de −180 a 180), por ejemplo {example}.',
  'point.full.text':
    'Un trabajo admite {most, number} puntos como máximo. Continúe en otro trabajo.',
  'point.full.title': 'No caben más puntos',
  'point.link': 'Enlace Wi-Fi',
  'point.locate': 'Usar GPS',
  'point.locate.denied':
    'La aplicación no tiene permiso de ubicación. Escriba o pegue las coordenadas, o concédalo en los ajustes del teléfono.',
  'point.locate.failed':
    'Sin señal GPS. Compruebe que la ubicación está activada y pruebe a cielo abierto, o escriba o pegue las coordenadas.',
  'point.location': 'Ubicación',
  'point.measure': 'Medir enlace',
  'point.name': 'Nombre',
  'point.next': 'Guardar y añadir otro',
  'point.notes': 'Notas',
  'point.numbered': 'Punto {number}',
  'point.override': 'Otro modelo de cámara',
  'point.override.hint': 'Déjelo vacío para usar la cámara del trabajo.',
  'point.photos': 'Fotos',
  'point.saved': 'Se guardó «{name}».',
  'point.title.edit': 'Punto',
  'point.title.new': 'Nuevo punto',
  'ports.allBlocked':
    'Ningún puerto respondió. El host puede estar apagado o tras un cortafuegos, o esta red puede no llegar a él.',
  'ports.common': 'Comunes',
  'ports.failed': 'No se comprobaron los puertos',
  'ports.host': 'Host',
  'ports.host.hint': 'Un nombre de host, una dirección IP o un enlace pegado.',
  'ports.host.wrong':
    'Escriba un nombre de host sin acentos o una dirección IPv4, como {example}.',
  'ports.legend':
    'Cerrado: el host rechazó la conexión. Bloqueado: no respondió en 3 segundos.',
  'ports.maybeOwnAddress':
    'Si es la dirección del propio sitio, comprobarla desde dentro no prueba nada. Apague el Wi-Fi y repita la prueba.',
  'ports.over.cellular': 'Comprobado desde este teléfono con datos móviles.',
  'ports.over.other': 'Comprobado desde este teléfono por cable o VPN.',
  'ports.over.wifi': 'Comprobado desde este teléfono por Wi-Fi.',
  'ports.ownAddress':
    'Esta es la IP WAN del propio sitio. Desde dentro, el resultado no prueba nada sobre el acceso desde internet. Apague el Wi-Fi y repita la prueba.',
  'ports.port': 'Puerto',
  'ports.ports': 'Puertos',
  'ports.ports.backwards':
    '«{part}» está al revés. Ponga primero el puerto menor.',
  'ports.ports.empty': 'Escriba un puerto o elija un grupo predefinido.',
  'ports.ports.hint': 'Por ejemplo, {example}. Hasta {max} puertos TCP.',
  'ports.ports.notPort':
    '«{part}» no es un puerto ni un intervalo de 1 a 65535.',
  'ports.ports.tooMany': 'Compruebe como máximo {max} puertos cada vez.',
  'ports.presets': 'Predefinidos',
  'ports.progress': 'Comprobados {done} de {total}',
  'ports.run': 'Comprobar',
  'ports.state': 'Estado',
  'ports.state.blocked': 'Bloqueado',
  'ports.state.closed': 'Cerrado',
  'ports.state.open': 'Abierto',
  'ports.time': 'Tiempo',
  'ports.title': 'Comprobador de puertos',
  'ports.useWanIp': 'Usar mi IP WAN',
  'ports.wanIp.carrierGrade':
    'La dirección WAN del router, {address}, es de CGNAT: el proveedor comparte una dirección pública entre sus clientes. La redirección no funcionará hasta que dé al sitio una propia.',
  'ports.wanIp.failed': 'No se obtuvo la IP WAN',
  'ports.wanIp.private':
    'La dirección WAN del router, {address}, es privada: hay otro router delante. Redirija los puertos también en ese, o póngalo en modo puente.',
  'positionHandover.checks': 'Comprobaciones',
  'positionHandover.device': 'Dispositivo instalado',
  'positionHandover.leaveOut': 'Excluir',
  'positionHandover.leaveOut.intro':
    'El acta indica este punto como no instalado, con el motivo.',
  'positionHandover.leaveOut.title': 'Excluir',
  'positionHandover.leaveOut.undo': 'Volver a incluirlo',
  'positionHandover.linkedAt': 'Vinculado',
  'positionHandover.next': 'Siguiente',
  'positionHandover.open': 'Aún no hay ningún dispositivo vinculado.',
  'positionHandover.photos': 'Fotos de la instalación',
  'positionHandover.planned': 'Modelo previsto',
  'positionHandover.reason': 'Motivo',
  'positionHandover.replace': 'Sustituir',
  'positionHandover.replace.intro':
    'El acta conserva el dispositivo anterior con la fecha de hoy y el motivo. Se borran sus comprobaciones. Después vincule el nuevo y repita las fotos en las que salga el anterior.',
  'positionHandover.replace.title': 'Sustituir',
  'positionHandover.replaced': 'Dispositivos sustituidos',
  'positionHandover.replaced.delete': '¿Eliminar esta entrada del acta?',
  'positionHandover.unlink': 'Desvincular',
  'positionHandover.unlink.text':
    'Se borran sus comprobaciones y no figurará en el acta. Si se cambió por otro, use Sustituir.',
  'positionHandover.unlink.title': '¿Desvincular este dispositivo?',
  'reportPreview.confirm.paper':
    'Quien no haya firmado aquí tendrá una línea para firmar en papel.',
  'reportPreview.confirm.text':
    'Recibe su número y su huella, y ya no puede cambiarse. Un cambio posterior crea una nueva revisión.',
  'reportPreview.confirm.title': '¿Emitir este documento?',
  'reportPreview.drawing': 'Componiendo las páginas',
  'reportPreview.issue': 'Emitir',
  'reportPreview.issuing': 'Emitiendo',
  'reportPreview.title': 'Borrador',
  'reportPreview.unreadable': 'No se pudieron mostrar las páginas.',
  'reports.fault.kept':
    'El PDF guardado falta o está dañado. Emita una nueva revisión.',
  'reports.fault.logo':
    'Su logotipo falta o está dañado. Elíjalo de nuevo en los datos de la empresa.',
  'reports.fault.other':
    'No se pudo crear el PDF. Libere espacio en el teléfono y vuelva a intentarlo.',
  'reports.fault.otherLayout':
    'Una versión anterior de la aplicación compuso este documento, así que solo puede exportarse tal cual.',
  'reports.fault.overLimit':
    'Este trabajo supera el límite de puntos, de fotos o de longitud de una nota.',
  'reports.fault.photo':
    'Una foto de «{position}» falta o está dañada. Quítela de ese punto o no incluya fotos.',
  'reports.fault.signed':
    'El documento ya no es el que se firmó. Vuelva atrás y abra de nuevo la vista previa.',
  'reports.gap.company':
    'Falta el nombre de su empresa, así que el documento no lleva membrete.',
  'reports.gap.company.fix': 'Introducir los datos de la empresa',
  'reports.gap.open':
    '{count, plural, one {# punto aún no tiene dispositivo.} other {# puntos aún no tienen dispositivo.}}',
  'reports.gap.outcome': 'No se ha elegido un resultado en la entrega.',
  'reports.issued.earlier':
    'Revisiones anteriores, en Informes: {count}. De ellas, nunca compartidas: {unshared}.',
  'reports.issued.header': 'Emitidos',
  'reports.issued.neverShared': 'Nunca compartido',
  'reports.issued.replaced': 'Sustituido',
  'reports.issued.signed': 'Firmado',
  'reports.language': 'Idioma del informe',
  'reports.photos': 'Incluir fotos',
  'reports.preparing': 'Preparando el documento',
  'reports.preview': 'Vista previa',
  'reports.replaces': 'Será una nueva revisión que sustituye a {id}.',
  'reports.signed.clear': 'Borrar las firmas',
  'reports.signed.cleared':
    'El trabajo cambió después de firmarse, así que se borraron las firmas. Pídalas de nuevo.',
  'reports.signed.otherOptions':
    'Las firmas se dieron con otras opciones y no cubren este documento.',
  'reports.signed.restore': 'Usar las opciones firmadas',
  'reports.signed.uncovered':
    'Las firmas se dieron para otro documento. Para seguir con este, bórrelas y pídalas de nuevo.',
  'reports.signer': 'Nombre del firmante',
  'reports.signer.hint': 'Persona que firma por el cliente.',
  'reports.size': 'Tamaño previsto: {size}',
  'reports.smallPhotos': 'Fotos más pequeñas',
  'reports.smallPhotos.hint':
    'Muchos servidores de correo rechazan archivos de más de {size}.',
  'reports.title': 'Informes',
  'reports.type': 'Documento',
  'reports.type.acceptance': 'Acta de recepción',
  'reports.type.survey': 'Informe de estudio',
  'scanner.advice.duplicate':
    'Otro dispositivo tiene esta dirección. Desconecte uno, dé al otro una dirección libre y escanee de nuevo.',
  'scanner.advice.gatewayOutside':
    'No puede llegar a internet ni a otras subredes. Ponga como puerta de enlace la dirección del router.',
  'scanner.advice.linkLocal':
    'No recibió dirección por DHCP y se asignó una. Revise el DHCP del router y reinicie el dispositivo.',
  'scanner.advice.noAddress':
    'Está esperando una dirección. Revise el DHCP del router o asígnela con la herramienta del fabricante.',
  'scanner.advice.notActivated':
    'Aún no tiene contraseña. Abra su interfaz web y establezca una.',
  'scanner.advice.otherSubnet':
    'Está fuera de la subred del teléfono, a menudo en su dirección de fábrica. Dé al teléfono una dirección fija en la subred del dispositivo y cambie después la del dispositivo.',
  'scanner.advice.probableDuplicate':
    'Parece que dos dispositivos responden desde esta dirección, pero al menos uno no dio su MAC. Desconecte uno y escanee de nuevo para confirmarlo.',
  'scanner.again': 'Escanear de nuevo',
  'scanner.changes.added': 'Nuevo',
  'scanner.changes.gone': 'Ausente desde el último escaneo',
  'scanner.changes.moved': 'Antes en {ip}',
  'scanner.changes.summary':
    'Desde el último escaneo: nuevos {added, number}, movidos {moved, number}, ausentes {gone, number}',
  'scanner.count.all':
    '{count, plural, one {# dispositivo} other {# dispositivos}}',
  'scanner.count.camera': '{count, plural, one {# cámara} other {# cámaras}}',
  'scanner.count.other': '{count, number} de otro tipo',
  'scanner.count.recorder':
    '{count, plural, one {# grabador} other {# grabadores}}',
  'scanner.count.unknown': '{count, number} de tipo desconocido',
  'scanner.csv.failed':
    'No se pudo compartir la lista. Libere espacio e inténtelo de nuevo.',
  'scanner.csv.share': 'Compartir CSV',
  'scanner.duplicates.certain': 'Hay dispositivos con la misma IP: {addresses}',
  'scanner.duplicates.probable':
    'Probablemente hay dispositivos con la misma IP: {addresses}',
  'scanner.empty.hindered': 'Qué más comprobar',
  'scanner.empty.title': 'Ningún dispositivo respondió',
  'scanner.end.backgrounded':
    'El escaneo terminó al salir de la aplicación; pueden faltar dispositivos.',
  'scanner.end.denied':
    'El teléfono no deja que esta aplicación use la red local. Permítalo en los ajustes del teléfono.',
  'scanner.end.failed':
    'El escaneo no pudo usar la red. Desactive cualquier VPN y vuelva a conectarse al Wi-Fi.',
  'scanner.end.notOnWifi':
    'No se puede escanear con datos móviles. El Wi-Fi no necesita internet.',
  'scanner.end.notOnWifi.title': 'Conéctese al mismo Wi-Fi que los equipos',
  'scanner.end.stopped':
    'El escaneo se detuvo antes de tiempo; pueden faltar dispositivos.',
  'scanner.end.wifiLost':
    'El Wi-Fi se cortó durante el escaneo; pueden faltar dispositivos. Conéctese de nuevo.',
  'scanner.field.activated': 'Activado',
  'scanner.field.dhcp': 'DHCP',
  'scanner.field.firmware': 'Firmware',
  'scanner.field.gateway': 'Puerta de enlace',
  'scanner.field.httpPort': 'Puerto HTTP',
  'scanner.field.ip': 'Dirección IP',
  'scanner.field.kind': 'Tipo',
  'scanner.field.mac': 'MAC',
  'scanner.field.maker': 'Fabricante',
  'scanner.field.mask': 'Máscara de subred',
  'scanner.field.model': 'Modelo',
  'scanner.field.name': 'Nombre',
  'scanner.field.onvifPort': 'Puerto ONVIF',
  'scanner.field.protocols': 'Hallado por',
  'scanner.field.serial': 'Número de serie',
  'scanner.field.tcpPort': 'Puerto TCP',
  'scanner.filter.all': 'Todos',
  'scanner.filter.label': 'Mostrar: {choice}',
  'scanner.filter.none': 'Ningún dispositivo coincide',
  'scanner.filter.reset': 'Mostrar todos los dispositivos',
  'scanner.filter.shown': 'Se muestran {shown, number} de {total, number}',
  'scanner.flag.duplicate': 'IP duplicada',
  'scanner.flag.gatewayOutside': 'Puerta de enlace fuera de su subred',
  'scanner.flag.linkLocal': 'Dirección de enlace local',
  'scanner.flag.noAddress': 'Sin dirección IP',
  'scanner.flag.notActivated': 'Sin activar',
  'scanner.flag.otherSubnet': 'Otra subred',
  'scanner.flag.probableDuplicate': 'Probable IP duplicada',
  'scanner.listening': 'Buscando dispositivos',
  'scanner.notice.deviceLimit':
    'La lista se detiene en {max, number} dispositivos. Escanee un protocolo cada vez para ver otros.',
  'scanner.notice.multicastRefused':
    'El teléfono rechazó la multidifusión y se consultó cada dirección. Los dispositivos de otras subredes faltarán si no los indica en «Direcciones adicionales».',
  'scanner.notice.partlySwept':
    'La red es grande y solo se consultó {range} dirección por dirección. Si falta un dispositivo, indique su dirección en «Direcciones adicionales».',
  'scanner.notice.portBusy':
    'Otra aplicación ocupa el puerto de {protocol}; pueden faltar dispositivos de otras subredes. Cierre otras aplicaciones de cámaras.',
  'scanner.notice.protocolFailed':
    '{protocol} no pudo ejecutarse; pueden faltar sus dispositivos. Cierre otras aplicaciones de cámaras y desactive cualquier VPN.',
  'scanner.notice.stillArriving':
    'Al final aún respondían dispositivos nuevos, así que puede faltar alguno. Elija un escaneo más largo.',
  'scanner.notice.sweepUnfinished':
    'Solo dio tiempo a consultar {swept, number} de {total, number} direcciones. Elija un escaneo más largo.',
  'scanner.options.lastProtocol': 'Al menos un protocolo queda activado.',
  'scanner.options.longer': 'Alargar el escaneo',
  'scanner.options.protocol': 'Escanear por {protocol}',
  'scanner.options.protocols': 'Protocolos',
  'scanner.options.seconds': '{seconds, number} s',
  'scanner.options.short': 'Opciones',
  'scanner.options.shorter': 'Acortar el escaneo',
  'scanner.options.window': 'Duración del escaneo',
  'scanner.progress':
    'Hallados: {count, number}, {seconds, plural, one {queda # s} other {quedan # s}}',
  'scanner.range.hint':
    'Para cámaras en una VLAN enrutada: una dirección, {block} o {span}.',
  'scanner.range.label': 'Direcciones adicionales',
  'scanner.range.notAnAddress': 'Escriba una dirección, {block} o {span}.',
  'scanner.range.notPrivate':
    'Solo se pueden escanear direcciones privadas, como {block}.',
  'scanner.range.tooLarge':
    'Escriba {max, number} direcciones como máximo (una /22).',
  'scanner.ready.text': 'Conéctese al Wi-Fi del sitio y toque Escanear.',
  'scanner.ready.title': 'Encuentre cámaras y grabadores',
  'scanner.scan': 'Escanear',
  'scanner.search': 'Buscar',
  'scanner.search.clear': 'Borrar la búsqueda',
  'scanner.search.hint': 'IP, modelo, serie o MAC',
  'scanner.stop': 'Detener',
  'scanner.tip.guest':
    'El Wi-Fi de invitados no llega a los equipos. Conéctese a la red principal.',
  'scanner.tip.ios':
    'Compruebe en los ajustes del teléfono que esta aplicación tiene permiso de Red local.',
  'scanner.tip.onvif':
    'Hikvision y otras marcas vienen con ONVIF desactivado. Deje SADP activado o active ONVIF en la cámara.',
  'scanner.tip.poe':
    'Las cámaras en los puertos PoE del grabador quedan fuera de alcance. Conéctelas al conmutador.',
  'scanner.tip.power':
    'Revise la alimentación y los cables. Una cámara tarda cerca de un minuto en arrancar.',
  'scanner.tip.protocols': 'Active los tres protocolos.',
  'scanner.tip.vlan':
    'Para cámaras en otra VLAN, escriba sus direcciones en «Direcciones adicionales».',
  'scanner.title': 'Escáner',
  'scanner.unknownModel': 'Modelo desconocido',
  'scanner.word.camera': 'Cámara',
  'scanner.word.inferred': 'deducida',
  'scanner.word.no': 'No',
  'scanner.word.notes': 'Notas',
  'scanner.word.other': 'Otro',
  'scanner.word.recorder': 'Grabador',
  'scanner.word.yes': 'Sí',
  'settings.about.affiliation':
    'Esta aplicación no está afiliada a ONVIF, Dahua, Hikvision, Xiongmai ni a ningún otro fabricante o titular de protocolos, ni cuenta con su respaldo. Los nombres pertenecen a sus titulares.',
  'settings.about.credits':
    'Los informes usan IBM Plex (© IBM Corp.), con la licencia SIL Open Font License 1.1. Los iconos son de Ant Design, con licencia MIT. Las traducciones las escribió un modelo de lenguaje.',
  'settings.about.header': 'Acerca de',
  'settings.about.version': 'Camera Survey {version} en {model}',
  'settings.ads.credits': 'PDF sin marca de agua',
  'settings.ads.header': 'Anuncios',
  'settings.ads.minutes': '{minutes} min',
  'settings.ads.timeLeft': 'Tiempo restante sin anuncios',
  'settings.ads.watch': 'Ver un vídeo',
  'settings.company.title': 'Empresa',
  'settings.company.unset': 'Se imprimen en la cabecera de sus informes',
  'settings.data.header': 'Sus datos',
  'settings.data.kept':
    'Los trabajos, las fotos, los datos de clientes y las contraseñas de los dispositivos se quedan en este teléfono. No hay cuenta ni copia en un servidor, y no entran en las copias de seguridad. El PDF que comparta es la única copia: si pierde el teléfono o borra la aplicación, sus trabajos se pierden.',
  'settings.data.network':
    'Internet solo se usa para la prueba de velocidad, la consulta de la IP WAN, la comprobación de puertos y la consulta de garantía, cuando usted las inicia.',
  'settings.display.header': 'Pantalla',
  'settings.language': 'Idioma',
  'settings.logins.confirm':
    'Se le volverán a pedir. Los dispositivos conservan sus contraseñas.',
  'settings.logins.count':
    '{count, plural, =0 {No hay ninguna guardada.} one {Hay # guardada en el llavero del teléfono.} other {Hay # guardadas en el llavero del teléfono.}}',
  'settings.logins.forget': 'Olvidar todas las contraseñas',
  'settings.logins.header': 'Contraseñas de dispositivos',
  'settings.logins.unreadable': 'No se pudo leer el llavero.',
  'settings.services.detail': 'Prueba de velocidad y consulta de garantía',
  'settings.services.intro':
    'La aplicación no trae servidor propio. Solo contacta con estas direcciones cuando usted inicia una prueba o una consulta.',
  'settings.services.notAddress':
    'Introduzca una dirección web sin usuario ni parámetros, por ejemplo {example}.',
  'settings.services.speedTest': 'Servidor de la prueba de velocidad',
  'settings.services.speedTest.hint':
    'La carpeta backend de un servidor LibreSpeed. También da su IP WAN y su proveedor.',
  'settings.services.title': 'Servicios',
  'settings.services.warranty': 'Servicio de garantía',
  'settings.services.warranty.hint':
    'Pida la dirección a su distribuidor. Solo recibe el número de serie.',
  'settings.system': 'Sistema',
  'settings.theme': 'Tema',
  'settings.theme.dark': 'Oscuro',
  'settings.theme.light': 'Claro',
  'settings.title': 'Ajustes',
  'settings.units': 'Unidades',
  'settings.units.feet': 'Pies',
  'settings.units.metres': 'Metros',
  'signIn.failure.certificate':
    'El dispositivo solo ofrece ONVIF por HTTPS y no se logró una conexión segura. Lea los datos en su interfaz web.',
  'signIn.failure.duplicateIp':
    'Otro dispositivo tiene esta dirección, así que no se envió nada.',
  'signIn.failure.noAnswer':
    'El dispositivo no respondió. Revise la alimentación y el cable e inténtelo de nuevo.',
  'signIn.failure.noService':
    'El dispositivo no ofrece ONVIF. Actívelo en su interfaz web y vuelva a buscarlo.',
  'signIn.failure.notOnWifi':
    'Conéctese al mismo Wi-Fi que los equipos e inténtelo de nuevo.',
  'signIn.failure.notUnderstood':
    'El dispositivo no dio sus datos por ONVIF. Léalos en su interfaz web.',
  'signIn.failure.otherDevice':
    'Ahora responde otro dispositivo en esta dirección, así que no se guardó nada. Escanee de nuevo.',
  'signIn.failure.refused':
    'El dispositivo rechazó estas credenciales. Corríjalas antes de reintentar: unos pocos fallos bloquean una cámara hasta 30 minutos. Hikvision tiene usuarios ONVIF aparte.',
  'signIn.intro':
    'Escriba las credenciales ONVIF de {ip}. Se prueban una vez y solo se guardan en este teléfono si funcionan.',
  'signIn.notSaved.text':
    'Se leyeron los datos, pero el teléfono no guardó la contraseña. Se le pedirá la próxima vez.',
  'signIn.notSaved.title': 'Contraseña no guardada',
  'signIn.password': 'Contraseña',
  'signIn.saved': 'Se ha rellenado la contraseña guardada.',
  'signIn.submit': 'Entrar',
  'signIn.title': 'Leer datos',
  'signIn.username': 'Usuario',
  'signIn.waiting': 'Consultando el dispositivo',
  'signature.clear': 'Empezar de nuevo',
  'signature.method': 'Firma',
  'signature.method.absent': 'Ausente',
  'signature.method.declined': 'Se niega',
  'signature.method.paper': 'En papel',
  'signature.method.screen': 'En pantalla',
  'signature.name': 'Nombre',
  'signature.pad': 'Firme aquí',
  'signature.pad.empty': 'Dibuje la firma en el recuadro o elija otra forma.',
  'signature.pad.hint':
    'Va a firmar el documento que acaba de leer. Cualquier cambio en él borra su firma.',
  'signature.pad.renamed':
    'Esta firma se hizo con otro nombre. Empiece de nuevo o restablezca el nombre.',
  'signature.party.customer': 'Cliente',
  'signature.party.technician': 'Técnico',
  'signature.unsigned': 'Firmar',
  'storage.add': 'Añadir grupo',
  'storage.channels': 'Canales',
  'storage.codec': 'Códec',
  'storage.codec.hint':
    'Los códecs inteligentes, marcados con +, bajan la tasa sugerida un 40%.',
  'storage.dayCount':
    '{count, plural, =0 {Menos de un día} one {# día} other {# días}}',
  'storage.defaultName': 'Grupo {number}',
  'storage.delete.button': 'Eliminar grupo',
  'storage.delete.title': '¿Eliminar «{name}»?',
  'storage.empty.text':
    'Un grupo es cualquier número de cámaras que graban con los mismos ajustes.',
  'storage.empty.title': 'Añada su primer grupo',
  'storage.estimate': 'Estimación',
  'storage.form.edit': 'Editar grupo',
  'storage.form.new': 'Nuevo grupo',
  'storage.fps': 'Imágenes por segundo (fps)',
  'storage.fps.hint': '{standard} admite hasta {max}.',
  'storage.given.days': 'Días de retención',
  'storage.given.diskTb': 'Tamaño del disco (TB)',
  'storage.group': 'Grupo',
  'storage.groups': 'Grupos de cámaras',
  'storage.mode': 'Calcular',
  'storage.mode.days': 'Retención',
  'storage.mode.disk': 'Tamaño del disco',
  'storage.motion': 'Movimiento',
  'storage.motion.high': 'Alto',
  'storage.motion.hint':
    'Cuenta el {percent}% de la tasa. Elija Alto si la tasa es constante.',
  'storage.motion.low': 'Bajo',
  'storage.motion.medium': 'Medio',
  'storage.name': 'Nombre',
  'storage.override': 'Tasa de bits propia (kbps)',
  'storage.override.hint': 'Por cámara. Déjela vacía para usar la sugerida.',
  'storage.perDay': 'Por día',
  'storage.recordings': 'Grabaciones',
  'storage.resolution': 'Resolución',
  'storage.result.days': 'El disco guarda',
  'storage.result.disk': 'Disco necesario',
  'storage.rounding':
    'El disco se redondea hacia arriba y los días hacia abajo. 1 TB son 1000 GB, como se venden los discos; un grabador muestra cerca de un 9% menos para el mismo disco.',
  'storage.standard': 'Norma de vídeo',
  'storage.suggested': 'Tasa de bits sugerida',
  'storage.title': 'Almacenamiento',
  'storage.typical':
    'Las tasas sugeridas son valores típicos, no de un fabricante. Escriba la de la cámara para un resultado fiable.',
  'storage.worst': 'Movimiento continuo',
  'storageNotice.afresh': 'Empezar con ajustes nuevos',
  'storageNotice.afresh.text':
    'Tendrá que volver a introducir los datos de la empresa, las direcciones de servicios y los grupos de cámaras. Los trabajos no se ven afectados.',
  'storageNotice.problem.damaged':
    'Sus ajustes están dañados. Se dejan como están y los cambios en ellos no se guardan.',
  'storageNotice.problem.newer':
    'Una versión más reciente de la aplicación guardó sus ajustes. Actualícela; hasta entonces, los cambios en ellos no se guardan.',
  'storageNotice.problem.notSaved':
    'Su último cambio en los ajustes no se guardó. Libere espacio y vuelva a intentarlo.',
  'storageNotice.problem.slow':
    'Sus ajustes aún se están leyendo. Sustituirán a los que cambie ahora.',
  'storageNotice.problem.unreadable':
    'El teléfono no pudo leer sus ajustes. Se dejan como están y los cambios en ellos no se guardan.',
  'tools.detail.PortChecker':
    'Vea qué puertos de un sitio o dispositivo están abiertos',
  'tools.detail.StorageCalculator':
    'El disco según los días, o los días según el disco',
  'tools.detail.WarrantyLookup':
    'Consulte un número de serie, escrito o escaneado',
  'tools.name.PortChecker': 'Comprobador de puertos',
  'tools.name.StorageCalculator': 'Almacenamiento',
  'tools.name.WarrantyLookup': 'Garantía',
  'tools.title': 'Utilidades',
  'unit.firmware': 'Firmware',
  'unit.fromNetwork': 'De la red',
  'unit.ip': 'Dirección IP',
  'unit.kind.disk': 'Disco',
  'unit.kind.other': 'Otro',
  'unit.kind.recorder': 'Grabador',
  'unit.kind.switch': 'Conmutador',
  'unit.labelSerial': 'N.º de serie de la etiqueta',
  'unit.mac': 'Dirección MAC',
  'unit.macInferred': 'Dirección MAC (deducida)',
  'unit.model': 'Modelo',
  'unit.needsAnything':
    'Escriba el número de serie, el modelo o la dirección MAC.',
  'unit.needsIdentity': 'Escriba el número de serie o la dirección MAC.',
  'unit.network.adopt': 'Usar la nueva dirección',
  'unit.network.moved': 'El {at} respondió desde {ip}.',
  'unit.network.seen': 'Visto',
  'unit.network.seenElsewhere': 'Visto en otra dirección',
  'unit.network.unconfirmed': 'No se pudo confirmar',
  'unit.picker.again': 'Escanear de nuevo',
  'unit.picker.empty': 'Ningún dispositivo respondió',
  'unit.picker.empty.text':
    'Las cámaras conectadas a los puertos del grabador no responden al escaneo. Escanee sus etiquetas o escriba sus números de serie.',
  'unit.picker.linked': 'Vinculado: {place}',
  'unit.picker.noMatch': 'Ningún dispositivo coincide',
  'unit.picker.search': 'Buscar IP, modelo, serie o MAC',
  'unit.picker.title': 'Elija un dispositivo',
  'unit.picker.waiting': 'Esperando el número de serie…',
  'unit.scanLabel': 'Escanear etiqueta',
  'unit.serial': 'Número de serie',
  'unit.silence':
    '«No se pudo confirmar» no es una avería. Una cámara situada tras un grabador, o en otra red, no responde al escaneo.',
  'unit.warning.addressTaken': 'Esta dirección IP ya está en uso: {place}.',
  'unit.warning.alreadyLinked':
    'Este número de serie o MAC ya está vinculado: {place}.',
  'unit.warning.duplicateIp':
    'Otro dispositivo de la red tiene esta dirección IP.',
  'unit.warning.nameless':
    'No dio número de serie ni MAC, así que no podrá confirmarse después. Escanee su etiqueta o inicie sesión en él desde la pestaña Escáner.',
  'unit.warning.otherModel': 'El modelo previsto es {planned}.',
  'unit.warning.probableDuplicateIp':
    'Es probable que otro dispositivo de la red tenga esta dirección IP.',
  'unit.warning.takenOut': 'Esta unidad ya se sustituyó antes en este trabajo.',
  'unit.wholeLabel':
    'Es una etiqueta completa, que puede contener una contraseña. Introduzca solo el modelo.',
  'warranty.endDate': 'Fecha de fin',
  'warranty.lookUp': 'Consultar',
  'warranty.model': 'Modelo',
  'warranty.serial': 'Número de serie',
  'warranty.serial.hint': 'Solo se envía el número de serie.',
  'warranty.setAddress': 'Configurar la dirección del servicio',
  'warranty.status.active': 'En garantía',
  'warranty.status.expired': 'Garantía vencida',
  'warranty.status.void': 'Garantía anulada',
  'warranty.text.noService':
    'No se consultó nada. Pida a su distribuidor la dirección de su servicio.',
  'warranty.text.notFound':
    'El servicio no tiene registro de {serial}. Compárelo con la etiqueta o pregunte al vendedor.',
  'warranty.text.notUnderstood':
    'Puede que la dirección del servicio sea incorrecta o que este Wi-Fi pida iniciar sesión.',
  'warranty.text.unavailable':
    'Compruebe la conexión a internet del teléfono y vuelva a intentarlo.',
  'warranty.title': 'Garantía',
  'warranty.title.noService': 'No hay servicio de garantía configurado',
  'warranty.title.notFound': 'No encontrado',
  'warranty.title.notUnderstood': 'No se entendió la respuesta',
  'warranty.title.unavailable': 'El servicio de garantía no responde',
  'web.failed':
    '{address} no se abrió. Puede que el dispositivo esté apagado, use otro puerto o exija HTTPS con un certificado en el que el teléfono no confía.',
  'web.loading': 'Abriendo {address}',
  'web.obstacle.duplicate':
    'Otro dispositivo tiene esta dirección, así que la página puede ser la del otro. Desconecte uno antes de iniciar sesión o cambiar algo.',
  'web.obstacle.noAddress':
    'El dispositivo aún no tiene dirección IP, así que no hay página que abrir. Revise el DHCP del router y vuelva a buscarlo.',
  'web.obstacle.outOfReach':
    'El dispositivo está en otra subred y es probable que su página no se abra. En los ajustes de Wi-Fi del teléfono, ponga una dirección fija en la subred de {ip} y vuelva a buscarlo.',
  'web.openAnyway': 'Abrir de todos modos',
  'web.reload': 'Recargar',
  'web.tryOther': 'Probar {address}',
};
