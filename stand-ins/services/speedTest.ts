import {sleep} from '../../platform/clock';
import {refuseIfCancelled} from '../../platform/deadline';
import {MeasuringError} from '../../services/measuring/fault';
import {speedTestStages} from '../../services/speedTest';
import type {SpeedTest} from '../../services/speedTest';
import type {StandInSite} from '../site/site';

const stageMs = 400;

export const createStandInSpeedTest = ({state}: StandInSite): SpeedTest => ({
  hasServer: () => true,
  async run({signal, onProgress} = {}) {
    for (const stage of speedTestStages) {
      if (state.route === 'none') {
        throw new MeasuringError('offline');
      }
      onProgress?.({stage, fraction: 0.5});
      await sleep(stageMs, signal);
      refuseIfCancelled(signal);
    }
    return {
      downMbps: 95,
      upMbps: 30,
      latencyMs: 18,
      jitterMs: 3,
      lossPct: 0,
      isp: 'Example Telecom',
      overMobileData: state.route === 'cellular',
    };
  },
});
