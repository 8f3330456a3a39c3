import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('device', {
  identity: 'Identity',
  network: 'Network',
  advertisedHost: 'Advertised address',
  endpoint: 'ONVIF endpoint',
  inferred:
    'The MAC was worked out from the ONVIF endpoint. Check it against the label.',
  copy: 'Copy',
  copied: 'Copied',
  web: 'Open web interface',
  portCheck: 'Port check',
  changeNetwork: 'Change network settings',
  signIn: 'Sign in to read details',
  'signIn.duplicate':
    'Details cannot be read while another device has this address.',
  'signIn.unreachable':
    'Details can be read once the phone and the device are on one subnet.',
  rescan: 'Rescan this device',
  'rescan.found': 'The device answered at {ip}.',
  'rescan.silent':
    'The device did not answer. Check its power and cable. The details here are from before.',
  unlisted:
    'The latest scan did not list this device. The details here are from before.',
});
