import {createSelector, createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {parseAddressRange} from '../devices/discovery/addressRange';
import type {
  ScanEnd,
  ScanOptions,
  ScanResult,
} from '../devices/discovery/types';
import {changesBetween} from '../devices/list/changes';
import type {Changes, ScanRecord} from '../devices/list/changes';
import {detailsToKeep, unchanging, withDetails} from '../devices/list/details';
import type {Reach} from '../devices/list/reach';
import {withRow} from '../devices/list/rows';
import type {Device, DeviceDetails} from '../domain/device';
import {inTurn, stopTurn} from './scanTurns';
import type {RootState, Thunk} from './store';

type ScanStatus =
  | {phase: 'idle'}
  /** `startedMs` is on the platform's monotonic clock. */
  | {phase: 'scanning'; startedMs: number; windowMs: number}
  | ({phase: 'ended'} & Pick<ScanResult, 'end' | 'notices'>);

interface ScannerState {
  status: ScanStatus;
  rows: Device[];
  reach?: Reach;
  /** What devices said after a sign-in, by their rows' keys. */
  details: Record<string, DeviceDetails>;
  /** The last scan that ran to its end, to compare the next one with. */
  baseline?: ScanRecord;
  changes?: Changes;
}

const initialState: ScannerState = {
  status: {phase: 'idle'},
  rows: [],
  details: {},
};

export const scannerSlice = createSlice({
  name: 'scanner',
  initialState,
  reducers: {
    started(
      state,
      {payload: [status, reach]}: PayloadAction<[ScanStatus, Reach]>,
    ) {
      const {rows, details, reach: before} = original(state) ?? initialState;
      const moved = before?.network.address !== reach.network.address;
      state.details = moved ? {} : detailsToKeep(details, rows);
      state.status = status;
      state.reach = reach;
      state.rows = [];
      state.changes = undefined;
    },
    listed(state, {payload}: PayloadAction<Device[]>) {
      state.rows = payload;
    },
    ended(state, {payload: scan}: PayloadAction<ScanRecord>) {
      const baseline = original(state)?.baseline;
      state.status = {phase: 'ended', end: scan.end, notices: scan.notices};
      state.rows = scan.devices;
      state.changes = baseline && changesBetween(baseline, scan);
      if (scan.end === 'completed') {
        state.baseline = scan;
      }
    },
    /** The last list stays. */
    neverStarted(state, {payload: end}: PayloadAction<ScanEnd>) {
      state.status = {phase: 'ended', end, notices: []};
    },
    /** Puts a re-addressed or rescanned device in place of the row with its key. */
    deviceUpdated(state, {payload: device}: PayloadAction<Device>) {
      state.rows = withRow(original(state)?.rows ?? [], device);
    },
    foundFrom(
      state,
      {payload: [key, reach]}: PayloadAction<[key: string, Reach]>,
    ) {
      if (state.details[key]) {
        state.details[key] = unchanging(state.details[key]);
      }
      state.reach = reach;
    },
    detailsRead(state, {payload}: PayloadAction<[key: string, DeviceDetails]>) {
      state.details[payload[0]] = payload[1];
    },
  },
});

const {started, listed, ended, neverStarted} = scannerSlice.actions;
export const {deviceUpdated, foundFrom, detailsRead} = scannerSlice.actions;

/** The latest scan's rows in IP order. A row is the same object until it changes. */
export const selectDevices = createSelector(
  [
    (state: RootState) => state.scanner.rows,
    (state: RootState) => state.scanner.details,
  ],
  (rows, details) =>
    rows.map(row =>
      details[row.key] ? withDetails(row, details[row.key]) : row,
    ),
);

export const selectScanStatus = (state: RootState) => state.scanner.status;

export const selectIsScanning = (state: RootState) =>
  state.scanner.status.phase === 'scanning';

export const selectReach = (state: RootState) => state.scanner.reach;

export const selectChanges = (state: RootState) => state.scanner.changes;

export const noScan = (end: ScanEnd): ScanResult => ({
  end,
  devices: [],
  notices: [],
  packetsSent: 0,
});

export const selectExtraRange = (state: RootState) =>
  parseAddressRange(state.scanOptions.extraRange).range;

type Overrides = Partial<Pick<ScanOptions, 'protocols' | 'windowSeconds'>>;

/** Scans with the remembered options, stopping any scan that runs. Never rejects. */
export const startScan =
  (overrides: Overrides = {}): Thunk<Promise<ScanResult>> =>
  (dispatch, getState, {platform, deviceLink}) =>
    inTurn(deviceLink, async signal => {
      const network = await platform.wifi.localNetwork().catch(() => undefined);
      if (!network) {
        dispatch(neverStarted('notOnWifi'));
        return noScan('notOnWifi');
      }
      const {protocols, windowSeconds} = {
        ...getState().scanOptions,
        ...overrides,
      };
      const extraRange = selectExtraRange(getState());
      const reach = {network, extraRange};
      const startedMs = platform.clock.monotonicMs();
      const windowMs = 1000 * windowSeconds;
      dispatch(started([{phase: 'scanning', startedMs, windowMs}, reach]));
      const result = await deviceLink
        .scan({
          protocols,
          windowSeconds,
          extraRange,
          signal,
          onDevices: devices => dispatch(listed(devices)),
        })
        .catch(() => ({
          ...noScan('failed'),
          devices: getState().scanner.rows,
        }));
      dispatch(ended({...result, reach, protocols: [...protocols]}));
      return {...result, devices: selectDevices(getState())};
    });

export const stopScan =
  (): Thunk<void> =>
  (_dispatch, _getState, {deviceLink}) =>
    stopTurn(deviceLink);
