import type {Device, DeviceDetails} from '../../domain/device';
import {ipToNumber} from '../../domain/ipv4';
import {limits} from '../../domain/limits';
import {identityOf, joinGroups, statedMac} from './grouping';
import type {Group} from './grouping';
import {foldLookalikes, shareLookalikes} from './lookalikes';
import {byRank, contestedRows, rankOf, rowOf} from './row';
import type {Heard} from './row';
import {noAddress} from './sighting';
import type {Sighting} from './sighting';

const maxSightings = 4 * limits.devicesPerScan;
/** Stops one device whose reply keeps changing from filling the roster. */
const maxVariants = 12;

/** Rows are built a few at a time, so that no one step holds the thread. */
const rebuildBatch = 32;

/** The sightings that share a MAC, or one identity that has none. */
interface Family {
  variants: Map<string, Heard[]>;
  groups: Group<Heard>[];
}

interface Address {
  ip: string;
  order: number;
  groups: Set<Group<Heard>>;
  rows: Device[];
  details?: DeviceDetails;
  madeUpEndpoints?: boolean;
}

/**
 * Once any reply states the MAC, all who carry it are one device. Units that
 * merely share an endpoint cannot all have the MAC that is in it.
 */
const groupsOf = ({variants}: Family): Group<Heard>[] => {
  const all = [...variants.values()].flat();
  const mac = all.find(statedMac)?.mac;
  if (mac) {
    return [{key: mac, members: all.sort(byRank)}];
  }
  const unknown = variants.size > 1 && {mac: undefined, macInferred: undefined};
  return [...variants].map(([key, members]) => ({
    key,
    members: members.map(member => ({...member, ...unknown})).sort(byRank),
  }));
};

const devicesAt = ({ip, groups, madeUpEndpoints}: Address) => {
  const all = [...groups];
  // Devices that are waiting for an address share 0.0.0.0 and nothing else.
  return ip === noAddress
    ? all
    : joinGroups(madeUpEndpoints ? foldLookalikes(all) : shareLookalikes(all));
};

const rowsAt = (address: Address) => {
  const devices = devicesAt(address).sort((a, b) => (a.key < b.key ? -1 : 1));
  // An answer from a contested IP could be either device's, so it is left out.
  return devices.length > 1 && address.ip !== noAddress
    ? contestedRows(devices)
    : devices.map(group => rowOf(group, address.details));
};

/**
 * Turns sightings into rows. The rows depend on what was heard and not on its
 * order, and only those at addresses with news are built again.
 */
export class Roster {
  /** A device was left out for want of room. */
  overflowed = false;

  private readonly families = new Map<string, Family>();
  private readonly addresses = new Map<string, Address>();
  private readonly changedFamilies = new Set<Family>();
  private readonly changedAddresses = new Set<Address>();
  private sightings = 0;
  private rows: Device[] | undefined = [];

  /** True if it is news. */
  add(sighting: Sighting, atMs: number) {
    const identity = identityOf(sighting);
    const name = sighting.mac ?? identity;
    const family = this.families.get(name) ?? {variants: new Map(), groups: []};
    const variants: Heard[] = family.variants.get(identity) ?? [];
    const rank = rankOf(sighting);
    if (
      variants.length >= maxVariants ||
      variants.some(variant => variant.rank === rank) ||
      (this.overflowed && variants.length === 0)
    ) {
      return false;
    }
    if (++this.sightings > maxSightings) {
      this.overflowed = true;
      return false;
    }
    family.variants.set(identity, [...variants, {...sighting, atMs, rank}]);
    this.families.set(name, family);
    if (this.changedFamilies.add(family).size >= rebuildBatch) {
      this.rebuild();
    }
    return true;
  }

  /** Adds what the device at `ip` said when asked directly. */
  addDetails(ip: string, details: DeviceDetails) {
    this.touch(ip).details = details;
  }

  /** Whether the ONVIF endpoints from `ip` are new in each reply, and so name nothing. */
  judgeEndpoints(ip: string, madeUp: boolean) {
    this.touch(ip).madeUpEndpoints = madeUp;
  }

  /** In numeric IP order. The list, and each row, is the same object until it changes. */
  list(): Device[] {
    this.rebuild();
    this.rows ??= this.withinLimit(
      [...this.addresses.values()]
        .sort((a, b) => a.order - b.order)
        .flatMap(({rows}) => rows),
    );
    return this.rows;
  }

  private rebuild() {
    const groupsBeside = (group: Group) =>
      this.touch(group.members[0].ip).groups;
    for (const family of this.changedFamilies) {
      family.groups.forEach(group => groupsBeside(group).delete(group));
      family.groups = groupsOf(family);
      family.groups.forEach(group => groupsBeside(group).add(group));
    }
    for (const address of this.changedAddresses) {
      address.rows = rowsAt(address);
      this.rows = undefined;
    }
    this.changedFamilies.clear();
    this.changedAddresses.clear();
  }

  private touch(ip: string) {
    const address: Address = this.addresses.get(ip) ?? {
      ip,
      order: ipToNumber(ip) ?? 0,
      groups: new Set(),
      rows: [],
    };
    this.addresses.set(ip, address);
    this.changedAddresses.add(address);
    return address;
  }

  private withinLimit(rows: Device[]) {
    if (rows.length <= limits.devicesPerScan) {
      return rows;
    }
    this.overflowed = true;
    const late = new Set(
      [...rows]
        .sort((a, b) => a.firstSeenMs - b.firstSeenMs)
        .slice(limits.devicesPerScan),
    );
    return rows.filter(row => !late.has(row));
  }
}
