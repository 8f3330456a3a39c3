import {createRequire} from 'node:module';
import {fontFiles, type FontLoader} from '../../platform/fonts';
import {nodeFiles} from './files';

export const loadNodeFont: FontLoader = face =>
  nodeFiles.readBytes(createRequire(__filename).resolve(fontFiles[face]));
