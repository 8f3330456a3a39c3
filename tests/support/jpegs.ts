import {concatBytes} from '@noble/hashes/utils.js';

export const jpegSegment = (marker: number, body: ArrayLike<number>) =>
  concatBytes(
    Uint8Array.of(0xff, marker, (body.length + 2) >> 8, body.length + 2),
    Uint8Array.from(body),
  );

/** A valid grey 16×8 JPEG. Each `variant` has other bytes. */
export const tinyJpeg = (variant = 0, ...metadata: Uint8Array[]) => {
  const oneCode = [1, ...Array(15).fill(0), 0];
  const steps = [1 + (variant % 255), 1 + Math.floor(variant / 255)];
  return concatBytes(
    Uint8Array.of(0xff, 0xd8),
    ...metadata,
    jpegSegment(0xdb, [0, ...steps, ...Array(62).fill(1)]),
    jpegSegment(0xc0, [8, 0, 8, 0, 16, 1, 1, 0x11, 0]),
    jpegSegment(0xc4, [0x00, ...oneCode, 0x10, ...oneCode]),
    jpegSegment(0xda, [1, 1, 0, 0, 63, 0]),
    Uint8Array.of(0x0f, 0xff, 0xd9),
  );
};

/** An EXIF segment with these tags, each one short number, and then `text`. */
export const exifSegment = (tags: Record<number, number>, text = '') =>
  jpegSegment(0xe1, [
    ...Array.from('Exif\0\0MM\0*\0\0\0\x08\0', char => char.charCodeAt(0)),
    Object.keys(tags).length,
    ...Object.entries(tags).flatMap(([tag, value]) => [
      ...[Number(tag) >> 8, Number(tag), 0, 3, 0, 0, 0, 1],
      ...[0, value, 0, 0],
    ]),
    ...[0, 0, 0, 0],
    ...Array.from(text, char => char.charCodeAt(0)),
  ]);
