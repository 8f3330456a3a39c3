/** Reads what a device says about itself. Any part may be missing or nonsense. */
import type {Device, DeviceDetails} from '../../domain/device';
import {statedMaker} from '../discovery/makers';
import {
  flagField,
  macField,
  portField,
  textField,
  wholeField,
} from '../discovery/sighting';
import {findAll, findOne, textOf} from '../xml';
import type {XmlElement} from '../xml';
import type {Question, Reply} from './deviceService';

/** The device's UTC clock, from its answer or else from the HTTP date. */
export const deviceTimeIn = ({answer, headers}: Reply): number | undefined => {
  const utc = findOne(answer, 'UTCDateTime');
  const [year, month, ...rest] = [
    'Year',
    'Month',
    'Day',
    'Hour',
    'Minute',
    'Second',
  ].map(name => wholeField(textOf(utc, name)) ?? NaN);
  return [Date.UTC(year, month - 1, ...rest), Date.parse(headers.date)].find(
    time => new Date(time).getUTCFullYear() <= 9999,
  );
};

const interfacesIn = (answer?: XmlElement) =>
  findAll(answer, 'NetworkInterfaces').flatMap(entry => {
    const mac = macField(textOf(entry, 'HwAddress'));
    const ips = findAll(entry, 'Address').map(({text}) => text.trim());
    return mac ? [{mac, ips}] : [];
  });

const webPortIn = (answer?: XmlElement) => {
  const http = findAll(answer, 'NetworkProtocols').find(
    entry =>
      textOf(entry, 'Name')?.toUpperCase() === 'HTTP' &&
      flagField(textOf(entry, 'Enabled')) !== false,
  );
  return portField(textOf(http, 'Port'));
};

/**
 * Goes on from a GetDeviceInformation answer to the MAC and the web port, which
 * not every device gives. Undefined if another device now has the address.
 */
export const gatherDetails = async (
  device: Device,
  information: XmlElement,
  ask: (question: Question) => Promise<Reply>,
): Promise<DeviceDetails | undefined> => {
  const askIfAble = (question: Question) =>
    ask(question).catch(() => undefined);
  const field = (name: string) => textField(textOf(information, name));
  const serial = field('SerialNumber');

  const network = await askIfAble('GetNetworkInterfaces');
  const interfaces = interfacesIn(network?.answer);
  const macs = interfaces.map(({mac}) => mac);
  const stated = device.macInferred ? undefined : device.mac;
  const sameSerial = serial !== undefined && serial === device.serial;
  if (stated && macs.length > 0 && !macs.includes(stated) && !sameSerial) {
    return undefined;
  }
  // A recorder has a second interface for its own PoE ports.
  const inUse =
    interfaces.length === 1
      ? interfaces[0]
      : interfaces.find(({ips}) => ips.includes(device.ip));

  // A refusal may count towards a lock-out, so none is invited twice.
  const protocols = network?.wantsLogin
    ? undefined
    : await askIfAble('GetNetworkProtocols');
  return {
    maker: statedMaker(field('Manufacturer')),
    model: field('Model'),
    serial,
    firmware: field('FirmwareVersion'),
    mac: inUse?.mac,
    httpPort: webPortIn(protocols?.answer),
  };
};
