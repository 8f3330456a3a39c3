import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('point', {
  'title.new': 'New position',
  'title.edit': 'Position',
  name: 'Name',
  numbered: 'Position {number}',
  notes: 'Notes',
  photos: 'Photos',
  location: 'Location',
  coordinates: 'Latitude, longitude',
  'coordinates.wrong':
    'Enter latitude (−90 to 90), then longitude (−180 to 180), such as {example}.',
  accuracy: 'From GPS, to within {distance}',
  locate: 'Use GPS',
  'locate.denied':
    'The app may not use your location. Type or paste the coordinates, or allow it in the phone’s settings.',
  'locate.failed':
    'No GPS fix. Check that location is on and try nearer the open sky, or type or paste the coordinates.',
  camera: 'Camera',
  override: 'Different camera model',
  'override.hint': 'Leave blank for the job’s camera.',
  'bitrate.hint': 'Leave blank for the job’s bitrate.',
  cabled: 'Cabled',
  'cabled.hint': 'A cabled camera gets no Wi-Fi verdict.',
  link: 'Wi-Fi link',
  measure: 'Measure link',
  next: 'Save and add next',
  saved: '“{name}” is saved.',
  'full.title': 'No room for more positions',
  'full.text':
    'A job holds {most, number} positions at most. Continue in a second job.',
});
