/** Text as people type or paste it, brought to one spelling. */

const invisible = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const arabicDigit = /[\u0660-\u0669\u06f0-\u06f9]/g;
const dash = /[\u2010-\u2015\u2212]/g;

/** For identifiers and numbers: ASCII digits and punctuation, no direction marks. */
export const cleanTyped = (text: string) =>
  text
    .normalize('NFKC')
    .replace(invisible, '')
    .replace(arabicDigit, digit => String(digit.charCodeAt(0) % 16))
    .replace(dash, '-')
    .replace(/\u066b/g, '.')
    .replace(/\u060c/g, ',')
    .trim();

/** As `cleanTyped`, with no spaces anywhere. */
export const compactTyped = (text: string) =>
  cleanTyped(text).replace(/\s+/g, '');

/** For comparing and searching: upper case, with Turkish İ and ı as I. */
export const foldTyped = (text: string) =>
  compactTyped(text).toUpperCase().replace(/İ/g, 'I');

/** Takes a decimal comma or point. Undefined unless the whole text is one number. */
export const parseDecimal = (text: string): number | undefined => {
  const number = compactTyped(text).replace(',', '.');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(number) ? Number(number) : undefined;
};

/** A whole number has no decimals, so `4,096` and `4.096` both mean 4096. */
export const parseWhole = (text: string): number | undefined => {
  const number = compactTyped(text);
  if (/^[1-9]\d{0,2}([.,\u066c]\d{3})+$/.test(number)) {
    return Number(number.replace(/\D/g, ''));
  }
  const value = /[.,]\d{3}/.test(number) ? undefined : parseDecimal(number);
  return Number.isInteger(value) ? value : undefined;
};
