// Model-written; not yet reviewed by a native speaker.
import type {Catalogue} from './en';

export const es: Catalogue = {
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
  'houseClip.left': 'Su recompensa llega en {seconds} s',
  'houseClip.slide.file-protect': 'Salga de la obra con el acta firmada.',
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
  'issuedRecord.useCredit': 'Sin marca de agua (quedan {count})',
  'issuedRecord.watermarked': 'Las copias llevan marca de agua.',
  'labels.aim':
    'Apunte la cámara al código QR o al código de barras del número de serie.',
  'labels.camera.denied':
    'La aplicación no tiene permiso para usar la cámara. Escriba el número de serie o permita la cámara en los ajustes del teléfono.',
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
  'reportPreview.confirm.paper':
    'Quien no haya firmado aquí tendrá una línea para firmar en papel.',
  'reportPreview.confirm.text':
    'Recibe su identificador y su huella, y ya no puede cambiarse. Un cambio posterior crea una nueva revisión.',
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
  'reports.signer': 'Nombre del firmante',
  'reports.signer.hint': 'Quién firma por el cliente.',
  'reports.size': 'Tamaño previsto: {size}',
  'reports.smallPhotos': 'Fotos más pequeñas',
  'reports.smallPhotos.hint':
    'Muchos servidores de correo rechazan archivos de más de {size}.',
  'reports.title': 'Informes',
  'reports.type': 'Documento',
  'reports.type.acceptance': 'Acta de recepción',
  'reports.type.survey': 'Informe de estudio',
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
  'settings.company.title': 'Datos de la empresa',
  'settings.company.unset': 'Se imprimen en la cabecera de sus informes',
  'settings.data.header': 'Sus datos',
  'settings.data.kept':
    'Los trabajos, las fotos, los datos de clientes y las contraseñas se quedan en este teléfono. No hay cuenta ni copia en un servidor, y no entran en las copias de seguridad. El PDF que comparta es la única copia: si pierde el teléfono o borra la aplicación, lo demás se pierde.',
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
    'La aplicación no trae servidor propio. Solo contacta con estos cuando usted inicia una prueba o una consulta.',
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
    'Firma el documento que acaba de leer. Cualquier cambio en él borra su firma.',
  'signature.party.customer': 'Cliente',
  'signature.party.technician': 'Técnico',
  'signature.unsigned': 'Firmar',
  'tools.PortChecker': 'Comprobador de puertos',
  'tools.PortChecker.detail':
    'Vea qué puertos de un sitio o dispositivo están abiertos',
  'tools.StorageCalculator': 'Calculadora de almacenamiento',
  'tools.StorageCalculator.detail':
    'El disco para unos días, o los días para un disco',
  'tools.WarrantyLookup': 'Garantía',
  'tools.WarrantyLookup.detail':
    'Consulte un número de serie, escrito o escaneado',
  'tools.title': 'Herramientas',
};
