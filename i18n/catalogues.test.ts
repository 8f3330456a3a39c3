import {IntlMessageFormat} from 'intl-messageformat';
import {
  declaredMessages,
  englishOf,
  unusedMessages,
} from '../scripts/catalogue';
import {ar} from './ar';
import {en} from './en';
import {es} from './es';
import {ru} from './ru';
import {tr} from './tr';

const declared = declaredMessages();

const elements = ast =>
  ast.flatMap(element => [
    element,
    ...Object.values(element.options ?? {}).flatMap(option =>
      elements(option.value),
    ),
  ]);
const parsed = text => elements(new IntlMessageFormat(text, 'en').getAst());
const placeholders = text =>
  [
    ...new Set(
      parsed(text)
        .filter(({type, value}) => type !== 0 && value)
        .map(({value}) => value),
    ),
  ].sort();

test('i18n/en.ts is what `npm run messages` writes', () => {
  expect(en).toEqual(englishOf(declared));
  expect(declared).toHaveLength(Object.keys(en).length);
});

test('every message is used', () => {
  expect(unusedMessages(declared).map(message => message.id)).toEqual([]);
});

describe.each([
  ['tr', tr, ['other']],
  ['ru', ru, ['one', 'few', 'other']],
  ['ar', ar, ['one', 'two', 'few', 'other']],
  ['es', es, ['one', 'other']],
])('%s', (_language, catalogue, pluralForms) => {
  test('has every message and no other', () => {
    expect(Object.keys(catalogue).sort()).toEqual(Object.keys(en).sort());
  });

  test('keeps the placeholders, and has the plural forms of its language', () => {
    for (const [id, text] of Object.entries(catalogue)) {
      expect([id, placeholders(text)]).toEqual([id, placeholders(en[id])]);
      for (const {options} of parsed(text).filter(
        element => element.pluralType,
      )) {
        expect([id, Object.keys(options)]).toEqual([
          id,
          expect.arrayContaining(pluralForms),
        ]);
      }
    }
  });
});
