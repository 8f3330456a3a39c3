/**
 * The two PDFs. Every call yields to the event loop on long work, and rejects
 * with a `ReportError`, or with the error of `files` (a full disk). A call that
 * writes replaces `path` only once the whole PDF is written, and otherwise
 * leaves nothing behind. The PDF libraries and fonts load on first use.
 */
import type {
  IssueDetails,
  RecordFacts,
  ReportHost,
  ReportSource,
  Verification,
  Work,
} from './types';

export {printedPhotos} from './content/printedPhotos';
export {ReportError, type ReportFault} from './reportError';
export type * from './types';

/** Held in memory only. Prepare a new one after any change to its source. */
export interface Draft {
  /** What people sign: keep it as `signing.digest`. */
  digest: string;
  /** The size of the PDF, estimated. */
  expectedBytes: number;
  /** The photo files that it prints (the smaller copies, if any), without the logo. */
  photoPaths: string[];
}

/** Gathers what the report will say and hashes its photos. Loads no font. */
export const prepareDraft = async (
  _host: ReportHost,
  _source: ReportSource,
  _work?: Work,
): Promise<Draft> => {
  throw new Error('UNWRITTEN');
};

/**
 * Writes the draft, marked as one on every page, with the id, time and
 * fingerprint that it would get now. Do not spend the counter on it. Signatures
 * given for other content are left out.
 */
export const writePreview = async (
  _host: ReportHost,
  _draft: Draft,
  _details: IssueDetails & {path: string},
  _work?: Work,
): Promise<void> => {
  throw new Error('UNWRITTEN');
};

/** The id that `issueRecord` gives, for naming the file: `3FA91C-20270106-02`. */
export {reportIdOf} from './content/reportId';

/**
 * Freezes the draft and writes the record. Rejects with `signedOtherContent`
 * if `signing.digest` is set and is not the draft's.
 */
export const issueRecord = async (
  _host: ReportHost,
  _draft: Draft,
  _details: IssueDetails & {path: string; watermark: boolean},
  _work?: Work,
): Promise<RecordFacts> => {
  throw new Error('UNWRITTEN');
};

/**
 * Writes an issued record again, with or without the watermark, under the same
 * id and fingerprint. It needs the kept PDF at `from` and nothing else: that
 * holds the content and the photos. Rejects with `otherLayout` for a record of
 * another layout version, which can still be shared as it is.
 */
export const rewriteRecord = async (
  _host: ReportHost,
  _details: {from: string; path: string; watermark: boolean},
  _work?: Work,
): Promise<RecordFacts> => {
  throw new Error('UNWRITTEN');
};

/** Rejects with `notARecord`, `draft` or `altered`. */
export const verifyRecord = async (
  _host: ReportHost,
  _path: string,
  _work?: Work,
): Promise<Verification> => {
  throw new Error('UNWRITTEN');
};
