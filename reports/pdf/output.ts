import {joinBytes} from '../../domain/bytes';
import type {Files} from '../../platform/files';
import {
  embeddedSize,
  pictureError,
  type PictureSource,
} from '../photos/openPicture';

/** Takes a PDF in order, a part at a time. */
export interface Output {
  bytes(bytes: Uint8Array): Promise<void>;
  picture(source: PictureSource): Promise<void>;
}

/** Each call to the phone's file system costs far more than its bytes. */
const batchBytes = 256 * 1024;

/** Writes beside `path` and moves the result there, so `path` is whole or untouched. */
export const writeWhole = async (
  files: Files,
  path: string,
  write: (output: Output) => Promise<void>,
) => {
  const partial = `${path}.partial`;
  let batch: Uint8Array[] = [];
  let [flushed, length] = [0, 0];
  const flush = async () => {
    await files.appendBytes(partial, joinBytes(batch));
    [batch, flushed] = [[], length];
  };
  const bytes = async (part: Uint8Array) => {
    batch.push(part);
    length += part.length;
    if (length - flushed > batchBytes) {
      await flush();
    }
  };
  const picture = async (source: PictureSource) => {
    const size = await files.size(source.path);
    if (size !== source.fileSize) {
      throw size === undefined
        ? pictureError('photoMissing', source, 'is missing')
        : pictureError('photoDamaged', source, 'changed after the draft');
    }
    await flush();
    for (const range of source.ranges ?? [undefined]) {
      await files.appendFile(partial, source.path, range);
    }
    flushed = length += embeddedSize(source);
  };

  try {
    await files.writeBytes(partial, new Uint8Array());
    await write({bytes, picture});
    await flush();
    if ((await files.size(partial)) !== length) {
      throw new Error(`${path} was not written in full`);
    }
    await files.remove(path);
    await files.move(partial, path);
    return length;
  } finally {
    await files.remove(partial);
  }
};
