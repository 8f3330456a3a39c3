import {createHash} from 'node:crypto';
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {testFilesContract} from '../../tests/support/filesContract';
import {replaceNativeModule, runAs} from '../../tests/support/nativeModules';

const scratch = fs.mkdtempSync(join(tmpdir(), 'phone-'));
afterAll(() => fs.rmSync(scratch, {recursive: true}));
fs.mkdirSync(`${scratch}/Caches`);

const withCallback =
  (work: (...paths: string[]) => unknown) =>
  (...args) => {
    const callback = args.pop();
    try {
      callback(null, work(...args));
    } catch (error) {
      callback(error.message);
    }
  };

// The less forgiving of the two platforms at each call, on a real folder.
const native = replaceNativeModule('ReactNativeBlobUtil', {
  getConstants: () => ({
    LibraryDir: `${scratch}/Library`,
    DocumentDir: `${scratch}/files`,
    CacheDir: `${scratch}/Caches`,
  }),
  fetchBlob() {},
  fetchBlobForm() {},
  excludeFromBackupKey: jest.fn(async url => void fs.statSync(url.slice(7))),
  exists: (path, callback) => callback(fs.existsSync(path)),
  stat: withCallback(path => ({size: String(fs.statSync(path).size)})),
  unlink: withCallback(path => fs.rmSync(path, {recursive: true})),
  cp: withCallback(fs.copyFileSync),
  mv: withCallback(fs.renameSync),
  ls: async path => fs.readdirSync(path),
  mkdir: async path => fs.mkdirSync(path, {recursive: !fs.existsSync(path)}),
  readFile: async (path, encoding) => fs.readFileSync(path, encoding),
  hash: async (path, kind) =>
    createHash(kind).update(fs.readFileSync(path)).digest('hex'),
  slice: async (from, to, start, end) =>
    fs.writeFileSync(to, fs.readFileSync(from).subarray(start, end)),
  writeFile: jest.fn(async (path, encoding, data, _transform, append) => {
    fs.mkdirSync(dirname(path), {recursive: true});
    const bytes =
      encoding === 'uri' ? fs.readFileSync(data) : Buffer.from(data, encoding);
    fs.writeFileSync(path, bytes, {flag: append ? 'a' : 'w'});
  }),
});
const {createPhoneFiles} = require('./files');

let folders = 0;
describe.each(['ios', 'android'] as const)('on %s', os =>
  testFilesContract(() => {
    runAs(os);
    const files = createPhoneFiles();
    return [files, `${files.dataDir}/${folders++}`];
  }),
);

test('on iOS nothing is written until the folder is out of backups', async () => {
  runAs('ios');
  const files = createPhoneFiles();
  const path = `${files.dataDir}/job.json`;
  native.excludeFromBackupKey.mockRejectedValueOnce(new Error('not marked'));
  await expect(files.writeText(path, '{}')).rejects.toThrow('not marked');
  expect(fs.existsSync(path)).toBe(false);

  await files.writeText(path, '{}');
  expect(native.excludeFromBackupKey).toHaveBeenLastCalledWith(
    `file://${dirname(files.dataDir)}`,
  );
});

test('an append that iOS drops in silence rejects', async () => {
  const files = createPhoneFiles();
  const [pdf, photo] = [`${files.dataDir}/a.pdf`, `${files.dataDir}/a.jpg`];
  await files.writeText(pdf, '%PDF');
  await files.writeText(photo, 'photo');
  native.writeFile.mockResolvedValueOnce(undefined);

  await expect(files.appendFile(pdf, photo)).rejects.toThrow('4 bytes of 9');
});

test('reading or appending a range leaves no file in the cache', async () => {
  const files = createPhoneFiles();
  await files.writeText(`${files.dataDir}/b.jpg`, 'photo');
  await files.readBytes(`${files.dataDir}/b.jpg`, 1, 3);
  await files.appendFile(
    `${files.dataDir}/b.pdf`,
    `${files.dataDir}/b.jpg`,
    [1, 3],
  );
  expect(native.writeFile.mock.lastCall[1]).toBe('uri');
  expect(await files.list(files.cacheDir)).toEqual([]);
});
