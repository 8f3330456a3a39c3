/** Few ONVIF replies state a MAC, but many carry it inside another value. */
import {makerWithOui} from '../makers';
import {macField} from '../sighting';

const eui64 =
  /:([\da-f]{1,4}):([\da-f]{0,2})ff:fe([\da-f]{2}):([\da-f]{1,4})(?:%[^\]]*)?\]$/i;

/** An IPv6 address built from a MAC has `ff:fe` in its middle and one bit flipped. */
export const macInIpv6Host = (host: string) => {
  const match = eui64.exec(host);
  if (!match) {
    return undefined;
  }
  const [, first, third, fourth, last] = match;
  return macField(
    (parseInt(first, 16) ^ 0x200).toString(16).padStart(4, '0') +
      third.padStart(2, '0') +
      fourth +
      last.padStart(4, '0'),
  );
};

/** Endpoint shapes known to hold the MAC, with separators removed. */
const families: {shape: RegExp; maker?: string}[] = [
  {shape: /^(00075f.{6}).{20}$/, maker: 'Bosch'},
  {shape: /^4d454930000010008000(.{12})$/, maker: 'Panasonic'},
  {shape: /^3fa1fe68b9154053a3e1(.{12})$/, maker: 'TP-Link'},
  {shape: /^00010010000110208000(.{12})$/, maker: 'Uniview'},
  {shape: /^.{8}5566778899aa(.{12})$/, maker: 'Xiongmai'},
  // The sample id of a widely copied ONVIF server.
  {shape: /^2419d68a2dd221b2a205(.{12})$/},
  // A time-based UUID made just after boot, on a clock that starts in 1970.
  {shape: /^.{12}11b.[89ab].{3}(.{12})$/},
  {shape: /^(.{12})$/},
];

/** Copied firmware keeps its sample's value, which no maker was ever assigned. */
const madeUp = /^(.[26ae]|001122334455|000102030405)/;

/**
 * Any other endpoint counts only if it ends in a camera maker's prefix: most
 * are random, and a wrong MAC is worse than none.
 */
export const macInEndpoint = (endpoint: string) => {
  const hex = endpoint.replace(/[-:]/g, '');
  const tail = hex.slice(-12);
  const owner = makerWithOui(tail.slice(0, 6));
  const family = families.find(({shape}) => shape.test(hex));
  const digits = family ? family.shape.exec(hex)?.[1] : owner && tail;
  return {
    mac: digits && !madeUp.test(digits) ? macField(digits) : undefined,
    maker: family?.maker ?? owner,
  };
};
