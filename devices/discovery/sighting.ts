import type {Device, Protocol} from '../../domain/device';
import {ipToNumber, numberToIp} from '../../domain/ipv4';
import {limits} from '../../domain/limits';
import {parseMac} from '../../domain/mac';

/** What one reply says about one device. */
export interface Sighting extends Omit<
  Device,
  'key' | 'protocols' | 'duplicateIp' | 'firstSeenMs'
> {
  protocol: Protocol;
  /** Whose firmware the reply looks like, for when no reply names a maker. */
  likelyMaker?: string;
  /** Every IPv4 address of an ONVIF device that lists several, the sender among them. */
  addresses?: string[];
}

export const noAddress = '0.0.0.0';

// Readers for one field of a reply, which may hold anything. Each gives
// undefined for what is not a real value.

// eslint-disable-next-line no-control-regex
const controls = /[\0-\x1f\x7f-\x9f\u2028-\u202e\u2066-\u2069]+/g;
const placeholder = /^(null|none|unknown|n\/a|)$/i;

export const textField = (value: unknown) => {
  const text =
    typeof value === 'string' || typeof value === 'number'
      ? String(value).slice(0, limits.lineLength).replace(controls, ' ').trim()
      : '';
  return placeholder.test(text) ? undefined : text;
};

export const macField = (value: unknown) => parseMac(textField(value) ?? '');

export const addressField = (value: unknown) => {
  const address = ipToNumber(textField(value) ?? '');
  return address ? numberToIp(address) : undefined;
};

export const wholeField = (value: unknown) => {
  const text = textField(value) ?? '';
  return /^\d+$/.test(text) ? Number(text) : undefined;
};

export const portField = (value: unknown) => {
  const port = wholeField(value);
  return port && port <= 65535 ? port : undefined;
};

const flags = new Map([
  ['true', true],
  ['false', false],
  // Hikvision's spelling on much of its firmware.
  ['flase', false],
]);

export const flagField = (value: unknown) =>
  typeof value === 'boolean'
    ? value
    : flags.get(textField(value)?.toLowerCase() ?? '');

export const objectField = (value: unknown) =>
  typeof value === 'object' && value !== null
    ? (value as Record<string, unknown>)
    : undefined;
