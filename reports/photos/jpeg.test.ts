import fc from 'fast-check';
import {exifSegment, jpegSegment, tinyJpeg} from '../../tests/support/jpegs';
import {readJpeg} from './jpeg';

const kept = (bytes: Uint8Array) =>
  new Uint8Array(
    Buffer.concat(
      readJpeg(bytes).ranges.map(range => bytes.subarray(...range)),
    ),
  );
const segment = (marker: number, text: string) =>
  jpegSegment(marker, Buffer.from(text, 'latin1'));

test('reads the size, and keeps a plain JPEG whole', () => {
  expect(readJpeg(tinyJpeg())).toEqual({
    frame: {width: 16, height: 8, components: 1},
    ranges: [[0, tinyJpeg().length]],
    hasMetadata: false,
    reached: 'end',
  });
});

test.each([
  ['a location', exifSegment({0x8825: 1})],
  ['a camera’s make', exifSegment({0x010f: 1})],
  ['text after harmless tags', exifSegment({0x0112: 1}, 'x'.repeat(200))],
  ['XMP', segment(0xe1, 'http://ns.adobe.com/xap/1.0/\0<gps/>')],
  ['a caption', segment(0xed, 'Photoshop 3.0\x008BIM\x04\x04 Sample Street')],
  ['an index of further pictures', segment(0xe2, 'MPF\0')],
  ['a comment', segment(0xfe, 'Sample Street')],
])('cuts out %s', (_, metadata) => {
  expect(kept(tinyJpeg(0, metadata))).toEqual(tinyJpeg());
  expect(readJpeg(tinyJpeg(0, metadata)).hasMetadata).toBe(true);
});

test('cuts off what follows the picture', () => {
  expect(
    kept(Buffer.concat([tinyJpeg(), tinyJpeg(1, exifSegment({0x8825: 1}))])),
  ).toEqual(tinyJpeg());
});

test('keeps what a phone’s encoder adds, so that its photos need no copying', () => {
  const bytes = tinyJpeg(
    0,
    segment(0xe0, 'JFIF\0\x01\x01\0\0H\0H\0\0'),
    exifSegment({0x0112: 1, 0xa002: 16}),
    segment(0xe2, 'ICC_PROFILE\0\x01\x01'),
    segment(
      0xed,
      `Photoshop 3.0\x008BIM\x04\x04\0\0\0\0\0\x008BIM\x04\x25\0\0\0\0\0\x10${'d'.repeat(16)}`,
    ),
  );
  expect(readJpeg(bytes).hasMetadata).toBe(false);
});

test('takes the orientation out of the bytes', () => {
  const bytes = tinyJpeg(0, exifSegment({0x0112: 6}));
  expect([readJpeg(bytes).orientation, kept(bytes)]).toEqual([6, tinyJpeg()]);
});

test('damage never takes it outside the bytes', () => {
  const sample = tinyJpeg(0, exifSegment({0x0112: 6, 0x8769: 8}));
  const place = fc.integer({min: 2, max: sample.length - 1});
  fc.assert(
    fc.property(
      fc.array(fc.tuple(place, fc.nat(255))),
      place,
      (edits, length) => {
        const bytes = sample.slice(0, length + 1);
        edits.forEach(([at, byte]) => (bytes[at] = byte));
        const edges = readJpeg(bytes).ranges.flat();
        expect(edges).toEqual([...edges].sort((a, b) => a - b));
        expect(edges.at(-1)).toBeLessThanOrEqual(bytes.length);
      },
    ),
    {seed: 1, numRuns: 500},
  );
});
