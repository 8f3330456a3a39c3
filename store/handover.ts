import {createSelector, original} from '@reduxjs/toolkit';
import type {ScanResult} from '../devices/discovery/types';
import type {Device} from '../domain/device';
import {matcherFor} from '../domain/handover/matching';
import {checkedAgainst} from '../domain/handover/networkCheck';
import {filledFrom} from '../domain/handover/unit';
import type {Unit} from '../domain/handover/unit';
import {timestamp} from '../domain/time';
import {editJob} from './jobs';
import {selectDevices} from './scanner';
import type {Thunk} from './store';

export const selectMatcher = createSelector([selectDevices], matcherFor);

/** A unit with what the latest scan adds to it, and its row there. */
export const lookUpUnit =
  (unit: Unit): Thunk<{unit: Unit; device?: Device}> =>
  (_dispatch, getState) => {
    const device = selectMatcher(getState())(unit)?.device;
    return {unit: device ? filledFrom(unit, device) : unit, device};
  };

/**
 * Only such a scan is evidence. The other notices narrow how far a scan reached,
 * which "could not be confirmed" allows for, and on some networks they never go away.
 */
export const ranProperly = ({end, notices}: ScanResult) =>
  end === 'completed' &&
  !notices.some(
    ({kind}) => kind === 'protocolFailed' || kind === 'deviceLimit',
  );

export const recordNetworkCheck =
  (jobId: string, devices: readonly Device[]): Thunk<Promise<void>> =>
  (dispatch, _getState, {platform}) =>
    dispatch(
      editJob(jobId, draft => {
        const at = timestamp(platform.clock.now());
        // Reading hundreds of units through the draft's proxies is slow.
        Object.assign(
          draft,
          checkedAgainst(original(draft) ?? draft, devices, at),
        );
      }),
    );
