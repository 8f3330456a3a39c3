import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('signature', {
  'party.customer': 'Customer',
  'party.technician': 'Technician',
  unsigned: 'Sign',
  name: 'Name',
  method: 'Signature',
  'method.screen': 'On screen',
  'method.paper': 'On paper',
  'method.absent': 'Absent',
  'method.declined': 'Declines',
  pad: 'Sign here',
  'pad.hint':
    'You sign the document that you have just read. Any change to it clears your signature.',
  'pad.empty': 'Draw the signature in the box, or choose another way.',
  'pad.renamed':
    'This was signed under another name. Start again, or put the name back.',
  clear: 'Start again',
});
