import {NetworkError, type NetworkFault} from '../../platform/networkError';

const faults: Record<string, NetworkFault> = {
  ECONNREFUSED: 'refused',
  ETIMEDOUT: 'timeout',
  EHOSTUNREACH: 'unreachable',
  EHOSTDOWN: 'unreachable',
  ENETUNREACH: 'unreachable',
  ENETDOWN: 'unreachable',
  ENOTFOUND: 'unknownHost',
  EAI_AGAIN: 'unknownHost',
  EADDRINUSE: 'addressInUse',
  EACCES: 'denied',
  EPERM: 'denied',
  ABORT_ERR: 'cancelled',
};

export const toNetworkError = (error: NodeJS.ErrnoException) =>
  error instanceof NetworkError
    ? error
    : new NetworkError(faults[error.code ?? ''] ?? 'other', error.message);
