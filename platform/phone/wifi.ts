import NetInfo from '@react-native-community/netinfo';
import {Platform} from 'react-native';
import type {InternetRoute, Wifi} from '../wifi';
import WifiLink from './specs/NativeWifiLink';

const pollMs = 2000;

const maskOf = (prefixLength: number) =>
  [0, 8, 16, 24]
    .map(
      before =>
        256 - 2 ** (8 - Math.min(8, Math.max(0, prefixLength - before))),
    )
    .join('.');

const channelOf = (mhz: number) => {
  if (mhz >= 2412 && mhz <= 2484) {
    return mhz === 2484 ? 14 : (mhz - 2407) / 5;
  }
  if (mhz >= 5160 && mhz <= 5885) {
    return (mhz - 5000) / 5;
  }
  return mhz >= 5955 && mhz <= 7115 ? (mhz - 5950) / 5 : undefined;
};

const routes: Record<string, InternetRoute> = {
  wifi: 'wifi',
  cellular: 'cellular',
  none: 'none',
};

/**
 * On Android netinfo follows only the default network, so it says nothing when
 * a Wi-Fi without internet comes or goes.
 */
const pollAddress = (listener: () => void) => {
  const read = () =>
    WifiLink.read().then(
      link => link.address,
      () => undefined,
    );
  let last = read();
  let stopped = false;
  const timer = setInterval(async () => {
    const [before, now] = await Promise.all([last, (last = read())]);
    if (before !== now && !stopped) {
      listener();
    }
  }, pollMs);
  return () => {
    stopped = true;
    clearInterval(timer);
  };
};

const onChange: Wifi['onChange'] = listener => {
  const stops = [NetInfo.addEventListener(() => listener())];
  if (Platform.OS === 'android') {
    stops.push(pollAddress(listener));
  }
  return () => stops.forEach(stop => stop());
};

const createPhoneWifi = (): Wifi => {
  // Left alone, netinfo polls a Google address to see whether it is online.
  NetInfo.configure({reachabilityShouldRun: () => false});

  let holders = 0;
  let bound = false;
  let stopFollowing: (() => void) | undefined;
  // A binding to a network that is gone fails every new socket, and a rejoined
  // Wi-Fi is a new network, so bind afresh whenever something changes.
  const rebind = async () => {
    bound = await WifiLink.setBound(holders > 0).catch(() => false);
  };

  return {
    async localNetwork() {
      const {address, prefixLength, gateway} = await WifiLink.read();
      return address && prefixLength
        ? {address, mask: maskOf(prefixLength), gateway}
        : undefined;
    },
    internetRoute: async () =>
      bound ? 'wifi' : (routes[(await NetInfo.refresh()).type] ?? 'other'),
    async radio() {
      const {
        rssiDbm = 0,
        frequencyMhz = 0,
        linkMbps = 0,
      } = await WifiLink.read();
      return {
        rssiDbm: rssiDbm > -127 && rssiDbm < 0 ? rssiDbm : undefined,
        channel: channelOf(frequencyMhz),
        linkMbps: linkMbps > 0 ? linkMbps : undefined,
      };
    },
    async hold() {
      if (++holders === 1) {
        stopFollowing = onChange(rebind);
      }
      await rebind();
      let released = false;
      return () => {
        if (!released && --holders === 0) {
          stopFollowing?.();
          bound = false;
          void rebind();
        }
        released = true;
      };
    },
    onChange,
  };
};

/** One for the app, since the binding is the whole process's. */
export const phoneWifi = createPhoneWifi();
