/** Issued records: freezing a draft into one, and getting it off the phone. */
import type {IssuedRecord} from '../domain/job';
import {timestamp} from '../domain/time';
import {issueRecord, ReportError, reportIdOf, rewriteRecord} from '../reports';
import type {Draft, Work} from '../reports';
import {nextIssue} from './drafts';
import {jobCache} from './job-storage/revisions';
import {editJob, jobFolder} from './jobs';
import {spendCredit} from './rewards';
import type {Thunk} from './store';
import {tidyUp} from './tidyUp';

/**
 * Resolves to the new record's id. The counter moves in the same write that
 * lists the record, so an id is never skipped or given twice.
 */
export const issueReport =
  (jobId: string, draft: Draft, work: Work): Thunk<Promise<string>> =>
  async (dispatch, getState, {platform}) => {
    const details = nextIssue(getState().jobs.open[jobId], platform);
    const fileUri = `records/${reportIdOf(jobId, details)}.pdf`;
    const path = `${jobFolder(platform.files, jobId)}/${fileUri}`;
    const facts = await issueRecord(
      platform,
      draft,
      {...details, path, watermark: true},
      work,
    );
    try {
      await dispatch(
        editJob(jobId, file => {
          file.records.push({...facts, fileUri});
          file.reportCounter = details.counter;
          if (facts.type === 'acceptance') {
            delete file.signing;
          }
        }),
      );
    } catch (error) {
      await platform.files.remove(path);
      throw error;
    }
    return facts.reportId;
  };

export interface Export {
  by: 'share' | 'save';
  /** Without the watermark, for one credit. */
  clean: boolean;
}

/** Resolves to whether the PDF left the phone; only then is a credit spent. */
export const exportRecord =
  (
    jobId: string,
    record: IssuedRecord,
    {by, clean}: Export,
    work: Work,
  ): Thunk<Promise<boolean>> =>
  async (dispatch, _getState, {platform}) => {
    const kept = `${jobFolder(platform.files, jobId)}/${record.fileUri}`;
    const path = clean ? `${jobCache(platform.files, jobId)}/clean.pdf` : kept;
    // A flat battery just after issuing can leave it cut short.
    if ((await platform.files.size(kept)) !== record.bytes) {
      throw new ReportError('altered', 'the kept PDF is missing or cut short');
    }
    if (clean) {
      await rewriteRecord(platform, {from: kept, path, watermark: false}, work);
    }
    const name = `${record.reportId}.pdf`;
    const sent = await platform.sharing[by]({
      path,
      name,
      mimeType: 'application/pdf',
    }).finally(() => clean && tidyUp(platform.files.remove(path)));
    if (sent && clean) {
      dispatch(spendCredit());
    }
    return sent;
  };

export const markShared =
  (
    jobId: string,
    reportId: string,
    watermarked: boolean,
  ): Thunk<Promise<void>> =>
  (dispatch, _getState, {platform}) =>
    dispatch(
      editJob(jobId, ({records}) => {
        const sharedAt = timestamp(platform.clock.now());
        Object.assign(
          records.find(record => record.reportId === reportId)!,
          {sharedAt, watermarked},
        );
      }),
    );
