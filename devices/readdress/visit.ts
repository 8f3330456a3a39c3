import type {Device} from '../../domain/device';
import {isOnPhoneSubnet} from '../../domain/networkChange';
import {sleep} from '../../platform/clock';
import type {Login} from '../../platform/keychain';
import {faultOf} from '../../platform/networkError';
import type {Tcp} from '../../platform/tcp';
import type {LocalNetwork} from '../../platform/wifi';
import type {Reading} from './dialect';
import {openFrameLink} from './frameLink';
import type {FrameLink} from './frameLink';
import {dialectOf, dvripPortOf} from './reach';
import {Stop} from './stop';

/** Bounds all that is said to the device, from the first handshake on. */
export const exchangeMs = 10000;
const redialMs = 1000;
const redialPauseMs = 250;

export interface Caller {
  tcp: Tcp;
  phone: LocalNetwork;
  device: Device;
  login: Login;
  /** A MAC that the user checked against the label, where the scan had none for certain. */
  checkedMac?: string;
  signal: AbortSignal;
}

/** A logged-in connection to the chosen device. */
export interface Visit {
  link: FrameLink;
  /** Throws unless the unit that answers has the chosen MAC. */
  read(): Promise<Reading>;
}

const dial = ({tcp, device, signal}: Caller, port: number, timeoutMs: number) =>
  openFrameLink(tcp, dialectOf(device).framing, {
    host: device.ip,
    port,
    timeoutMs,
    signal,
  });

const logInOn = async (
  link: FrameLink,
  {device, login, checkedMac}: Caller,
): Promise<Visit> => {
  const session = await dialectOf(device).logIn(link, login);
  const mac = checkedMac ?? device.mac;
  const isCertain = checkedMac || (device.mac && !device.macInferred);
  return {
    link,
    async read() {
      const reading = await session.read({ip: device.ip, mac});
      if (reading.macs.length === 0) {
        throw new Stop('unsupported');
      }
      if (!mac || !reading.macs.includes(mac)) {
        throw new Stop(
          isCertain ? 'otherDevice' : 'unidentified',
          reading.macs[0],
        );
      }
      return reading;
    },
  };
};

export const visit = async (caller: Caller) => {
  const {device, phone} = caller;
  const port = dvripPortOf(device);
  // A device on another subnet is tried too, since the router may know the way.
  const link = await dial(caller, port, exchangeMs).catch(error => {
    const fault = faultOf(error);
    if (fault === 'refused') {
      throw new Stop('portClosed', String(port));
    }
    const silent = fault === 'timeout' || fault === 'cancelled';
    throw new Stop(
      silent && isOnPhoneSubnet(device, phone) ? 'timeout' : 'outOfReach',
    );
  });
  return logInOn(link, caller);
};

/**
 * Connects again after a write dropped the link. The ports are tried in turn
 * while the service restarts; the login, which has just worked, is sent once.
 */
export const visitAgain = async (caller: Caller, ports: number[]) => {
  for (let turn = 0; !caller.signal.aborted; turn++) {
    await sleep(redialPauseMs, caller.signal);
    const link = await dial(caller, ports[turn % ports.length], redialMs).catch(
      () => undefined,
    );
    if (link) {
      return logInOn(link, caller);
    }
  }
  throw new Stop('timeout');
};
