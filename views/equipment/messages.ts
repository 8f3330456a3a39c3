import {scopedMessages} from '../../helpers/messages';

export const equipmentMessages = scopedMessages('equipment', {
  title: 'Other equipment',
  add: 'Add equipment',
  'empty.title': 'No equipment listed',
  'empty.text':
    'Add the recorder, its disks and the switches, so that the record lists them.',
  form: 'Equipment',
  kind: 'Kind',
  notes: 'Notes',
  question: 'Save this equipment?',
  saveAnyway: 'Save anyway',
  delete: 'Remove this from the list?',
});
