import type {StandInDevice} from './site/standInDevice';

/** The code printed on stand-in labels, which must never be kept. */
export const labelSecret = 'QZXWVU';

/** A recorder's long serial goes on with feature letters after the short one. */
const shortSerial = (serial: string) => serial.replace(/[A-Z]+$/, '').slice(-9);

/** What the QR code on a device's body holds, in its maker's format. */
export const labelOf = ({speaks, serial, model}: StandInDevice) => {
  if (speaks.includes('dhip')) {
    return `{SN:${serial},DT:${model},SC:${labelSecret},NC:015}`;
  }
  return speaks.includes('sadp')
    ? ['www.example.com', shortSerial(serial), labelSecret, model].join('\r')
    : serial;
};
