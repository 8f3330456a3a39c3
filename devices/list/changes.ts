import type {Device, Protocol} from '../../domain/device';
import type {ScanNotice, ScanResult} from '../discovery/types';
import {isInRange, isOnSubnet} from './reach';
import type {Reach} from './reach';

/** A scan that ran, with what it looked for. */
export interface ScanRecord extends Pick<
  ScanResult,
  'end' | 'devices' | 'notices'
> {
  reach: Reach;
  protocols: Protocol[];
}

/** `added` and `movedFrom` go by the rows' keys. */
export interface Changes {
  added: Record<string, true>;
  movedFrom: Record<string, string>;
  gone: Device[];
}

/** From the surest to the weakest. Cheap units share an endpoint or a serial. */
const identities: ((device: Device) => string | undefined)[] = [
  ({key}) => key,
  ({mac, ip}) => mac && `${mac} ${ip}`,
  ({onvifEndpoint, ip}) => onvifEndpoint && `${onvifEndpoint} ${ip}`,
  ({mac}) => mac,
  ({onvifEndpoint}) => onvifEndpoint,
  ({serial}) => serial,
];

const contradict = (a: Device, b: Device) =>
  [a, b].every(({mac, macInferred}) => mac && !macInferred) && a.mac !== b.mac;

/** Each later row with the earlier row of the same device. */
const pairRows = (earlier: Device[], later: Device[]) => {
  const pairs = new Map<Device, Device>();
  const unpaired = new Set(earlier);
  for (const identityOf of identities) {
    const known = new Map([...unpaired].map(row => [identityOf(row), row]));
    known.delete(undefined);
    for (const row of later) {
      const match = pairs.has(row) ? undefined : known.get(identityOf(row));
      if (match && !contradict(match, row) && unpaired.delete(match)) {
        pairs.set(row, match);
      }
    }
  }
  return {pairs, unpaired: [...unpaired]};
};

/** Whether `scan` would have listed a device that `other` did, had it been there. */
const wouldList = (scan: ScanRecord, {ip, protocols}: Device, other: Reach) => {
  const asked = isInRange(ip, scan.reach.extraRange);
  const local = isOnSubnet(ip, scan.reach.network);
  const hinders = (notice: ScanNotice, protocol: Protocol) => {
    switch (notice.kind) {
      case 'protocolFailed':
        return notice.protocol === protocol;
      case 'portBusy':
        return notice.protocol === protocol && !local && !asked;
      case 'multicastRefused':
        return !local && !asked;
      case 'partlySwept':
        return local && !asked && !isInRange(ip, notice.range);
      default:
        return true;
    }
  };
  return (
    scan.end === 'completed' &&
    (local || asked || !isInRange(ip, other.extraRange)) &&
    protocols.some(
      protocol =>
        scan.protocols.includes(protocol) &&
        !scan.notices.some(notice => hinders(notice, protocol)),
    )
  );
};

/** Undefined where the two scans were not of one network. */
export const changesBetween = (
  earlier: ScanRecord,
  later: ScanRecord,
): Changes | undefined => {
  const [was, now] = [earlier.reach.network, later.reach.network];
  if (was.mask !== now.mask || !isOnSubnet(now.address, was)) {
    return undefined;
  }
  const {pairs, unpaired} = pairRows(earlier.devices, later.devices);
  // Many sites use the same subnet, so that alone does not make them one.
  if (
    pairs.size === 0 &&
    (was.address !== now.address ||
      (unpaired.length > 0 && later.devices.length > 0))
  ) {
    return undefined;
  }
  const changes: Changes = {
    added: {},
    movedFrom: {},
    gone: unpaired.filter(row => wouldList(later, row, earlier.reach)),
  };
  for (const row of later.devices) {
    const before = pairs.get(row);
    if (before && before.ip !== row.ip) {
      changes.movedFrom[row.key] = before.ip;
    } else if (!before && wouldList(earlier, row, later.reach)) {
      changes.added[row.key] = true;
    }
  }
  return changes;
};
