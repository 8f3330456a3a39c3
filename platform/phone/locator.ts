import type {GeolocationResponse} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {Locator} from '../location';
import {PermissionError} from '../permissionError';
import {requireAnyOf} from './androidPermission';

const deniedCode = 1;

const loadLibrary = async () =>
  (await import('@react-native-community/geolocation')).default;

const current = async (enableHighAccuracy: boolean, timeout: number) => {
  const Geolocation = await loadLibrary();
  return new Promise<GeolocationResponse>((resolve, reject) =>
    Geolocation.getCurrentPosition(
      resolve,
      ({code, message}) =>
        reject(
          code === deniedCode ? new PermissionError() : new Error(message),
        ),
      {enableHighAccuracy, timeout, maximumAge: 0},
    ),
  );
};

const isFresh = ({timestamp}: GeolocationResponse) =>
  Date.now() - timestamp < 3000;

const nextFresh = async (timeoutMs: number) => {
  const Geolocation = await loadLibrary();
  let timer: ReturnType<typeof setTimeout>;
  let watch: number;
  return new Promise<GeolocationResponse>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error('no fresh fix')), timeoutMs);
    watch = Geolocation.watchPosition(
      fix => isFresh(fix) && resolve(fix),
      // iOS keeps trying after an error.
      () => {},
      {enableHighAccuracy: true, distanceFilter: 0},
    );
  }).finally(() => {
    clearTimeout(timer);
    Geolocation.clearWatch(watch);
  });
};

const locateOnIos = async () => {
  // This wait includes the permission prompt.
  const first = await current(true, 30000);
  // iOS often answers with the fix that it had, which is of the last position.
  return isFresh(first) ? first : nextFresh(15000);
};

const locateOnAndroid = async () => {
  await requireAnyOf(
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  );
  (await loadLibrary()).setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'android',
  });
  // High accuracy is satellites only, which fails indoors and with only the
  // approximate permission.
  return current(true, 12000).catch(() => current(false, 8000));
};

export const phoneLocator: Locator = {
  async locate() {
    const {coords} = await (Platform.OS === 'ios'
      ? locateOnIos()
      : locateOnAndroid());
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy > 0 ? coords.accuracy : undefined,
    };
  },
};
