import {createHash} from 'node:crypto';
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {joinBytes} from '../../domain/bytes';
import type {Files} from '../../platform/files';

const makeFolderFor = (path: string) =>
  fs.mkdirSync(dirname(path), {recursive: true});

const write = async (path: string, content: string | Uint8Array) => {
  makeFolderFor(path);
  fs.writeFileSync(path, content);
};

const appendBytes = async (path: string, bytes: Uint8Array) => {
  makeFolderFor(path);
  fs.appendFileSync(path, bytes);
};

const scratch = new Uint8Array(1 << 20);

/** `[start, end)` of a file in pieces, each of which the next overwrites. */
function* piecesOf(path: string, start = 0, end = Infinity) {
  const file = fs.openSync(path, 'r');
  try {
    for (let at = start, length = 1; at < end && length > 0; at += length) {
      length = fs.readSync(
        file,
        scratch,
        0,
        Math.min(scratch.length, end - at),
        at,
      );
      yield scratch.subarray(0, length);
    }
  } finally {
    fs.closeSync(file);
  }
}

/**
 * The command line keeps no state, so both folders are temporary ones. It has
 * nothing else to do while it waits, so it uses the quicker, blocking calls.
 */
export const nodeFiles: Files = {
  dataDir: join(tmpdir(), 'camera-survey', 'data'),
  cacheDir: join(tmpdir(), 'camera-survey', 'cache'),
  readText: async path => fs.readFileSync(path, 'utf8'),
  readBytes: async (path, start, end) =>
    joinBytes(Array.from(piecesOf(path, start, end), piece => piece.slice())),
  writeText: write,
  writeBytes: write,
  appendBytes,
  async appendFile(path, source, range) {
    makeFolderFor(path);
    for (const piece of piecesOf(source, range?.[0], range?.[1])) {
      fs.appendFileSync(path, piece);
    }
  },
  async copy(from, to) {
    makeFolderFor(to);
    fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL);
  },
  async move(from, to) {
    if (fs.existsSync(to)) {
      throw new Error(`${to} already exists`);
    }
    makeFolderFor(to);
    fs.renameSync(from, to);
  },
  remove: async path => fs.rmSync(path, {recursive: true, force: true}),
  list: async folder => (fs.existsSync(folder) ? fs.readdirSync(folder) : []),
  size: async path => fs.statSync(path, {throwIfNoEntry: false})?.size,
  async sha256(path) {
    const hash = createHash('sha256');
    for (const piece of piecesOf(path)) {
      hash.update(piece);
    }
    return hash.digest('hex');
  },
  uriOf: path => pathToFileURL(path).href,
};
