import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('link', {
  title: 'Link measurement',
  hold: 'Hold the phone still, where the camera will be.',
  finding: 'Looking for the router…',
  probing: 'Probe {done} of {total}',
  stopped: 'Stopped. Nothing was saved.',
  score: 'Score',
  outOf: '{score} of 100',
  sent: 'Probes sent',
  answered: 'Answered',
  signal: 'Signal',
  channel: 'Channel',
  linkRate: 'Link rate',
  'item.signal': 'signal',
  'item.channel': 'channel',
  'item.linkRate': 'link rate',
  missing: 'Not measured: {items}',
  comma: ',',
  iosNotice:
    'iPhone and iPad do not show apps the Wi-Fi signal, channel, link rate or nearby networks. The score rests on latency, jitter and loss, so it is a range. Full scoring needs Android.',
  noAnswer:
    'There is no score. Either the link is dead here, or the router ignores probes. Measure beside the router to tell which.',
  'verdict.good': 'Good',
  'verdict.fair': 'Fair',
  'verdict.poor': 'Poor',
  'verdict.noAnswer': 'Router did not answer',
  'verdict.notMeasured': 'Not measured',
  'verdict.cabled': 'Cabled',
});
