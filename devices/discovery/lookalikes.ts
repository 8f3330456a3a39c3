/** ONVIF replies from one IP that differ in nothing but their endpoint. */
import {couldBeOne} from './grouping';
import type {Group} from './grouping';
import type {Heard} from './row';

/** Each set is compared with every device, so a larger crowd is left as it is. */
const maxCrowd = 64;

const isOnvif = ({protocol}: Heard) => protocol === 'onvif';

const lookOf = ({model, name, serial, onvifPort, onvifPath}: Heard) =>
  JSON.stringify([model, name, serial, onvifPort, onvifPath]);

/** Each set of two or more, with the one reply that they amount to. */
const setsAmong = (groups: Group<Heard>[]) => {
  const byLook = new Map<string, Set<Group<Heard>>>();
  for (const group of groups) {
    if (group.members.every(member => isOnvif(member) && !member.mac)) {
      const look = lookOf(group.members[0]);
      byLook.set(
        look,
        (byLook.get(look) ?? new Set<Group<Heard>>()).add(group),
      );
    }
  }
  return [...byLook]
    .filter(([, set]) => set.size > 1)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([look, set]) => {
      const members = [...set].flatMap(group =>
        group.members.map(member => ({...member, onvifEndpoint: undefined})),
      );
      return {set, common: {key: `${look}@${members[0].ip}`, members}};
    });
};

/** For an IP whose device makes its endpoints up: each set is one device. */
export const foldLookalikes = (groups: Group<Heard>[]) =>
  setsAmong(groups).reduce(
    (rest, {set, common}) => [...rest.filter(group => !set.has(group)), common],
    groups,
  );

/**
 * A set as large as the number of such devices heard over another protocol is
 * those devices. Which endpoint is whose stays unknown.
 */
export const shareLookalikes = (groups: Group<Heard>[]) =>
  groups.length < 4 || groups.length > maxCrowd
    ? groups
    : setsAmong(groups).reduce((rest, {set, common}) => {
        const hosts = rest.filter(
          group => !group.members.some(isOnvif) && couldBeOne(group, common),
        );
        return hosts.length === set.size
          ? rest
              .filter(group => !set.has(group))
              .map(group =>
                hosts.includes(group)
                  ? {...group, members: [...group.members, ...common.members]}
                  : group,
              )
          : rest;
      }, groups);
