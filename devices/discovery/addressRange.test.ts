import {parseAddressRange} from './addressRange';

test.each([
  ['10.0.5.7', '10.0.5.7', '10.0.5.7'],
  ['10.0.5.7/24', '10.0.5.0', '10.0.5.255'],
  ['172.16.5.0/22', '172.16.4.0', '172.16.7.255'],
  [' 192.168.5.10 – 192.168.6.20 ', '192.168.5.10', '192.168.6.20'],
  ['192.168.5.10-40', '192.168.5.10', '192.168.5.40'],
  ['192.168.5.40-192.168.5.10', '192.168.5.10', '192.168.5.40'],
  ['١٠٫٠٫٥٫٠/٢٤', '10.0.5.0', '10.0.5.255'],
  ['10,0,5,007', '10.0.5.7', '10.0.5.7'],
])('reads %s', (text, first, last) => {
  expect(parseAddressRange(text)).toEqual({range: {first, last}});
});

test.each([
  ['', 'notAnAddress'],
  ['camera.local', 'notAnAddress'],
  ['10.0.0.300', 'notAnAddress'],
  ['10.0.0.1-', 'notAnAddress'],
  ['10.0.0.1-300', 'notAnAddress'],
  ['10.0.0.0/33', 'notAnAddress'],
  ['203.0.113.0/24', 'notPrivate'],
  ['10.255.255.250-11.0.0.5', 'notPrivate'],
  ['10.0.0.0/21', 'tooLarge'],
  ['10.0.0.0-10.0.4.0', 'tooLarge'],
])('refuses "%s" as %s', (text, problem) => {
  expect(parseAddressRange(text)).toEqual({problem});
});
