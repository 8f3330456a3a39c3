/** Looking for one device. */
import type {ScanOptions, ScanResult} from '../devices/discovery/types';
import {isTwin} from '../devices/list/rows';
import {protocols} from '../domain/device';
import type {Device} from '../domain/device';
import {deviceUpdated, foundFrom, noScan, selectExtraRange} from './scanner';
import {inTurn} from './scanTurns';
import type {Thunk} from './store';

const windowSeconds = 5;

/** Lists only rows that may be `only` and were heard out. Never rejects. */
export const scanForDevice =
  (options: ScanOptions & {only: Device}): Thunk<Promise<ScanResult>> =>
  async (_dispatch, getState, {deviceLink}) => {
    const result = await deviceLink.scan(options).catch(() => noScan('failed'));
    const {rows} = getState().scanner;
    // A scan cut short may have heard only some of the device's protocols.
    const heardOut = result.end === 'completed' ? result.devices : [];
    return {
      ...result,
      devices: heardOut.filter(found => !isTwin(found, options.only, rows)),
    };
  };

/**
 * Looks for one device over every protocol, wherever it now is, and updates its
 * row. The result lists that row, or nothing. Never rejects.
 */
export const rescanDevice =
  (device: Device, cancel?: AbortSignal): Thunk<Promise<ScanResult>> =>
  (dispatch, getState, {deviceLink}) =>
    inTurn(
      deviceLink,
      async signal => {
        const extraRange = selectExtraRange(getState());
        const result = await dispatch(
          scanForDevice({
            protocols,
            windowSeconds,
            extraRange,
            only: device,
            signal,
          }),
        );
        const {devices, network} = result;
        if (devices.length !== 1 || !network) {
          return {...result, devices: []};
        }
        const row = {...devices[0], key: device.key};
        dispatch(foundFrom([row.key, {network, extraRange}]));
        dispatch(deviceUpdated(row));
        return {...result, devices: [row]};
      },
      cancel,
    );
