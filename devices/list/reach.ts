import {ipToNumber, sameSubnet} from '../../domain/ipv4';
import type {LocalNetwork} from '../../platform/wifi';
import type {AddressRange} from '../discovery/types';

/** Where the phone stood in a scan, and which routed addresses it asked besides. */
export interface Reach {
  network: LocalNetwork;
  extraRange?: AddressRange;
}

export const ipOrder = (ip: string) => ipToNumber(ip) ?? 0;

export const isInRange = (ip: string, range?: AddressRange) =>
  range !== undefined &&
  ipOrder(ip) >= ipOrder(range.first) &&
  ipOrder(ip) <= ipOrder(range.last);

export const isOnSubnet = (ip: string, {address, mask}: LocalNetwork) =>
  sameSubnet(ip, address, mask);

export const isWithinReach = (ip: string, {network, extraRange}: Reach) =>
  isOnSubnet(ip, network) || isInRange(ip, extraRange);
