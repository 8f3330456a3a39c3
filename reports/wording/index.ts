/**
 * The reports' words. They are apart from the app's because a change to any of
 * them changes the pages, and so needs a new layout version.
 */
import type {Language} from '../../domain/language';
import {ar} from './ar';
import {en, type Phrases} from './en';
import {es} from './es';
import {ru} from './ru';
import {tr} from './tr';

export const productName = 'Camera Survey';

export const phrasesByLanguage: Record<Language, Phrases> = {
  en,
  tr,
  ru,
  ar,
  es,
};

export type Measure =
  'mbps' | 'kbps' | 'ms' | 'dbm' | 'percent' | 'metres' | 'feet';

export const wordingIn = (language: Language) => {
  const phrases = phrasesByLanguage[language];
  const say = (
    key: keyof Phrases,
    values: Record<string, string | number> = {},
  ) =>
    phrases[key].replace(/\{(\w+)\}/g, (_, name: string) => `${values[name]}`);
  /** With no `Intl`, whose output differs from one engine to the next. */
  const amount = (value: number, measure: Measure, decimals = 1) =>
    say(`unit.${measure}`, {
      n: value.toFixed(decimals).replace('.', phrases.decimalMark),
    });
  return {say, amount};
};

export type Wording = ReturnType<typeof wordingIn>;
