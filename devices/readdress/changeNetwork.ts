import type {WantedSettings} from '../../domain/networkChange';
import {watchDeadline} from '../../platform/deadline';
import type {DevicePlatform} from '../deviceLink';
import {obstacleTo} from './reach';
import {Stop} from './stop';
import {exchangeMs} from './visit';
import type {Caller} from './visit';
import {writeSettings} from './writeSettings';
import type {Progress} from './writeSettings';

export interface ChangeRequest extends Pick<
  Caller,
  'device' | 'login' | 'checkedMac'
> {
  wanted: WantedSettings;
  signal?: AbortSignal;
}

/** With no `writes`, the device is as it was. With any, only `checkChange` can tell. */
export interface ChangeAttempt extends Progress {
  stop?: Stop;
}

const exchange = async (
  {tcp, wifi}: Pick<DevicePlatform, 'tcp' | 'wifi'>,
  {wanted, signal, ...request}: ChangeRequest,
  progress: Progress,
) => {
  const obstacle = obstacleTo(request.device);
  if (obstacle) {
    throw new Stop(obstacle);
  }
  const phone = await wifi.localNetwork();
  if (!phone) {
    throw new Stop('notOnWifi');
  }
  const release = await wifi.hold();
  // Aborting it closes every connection that the exchange opened.
  const end = new AbortController();
  const stopWatching = watchDeadline({timeoutMs: exchangeMs, signal}, () =>
    end.abort(),
  );
  try {
    if (signal?.aborted) {
      end.abort();
    }
    await writeSettings(
      {...request, tcp, phone, signal: end.signal},
      wanted,
      progress,
    );
  } finally {
    stopWatching();
    end.abort();
    release();
  }
};

/** Sends new network settings over DVRIP. Whatever goes wrong is in the result, not thrown. */
export const changeNetwork = async (
  platform: Pick<DevicePlatform, 'tcp' | 'wifi'>,
  request: ChangeRequest,
): Promise<ChangeAttempt> => {
  const progress: Progress = {now: {}, writes: 0, restartNeeded: false};
  try {
    await exchange(platform, request, progress);
    return progress;
  } catch (error) {
    // Devices fail only with a Stop, so anything else is the phone's own network.
    return {
      ...progress,
      stop: error instanceof Stop ? error : new Stop('notOnWifi'),
    };
  }
};
