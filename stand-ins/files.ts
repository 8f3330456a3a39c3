import {toBase64} from '@exodus/bytes/base64.js';
import {toHex} from '@exodus/bytes/hex.js';
import {utf8fromStringLoose, utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {sha256} from '@noble/hashes/sha2.js';
import {joinBytes} from '../domain/bytes';
import type {Files} from '../platform/files';

export interface MemoryFiles extends Files {
  /** Every file's path, sorted. */
  paths(): string[];
  /**
   * While full, a write or a copy rejects. As on a real disk, a file that was
   * being overwritten is left empty.
   */
  setFull(full: boolean): void;
}

const mimeTypes: Record<string, string> = {
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
};

export const createMemoryFiles = (): MemoryFiles => {
  // Pieces are joined on the first read, so an append costs only its own bytes.
  const disk = new Map<string, Uint8Array[]>();
  let full = false;

  const contentOf = (path: string) => {
    const pieces = disk.get(path);
    if (!pieces) {
      throw new Error(`no such file: ${path}`);
    }
    if (pieces.length !== 1) {
      disk.set(path, [joinBytes(pieces)]);
    }
    return disk.get(path)![0];
  };
  const append = (path: string, bytes: Uint8Array) => {
    if (full) {
      throw new Error(`no space left on device: ${path}`);
    }
    const pieces = disk.get(path) ?? [];
    pieces.push(bytes);
    disk.set(path, pieces);
  };
  const overwrite = (path: string, bytes: Uint8Array) => {
    disk.get(path)?.splice(0);
    append(path, bytes);
  };
  const under = (folder: string) =>
    [...disk.keys()].filter(path => path.startsWith(`${folder}/`));
  const refuseExisting = (path: string) => {
    if (disk.has(path)) {
      throw new Error(`${path} already exists`);
    }
  };

  return {
    dataDir: '/data',
    cacheDir: '/cache',
    paths: () => [...disk.keys()].sort(),
    setFull(value) {
      full = value;
    },
    readText: async path => utf8toStringLoose(contentOf(path)),
    readBytes: async (path, start, end) => contentOf(path).slice(start, end),
    writeText: async (path, text) =>
      overwrite(path, new Uint8Array(utf8fromStringLoose(text))),
    writeBytes: async (path, bytes) => overwrite(path, new Uint8Array(bytes)),
    appendBytes: async (path, bytes) => append(path, new Uint8Array(bytes)),
    appendFile: async (path, source, range) =>
      append(path, contentOf(source).subarray(...(range ?? []))),
    async copy(from, to) {
      refuseExisting(to);
      append(to, contentOf(from));
    },
    async move(from, to) {
      refuseExisting(to);
      disk.set(to, [contentOf(from)]);
      disk.delete(from);
    },
    async remove(path) {
      if (!disk.delete(path)) {
        under(path).forEach(inner => disk.delete(inner));
      }
    },
    list: async folder => [
      ...new Set(
        under(folder).map(path => path.slice(folder.length + 1).split('/')[0]),
      ),
    ],
    size: async path =>
      disk.get(path)?.reduce((sum, piece) => sum + piece.length, 0),
    sha256: async path => toHex(sha256(contentOf(path))),
    uriOf(path) {
      const extension = path.slice(path.lastIndexOf('.') + 1).toLowerCase();
      const type = mimeTypes[extension] ?? 'application/octet-stream';
      const content = disk.has(path) ? toBase64(contentOf(path)) : '';
      return `data:${type};base64,${content}`;
    },
  };
};
