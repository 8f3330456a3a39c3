import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('linking', {
  title: 'Link devices',
  done: 'Done',
  link: 'Link',
  linkAnyway: 'Link anyway',
  question: 'Link to {position}?',
  'method.label': 'Label',
  'method.scan': 'Network',
  'method.typed': 'Type',
  remaining: '{count, plural, one {# position open} other {# positions open}}',
  planned: 'Planned: {model}',
  skip: 'Skip',
  linked: 'Linked: {position}',
  undo: 'Undo',
  finished: 'No position is open',
});
