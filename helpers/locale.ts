import {lightFormat} from 'date-fns/lightFormat';
import {useCallback} from 'react';
import {createIntl, createIntlCache, useIntl} from 'react-intl';
import type {IntlShape} from 'react-intl';
import {isRightToLeft, languageOfLocale, leftToRight} from '../domain/language';
import type {Language} from '../domain/language';
import {ar} from '../i18n/ar';
import {en} from '../i18n/en';
import {es} from '../i18n/es';
import {ru} from '../i18n/ru';
import {tr} from '../i18n/tr';
import type {Message} from './messages';

/** Functions, so that a phone loads only the language in use. */
const catalogues: Record<Language, () => Record<string, string>> = {
  en: () => en,
  tr: () => tr,
  ru: () => ru,
  ar: () => ar,
  es: () => es,
};

const cache = createIntlCache();
const intls: Partial<Record<Language, IntlShape>> = {};

/**
 * Digits are Latin in every language, as they are on the equipment. Hermes on
 * iOS ignores `nu`, so Arabic also names a region whose own digits are Latin.
 */
export const intlFor = (language: Language) =>
  (intls[language] ??= createIntl(
    {
      locale: language === 'ar' ? 'ar-EH-u-nu-latn' : language,
      messages: catalogues[language](),
    },
    cache,
  ));

export const useLanguage = () => languageOfLocale(useIntl().locale);

export const useRightToLeft = () => isRightToLeft(useLanguage());

export const useDirection = () => (useRightToLeft() ? 'rtl' : 'ltr');

export type Translate = (
  message: Message,
  values?: Record<string, string | number>,
) => string;

/**
 * Text takes the direction of its first letter. Letters inside isolates do not
 * count, so text that we put together from isolates is told its direction.
 */
const isolatedInArabic = (text: string) =>
  `${/[\u2066-\u2068]/.test(text) ? '\u2067' : '\u2068'}${text}\u2069`;

/** In Arabic each text value is isolated, so an address or a name keeps its own order. */
export const useTranslate = (): Translate => {
  const intl = useIntl();
  const rightToLeft = useRightToLeft();
  return useCallback(
    (message, values) =>
      intl.formatMessage(
        message,
        values && rightToLeft
          ? Object.fromEntries(
              Object.entries(values).map(([name, value]) => [
                name,
                typeof value === 'string' ? isolatedInArabic(value) : value,
              ]),
            )
          : values,
      ),
    [intl, rightToLeft],
  );
};

/** Only Russian has its own symbols for the units. */
const russianUnits = {
  Mbps: 'Мбит/с',
  kbps: 'кбит/с',
  ms: 'мс',
  dBm: 'дБм',
  kB: 'кБ',
  MB: 'МБ',
  GB: 'ГБ',
  TB: 'ТБ',
  m: 'м',
  ft: 'фт',
  '%': '%',
};

export type MeasuringUnit = keyof typeof russianUnits;

/** `quantity(22.63, 'Mbps', 1)` gives "22.6 Mbps", left to right in any language. */
export const useQuantity = () => {
  const intl = useIntl();
  const russian = useLanguage() === 'ru';
  return useCallback(
    (value: number, unit: MeasuringUnit, decimals = 0) => {
      const number = intl.formatNumber(value, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      });
      return leftToRight(
        `${number}\u00a0${russian ? russianUnits[unit] : unit}`,
      );
    },
    [intl, russian],
  );
};

export const shownDay = (moment: string) =>
  lightFormat(new Date(moment), 'yyyy-MM-dd');

export const shownMoment = (moment: string) =>
  leftToRight(lightFormat(new Date(moment), 'yyyy-MM-dd HH:mm'));
