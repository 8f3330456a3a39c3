import type {
  ChangeAttempt,
  ChangeRequest,
} from '../devices/readdress/changeNetwork';
import {checkChange} from '../devices/readdress/checkChange';
import type {ChangeCheck} from '../devices/readdress/checkChange';
import {isLoginRefusal} from '../devices/readdress/stop';
import {settingNames} from '../domain/networkChange';
import {dropLogin, keepLogin} from './deviceLogins';
import {scanForDevice} from './rescan';
import {deviceUpdated} from './scanner';
import {inTurn} from './scanTurns';
import type {Thunk} from './store';

export const sendChange =
  (request: ChangeRequest): Thunk<Promise<ChangeAttempt>> =>
  async (dispatch, _getState, {deviceLink}) => {
    const {device, login} = request;
    const attempt = await deviceLink.changeNetwork(request);
    const {before, stop} = attempt;
    if (before) {
      await dispatch(keepLogin(device, login));
    } else if (isLoginRefusal(stop) && stop?.reason !== 'locked') {
      // A locked account refuses the right password too.
      await dispatch(dropLogin(device, login));
    }
    return attempt;
  };

/** Rescans for the device, and puts what is known of it in the Scanner's list. */
export const confirmChange =
  (
    request: Omit<ChangeRequest, 'login'>,
    attempt: ChangeAttempt,
  ): Thunk<Promise<ChangeCheck>> =>
  async (dispatch, _getState, {deviceLink, platform: {clock}}) => {
    const check = await inTurn(
      deviceLink,
      signal =>
        checkChange(
          {scan: options => dispatch(scanForDevice(options)), clock},
          {...request, signal},
          attempt,
        ),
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
