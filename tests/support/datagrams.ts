import {utf8fromString} from '@exodus/bytes/utf8.js';
import {Inbox} from '../../devices/discovery/inbox';
import {Pace} from '../../devices/discovery/pace';
import {Roster} from '../../devices/discovery/roster';
import {protocols} from '../../domain/device';
import {onvifMatch} from '../../stand-ins/site/onvifMatch';
import type {StandInDevice} from '../../stand-ins/site/standInDevice';
import {dhipReply, sadpReply} from '../../stand-ins/site/vendorReplies';

/** A sender and what it sent. */
export type Received = readonly [string, Uint8Array | string];

export const bytesOf = (data: Uint8Array | string) =>
  typeof data === 'string' ? utf8fromString(data) : data;

/** The rows that a scan would list after these datagrams. */
export const rowsAfter = (
  received: readonly Received[],
  afterEach?: (roster: Roster) => void,
) => {
  const roster = new Roster();
  const inbox = new Inbox(protocols, roster, new Pace(() => 0));
  for (const [address, data] of received) {
    inbox.receive({address, port: 1, bytes: bytesOf(data)});
    afterEach?.(roster);
  }
  return roster.list();
};

/** One reply on each protocol that the device speaks. */
export const repliesOf = (device: StandInDevice): Received[] =>
  device.speaks.map(protocol => [
    device.ip,
    {onvif: onvifMatch, dhip: dhipReply, sadp: sadpReply}[protocol](
      device,
      'id',
    ),
  ]);
