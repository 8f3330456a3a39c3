import {scopedMessages} from '../helpers/messages';

export const common = scopedMessages('common', {
  cancel: 'Cancel',
  save: 'Save',
  delete: 'Delete',
  edit: 'Edit',
  ok: 'OK',
  retry: 'Retry',
  unknown: 'Unknown',
  openSettings: 'Open phone settings',
  'notSaved.title': 'Not saved',
  'notSaved.text':
    'The phone could not store this change. Free some space and try again. What was saved before is unchanged.',
});
