import {scopedMessages} from '../../../helpers/messages';

export const dateMessages = scopedMessages('date', {
  choose: 'Choose a date',
  clear: 'Clear',
});
