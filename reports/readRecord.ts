import {utf8toString} from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import type {Files} from '../platform/files';
import {freeze, picturesOf} from './content/freeze';
import {contentSchema, envelopeSchema, layoutVersion} from './content/schema';
import {hashBytes} from './hashBytes';
import {readRecordHead} from './pdf/recordHead';
import type {Printable} from './pdf/render';
import {ReportError} from './reportError';
import {productName} from './wording';

export const altered = (path: string, how: string) =>
  new ReportError('altered', `${path} is NOT as issued: ${how}`, {path});

const notARecord = (path: string, problem: string) =>
  new ReportError('notARecord', `${path} ${problem}`, {path});

const contains = (bytes: Uint8Array, text: string) => {
  const wanted = Array.from(text, char => char.charCodeAt(0));
  let at = bytes.indexOf(wanted[0]);
  while (
    at >= 0 &&
    !wanted.every((byte, index) => bytes[at + index] === byte)
  ) {
    at = bytes.indexOf(wanted[0], at + 1);
  }
  return at >= 0;
};

/** A program that saves a record again leaves its metadata, which names the product. */
const whyUnreadable = async (files: Files, path: string) => {
  if (!contains(await files.readBytes(path, 0, 1024), '%PDF-')) {
    return notARecord(path, 'is not a PDF');
  }
  const bytes = await files.readBytes(path);
  return contains(bytes, `CreatorTool>${productName}<`) ||
    contains(bytes, '/Fingerprint (')
    ? altered(path, 'it was cut short, or saved again by another program')
    : notARecord(
        path,
        `is not a ${productName} record: it has no attached content`,
      );
};

const parsed = (json: Uint8Array): unknown => {
  try {
    return JSON.parse(utf8toString(json));
  } catch {
    return undefined;
  }
};

/**
 * Reads a record's content and checks it against its fingerprint. `printable`
 * is absent for another layout version.
 */
export const readRecord = async (files: Files, path: string) => {
  const fileSize = await files.size(path);
  if (fileSize === undefined) {
    throw notARecord(path, 'does not exist');
  }
  const head = await readRecordHead(files, path, fileSize);
  if (!head) {
    throw await whyUnreadable(files, path);
  }
  const {fingerprint, stamp, pictures} = head;
  if (stamp === 'Draft') {
    throw new ReportError('draft', `${path} is a draft, not an issued record`, {
      path,
    });
  }
  const json = await files.readBytes(path, ...head.attachment);
  if ((await hashBytes(files, json)) !== fingerprint) {
    throw altered(path, 'its attached content does not match its fingerprint');
  }
  const content = parsed(json);
  if (!v.is(envelopeSchema, content)) {
    throw altered(path, 'its attachment is not the content of a record');
  }
  const found = {content, fingerprint, pictures, fileSize};
  if (content.layoutVersion !== layoutVersion) {
    return {...found, printable: undefined};
  }
  if (!v.is(contentSchema, content)) {
    throw altered(path, 'its attachment is not the content of a record');
  }
  if (picturesOf(content).length !== pictures.length) {
    throw altered(path, 'a photo was added, removed or cut short');
  }
  const printable: Printable = {
    // Frozen anew, so that JSON in any but its canonical form fails the comparison.
    ...(await freeze(files, content)),
    stamp,
    sources: pictures.map(range => ({path, fileSize, ranges: [range]})),
  };
  return {...found, printable};
};
