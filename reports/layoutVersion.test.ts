import {createHash} from 'node:crypto';
import {loadNodeFont} from '../desktop/node/fonts';
import {reportTypes} from '../domain/job';
import {languages} from '../domain/language';
import {reportDesk} from '../tests/support/reportDesk';
import {fullJob} from '../tests/support/reportJobs';
import {layoutVersion} from './content/schema';
import {phrasesByLanguage} from './wording';

const shortHash = (data: string | Uint8Array) =>
  createHash('sha256').update(data).digest('hex').slice(0, 16);

/**
 * Records in people's hands verify only while these bytes stay the same. If
 * this fails, raise `layoutVersion` and add an entry: never edit a released one.
 */
const pinned: Record<number, Record<string, string>> = {
  1: {
    wording: '4026b590fa89df83',
    'acceptance en': 'd6e4ce50a6bd98eb',
    'survey en': 'bc7fdce68b623c80',
    'acceptance tr': '97dd39c0a9d2b8c7',
    'survey tr': 'ee361e97e2ed322f',
    'acceptance ru': 'ffce02953dd4ac35',
    'survey ru': '3d4aecb3340013ef',
    'acceptance ar': '30496ec44d8b12c3',
    'survey ar': '72ece7d7ca6eb418',
    'acceptance es': '3bf23c34d038555c',
    'survey es': 'd446bb73294b2d3e',
  },
};

test('the pages and the wording are those of this layout version', async () => {
  const found: Record<string, string> = {
    wording: shortHash(JSON.stringify(phrasesByLanguage)),
  };
  for (const language of languages) {
    const desk = await reportDesk(fullJob({language, photos: 7}), loadNodeFont);
    for (const type of reportTypes) {
      const {pdf} = await desk.issue({
        type,
        language,
        signerName: 'Manager 1',
        watermark: language !== 'en',
      });
      found[`${type} ${language}`] = shortHash(pdf);
    }
  }
  expect(found).toEqual(pinned[layoutVersion]);
});

test.each(languages)('%s fills the same blanks as English', language => {
  const blanks = (phrases: Record<string, string>) =>
    Object.entries(phrases).map(([key, text]) => [
      key,
      text.match(/\{\w+\}/g)?.sort(),
    ]);
  expect(blanks(phrasesByLanguage[language])).toEqual(
    blanks(phrasesByLanguage.en),
  );
});
