import {utf8fromString} from '@exodus/bytes/utf8.js';
import {escapeXml} from '../../devices/xml';
import type {StandInDevice} from './standInDevice';

const dahuaClass = {camera: 'IPC', recorder: 'NVR', other: 'VTO'};
const channels = {camera: 1, recorder: 16, other: 0};

export const dhipReply = (device: StandInDevice) => {
  const message = {
    mac: device.mac,
    method: 'client.notifyDevInfo',
    params: {
      deviceInfo: {
        DeviceClass: dahuaClass[device.kind],
        DeviceType: device.model,
        HttpPort: device.httpPort,
        IPv4Address: {
          DefaultGateway: device.gateway,
          DhcpEnable: device.dhcp,
          IPAddress: device.ip,
          SubnetMask: device.mask,
        },
        Init: device.activated ? 1158 : 1157,
        MachineName: device.serial,
        Port: device.tcpPort,
        SerialNo: device.serial,
        Vendor: device.maker,
        Version: device.firmware,
      },
    },
  };
  const body = utf8fromString(`${JSON.stringify(message)}\n\0`);
  const frame = new Uint8Array(32 + body.length);
  const view = new DataView(frame.buffer);
  frame.set(utf8fromString(' \0\0\0DHIP'));
  view.setUint32(16, body.length, true);
  view.setUint32(24, body.length, true);
  frame.set(body, 32);
  return frame;
};

export const legacyDahuaReply = (device: StandInDevice) => {
  const identity = utf8fromString(device.mac + device.model);
  const lines = utf8fromString(
    `Device:${dahuaClass[device.kind]}\r\n\r\nSerialNo:${device.serial}\r\n`,
  );
  const frame = new Uint8Array(120 + identity.length + lines.length);
  const view = new DataView(frame.buffer);
  frame.set([0xb3, 0, identity.length, 0, 88]);
  view.setUint16(20, lines.length, true);
  device.firmware
    .split('.', 4)
    .forEach((part, at) => view.setUint16(32 + 2 * at, Number(part), true));
  frame.set(
    [device.ip, device.mask, device.gateway].join('.').split('.').map(Number),
    56,
  );
  view.setUint16(94, device.httpPort, true);
  view.setUint16(98, device.tcpPort ?? 0, true);
  frame.set(identity, 120);
  frame.set(lines, 120 + identity.length);
  return frame;
};

export const sadpReply = (device: StandInDevice, probeId: string) => {
  const elements = Object.entries({
    Uuid: probeId,
    Types: 'inquiry',
    DeviceType: 139001,
    DeviceDescription: device.model,
    DeviceSN: device.serial,
    CommandPort: device.tcpPort ?? '',
    HttpPort: device.httpPort,
    MAC: device.mac.replace(/:/g, '-'),
    IPv4Address: device.ip,
    IPv4SubnetMask: device.mask,
    IPv4Gateway: device.gateway,
    IPv6Address: '::',
    IPv6Gateway: '::',
    IPv6MaskLen: 64,
    DHCP: device.dhcp,
    AnalogChannelNum: 0,
    DigitalChannelNum: channels[device.kind],
    SoftwareVersion: device.firmware,
    BootTime: '1970-01-01 00:00:41',
    DiskNumber: 0,
    Activated: device.activated,
  }).map(([name, value]) => `<${name}>${escapeXml(String(value))}</${name}>`);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<ProbeMatch>',
    ...elements,
    '</ProbeMatch>',
  ].join('\r\n');
};
