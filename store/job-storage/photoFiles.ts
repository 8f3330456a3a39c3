import type {JobFile, Photo} from '../../domain/job';
import type {Files} from '../../platform/files';
import {tidyUp} from '../tidyUp';
import {jobCache, jobFolder} from './revisions';

export const photosFolder = 'photos';

export const photoPath = (
  files: Files,
  jobId: string,
  {fileUri}: Pick<Photo, 'fileUri'>,
) => `${jobFolder(files, jobId)}/${fileUri}`;

/** Where the copy for a report with smaller photos is kept. */
export const smallCopyPath = (
  files: Files,
  jobId: string,
  {fileUri}: Pick<Photo, 'fileUri'>,
) => `${jobCache(files, jobId)}/small/${fileUri}`;

/** The photo files that are on disk, named as a photo's `fileUri` is. */
export const storedPhotos = async (files: Files, jobId: string) =>
  (await files.list(`${jobFolder(files, jobId)}/${photosFolder}`)).map(
    name => `${photosFolder}/${name}`,
  );

/** Removes those of `fileUris` that are no photo of the job. */
export const removeUnusedPhotos = async (
  files: Files,
  {job, photos}: JobFile,
  fileUris: string[],
) => {
  const used = new Set(photos.map(photo => photo.fileUri));
  for (const fileUri of fileUris.filter(uri => !used.has(uri))) {
    for (const pathOf of [photoPath, smallCopyPath]) {
      await tidyUp(files.remove(pathOf(files, job.id, {fileUri})));
    }
  }
};
