import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('reportPreview', {
  title: 'Draft',
  drawing: 'Drawing the pages',
  issuing: 'Issuing',
  unreadable: 'The pages could not be shown.',
  issue: 'Issue',
  'confirm.title': 'Issue this document?',
  'confirm.text':
    'It gets its number and fingerprint, and can no longer be changed. A later edit makes a new revision.',
  'confirm.paper': 'Whoever has not signed here gets a line to sign on paper.',
});
