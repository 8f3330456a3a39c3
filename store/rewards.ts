import {addMinutes} from 'date-fns/addMinutes';
import {timestamp} from '../domain/time';
import {sleep} from '../platform/clock';
import type {HouseClip} from '../services/ads';
import {settingsChanged} from './settings';
import type {Thunk} from './store';

type Reward = 'adFree' | 'cleanExport';

export const adFreeMinutes = 30;
/** Long enough to load and play the longest rewarded video. */
const patienceMs = 120_000;

const changeCredits =
  (by: number): Thunk<void> =>
  (dispatch, getState) => {
    const watermarkCredits = Math.max(
      0,
      getState().settings.watermarkCredits + by,
    );
    dispatch(settingsChanged({watermarkCredits}));
  };

export const spendCredit = () => changeCredits(-1);

/** Resolves to whether the reward was earned: a failed or slow video gives nothing. */
export const watchForReward =
  (reward: Reward, houseClip: HouseClip): Thunk<Promise<boolean>> =>
  async (dispatch, _getState, {services, platform}) => {
    const waiting = new AbortController();
    const result = await Promise.race([
      services.ads.showRewarded(houseClip).catch(() => 'failed'),
      sleep(patienceMs, waiting.signal),
    ]);
    waiting.abort();
    if (result !== 'completed') {
      return false;
    }
    if (reward === 'adFree') {
      const until = addMinutes(platform.clock.now(), adFreeMinutes);
      dispatch(settingsChanged({adFreeUntil: timestamp(until)}));
    } else {
      dispatch(changeCredits(1));
    }
    return true;
  };
