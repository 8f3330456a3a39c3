import {scopedMessages} from '../helpers/messages';

export const messages = scopedMessages('app', {
  'tab.scanner': 'Scanner',
  'tab.jobs': 'Jobs',
  'tab.tools': 'Tools',
  'tab.settings': 'Settings',
  back: 'Back',
  'crash.title': 'This screen hit a fault',
  'crash.text': 'Everything that you saved is still on the phone.',
});
