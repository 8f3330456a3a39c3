import type {
  Company,
  IssuedRecord,
  JobFile,
  Photo,
  ReportOptions,
  Signing,
} from '../domain/job';
import type {Units} from '../domain/units';
import type {Platform} from '../platform/platform';

export type ReportHost = Pick<Platform, 'files' | 'loadFont'>;

export interface Work {
  /** Rises from 0 to 1 within one call, in steps of at least 1%. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the call with the fault `cancelled`. */
  signal?: AbortSignal;
}

export interface ReportSource {
  /** Its `signing`, `records` and `reportCounter` are not read. */
  file: JobFile;
  /** What each photo's `fileUri` is relative to. */
  folder: string;
  /** Its `logoUri` is not read: give `logoPath`. */
  company?: Company;
  logoPath?: string;
  units: Units;
  options: ReportOptions;
  /**
   * The id of the record that this one revises. People read and sign that
   * statement too, so it belongs to the draft and its digest.
   */
  replaces?: string;
  /**
   * Gives the path of a JPEG to print in place of the photo at `path`. Called
   * once a photo, one at a time. The digest covers the copy's bytes, so keep
   * the copies from signing until issue.
   */
  smallerCopy?: (photo: Photo, path: string) => Promise<string>;
  /**
   * For pictures that the app did not write: whether a file holds more than its
   * picture. Without it, a file whose two ends are clean is embedded whole.
   */
  holdsMore?: (path: string) => boolean;
}

export interface IssueDetails {
  /** The job's `reportCounter` plus one. */
  counter: number;
  /** Local time with its offset, from `timestamp`. The id takes its date. */
  issuedAt: string;
  /** For an acceptance record. Whoever is missing gets a line to sign on paper. */
  signing?: Signing;
}

/** `signed` is true when the customer signed on the screen. */
export type RecordFacts = Omit<IssuedRecord, 'fileUri' | 'sharedAt'>;

export interface Verification {
  reportId: string;
  /** As printed: `2027-01-06 14:30 +03:00`. */
  issuedAt: string;
  fingerprint: string;
  layoutVersion: number;
  /** The attachment's JSON. */
  content: unknown;
  /** False for another layout version: only the content and photos were checked. */
  pagesCompared: boolean;
}
