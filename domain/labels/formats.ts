/**
 * The payloads that hold more than a serial, in upper case. Each format picks
 * out the fields that it wants, so an unknown field is dropped like a secret.
 */
import {parseMac} from '../mac';
import type {LabelFields} from './label';
import {
  couldBeSecret,
  isLongSerial,
  isModel,
  isPlainSerial,
  shortSerialLength,
} from './shapes';

type Format = (text: string) => LabelFields | undefined;

const isSerial = (text = '') => isPlainSerial(text) || isLongSerial(text);

/** Where only its place says that a field is the model, one that could be a code is dropped. */
const placedModel = (text = '') =>
  isModel(text) && !text.split(' ').some(couldBeSecret) ? text : undefined;

export const isWebAddress = (text: string) =>
  /^([A-Z][A-Z0-9+.-]*:\/\/\S*|([A-Z0-9-]+\.)+[A-Z][A-Z0-9]+([/?]\S*)?)$/.test(
    text,
  );

/** Dahua and Imou: `{SN:…,DT:…,SC:…}`, which is not JSON. */
const namedFields: Format = text => {
  const fields = text
    .replace(/["']/g, '')
    .split(/[{},;|\r\n\t]| (?=[A-Z/]+ *:)/)
    .map(field => /^([A-Z/]+) *:(.*)$/.exec(field.trim()));
  const valuesOf = (name: RegExp) =>
    fields.flatMap(field =>
      field && name.test(field[1]) ? field[2].trim() : [],
    );
  const [serial, ...others] = valuesOf(/^S\/?N$/);
  const [model = ''] = valuesOf(/^DT$/);
  const [mac = ''] = valuesOf(/^MAC$/);
  return isSerial(serial) && others.every(other => other === serial)
    ? {serial, model: isModel(model) ? model : undefined, mac: parseMac(mac)}
    : undefined;
};

/** Ezviz and Hikvision: host, serial, code, model. Pasting turns the breaks into spaces. */
const fourLines: Format = text => {
  const [host, serial, , model] = text.split(/\s+/);
  return isWebAddress(host) &&
    isSerial(serial) &&
    serial.length === shortSerialLength
    ? {serial, model: placedModel(model)}
    : undefined;
};

const isDahuaSerial = (text = '') =>
  /^[A-Z0-9]{14,15}$/.test(text) && /\d/.test(text) && /[A-Z]/.test(text);

/** Dahua: `serial:model:code` and `serial:model`. */
const serialFirst: Format = text => {
  const [serial, ...rest] = text.split(':').map(field => field.trim());
  return isDahuaSerial(serial) && (rest.length === 1 || rest.length === 2)
    ? {serial, model: placedModel(rest[0])}
    : undefined;
};

/** Dahua: `model,serial`. */
const modelFirst: Format = text => {
  const [model, serial, ...rest] = text.split(',').map(field => field.trim());
  return isDahuaSerial(serial) && isModel(model) && rest.length === 0
    ? {serial, model: placedModel(model)}
    : undefined;
};

/** Dahua: a link that names the serial, or ends in `=serial`. */
const link: Format = text => {
  const [, name = '', serial] =
    /[?&](SN|SERIAL)=([^&#]*)/.exec(text) ??
    /([A-Z_]*)=([^=]*)$/.exec(text) ??
    [];
  return isWebAddress(text) &&
    isDahuaSerial(serial) &&
    !/^(SC|RC|RD)$|CODE|KEY|PASS|PWD|SECRET|TOKEN/.test(name)
    ? {serial}
    : undefined;
};

const formats = [namedFields, fourLines, serialFirst, modelFirst, link];

export const pickFields: Format = text =>
  formats.reduce<LabelFields | undefined>(
    (found, format) => found ?? format(text),
    undefined,
  );
