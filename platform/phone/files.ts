import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {v4 as uuid} from 'uuid';
import type {ByteRange, Files} from '../files';
import {fileUri} from './fileUri';

const {fs, ios} = BlobUtil;

const unless = (code: string) => (error: {code?: string}) => {
  if (error.code !== code) {
    throw error;
  }
  return undefined;
};

const makeFolder = (folder: string) => fs.mkdir(folder).catch(unless('EEXIST'));

const size = async (path: string) =>
  (await fs.exists(path)) ? Number((await fs.stat(path)).size) : undefined;

const sizeOfExisting = async (path: string) =>
  Number((await fs.stat(path)).size);

/** iOS ignores write errors when it copies from file to file. */
const expectSize = async (path: string, expected: number) => {
  const actual = await sizeOfExisting(path);
  if (actual !== expected) {
    throw new Error(`${path} holds ${actual} bytes of ${expected}`);
  }
};

const remove = async (path: string) => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};

const readWhole = async (path: string) =>
  fromBase64(await fs.readFile(path, 'base64'));

/** blob-util can cut a range only into another file. */
const withPiece = async <Result>(
  path: string,
  [start, end]: ByteRange,
  read: (piece: string) => Promise<Result>,
) => {
  const piece = `${fs.dirs.CacheDir}/${uuid()}`;
  try {
    await fs.slice(path, piece, start, end);
    await expectSize(piece, end - start);
    return await read(piece);
  } finally {
    await remove(piece);
  }
};

const readRange = async (path: string, start: number, end: number) => {
  const stop = Math.min(end, await sizeOfExisting(path));
  return stop > start
    ? withPiece(path, [start, stop], readWhole)
    : new Uint8Array();
};

export const createPhoneFiles = (): Files => {
  // No space in the name: blob-util would then fail to exclude it, silently.
  const home =
    Platform.OS === 'ios'
      ? `${fs.dirs.LibraryDir}/CameraSurvey`
      : fs.dirs.DocumentDir;
  let excluded = Platform.OS !== 'ios';

  /** Android's manifest keeps every file out of backups; iOS marks a folder. */
  const beforeWriting = async () => {
    if (!excluded) {
      await makeFolder(home);
      await ios.excludeFromBackupKey(home);
      excluded = true;
    }
  };
  const append = async (
    path: string,
    content: string,
    encoding: 'base64' | 'uri',
    length: number,
  ) => {
    await beforeWriting();
    const before = (await size(path)) ?? 0;
    await fs.appendFile(path, content, encoding);
    await expectSize(path, before + length);
  };
  const appendWhole = async (path: string, source: string) =>
    append(path, source, 'uri', await sizeOfExisting(source));
  /** Android would overwrite the file, and iOS would refuse to. */
  const makeWayFor = async (path: string) => {
    await beforeWriting();
    if (await fs.exists(path)) {
      throw new Error(`${path} already exists`);
    }
    await makeFolder(path.slice(0, path.lastIndexOf('/')));
  };

  return {
    dataDir: `${home}/data`,
    cacheDir: fs.dirs.CacheDir,
    readText: path => fs.readFile(path, 'utf8'),
    readBytes: (path, start = 0, end = Infinity) =>
      start === 0 && end === Infinity
        ? readWhole(path)
        : readRange(path, start, end),
    async writeText(path, text) {
      await beforeWriting();
      await fs.writeFile(path, text, 'utf8');
    },
    async writeBytes(path, bytes) {
      await beforeWriting();
      await fs.writeFile(path, toBase64(bytes), 'base64');
    },
    appendBytes: (path, bytes) =>
      append(path, toBase64(bytes), 'base64', bytes.length),
    appendFile: (path, source, range) =>
      range
        ? withPiece(source, range, piece => appendWhole(path, piece))
        : appendWhole(path, source),
    async copy(from, to) {
      await makeWayFor(to);
      await fs.cp(from, to);
    },
    async move(from, to) {
      await makeWayFor(to);
      await fs.mv(from, to);
    },
    remove,
    list: async folder => (await fs.ls(folder).catch(unless('ENOENT'))) ?? [],
    size,
    sha256: path => fs.hash(path, 'sha256'),
    uriOf: fileUri,
  };
};
