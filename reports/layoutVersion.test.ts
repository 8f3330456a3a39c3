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
    wording: '5da033f8f034cca1',
    'acceptance en': 'f28b5eb77c775356',
    'survey en': 'a5b2c93da54ba795',
    'acceptance tr': 'd3bbd5166688bf2f',
    'survey tr': '10642ae5214cd2a3',
    'acceptance ru': '397a455231d2e7b7',
    'survey ru': '73a9fe5e60145f8d',
    'acceptance ar': '482ee5772ba538b7',
    'survey ar': 'a39970a1d276a474',
    'acceptance es': 'e349bd7d122bdf97',
    'survey es': '6c81a8335aeb8523',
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
