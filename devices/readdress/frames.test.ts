import fc from 'fast-check';
import {dahuaFraming} from './dahuaSession';
import {joinBytes} from '../../domain/bytes';
import {buildFrame, frameReader, jsonBody, maxMessageBytes} from './frames';
import {Stop} from './stop';
import {fromReversedHex, toReversedHex} from './xiongmai';
import {xiongmaiFraming} from './xiongmaiSession';

const seeded = {seed: 37777, numRuns: 300};

const cutAt = (bytes, places) =>
  [
    0,
    ...places.map(place => place % (bytes.length + 1)).sort((a, b) => a - b),
  ].map((from, nth, all) => bytes.slice(from, all[nth + 1]));

describe.each([
  ['Dahua', dahuaFraming],
  ['Xiongmai', xiongmaiFraming],
])('%s frames', (_, framing) => {
  const frameOf = (body, mark = 0) =>
    buildFrame(framing, body, header => {
      header.setUint8(0, 0xff);
      header.setUint8(8, mark);
    });

  test('come out whole and in order, however the stream is cut', () => {
    fc.assert(
      fc.property(
        fc.array(fc.uint8Array({maxLength: 300, size: 'max'})),
        fc.array(fc.nat(), {maxLength: 40, size: 'max'}),
        (bodies, places) => {
          const frames = cutAt(joinBytes(bodies.map(frameOf)), places).flatMap(
            frameReader(framing),
          );
          expect(
            frames.map(({header, body}) => [header.getUint8(8), [...body]]),
          ).toEqual(bodies.map((body, nth) => [nth, [...body]]));
        },
      ),
      seeded,
    );
  });

  test('damaged anywhere, give frames or “unsupported”, and no more bytes than came in', () => {
    const stream = joinBytes(
      [20, 0, 70].map(length => frameOf(new Uint8Array(length))),
    );
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.nat(stream.length - 1), fc.nat(255))),
        fc.array(fc.nat()),
        (damage, places) => {
          const bytes = stream.slice();
          damage.forEach(([at, value]) => (bytes[at] = value));
          let frames;
          try {
            frames = cutAt(bytes, places).flatMap(frameReader(framing));
          } catch (error) {
            return error instanceof Stop && error.reason === 'unsupported';
          }
          return (
            frames.reduce(
              (sum, {body}) => sum + framing.headerLength + body.length,
              0,
            ) <= bytes.length
          );
        },
      ),
      seeded,
    );
  });

  test('may be as long as the limit, even a byte at a time', () => {
    const read = frameReader(framing);
    const frames = [...frameOf(new Uint8Array(maxMessageBytes))].flatMap(byte =>
      read(Uint8Array.of(byte)),
    );
    expect(frames.map(({body}) => body.length)).toEqual([maxMessageBytes]);
  });

  test.each([maxMessageBytes + 1, 0xffffffff])(
    'that announce %d bytes are refused at the header',
    length => {
      const header = frameOf(new Uint8Array());
      new DataView(header.buffer).setUint32(framing.lengthAt, length, true);
      expect(() => frameReader(framing)(header)).toThrow('unsupported');
    },
  );
});

test.each(['', '\n', '\0', '\n\0', '\0\0\0'])('a body may end in %j', tail => {
  expect(jsonBody(Buffer.from(`{"Name":"Ş}"}${tail}`))).toEqual({Name: 'Ş}'});
});

test('a body that could not be written back as it came is unsupported', () => {
  expect(() =>
    jsonBody(Buffer.from('{"HostName":"\xc9\xe3"}', 'latin1')),
  ).toThrow('unsupported');
  expect(() => jsonBody(Buffer.from('Zm9v'))).toThrow('unsupported');
});

test('Xiongmai’s addresses have their bytes reversed', () => {
  expect(['192.168.1.10', '255.255.255.0'].map(toReversedHex)).toEqual([
    '0x0A01A8C0',
    '0x00FFFFFF',
  ]);
  expect(
    ['0x0a01a8c0', '0xFE01A8C0', '0x00000000', '0x0A', 7].map(fromReversedHex),
  ).toEqual(['192.168.1.10', '192.168.1.254', undefined, undefined, undefined]);
});
