import {scopedMessages} from '../../helpers/messages';

export const unitMessages = scopedMessages('unit', {
  serial: 'Serial number',
  labelSerial: 'Serial on the label',
  model: 'Model',
  mac: 'MAC address',
  macInferred: 'MAC address (inferred)',
  ip: 'IP address',
  firmware: 'Firmware',
  needsIdentity: 'Enter the serial number or the MAC address.',
  needsAnything: 'Enter the serial number, the model or the MAC address.',
  wholeLabel:
    'That is a whole label, which may hold a password. Enter the model alone.',
  scanLabel: 'Scan label',
  fromNetwork: 'From network',

  'kind.recorder': 'Recorder',
  'kind.disk': 'Disk',
  'kind.switch': 'Switch',
  'kind.other': 'Other',

  'network.seen': 'Seen',
  'network.seenElsewhere': 'Seen at another address',
  'network.unconfirmed': 'Could not be confirmed',
  'network.moved': 'On {at} it answered from {ip}.',
  'network.adopt': 'Use the new address',
  silence:
    '“Could not be confirmed” is not a fault. A camera behind a recorder, or on another network, does not answer a scan.',

  'warning.alreadyLinked': 'This serial or MAC is already linked: {place}.',
  'warning.addressTaken': 'This IP address is already in use: {place}.',
  'warning.duplicateIp': 'Another device on the network has this IP address.',
  'warning.probableDuplicateIp':
    'Another device on the network probably has this IP address.',
  'warning.takenOut': 'This unit was replaced earlier in this job.',
  'warning.nameless':
    'It gave no serial or MAC, so it cannot be confirmed later. Scan its label, or sign in to it from the Scanner tab.',
  'warning.otherModel': 'The planned model is {planned}.',

  'picker.title': 'Pick a device',
  'picker.search': 'Search IP, model, serial or MAC',
  'picker.again': 'Scan again',
  'picker.linked': 'Linked: {place}',
  'picker.waiting': 'Waiting for its serial…',
  'picker.noMatch': 'No device matches',
  'picker.empty': 'No devices answered',
  'picker.empty.text':
    'Cameras on a recorder’s own ports do not answer a scan. Scan their labels, or type their serials.',
});
