import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('ads', {
  banner: 'Ad · Camera Survey is free, with ads.',
  hide: 'Hide ads',
  'choose.title': 'Watch one short video',
  'choose.text': 'Choose what you get for it.',
  'reward.adFree': '{minutes} minutes without ads',
  'reward.cleanExport': 'One PDF without the watermark',
  'failed.title': 'The video did not finish',
  'failed.text': 'Nothing was earned. You can try again at any time.',
});
