import {lightFormat} from 'date-fns/lightFormat';
import type {Thunk} from './store';

/** Hands the CSV to the share sheet, and leaves no copy of its own behind. */
export const shareDeviceList =
  (csv: string): Thunk<Promise<void>> =>
  async (_dispatch, _getState, {platform: {files, sharing, clock}}) => {
    const name = `devices-${lightFormat(clock.now(), 'yyyyMMdd-HHmmss')}.csv`;
    const path = `${files.cacheDir}/${name}`;
    try {
      await files.writeText(path, csv);
      await sharing.share({path, name, mimeType: 'text/csv'});
    } finally {
      await files.remove(path);
    }
  };
