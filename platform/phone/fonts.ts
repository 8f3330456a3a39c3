import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {Files} from '../files';
import type {FontLoader} from '../fonts';

/** Both native builds copy the fonts in from `node_modules`. */
export const createFontLoader =
  (files: Files): FontLoader =>
  face =>
    files.readBytes(
      BlobUtil.fs.asset(`${Platform.OS === 'ios' ? '' : 'fonts/'}${face}.ttf`),
    );
