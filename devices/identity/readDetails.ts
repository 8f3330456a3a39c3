import {toHex} from '@exodus/bytes/hex.js';
import {randomBytes} from '@noble/hashes/utils.js';
import type {Device, DeviceDetails} from '../../domain/device';
import type {Clock} from '../../platform/clock';
import type {Login} from '../../platform/keychain';
import {faultOf} from '../../platform/networkError';
import type {Platform} from '../../platform/platform';
import {deviceTimeIn, gatherDetails} from './answers';
import {deviceService} from './deviceService';
import type {LoginProof, DeviceService, Question} from './deviceService';
import {digestAuthorization, readChallenge} from './httpDigest';
import {usernameToken} from './usernameToken';

export type ReadFailure =
  /** The login was sent and not accepted. It must not be sent again. */
  | 'refused'
  | 'duplicateIp'
  | 'noService'
  | 'notOnWifi'
  | 'noAnswer'
  | 'certificate'
  | 'notUnderstood'
  | 'otherDevice';

type ReadResult =
  /** `loginWorked` is false for a device that never asked for one. */
  | {outcome: 'read'; details: DeviceDetails; loginWorked: boolean}
  | {outcome: ReadFailure};

const timeoutMs = 5000;

/** A token dated by any other clock looks to the device like a wrong password. */
const deviceClock = async (service: DeviceService, clock: Clock) => {
  const reply = await service.ask('GetSystemDateAndTime');
  const time = deviceTimeIn(reply) ?? clock.now().getTime();
  const readAtMs = clock.monotonicMs();
  return () => new Date(time + clock.monotonicMs() - readAtMs);
};

const signIn = async (
  service: DeviceService,
  clock: Clock,
  device: Device,
  login: Login,
): Promise<ReadResult> => {
  const deviceNow = await deviceClock(service, clock);
  // Never Basic, which would give the password away.
  const credentialsFor = (header?: string): LoginProof => {
    const challenge = readChallenge(header);
    const nonce = randomBytes(16);
    return challenge
      ? {
          authorization: digestAuthorization(
            challenge,
            login,
            service.path,
            toHex(nonce),
          ),
        }
      : {security: usernameToken(login, nonce, deviceNow())};
  };

  let loginSent = false;
  let loginWorked = false;
  let loginFailed = false;
  // Each question goes bare first: the refusal names the scheme and gives a
  // fresh nonce, so no attempt is wasted on a guess.
  const ask = async (question: Question) => {
    const bare = await service.ask(question);
    if (!bare.wantsLogin || (loginSent && !loginWorked)) {
      return bare;
    }
    loginSent = true;
    const reply = await service.ask(
      question,
      credentialsFor(bare.headers['www-authenticate']),
    );
    loginWorked ||= reply.answer !== undefined;
    // Firmware words a refusal in many ways, so any other reply counts as one.
    loginFailed = !loginWorked;
    return reply;
  };

  const {answer} = await ask('GetDeviceInformation');
  const details = answer && (await gatherDetails(device, answer, ask));
  if (loginFailed) {
    return {outcome: 'refused'};
  }
  if (!details) {
    return {outcome: answer ? 'otherDevice' : 'notUnderstood'};
  }
  return {outcome: 'read', details, loginWorked};
};

/** Reads serial, firmware, MAC and web port over ONVIF, trying the login once. */
export const readDetails = async (
  {http, wifi, clock}: Pick<Platform, 'http' | 'wifi' | 'clock'>,
  device: Device,
  login: Login,
  signal?: AbortSignal,
): Promise<ReadResult> => {
  const service = deviceService(http, device, {timeoutMs, signal});
  if (!service) {
    return {outcome: device.duplicateIp ? 'duplicateIp' : 'noService'};
  }
  if (!(await wifi.localNetwork())) {
    return {outcome: 'notOnWifi'};
  }
  const release = await wifi.hold();
  try {
    return await signIn(service, clock, device, login);
  } catch (error) {
    const untrusted = device.onvifTls && faultOf(error) === 'other';
    return {outcome: untrusted ? 'certificate' : 'noAnswer'};
  } finally {
    release();
  }
};
