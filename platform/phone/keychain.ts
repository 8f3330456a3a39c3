import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {object, parse, string} from 'valibot';
import type {Keychain} from '../keychain';

const prefix = 'device-login:';
const storedLogin = object({username: string(), password: string()});

export const phoneKeychain: Keychain = {
  async load(key) {
    const entry = await getGenericPassword({service: prefix + key});
    return entry ? parse(storedLogin, JSON.parse(entry.password)) : undefined;
  },
  async save(key, {username, password}) {
    // As one JSON value: Android refuses an empty password, which cameras have.
    const saved = await setGenericPassword(
      'v1',
      JSON.stringify({username, password}),
      {
        service: prefix + key,
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      },
    );
    if (!saved) {
      throw new Error('the keychain refused the login');
    }
  },
  async forget(key) {
    await resetGenericPassword({service: prefix + key});
  },
  keys: async () =>
    (await getAllGenericPasswordServices())
      .filter(service => service.startsWith(prefix))
      .map(service => service.slice(prefix.length)),
};
