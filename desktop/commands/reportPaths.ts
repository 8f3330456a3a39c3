/** The files that `report` reads and writes. */
import {
  closeSync,
  fstatSync,
  openSync,
  readSync,
  realpathSync,
  statSync,
} from 'node:fs';
import {dirname, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import {readJpeg} from '../../reports/photos/jpeg';

export const statOf = (path: string) =>
  statSync(path, {throwIfNoEntry: false, bigint: true});

export const locate = (folder: string, uri: string) => {
  const path = uri.startsWith('file://')
    ? fileURLToPath(uri)
    : resolve(folder, uri.replace(/\\/g, '/'));
  if (statOf(path)?.isFile() === false) {
    throw new Error(`${path} is not a picture file`);
  }
  return path;
};

/** Where the PDF really goes, following links. It may replace only an ordinary file that is no input. */
export const targetOf = (out: string, inputs: string[]) => {
  const existing = statOf(out);
  if (!existing) {
    if (out.endsWith('/') || !statOf(dirname(out))?.isDirectory()) {
      throw new Error(`--out lies in a folder that does not exist: ${out}`);
    }
    return resolve(out);
  }
  if (!existing.isFile()) {
    throw new Error(`--out must name a file, and ${out} is not one`);
  }
  if (
    inputs
      .map(statOf)
      .some(input => input?.ino === existing.ino && input.dev === existing.dev)
  ) {
    throw new Error(`--out would overwrite an input: ${out}`);
  }
  return realpathSync(out);
};

/** One buffer serves every photo, so that memory does not grow with their number. */
let buffer = new Uint8Array();

/** A JPEG can hide metadata between its scans, and a second picture after its end. */
export const holdsMore = (path: string) => {
  const file = openSync(path, 'r');
  try {
    const {size} = fstatSync(file);
    buffer = buffer.length < size ? new Uint8Array(2 * size) : buffer;
    const bytes = buffer.subarray(0, readSync(file, buffer, 0, size, 0));
    const {ranges, reached} = readJpeg(bytes);
    return reached !== 'end' || ranges[0][1] !== size;
  } finally {
    closeSync(file);
  }
};
