import type {Tone} from '../../components/tones';
import type {Flag} from '../../devices/list/flags';
import type {Device} from '../../domain/device';

/** Undefined where the device gave neither. */
export const makeAndModel = ({maker, model}: Device) =>
  [maker, model].filter(Boolean).join(' ') || undefined;

export const toneOf = (flag: Flag): Tone =>
  flag === 'duplicate' || flag === 'probableDuplicate' ? 'error' : 'warning';
