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
