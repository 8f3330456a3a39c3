/** Decides which sightings are of one physical device, whatever their order. */
import {maySpeak} from './makers';
import type {Sighting} from './sighting';

/** Sightings of one device, with a name that no other group has. */
export interface Group<Member extends Sighting = Sighting> {
  key: string;
  members: Member[];
}

export const statedMac = ({mac, macInferred}: Sighting) =>
  macInferred ? undefined : mac;

/**
 * A stated MAC names a device. An endpoint, or a MAC taken from one, does so
 * only with the address: cheap firmware gives every unit the same.
 */
export const identityOf = (sighting: Sighting) => {
  const {mac, onvifEndpoint, protocol, serial, addresses, ip} = sighting;
  return (
    statedMac(sighting) ??
    `${mac ?? onvifEndpoint ?? `${protocol}/${serial ?? ''}`}@${addresses ?? ip}`
  );
};

const makerOf = ({maker, likelyMaker}: Sighting) => maker ?? likelyMaker;

/** Hikvision gives a short serial in one place and a long one in another. */
const overlap = (a?: string, b?: string) => {
  if (a === undefined || b === undefined) {
    return undefined;
  }
  const [x, y] = [a.toUpperCase(), b.toUpperCase()];
  return (
    x === y ||
    (x.length > 7 && y.length > 7 && (x.includes(y) || y.includes(x)))
  );
};

/** Dahua adds its brand to the model in some replies only. */
const plainModel = ({model}: Sighting) =>
  model?.toUpperCase().replace(/^DHI?-|[^A-Z0-9]/g, '');

const sameModel = (a: Sighting, b: Sighting) =>
  a.model !== undefined && plainModel(a) === plainModel(b);

/** A rebadged unit may give its brand on one protocol and its factory on another. */
const makersDiffer = (a: Sighting, b: Sighting) => {
  const brand = makerOf(b);
  if (
    brand === undefined ||
    brand.toUpperCase() === makerOf(a)?.toUpperCase() ||
    sameModel(a, b)
  ) {
    return false;
  }
  return (
    (a.maker !== undefined && b.maker !== undefined) ||
    maySpeak(brand, a.protocol) === false
  );
};

/** How surely two sightings at one IP are of one device. */
const likeness = {different: -1, possible: 0, maker: 1, model: 2, certain: 3};

const compare = (a: Sighting, b: Sighting) => {
  if (a.mac && a.mac === b.mac) {
    return likeness.certain;
  }
  if (statedMac(a) && statedMac(b)) {
    return likeness.different;
  }
  if (a.onvifEndpoint && b.onvifEndpoint) {
    return a.onvifEndpoint === b.onvifEndpoint
      ? likeness.certain
      : likeness.different;
  }
  const sameSerial = overlap(a.serial, b.serial);
  if (sameSerial !== undefined) {
    return sameSerial ? likeness.certain : likeness.different;
  }
  if (makersDiffer(a, b) || makersDiffer(b, a)) {
    return likeness.different;
  }
  if (sameModel(a, b)) {
    return likeness.model;
  }
  // An inferred MAC gives way to a stated one only where the model agrees.
  if (a.mac && b.mac) {
    return likeness.different;
  }
  return makerOf(a) && makerOf(a) === makerOf(b)
    ? likeness.maker
    : likeness.possible;
};

const compareGroups = (a: Group, b: Group) => {
  const scores = a.members.flatMap(x => b.members.map(y => compare(x, y)));
  const best = Math.max(...scores);
  return best < likeness.certain && scores.includes(likeness.different)
    ? likeness.different
    : best;
};

/** Whether the two agree in maker at least, and differ in nothing. */
export const couldBeOne = (a: Group, b: Group) =>
  compareGroups(a, b) >= likeness.maker;

/** The one neighbour most like `group`. Among several, mere possibility is not enough. */
const closest = <G extends Group>(group: G, neighbours: G[]) => {
  const others = neighbours.filter(other => other !== group);
  const scores = others.map(other => compareGroups(group, other));
  const best = Math.max(...scores);
  const enough = others.length === 1 ? likeness.possible : likeness.maker;
  return best >= enough && scores.indexOf(best) === scores.lastIndexOf(best)
    ? others[scores.indexOf(best)]
    : undefined;
};

/** Pairing is quadratic, so a crowd on one address is left as it is. */
const maxPaired = 16;

const hasMac = (group: Group) => group.members.some(statedMac);

/**
 * Of the groups at one IP, joins each two that are each other's closest. One
 * that could belong to either of two devices stays on its own.
 */
export const joinGroups = <Member extends Sighting>(
  groups: Group<Member>[],
): Group<Member>[] => {
  if (groups.length < 2 || groups.length > maxPaired) {
    return groups;
  }
  const joined = new Set(groups);
  const choices = new Map(groups.map(group => [group, closest(group, groups)]));
  for (const [guest, host] of choices) {
    if (host && choices.get(host) === guest && joined.delete(guest)) {
      joined.delete(host);
      const named =
        hasMac(guest) === hasMac(host) ? guest.key < host.key : hasMac(guest);
      joined.add({
        key: named ? guest.key : host.key,
        members: [...guest.members, ...host.members],
      });
    }
  }
  return joined.size < groups.length ? joinGroups([...joined]) : groups;
};
