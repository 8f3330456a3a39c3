import {compactTyped} from './typed';

const dotted = /^(\d{1,3})\.(\d{1,3})\.(\d{1,3})\.(\d{1,3})$/;

/** A dotted address as a number; undefined if it is not one. */
export const ipToNumber = (ip: string): number | undefined => {
  const octets = dotted.exec(ip)?.slice(1).map(Number);
  return octets?.every(octet => octet <= 255)
    ? octets.reduce((sum, octet) => sum * 256 + octet)
    : undefined;
};

export const numberToIp = (value: number) =>
  [value >>> 24, (value >>> 16) & 255, (value >>> 8) & 255, value & 255].join(
    '.',
  );

/** A typed address in its one spelling. Some keypads offer only a comma. */
export const parseIp = (text: string): string | undefined => {
  const value = ipToNumber(compactTyped(text).replace(/,/g, '.'));
  return value === undefined ? undefined : numberToIp(value);
};

const bits = (ip: string) => ipToNumber(ip) ?? NaN;

/** Undefined for a mask whose ones are not contiguous. */
export const prefixLength = (mask: string): number | undefined => {
  const value = ipToNumber(mask);
  if (value === undefined) {
    return undefined;
  }
  const length = Math.clz32(~value);
  return value === 2 ** 32 - 2 ** (32 - length) ? length : undefined;
};

export const networkAddress = (ip: string, mask: string) =>
  numberToIp(bits(ip) & bits(mask));

export const broadcastAddress = (ip: string, mask: string) =>
  numberToIp(bits(ip) | ~bits(mask));

export const sameSubnet = (a: string, b: string, mask: string) =>
  ((bits(a) ^ bits(b)) & bits(mask)) === 0;

export const isLinkLocal = (ip: string) => ip.startsWith('169.254.');

export const isPrivate = (ip: string) =>
  sameSubnet(ip, '10.0.0.0', '255.0.0.0') ||
  sameSubnet(ip, '172.16.0.0', '255.240.0.0') ||
  sameSubnet(ip, '192.168.0.0', '255.255.0.0');

export const isCarrierGrade = (ip: string) =>
  sameSubnet(ip, '100.64.0.0', '255.192.0.0');
