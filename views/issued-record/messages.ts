import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('issuedRecord', {
  'by.share': 'Share',
  'by.save': 'Save a copy',
  watermarked: 'Exports carry a watermark.',
  remove: 'Remove it',
  useCredit: 'Without the watermark ({count} left)',
  exporting: 'Making the copy',
  shared: 'Last exported {time}.',
});
