import type {ByteRange, Files} from '../platform/files';
import {picturesOf} from './content/freeze';
import {hashBytes} from './hashBytes';
import {Pace} from './pace';
import {embeddedSize} from './photos/openPicture';
import {render, type Printable} from './pdf/render';
import {altered, readRecord} from './readRecord';
import type {ReportHost, Verification, Work} from './types';

/** In every layout version, a picture's hash is the value of a `sha256` key. */
const checkPictures = async (
  files: Files,
  path: string,
  {content, pictures}: {content: unknown; pictures: ByteRange[]},
  pace: Pace,
) => {
  const listed = JSON.stringify(content).match(/"sha256":"[0-9a-f]{64}"/g);
  const unseen = new Set(listed?.map(entry => entry.slice(-65, -1)));
  const hashes: string[] = [];
  for (const range of pictures) {
    const hash = await hashBytes(files, await files.readBytes(path, ...range));
    if (!unseen.delete(hash)) {
      throw altered(
        path,
        `picture ${hashes.length + 1} does not match its hash`,
      );
    }
    hashes.push(hash);
    await pace.step();
  }
  if (unseen.size > 0) {
    throw altered(path, 'a photo is missing');
  }
  return hashes;
};

/** Draws the record again, and compares every byte but the pictures' with the file. */
const comparePages = async (
  {files, loadFont}: ReportHost,
  path: string,
  record: Printable,
  pace: Pace,
) => {
  let at = 0;
  const bytes = async (rebuilt: Uint8Array) => {
    const found = await files.readBytes(path, at, at + rebuilt.length);
    if (!rebuilt.every((byte, index) => byte === found[index])) {
      throw altered(path, 'its pages are not what its attached content gives');
    }
    at += rebuilt.length;
  };
  await render(
    record,
    loadFont,
    {
      bytes,
      picture: async source => {
        at += embeddedSize(source);
      },
    },
    pace,
  );
  return at;
};

export const verify = async (
  host: ReportHost,
  path: string,
  work?: Work,
): Promise<Verification> => {
  const pace = new Pace(work);
  const record = await readRecord(host.files, path);
  const {content, fingerprint, printable, fileSize} = record;
  const hashes = await checkPictures(host.files, path, record, pace);
  if (printable) {
    if (
      picturesOf(printable.content).some(
        ({sha256}, index) => sha256 !== hashes[index],
      )
    ) {
      throw altered(path, 'photos have changed places');
    }
    if ((await comparePages(host, path, printable, pace)) !== fileSize) {
      throw altered(
        path,
        'something was appended to it, such as a page, comment or signature',
      );
    }
  }
  pace.report(1);
  return {
    reportId: content.reportId,
    issuedAt: content.issuedAt,
    layoutVersion: content.layoutVersion,
    fingerprint,
    content,
    pagesCompared: !!printable,
  };
};
