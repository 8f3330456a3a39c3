import {NetworkError} from './networkError';

/**
 * Calls `giveUp` once, when time runs out or `signal` aborts.
 * The function that it returns stops the watch.
 */
export const watchDeadline = (
  {timeoutMs, signal}: {timeoutMs: number; signal?: AbortSignal},
  giveUp: (error: NetworkError) => void,
) => {
  const stop = () => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', fire);
  };
  const fire = () => {
    stop();
    giveUp(new NetworkError(signal?.aborted ? 'cancelled' : 'timeout'));
  };
  const timer = setTimeout(fire, timeoutMs);
  signal?.addEventListener('abort', fire);
  return stop;
};

/** So that a request that is already cancelled sends nothing. */
export const refuseIfCancelled = (signal?: AbortSignal) => {
  if (signal?.aborted) {
    throw new NetworkError('cancelled');
  }
};
