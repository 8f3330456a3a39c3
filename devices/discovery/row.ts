import {protocols} from '../../domain/device';
import type {Device, DeviceDetails} from '../../domain/device';
import {isLinkLocal} from '../../domain/ipv4';
import {statedMac} from './grouping';
import type {Group} from './grouping';
import {statedMaker} from './makers';
import {noAddress, textField} from './sighting';
import type {Sighting} from './sighting';

/** A sighting as the roster keeps it. */
export interface Heard extends Sighting {
  atMs: number;
  /** Sorts the more trusted first, and never by time of arrival. */
  rank: string;
}

const protocolRank = {dhip: 0, sadp: 1, onvif: 2};

/** A usable address, then the vendor's own protocol, then the fuller reply. */
export const rankOf = (sighting: Sighting) => {
  const {ip, protocol} = sighting;
  const address = ip === noAddress ? 2 : isLinkLocal(ip) ? 1 : 0;
  const content = JSON.stringify(sighting);
  return `${address}${protocolRank[protocol]}${99999 - content.length}${content}`;
};

export const byRank = (a: Heard, b: Heard) => (a.rank < b.rank ? -1 : 1);

const firstKnown = <Field extends keyof Sighting>(
  sightings: Sighting[],
  field: Field,
) => sightings.find(sighting => sighting[field] !== undefined)?.[field];

/** One row from all that a device said. `details` only fills what is unknown. */
export const rowOf = (
  group: Group<Heard>,
  details: DeviceDetails = {},
): Device => {
  const members = [...group.members].sort(byRank);
  const {ip} = members[0];
  const known = <Field extends keyof Sighting>(field: Field) =>
    firstKnown(members, field);
  // Requests go to the row's IP, so only to a service that answered from it.
  const service = members.find(member => member.ip === ip && member.onvifPort);
  const stated = members.find(statedMac)?.mac ?? details.mac;
  return {
    key: group.key,
    ip,
    mac: stated ?? known('mac'),
    macInferred: stated ? undefined : known('macInferred'),
    maker:
      known('maker') ??
      statedMaker(textField(details.maker)) ??
      known('likelyMaker'),
    model: known('model') ?? textField(details.model),
    name: known('name'),
    serial: known('serial') ?? textField(details.serial),
    firmware: known('firmware') ?? textField(details.firmware),
    kind: known('kind'),
    mask: known('mask'),
    gateway: known('gateway'),
    dhcp: known('dhcp'),
    activated: known('activated'),
    httpPort: known('httpPort') ?? details.httpPort,
    tcpPort: known('tcpPort'),
    onvifPort: service?.onvifPort,
    onvifPath: service?.onvifPath,
    onvifTls: service?.onvifTls,
    onvifEndpoint: known('onvifEndpoint'),
    advertisedHost: service?.advertisedHost,
    protocols: protocols.filter(protocol =>
      members.some(member => member.protocol === protocol),
    ),
    firstSeenMs: Math.min(...members.map(({atMs}) => atMs)),
  };
};

const contested = new WeakMap<Group, Device>();

/** The rows of devices that share one IP, each marked. */
export const contestedRows = (groups: Group<Heard>[]): Device[] => {
  const withMac = groups.filter(({members}) => firstKnown(members, 'mac'));
  return groups.map(group => {
    // A flood can put thousands on one IP, so no row is built twice.
    const row = contested.get(group) ?? rowOf(group);
    const duplicateIp = row.mac && withMac.length > 1 ? 'certain' : 'probable';
    const marked: Device =
      row.duplicateIp === duplicateIp ? row : {...row, duplicateIp};
    contested.set(group, marked);
    return marked;
  });
};
