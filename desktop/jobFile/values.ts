/** Single values as people write them, each brought to the one form that is stored. */
import {isExists} from 'date-fns/isExists';
import {parseIp} from '../../domain/ipv4';
import {parseMac} from '../../domain/mac';
import {
  cleanTyped,
  foldTyped,
  parseDecimal,
  parseWhole,
} from '../../domain/typed';
import {fieldError, quoted, type FieldPath} from './fieldError';

type Reader = (value: unknown, path: FieldPath) => unknown;

const refuse = (value: unknown, path: FieldPath, wanted: string): never => {
  throw fieldError(path, `must be ${wanted}, not ${quoted(value)}`);
};

/** Letter case, spaces, hyphens and underscores make no difference to a name. */
export const foldName = (name: string) => foldTyped(name).replace(/[-_]/g, '');

export const findChoice = <Choice extends string>(
  choices: readonly Choice[],
  given: string,
) => choices.find(choice => foldName(choice) === foldName(given));

export const readText = (value: unknown, path: FieldPath) =>
  typeof value === 'string' || Number.isSafeInteger(value)
    ? String(value).trim()
    : refuse(value, path, 'text in quotes');

export const readNumber = (value: unknown, path: FieldPath, whole: boolean) => {
  const isCoordinate = path.at(-1) === 'lat' || path.at(-1) === 'lon';
  if (typeof value !== 'string') {
    return typeof value === 'number' ? value : refuse(value, path, 'a number');
  }
  if (
    !whole &&
    !isCoordinate &&
    /^[1-9]\d{0,2},\d{3}$/.test(cleanTyped(value))
  ) {
    throw fieldError(
      path,
      `is ambiguous: write ${quoted(value)} with a decimal point or with no comma`,
    );
  }
  return (
    (whole ? parseWhole(value) : parseDecimal(value)) ??
    refuse(value, path, whole ? 'a whole number' : 'a number')
  );
};

export const readFlag: Reader = (value, path) => {
  const index = ['FALSE', 'TRUE', 'NO', 'YES', '0', '1'].indexOf(
    foldTyped(String(value)),
  );
  return index < 0 ? refuse(value, path, 'true or false') : index % 2 === 1;
};

export const readChoice = (
  value: unknown,
  path: FieldPath,
  choices: readonly string[],
) =>
  findChoice(choices, String(value)) ??
  refuse(value, path, `one of ${choices.join(', ')}`);

const moment =
  /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[T ] ?([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)([.,]\d+)?)? ?(?:(Z|UTC|GMT)|(?:UTC|GMT)?([+-](?:0\d|1[0-4])):?([0-5]\d)?)?)?$/;

const readMoment = (value: unknown, path: FieldPath, wanted: string) => {
  const [
    ,
    year,
    month,
    day,
    hour,
    minute,
    second = '00',
    fraction = '',
    utc,
    hours,
    minutes = '00',
  ] =
    moment.exec(cleanTyped(String(value)).toUpperCase()) ??
    refuse(value, path, wanted);
  if (!isExists(Number(year), Number(month) - 1, Number(day))) {
    throw fieldError(path, `is not a day of the calendar: ${quoted(value)}`);
  }
  return {
    day: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
    time:
      hour &&
      `${hour.padStart(2, '0')}:${minute}:${second}${fraction.replace(',', '.').slice(0, 4)}`,
    offset: utc ? '+00:00' : hours && `${hours}:${minutes}`,
  };
};

export const readDay: Reader = (value, path) =>
  readMoment(value, path, 'a date such as 2027-01-06').day;

/** A record prints each time with its offset, and this computer's would be a guess. */
export const readTimestamp: Reader = (value, path) => {
  const wanted =
    'a time with its UTC offset, such as 2027-01-06T14:30:00+03:00';
  const {day, time, offset} = readMoment(value, path, wanted);
  return time && offset
    ? `${day}T${time}${offset}`
    : refuse(value, path, wanted);
};

const readMac: Reader = (value, path) =>
  parseMac(readText(value, path)) ??
  refuse(
    value,
    path,
    'a device’s MAC such as 44:47:cc:00:00:31 (leave it out if unknown)',
  );

const readIp: Reader = (value, path) =>
  parseIp(readText(value, path)) ??
  refuse(value, path, 'an IPv4 address such as 192.168.1.21');

const readSerial: Reader = (value, path) => cleanTyped(readText(value, path));

/** Text fields with a form of their own. */
export const readersByField = new Map<unknown, Reader>([
  ['deviceMac', readMac],
  ['oldMac', readMac],
  ['deviceIp', readIp],
  ['ip', readIp],
  ['deviceSerial', readSerial],
  ['labelSerial', readSerial],
  ['oldSerial', readSerial],
]);
