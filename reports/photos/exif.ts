const orientationTag = 0x0112;
const exifFolderTag = 0x8769;

/**
 * What a phone's own encoder writes into a fresh JPEG: orientation, resolution,
 * chroma position, colour space and pixel size.
 */
const impersonalTags = [
  orientationTag,
  exifFolderTag,
  0x011a,
  0x011b,
  0x0128,
  0x0213,
  0xa001,
  0xa002,
  0xa003,
];
/** Those tags fill no more; a larger block holds something that they do not point to. */
const impersonalBytes = 160;

export interface Exif {
  orientation?: number;
  /** It says nothing of place, time, device or owner, and has no thumbnail. */
  impersonal: boolean;
}

/** Reads the TIFF structure that follows `Exif\0\0`. Takes any bytes. */
export const readExif = (tiff: Uint8Array): Exif => {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.byteLength);
  const littleEndian = tiff[0] === 0x49;
  const short = (at: number) =>
    at + 2 <= tiff.length ? view.getUint16(at, littleEndian) : 0;
  const long = (at: number) =>
    at + 4 <= tiff.length ? view.getUint32(at, littleEndian) : 0;
  const folder = (at: number) =>
    Array.from({length: Math.min(short(at), tiff.length / 12)}, (_, index) => {
      const entry = at + 2 + 12 * index;
      return {tag: short(entry), value: entry + 8};
    });

  const main = folder(long(4));
  const find = (wanted: number) => main.find(({tag}) => tag === wanted)?.value;
  const orientationAt = find(orientationTag);
  const innerAt = find(exifFolderTag);
  const inner = innerAt === undefined ? [] : folder(long(innerAt));
  const hasThumbnail = long(long(4) + 2 + 12 * main.length) !== 0;
  return {
    orientation: orientationAt === undefined ? undefined : short(orientationAt),
    impersonal:
      tiff.length <= impersonalBytes &&
      main.length > 0 &&
      !hasThumbnail &&
      [...main, ...inner].every(({tag}) => impersonalTags.includes(tag)),
  };
};
