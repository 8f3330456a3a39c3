import fc from 'fast-check';
import {maxPorts, parsePorts, parseTarget} from './ports';

test.each([
  ['80,554,8000-8002', [80, 554, 8000, 8001, 8002]],
  [' 80 ; 554\n8000 – 8001, ', [80, 554, 8000, 8001]],
  ['٨٠،٥٥٤؛٨٠٠٠-٨٠٠١', [80, 554, 8000, 8001]],
  ['554, 80, 554, 80-81', [554, 80, 81]],
  ['1, 65535', [1, 65535]],
])('ports %j', (text, ports) => expect(parsePorts(text)).toEqual({ports}));

test.each([
  [' , ', 'empty', ''],
  ['80, http', 'notPort', 'http'],
  ['0', 'notPort', '0'],
  ['65536', 'notPort', '65536'],
  ['80-', 'notPort', '80-'],
  ['80.5', 'notPort', '80.5'],
  ['1-99999999999999999999', 'notPort', '1-99999999999999999999'],
  ['8010-8000', 'backwards', '8010-8000'],
  ['1-65535', 'tooMany', '1-65535'],
  ['1-100, 554', 'tooMany', '554'],
])('ports %j are refused as %s', (text, problem, part) =>
  expect(parsePorts(text)).toEqual({problem, part}),
);

test('any list within the limit comes back as typed', () =>
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({min: 1, max: 65535}), {
        minLength: 1,
        maxLength: maxPorts,
      }),
      fc.constantFrom(',', ' ', ' , ', ';'),
      (ports, separator) => {
        expect(parsePorts(ports.join(separator))).toEqual({ports});
      },
    ),
    {seed: 1},
  ));

test.each([
  [' Shop.Example.COM. ', 'shop.example.com', undefined],
  ['İZMİR.example.com', 'izmir.example.com', undefined],
  ['١٩٢.١٦٨.٠٠١.٠٦٤', '192.168.1.64', undefined],
  ['nvr:8000', 'nvr', 8000],
  [
    'HTTPS://shop.example.com:8443/doc/page?a=b@c#top',
    'shop.example.com',
    8443,
  ],
  ['rtsp://admin:1234#a?b@203.0.113.7/live', '203.0.113.7', undefined],
  ['rtsp://admin:Ab@12#/c@203.0.113.7:554', '203.0.113.7', 554],
  ['http://shop.example.com:81/?to=a@example.org', 'shop.example.com', 81],
  ['rtsp://admin:p@ss@203.0.113.7:554/Streaming', '203.0.113.7', 554],
])('host %j', (text, host, port) =>
  expect(parseTarget(text)).toEqual({host, port}),
);

test.each([
  '',
  'http://',
  '192.168.1.300',
  '192.168.1',
  '0x7f',
  '0.0.0.0',
  '239.255.255.250',
  'a..b',
  'shop.example.com:70000',
  '[2001:db8::1]',
])('host %j is refused', text => expect(parseTarget(text)).toBeUndefined());

test('whatever is typed, a host holds only host characters', () =>
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.webUrl()), text => {
      expect(parseTarget(text)?.host ?? 'none').toMatch(/^[\w.-]+$/);
    }),
    {seed: 1},
  ));
