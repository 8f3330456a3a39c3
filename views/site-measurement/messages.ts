import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('line', {
  title: 'Site measurement',
  intro:
    'Stand near the router, on the site’s Wi-Fi. The test fills the line for about 25 seconds.',
  start: 'Start test',
  type: 'Type the figures',
  setServer: 'Set a server',
  changeServer: 'Change the server',
  noServer:
    'Set the address of a LibreSpeed server, or run another speed test and type its figures.',
  'onMobile.title': 'The phone is on mobile data',
  'onMobile.text':
    'A test now measures the mobile network, not the site’s line, and can use several hundred megabytes.',
  'stage.latency': 'Measuring latency…',
  'stage.download': 'Measuring download…',
  'stage.upload': 'Measuring upload…',
  last: 'Last reading',
  download: 'Download',
  upload: 'Upload',
  isp: 'Provider',
  byHand: 'Entered by hand',
  overMobile: 'Measured over mobile data',
  'form.title': 'Line figures',
  'form.intro': 'Reports will mark these figures as entered by hand.',
  'form.replaces': 'Saving replaces the reading measured on {at}.',
  'form.upMbps': 'Upload (Mbps)',
  'form.downMbps': 'Download (Mbps)',
  'form.latencyMs': 'Latency (ms)',
  'form.jitterMs': 'Jitter (ms)',
  'form.lossPct': 'Packet loss (%)',
});
