/** Dahua's DHIP: a 32-byte header and JSON, over UDP. */
import {utf8fromString, utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {isLegacyReply, legacyProbe, parseLegacyReply} from './dahuaLegacy';
import {kindByChannels, kindIn} from './kinds';
import {makerIn, statedMaker} from './makers';
import {
  addressField,
  flagField,
  macField,
  objectField,
  portField,
  textField,
  wholeField,
} from './sighting';
import type {Sighting} from './sighting';
import type {Probe, WireProtocol} from './wireProtocol';

const headerLength = 32;
const magic = [0x44, 0x48, 0x49, 0x50];

/** `uni` is 1 for an answer to us alone, 0 for an answer to the group. */
const search = (uni: 0 | 1): Probe => ({
  bytes() {
    const body = utf8fromString(
      JSON.stringify({method: 'DHDiscover.search', params: {mac: '', uni}}),
    );
    const frame = new Uint8Array(headerLength + body.length);
    frame.set([headerLength, 0, 0, 0, ...magic]);
    frame[16] = body.length;
    frame[24] = body.length;
    frame.set(body, headerLength);
    return frame;
  },
});

/** Header lengths and trailing bytes vary, so the braces before a NUL mark the body. */
const readBody = (bytes: Uint8Array) => {
  const text = utf8toStringLoose(bytes.subarray(headerLength));
  const [body] = text.slice(text.indexOf('{')).split('\0', 1);
  try {
    return objectField(JSON.parse(body.slice(0, body.lastIndexOf('}') + 1)));
  } catch {
    return undefined;
  }
};

/** By the low two bits of `Init`. Firmware with 0 has no activation step. */
const activation = [true, false, true, undefined];

const parse = (bytes: Uint8Array, sender: string): Sighting[] => {
  const message = readBody(bytes);
  const params = objectField(message?.params);
  const info = objectField(params?.deviceInfo) ?? params;
  if (message?.method !== 'client.notifyDevInfo' || !info) {
    return [];
  }
  const mac = macField(message.mac) ?? macField(info.Mac ?? info.mac);
  const model = textField(info.DeviceType);
  const serial = textField(info.SerialNo);
  if (!mac && !model && !serial) {
    return [];
  }
  const network = objectField(info.IPv4Address) ?? {};
  const name = textField(info.MachineName);
  const init = wholeField(info.Init);
  // Door stations and access terminals have one channel too, so only many tell.
  const isRecorder =
    kindByChannels(
      wholeField(info.VideoInputChannels),
      wholeField(info.RemoteVideoInputChannels),
    ) === 'recorder';
  return [
    {
      protocol: 'dhip',
      ip: addressField(network.IPAddress) ?? sender,
      mac,
      maker:
        statedMaker(textField(info.Vendor)) ??
        statedMaker(textField(info.Manufacturer)),
      likelyMaker: makerIn(model),
      model,
      name: name === serial ? undefined : name,
      serial,
      firmware: textField(info.Version ?? info.SoftwareVersion),
      kind:
        kindIn(textField(info.DeviceClass)) ??
        kindIn(model) ??
        (isRecorder ? 'recorder' : undefined),
      mask: addressField(network.SubnetMask),
      gateway: addressField(network.DefaultGateway),
      dhcp: flagField(network.DhcpEnable),
      activated: init === undefined ? undefined : activation[init & 3],
      httpPort: portField(info.HttpPort),
      tcpPort: portField(info.Port),
    },
  ];
};

export const dhip: WireProtocol = {
  port: 37810,
  group: '239.255.255.251',
  answersToGroup: true,
  round: () => [
    search(1),
    search(0),
    {...search(1), broadcast: true},
    legacyProbe,
    {...search(0), broadcast: true},
  ],
  unicast: [search(1)],
  recognise(bytes, text) {
    if (isLegacyReply(bytes)) {
      return {
        // Decoding as text loses the bytes of its addresses.
        gist: bytes.subarray(56, 100).join() + text,
        parse: sender => parseLegacyReply(bytes, sender),
      };
    }
    return magic.every((byte, at) => bytes[4 + at] === byte) &&
      text.includes('notifyDevInfo')
      ? {gist: text, parse: sender => parse(bytes, sender)}
      : undefined;
  },
};
