import {createHash} from 'node:crypto';
import {constants, createReadStream} from 'node:fs';
import * as fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {pathToFileURL} from 'node:url';
import type {Files} from '../../platform/files';

const makeFolderFor = (path: string) =>
  fs.mkdir(dirname(path), {recursive: true});

const ignoreMissing = (error: NodeJS.ErrnoException) => {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return undefined;
};

const size = async (path: string) =>
  (await fs.stat(path).catch(ignoreMissing))?.size;

const write = async (path: string, content: string | Uint8Array) => {
  await makeFolderFor(path);
  await fs.writeFile(path, content);
};

const appendBytes = async (path: string, bytes: Uint8Array) => {
  await makeFolderFor(path);
  await fs.appendFile(path, bytes);
};

const readRange = async (path: string, start: number, end: number) =>
  end > start
    ? buffer(createReadStream(path, {start, end: end - 1}))
    : new Uint8Array();

/** The command line keeps no state, so both folders are temporary ones. */
export const nodeFiles: Files = {
  dataDir: join(tmpdir(), 'camera-survey', 'data'),
  cacheDir: join(tmpdir(), 'camera-survey', 'cache'),
  readText: path => fs.readFile(path, 'utf8'),
  // Copied, since a Buffer's `slice` and `toString` differ from a Uint8Array's.
  readBytes: async (path, start = 0, end = Infinity) =>
    new Uint8Array(await readRange(path, start, end)),
  writeText: write,
  writeBytes: write,
  appendBytes,
  appendFile: async (path, source, range) =>
    appendBytes(
      path,
      await (range ? readRange(source, ...range) : fs.readFile(source)),
    ),
  async copy(from, to) {
    await makeFolderFor(to);
    await fs.copyFile(from, to, constants.COPYFILE_EXCL);
  },
  async move(from, to) {
    if ((await size(to)) !== undefined) {
      throw new Error(`${to} already exists`);
    }
    await makeFolderFor(to);
    await fs.rename(from, to);
  },
  remove: path => fs.rm(path, {recursive: true, force: true}),
  list: async folder => (await fs.readdir(folder).catch(ignoreMissing)) ?? [],
  size,
  async sha256(path) {
    const hash = createHash('sha256');
    for await (const chunk of createReadStream(path)) {
      hash.update(chunk);
    }
    return hash.digest('hex');
  },
  uriOf: path => pathToFileURL(path).href,
};
