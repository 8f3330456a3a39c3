import type {ByteRange} from '../../platform/files';
import {readExif} from './exif';

const marker = {
  baseline: 0xc0,
  progressive: 0xc2,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  jfif: 0xe0,
  exif: 0xe1,
  colourProfile: 0xe2,
  photoshop: 0xed,
  adobe: 0xee,
};

export interface JpegLayout {
  frame?: {width: number; height: number; components: number};
  orientation?: number;
  /** The parts that make the picture; metadata lies between and after them. */
  ranges: ByteRange[];
  hasMetadata: boolean;
  /** How far the bytes given went. */
  reached: 'header' | 'pixels' | 'end';
}

const startsWith = (bytes: Uint8Array, text: string) =>
  Array.from(text).every((char, index) => bytes[index] === char.charCodeAt(0));

export const isJpeg = (bytes: Uint8Array) => startsWith(bytes, '\xff\xd8\xff');

/** iOS writes this into every JPEG: an empty caption block, then its digest. */
const isEmptyCaptionBlock = (body: Uint8Array) =>
  body.length === 54 &&
  startsWith(body, 'Photoshop 3.0\x008BIM\x04\x04\0\0\0\0\0\x008BIM\x04\x25');

const isWanted = (kind: number, body: Uint8Array) => {
  switch (kind) {
    case marker.jfif:
      return body.length === 14;
    case marker.colourProfile:
      return startsWith(body, 'ICC_PROFILE');
    case marker.photoshop:
      return isEmptyCaptionBlock(body);
    case marker.adobe:
      return body.length === 12;
    default:
      return kind < marker.jfif;
  }
};

/** Within coded pixels, FF is followed only by 00, a restart number or FF. */
const endOfPixels = (bytes: Uint8Array, from: number) => {
  let at = bytes.indexOf(0xff, from);
  while (at >= 0 && (bytes[at + 1] === 0 || (bytes[at + 1] & 0xf8) === 0xd0)) {
    at = bytes.indexOf(0xff, at + 2);
  }
  return at < 0 ? bytes.length : at;
};

/** Walks the segments of a JPEG, or of its first bytes. */
export const readJpeg = (bytes: Uint8Array): JpegLayout => {
  const layout: JpegLayout = {
    ranges: [[0, 2]],
    hasMetadata: false,
    reached: 'header',
  };
  const keep = (start: number, end: number) => {
    const last = layout.ranges[layout.ranges.length - 1];
    if (last[1] === start) {
      last[1] = end;
    } else {
      layout.ranges.push([start, end]);
    }
  };
  const word = (at: number) => bytes[at] * 256 + bytes[at + 1];

  let at = 2;
  while (at + 1 < bytes.length) {
    const kind = bytes[at + 1];
    if (bytes[at] !== 0xff || kind === 0xff) {
      at += 1;
      continue;
    }
    if (kind === marker.endOfImage) {
      keep(at, at + 2);
      return layout.reached === 'pixels' ? {...layout, reached: 'end'} : layout;
    }
    let end = at + 2 + word(at + 2);
    if (!(end <= bytes.length)) {
      break;
    }
    const body = bytes.subarray(at + 4, end);
    let wanted = isWanted(kind, body);
    if (kind === marker.exif && startsWith(body, 'Exif\0')) {
      const {orientation, impersonal} = readExif(body.subarray(6));
      layout.orientation ??= orientation;
      // The page turns the picture; a viewer that read the tag would turn it twice.
      wanted = impersonal && (orientation ?? 1) === 1;
    } else if (kind >= marker.baseline && kind <= marker.progressive) {
      layout.frame =
        body[0] === 8
          ? {height: word(at + 5), width: word(at + 7), components: body[5]}
          : undefined;
    } else if (kind === marker.startOfScan) {
      layout.reached = 'pixels';
      end = endOfPixels(bytes, end);
    }
    if (wanted) {
      keep(at, end);
    } else {
      layout.hasMetadata = true;
    }
    at = end;
  }
  return layout;
};
