/** Changing a device's network settings. No action carries a login, so none reaches the state. */
import type {
  ChangeAttempt,
  ChangeRequest,
} from '../devices/readdress/changeNetwork';
import {checkChange} from '../devices/readdress/checkChange';
import type {ChangeCheck} from '../devices/readdress/checkChange';
import {isLoginRefusal} from '../devices/readdress/stop';
import {lastingId} from '../domain/device';
import type {Device} from '../domain/device';
import {settingNames} from '../domain/networkChange';
import type {Login} from '../platform/keychain';
import {savedLogin} from './deviceSignIn';
import {deviceUpdated} from './scanner';
import {inTurn} from './scanTurns';
import type {Thunk} from './store';

/** None on a shared IP: a refusal there may be the other unit's, and says nothing about it. */
export const loginToOffer =
  (device: Device): Thunk<Promise<Login | undefined>> =>
  async dispatch =>
    device.duplicateIp ? undefined : dispatch(savedLogin(device));

/**
 * Keeps a login that the chosen device took, and drops an offered one that it
 * refused. A locked account refuses the right password too, so that drops none.
 */
const settleLogin =
  (
    {device, login}: ChangeRequest,
    {before, stop}: ChangeAttempt,
  ): Thunk<Promise<void>> =>
  async (dispatch, getState, {platform: {keychain}}) => {
    // By what a scan alone knows of the device, since the next scan must find it.
    const id = lastingId(
      getState().scanner.rows.find(({key}) => key === device.key) ?? device,
    );
    if (id && before) {
      await keychain.save(id, login);
    } else if (id && isLoginRefusal(stop) && stop?.reason !== 'locked') {
      const offered = await dispatch(loginToOffer(device));
      if (
        offered?.username === login.username &&
        offered.password === login.password
      ) {
        await keychain.forget(id);
      }
    }
  };

export const sendChange =
  (request: ChangeRequest): Thunk<Promise<ChangeAttempt>> =>
  async (dispatch, _getState, {deviceLink}) => {
    const attempt = await deviceLink.changeNetwork(request);
    // A failing keychain must not hide what happened to the device.
    await dispatch(settleLogin(request, attempt)).catch(() => {});
    return attempt;
  };

/** Rescans for the device, and puts what is known of it in the Scanner's list. */
export const confirmChange =
  (
    request: Omit<ChangeRequest, 'login'>,
    attempt: ChangeAttempt,
  ): Thunk<Promise<ChangeCheck>> =>
  async (dispatch, _getState, {deviceLink: link, platform: {clock}}) => {
    const check = await inTurn(
      link,
      signal =>
        checkChange({scan: link.scan, clock}, {...request, signal}, attempt),
      request.signal,
    );
    const {device} = request;
    const {found = device, there} = check;
    if (there.ip) {
      const settings = Object.fromEntries(
        settingNames.map(name => [name, there[name]]),
      );
      dispatch(deviceUpdated({...found, ...settings, key: device.key}));
    }
    return check;
  };
