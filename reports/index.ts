/**
 * The two PDFs. Every call yields to the event loop on long work, and rejects
 * with a `ReportError`, or with the error of `files` (a full disk). A call that
 * writes replaces `path` only once the whole PDF is written, and otherwise
 * leaves nothing behind. The PDF libraries and fonts load on first use.
 */
import type {Draft} from './draft';
import type {
  IssueDetails,
  RecordFacts,
  ReportHost,
  ReportSource,
  Verification,
  Work,
} from './types';

export {reportIdOf} from './content/reportId';
export type {Draft} from './draft';
export {ReportError, type ReportFault} from './reportError';
export type * from './types';

/** Gathers what the report will say and hashes its photos. Loads no font. */
export const prepareDraft = async (
  host: ReportHost,
  source: ReportSource,
  work?: Work,
): Promise<Draft> =>
  (await import('./draft')).makeDraft(host.files, source, work);

/**
 * Writes the draft, marked as one on every page, with the id, time and
 * fingerprint that it would get now. Do not spend the counter on it. Signatures
 * given for other content are left out.
 */
export const writePreview = async (
  host: ReportHost,
  draft: Draft,
  details: IssueDetails & {path: string},
  work?: Work,
): Promise<void> => {
  const {writeDraft} = await import('./issue');
  await writeDraft(host, draft, details, 'Draft', work);
};

/**
 * Freezes the draft and writes the record. Rejects with `signedOtherContent`
 * if `signing.digest` is set and is not the draft's.
 */
export const issueRecord = async (
  host: ReportHost,
  draft: Draft,
  details: IssueDetails & {path: string; watermark: boolean},
  work?: Work,
): Promise<RecordFacts> => {
  const {writeDraft} = await import('./issue');
  const stamp = details.watermark ? 'Watermark' : 'None';
  return writeDraft(host, draft, details, stamp, work);
};

/**
 * Writes an issued record again, with or without the watermark, under the same
 * id and fingerprint. It needs the kept PDF at `from` and nothing else: that
 * holds the content and the photos. Rejects with `otherLayout` for a record of
 * another layout version, which can still be shared as it is.
 */
export const rewriteRecord = async (
  host: ReportHost,
  details: {from: string; path: string; watermark: boolean},
  work?: Work,
): Promise<RecordFacts> =>
  (await import('./rewrite')).rewrite(host, details, work);

/** Rejects with `notARecord`, `draft` or `altered`. */
export const verifyRecord = async (
  host: ReportHost,
  path: string,
  work?: Work,
): Promise<Verification> => (await import('./verify')).verify(host, path, work);
