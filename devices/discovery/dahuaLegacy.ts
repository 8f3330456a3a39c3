/** The fixed binary record that Dahua firmware used before DHIP. */
import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {kindIn} from './kinds';
import {makerIn} from './makers';
import {addressField, macField, portField, textField} from './sighting';
import type {Sighting} from './sighting';
import type {Probe} from './wireProtocol';

const fixedLength = 120;
const macLength = 17;

export const legacyProbe: Probe = {
  port: 5050,
  broadcast: true,
  bytes() {
    const frame = new Uint8Array(32);
    frame.set([0xa3, 1, 0, 1]);
    frame[16] = 2;
    return frame;
  },
};

export const isLegacyReply = (bytes: Uint8Array) =>
  bytes[0] === 0xb3 && bytes.length >= fixedLength + macLength;

export const parseLegacyReply = (
  bytes: Uint8Array,
  sender: string,
): Sighting[] => {
  const word = (at: number) => bytes[at] + bytes[at + 1] * 256;
  const address = (at: number) =>
    addressField(bytes.subarray(at, at + 4).join('.'));
  const text = (from: number, to: number) =>
    utf8toStringLoose(bytes.subarray(from, to));
  const linesAt = fixedLength + bytes[2];
  const end = linesAt + word(20);
  const mac = macField(text(fixedLength, fixedLength + macLength));
  if (!mac || end > bytes.length) {
    return [];
  }
  const lines = text(linesAt, end);
  const line = (key: string) =>
    textField(new RegExp(`^${key}:(.*)`, 'm').exec(lines)?.[1]);
  const model = textField(text(fixedLength + macLength, linesAt));
  const version = [32, 34, 36, 38].map(word);
  return [
    {
      protocol: 'dhip',
      ip: address(56) ?? sender,
      mac,
      likelyMaker: makerIn(model),
      model,
      serial: line('SerialNo'),
      firmware: version.some(Boolean) ? version.join('.') : undefined,
      kind: kindIn(line('Device')) ?? kindIn(model),
      mask: address(60),
      gateway: address(64),
      httpPort: portField(word(94)),
      tcpPort: portField(word(98)),
    },
  ];
};
