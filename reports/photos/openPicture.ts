import {joinBytes} from '../../domain/bytes';
import type {ByteRange, Files} from '../../platform/files';
import type {Picture} from '../content/schema';
import {hashBytes} from '../hashBytes';
import {ReportError} from '../reportError';
import {isJpeg, readJpeg, type JpegLayout} from './jpeg';

/** Where the bytes to embed lie. */
export interface PictureSource {
  path: string;
  /** The name of its position; none for the logo. */
  position?: string;
  fileSize: number;
  /** Absent where the whole file is embedded. */
  ranges?: ByteRange[];
}

type Place = Pick<PictureSource, 'path' | 'position'>;

export const embeddedSize = ({fileSize, ranges}: PictureSource) =>
  ranges?.reduce((sum, [start, end]) => sum + end - start, 0) ?? fileSize;

export const pictureError = (
  fault: 'photoMissing' | 'photoNotJpeg' | 'photoDamaged',
  {path, position}: Place,
  problem: string,
) => {
  const what = position === undefined ? 'the logo' : `a photo of "${position}"`;
  return new ReportError(fault, `${what} ${problem}: ${path}`, {
    path,
    position,
  });
};

const headBytes = 4096;
const turns = [2, 3, 4, 5, 6, 7, 8] as const;

const describe = ({frame, orientation}: JpegLayout, place: Place) => {
  if (!frame?.width || !frame.height || ![1, 3].includes(frame.components)) {
    throw pictureError(
      'photoDamaged',
      place,
      'is not an ordinary colour or grey JPEG (CMYK, 12-bit and lossless are not supported)',
    );
  }
  return {
    width: frame.width,
    height: frame.height,
    grey: frame.components === 1 ? (true as const) : undefined,
    orientation: turns.find(turn => turn === orientation),
  };
};

/**
 * Sizes and hashes a JPEG. One with no metadata, as the app's photos are, is
 * read only at its two ends. Any other is read whole, to cut its metadata out.
 */
export const openPicture = async (
  files: Files,
  place: Place,
  holdsMore?: (path: string) => boolean,
): Promise<{picture: Picture; source: PictureSource}> => {
  const {path} = place;
  const fileSize = await files.size(path);
  if (fileSize === undefined) {
    throw pictureError('photoMissing', place, 'is missing');
  }
  const head = await files.readBytes(path, 0, Math.min(headBytes, fileSize));
  if (!isJpeg(head)) {
    throw pictureError('photoNotJpeg', place, 'is not a JPEG');
  }

  const start = readJpeg(head);
  if (start.reached === 'pixels' && !start.hasMetadata && !holdsMore?.(path)) {
    const tail = await files.readBytes(path, fileSize - 2, fileSize);
    if (tail[0] === 0xff && tail[1] === 0xd9) {
      return {
        picture: {...describe(start, place), sha256: await files.sha256(path)},
        source: {...place, fileSize},
      };
    }
  }

  const bytes = head.length < fileSize ? await files.readBytes(path) : head;
  const whole = readJpeg(bytes);
  if (whole.reached !== 'end') {
    throw pictureError('photoDamaged', place, 'is cut short');
  }
  const {ranges} = whole;
  const picture = describe(whole, place);
  const kept = joinBytes(ranges.map(range => bytes.subarray(...range)));
  return {
    picture: {...picture, sha256: await hashBytes(files, kept)},
    source: {...place, fileSize, ranges},
  };
};
