import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('handover', {
  title: 'Handover',
  progress: 'Positions done: {done, number} of {total, number}',
  positions: 'Positions',
  'empty.title': 'No positions yet',
  'empty.text':
    'Go back and add a point for each camera. Then link the installed devices here.',
  'status.installed': 'Installed',
  'status.open': 'Open',
  'status.leftOut': 'Left out',
  checked: 'Checked: {done, number} of {total, number}',
  type: 'Type',
  reports: 'Reports',
  equipmentCount: 'Listed: {count, number}',
  equipmentHint: 'Recorder, disks, switches',
  noOutcome: 'No outcome yet',

  'check.start': 'Check against the network',
  'check.stop': 'Stop',
  'check.at': 'Last checked {at}',
  'check.notRecorded': 'The scan did not run in full, so nothing was recorded.',
  'check.noneSeen.title': 'None of the linked devices answered',
  'check.noneSeen.text':
    'Some were seen last time. Is the phone on the site’s Wi-Fi? Recording this replaces the earlier results.',
  'check.noneSeen.record': 'Record it',
  'check.noneSeen.keep': 'Keep the earlier results',
});
