import type {Platform} from '../../platform/platform';
import type {UdpOptions} from '../../platform/udp';
import {shopDevices, shopNetwork} from './shop';
import {siteConnections} from './siteConnections';
import type {Sent, SiteState} from './siteState';
import {siteUdp} from './siteUdp';

export type {Sent, SiteState};

export interface StandInSite extends Pick<
  Platform,
  'udp' | 'tcp' | 'http' | 'wifi'
> {
  state: SiteState;
  /** Changes the state and tells the Wi-Fi listeners. */
  change(state: Partial<SiteState>): void;
  /** Every datagram, connection and request that left the phone. */
  sent: Sent[];
  /** What the phone has taken and not given back. */
  inUse(): {udpSockets: number; wifiHolds: number};
}

const usualRoundTripsMs = [6, 8, 5, 11, 7, 6, 14, 9];

/** An in-memory network; by default the shop. */
export const createSite = (changes: Partial<SiteState> = {}): StandInSite => {
  const state: SiteState = {
    devices: changes.devices ?? shopDevices(),
    network: shopNetwork,
    route: 'wifi',
    radio: {rssiDbm: -58, channel: 6, linkMbps: 144},
    gatewayRoundTripMs: nth =>
      usualRoundTripsMs[nth % usualRoundTripsMs.length],
    ...changes,
  };
  const sent: Sent[] = [];
  const sockets = new Set<UdpOptions>();
  const holds = new Set<symbol>();
  const listeners = new Set<() => void>();
  return {
    state,
    sent,
    udp: siteUdp(state, sent, sockets),
    ...siteConnections(state, sent),
    wifi: {
      localNetwork: async () => state.network,
      internetRoute: async () => state.route,
      radio: async () => state.radio,
      async hold() {
        const hold = Symbol();
        holds.add(hold);
        return () => void holds.delete(hold);
      },
      onChange(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    },
    change(next) {
      Object.assign(state, next);
      listeners.forEach(listener => listener());
    },
    inUse: () => ({udpSockets: sockets.size, wifiHolds: holds.size}),
  };
};
