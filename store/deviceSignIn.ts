import type {ReadFailure} from '../devices/identity/readDetails';
import type {Device} from '../domain/device';
import type {Login} from '../platform/keychain';
import {dropLogin, keepLogin} from './deviceLogins';
import {detailsRead} from './scanner';
import type {Thunk} from './store';

type SignInOutcome = 'read' | 'readButNotSaved' | ReadFailure;

/** Fills in the device's row. The login goes to the keychain only, once it has worked. */
export const signInToDevice =
  (
    device: Device,
    login: Login,
    signal?: AbortSignal,
  ): Thunk<Promise<SignInOutcome>> =>
  async (dispatch, _getState, {deviceLink}) => {
    const result = await deviceLink
      .readDetails(device, login, signal)
      .catch(() => ({outcome: 'noAnswer'}) as const);
    if (result.outcome === 'refused') {
      await dispatch(dropLogin(device, login));
    }
    if (result.outcome !== 'read') {
      return result.outcome;
    }
    dispatch(detailsRead([device.key, result.details]));
    return !result.loginWorked || (await dispatch(keepLogin(device, login)))
      ? 'read'
      : 'readButNotSaved';
  };
