import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('reports', {
  title: 'Reports',
  type: 'Document',
  'type.acceptance': 'Acceptance record',
  'type.survey': 'Survey report',
  language: 'Report language',
  photos: 'Include photos',
  smallPhotos: 'Smaller photos',
  'smallPhotos.hint': 'Many mail servers refuse a file over {size}.',
  signer: 'Signer name',
  'signer.hint': 'Who signs for the customer.',
  size: 'Expected size: {size}',
  preparing: 'Preparing the document',
  preview: 'Preview',
  replaces: 'This will be a new revision that replaces {id}.',
  'gap.company':
    'Your company’s name is not set, so the document has no letterhead.',
  'gap.company.fix': 'Enter company details',
  'gap.open':
    '{count, plural, one {# position has no device yet.} other {# positions have no device yet.}}',
  'gap.outcome': 'No outcome is chosen in the handover.',
  'signed.cleared':
    'The job changed after it was signed, so the signatures were cleared. Ask for them again.',
  'signed.otherOptions':
    'The signatures were given with other options, and do not cover this document.',
  'signed.uncovered':
    'The signatures were given for a different document. To go on with this one, clear them and ask for them again.',
  'signed.restore': 'Use the options that were signed',
  'signed.clear': 'Clear the signatures',
  'issued.header': 'Issued',
  'issued.earlier':
    'Earlier revisions, under Reports: {count}. Of those, never shared: {unshared}.',
  'issued.signed': 'Signed',
  'issued.replaced': 'Replaced',
  'issued.neverShared': 'Never shared',
  'fault.photo':
    'A photo of “{position}” is missing or damaged. Remove it from that position, or leave photos out.',
  'fault.logo':
    'Your logo is missing or damaged. Choose it again in the company details.',
  'fault.overLimit':
    'This job is past the limit for positions, photos or the length of a note.',
  'fault.signed':
    'The document is no longer the one that was signed. Go back and preview it again.',
  'fault.kept': 'The stored PDF is missing or damaged. Issue a new revision.',
  'fault.otherLayout':
    'An earlier version of the app laid this record out, so it can only be exported as it is.',
  'fault.other':
    'The PDF could not be made. Free some space on the phone and try again.',
});
