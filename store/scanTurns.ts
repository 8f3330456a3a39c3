import type {DeviceLink} from '../devices/deviceLink';

interface Turn {
  controller: AbortController;
  over: Promise<unknown>;
}

const turns = new WeakMap<DeviceLink, Turn>();

export const stopTurn = (link: DeviceLink) =>
  turns.get(link)?.controller.abort();

/**
 * Two scans at once would take each other's replies, so this stops the one
 * before and runs `scan` once its sockets are closed.
 */
export const inTurn = <Result>(
  link: DeviceLink,
  scan: (signal: AbortSignal) => Promise<Result>,
  cancel?: AbortSignal,
) => {
  stopTurn(link);
  const controller = new AbortController();
  const stop = () => controller.abort();
  cancel?.addEventListener('abort', stop);
  if (cancel?.aborted) {
    stop();
  }
  const over = Promise.allSettled([turns.get(link)?.over])
    .then(() => scan(controller.signal))
    .finally(() => cancel?.removeEventListener('abort', stop));
  turns.set(link, {controller, over});
  return over;
};
