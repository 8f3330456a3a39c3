import {execFileSync, spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

const bin = resolve('desktop/bin.js');

/** Gives each test an empty folder in which to run the command line and the PDF tools. */
export const inScratchFolder = () => {
  let cwd = '';
  beforeEach(() => {
    cwd = mkdtempSync(join(tmpdir(), 'report-test-'));
  });
  afterEach(() => rmSync(cwd, {recursive: true}));

  const path = (name: string) => join(cwd, name);
  const cli = (...args: string[]) =>
    spawnSync(process.execPath, [bin, ...args], {cwd, encoding: 'utf8'});
  const tool = (program: string, ...args: string[]) =>
    execFileSync(program, args, {cwd, encoding: 'utf8', maxBuffer: Infinity});
  /** Writes `r.pdf`, and returns the text of its pages. */
  const report = (job: object, type = 'acceptance', language = 'en') => {
    writeFileSync(path('job.json'), JSON.stringify(job));
    const {stderr, status} = cli(
      'report',
      'job.json',
      '--type',
      type,
      '--language',
      language,
      '--out',
      'r.pdf',
    );
    expect([stderr, status]).toEqual(['', 0]);
    return tool('pdftotext', '-layout', 'r.pdf', '-')
      .replace(/[\u202a-\u202e]/g, '')
      .replace(/ +/g, ' ')
      .split('\f')
      .slice(0, -1);
  };
  return {path, cli, tool, report};
};
