import type {Tone} from '../../components/tones';
import type {Flag} from '../../devices/list/flags';
import type {Device, Protocol} from '../../domain/device';

export const protocolName = (protocol: Protocol) => protocol.toUpperCase();

/** Undefined where the device gave neither. */
export const makeAndModel = ({maker, model}: Device) =>
  [maker, model].filter(Boolean).join(' ') || undefined;

export const toneOf = (flag: Flag): Tone =>
  flag === 'duplicate' || flag === 'probableDuplicate' ? 'error' : 'warning';
