import {ipToNumber, numberToIp, prefixLength} from '../../domain/ipv4';
import type {LocalNetwork} from '../../platform/wifi';
import {blockAround, maxRangeSize} from './addressRange';
import type {AddressRange, ScanNotice} from './types';

const nearSize = 256;

const between = (first: number, last: number) =>
  Array.from(
    {length: Math.min(last - first + 1, maxRangeSize)},
    (_, offset) => first + offset,
  );

const numberOf = (ip: string) => ipToNumber(ip) ?? NaN;

const subnetOf = ({address, mask}: LocalNetwork) => {
  const own = numberOf(address);
  const size = 2 ** (32 - (prefixLength(mask) ?? 24));
  return {
    size,
    near: blockAround(own, Math.min(size, nearSize)),
    far: blockAround(own, Math.min(size, maxRangeSize)),
    // A /31 has no network or broadcast address.
    noDevice: size > 2 ? [own, ...blockAround(own, size)] : [own],
  };
};

/**
 * The addresses to ask one by one: the given ranges, which nothing else
 * reaches, then the phone's /24, then the rest of its subnet up to a /22.
 */
export const planSweep = (
  networks: readonly LocalNetwork[],
  ranges: AddressRange[],
) => {
  const subnets = networks.map(subnetOf);
  const addresses = new Set([
    ...ranges.flatMap(({first, last}) =>
      between(numberOf(first), numberOf(last)),
    ),
    ...subnets.flatMap(({near}) => between(...near)),
    ...subnets.flatMap(({far}) => between(...far)),
  ]);
  subnets
    .flatMap(({noDevice}) => noDevice)
    .forEach(address => addresses.delete(address));
  const notices = subnets
    .filter(({size}) => size > maxRangeSize)
    .map(({far}): ScanNotice => ({
      kind: 'partlySwept',
      range: {first: numberToIp(far[0]), last: numberToIp(far[1])},
    }));
  return {addresses: [...addresses].map(numberToIp), notices};
};
