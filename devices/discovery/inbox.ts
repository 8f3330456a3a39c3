import type {Protocol} from '../../domain/device';
import {ipToNumber} from '../../domain/ipv4';
import type {Datagram} from '../../platform/udp';
import {EndpointWatch} from './onvif/endpointWatch';
import type {Pace} from './pace';
import type {Roster} from './roster';
import type {Reply} from './wireProtocol';
import {recogniseReply} from './wireProtocols';

/** Characters of replies kept for telling repeats: room for the largest site. */
const maxRemembered = 6_000_000;
/** More than a scan's probes can draw from one device; the rest is a flood. */
const maxCountedRepeats = 100;

interface Known {
  times: number;
  endpoint?: string;
}

/** Reads datagrams into the roster, parsing each distinct reply once. */
export class Inbox {
  private readonly heard = new Map<string, Known>();
  private readonly endpoints = new EndpointWatch();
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

  /** On the protocol that has the most. */
  mostHeard() {
    return Math.max(...this.protocols.map(name => this.addressesHeard(name)));
  }

  receive({bytes, address}: Datagram) {
    const reply = recogniseReply(bytes);
    if (!reply) {
      return;
    }
    const key = `${address} ${reply.gist}`;
    const known = this.heard.get(key);
    if (known && ++known.times <= maxCountedRepeats) {
      this.pace.countReply(false);
    }
    const endpoint = (known ?? this.read(reply, address, key))?.endpoint;
    if (
      endpoint &&
      reply.probeId &&
      this.endpoints.note(address, reply.probeId, endpoint)
    ) {
      this.roster.judgeEndpoints(address, this.endpoints.makesThemUp(address));
    }
  }

  private read(reply: Reply, sender: string, key: string): Known | undefined {
    const isFull = this.remembered > maxRemembered;
    if (
      (isFull && this.roster.overflowed) ||
      ipToNumber(sender) === undefined
    ) {
      return undefined;
    }
    const sightings = reply
      .parse(sender)
      .filter(({protocol}) => this.protocols.includes(protocol));
    if (sightings.length === 0) {
      return undefined;
    }
    const known = {times: 1, endpoint: sightings[0].onvifEndpoint};
    if (!isFull) {
      this.remembered += key.length;
      this.heard.set(key, known);
    }
    const atMs = Math.round(this.pace.elapsedMs());
    const news = sightings.filter(sighting => this.roster.add(sighting, atMs));
    news.forEach(({protocol, ip}) => this.answered[protocol].add(ip));
    this.pace.countReply(news.length > 0);
    return known;
  }
}
