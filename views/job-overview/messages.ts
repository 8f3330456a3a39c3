import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('overview', {
  title: 'Job',
  opening: 'Opening the job…',
  'problem.unreadable':
    'The phone could not read this job. Nothing has been changed.',
  'problem.damaged':
    'The last save of this job is damaged. The copy from just before it may be whole: it lacks only the last change.',
  'problem.newer':
    'A newer version of the app saved this job. Update the app to open it. Nothing has been changed.',
  restore: 'Open the earlier copy',
  'restore.failed.title': 'No earlier copy could be opened',
  'restore.failed.text':
    'The job’s files are unchanged. If the phone is full, free some space and try again.',
  addPoint: 'Add point',
  measureSite: 'Measure site',
  handover: 'Handover',
  reports: 'Reports',
  positions: 'Positions ({count})',
  noPositions: 'Add a point for each place where a camera will go.',
  photos: '{count, plural, one {# photo} other {# photos}}',
  site: 'Internet line',
  'site.none': 'Not measured yet. Use Measure site, near the router.',
  upload: 'Upload needed',
  'upload.required': 'Required',
  'upload.measured': 'Measured',
  'upload.usable': 'Usable ({percent})',
  'upload.pass': 'Pass',
  'upload.fail': 'Fail',
  'upload.notMeasured': 'Not measured',
  'upload.cloud':
    'Cloud recording. Cameras: {cameras}. Remote viewers: {viewers}.',
  'upload.local':
    'Recording stays on site, so only remote viewers count: {viewers}.',
  'delete.title': 'Delete “{name}”?',
  'delete.text': 'This cannot be undone.',
  'delete.with': 'These go with it:',
  'delete.photos': 'Photos: {count}',
  'delete.readings': 'Link readings: {count}',
  'delete.device': 'The link to the installed device {device}',
  'delete.replacements': 'Replaced devices: {count}',
  'delete.defects': 'Its defects stay on the job, without a position.',
});
