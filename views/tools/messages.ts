import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('tools', {
  title: 'Tools',
  'name.PortChecker': 'Port checker',
  'detail.PortChecker': 'See which ports of a site or device are open',
  'name.StorageCalculator': 'Storage calculator',
  'detail.StorageCalculator':
    'The disk for so many days, or the days on a disk',
  'name.WarrantyLookup': 'Warranty',
  'detail.WarrantyLookup': 'Look up a serial number, typed or scanned',
});
