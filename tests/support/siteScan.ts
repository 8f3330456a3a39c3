import {scan} from '../../devices/discovery/scan';
import type {ScanOptions} from '../../devices/discovery/types';
import {protocols} from '../../domain/device';
import {systemClock} from '../../platform/clock';
import type {StandInSite} from '../../stand-ins/site/site';

/** Starts a scan of a stand-in site. Needs Jest's fake timers. */
export const startScan = (
  site: StandInSite,
  options: Partial<ScanOptions> = {},
) => {
  const listeners = new Set<() => void>();
  const onBackground = (listener: () => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  const result = scan(
    {...site, clock: systemClock, system: {onBackground}},
    {windowSeconds: 8, protocols, ...options},
  );
  return {
    result,
    toBackground: () => listeners.forEach(listener => listener()),
  };
};

/** Runs a whole scan, and adds how long it took. */
export const scanSite = async (
  site: StandInSite,
  options: Partial<ScanOptions> = {},
) => {
  const start = Date.now();
  const timed = startScan(site, options).result.then(result => ({
    ...result,
    tookMs: Date.now() - start,
  }));
  await jest.advanceTimersByTimeAsync(31000);
  return timed;
};
