import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('web', {
  reload: 'Reload',
  loading: 'Opening {address}',
  failed:
    '{address} did not open. The device may be off, use another port, or need HTTPS with a certificate that the phone does not trust.',
  tryOther: 'Try {address}',
  openAnyway: 'Open anyway',
  'obstacle.duplicate':
    'Another device has this address, so the page may be the other one’s. Unplug one of them before you sign in or change anything.',
  'obstacle.outOfReach':
    'The device is on another subnet, so its page will probably not open. In the phone’s Wi-Fi settings, set a static address in the subnet of {ip}, then rescan the device.',
  'obstacle.noAddress':
    'The device has no IP address yet, so it has no page to open. Check the router’s DHCP, then rescan the device.',
});
