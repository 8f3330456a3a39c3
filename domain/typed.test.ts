import fc from 'fast-check';
import {numberToIp, parseIp, prefixLength} from './ipv4';
import {parseMac} from './mac';
import {foldTyped, parseDecimal, parseWhole} from './typed';

const arabic = (text: string) =>
  text.replace(/\d/g, digit => String.fromCharCode(0x660 + Number(digit)));

test.each([
  [' 12,5 ', 12.5],
  ['١٢٫٥', 12.5],
  ['۱۲.۵', 12.5],
  ['\u200f−3', -3],
  ['1,2,3', undefined],
  ['1e3', undefined],
  ['', undefined],
])('decimal %j', (text, value) => expect(parseDecimal(text)).toBe(value));

test.each([
  ['4 096', 4096],
  ['4,096', 4096],
  ['4.096', 4096],
  ['٤٬٠٩٦', 4096],
  ['30,0', 30],
  ['2.5', undefined],
])('whole number %j', (text, value) => expect(parseWhole(text)).toBe(value));

test('Turkish dotted and dotless i match the Latin letter', () => {
  expect(new Set(['ipc', 'İPC', 'ıpc', 'IPC'].map(foldTyped)).size).toBe(1);
});

test('an address reads the same however it is typed', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 2 ** 32 - 1}), value => {
      const ip = numberToIp(value);
      expect(parseIp(` ${arabic(ip).replace(/\./g, ', ')}`)).toBe(ip);
    }),
    {seed: 1},
  );
  expect(parseIp('192.168.001.010')).toBe('192.168.1.10');
  expect(parseIp('192.168.1.300')).toBeUndefined();
});

test('only a contiguous mask has a prefix length', () => {
  expect(prefixLength('255.255.252.0')).toBe(22);
  expect(prefixLength('255.255.255.255')).toBe(32);
  expect(prefixLength('255.0.255.0')).toBeUndefined();
});

test('a MAC takes any separator, and must be one that a device can have', () => {
  for (const text of [
    '44-47-CC-00-00-31',
    '4447.cc00.0031',
    '44 47 cc 00 00 ٣١',
  ]) {
    expect(parseMac(text)).toBe('44:47:cc:00:00:31');
  }
  expect(parseMac('00:00:00:00:00:00')).toBeUndefined();
  expect(parseMac('01:00:5e:00:00:01')).toBeUndefined();
});
