import type {DeviceKind} from '../../domain/device';

/** How the makers' model families begin. The first that fits counts. */
const families: [DeviceKind, string[]][] = [
  [
    'other',
    [
      // Hikvision's keyboards, switches, encoders, door and alarm units.
      'DS-[136KPQ]',
      // Dahua's door stations, indoor monitors and access control.
      'VT[OHS]|AS[CI]|BSC',
    ],
  ],
  [
    'recorder',
    [
      'i?DS-[789]\\d',
      '[MI]M?HDX|NVD ?\\d', // Intelbras
      'NV\\d{4}|LNR\\d', // Amcrest, Lorex
      '[XQPL]RN-|SRN-|HRX-', // Hanwha
      'RLN\\d', // Reolink
      'ND\\d{4}', // Vivotek
      'WJ-N[DVX]|DIVAR', // Panasonic, Bosch
    ],
  ],
  [
    'camera',
    [
      'i?DS-2|IPC',
      '(SD|PTZ|TPC|ITC)(\\d|-|$)|IP\\d+M-', // Dahua, Amcrest
      '[XQPLAST]N[BDFOPV]-', // Hanwha
      'RLC-|VIGI.C|VB-|SNC-|WV-', // Reolink, TP-Link, Canon, Sony, Panasonic
      '[MPQ][1-6]\\d{3}', // Axis
      '(FD|FE|IB|IP|IT)[89]\\d{3}', // Vivotek
      'AUTODOME|FLEXIDOME|DINION', // Bosch
    ],
  ],
];

const patterns: [DeviceKind, RegExp][] = [
  ...families.map(([kind, beginnings]): [DeviceKind, RegExp] => [
    kind,
    new RegExp(`^(DHI?-)?(${beginnings.join('|')})`, 'i'),
  ]),
  ['recorder', /[NDX]VR|HCVR|recorder/i],
  ['camera', /IPC|camera/i],
];

/** What a model or class says that the device is. Not for names that people give. */
export const kindIn = (text = '') =>
  patterns.find(([, pattern]) => pattern.test(text))?.[0];

/** A thermal camera has two channels; the smallest recorder has four. */
export const kindByChannels = (...counts: (number | undefined)[]) => {
  const channels = counts.reduce<number>((sum, n) => sum + (n ?? 0), 0);
  return channels === 0 ? undefined : channels < 4 ? 'camera' : 'recorder';
};
