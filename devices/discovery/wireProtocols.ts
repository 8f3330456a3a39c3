import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import type {Protocol} from '../../domain/device';
import {dhip} from './dhip';
import {onvif} from './onvif/onvif';
import {sadp} from './sadp';
import type {WireProtocol} from './wireProtocol';

export const wireProtocols: Record<Protocol, WireProtocol> = {
  onvif,
  dhip,
  sadp,
};

/**
 * Tells a reply's protocol by its content. Its socket would not do: the sweep
 * shares sockets, and devices answer from any port.
 */
export const recogniseReply = (bytes: Uint8Array) => {
  const text = utf8toStringLoose(bytes);
  // SADP comes before ONVIF, whose test is the looser.
  return (
    dhip.recognise(bytes, text) ??
    sadp.recognise(bytes, text) ??
    onvif.recognise(bytes, text)
  );
};
