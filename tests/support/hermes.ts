import {execFile} from 'node:child_process';
import {mkdir, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {promisify} from 'node:util';

const root = resolve(__dirname, '../..');
const hermes = join(
  root,
  'node_modules/hermes-engine-cli',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermes',
);

const run = (program: string, args: string[]) =>
  promisify(execFile)(program, args, {
    cwd: root,
    maxBuffer: Infinity,
    // Jest's value would make Babel and Metro build for tests.
    env: {...process.env, NODE_ENV: 'production'},
  });

/** Under the project, because Metro sees no file outside it. */
const inScratchFolder = async <T>(work: (folder: string) => Promise<T>) => {
  await mkdir(join(root, 'build'), {recursive: true});
  const folder = await mkdtemp(join(root, 'build/hermes-'));
  return work(folder).finally(() => rm(folder, {recursive: true}));
};

const bundle = (entry: string) =>
  inScratchFolder(async folder => {
    const [start, output] = [join(folder, 'start.js'), join(folder, 'out')];
    await writeFile(
      start,
      `require(${JSON.stringify(join(__dirname, 'hermesMain.js'))})
        .run(require(${JSON.stringify(entry)}));`,
    );
    await run(process.execPath, [
      join(root, 'node_modules/react-native/cli.js'),
      'bundle',
      ...['--config', join(__dirname, 'hermesMetro.config.js')],
      ...['--entry-file', start, '--bundle-output', output],
      ...['--platform', 'android', '--dev', 'false', '--minify', 'false'],
      ...['--max-workers', '2'],
    ]);
    return readFile(output, 'utf8');
  });

const bundles = new Map<string, Promise<string>>();

/**
 * Bundles `entry` (absolute, or from the project's root) as a release build
 * does, runs it on a Hermes VM and returns what it printed.
 *
 * An entry exports `main(input)`, which may be async; what it returns is
 * printed as JSON. One without `main` reads `globalThis.input` and prints with
 * `console.log`. Timers fire in order without waiting, and `performance.now`
 * moves with them. The VM has no files and no `Intl`. An error rejects.
 */
export const runOnHermes = async (entry: string, input: unknown = null) => {
  const path = resolve(root, entry);
  if (!bundles.has(path)) {
    bundles.set(path, bundle(path));
  }
  const code = await bundles.get(path);
  const json = JSON.stringify(JSON.stringify(input));
  return inScratchFolder(async folder => {
    const script = join(folder, 'script');
    await writeFile(script, `var input = JSON.parse(${json});\n${code}`);
    return (await run(hermes, ['-w', script])).stdout.trimEnd();
  });
};
