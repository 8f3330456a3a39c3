import {MeasuringError} from '../../services/measuring/fault';
import type {WanIp} from '../../services/wanIp';
import type {StandInSite} from '../site/site';

export const createStandInWanIp = ({state}: StandInSite): WanIp => {
  const get = async () => {
    if (state.route === 'none') {
      throw new MeasuringError('offline');
    }
    if (!state.network) {
      throw new MeasuringError('notOnWifi');
    }
    return '203.0.113.7';
  };
  return {get, ofRouter: get};
};
