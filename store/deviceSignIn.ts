import type {ReadFailure} from '../devices/identity/readDetails';
import {lastingId} from '../domain/device';
import type {Device} from '../domain/device';
import type {Login} from '../platform/keychain';
import {detailsRead} from './scanner';
import type {RootState, Thunk} from './store';

/** By what a scan alone knows of the device, since the next scan must find it. */
const loginKey = ({scanner}: RootState, device: Device) =>
  lastingId(scanner.rows.find(({key}) => key === device.key) ?? device);

/** Undefined where none is saved, or the keychain is locked. */
export const savedLogin =
  (device: Device): Thunk<Promise<Login | undefined>> =>
  async (_dispatch, getState, {platform: {keychain}}) => {
    const key = loginKey(getState(), device);
    return key ? keychain.load(key).catch(() => undefined) : undefined;
  };

export type SignInOutcome = 'read' | 'readButNotSaved' | ReadFailure;

/** Fills in the device's row. The login goes to the keychain only, once it has worked. */
export const signInToDevice =
  (
    device: Device,
    login: Login,
    signal?: AbortSignal,
  ): Thunk<Promise<SignInOutcome>> =>
  async (dispatch, getState, {deviceLink, platform: {keychain}}) => {
    const key = loginKey(getState(), device);
    const result = await deviceLink
      .readDetails(device, login, signal)
      .catch(() => ({outcome: 'noAnswer'}) as const);

    if (result.outcome === 'refused' && key) {
      const saved = await dispatch(savedLogin(device));
      // Left there, it would be offered and sent again.
      if (
        saved?.username === login.username &&
        saved.password === login.password
      ) {
        await keychain.forget(key).catch(() => {});
      }
    }
    if (result.outcome !== 'read') {
      return result.outcome;
    }
    dispatch(detailsRead([device.key, result.details]));
    return result.loginWorked && key
      ? keychain.save(key, login).then(
          () => 'read' as const,
          () => 'readButNotSaved' as const,
        )
      : 'read';
  };
