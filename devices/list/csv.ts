import Papa from 'papaparse';
import type {Device} from '../../domain/device';
import {fields, valueOf} from './fields';
import type {Field, Words} from './fields';

/** Without it a spreadsheet does not read the file as UTF-8. */
const byteOrderMark = '\ufeff';

const formula = /^\s*[=+\-@＝＋－＠]/;
/** Numbers, dates and times, which a spreadsheet would round or rewrite. */
const figures = /^[\d.(][\d.,:/ e+%()-]*$/i;
/** Where a point groups thousands, 192.168.100.200 is a number too. */
const thousands = /^\d+(\.\d{3})+$/;

/** What a spreadsheet would misread in each column that is not free text. */
const misread: Partial<Record<Field, RegExp | false>> = {
  ip: thousands,
  mask: thousands,
  gateway: thousands,
  mac: false,
  httpPort: false,
  tcpPort: false,
  onvifPort: false,
};

const asText = (text: string, field: Field) => {
  if (formula.test(text)) {
    return `'${text}`;
  }
  const pattern = misread[field] ?? figures;
  return pattern && pattern.test(text) ? `="${text}"` : text;
};

/** A spreadsheet splits on semicolons wherever the comma marks decimals. */
const delimiterFor = (locale: string) =>
  (0.5).toLocaleString(locale).includes(',') ? ';' : ',';

/** What is unknown is an empty cell. */
export const devicesAsCsv = (
  devices: readonly Device[],
  words: Words,
  notesOf: (device: Device) => string[],
  locale: string,
) =>
  byteOrderMark +
  Papa.unparse(
    [
      [...fields.map(field => words[field]), words.notes],
      ...devices.map(device => [
        ...fields.map(field =>
          asText(valueOf(device, field, words) ?? '', field),
        ),
        notesOf(device).join(', '),
      ]),
    ],
    {delimiter: delimiterFor(locale), quotes: true},
  );
