/** A report before it is issued: its draft, its preview and its signatures. */
import type {JobFile, Photo, ReportOptions, Signature} from '../domain/job';
import {timestamp} from '../domain/time';
import type {Files} from '../platform/files';
import type {Platform} from '../platform/platform';
import {prepareDraft, writePreview} from '../reports';
import type {Draft, IssueDetails, Work} from '../reports';
import {logoPath} from './company';
import {smallCopyPath} from './job-storage/photoFiles';
import {jobCache} from './job-storage/revisions';
import {editJob, jobFolder} from './jobs';
import type {Thunk} from './store';
import {tidyUp} from './tidyUp';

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
    const copy = smallCopyPath(files, jobId, photo);
    if ((await files.size(copy)) === undefined) {
      const partial = `${copy}.part`;
      await files.remove(partial);
      await pictures.shrink(path, partial, smallPhoto);
      await files.move(partial, copy);
    }
    return copy;
  };

/** Photos are read through `files`: see `rememberingPhotos`. */
export const draftReport =
  (
    jobId: string,
    options: ReportOptions,
    files: Files,
    work: Work,
  ): Thunk<Promise<Draft>> =>
  (_dispatch, getState, {platform}) => {
    const {jobs, settings} = getState();
    const file = jobs.open[jobId];
    const {company, units} = settings;
    return prepareDraft(
      {...platform, files},
      {
        file,
        folder: jobFolder(files, jobId),
        company,
        logoPath: company.logoUri && logoPath(files, company.logoUri),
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

const previewFolder = (files: Files, jobId: string) =>
  `${jobCache(files, jobId)}/preview`;

/** A preview is as large as the record, and holds signatures and photos that may since be gone. */
export const removePreview =
  (jobId: string): Thunk<Promise<void>> =>
  (_dispatch, _getState, {platform: {files}}) =>
    tidyUp(files.remove(previewFolder(files, jobId)));

/** Resolves to the preview's path: a new one each time, so that a viewer reloads. */
export const previewReport =
  (jobId: string, draft: Draft, work: Work): Thunk<Promise<string>> =>
  async (dispatch, getState, {platform}) => {
    const folder = previewFolder(platform.files, jobId);
    const path = `${folder}/${platform.clock.now().getTime()}.pdf`;
    await dispatch(removePreview(jobId));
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
