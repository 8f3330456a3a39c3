import {onFirstUse} from './onFirstUse';

// Hermes has neither; without plural rules react-intl prints the raw message.
onFirstUse(Intl, 'Locale', () => {
  require('@formatjs/intl-locale/polyfill-force.js');
});

onFirstUse(Intl, 'PluralRules', () => {
  require('@formatjs/intl-pluralrules/polyfill-force.js');
  require('@formatjs/intl-pluralrules/locale-data/en.js');
  require('@formatjs/intl-pluralrules/locale-data/tr.js');
  require('@formatjs/intl-pluralrules/locale-data/ru.js');
  require('@formatjs/intl-pluralrules/locale-data/ar.js');
  require('@formatjs/intl-pluralrules/locale-data/es.js');
});
