import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('storageNotice', {
  'problem.slow':
    'Your settings are still being read. They will replace any that you change now.',
  'problem.unreadable':
    'The phone could not read your settings. They are left as they are, and changes to them are not saved.',
  'problem.damaged':
    'Your settings are damaged. They are left as they are, and changes to them are not saved.',
  'problem.newer':
    'A newer version of the app saved your settings. Update the app; until then, changes to them are not saved.',
  'problem.notSaved':
    'Your last change to the settings is not saved. Free some space and try again.',
  afresh: 'Start with new settings',
  'afresh.text':
    'You will need to enter your company details, service addresses and camera groups again. Jobs are not affected.',
});
