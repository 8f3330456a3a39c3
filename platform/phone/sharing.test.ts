import {createMemoryFiles} from '../../stand-ins/files';
import {replaceNativeModule, runAs} from '../../tests/support/nativeModules';
import {createPhoneSharing} from './sharing';

const sheet = replaceNativeModule('RNShare', {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
});
const saver = replaceNativeModule('NativeDocumentSaverAndroid', {
  save: jest.fn(async () => true),
});
const file = {
  path: '/data/1.pdf',
  name: '../Акт 1/2.pdf',
  mimeType: 'application/pdf',
};

const setUp = async () => {
  const files = createMemoryFiles();
  await files.writeText(file.path, '%PDF');
  return {files, sharing: createPhoneSharing(files)};
};

test('shares a copy under its name, which the next launch removes', async () => {
  runAs('ios');
  const {files, sharing} = await setUp();
  sheet.open.mockResolvedValue({success: true});

  expect(await sharing.share(file)).toBe(true);
  const [copy] = files.paths();
  expect(copy).toMatch(/^\/cache\/outbox\/[\w-]+\/-Акт 1-2\.pdf$/);
  expect(sheet.open.mock.lastCall[0].urls).toEqual([
    `file://${encodeURI(copy)}`,
  ]);

  createPhoneSharing(files);
  expect(files.paths()).toEqual([file.path]);
});

test('backing out on iOS is false, and a failure rejects', async () => {
  runAs('ios');
  const {sharing} = await setUp();
  sheet.open.mockResolvedValueOnce({success: false});
  expect(await sharing.share(file)).toBe(false);

  sheet.open.mockRejectedValueOnce({code: 'CANCELLED'});
  expect(await sharing.save(file)).toBe(false);
  expect(sheet.open.mock.lastCall[0].saveToFiles).toBe(true);

  sheet.open.mockRejectedValueOnce(new Error('activityError'));
  await expect(sharing.save(file)).rejects.toThrow('activityError');
});

test('Android saves through the file picker, and does not count a closed sheet as shared', async () => {
  runAs('android');
  const {sharing} = await setUp();
  sheet.open.mockResolvedValueOnce({success: false, message: 'CANCELED'});

  expect(await sharing.share(file)).toBe(false);
  expect(await sharing.save(file)).toBe(true);
  expect(saver.save).toHaveBeenCalledWith(
    file.path,
    '-Акт 1-2.pdf',
    file.mimeType,
  );
});
