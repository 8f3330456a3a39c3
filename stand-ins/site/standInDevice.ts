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
  /** Where its ONVIF discovery reply gives the MAC away; nowhere if unset. */
  onvifMacIn?: 'scope' | 'endpoint';
  /** It is silent to an ONVIF probe that does not match this. */
  onvifProbe?: RegExp;
  /** It answers WS-Discovery as a printer, whatever was asked. */
  printer?: boolean;
  /** Dahua firmware from before DHIP, found on UDP 5050 only. */
  legacyDahua?: boolean;
  /** It is behind the router: unicast reaches it, multicast does not. */
  routed?: boolean;
  /** How long it takes to answer a discovery probe. */
  replyDelayMs?: number;
}
