import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('jobEditor', {
  'title.new': 'New job',
  'title.edit': 'Edit job',
  customer: 'Customer',
  address: 'Address',
  phone: 'Phone',
  technician: 'Technician',
  system: 'Planned system',
  recordingMethod: 'Recording method',
  'method.nvr': 'NVR',
  'method.dvr': 'DVR',
  'method.sdCard': 'SD card',
  'method.cloud': 'Cloud',
  cameraModel: 'Camera model',
  'cameraModel.hint': 'Any position can have a different one.',
  profile: 'Bitrate profile',
  'profile.mainKbps': 'Main stream (kbps)',
  'profile.subKbps': 'Sub stream (kbps)',
  'profile.headroomPct': 'Scene headroom (%)',
  'headroomPct.hint': 'Extra for busy scenes, rain and night noise.',
  'profile.remoteViewers': 'Remote viewers',
  'remoteViewers.hint':
    'People watching from outside the site at the same time.',
});
