import type {DeviceLink} from '../devices/deviceLink';

interface Turn {
  controller: AbortController;
  over: Promise<unknown>;
}

const turns = new WeakMap<DeviceLink, Turn>();

export const stopTurn = (link: DeviceLink) =>
  turns.get(link)?.controller.abort();

/**
 * Two scans at once would take each other's replies, and a scan spoils a
 * measurement. So this stops the work before, and runs `work` once that has ended.
 */
export const inTurn = <Result>(
  link: DeviceLink,
  work: (signal: AbortSignal) => Promise<Result>,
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
    .then(() => work(controller.signal))
    .finally(() => cancel?.removeEventListener('abort', stop));
  turns.set(link, {controller, over});
  return over;
};
