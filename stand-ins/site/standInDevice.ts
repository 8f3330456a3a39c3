import type {DeviceKind, Protocol} from '../../domain/device';
import type {Login} from '../../platform/keychain';

/** A scripted device. Re-addressing changes it in place. */
export interface StandInDevice {
  ip: string;
  mask: string;
  gateway: string;
  dhcp: boolean;
  mac: string;
  maker: string;
  model: string;
  serial: string;
  firmware: string;
  kind: DeviceKind;
  activated: boolean;
  httpPort: number;
  tcpPort?: number;
  onvifPort?: number;
  speaks: Protocol[];
  /** Which DVRIP listens on `tcpPort`. */
  dvrip?: 'dahua' | 'xiongmai';
  /** How its ONVIF service wants a login; `none` answers anyone. */
  onvifAuth?: 'none' | 'token' | 'digest';
  login: Login;
}
