// Written by `npm run messages`. Edit the messages.ts beside the screen.
export const en = {
  'app.back': 'Back',
  'app.crash.text': 'Everything that you saved is still on the phone.',
  'app.crash.title': 'This screen hit a fault',
  'app.tab.jobs': 'Jobs',
  'app.tab.scanner': 'Scanner',
  'app.tab.settings': 'Settings',
  'app.tab.tools': 'Tools',
  'common.cancel': 'Cancel',
  'common.delete': 'Delete',
  'common.edit': 'Edit',
  'common.notSaved.text':
    'The phone could not store this change. Free some space and try again. What was saved before is unchanged.',
  'common.notSaved.title': 'Not saved',
  'common.ok': 'OK',
  'common.openSettings': 'Open phone settings',
  'common.retry': 'Retry',
  'common.save': 'Save',
  'common.unknown': 'Unknown',
  'forms.discard.confirm': 'Discard',
  'forms.discard.keep': 'Keep editing',
  'forms.discard.title': 'Discard your changes?',
  'forms.notIp': 'Enter four numbers from 0 to 255, such as {example}.',
  'forms.notMac':
    'Enter the 12 hex digits of a MAC address, such as {example}.',
  'forms.notNumber': 'Enter a number.',
  'forms.notWhole': 'Enter a whole number.',
  'forms.outOfRange': 'Enter a value from {min} to {max}.',
  'forms.required': 'This is required.',
  'forms.tooLong': 'Use {max, number} characters at most.',
};

export type Catalogue = Record<keyof typeof en, string>;
