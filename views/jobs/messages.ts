import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('jobs', {
  title: 'Jobs',
  new: 'New job',
  search: 'Search by customer or address',
  noMatch: 'No job matches. Check the spelling, or clear the search.',
  loading: 'Reading your jobs…',
  failed: 'The phone could not read your jobs. Nothing has been changed.',
  'empty.title': 'Create your first job',
  'empty.text':
    'A job holds one site: its camera positions, measurements, handover and reports.',
  'status.draft': 'Draft',
  'status.surveyed': 'Surveyed',
  'status.installed': 'Installed',
  unnamed: 'Job {code}',
  'problem.unreadable': 'Could not be read',
  'problem.damaged': 'Damaged',
  'problem.newer': 'Needs a newer app',
  'delete.title': 'Delete “{customer}”?',
  'delete.text':
    'Its positions, photos, readings and reports are removed from this phone. This cannot be undone.',
  'delete.issued': 'These issued documents go with it:',
  'delete.onlyCopy': 'Never shared: this is the only copy',
  'delete.unknown': 'It cannot be read, so it may hold signed records.',
  'delete.failed.title': 'Not everything was deleted',
  'delete.failed.text':
    'Restart the app. If the job is still listed, delete it again.',
});
