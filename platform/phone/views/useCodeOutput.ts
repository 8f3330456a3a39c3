import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type {Reading} from './scannedCodes';

const types: ScannedObjectType[] = [
  'qr',
  'data-matrix',
  'pdf-417',
  'code-128',
  'code-39',
  'code-93',
  'ean-8',
  'ean-13',
  'upc-e',
  'itf-14',
];

/** On iOS the camera reads codes itself. Android has its own version of this file. */
export const useCodeOutput = (
  onReadings: (readings: Reading[]) => void,
): CameraOutput =>
  useObjectOutput({
    types,
    onObjectsScanned: objects =>
      onReadings(
        objects
          .filter(isScannedCode)
          .map(code => ({format: code.type, payload: code.value})),
      ),
  });
