import type {ScannedCode} from '../../nativeViews';

export interface Reading {
  /** As either platform's library spells it. */
  format: string;
  payload?: string;
}

const namesProduct = (format: string, payload: string) =>
  /^(ean|upc)-/.test(format) ||
  (format.startsWith('itf') && payload.length === 14);

export const toScannedCodes = (readings: Reading[]): ScannedCode[] =>
  readings.flatMap(({format, payload}) =>
    payload ? [{payload, productBarcode: namesProduct(format, payload)}] : [],
  );
