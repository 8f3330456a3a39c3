import {fromBase64} from '@exodus/bytes/base64.js';
import PDFDocument from 'pdfkit';
import {sleep} from '../../platform/clock';
// Registers the font format.
import '../../reports/text/family';

/** Runs on Hermes: what the polyfills and the Babel settings are there for. */
export const main = async ({font}: {font: string}) => {
  const order: number[] = [];
  await Promise.all([9000, 10].map(ms => sleep(ms).then(() => order.push(ms))));

  const document = new PDFDocument({font: null});
  let pdf = '';
  document.on('data', (bytes: Uint8Array) => {
    pdf += new TextDecoder('latin1').decode(bytes);
  });
  const ended = new Promise(resolve => document.on('end', resolve));
  document.font(fromBase64(font)).text('Вход 1').end();
  await ended;

  return {
    order,
    utf16: new TextDecoder('utf-16be').decode(Uint8Array.of(0x06, 0x39)),
    fontName: /\/BaseFont \/\w+\+([\w-]+)/.exec(pdf)?.[1],
    ending: pdf.trim().slice(-5),
  };
};
