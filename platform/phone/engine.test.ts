import {StyleSheet} from 'react-native';

// As Hermes is.
delete globalThis.TextDecoder;
delete Intl.PluralRules;
delete Intl.Locale;
require('./engine');

test.each([
  ['en', 1, 'one'],
  ['tr', 2, 'other'],
  ['ru', 22, 'few'],
  ['ru', 11, 'many'],
  ['ar', 2, 'two'],
  ['ar-EH-u-nu-latn', 0, 'zero'],
  ['es', 1, 'one'],
])('in %s, %i takes the plural form "%s"', (locale, n, form) => {
  const forms = ['zero', 'one', 'two', 'few', 'many', 'other'].map(
    name => `${name} {${name}}`,
  );
  const messages = {count: `{n, plural, ${forms.join(' ')}}`};
  const intl = require('react-intl').createIntl({locale, messages});
  expect(intl.formatMessage({id: 'count'}, {n})).toBe(form);
});

test("decodes the fonts' text, and restores the style that ui-lib spreads", () => {
  expect(new TextDecoder('x-mac-roman').decode(Uint8Array.of(0x8e))).toBe('é');
  expect({...StyleSheet.absoluteFillObject}).toMatchObject({
    position: 'absolute',
    top: 0,
  });
});
