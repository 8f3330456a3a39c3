import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('settings', {
  title: 'Settings',
  'display.header': 'Display',
  language: 'Language',
  system: 'System',
  theme: 'Theme',
  'theme.light': 'Light',
  'theme.dark': 'Dark',
  units: 'Units',
  'units.metres': 'Metres',
  'units.feet': 'Feet',
  'company.title': 'Company details',
  'company.unset': 'Printed at the head of your reports',
  'services.title': 'Service addresses',
  'services.detail': 'Speed test and warranty lookup',
  'services.intro':
    'The app comes with no server of its own. It contacts these only when you start a test or a lookup.',
  'services.speedTest': 'Speed test server',
  'services.speedTest.hint':
    'The backend folder of a LibreSpeed server. It also gives your WAN IP and provider.',
  'services.warranty': 'Warranty service',
  'services.warranty.hint':
    'Ask your distributor for the address. It receives the serial number and nothing else.',
  'services.notAddress':
    'Enter a web address with no login or query, such as {example}.',
  'ads.header': 'Ads',
  'ads.timeLeft': 'Ad-free time left',
  'ads.minutes': '{minutes} min',
  'ads.credits': 'PDFs without the watermark',
  'ads.watch': 'Watch a video',
  'logins.header': 'Device passwords',
  'logins.count':
    '{count, plural, =0 {None is saved.} one {# is saved in this phone’s keychain.} other {# are saved in this phone’s keychain.}}',
  'logins.unreadable': 'The keychain could not be read.',
  'logins.forget': 'Forget all passwords',
  'logins.confirm':
    'You will be asked for each one again. The devices keep their passwords.',
  'data.header': 'Your data',
  'data.kept':
    'Jobs, photos, customer details and device passwords stay on this phone. There is no account and no server copy, and they are left out of backups. A PDF that you share is the only copy: if the phone is lost or the app removed, your jobs are gone.',
  'data.network':
    'The internet is used only for the speed test, the WAN IP lookup, the port check and the warranty lookup, each when you start it.',
  'about.header': 'About',
  'about.version': 'Camera Survey {version} on {model}',
  'about.affiliation':
    'This app is not affiliated with or endorsed by ONVIF, Dahua, Hikvision, Xiongmai or any other maker or protocol owner. Their names belong to them.',
  'about.credits':
    'Reports are set in IBM Plex, © IBM Corp., under the SIL Open Font License 1.1. Icons are from Ant Design, under the MIT License. Translations are model-written.',
});
