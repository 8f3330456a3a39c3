import type {CodeScannerProps} from '../../nativeViews';
import {toScannedCodes} from './scannedCodes';
import {useCodeOutput} from './useCodeOutput';
import {Viewfinder} from './Viewfinder';

export const CodeScanner = ({onCodes, ...viewfinder}: CodeScannerProps) => {
  const output = useCodeOutput(readings => {
    const codes = toScannedCodes(readings);
    // A frame may still be in the reader when the camera is stopped.
    if (codes.length > 0 && viewfinder.active) {
      onCodes(codes);
    }
  });
  return <Viewfinder {...viewfinder} output={output} />;
};
