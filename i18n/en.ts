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
  'settings.about.affiliation':
    'This app is not affiliated with or endorsed by ONVIF, Dahua, Hikvision, Xiongmai or any other maker or protocol owner. Their names belong to them.',
  'settings.about.credits':
    'Reports are set in IBM Plex, © IBM Corp., under the SIL Open Font License 1.1. Icons are from Ant Design, under the MIT License. Translations are model-written.',
  'settings.about.header': 'About',
  'settings.about.version': 'Camera Survey {version} on {model}',
  'settings.company.title': 'Company details',
  'settings.company.unset': 'Printed at the head of your reports',
  'settings.data.header': 'Your data',
  'settings.data.kept':
    'Jobs, photos, customer details and device passwords stay on this phone. There is no account and no server copy, and they are left out of backups. A PDF that you share is the only copy: if the phone is lost or the app removed, the rest is gone.',
  'settings.data.network':
    'The internet is used only for the speed test, the WAN IP lookup, the port check and the warranty lookup, each when you start it.',
  'settings.display.header': 'Display',
  'settings.language': 'Language',
  'settings.logins.confirm':
    'You will be asked for each one again. The devices keep their passwords.',
  'settings.logins.count':
    '{count, plural, =0 {None is saved.} one {# is saved in this phone’s keychain.} other {# are saved in this phone’s keychain.}}',
  'settings.logins.forget': 'Forget all passwords',
  'settings.logins.header': 'Device passwords',
  'settings.logins.unreadable': 'The keychain could not be read.',
  'settings.services.detail': 'Speed test and warranty lookup',
  'settings.services.intro':
    'The app comes with no server of its own. It contacts these only when you start a test or a lookup.',
  'settings.services.notAddress':
    'Enter a web address with no login or query, such as {example}.',
  'settings.services.speedTest': 'Speed test server',
  'settings.services.speedTest.hint':
    'The backend folder of a LibreSpeed server. It also gives your WAN IP and provider.',
  'settings.services.title': 'Service addresses',
  'settings.services.warranty': 'Warranty service',
  'settings.services.warranty.hint':
    'Ask your distributor for the address. It receives the serial number and nothing else.',
  'settings.system': 'System',
  'settings.theme': 'Theme',
  'settings.theme.dark': 'Dark',
  'settings.theme.light': 'Light',
  'settings.title': 'Settings',
  'settings.units': 'Units',
  'settings.units.feet': 'Feet',
  'settings.units.metres': 'Metres',
  'tools.PortChecker': 'Port checker',
  'tools.PortChecker.detail': 'See which ports of a site or device are open',
  'tools.StorageCalculator': 'Storage calculator',
  'tools.StorageCalculator.detail':
    'The disk for so many days, or the days on a disk',
  'tools.WarrantyLookup': 'Warranty',
  'tools.WarrantyLookup.detail': 'Look up a serial number, typed or scanned',
  'tools.title': 'Tools',
};

export type Catalogue = Record<keyof typeof en, string>;
