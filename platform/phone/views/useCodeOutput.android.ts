import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {Reading} from './scannedCodes';

const barcodeFormats: TargetBarcodeFormat[] = [
  'qr-code',
  'data-matrix',
  'pdf-417',
  'code-128',
  'code-39',
  'code-93',
  'ean-8',
  'ean-13',
  'upc-a',
  'upc-e',
  'itf',
];

export const useCodeOutput = (
  onReadings: (readings: Reading[]) => void,
): CameraOutput =>
  useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned: codes =>
      onReadings(
        codes.map(code => ({format: code.format, payload: code.rawValue})),
      ),
    // One frame could not be read, and the next is on its way.
    onError: () => {},
  });
