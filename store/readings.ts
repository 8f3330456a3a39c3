import type {LinkReading, SiteReading} from '../domain/job';
import {MeasuringError} from '../services/measuring/fault';
import {editJob} from './jobs';
import {inTurn} from './scanTurns';
import type {Thunk} from './store';

/** A scan loads both the Wi-Fi and the thread that times the probes, so the later of the two ends the other. */
export const withoutScan =
  <Reading>(
    measure: (signal: AbortSignal) => Promise<Reading>,
    cancel: AbortSignal,
  ): Thunk<Promise<Reading>> =>
  (_dispatch, _getState, {deviceLink}) =>
    inTurn(
      deviceLink,
      signal =>
        measure(signal).catch(error => {
          throw signal.aborted && !cancel.aborted
            ? new MeasuringError('scanStarted')
            : error;
        }),
      cancel,
    );

/** A new reading replaces the old, so it counts even if the phone's clock went back. */
export const saveLinkReading = (jobId: string, reading: LinkReading) =>
  editJob(jobId, draft => {
    draft.linkReadings = [
      ...draft.linkReadings.filter(({pointId}) => pointId !== reading.pointId),
      reading,
    ];
  });

export const saveSiteReading = (jobId: string, reading: SiteReading) =>
  editJob(jobId, draft => {
    draft.siteReadings = [reading];
  });
