import type {Sighting} from './sighting';

export interface Probe {
  /** With a new message id each time: a device may ignore an id that it has seen. */
  bytes(): Uint8Array;
  /** Where it differs from the protocol's own. */
  port?: number;
  /** Sent by broadcast, which passes some switches that filter the group. */
  broadcast?: boolean;
}

/** A datagram that may be one of a protocol's replies, not yet parsed. */
export interface Reply {
  /** Its text less the message ids, so that repeats are equal. */
  gist: string;
  /** The id of the ONVIF probe that it answers. */
  probeId?: string;
  /** Empty for what is not from a device that we list. Never throws. */
  parse(sender: string): Sighting[];
}

/** All that the scan needs to know about a discovery protocol. */
export interface WireProtocol {
  port: number;
  group: string;
  /** Devices also answer to the group, which is how other subnets are heard. */
  answersToGroup: boolean;
  /** The nth round to the whole network, the most widely understood first. */
  round(nth: number): Probe[];
  /** For single addresses; each pass of the sweep takes the next. */
  unicast: Probe[];
  /** A quick look. `text` is the datagram decoded as UTF-8. */
  recognise(bytes: Uint8Array, text: string): Reply | undefined;
}
