/** Both DVRIPs send a fixed header that announces the length of a body. */
import {joinBytes} from '../../domain/bytes';
import {utf8toString} from '@exodus/bytes/utf8.js';
import {objectField} from '../discovery/sighting';
import {Stop} from './stop';

/** Settings tables take a few kB. A peer that announces more is not believed. */
export const maxMessageBytes = 256 * 1024;

export interface Framing {
  headerLength: number;
  /** Where the header holds the body's length, as 32 bits, little-endian. */
  lengthAt: number;
  /** What every frame begins with, where the protocol fixes it. */
  firstByte?: number;
}

export interface Frame {
  header: DataView;
  body: Uint8Array;
}

export type Table = Record<string, unknown>;

export const buildFrame = (
  {headerLength, lengthAt}: Framing,
  body: Uint8Array,
  fillHeader: (header: DataView) => void,
) => {
  const frame = new Uint8Array(headerLength + body.length);
  const header = new DataView(frame.buffer);
  fillHeader(header);
  header.setUint32(lengthAt, body.length, true);
  frame.set(body, headerLength);
  return frame;
};

/**
 * Makes a function that takes a stream's chunks, cut anywhere, and returns the
 * frames that each completes. It throws `unsupported` at a header that cannot be one.
 */
export const frameReader = ({headerLength, lengthAt, firstByte}: Framing) => {
  let chunks: Uint8Array[] = [];
  let buffered = 0;
  let needed = headerLength;
  return (chunk: Uint8Array): Frame[] => {
    chunks.push(chunk);
    buffered += chunk.length;
    if (buffered < needed) {
      return [];
    }
    const frames: Frame[] = [];
    let rest = joinBytes(chunks);
    needed = headerLength;
    while (rest.length >= headerLength) {
      const header = new DataView(rest.buffer, rest.byteOffset, headerLength);
      const bodyLength = header.getUint32(lengthAt, true);
      if (bodyLength > maxMessageBytes || rest[0] !== (firstByte ?? rest[0])) {
        throw new Stop('unsupported');
      }
      const end = headerLength + bodyLength;
      if (rest.length < end) {
        needed = end;
        break;
      }
      frames.push({header, body: rest.subarray(headerLength, end)});
      rest = rest.subarray(end);
    }
    chunks = [rest];
    buffered = rest.length;
    return frames;
  };
};

/** Decoded strictly, since a table goes back to the device and must not go back mangled. */
export const jsonBody = (body: Uint8Array): Table => {
  try {
    const text = utf8toString(body);
    // Line feeds and NULs may follow.
    return asTable(JSON.parse(text.slice(0, text.lastIndexOf('}') + 1)));
  } catch {
    throw new Stop('unsupported');
  }
};

export const asTable = (value: unknown): Table => {
  const table = objectField(value);
  if (!table || Array.isArray(table)) {
    throw new Stop('unsupported');
  }
  return table;
};
