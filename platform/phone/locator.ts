import {Platform} from 'react-native';
import type {Fix, Locator} from '../location';
import {PermissionError} from '../permissionError';
import {requireAnyOf} from './androidPermission';

const deniedCode = 1;

const position = async (enableHighAccuracy: boolean, timeout: number) => {
  const {default: Geolocation} =
    await import('@react-native-community/geolocation');
  Geolocation.setRNConfiguration({
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  return new Promise<Fix>((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy > 0 ? coords.accuracy : undefined,
        }),
      ({code, message}) =>
        reject(
          code === deniedCode ? new PermissionError() : new Error(message),
        ),
      // No older fix will do: it may be of the previous position.
      {enableHighAccuracy, timeout, maximumAge: 0},
    ),
  );
};

export const phoneLocator: Locator = {
  async locate() {
    if (Platform.OS === 'ios') {
      // This wait includes the permission prompt.
      return position(true, 30000);
    }
    await requireAnyOf(
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    );
    // High accuracy is satellites only, which fails indoors and with only the
    // approximate permission.
    return position(true, 12000).catch(() => position(false, 8000));
  },
};
