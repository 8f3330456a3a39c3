import type {Device} from '../../domain/device';
import {knownSettings} from '../../domain/networkChange';
import type {NetworkSettings} from '../../domain/networkChange';
import {judgeChange} from '../../domain/networkChangeVerdict';
import type {ChangeVerdict} from '../../domain/networkChangeVerdict';
import {sleep} from '../../platform/clock';
import type {Clock} from '../../platform/clock';
import type {ScanOptions, ScanResult} from '../discovery/types';
import type {ChangeAttempt, ChangeRequest} from './changeNetwork';

/** How long a device gets to come up with its new settings. */
export const checkMs = 30000;
const windowSeconds = 5;
const pauseMs = 2000;

export interface ChangeCheck {
  verdict: ChangeVerdict;
  /** What the rescan shows, and for the rest what was read back. */
  there: NetworkSettings;
  found?: Device;
}

/** Lists no row of a scan that was cut short. Never rejects. */
type ScanForDevice = (
  options: ScanOptions & {only: Device},
) => Promise<ScanResult>;

type Checked = Omit<ChangeRequest, 'login'>;

/** Without a MAC a scan goes by ONVIF endpoint, which units of one make may share. */
const pick = (rows: Device[], {device, wanted}: Checked) =>
  rows.find(({ip}) => ip === wanted.ip) ??
  rows.find(
    ({ip, mac}) =>
      ip === device.ip || (mac !== undefined && mac === device.mac),
  );

/** Looks for the device until it shows the wanted settings or its time is up. */
export const checkChange = async (
  {scan, clock}: {scan: ScanForDevice; clock: Clock},
  request: Checked,
  {before = {}, now, stop, restartNeeded}: ChangeAttempt,
): Promise<ChangeCheck> => {
  const {device, wanted, signal} = request;
  const endMs = clock.monotonicMs() + checkMs;
  const mayStillChange = !restartNeeded && (!stop || stop.reason === 'timeout');
  for (;;) {
    const {devices} = await scan({
      windowSeconds,
      protocols: device.protocols,
      only: {...device, ip: wanted.ip},
      // For a device behind the router, which only a probe of its own reaches.
      extraRange: {first: device.ip, last: device.ip},
      signal,
    });
    const found = pick(devices, request);
    const there = {...now, ...knownSettings(found)};
    const verdict = judgeChange(before, wanted, there);
    if (
      verdict === 'applied' ||
      !mayStillChange ||
      clock.monotonicMs() + pauseMs >= endMs
    ) {
      return {verdict, there, found};
    }
    await sleep(pauseMs, signal);
    if (signal?.aborted) {
      // The device has not had its time, so its old settings prove nothing yet.
      return {verdict: 'unconfirmed', there, found};
    }
  }
};
