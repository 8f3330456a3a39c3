/** The SADP-style protocol of Hikvision and others: bare XML over UDP. */
import {utf8fromString} from '@exodus/bytes/utf8.js';
import {v4 as uuid} from 'uuid';
import {readXml} from '../xml';
import {kindByChannels, kindIn} from './kinds';
import {makerIn} from './makers';
import {
  addressField,
  flagField,
  macField,
  portField,
  textField,
  wholeField,
} from './sighting';
import type {Sighting} from './sighting';
import type {Probe, WireProtocol} from './wireProtocol';

const probe = (type: string): Probe => ({
  bytes: () =>
    utf8fromString(
      '<?xml version="1.0" encoding="utf-8"?>' +
        `<Probe><Uuid>${uuid().toUpperCase()}</Uuid><Types>${type}</Types></Probe>`,
    ),
});

const parse = (xml: string, sender: string): Sighting[] => {
  const root = readXml(xml);
  if (root?.name !== 'ProbeMatch' && root?.name !== 'Hello') {
    return [];
  }
  const fields = new Map(root.children.map(({name, text}) => [name, text]));
  const model = textField(fields.get('DeviceDescription'));
  const mac = macField(fields.get('MAC'));
  // The group also carries answers to other programs' commands.
  if (!fields.has('IPv4Address') && (fields.has('Result') || !mac)) {
    return [];
  }
  return [
    {
      protocol: 'sadp',
      ip: addressField(fields.get('IPv4Address')) ?? sender,
      mac,
      // Many brands speak this, and only the model tells them apart.
      likelyMaker: makerIn(model),
      model,
      serial: textField(fields.get('DeviceSN')),
      firmware: textField(fields.get('SoftwareVersion')),
      kind:
        kindIn(model) ??
        kindByChannels(
          wholeField(fields.get('AnalogChannelNum')),
          wholeField(fields.get('DigitalChannelNum')),
        ),
      mask: addressField(fields.get('IPv4SubnetMask')),
      gateway: addressField(fields.get('IPv4Gateway')),
      dhcp: flagField(fields.get('DHCP')),
      activated: flagField(fields.get('Activated')),
      httpPort: portField(fields.get('HttpPort')),
      tcpPort: portField(fields.get('CommandPort')),
    },
  ];
};

const inquiry = probe('inquiry');

export const sadp: WireProtocol = {
  port: 37020,
  group: '239.255.255.250',
  answersToGroup: true,
  round: () => [inquiry, {...inquiry, broadcast: true}, probe('inquiry_v32')],
  unicast: [inquiry],
  recognise: (_, text) =>
    /<(ProbeMatch|Hello)[\s>]/.test(text) && !text.includes('Envelope')
      ? {
          gist: text.replace(/<Uuid>[^<]*/, ''),
          parse: sender => parse(text, sender),
        }
      : undefined,
};
