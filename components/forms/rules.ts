import {useMemo} from 'react';
import * as yup from 'yup';
import {parseIp} from '../../domain/ipv4';
import {limits} from '../../domain/limits';
import {parseMac} from '../../domain/mac';
import {parseDecimal, parseWhole} from '../../domain/typed';
import {useTranslate} from '../../helpers/locale';
import type {Translate} from '../../helpers/locale';
import {messages} from './messages';

const isBlank = (typed: unknown) => String(typed ?? '').trim() === '';

/** Schemas for typed text. A blank field is undefined, except for `text`. */
const rulesFor = (t: Translate) => {
  const number =
    (parse: (text: string) => number | undefined, notOne: string) =>
    (min: number, max: number) => {
      const range = t(messages.outOfRange, {
        min: String(min),
        max: String(max),
      });
      return yup
        .number()
        .transform((_, typed) =>
          isBlank(typed) ? undefined : (parse(String(typed)) ?? NaN),
        )
        .typeError(notOne)
        .min(min, range)
        .max(max, range);
    };
  /** Text that `parse` brings to one spelling, or refuses with `message`. */
  const parsed = (
    parse: (text: string) => string | undefined,
    message: string,
  ) =>
    yup
      .string()
      .transform((typed: string) =>
        isBlank(typed) ? undefined : (parse(typed) ?? typed),
      )
      .test(
        'parsed',
        message,
        value => value === undefined || parse(value) !== undefined,
      );
  return {
    /** The message for `.required(…)`. */
    required: t(messages.required),
    text: (max: number = limits.lineLength) =>
      yup.string().trim().max(max, t(messages.tooLong, {max})).default(''),
    whole: number(parseWhole, t(messages.notWhole)),
    decimal: number(parseDecimal, t(messages.notNumber)),
    parsed,
    ip: () => parsed(parseIp, t(messages.notIp, {example: '192.168.1.20'})),
    mac: () =>
      parsed(parseMac, t(messages.notMac, {example: '44:47:cc:0a:1b:2c'})),
  };
};

export type Rules = ReturnType<typeof rulesFor>;

export const useRules = () => {
  const t = useTranslate();
  return useMemo(() => rulesFor(t), [t]);
};
