/** ONVIF WS-Discovery: SOAP over UDP. */
import {findAll, readXml, textOf} from '../../xml';
import type {XmlElement} from '../../xml';
import {makerIn, statedMaker} from '../makers';
import {addressField, macField, textField} from '../sighting';
import type {Sighting} from '../sighting';
import type {WireProtocol} from '../wireProtocol';
import {macInEndpoint, macInIpv6Host} from './hiddenMac';
import {onvifKind} from './kind';
import {typed, untyped} from './probes';
import {readScopes} from './scopes';
import {bestServiceAddress, readServiceAddresses} from './serviceAddresses';

/** TP-Link and Xiongmai ship the template's text as their model. */
const placeholderModel = /^(ipc-)?model$/i;
const maxScopesLength = 8192;
const maxMatches = 64;

const readMatch = (match: XmlElement, sender: string): Sighting[] => {
  const types = textOf(match, 'Types') ?? '';
  const scopeList = textOf(match, 'Scopes')?.slice(0, maxScopesLength) ?? '';
  const services = readServiceAddresses(textOf(match, 'XAddrs') ?? '');
  // Printers, NAS boxes and Windows answer too, also with the type `Device`.
  if (
    !/onvif:\/\//i.test(scopeList) &&
    !/Network_?Video/.test(types) &&
    !services.some(({path}) => /\/onvif\//i.test(path))
  ) {
    return [];
  }
  const scopes = readScopes(scopeList);
  const names = scopes('name');
  const model = [...scopes('hardware'), ...scopes('model')].find(
    value => !placeholderModel.test(value),
  );
  const endpoint = textField(textOf(match, 'Address'))
    ?.toLowerCase()
    .replace(/^(urn:)?(uuid:)?/, '');
  const hosts = services.map(({host}) => host);
  const statedMac =
    macField(scopes('mac', 'macaddr', 'macaddress')[0]) ??
    hosts.map(macInIpv6Host).find(Boolean);
  const hidden = macInEndpoint(endpoint ?? '');
  const service = bestServiceAddress(services, sender);
  const addresses = [...new Set(hosts.filter(addressField))].sort();
  return [
    {
      protocol: 'onvif',
      ip: sender,
      mac: statedMac ?? hidden.mac,
      macInferred: !statedMac && hidden.mac ? true : undefined,
      maker:
        statedMaker(scopes('manufacturer', 'mfr')[0]) ??
        names.map(makerIn).find(Boolean),
      likelyMaker: makerIn(model) ?? hidden.maker,
      model,
      name: scopes('label', 'name')[0],
      serial: scopes('serialnumber', 'serial')[0],
      firmware: scopes('version')[0],
      kind: onvifKind(model, scopes, types, textOf(match, 'Extension')),
      onvifPort: service?.port,
      onvifPath: service?.path,
      onvifTls: service?.tls,
      onvifEndpoint: endpoint || undefined,
      advertisedHost: hosts.includes(sender)
        ? undefined
        : textField(service?.host),
      addresses:
        addresses.length > 1 && addresses.includes(sender)
          ? addresses
          : undefined,
    },
  ];
};

export const onvif: WireProtocol = {
  port: 3702,
  group: '239.255.255.250',
  answersToGroup: false,
  round: nth => [
    ...typed,
    untyped,
    {...typed[nth % typed.length], broadcast: true},
  ],
  unicast: typed,
  recognise(_, text) {
    // Devices reuse and copy message ids, so only the body tells replies apart.
    const body = text.slice(Math.max(0, text.indexOf('Body')));
    if (!body.includes('ProbeMatch') && !body.includes('Hello')) {
      return undefined;
    }
    return {
      gist: body,
      probeId: /RelatesTo[^<>]{0,200}>([^<]{1,200})/.exec(text)?.[1],
      parse(sender) {
        const root = readXml(text);
        return [...findAll(root, 'ProbeMatch'), ...findAll(root, 'Hello')]
          .slice(0, maxMatches)
          .flatMap(match => readMatch(match, sender));
      },
    };
  },
};
