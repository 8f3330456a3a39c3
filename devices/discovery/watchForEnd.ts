import type {LocalNetwork} from '../../platform/wifi';
import type {DevicePlatform} from '../deviceLink';
import type {ScanEnd} from './types';

/** Ends a scan once, for the first reason given, and stops watching for more. */
export const watchForEnd = (
  {wifi, system}: DevicePlatform,
  network: LocalNetwork,
  stop: AbortSignal | undefined,
) => {
  const controller = new AbortController();
  let reason: ScanEnd | undefined;
  const end = (why: ScanEnd) => {
    if (!reason) {
      reason = why;
      unsubscribes.forEach(unsubscribe => unsubscribe());
      controller.abort();
    }
  };
  const checkWifi = async () => {
    const now = await wifi.localNetwork().catch(() => undefined);
    if (now?.address !== network.address) {
      end('wifiLost');
    }
  };
  const onStop = () => end('stopped');
  stop?.addEventListener('abort', onStop);
  const unsubscribes = [
    () => stop?.removeEventListener('abort', onStop),
    wifi.onChange(checkWifi),
    system.onBackground(() => end('backgrounded')),
  ];
  return {signal: controller.signal, end, checkWifi, reason: () => reason};
};
