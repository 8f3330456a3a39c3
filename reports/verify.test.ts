import {createHash} from 'node:crypto';
import fc from 'fast-check';
import {loadNodeFont} from '../desktop/node/fonts';
import {tinyJpeg} from '../tests/support/jpegs';
import {reportDesk} from '../tests/support/reportDesk';
import {fullJob} from '../tests/support/reportJobs';
import {rewriteRecord, verifyRecord} from '.';

let desk: Awaited<ReturnType<typeof reportDesk>>;
let issued: string;
let fingerprint: string;

const binary = (bytes: Uint8Array) => Buffer.from(bytes).toString('latin1');
const check = async (pdf: string) => {
  await desk.files.writeBytes('/given.pdf', Buffer.from(pdf, 'latin1'));
  return verifyRecord(desk.host, '/given.pdf');
};
const replaced = (from: string | RegExp, to: string) => {
  const pdf = issued.replace(from, () => to);
  expect(pdf).not.toBe(issued);
  return pdf;
};
/** Edits the attachment, and gives it the fingerprint that then fits. */
const refingerprinted = (from: string, to: string) => {
  const pdf = replaced(from, to);
  const json = /stream\n(\{.*\})\nendstream/.exec(pdf)![1];
  return pdf.replace(
    fingerprint,
    createHash('sha256').update(json, 'latin1').digest('hex'),
  );
};

beforeAll(async () => {
  desk = await reportDesk(fullJob({positions: 2, photos: 2}), loadNodeFont);
  const record = await desk.issue({watermark: true});
  [issued, fingerprint] = [binary(record.pdf), record.fingerprint];
});

test('a record as issued verifies', async () => {
  expect(await check(issued)).toMatchObject({
    reportId: '3FA91C-20270106-02',
    issuedAt: '2027-01-06 14:30 +03:00',
    fingerprint,
    pagesCompared: true,
  });
});

test.each([
  ['visible text', () => replaced(/Tf\[<0001/, 'Tf[<0002'), 'pages are not'],
  [
    'the attachment',
    () => replaced('Example Market', 'Another Market'),
    'does not match its fingerprint',
  ],
  [
    'the attachment and its fingerprint',
    () => refingerprinted('Example Market', 'Another Market'),
    'pages are not',
  ],
  [
    'a field that no page shows',
    () => refingerprinted('"address"', '"hidden1"'),
    'not the content of a record',
  ],
  [
    'the time, to none of the calendar',
    () => refingerprinted('"issuedAt":"2027-01', '"issuedAt":"2027-77'),
    'not the content of a record',
  ],
  [
    'a defect, to no position',
    () => refingerprinted('"position":1', '"position":9'),
    'pages are not',
  ],
  [
    'a photo',
    () => replaced(binary(tinyJpeg(1)), binary(tinyJpeg(7))),
    'picture 3 does not match',
  ],
  [
    'the order of the photos',
    () => {
      const [first, second] = [binary(tinyJpeg(0)), binary(tinyJpeg(1))];
      return issued
        .split(first)
        .map(part => part.split(second).join(first))
        .join(second);
    },
    'changed places',
  ],
  [
    'the watermark’s flag',
    () => replaced('/Stamp /Watermark', '/Stamp /None'),
    'pages are not',
  ],
  [
    'the end, by an update',
    () => `${issued}9 0 obj\n<</Type /Annot>>\nendobj\n%%EOF\n`,
    'appended',
  ],
  ['the length', () => issued.slice(0, -1), 'pages are not'],
  [
    'the length, within the attachment',
    () => issued.slice(0, 900),
    'cut short',
  ],
])('a change to %s is found', async (_, change, words) => {
  await expect(check(change())).rejects.toMatchObject({
    fault: 'altered',
    message: expect.stringContaining(words),
  });
});

test('no single byte can change', () =>
  fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(issued.length - 1)), async at => {
      const other = String.fromCharCode(issued.charCodeAt(at) ^ 1);
      await expect(
        check(issued.slice(0, at) + other + issued.slice(at + 1)),
      ).rejects.toMatchObject({name: 'ReportError'});
    }),
    {seed: 4, numRuns: 12},
  ));

test('another layout version has its content and photos checked, but not its pages', async () => {
  const other = refingerprinted('"layoutVersion":1', '"layoutVersion":0');
  expect(await check(other)).toMatchObject({
    layoutVersion: 0,
    pagesCompared: false,
    content: {job: {customer: 'Example Market'}},
  });
  await expect(
    rewriteRecord(desk.host, {
      from: '/given.pdf',
      path: '/new.pdf',
      watermark: false,
    }),
  ).rejects.toMatchObject({fault: 'otherLayout'});
  await expect(
    check(other.replace(binary(tinyJpeg(1)), binary(tinyJpeg(7)))),
  ).rejects.toMatchObject({fault: 'altered'});
});

test.each([
  ['', 'is not a PDF'],
  ['{"job": {}}', 'is not a PDF'],
  ['%PDF-1.4\n1 0 obj\n<<>>\nendobj\n', 'is not a Camera Survey record'],
])('%j is not a record', (text, words) =>
  expect(check(text)).rejects.toMatchObject({
    fault: 'notARecord',
    message: expect.stringContaining(words),
  }),
);
