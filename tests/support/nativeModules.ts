import {NativeModules, PermissionsAndroid, Platform} from 'react-native';

/** Call before requiring the library, which looks its module up as it loads. */
export const replaceNativeModule = <Methods extends object>(
  name: string,
  methods: Methods,
): Methods =>
  (NativeModules[name] = Object.assign(methods, {
    addListener() {},
    removeListeners() {},
  }));

export const runAs = (os: 'ios' | 'android', version = 36) =>
  Object.defineProperties(Platform, {
    OS: {value: os, configurable: true},
    Version: {value: version, configurable: true},
  });

/** Android's user grants the permissions whose names end as given, and no others. */
export const grantOnly = (...endings: string[]) =>
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockClear()
    .mockImplementation(async asked =>
      Object.fromEntries(
        asked.map(name => [
          name,
          endings.some(ending => name.endsWith(ending)) ? 'granted' : 'denied',
        ]),
      ),
    );
