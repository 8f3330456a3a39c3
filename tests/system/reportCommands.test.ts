import {createHash} from 'node:crypto';
import {
  copyFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import {tinyJpeg} from '../support/jpegs';
import {inScratchFolder} from '../support/reportCommands';
import {fullJob} from '../support/reportJobs';

const {path, cli, tool, report} = inScratchFolder();
const reportTo = (out: string, ...more: string[]) =>
  cli('report', 'job.json', '--type', 'acceptance', '--out', out, ...more);

test('the example is issued and verifies', () => {
  copyFileSync('examples/job.json', path('job.json'));
  const issued = reportTo('r.pdf');
  expect(issued.stdout).toMatch(
    /^Id +B47E10-20270308-01\nIssued +2027-03-08 16:00 \+01:00\nFingerprint +[0-9a-f]{64}\n$/,
  );
  expect(cli('verify', 'r.pdf')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining(issued.stdout),
  });
  expect(readdirSync(path('.'))).toEqual(['job.json', 'r.pdf']);
});

test.each([
  ['saved again', ['r.pdf']],
  ['given another page', ['r.pdf', '--pages', '.', '1-z,1', '--']],
  ['overlaid', ['r.pdf', '--overlay', 'r.pdf', '--from=2', '--to=1', '--']],
])('a record that was %s does not verify', (_, args) => {
  report(fullJob({positions: 2}));
  tool('qpdf', ...args, 'changed.pdf');
  expect(cli('verify', 'changed.pdf')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('NOT as issued'),
  });
});

test('another layout version prints its content and exits 2', () => {
  report({...fullJob({positions: 2}), signerName: 'A\u009b2J'});
  const pdf = readFileSync(path('r.pdf'), 'latin1').replace(
    /"layoutVersion":\d/,
    '"layoutVersion":0',
  );
  const json = /stream\n(\{.*\})\nendstream/.exec(pdf)![1];
  writeFileSync(
    path('r.pdf'),
    pdf.replace(
      /[0-9a-f]{64}/,
      createHash('sha256').update(json, 'latin1').digest('hex'),
    ),
    'latin1',
  );
  expect(cli('verify', 'r.pdf')).toMatchObject({
    status: 2,
    stdout: expect.stringMatching(
      /"customer": "Example Market"[^]*"A\\u009b2J"/,
    ),
    stderr: expect.stringContaining('pages were not compared'),
  });
});

test('a second picture after the end of a photo stays out of the PDF', () => {
  mkdirSync(path('photos'));
  writeFileSync(
    path('photos/0.jpg'),
    Buffer.concat([tinyJpeg(0), Buffer.alloc(5000), tinyJpeg(1)]),
  );
  report(fullJob({positions: 1, photos: 1}));
  const pdf = readFileSync(path('r.pdf'));
  expect([0, 1].map(variant => pdf.includes(tinyJpeg(variant)))).toEqual([
    true,
    false,
  ]);
});

test('--out harms no input, no folder and, on failure, no earlier file', () => {
  const job = JSON.stringify(fullJob({positions: 2, photos: 2}));
  writeFileSync(path('job.json'), job);
  mkdirSync(path('photos'));
  writeFileSync(path('photos/0.jpg'), tinyJpeg());
  writeFileSync(path('r.pdf'), 'earlier');
  symlinkSync('job.json', path('link.pdf'));
  for (const [out, message] of [
    ['job.json', 'would overwrite an input'],
    ['link.pdf', 'would overwrite an input'],
    ['photos/0.jpg', 'would overwrite an input'],
    ['photos', 'must name a file'],
    ['none/r.pdf', 'folder that does not exist'],
    ['r.pdf', 'a photo of "Till" is missing'],
  ]) {
    expect(reportTo(out)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(message),
    });
  }
  expect(readdirSync(path('.'))).toEqual([
    'job.json',
    'link.pdf',
    'photos',
    'r.pdf',
  ]);
  expect(
    ['job.json', 'r.pdf'].map(name => readFileSync(path(name), 'utf8')),
  ).toEqual([job, 'earlier']);
  expect(reportTo('r.pdf', '--no-photos').status).toBe(0);
});
