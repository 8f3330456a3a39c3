import {NetworkError} from '../../platform/networkError';
import type {NetworkFault} from '../../platform/networkError';

export type MeasuringFault =
  | 'offline'
  | 'notOnWifi'
  | 'noGateway'
  | 'networkChanged'
  | 'backgrounded'
  | 'scanStarted'
  | 'denied'
  | 'unknownHost'
  | 'unreachable'
  | 'routerUnreachable'
  | 'timeout'
  | 'refused'
  | 'uploadRefused'
  | 'notSpeedTest'
  | 'needsHttps'
  | 'serverOnSite'
  | 'noServer'
  | 'routerSilent'
  | 'noPublicAddress'
  | 'failed';

/** Why a measurement or lookup has no result. */
export class MeasuringError extends Error {
  constructor(readonly fault: MeasuringFault) {
    super(fault);
    this.name = 'MeasuringError';
  }
}

const ofNetwork: Partial<Record<NetworkFault, MeasuringFault>> = {
  denied: 'denied',
  refused: 'refused',
  timeout: 'timeout',
  unknownHost: 'unknownHost',
  unreachable: 'unreachable',
};

export const measuringFault = (error: unknown): MeasuringFault => {
  if (error instanceof MeasuringError) {
    return error.fault;
  }
  return (error instanceof NetworkError && ofNetwork[error.fault]) || 'failed';
};
