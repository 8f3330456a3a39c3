/** The conditions that a piece of network work runs under. */
import {refuseIfCancelled} from '../../platform/deadline';
import type {Wifi} from '../../platform/wifi';
import {MeasuringError} from './fault';

/** Runs `work` with a signal that aborts with `outer`, on `stop`, and at its end. */
export const withinScope = async <Result>(
  outer: AbortSignal | undefined,
  work: (signal: AbortSignal, stop: () => void) => Promise<Result>,
) => {
  refuseIfCancelled(outer);
  const controller = new AbortController();
  const stop = () => controller.abort();
  outer?.addEventListener('abort', stop);
  try {
    const result = await work(controller.signal, stop);
    refuseIfCancelled(outer);
    return result;
  } finally {
    outer?.removeEventListener('abort', stop);
    stop();
  }
};

export const holdingWifi = async <Result>(
  wifi: Wifi,
  work: () => Promise<Result>,
) => {
  const release = await wifi.hold();
  try {
    return await work();
  } finally {
    release();
  }
};

/**
 * Fails `work` if the network under it changes, since silence would otherwise
 * pass for loss or for a blocked port. `local` work ignores the internet route.
 */
export const onSteadyNetwork = async <Result>(
  wifi: Wifi,
  {signal, local}: {signal?: AbortSignal; local: boolean},
  work: (signal: AbortSignal) => Promise<Result>,
) => {
  const identity = async () => {
    const {address, gateway} = (await wifi.localNetwork()) ?? {};
    return [address, gateway, local || (await wifi.internetRoute())].join();
  };
  const atStart = await identity();
  let changed = false;
  const check = async () => {
    const now = await identity();
    return (changed ||= now !== atStart);
  };
  return withinScope(signal, async (inner, stop) => {
    const unsubscribe = wifi.onChange(() =>
      check().then(differs => differs && stop(), stop),
    );
    try {
      return await work(inner);
    } finally {
      unsubscribe();
      if (await check()) {
        throw new MeasuringError('networkChanged');
      }
    }
  });
};
