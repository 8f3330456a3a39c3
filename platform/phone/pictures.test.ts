import {createMemoryFiles} from '../../stand-ins/files';
import {
  grantOnly,
  replaceNativeModule,
  runAs,
} from '../../tests/support/nativeModules';
import {PermissionError} from '../permissionError';

const files = createMemoryFiles();
const resizer = replaceNativeModule('ImageResizer', {
  createResizedImage: jest.fn(async () => {
    await files.writeText('/cache/resized.JPEG', 'small');
    return {path: '/cache/resized.JPEG', width: 1200, height: 1600};
  }),
});
const roll = replaceNativeModule('RNCCameraRoll', {
  getPhotos: async ({after}) => ({
    edges: [{node: {image: {uri: `ph://${after ?? 'first'}`}}}],
    page_info: {has_next_page: !after, end_cursor: 'second'},
  }),
  saveToCameraRoll: jest.fn(),
});
const ios = replaceNativeModule('RNCCameraRollPermission', {
  requestReadWritePermission: jest.fn(),
});
const pictures = require('./pictures').createPhonePictures(files);
const options = {maxSide: 1600, quality: 80};

test('shrinks without metadata, and leaves only the target', async () => {
  expect(
    await pictures.shrink('/cache/a #1.jpg', '/data/1.jpg', options),
  ).toEqual({width: 1200, height: 1600});
  expect(resizer.createResizedImage).toHaveBeenCalledWith(
    'file:///cache/a%20%231.jpg',
    1600,
    1600,
    'JPEG',
    80,
    'contain',
    true,
    0,
    null,
    false,
  );

  await expect(
    pictures.shrink('ph://1', '/data/1.jpg', options),
  ).rejects.toThrow('exists');
  expect(files.paths()).toEqual(['/data/1.jpg']);
});

test.each([
  [32, 'READ_EXTERNAL_STORAGE'],
  [33, 'READ_MEDIA_IMAGES'],
  [34, 'READ_MEDIA_VISUAL_USER_SELECTED'],
])(
  'Android API %i pages through the library with %s, asked once',
  async (version, permission) => {
    runAs('android', version);
    grantOnly();
    await expect(pictures.library()).rejects.toThrow(PermissionError);

    const asked = grantOnly(permission);
    expect(await pictures.library()).toEqual({
      uris: ['ph://first'],
      next: 'second',
    });
    expect(await pictures.library('second')).toEqual({uris: ['ph://second']});
    expect(asked).toHaveBeenCalledTimes(1);
  },
);

test('saving needs a permission on iOS and old Android only', async () => {
  grantOnly();
  runAs('android', 28);
  await expect(pictures.saveToLibrary('/data/1.jpg')).rejects.toThrow(
    PermissionError,
  );
  runAs('ios');
  ios.requestReadWritePermission.mockResolvedValue('blocked');
  await expect(pictures.saveToLibrary('/data/1.jpg')).rejects.toThrow(
    PermissionError,
  );
  expect(roll.saveToCameraRoll).not.toHaveBeenCalled();

  ios.requestReadWritePermission.mockResolvedValue('limited');
  await pictures.saveToLibrary('/data/1.jpg');
  runAs('android', 29);
  await pictures.saveToLibrary('/data/1.jpg');
  expect(roll.saveToCameraRoll).toHaveBeenCalledTimes(2);
});
