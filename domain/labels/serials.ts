import {foldTyped} from '../typed';
import {shortSerialLength} from './shapes';

/** One spelling to compare by. Most serials have it already, and folding is slow. */
export const serialKey = (serial: string) =>
  /^[A-Z0-9-]*$/.test(serial) ? serial : foldTyped(serial);

/** Dahua's 15 characters are a whole serial, with no short one inside. */
const shortestLongForm = 18;

/** Every short serial that this key could be the long form of. Recorders add letters after it. */
export const shortFormsOf = (key: string): string[] => {
  const forms = [];
  if (key.length >= shortestLongForm) {
    for (let end = shortSerialLength; end <= key.length; end++) {
      forms.push(key.slice(end - shortSerialLength, end));
    }
  }
  return forms;
};

export const isShortFormOf = (short: string, long: string) =>
  short.length === shortSerialLength &&
  long.length >= shortestLongForm &&
  long.includes(short);

/** A label's short serial and the network's long one name the same unit. */
export const sameSerial = (one: string, other: string) => {
  const [a, b] = [serialKey(one), serialKey(other)];
  return a === b || isShortFormOf(a, b) || isShortFormOf(b, a);
};
