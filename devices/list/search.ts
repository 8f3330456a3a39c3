import type {Device, Protocol} from '../../domain/device';
import {foldTyped} from '../../domain/typed';

/** People leave these out of a model, and write a MAC with any of them. */
const separators = /[-:._/]/g;
const partOfIp = /^\d{0,3}([.,]\d{0,3}){1,3}$/;
const dottedPairs = /^\d\d(\.\d\d)+\.?$/;

/** A row is a new object whenever it changes, so its text is folded once. */
const foldedTexts = new WeakMap<Device, string>();

const foldedText = (device: Device) => {
  let text = foldedTexts.get(device);
  if (text === undefined) {
    const {mac = '', maker = '', model = '', serial = '', name = ''} = device;
    const words = foldTyped(`${mac}|${maker}${model}|${serial}|${name}`);
    text = `${device.ip}|${words.replace(separators, '')}`;
    foldedTexts.set(device, text);
  }
  return text;
};

const matcherFor = (typed: string): ((device: Device) => boolean) => {
  const query = foldTyped(typed);
  if (partOfIp.test(query)) {
    const ip = query.replace(/,/g, '.').replace(/\b0+(?=\d)/g, '');
    const mac = dottedPairs.test(query) && query.replace(/\./g, ':');
    return device =>
      device.ip.includes(ip) || (!!mac && !!device.mac?.includes(mac));
  }
  const bare = query.replace(separators, '');
  return device => bare === '' || foldedText(device).includes(bare);
};

/** By any part of the IP, MAC, maker, model, serial or name, however it is typed. */
export const searchDevices = (
  devices: readonly Device[],
  query: string,
  protocol?: Protocol,
) => {
  const matches = matcherFor(query);
  return devices.filter(
    device =>
      (!protocol || device.protocols.includes(protocol)) && matches(device),
  );
};
