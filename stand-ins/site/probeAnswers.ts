import {utf8fromString, utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {onvifMatch} from './onvifMatch';
import type {StandInDevice} from './standInDevice';
import {dhipReply, legacyDahuaReply, sadpReply} from './vendorReplies';

/** The group that devices join on each discovery port. */
export const discoveryGroups: Record<number, string | undefined> = {
  3702: '239.255.255.250',
  37020: '239.255.255.250',
  37810: '239.255.255.251',
  5050: undefined,
};

export interface Answer {
  bytes: Uint8Array;
  to: 'sender' | 'group';
}

type Answering = (device: StandInDevice) => Answer[];

const silence: Answering = () => [];
const handledIds = new WeakMap<StandInDevice, Set<string>>();

const onvif = (probe: string): Answering => {
  const id = /MessageID[^>]*>([^<]+)</.exec(probe)?.[1];
  if (!id || !probe.includes('/2005/04/discovery/Probe<')) {
    return silence;
  }
  return device => {
    const handled = handledIds.get(device) ?? new Set();
    if (
      !device.speaks.includes('onvif') ||
      device.onvifProbe?.test(probe) === false ||
      handled.has(id)
    ) {
      return [];
    }
    handledIds.set(device, handled.add(id));
    return [{bytes: utf8fromString(onvifMatch(device, id)), to: 'sender'}];
  };
};

const sadp = (probe: string): Answering => {
  const id = /<Probe><Uuid>([^<]+)<\/Uuid><Types>inquiry</.exec(probe)?.[1];
  return device => {
    if (!id || !device.speaks.includes('sadp')) {
      return [];
    }
    const bytes = utf8fromString(sadpReply(device, id));
    return [
      {bytes, to: 'sender'},
      {bytes, to: 'group'},
    ];
  };
};

const dhip = (probe: Uint8Array): Answering => {
  const body = utf8toStringLoose(probe.subarray(32));
  const isSearch =
    utf8toStringLoose(probe.subarray(0, 8)) === ' \0\0\0DHIP' &&
    probe[16] === body.length &&
    body.includes('"DHDiscover.search"');
  const to = body.includes('"uni":1') ? 'sender' : 'group';
  return device =>
    isSearch && device.speaks.includes('dhip') && !device.legacyDahua
      ? [{bytes: dhipReply(device), to}]
      : [];
};

const legacyDahua =
  (probe: Uint8Array): Answering =>
  device =>
    probe.length === 32 && probe[0] === 0xa3 && device.legacyDahua
      ? [{bytes: legacyDahuaReply(device), to: 'sender'}]
      : [];

/** Reads a datagram sent to `port` once, and gives what each device says to it. */
export const answersTo = (probe: Uint8Array, port: number): Answering => {
  switch (port) {
    case 3702:
      return onvif(utf8toStringLoose(probe));
    case 37020:
      return sadp(utf8toStringLoose(probe));
    case 37810:
      return dhip(probe);
    case 5050:
      return legacyDahua(probe);
    default:
      return silence;
  }
};
