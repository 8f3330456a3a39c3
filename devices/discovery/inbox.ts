import type {Protocol} from '../../domain/device';
import {ipToNumber} from '../../domain/ipv4';
import type {Datagram} from '../../platform/udp';
import type {Pace} from './pace';
import type {Roster} from './roster';
import {recogniseReply} from './wireProtocols';

/** Characters of replies kept for telling repeats: room for the largest site. */
const maxRemembered = 6_000_000;
/** More than a scan's probes can draw from one device; the rest is a flood. */
const maxCountedRepeats = 100;

/** Reads datagrams into the roster, parsing each distinct reply once. */
export class Inbox {
  private readonly timesHeard = new Map<string, number>();
  private readonly answered: Record<Protocol, Set<string>> = {
    onvif: new Set(),
    dhip: new Set(),
    sadp: new Set(),
  };
  private remembered = 0;

  constructor(
    private readonly protocols: readonly Protocol[],
    private readonly roster: Roster,
    private readonly pace: Pace,
  ) {}

  hasAnswered(protocol: Protocol, ip: string) {
    return this.answered[protocol].has(ip);
  }

  addressesHeard(protocol: Protocol) {
    return this.answered[protocol].size;
  }

  receive({bytes, address}: Datagram) {
    const reply = recogniseReply(bytes);
    if (!reply) {
      return;
    }
    const key = `${address} ${reply.gist}`;
    const times = this.timesHeard.get(key);
    if (times !== undefined) {
      if (times < maxCountedRepeats) {
        this.timesHeard.set(key, times + 1);
        this.pace.countReply(false);
      }
      return;
    }
    if (this.roster.overflowed && this.remembered > maxRemembered) {
      return;
    }
    const sightings =
      ipToNumber(address) === undefined
        ? []
        : reply
            .parse(address)
            .filter(({protocol}) => this.protocols.includes(protocol));
    if (sightings.length === 0) {
      return;
    }
    if (this.remembered <= maxRemembered) {
      this.remembered += key.length;
      this.timesHeard.set(key, 1);
    }
    const atMs = Math.round(this.pace.elapsedMs());
    const news = sightings.filter(sighting => this.roster.add(sighting, atMs));
    news.forEach(({protocol, ip}) => this.answered[protocol].add(ip));
    this.pace.countReply(news.length > 0);
  }
}
