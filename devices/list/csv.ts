import Papa from 'papaparse';
import type {Device} from '../../domain/device';
import {fields, valueOf} from './fields';
import type {Field, Words} from './fields';

/** Without it a spreadsheet does not read the file as UTF-8. */
const byteOrderMark = '\ufeff';

const formula = /^\s*[=+\-@＝＋－＠]/;
/** What may stand around the digits of a date, a time or an amount. */
const aroundFigures =
  /(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|[ap]m|[$€£¥₺₽]/gi;
const figures = /^[ \d\u0660-\u066c\u06f0-\u06f9.,:/e+%()-]+$/i;
/** Truth values, error values, and the apostrophe that a spreadsheet swallows. */
const reserved = /^(true|false|[#'][^"\r\n]*)$/i;

/** Whether a spreadsheet would round or rewrite it. */
const readsAsValue = (text: string) =>
  reserved.test(text) ||
  (/[\d\u0660-\u0669\u06f0-\u06f9]/.test(text) &&
    figures.test(text.replace(aroundFigures, '')));

/** Where a point groups thousands, 192.168.100.200 is a number too. */
const readsAsThousands = (text: string) => /^\d+(\.\d{3})+$/.test(text);
const never = () => false;

/** What a spreadsheet would misread in each column that is not free text. */
const misread: Partial<Record<Field, (text: string) => boolean>> = {
  ip: readsAsThousands,
  mask: readsAsThousands,
  gateway: readsAsThousands,
  mac: never,
  httpPort: never,
  tcpPort: never,
  onvifPort: never,
};

const asText = (text: string, field: Field) => {
  if (formula.test(text)) {
    return `'${text}`;
  }
  return (misread[field] ?? readsAsValue)(text) ? `="${text}"` : text;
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
