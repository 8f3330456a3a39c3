import {Platform} from 'react-native';
import {v4 as uuid} from 'uuid';
import type {Files} from '../files';
import type {OutgoingFile, Sharing} from '../sharing';
import {fileUri} from './fileUri';

const asFileName = (name: string) =>
  name.replace(/[\p{Cc}/\\:*?"<>|]/gu, '-').replace(/^\.+/, '');

export const createPhoneSharing = (files: Files): Sharing => {
  // Another app may read its copy long after the sheet closes, so the copies
  // stay until the next launch.
  const outbox = `${files.cacheDir}/outbox`;
  const emptied = files.remove(outbox).catch(() => {});

  /** The receiver takes the name from the path, and Android shares only caches. */
  const openSheet = async (file: OutgoingFile, saveToFiles: boolean) => {
    const {default: Share} = await import('react-native-share');
    const copy = `${outbox}/${uuid()}/${asFileName(file.name)}`;
    await emptied;
    await files.copy(file.path, copy);
    const {success} = await Share.open({
      url: fileUri(copy),
      type: file.mimeType,
      failOnCancel: false,
      saveToFiles,
    });
    return success;
  };

  return {
    // On Android, true means that an app was chosen to receive the file.
    share: file => openSheet(file, false),
    async save(file) {
      if (Platform.OS === 'android') {
        const {default: Saver} =
          await import('./specs/NativeDocumentSaverAndroid');
        return Saver.save(file.path, asFileName(file.name), file.mimeType);
      }
      return openSheet(file, true).catch((error: {code?: string}) =>
        error.code === 'CANCELLED' ? false : Promise.reject(error),
      );
    },
    copyText(text) {
      void import('@react-native-clipboard/clipboard').then(
        ({default: Clipboard}) => Clipboard.setString(text),
      );
    },
  };
};
