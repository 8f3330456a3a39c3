import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('positionHandover', {
  next: 'Next',
  device: 'Installed device',
  planned: 'Planned model',
  linkedAt: 'Linked',
  open: 'No device is linked yet.',
  checks: 'Checks',
  photos: 'Photos as installed',

  unlink: 'Unlink',
  'unlink.title': 'Unlink this device?',
  'unlink.text':
    'Its checks are cleared, and the record will not mention it. If it was swapped for another, use Replace.',

  replace: 'Replace',
  'replace.title': 'Replace device',
  'replace.intro':
    'The record keeps the old device with today’s date and the reason. Its checks are cleared. Then link the new device, and renew any photos of the old one.',
  replaced: 'Replaced devices',
  'replaced.delete': 'Delete this entry from the record?',

  leaveOut: 'Leave out',
  'leaveOut.title': 'Leave out',
  'leaveOut.intro':
    'The record lists this position as not installed, with the reason.',
  'leaveOut.undo': 'Put it back',
  reason: 'Reason',
});
