import {replaceNativeModule} from '../../tests/support/nativeModules';

const entries = new Map([['another library', {}]]);
replaceNativeModule('RNKeychainManager', {
  getConstants: () => ({}),
  async setGenericPasswordForOptions(
    {service, accessible},
    username,
    password,
  ) {
    if (!username || !password) {
      throw new Error('you passed empty or null username/password');
    }
    return entries.set(service, {username, password, accessible});
  },
  getGenericPasswordForOptions: async ({service}) =>
    entries.get(service) ?? false,
  resetGenericPasswordForOptions: async ({service}) => entries.delete(service),
  getAllGenericPasswordServices: async () => [...entries.keys()],
});
const {phoneKeychain} = require('./keychain');

test('keeps a login, even with an empty password, on this device only', async () => {
  const [mac, login] = ['00:12:34:56:78:9a', {username: 'admin', password: ''}];
  await phoneKeychain.save(mac, login);

  expect(await phoneKeychain.load(mac)).toEqual(login);
  expect(await phoneKeychain.keys()).toEqual([mac]);
  expect([...entries.values()][1]).toMatchObject({
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
  });

  await phoneKeychain.forget(mac);
  expect(await phoneKeychain.load(mac)).toBeUndefined();
});
