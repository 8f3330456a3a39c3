import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('forms', {
  required: 'This is required.',
  tooLong: 'Use {max, number} characters at most.',
  notWhole: 'Enter a whole number.',
  notNumber: 'Enter a number.',
  outOfRange: 'Enter a value from {min} to {max}.',
  notIp: 'Enter four numbers from 0 to 255, such as {example}.',
  notMac: 'Enter the 12 hex digits of a MAC address, such as {example}.',
  'discard.title': 'Discard your changes?',
  'discard.confirm': 'Discard',
  'discard.keep': 'Keep editing',
});
