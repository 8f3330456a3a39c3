import {freeze, issuedContent, picturesOf} from './content/freeze';
import {timestampOfPrinted} from './content/printed';
import type {Draft} from './draft';
import {Pace} from './pace';
import {writeWhole} from './pdf/output';
import type {Stamp} from './pdf/recordHead';
import {render, type Printable} from './pdf/render';
import {ReportError} from './reportError';
import type {IssueDetails, RecordFacts, ReportHost, Work} from './types';

export const writeRecord = async (
  {files, loadFont}: ReportHost,
  record: Printable,
  path: string,
  work?: Work,
): Promise<RecordFacts> => {
  const pace = new Pace(work);
  const bytes = await writeWhole(files, path, output =>
    render(record, loadFont, output, pace),
  );
  pace.report(1);
  const {content, fingerprint, stamp} = record;
  const {reportId, type, language, includePhotos, replaces} = content;
  return {
    reportId,
    type,
    language,
    includePhotos,
    ...(replaces && {replaces}),
    fingerprint,
    createdAt: timestampOfPrinted(content.issuedAt),
    watermarked: stamp === 'Watermark',
    signed: content.signatures?.customer.method === 'screen',
    bytes,
  };
};

export const writeDraft = async (
  host: ReportHost,
  draft: Draft,
  details: IssueDetails & {path: string},
  stamp: Stamp,
  work?: Work,
) => {
  const signedDigest = details.signing?.digest ?? draft.digest;
  const stale =
    draft.content.type === 'acceptance' && signedDigest !== draft.digest;
  if (stale && stamp !== 'Draft') {
    throw new ReportError(
      'signedOtherContent',
      'the signatures were given for other content: the job, its photos or the options have changed since',
    );
  }
  const frozen = await freeze(
    host.files,
    issuedContent(draft.jobId, draft.content, {
      ...details,
      signing: stale ? undefined : details.signing,
    }),
  );
  const sources = picturesOf(frozen.content).flatMap(
    ({sha256}) => draft.sources.get(sha256) ?? [],
  );
  return writeRecord(host, {...frozen, stamp, sources}, details.path, work);
};
