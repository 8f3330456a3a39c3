import type {StandInDevice} from './site/standInDevice';

/** The code printed on stand-in labels, which must never be kept. */
export const labelSecret = 'QZXWVU';

/** What the QR code on a device's body holds, in its maker's format. */
export const labelOf = ({speaks, serial, model}: StandInDevice) => {
  if (speaks.includes('dhip')) {
    return `{SN:${serial},DT:${model},SC:${labelSecret},NC:015}`;
  }
  return speaks.includes('sadp')
    ? ['www.example.com', serial.slice(-9), labelSecret, model].join('\r')
    : serial;
};
