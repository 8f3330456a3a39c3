import {execFileSync} from 'node:child_process';

/** In points from the page's lower left corner. */
export interface Piece {
  text: string;
  x: number;
  y: number;
}

/** Each page's text. pdf.js is an ES module that Jest cannot load, so it runs apart. */
export const readPdf = (pdf: Uint8Array): Piece[][] =>
  JSON.parse(
    execFileSync(process.execPath, ['tests/support/pdfText.js'], {
      input: pdf,
      encoding: 'utf8',
      maxBuffer: Infinity,
    })
      .trim()
      .split('\n')
      .at(-1)!,
  );
