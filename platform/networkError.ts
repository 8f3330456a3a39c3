export type NetworkFault =
  | 'refused'
  | 'timeout'
  | 'unreachable'
  | 'unknownHost'
  | 'addressInUse'
  | 'denied'
  | 'cancelled'
  | 'other';

/** What every socket and HTTP adapter rejects with, whatever its library threw. */
export class NetworkError extends Error {
  constructor(
    readonly fault: NetworkFault,
    message: string = fault,
  ) {
    super(message);
    this.name = 'NetworkError';
  }
}

export const faultOf = (error: unknown): NetworkFault =>
  error instanceof NetworkError ? error.fault : 'other';
