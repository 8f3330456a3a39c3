/** The command, installed as a user would, in an empty folder outside the checkout. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {makeDevice} from '../../stand-ins/site/makeDevice';
import {createLab} from '../support/namespaces';
import {plugDevices} from '../support/siteOnSockets';

let scratch;
let lab;
beforeEach(() => {
  scratch = mkdtempSync(join(tmpdir(), 'installed-'));
  lab = createLab();
});
afterEach(async () => {
  await lab.close();
  rmSync(scratch, {recursive: true});
});

const run = (cwd, program, ...args) =>
  execFileSync(program, args, {cwd, encoding: 'utf8', stdio: 'pipe'});

const sources = {
  'a tarball': () =>
    join(
      scratch,
      run('.', 'npm', 'pack', '--pack-destination', scratch)
        .trim()
        .split('\n')
        .at(-1),
    ),
  // This installs the last commit, not the working files.
  'a git URL': () => `git+file://${resolve('.')}`,
};

const fetchPage = `Promise.all(['', 'main.js'].map(file => fetch('http://127.0.0.1:8090/' + file)))
  .then(responses => console.log(responses.map(response => response.status).join()))`;

test.each(Object.keys(sources))(
  'from %s, all four commands run',
  async source => {
    const folder = join(scratch, 'project');
    mkdirSync(folder);
    run(folder, 'npm', 'init', '--yes');
    run(folder, 'npm', 'install', '--prefer-offline', sources[source]());
    const bin = join(folder, 'node_modules/.bin/camera-survey');

    const job = resolve('examples/job.json');
    run(
      folder,
      bin,
      'report',
      job,
      '--type',
      'acceptance',
      '--language',
      'ar',
      '--out',
      'record.pdf',
    );
    expect(run(folder, bin, 'verify', 'record.pdf')).toMatch(/[0-9a-f]{64}/);

    const lan = lab.lan();
    const laptop = lab.host();
    lan.plug(laptop, '10.7.0.5/24');
    await plugDevices(lab, lan, {devices: [makeDevice('dahua', '10.7.0.9')]});
    const {stdout} = await laptop.run(bin, 'scan', '--window', '3', '--json');
    expect(JSON.parse(stdout).devices).toMatchObject([{ip: '10.7.0.9'}]);

    await laptop.start(bin, 'demo').printed('http://127.0.0.1:8090/');
    expect((await laptop.run(process.execPath, '-e', fetchPage)).stdout).toBe(
      '200,200\n',
    );
  },
  900_000,
);
