/** A device as text: on its screen, on the clipboard and in a spreadsheet. */
import type {Device, DeviceKind, Protocol} from '../../domain/device';

export const fields = [
  'ip',
  'mac',
  'maker',
  'model',
  'name',
  'kind',
  'serial',
  'firmware',
  'httpPort',
  'tcpPort',
  'onvifPort',
  'protocols',
  'mask',
  'gateway',
  'dhcp',
  'activated',
] as const;

export type Field = (typeof fields)[number];

/** In the reader's language. */
export type Words = Record<
  Field | DeviceKind | 'yes' | 'no' | 'unknown' | 'inferred' | 'notes',
  string
>;

export const protocolName = (protocol: Protocol) => protocol.toUpperCase();

/** Undefined where it is unknown. */
export const valueOf = (device: Device, field: Field, words: Words) => {
  if (field === 'protocols') {
    return device.protocols.map(protocolName).join(', ');
  }
  if (field === 'kind') {
    return device.kind && words[device.kind];
  }
  const value = device[field];
  if (typeof value === 'boolean') {
    return value ? words.yes : words.no;
  }
  return field === 'mac' && device.macInferred
    ? `${value} (${words.inferred})`
    : value?.toString();
};

/** Plain lines, with no direction marks to spoil a pasted address. */
export const copyTextOf = (device: Device, words: Words, notes: string[]) =>
  [
    ...fields.map(
      field =>
        `${words[field]}: ${valueOf(device, field, words) ?? words.unknown}`,
    ),
    ...(notes.length > 0 ? [`${words.notes}: ${notes.join(', ')}`] : []),
  ].join('\n');
