import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('warranty', {
  title: 'Warranty',
  serial: 'Serial number',
  'serial.hint': 'Only the serial number is sent.',
  lookUp: 'Look up',
  model: 'Model',
  endDate: 'End date',
  'status.active': 'Under warranty',
  'status.expired': 'Warranty expired',
  'status.void': 'Warranty void',
  'title.notFound': 'Not found',
  'text.notFound':
    'The service has no record of {serial}. Compare it with the label, or ask the seller.',
  'title.noService': 'No warranty service is set',
  'text.noService':
    'Nothing was looked up. Ask your distributor for the address of their service.',
  'title.unavailable': 'The warranty service is not answering',
  'text.unavailable': 'Check the phone’s internet connection and try again.',
  'title.notUnderstood': 'The answer was not understood',
  'text.notUnderstood':
    'The service address may be wrong, or this Wi-Fi may want you to sign in first.',
  setAddress: 'Set the service address',
});
