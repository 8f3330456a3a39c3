/** `[start, end)` */
export type ByteRange = [number, number];

/** Paths are absolute and use `/`. A failure, a short write included, rejects. */
export interface Files {
  /** Kept across updates and excluded from backups. Never store this prefix. */
  dataDir: string;
  /** The system may empty it. */
  cacheDir: string;
  readText(path: string): Promise<string>;
  /** The whole file, or `[start, end)` of it. Slow on a phone for large reads. */
  readBytes(path: string, start?: number, end?: number): Promise<Uint8Array>;
  /** Creates or overwrites, making missing folders. Not atomic. */
  writeText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /**
   * Appends another file, or a range that lies within it, without its bytes
   * passing through JavaScript.
   */
  appendFile(path: string, source: string, range?: ByteRange): Promise<void>;
  /** For both: `to` must not exist yet; its folder is made if missing. */
  copy(from: string, to: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The names in a folder; none for a missing folder. */
  list(folder: string): Promise<string[]>;
  /** In bytes; undefined for a missing file. */
  size(path: string): Promise<number | undefined>;
  /** Lower-case hex. */
  sha256(path: string): Promise<string>;
  /** What an `<Image>` takes as its `uri` to show this file. */
  uriOf(path: string): string;
}

/** Small values by key, in the shape that redux-persist takes. */
export interface KeyValues {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
