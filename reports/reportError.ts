export type ReportFault =
  /** `path` names the file, `position` the position it belongs to (none for the logo). */
  | 'photoMissing'
  | 'photoNotJpeg'
  /** Cut short, of a JPEG kind that PDF cannot show, or changed since the draft. */
  | 'photoDamaged'
  /** The job has more positions or photos, or a longer note, than `limits` allows. */
  | 'overLimit'
  /** `signing.digest` is not the draft's digest. */
  | 'signedOtherContent'
  /** The signal aborted. */
  | 'cancelled'
  /** The file is missing, or is not a PDF that this product issued. */
  | 'notARecord'
  /** The file is a preview. */
  | 'draft'
  /** The file is one of ours, and no longer as issued. */
  | 'altered'
  /** The record's pages cannot be rebuilt by this release. */
  | 'otherLayout';

/** Screens word an error by its `fault`; the English message is for the command line. */
export class ReportError extends Error {
  readonly fault: ReportFault;
  readonly path?: string;
  readonly position?: string;

  constructor(
    fault: ReportFault,
    message: string,
    about: {path?: string; position?: string} = {},
  ) {
    super(message);
    this.name = 'ReportError';
    this.fault = fault;
    this.path = about.path;
    this.position = about.position;
  }
}
