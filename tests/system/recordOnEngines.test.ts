import {execFileSync} from 'node:child_process';
import {build} from 'esbuild';
import {chromium} from 'playwright-core';
import {loadNodeFont} from '../../desktop/node/fonts';
import {fontFiles, type FontFace} from '../../platform/fonts';
import {verifyRecord} from '../../reports';
import {createMemoryFiles} from '../../stand-ins/files';
import {runOnHermes} from '../support/hermes';
import {main} from './record.entry';

const entry = 'tests/system/record.entry.ts';
const fonts = {} as Record<FontFace, string>;

beforeAll(async () => {
  for (const face of Object.keys(fontFiles) as FontFace[]) {
    fonts[face] = Buffer.from(await loadNodeFont(face)).toString('base64');
  }
});

const onHermes = async () => JSON.parse(await runOnHermes(entry, fonts));

const inChromium = async () => {
  const {outputFiles} = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    globalName: 'entry',
    logLevel: 'silent',
  });
  const browser = await chromium.launch({
    executablePath:
      process.env.CHROMIUM ??
      execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim(),
    args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND'],
  });
  try {
    const page = await browser.newPage({
      locale: 'ar-EG',
      timezoneId: 'Asia/Kathmandu',
    });
    await page.addScriptTag({content: outputFiles[0].text});
    return await page.evaluate(`entry.main(${JSON.stringify(fonts)})`);
  } finally {
    await browser.close();
  }
};

test.each([
  ['on Hermes', onHermes],
  ['in Chromium', inChromium],
])(
  'a record built %s verifies on Node, and has the same bytes',
  async (_, issue) => {
    const pdfs: string[] = await issue();
    const host = {files: createMemoryFiles(), loadFont: loadNodeFont};
    for (const pdf of pdfs) {
      await host.files.writeBytes('/record.pdf', Buffer.from(pdf, 'base64'));
      expect(await verifyRecord(host, '/record.pdf')).toMatchObject({
        pagesCompared: true,
      });
    }
    expect(
      (await main(fonts)).map((pdf, index) => pdf === pdfs[index]),
    ).toEqual([true, true]);
  },
  600_000,
);
