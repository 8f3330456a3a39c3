import {sameSubnet} from '../../domain/ipv4';
import type {NetworkFault} from '../../platform/networkError';
import type {
  InternetRoute,
  LocalNetwork,
  RadioReading,
} from '../../platform/wifi';
import type {StandInDevice} from './standInDevice';

export interface SiteState {
  devices: StandInDevice[];
  /** Undefined for a phone that is not on Wi-Fi. */
  network: LocalNetwork | undefined;
  route: InternetRoute;
  radio: RadioReading;
  /** Round trip of the nth handshake with the gateway, from 0; undefined loses it. */
  gatewayRoundTripMs(nth: number): number | undefined;
  /** Multicast and broadcast: `dropped` by the access point, or `refused` by the phone. */
  multicast?: 'dropped' | 'refused';
  /** The share of datagrams lost, each way. */
  loss?: number;
  /** Devices answer a probe at a random moment within this time. */
  replySpreadMs?: number;
  /** Picks which datagrams are lost, and the reply times. */
  seed?: number;
  /** UDP ports that another app holds. */
  busyPorts?: number[];
  /** Every datagram fails to leave with this, as when permission is denied. */
  sendFault?: NetworkFault;
}

export interface Sent {
  over: 'udp' | 'tcp' | 'http';
  address: string;
  port: number;
}

/** Whether plain unicast passes between the phone and the device. */
export const isReachable = ({network}: SiteState, device: StandInDevice) =>
  network !== undefined &&
  (device.routed || sameSubnet(device.ip, network.address, network.mask));

/** Of two devices on one IP, the first wins the phone's ARP query. */
export const deviceAt = (state: SiteState, ip: string) =>
  state.devices.find(device => device.ip === ip && isReachable(state, device));

/** Numbers in [0, 1), the same on every run with that seed. */
export const seededRandom = (seed: number) => {
  let state = Math.imul(seed, 0x9e3779b9) | 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
};
