/** A report before it is issued: its draft, its preview and its signatures. */
import type {JobFile, Photo, ReportOptions, Signature} from '../domain/job';
import {timestamp} from '../domain/time';
import type {Platform} from '../platform/platform';
import {prepareDraft, writePreview} from '../reports';
import type {Draft, IssueDetails, Work} from '../reports';
import {editJob, jobFolder} from './jobs';
import type {Thunk} from './store';

export const parties = ['customer', 'technician'] as const;
export type Party = (typeof parties)[number];

/** What a party had in front of them. */
export interface ReadDraft {
  digest: string;
  options: ReportOptions;
}

/** Past this, many mail servers refuse a PDF. */
export const largePdfBytes = 20_000_000;
const smallPhoto = {maxSide: 800, quality: 60};

/** Goes with the job when it is deleted. */
export const jobCache = ({files}: Platform, jobId: string) =>
  `${files.cacheDir}/jobs/${jobId}`;

/** The record that a new one of this type revises. */
export const currentRecord = (
  {records}: JobFile,
  type: ReportOptions['type'],
) => records.filter(record => record.type === type).pop();

export const nextIssue = (file: JobFile, {clock}: Platform): IssueDetails => ({
  counter: file.reportCounter + 1,
  issuedAt: timestamp(clock.now()),
  signing: file.signing,
});

/** Each copy is made once, since signatures cover its very bytes. */
const smallerCopies =
  (platform: Platform, jobId: string) => async (photo: Photo, path: string) => {
    const {files, pictures} = platform;
    const copy = `${jobCache(platform, jobId)}/small/${photo.id}.jpg`;
    if ((await files.size(copy)) === undefined) {
      const partial = `${copy}.part`;
      await files.remove(partial);
      await pictures.shrink(path, partial, smallPhoto);
      await files.move(partial, copy);
    }
    return copy;
  };

export const draftReport =
  (jobId: string, options: ReportOptions, work: Work): Thunk<Promise<Draft>> =>
  (_dispatch, getState, {platform}) => {
    const {jobs, settings} = getState();
    const file = jobs.open[jobId];
    const {company, units} = settings;
    return prepareDraft(
      platform,
      {
        file,
        folder: jobFolder(platform.files, jobId),
        company,
        logoPath:
          company.logoUri && `${platform.files.dataDir}/${company.logoUri}`,
        units,
        options,
        replaces: currentRecord(file, options.type)?.reportId,
        smallerCopy: options.smallPhotos
          ? smallerCopies(platform, jobId)
          : undefined,
      },
      work,
    );
  };

/** Resolves to the preview's path: a new one each time, so that a viewer reloads. */
export const previewReport =
  (jobId: string, draft: Draft, work: Work): Thunk<Promise<string>> =>
  async (_dispatch, getState, {platform}) => {
    const folder = `${jobCache(platform, jobId)}/preview`;
    const path = `${folder}/${platform.clock.now().getTime()}.pdf`;
    await platform.files.remove(folder);
    await writePreview(
      platform,
      draft,
      {...nextIssue(getState().jobs.open[jobId], platform), path},
      work,
    );
    return path;
  };

export const clearSignatures = (jobId: string) =>
  editJob(jobId, file => void delete file.signing);

/** Ties the signature to the draft that was on show, and drops any given for another. */
export const sign =
  (
    jobId: string,
    read: ReadDraft,
    party: Party,
    signature: Omit<Signature, 'at'>,
  ): Thunk<Promise<void>> =>
  (dispatch, _getState, {platform}) =>
    dispatch(
      editJob(jobId, file => {
        const kept = file.signing?.digest === read.digest ? file.signing : {};
        file.signing = {
          ...kept,
          ...read,
          [party]: {...signature, at: timestamp(platform.clock.now())},
        };
      }),
    );
