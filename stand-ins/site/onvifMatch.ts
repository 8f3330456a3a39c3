import {escapeXml} from '../../devices/xml';
import {scrambled} from './makeDevice';
import type {StandInDevice} from './standInDevice';

const addressing = 'http://schemas.xmlsoap.org/ws/2004/08/addressing';
const discovery = 'http://schemas.xmlsoap.org/ws/2005/04/discovery';

/** Real firmware declares every namespace that it knows, which sets a reply's size. */
const namespaces = Object.entries({
  env: 'http://www.w3.org/2003/05/soap-envelope',
  wsa: addressing,
  d: discovery,
  dn: 'http://www.onvif.org/ver10/network/wsdl',
  tds: 'http://www.onvif.org/ver10/device/wsdl',
  tt: 'http://www.onvif.org/ver10/schema',
  trt: 'http://www.onvif.org/ver10/media/wsdl',
  tev: 'http://www.onvif.org/ver10/events/wsdl',
  dp: 'http://schemas.xmlsoap.org/ws/2006/02/devprof',
  print: 'http://schemas.microsoft.com/windows/2006/08/wdp/print',
})
  .map(([prefix, uri]) => `xmlns:${prefix}="${uri}"`)
  .join(' ');

const opaqueIds = new Map<string, string>();

const endpointOf = ({mac, maker, onvifMacIn}: StandInDevice) => {
  const opaque = opaqueIds.get(mac) ?? scrambled(mac);
  opaqueIds.set(mac, opaque);
  const middle =
    maker === 'Xiongmai' ? '5566778899aa' : `${opaque.slice(8, 12)}4c1e9d07`;
  const tail =
    onvifMacIn === 'endpoint' ? mac.replace(/:/g, '') : opaque.slice(20, 32);
  return (opaque.slice(0, 8) + middle + tail).replace(
    /(.{8})(.{4})(.{4})(.{4})/,
    'urn:uuid:$1-$2-$3-$4-',
  );
};

const identityScopes = (device: StandInDevice): Record<string, string> => {
  const {maker, model, mac, serial, firmware} = device;
  if (maker === 'Xiongmai') {
    return {name: 'NVT', hardware: 'IPC-model'};
  }
  return {
    name: `${maker.toUpperCase()} ${model}`,
    hardware: model,
    ...(device.onvifMacIn === 'scope' && {MAC: mac}),
    ...(maker === 'Uniview' && {serial, version: firmware}),
  };
};

const cameraFields = (device: StandInDevice) => {
  const scopes = Object.entries({
    type: 'video_encoder',
    Profile: 'Streaming',
    ...identityScopes(device),
  }).map(
    ([key, value]) =>
      `onvif://www.onvif.org/${key}/${encodeURIComponent(value)}`,
  );
  return (
    '<d:Types>dn:NetworkVideoTransmitter tds:Device</d:Types>' +
    `<d:Scopes>${scopes.join(' ')}</d:Scopes>` +
    `<d:XAddrs>http://${device.ip}:${device.onvifPort}/onvif/device_service</d:XAddrs>`
  );
};

const printerFields = ({ip}: StandInDevice) =>
  '<d:Types>dp:Device print:PrintDeviceType</d:Types>' +
  `<d:XAddrs>http://${ip}:5357/print</d:XAddrs>`;

/** The device's ProbeMatches for the probe with that MessageID. */
export const onvifMatch = (device: StandInDevice, probeId: string) =>
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  `<env:Envelope ${namespaces}><env:Header>` +
  `<wsa:MessageID>${endpointOf(device)}</wsa:MessageID>` +
  `<wsa:RelatesTo>${escapeXml(probeId)}</wsa:RelatesTo>` +
  `<wsa:To>${addressing}/role/anonymous</wsa:To>` +
  `<wsa:Action>${discovery}/ProbeMatches</wsa:Action>` +
  '</env:Header><env:Body><d:ProbeMatches><d:ProbeMatch>' +
  `<wsa:EndpointReference><wsa:Address>${endpointOf(device)}</wsa:Address></wsa:EndpointReference>` +
  (device.printer ? printerFields(device) : cameraFields(device)) +
  '<d:MetadataVersion>1</d:MetadataVersion>' +
  '</d:ProbeMatch></d:ProbeMatches></env:Body></env:Envelope>';
