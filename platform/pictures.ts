export interface PictureSize {
  width: number;
  height: number;
}

export interface ShrinkOptions {
  /** Longest side in pixels; a smaller picture is not enlarged. */
  maxSide: number;
  /** JPEG quality, 1 to 100. */
  quality: number;
}

export interface LibraryPage {
  uris: string[];
  /** Pass back for the following page; undefined on the last. */
  next?: string;
}

export interface Pictures {
  /**
   * Writes `source` (a path, or a library URI) to the new file `target` as an
   * upright JPEG with no EXIF.
   */
  shrink(
    source: string,
    target: string,
    options: ShrinkOptions,
  ): Promise<PictureSize>;
  /** The phone's photos, newest first. Rejects with a PermissionError. */
  library(after?: string): Promise<LibraryPage>;
  /** Rejects with a PermissionError. */
  saveToLibrary(path: string): Promise<void>;
}
