import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('houseClip', {
  title: 'Ad',
  'slide.wifi': 'One scan finds cameras of every make.',
  'slide.qrcode': 'Scan each label, and the next position comes up.',
  'slide.file-protect': 'Leave the site with a signed record.',
  left: 'Your reward comes in {seconds} s',
});
