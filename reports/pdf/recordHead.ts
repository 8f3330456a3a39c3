/**
 * A record's PDF begins with its attachment, followed by its pictures. That
 * head has this form in every layout version, so it is read with no PDF parser.
 */
import type {ByteRange, Files} from '../../platform/files';
import type {Picture} from '../content/schema';

export type Stamp = 'None' | 'Watermark' | 'Draft';

interface Claim {
  fingerprint: string;
  stamp: Stamp;
}

export interface RecordHead extends Claim {
  attachment: ByteRange;
  pictures: ByteRange[];
}

export const attachmentEntries = ({fingerprint, stamp}: Claim, date: Date) =>
  [
    '/Type /EmbeddedFile /Subtype /application#2Fjson',
    `/Params <</ModDate (D:${date.toISOString().replace(/\D/g, '').slice(0, 14)}Z)>>`,
    `/Fingerprint (${fingerprint}) /Stamp /${stamp}`,
  ].join(' ');

export const pictureEntries = ({width, height, grey}: Picture) =>
  [
    `/Type /XObject /Subtype /Image /Width ${width} /Height ${height}`,
    `/ColorSpace /Device${grey ? 'Gray' : 'RGB'} /BitsPerComponent 8 /Filter /DCTDecode`,
  ].join(' ');

const attachmentStart =
  /^%PDF-1\.7\n%.{4}\n\d+ 0 obj\n<<\/Type \/EmbeddedFile .* \/Fingerprint \(([0-9a-f]{64})\) \/Stamp \/(None|Watermark|Draft) \/Length (\d+)>>\nstream\n/;
const pictureStart =
  /^\nendstream\nendobj\n\d+ 0 obj\n<<\/Type \/XObject \/Subtype \/Image .* \/Length (\d+)>>\nstream\n/;
const longestStart = 320;

/** Undefined for a file that does not begin as a record does. */
export const readRecordHead = async (
  files: Files,
  path: string,
  fileSize: number,
): Promise<RecordHead | undefined> => {
  const streamAt = async (at: number, start: RegExp) => {
    const bytes = await files.readBytes(
      path,
      at,
      Math.min(fileSize, at + longestStart),
    );
    const match = start.exec(String.fromCharCode(...bytes));
    if (!match) {
      return undefined;
    }
    const from = at + match[0].length;
    const range: ByteRange = [from, from + Number(match[match.length - 1])];
    return range[1] < fileSize ? {match, range} : undefined;
  };

  const first = await streamAt(0, attachmentStart);
  if (!first) {
    return undefined;
  }
  const pictures: ByteRange[] = [];
  let next = await streamAt(first.range[1], pictureStart);
  while (next) {
    pictures.push(next.range);
    next = await streamAt(next.range[1], pictureStart);
  }
  const [, fingerprint, stamp] = first.match;
  return {
    fingerprint,
    stamp: stamp as Stamp,
    attachment: first.range,
    pictures,
  };
};
