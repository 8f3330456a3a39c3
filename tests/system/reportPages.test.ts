import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {languages} from '../../domain/language';
import {exifSegment} from '../support/jpegs';
import {inScratchFolder} from '../support/reportCommands';
import {company, fullJob, issuedAt} from '../support/reportJobs';

const {path, tool, report} = inScratchFolder();

const words = () =>
  [
    ...tool('pdftotext', '-bbox', 'r.pdf', '-').matchAll(
      /xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g,
    ),
  ].map(([, left, , right, bottom, text]) => ({
    text,
    left: +left,
    right: +right,
    bottom: +bottom,
  }));
const leftOf = (text: string) => words().find(word => word.text === text)!.left;

test('the acceptance record prints every fact, and no unknown as a pass', () => {
  const text = report({
    ...fullJob(),
    company,
    replaces: '3FA91C-20270105-01',
  }).join('');
  for (const fact of [
    'Example Security',
    'Replaces 3FA91C-20270105-01',
    'Guarantee starts 2027-01-06',
    'Accepted with reservations',
    'DS-2CD2143G2-I20240115AAWRK12345600 44:47:cc:00:00:00',
    'DS-7616NI-K21620240115CCRRK12345678WCVU',
    'Firmware: V5.7.3 build 220112',
    'On the label: K12345604',
    'Planned: IPC-HFW2431S',
    'MAC inferred',
    'MAC unknown',
    '192.168.1.250',
    '“Could not be confirmed” is not a fault.',
    '15 Car park DS-2CD2143G2-I No device recorded',
    'The landlord refused drilling.',
    'K99999999',
    '1 Entrance Pass Pass Not checked',
    '13 Çıkış Not checked Not checked Not checked',
    'Remote view works Fail',
    'Customer trained Not checked',
    'fit a hood. 2027-01-20',
    '38.423700, -27.142800 ±8 m',
    'What this record does not claim',
    'It proves neither who signed nor when',
    'Signed on the screen',
  ]) {
    expect(text.replace(/\s+/g, ' ')).toContain(fact);
  }
  expect(tool('qpdf', '--json', '--json-key=outlines', 'r.pdf')).toContain(
    '"title": "Installed devices"',
  );
});

test('empty sections are left out, and lines are left to sign on', () => {
  const {job, points} = fullJob({positions: 2});
  const text = report({job, points: [{...points[1], checks: {}}]}).join('');
  expect(text).not.toMatch(
    /Installed devices|Other equipment|Replaced|Camera checks|System checks|Notes by|Photos|Pass|Checks failed|\ufffd/,
  );
  expect(text).toMatch(
    /To be ticked by hand[^]*Outcome:\s+Accepted [^]*Signature and date/,
  );
  expect(text).not.toContain('Not recorded');
});

test('the first page counts failed checks, and a disk lacks no address', () => {
  const pages = report(fullJob());
  expect(pages[0]).toMatch(/16 14 1 1 4 2\s[^]*Checks failed/);
  expect(pages.join('')).toContain('Disk WD84PURZ — —');
});

test('a replaced device’s inferred MAC prints as inferred', () => {
  const job = fullJob({positions: 1});
  job.replacements[0].oldMacInferred = true;
  expect(report(job).join('')).toMatch(
    /44:47:cc:00:09:09\s+MAC inferred[^]*An inferred MAC/,
  );
});

test('a character that the fonts lack is explained above the signatures', () => {
  const job = fullJob({positions: 1});
  job.points[0].name = '仓库';
  expect(report(job).at(-1)).toMatch(
    /\ufffd stands for a character[^]*Signatures/,
  );
});

test.each(languages)(
  'in %s, both reports are sound, within the margins and footed',
  language => {
    for (const type of ['acceptance', 'survey']) {
      const pages = report(
        {...fullJob({language}), company, issuedAt},
        type,
        language,
      );
      tool('qpdf', '--check', 'r.pdf');
      tool('pdfdetach', '-saveall', 'r.pdf');
      const [fingerprint] = tool('sha256sum', 'record.json').split(' ');
      pages.forEach((page, index) => {
        expect(page).toContain('3FA91C-20270106-01 · 2027-01-06 14:30 +03:00');
        expect(page).toContain(fingerprint);
        expect(page.trim().split('\n').slice(-3).join(' ')).toMatch(
          new RegExp(`(^|\\D)${index + 1}(\\D|$)`),
        );
        expect(page).not.toMatch(/undefined|NaN|\ufffd/);
      });
      expect(
        words().filter(({left, right}) => left < 41.9 || right > 553.4),
      ).toEqual([]);
      expect(tool('pdffonts', 'r.pdf')).not.toMatch(/ no /);
    }
  },
);

test('Arabic mirrors the tables, and values stay left to right and searchable', () => {
  const job = fullJob({language: 'ar', positions: 4});
  report(job, 'survey');
  expect(leftOf('46–71')).toBeGreaterThan(leftOf('30.0'));
  const text = report(job, 'survey', 'ar').join('');
  expect(leftOf('46–71')).toBeLessThan(leftOf('30.0'));
  for (const found of [
    '192.168.1.108',
    '3c:ef:8c:12:ab:09',
    '-54 dBm',
    'DS-2CD2143G2-I',
    'ملاحظات',
    'الإضاءة',
    'شكرا',
  ]) {
    expect(text).toContain(found);
  }
  report(job, 'acceptance', 'ar');
  expect(leftOf('192.168.1.100')).toBeLessThan(
    leftOf('DS-2CD2143G2-I20240115AAWRK12345600'),
  );
  expect(leftOf('Manager')).toBeGreaterThan(300);
});

test('a long note runs over pages under repeated titles, and the signatures stay together', () => {
  const job = fullJob({positions: 1});
  const note = Array.from({length: 3400}, (_, index) => `w${index}`);
  job.points[0].notes = note.join(' ');
  const pages = report(job);
  expect(pages.join(' ').match(/\bw\d+/g)).toEqual(note);
  const withNote = pages.filter(page => /\bw\d+/.test(page));
  expect(withNote.length).toBeGreaterThan(2);
  withNote.forEach(page => expect(page).toContain('Notes and location'));
  expect(pages.at(-1)).toMatch(/Signatures[^]*Manager 1[^]*13:58/);
});

test.each([2, 3, 4, 5, 6, 7, 8])(
  'a photo with EXIF orientation %i prints upright',
  orientation => {
    mkdirSync(path('photos'));
    tool(
      'convert',
      '-size',
      '64x32',
      'xc:lime',
      '-fill',
      'red',
      '-draw',
      'rectangle 0,0 31,15',
      '-interlace',
      'JPEG',
      'plain.jpg',
    );
    const plain = readFileSync(path('plain.jpg'));
    const exif = exifSegment({0x0112: orientation, 0x8825: 1});
    writeFileSync(
      path('photos/0.jpg'),
      Buffer.concat([plain.subarray(0, 2), exif, plain.subarray(2)]),
    );
    const page = report(fullJob({positions: 1, photos: 1})).findIndex(text =>
      text.includes('Survey ·'),
    );
    tool(
      'pdftoppm',
      '-r',
      '40',
      '-f',
      `${page + 1}`,
      '-singlefile',
      'r.pdf',
      'page',
    );
    const onlyThePhoto = [
      '-fuzz',
      '20%',
      '-fill',
      'blue',
      '(',
      '+clone',
      '-fill',
      'white',
      '-opaque',
      'red',
      '-opaque',
      'lime',
      ')',
      '-compose',
      'difference',
      '-composite',
    ];
    const box = tool(
      'convert',
      'page.ppm',
      ...onlyThePhoto,
      '-format',
      '%@',
      'info:',
    );
    const corners = (...input: string[]) =>
      tool(
        'convert',
        ...input,
        '-format',
        '%[fx:w>h] ',
        '-write',
        'info:',
        '-scale',
        '2x2!',
        '-format',
        '%[fx:p{0,0}.r>.5]%[fx:p{1,0}.r>.5]%[fx:p{0,1}.r>.5]',
        'info:',
      );
    expect(corners('page.ppm', '-crop', box, '+repage')).toBe(
      corners('photos/0.jpg', '-auto-orient'),
    );
  },
);

const sharedJob = '../shared/examples/job.json';
(existsSync(sharedJob) ? test : test.skip)(
  'acceptance check 7: the sample job needs 22.6 Mbps and passes (skipped without ../shared)',
  () => {
    const text = report(
      JSON.parse(readFileSync(sharedJob, 'utf8')),
      'survey',
    ).join('');
    expect(text).toMatch(/Required 22.6 Mbps[^]*Pass\s+The line is sufficient/);
  },
);
