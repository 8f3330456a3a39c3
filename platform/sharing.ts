export interface OutgoingFile {
  path: string;
  /** The name that the receiver sees, with its extension. */
  name: string;
  mimeType: string;
}

export interface Sharing {
  /** Both resolve to false when the user backed out. */
  share(file: OutgoingFile): Promise<boolean>;
  save(file: OutgoingFile): Promise<boolean>;
  copyText(text: string): void;
}
