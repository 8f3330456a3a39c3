import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('tools', {
  title: 'Tools',
  PortChecker: 'Port checker',
  'PortChecker.detail': 'See which ports of a site or device are open',
  StorageCalculator: 'Storage calculator',
  'StorageCalculator.detail':
    'The disk for so many days, or the days on a disk',
  WarrantyLookup: 'Warranty',
  'WarrantyLookup.detail': 'Look up a serial number, typed or scanned',
});
