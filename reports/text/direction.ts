import {arabicScript, bidi, noBreakSpace} from './characters';

export interface Directed {
  /** As given, but for mirrored brackets and unbreakable spaces. */
  text: string;
  rightToLeft: boolean;
  /** Each character's bidi level; absent where all run left to right. */
  levels?: Uint8Array;
}

const units =
  'dBm|dB|ms|[kmg]bps|[kmg]bit/s|[mgt]B|[mg]Hz|MP|fps|[cmk]?m|ft|V|W|°C|%';
const arabicDigits = '\u0660-\u0669\u06f0-\u06f9';
const digit = new RegExp(`[\\d${arabicDigits}]`);
const candidate = new RegExp(
  `[-+−±]?[${arabicDigits}][.,٫${arabicDigits}]{0,12} ?(?:${units})(?!\\w)|\\+?\\d{1,4}(?: \\d{2,4}){2,5}\\b|[-+−±]?\\w+(?:(?:://|[-.,:/@=?&#×])\\w+)*(?: ?(?:${units})(?!\\w))?`,
  'gi',
);
const plainNumber = /^\d+([.,]\d+)?$/;
const arabicLetters =
  /[\u0620-\u064a\u066e-\u06d3\u0750-\u077f\ufb50-\ufefc\u200f]/g;
const otherLetters = /[a-z\u00c0-\u024f\u0400-\u04ff]/gi;
const isolated = /[\u2066\u2068][^\u2069]*\u2069/g;

/** Addresses, models, phone numbers and measurements, as people type them in notes. */
const replaceValues = (text: string, replace: (found: string) => string) =>
  digit.test(text)
    ? text.replace(candidate, found =>
        digit.test(found) && !plainNumber.test(found) ? replace(found) : found,
      )
    : text;

/**
 * By the first letter outside any value, unless most of the letters are Arabic:
 * an Arabic note may well start with a brand.
 */
const readsRightToLeft = (text: string, byDefault: boolean) => {
  const prose = replaceValues(text.replace(isolated, ''), () => '');
  const arabic = prose.match(arabicLetters)?.length ?? 0;
  const other = prose.match(otherLetters)?.length ?? 0;
  if (arabic === 0) {
    return other === 0 && byDefault;
  }
  return (
    arabic >= other || prose.search(arabicLetters) < prose.search(otherLetters)
  );
};

/** Letters of one direction, and the spaces between them, always share a level. */
const evenRun = /[\u0621-\u064a](?: *[\u0621-\u064a])*|[a-z]+|[^]/gi;

/** The algorithm sees one character of each run, which is far less work. */
const levelsOf = (text: string, rightToLeft: boolean) => {
  const runs = text.match(evenRun) ?? [];
  const resolved = bidi.getEmbeddingLevels(
    runs.map(run => run[0]).join(''),
    rightToLeft ? 'rtl' : 'ltr',
  );
  const levels = new Uint8Array(text.length);
  let at = 0;
  runs.forEach((run, index) =>
    levels.fill(resolved.levels[index], at, (at += run.length)),
  );
  return levels;
};

export const direct = (
  paragraph: string,
  inArabicReport: boolean,
): Directed => {
  if (!arabicScript.test(paragraph) && !paragraph.includes('\u200f')) {
    return {text: paragraph, rightToLeft: false};
  }
  const rightToLeft = readsRightToLeft(paragraph, inArabicReport);
  // Left to itself the algorithm prints "-67 dBm" as "dBm 67-", so it is shown
  // Latin letters in place of each value, and an Arabic one for an Arabic comma.
  const shown = replaceValues(paragraph, found =>
    'a'.repeat(found.length),
  ).replace(/[،؛]/g, 'ع');
  const levels = levelsOf(shown, rightToLeft);
  const text = replaceValues(paragraph, found =>
    found.replace(/ /g, noBreakSpace),
  ).replace(/[()[\]{}<>«»‹›≤≥]/g, (bracket, at: number) =>
    levels[at] % 2 ? (bidi.getMirroredCharacter(bracket) ?? bracket) : bracket,
  );
  return {text, rightToLeft, levels};
};

/** From reading order to left-to-right order. */
export const visualOrder = <Piece extends {level: number}>(pieces: Piece[]) => {
  const ordered = [...pieces];
  const highest = pieces.reduce((most, {level}) => Math.max(most, level), 0);
  for (let level = highest; level > 0; level--) {
    for (let start = 0; start < ordered.length; start++) {
      let end = start;
      while (end < ordered.length && ordered[end].level >= level) {
        end++;
      }
      ordered.splice(
        start,
        end - start,
        ...ordered.slice(start, end).reverse(),
      );
      start = end;
    }
  }
  return ordered;
};
