import {scopedMessages} from '../../helpers/messages';

export const acceptanceMessages = scopedMessages('acceptance', {
  title: 'Checks and outcome',
  systemChecks: 'System checks',
  'check.view': 'View',
  'check.recording': 'Recording',
  'check.night': 'Night image',
  'check.clock': 'Date and time are correct',
  'check.playback': 'Recordings play back',
  'check.remoteView': 'Remote view works',
  'check.passwords': 'Passwords handed over',
  'check.training': 'Customer trained',
  'result.pass': 'Pass',
  'result.fail': 'Fail',
  'result.notApplicable': 'Not applicable',
  checksHint:
    'With no result, the record says “Not checked”. Tap a result again to clear it.',

  defects: 'Defects',
  'defect.add': 'Add defect',
  'defect.title': 'Defect',
  'defect.position': 'Position: {position}',
  'defect.general':
    'Concerns the whole system. To tie a defect to one camera, add it from that position.',
  'defect.description': 'What is wrong',
  'defect.dueDate': 'To be fixed by',
  'defect.due': 'Due {day}',
  'defect.delete': 'Delete this defect?',

  guarantee: 'Guarantee',
  guaranteeStart: 'Guarantee start',
  outcome: 'Outcome',
  decision: 'The customer’s decision',
  'decision.clear': 'Clear the outcome',
  'outcome.accepted': 'Accepted',
  'outcome.withReservations': 'Accepted with reservations',
  'outcome.notAccepted': 'Not accepted',
  'against.title': '“Accepted with reservations” may fit better',
  'against.failed': 'Failed checks: {count, number}',
  'against.defects': 'Open defects: {count, number}',
  'against.open': 'Open positions: {count, number}',
});
