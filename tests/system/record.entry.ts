import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import type {FontFace} from '../../platform/fonts';
import {reportDesk} from '../support/reportDesk';
import {fullJob} from '../support/reportJobs';

const cases = [
  {type: 'acceptance', language: 'ar', watermark: true},
  {type: 'survey', language: 'tr', watermark: false},
] as const;

/** Runs on each engine. */
export const main = async (fonts: Record<FontFace, string>) => {
  const pdfs = [];
  for (const choice of cases) {
    const file = fullJob({language: choice.language, photos: 4});
    file.points[1].notes = '仓库 😀 "\\ \u0007\u2028 C\u0327 \ud83d';
    const desk = await reportDesk(file, async face => fromBase64(fonts[face]));
    pdfs.push(toBase64((await desk.issue(choice)).pdf));
  }
  return pdfs;
};
