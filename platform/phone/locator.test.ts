import {DeviceEventEmitter} from 'react-native';
import {
  grantOnly,
  replaceNativeModule,
  runAs,
} from '../../tests/support/nativeModules';
import {PermissionError} from '../permissionError';
import {phoneLocator} from './locator';

const native = replaceNativeModule('RNCGeolocation', {
  setConfiguration() {},
  getCurrentPosition: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
});

test('indoors, Android falls back from satellites to the network', async () => {
  runAs('android');
  grantOnly('ACCESS_COARSE_LOCATION');
  native.getCurrentPosition.mockImplementation((options, found, failed) =>
    options.enableHighAccuracy
      ? failed({code: 3, message: 'Location request timed out'})
      : found({coords: {latitude: 41, longitude: 29, accuracy: 0}}),
  );
  expect(await phoneLocator.locate()).toEqual({lat: 41, lon: 29});
});

test.each(['ios', 'android'] as const)(
  'a refusal on %s is a PermissionError',
  async os => {
    runAs(os);
    grantOnly();
    native.getCurrentPosition.mockImplementation((_options, _found, failed) =>
      failed({code: 1}),
    );
    await expect(phoneLocator.locate()).rejects.toThrow(PermissionError);
  },
);

test("iOS's remembered fix of the last position is passed over", async () => {
  runAs('ios');
  const fix = (latitude: number, ageMs: number) => ({
    coords: {latitude, longitude: 29, accuracy: 5},
    timestamp: Date.now() - ageMs,
  });
  native.getCurrentPosition.mockImplementation((_, found) =>
    found(fix(40, 60000)),
  );
  native.startObserving.mockImplementation(() =>
    setTimeout(() => {
      DeviceEventEmitter.emit('geolocationDidChange', fix(40, 60000));
      DeviceEventEmitter.emit('geolocationDidChange', fix(41, 0));
    }),
  );
  expect(await phoneLocator.locate()).toEqual({lat: 41, lon: 29, accuracyM: 5});
  expect(native.stopObserving).toHaveBeenCalled();
});
