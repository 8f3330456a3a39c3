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
};
