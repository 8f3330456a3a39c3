import {createHash} from 'node:crypto';
import {loadNodeFont} from '../desktop/node/fonts';
import {exifSegment, tinyJpeg} from '../tests/support/jpegs';
import {reportDesk} from '../tests/support/reportDesk';
import {fullJob} from '../tests/support/reportJobs';
import {issueRecord, rewriteRecord, verifyRecord, writePreview} from '.';

const deskFor = (file = fullJob({positions: 3, photos: 3})) =>
  reportDesk(file, loadNodeFont);
const holds = (pdf: Uint8Array, part: Uint8Array | string) =>
  Buffer.from(pdf).includes(part as string);

test('the interface and a draft load no PDF library and no font', async () => {
  await jest.isolateModulesAsync(async () => {
    const refuse = () => {
      throw new Error('loaded');
    };
    jest.doMock('pdfkit', refuse).doMock('fontkit', refuse);
    const isolated = require('../tests/support/reportDesk');
    const desk = await isolated.reportDesk(fullJob({photos: 1}), refuse);
    expect((await desk.draft()).photoPaths).toEqual(['/job/photos/0.jpg']);
    await expect(desk.issue()).rejects.toThrow('loaded');
  });
  jest.dontMock('pdfkit').dontMock('fontkit');
});

test('issuing gives an id, and a fingerprint that is the hash of the attachment', async () => {
  const {issue, draft} = await deskFor();
  const {pdf, ...facts} = await issue({replaces: '3FA91C-20270105-01'});
  const json = /stream\n(\{.*\})\nendstream/.exec(
    Buffer.from(pdf).toString(),
  )![1];
  expect(facts).toEqual({
    reportId: '3FA91C-20270106-02',
    type: 'acceptance',
    language: 'en',
    includePhotos: true,
    replaces: '3FA91C-20270105-01',
    fingerprint: createHash('sha256').update(json).digest('hex'),
    createdAt: '2027-01-06T14:30:00+03:00',
    watermarked: false,
    signed: true,
    bytes: pdf.length,
  });
  const {reportId, issuedAt, signatures, ...signed} = JSON.parse(json);
  expect([reportId, issuedAt, signatures.customer.name]).toEqual([
    facts.reportId,
    '2027-01-06 14:30 +03:00',
    'Manager 1',
  ]);
  const {digest, expectedBytes} = await draft({replaces: facts.replaces});
  expect(digest).toBe(
    createHash('sha256').update(JSON.stringify(signed)).digest('hex'),
  );
  expect(expectedBytes / pdf.length).toBeCloseTo(1, 0);
});

test('signatures for other content are refused on issue and left off a preview', async () => {
  const {host, files, draft, details} = await deskFor();
  const signing = {...details.signing, digest: (await draft()).digest};
  await files.writeBytes('/job/photos/1.jpg', tinyJpeg(77));
  const changed = await draft();
  await expect(
    issueRecord(host, changed, {...details, signing}),
  ).rejects.toMatchObject({fault: 'signedOtherContent'});
  await writePreview(host, changed, {...details, signing});
  expect(holds(await files.readBytes(details.path), 'strokes')).toBe(false);
  await expect(verifyRecord(host, details.path)).rejects.toMatchObject({
    fault: 'draft',
  });
});

test('a kept PDF alone gives the record without its watermark', async () => {
  const {host, files, issue} = await deskFor();
  const {pdf: clean, ...cleanFacts} = await issue();
  const marked = await issue({watermark: true});
  expect(marked.pdf).not.toEqual(clean);
  expect(marked.fingerprint).toBe(cleanFacts.fingerprint);
  await files.remove('/job');
  await files.remove('/logo.jpg');
  expect(
    await rewriteRecord(host, {
      from: '/record.pdf',
      path: '/clean.pdf',
      watermark: false,
    }),
  ).toEqual(cleanFacts);
  expect(Buffer.compare(await files.readBytes('/clean.pdf'), clean)).toBe(0);
  expect((await verifyRecord(host, '/record.pdf')).pagesCompared).toBe(true);
});

test('a label photo never prints, and a survey has no installed photos', async () => {
  const file = fullJob({positions: 3, photos: 4});
  file.photos[3].showsLabel = true;
  const {issue} = await deskFor(file);
  const printed = async (choice: object) => {
    const {pdf} = await issue(choice);
    return [0, 1, 2, 3].filter(index => holds(pdf, tinyJpeg(index)));
  };
  expect(await printed({})).toEqual([0, 1, 2]);
  expect(await printed({type: 'survey'})).toEqual([0]);
  expect(await printed({includePhotos: false})).toEqual([]);
});

test('smaller copies stand in for the photos', async () => {
  const {files, issue} = await deskFor();
  await files.writeBytes('/small.jpg', tinyJpeg(50));
  const {pdf} = await issue({smallerCopy: async () => '/small.jpg'});
  expect([holds(pdf, tinyJpeg(50)), holds(pdf, tinyJpeg(0))]).toEqual([
    true,
    false,
  ]);
});

test('EXIF stays out of the PDF', async () => {
  const {host, files, issue} = await deskFor();
  await files.writeBytes(
    '/job/photos/0.jpg',
    tinyJpeg(0, exifSegment({0x8825: 1}, 'N38.4237')),
  );
  const {pdf} = await issue();
  expect([holds(pdf, 'N38.4237'), holds(pdf, tinyJpeg(0))]).toEqual([
    false,
    true,
  ]);
  await verifyRecord(host, '/record.pdf');
});

test('a photo is read only at its two ends', async () => {
  const {files, issue} = await deskFor();
  const small = tinyJpeg(0);
  await files.writeBytes(
    '/job/photos/0.jpg',
    Buffer.concat([small.slice(0, -2), Buffer.alloc(300_000), small.slice(-2)]),
  );
  const read = jest.spyOn(files, 'readBytes');
  await issue();
  expect(
    read.mock.calls
      .filter(([path]) => path === '/job/photos/0.jpg')
      .map(([, start, end]) => end! - start!),
  ).toEqual([4096, 2]);
});

test('writing a record again reads none of its photos', async () => {
  const {host, files, issue} = await deskFor();
  const small = tinyJpeg(0);
  await files.writeBytes(
    '/job/photos/0.jpg',
    Buffer.concat([small.slice(0, -2), Buffer.alloc(300_000), small.slice(-2)]),
  );
  await issue({watermark: true});
  const read = jest.spyOn(files, 'readBytes');
  await rewriteRecord(host, {
    from: '/record.pdf',
    path: '/clean.pdf',
    watermark: false,
  });
  const parts = await Promise.all(read.mock.results.map(({value}) => value));
  expect(Buffer.concat(parts).length).toBeLessThan(20_000);
  expect((await verifyRecord(host, '/clean.pdf')).pagesCompared).toBe(true);
});

test.each([
  ['photoMissing', undefined],
  ['photoNotJpeg', Buffer.from('\x89PNG\r\n', 'latin1')],
  ['photoNotJpeg', new Uint8Array()],
  ['photoDamaged', tinyJpeg().slice(0, -2)],
])('%s names the file and its position', async (fault, bytes) => {
  const {files, draft} = await deskFor();
  const path = '/job/photos/1.jpg';
  await (bytes ? files.writeBytes(path, bytes) : files.remove(path));
  await expect(draft()).rejects.toMatchObject({fault, path, position: 'Till'});
});

test.each([
  [
    '513 positions',
    fullJob({positions: 512}),
    (file: any) => file.points.push(file.points[0]),
  ],
  [
    '20001 characters',
    fullJob(),
    (file: any) => (file.points[0].notes = 'x'.repeat(20001)),
  ],
])('%s are refused', async (words, file, exceed) => {
  exceed(file);
  await expect((await deskFor(file)).draft()).rejects.toThrow(words);
});

test.each(['cancelling', 'a full disk', 'a deleted photo'])(
  '%s leaves the disk as it was',
  async mishap => {
    const {host, files, draft, details} = await deskFor();
    const prepared = await draft();
    await files.writeText(details.path, 'earlier');
    if (mishap === 'a deleted photo') {
      await files.remove('/job/photos/2.jpg');
    }
    const before = files.paths();
    const stop = new AbortController();
    const onProgress = (fraction: number) => {
      if (fraction > 0.2) {
        mishap === 'cancelling' ? stop.abort() : files.setFull(true);
      }
    };
    await expect(
      issueRecord(host, prepared, details, {onProgress, signal: stop.signal}),
    ).rejects.toThrow(
      {
        cancelling: 'cancelled',
        'a full disk': 'no space',
        'a deleted photo': 'is missing',
      }[mishap],
    );
    expect(files.paths()).toEqual(before);
    expect(await files.readText(details.path)).toBe('earlier');
  },
);

test('progress only rises, and ends at 1', async () => {
  const {host, draft, details} = await deskFor(fullJob({photos: 8}));
  const seen: number[] = [];
  await issueRecord(host, await draft(), details, {
    onProgress: fraction => seen.push(fraction),
  });
  expect(seen).toEqual([...new Set(seen)].sort());
  expect([seen[0], seen.length > 5, seen.at(-1)]).toEqual([0, true, 1]);
});
