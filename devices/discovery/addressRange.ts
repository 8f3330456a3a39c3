import {ipToNumber, isPrivate, numberToIp, parseIp} from '../../domain/ipv4';
import {compactTyped} from '../../domain/typed';
import type {AddressRange} from './types';

/** A /22. */
export const maxRangeSize = 1024;

export type RangeProblem = 'notAnAddress' | 'notPrivate' | 'tooLarge';

type ParsedRange =
  | {range: AddressRange; problem?: undefined}
  | {range?: undefined; problem: RangeProblem};

/** The aligned block of `size` addresses that holds `address`. */
export const blockAround = (address: number, size: number) => {
  const first = address - (address % size);
  return [first, first + size - 1] as const;
};

const typedNumber = (text: string) => ipToNumber(parseIp(text) ?? '');

const typedEnds = (text: string): readonly [number, number] | undefined => {
  const [, start = '', separator, rest] =
    /^([^/-]+)(?:([/-])(.+))?$/.exec(text) ?? [];
  const first = typedNumber(start);
  if (first === undefined) {
    return undefined;
  }
  if (separator === '/') {
    return /^\d+$/.test(rest) && Number(rest) <= 32
      ? blockAround(first, 2 ** (32 - Number(rest)))
      : undefined;
  }
  // "192.168.5.10-40" gives only the last number of the second address.
  const last = typedNumber(
    /^\d+$/.test(rest) ? start.replace(/\d+$/, rest) : (rest ?? start),
  );
  return last === undefined
    ? undefined
    : [Math.min(first, last), Math.max(first, last)];
};

/** Reads one address, a CIDR block or `first-last`, as a person types it. */
export const parseAddressRange = (text: string): ParsedRange => {
  const ends = typedEnds(compactTyped(text));
  if (!ends) {
    return {problem: 'notAnAddress'};
  }
  if (ends[1] - ends[0] >= maxRangeSize) {
    return {problem: 'tooLarge'};
  }
  const [first, last] = ends.map(numberToIp);
  return isPrivate(first) && isPrivate(last)
    ? {range: {first, last}}
    : {problem: 'notPrivate'};
};
