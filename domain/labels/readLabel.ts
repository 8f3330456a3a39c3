import type {ScannedCode} from '../../platform/nativeViews';
import {parseMac} from '../mac';
import {cleanTyped} from '../typed';
import {isWebAddress, pickFields} from './formats';
import type {
  AcceptedLabel,
  LabelFields,
  LabelDoubt,
  LabelReading,
  LabelRefusal,
} from './label';
import {sameSerial} from './serials';
import {
  hasProductCheckDigit,
  holdsSecret,
  isAxisSerial,
  isCloudId,
  isCodeSized,
  isLongSerial,
  isPlainSerial,
  isRegisterCode,
  shortSerialLength,
} from './shapes';

/** No label holds more; a longer payload is refused unread. */
const longestPayload = 512;

const refusalOf = (serial: string): LabelRefusal | undefined => {
  if (isCloudId(serial)) {
    return 'cloudId';
  }
  if (holdsSecret(serial)) {
    return 'secret';
  }
  return isRegisterCode(serial) ? 'registerCode' : undefined;
};

const doubtOf = (serial: string): LabelDoubt | undefined => {
  if (hasProductCheckDigit(serial)) {
    return 'checkDigit';
  }
  if (/^\d{9}$/.test(serial)) {
    return 'materialCode';
  }
  if (
    /^[0-9A-F]{12}$/.test(serial) &&
    /[A-F]/.test(serial) &&
    parseMac(serial)
  ) {
    return 'macAddress';
  }
  return serial.length < shortSerialLength ? 'short' : undefined;
};

const checked = (label: LabelFields, doubt?: LabelDoubt): LabelReading => {
  const refusal = refusalOf(label.serial);
  if (refusal) {
    return {refusal};
  }
  return isAxisSerial(label.serial)
    ? {label: {...label, mac: parseMac(label.serial)}}
    : {label, doubt};
};

const upperCase = (raw: string) =>
  cleanTyped(raw).toUpperCase().replace(/İ/g, 'I');

/** Whether text that was meant for another field is a label's payload, secret and all. */
export const isWholeLabel = (raw: string) =>
  raw.length <= longestPayload && pickFields(upperCase(raw)) !== undefined;

const read = (
  raw: string,
  readBare: (text: string) => LabelReading,
): LabelReading => {
  if (raw.length > longestPayload) {
    return {refusal: 'unrecognised'};
  }
  const text = upperCase(raw);
  const fields = pickFields(text);
  if (fields) {
    return checked(fields);
  }
  if (/^[0-9A-F]{2}([:-][0-9A-F]{2}){5}$/.test(text)) {
    const serial = text.replace(/[:-]/g, '');
    return isAxisSerial(serial) ? checked({serial}) : {refusal: 'macAddress'};
  }
  return isWebAddress(text) ? {refusal: 'appLink'} : readBare(text);
};

/** Strict, since a camera sees every code around: models, part numbers, passwords. */
const scannedBare = (serial: string): LabelReading =>
  isPlainSerial(serial) || isLongSerial(serial)
    ? checked({serial}, doubtOf(serial))
    : {refusal: refusalOf(serial) ?? 'unrecognised'};

/** Lenient, since disks and switches have serials of every shape. */
const typedBare = (text: string): LabelReading => {
  const parts = text.split(/\s+/);
  const serial = parts.join('');
  if (isLongSerial(serial)) {
    return {label: {serial}};
  }
  if (!/^[A-Z0-9][A-Z0-9/_-]{3,47}$/.test(serial)) {
    return {refusal: 'unrecognised'};
  }
  // Spaces may group a serial, but a code beside a serial or a model is not a group.
  const words = parts.filter(part => part.length >= 6);
  return words.length > 1 && words.some(isCodeSized)
    ? {refusal: 'secret'}
    : checked({serial}, doubtOf(serial));
};

export const readScannedCode = ({
  payload,
  productBarcode,
}: ScannedCode): LabelReading =>
  productBarcode ? {refusal: 'productBarcode'} : read(payload, scannedBare);

/** A typed serial, or a whole payload that was pasted. */
export const readTypedSerial = (text: string): LabelReading =>
  read(text, typedBare);

const worth = ({label, doubt}: AcceptedLabel) =>
  doubt ? 0 : label.model ? 2 : 1;

/** Of the codes in one frame, the one that says most. Never a guess between two units. */
export const bestReading = (
  readings: readonly LabelReading[],
): LabelReading => {
  const [best, ...others] = readings
    .filter(reading => reading.label !== undefined)
    .sort((a, b) => worth(b) - worth(a));
  if (!best) {
    return readings[0] ?? {refusal: 'unrecognised'};
  }
  const rival = others.some(
    other =>
      worth(other) === worth(best) &&
      !sameSerial(other.label.serial, best.label.serial),
  );
  return rival ? {refusal: 'severalLabels'} : best;
};
