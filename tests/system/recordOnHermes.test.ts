import {loadNodeFont} from '../../desktop/node/fonts';
import {fontFiles, type FontFace} from '../../platform/fonts';
import {verifyRecord} from '../../reports';
import {createMemoryFiles} from '../../stand-ins/files';
import {runOnHermes} from '../support/hermes';
import {main} from './record.entry';

test('a record built on Hermes verifies on Node, and has the same bytes', async () => {
  const fonts = {} as Record<FontFace, string>;
  for (const face of Object.keys(fontFiles) as FontFace[]) {
    fonts[face] = Buffer.from(await loadNodeFont(face)).toString('base64');
  }
  const pdfs: string[] = JSON.parse(
    await runOnHermes('tests/system/record.entry.ts', fonts),
  );
  const host = {files: createMemoryFiles(), loadFont: loadNodeFont};
  for (const pdf of pdfs) {
    await host.files.writeBytes('/record.pdf', Buffer.from(pdf, 'base64'));
    expect(await verifyRecord(host, '/record.pdf')).toMatchObject({
      pagesCompared: true,
    });
  }
  expect((await main(fonts)).map((pdf, index) => pdf === pdfs[index])).toEqual([
    true,
    true,
  ]);
}, 600_000);
