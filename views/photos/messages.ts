import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('photos', {
  take: 'Take photo',
  pick: 'From library',
  photo: 'Photo {number}',
  label: 'Label',
  damaged: 'Damaged',
  labelHint:
    'A device label can show a password. Open such a photo and mark it, to keep it out of reports.',
  'full.title': 'No room for more photos',
  'full.text':
    'A job holds {most, number} photos at most. Delete some, or continue in a second job.',
  'failed.title': 'Photo not added',
  'failed.text':
    'The picture could not be read or stored. If the phone is full, free some space and try again.',
  'camera.title': 'Camera',
  'camera.shutter': 'Capture',
  'camera.torch': 'Torch',
  'camera.done': 'Done',
  'camera.taken': 'Photos taken: {count}',
  'camera.denied':
    'The app may not use the camera. Allow it in the phone’s settings, or go back and add a photo from the library.',
  'camera.unavailable':
    'The camera could not be started. Close any other app that uses it.',
  'library.title': 'Photo library',
  'library.loading': 'Reading the library…',
  'library.empty': 'No photos to show',
  'library.emptyText':
    'If you allowed only some photos, choose more in the phone’s settings.',
  'library.denied':
    'The app may not use the photo library. Allow it in the phone’s settings.',
  'library.failed': 'The photo library could not be read.',
  'library.add': 'Add photos ({count})',
  'library.adding': 'Adding photo {number} of {total}…',
  'viewer.title': 'Photo',
  'viewer.phase': 'Kind of photo',
  'phase.survey': 'Survey',
  'phase.installed': 'Installed',
  'viewer.showsLabel': 'Shows a device label',
  'viewer.showsLabel.hint':
    'It stays out of every report, since a label can show a password.',
  'viewer.export': 'Save to phone library',
  'viewer.exported':
    'A copy is in the phone’s library. Your backups may include it.',
  'viewer.exportFailed':
    'The copy could not be saved. If the phone is full, free some space and try again.',
  'viewer.delete': 'Delete photo',
  'viewer.deleteQuestion': 'Delete this photo?',
});
