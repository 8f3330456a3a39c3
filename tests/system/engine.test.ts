import {readFileSync} from 'node:fs';
import {fontFiles} from '../../platform/fonts';
import {runOnHermes} from '../support/hermes';

test('pdfkit and fontkit run on Hermes with the text polyfill', async () => {
  const font = readFileSync(
    `node_modules/${fontFiles.IBMPlexSans_700Bold}`,
    'base64',
  );
  const printed = await runOnHermes('tests/system/engine.entry.ts', {font});
  expect(JSON.parse(printed)).toEqual({
    order: [10, 9000],
    utf16: 'ع',
    fontName: 'IBMPlexSans-Bold',
    ending: '%%EOF',
  });
}, 600000);
