// Model-written; not yet reviewed by a native speaker.
import type {Catalogue} from './en';

export const es: Catalogue = {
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
  'settings.about.affiliation':
    'Esta aplicación no está afiliada a ONVIF, Dahua, Hikvision, Xiongmai ni a ningún otro fabricante o titular de protocolos, ni cuenta con su respaldo. Los nombres pertenecen a sus titulares.',
  'settings.about.credits':
    'Los informes usan IBM Plex (© IBM Corp.), con la licencia SIL Open Font License 1.1. Los iconos son de Ant Design, con licencia MIT. Las traducciones las escribió un modelo de lenguaje.',
  'settings.about.header': 'Acerca de',
  'settings.about.version': 'Camera Survey {version} en {model}',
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
