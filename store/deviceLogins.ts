/** Devices' logins in the keychain. No action carries one, so none reaches the state. */
import {lastingId} from '../domain/device';
import type {Device} from '../domain/device';
import type {Login} from '../platform/keychain';
import type {RootState, Thunk} from './store';
import {tidyUp} from './tidyUp';

/** By what a scan alone knows of the device, since the next scan must find it. */
const loginKey = ({scanner}: RootState, device: Device) =>
  lastingId(scanner.rows.find(({key}) => key === device.key) ?? device);

/** Undefined where none is saved, or the keychain is locked. */
export const savedLogin =
  (device: Device): Thunk<Promise<Login | undefined>> =>
  async (_dispatch, getState, {platform: {keychain}}) => {
    const key = loginKey(getState(), device);
    // On a shared IP it could go to the other unit, and count towards its lock-out.
    return key && !device.duplicateIp
      ? keychain.load(key).catch(() => undefined)
      : undefined;
  };

/** For a login that has just worked. Resolves to false if the keychain fails. */
export const keepLogin =
  (device: Device, login: Login): Thunk<Promise<boolean>> =>
  async (_dispatch, getState, {platform: {keychain}}) => {
    const key = loginKey(getState(), device);
    return (
      !key ||
      keychain.save(key, login).then(
        () => true,
        () => false,
      )
    );
  };

/** Forgets the saved login if it is the refused one, which would be offered again. */
export const dropLogin =
  (device: Device, refused: Login): Thunk<Promise<void>> =>
  async (dispatch, getState, {platform: {keychain}}) => {
    const key = loginKey(getState(), device);
    const saved = await dispatch(savedLogin(device));
    if (
      key &&
      saved?.username === refused.username &&
      saved.password === refused.password
    ) {
      await tidyUp(keychain.forget(key));
    }
  };
