import {createHash} from 'node:crypto';
import {back, press, shown} from '../../tests/support/app';
import {readPdf, type Piece} from '../../tests/support/readPdf';
import {openReports} from '../../tests/support/reportsScreen';
import {openPreview} from '../../tests/support/signing';

const survey = {
  points: [
    {
      id: 'point-1',
      name: 'المدخل',
      notes: 'الكاميرا على العنوان 192.168.1.108 والإشارة -67 dBm عند الباب',
      order: 1,
    },
  ],
  linkReadings: [
    {
      id: 'l1',
      pointId: 'point-1',
      sent: 50,
      answered: 50,
      latencyMs: 6.2,
      jitterMs: 1.8,
      rssiDbm: -54,
      platform: 'android',
      at: '2027-01-06T13:00:00+03:00',
    },
  ],
};

const preview = async ({files}, language: string) => {
  await press(`Report language: ${language}`);
  await openPreview();
  const pdf = await files.readBytes(shown().getByTestId('pdf').props.path);
  await back();
  return {pages: readPdf(pdf), pdf: Buffer.from(pdf)};
};

/** The texts from left to right, on the first line that has them all. */
const acrossThePage = (pages: Piece[][], texts: string[]) =>
  pages
    .map(page => page.filter(({text}) => texts.includes(text)))
    .flatMap(page =>
      page.map(({y}) => page.filter(piece => Math.abs(piece.y - y) < 1)),
    )
    .find(line => line.length === texts.length)
    ?.sort((a, b) => a.x - b.x)
    .map(({text}) => text);

test('acceptance check 10: an Arabic survey report is mirrored, with values left to right and a full footer', async () => {
  const launched = await openReports(survey);
  await press('Document: Survey report');
  const english = await preview(launched, 'English');
  const {pages, pdf} = await preview(launched, 'العربية');

  const summaryRow = ['المدخل', '6.2 ms', '1.8 ms', '-54 dBm', '100'];
  expect(acrossThePage(english.pages, summaryRow)).toEqual(summaryRow);
  expect(acrossThePage(pages, summaryRow)).toEqual([...summaryRow].reverse());

  const note = [
    'عند الباب',
    '-67 dBm',
    '192.168.1.108',
    'الكاميرا على العنوان',
  ];
  expect(acrossThePage(pages, note)).toEqual(note);

  const content = /stream\n(\{.*\})\nendstream/.exec(pdf.toString())![1];
  expect(pages.length).toBeGreaterThan(3);
  for (const page of pages) {
    expect(page.filter(({y}) => y < 50).map(({text}) => text)).toEqual(
      expect.arrayContaining([
        expect.stringMatching(
          /^3FA91C-\d{8}-01 · \d{4}-\d\d-\d\d \d\d:\d\d [+-]\d\d:\d\d$/,
        ),
        createHash('sha256').update(content).digest('hex'),
      ]),
    );
  }
});
