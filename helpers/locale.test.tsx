import {renderHook} from '@testing-library/react-native';
import bidiFactory from 'bidi-js';
import {RawIntlProvider} from 'react-intl';
import {leftToRight} from '../domain/language';
import {messages} from '../views/jobs/messages';
import {intlFor, useTranslate} from './locale';

const intl = intlFor('ar');

/** Whether the comma in a value is laid out right to left. */
const commaRunsRightToLeft = (customer: string) => {
  const {result} = renderHook(useTranslate, {
    wrapper: props => <RawIntlProvider {...props} value={intl} />,
  });
  const text = result.current(messages['delete.title'], {customer});
  const {levels} = bidiFactory().getEmbeddingLevels(text);
  return levels[text.indexOf(',')] % 2 === 1;
};

test('in Arabic, a list of isolated parts runs right to left, and a Latin name does not', () => {
  expect(commaRunsRightToLeft(['A1', 'B2'].map(leftToRight).join(', '))).toBe(
    true,
  );
  expect(commaRunsRightToLeft('Example Market, Ltd')).toBe(false);
});

test('Arabic digits are Latin on an engine that ignores locale extensions', () => {
  const [withoutExtensions] = intl.locale.split('-u-');
  expect(new Intl.Locale(withoutExtensions).region).toBeDefined();
  expect((1234.5).toLocaleString(withoutExtensions)).toBe('1,234.5');
});
