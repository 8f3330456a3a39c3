import {
  CameraRoll,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import type {Files} from '../files';
import {PermissionError} from '../permissionError';
import type {Pictures} from '../pictures';
import {requireAnyOf} from './androidPermission';
import {fileUri} from './fileUri';

const pageSize = 60;

const requireLibrary = async () => {
  if (Platform.OS === 'ios') {
    const status = await iosRequestReadWriteGalleryPermission();
    if (status !== 'granted' && status !== 'limited') {
      throw new PermissionError();
    }
  } else if (Number(Platform.Version) >= 34) {
    await requireAnyOf(
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    );
  } else if (Number(Platform.Version) === 33) {
    await requireAnyOf('android.permission.READ_MEDIA_IMAGES');
  } else {
    await requireAnyOf('android.permission.READ_EXTERNAL_STORAGE');
  }
};

export const createPhonePictures = (files: Files): Pictures => ({
  async shrink(source, target, {maxSide, quality}) {
    const {default: Resizer} =
      await import('@bam.tech/react-native-image-resizer');
    const [rotation, folder, keepExif] = [0, null, false];
    const {path, width, height} = await Resizer.createResizedImage(
      // Given a bare path, Android ignores the orientation.
      source.startsWith('/') ? fileUri(source) : source,
      maxSide,
      maxSide,
      'JPEG',
      quality,
      rotation,
      folder,
      keepExif,
      {mode: 'contain', onlyScaleDown: true},
    );
    await files.move(path, target).finally(() => files.remove(path));
    return {width, height};
  },
  async library(after) {
    // With access to chosen photos only, Android would ask again on each page.
    if (after === undefined) {
      await requireLibrary();
    }
    const {edges, page_info: page} = await CameraRoll.getPhotos({
      first: pageSize,
      assetType: 'Photos',
      after,
    });
    return {
      uris: edges.map(({node}) => node.image.uri),
      next: page.has_next_page ? page.end_cursor : undefined,
    };
  },
  async saveToLibrary(path) {
    if (Platform.OS === 'ios') {
      // The library reads the photo back, and fails if it may only add.
      await requireLibrary();
    } else if (Number(Platform.Version) < 29) {
      await requireAnyOf('android.permission.WRITE_EXTERNAL_STORAGE');
    }
    await CameraRoll.saveAsset(fileUri(path), {type: 'photo'});
  },
});
