/**
 * A job on disk is a numbered series of files, of which the highest counts.
 * Each is written aside and then renamed, so a numbered file is always complete.
 */
import * as v from 'valibot';
import {jobFileSchema} from '../../domain/job';
import type {JobFile} from '../../domain/job';
import type {Files} from '../../platform/files';
import {decoding, jobFormat, StoredDataError, upgraded} from '../formats';
import {tidyUp} from '../tidyUp';

export const jobsFolder = (files: Files) => `${files.dataDir}/jobs`;

/** Holds all of a job's files; stored paths are relative to it. */
export const jobFolder = (files: Files, jobId: string) =>
  `${jobsFolder(files)}/${jobId}`;

/** Holds a job's temporary files, and goes with it. */
export const jobCache = (files: Files, jobId: string) =>
  `${files.cacheDir}/jobs/${jobId}`;

const unfinished = 'job.part';

/** Nothing here can flush the disk, so a flat battery may still empty the newest file. */
const revisionsKept = 2;

export const revisionPath = (files: Files, jobId: string, revision: number) =>
  `${jobFolder(files, jobId)}/job-${revision}.json`;

/** Newest first. */
export const revisionsOf = async (files: Files, jobId: string) =>
  (await files.list(jobFolder(files, jobId)))
    .flatMap(name => /^job-(\d+)\.json$/.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((a, b) => b - a);

/** True of the folder that a job's interrupted first save leaves behind. */
export const wasNeverSaved = async (files: Files, jobId: string) =>
  (await files.list(jobFolder(files, jobId))).every(
    name => name === unfinished,
  );

/** Reads the newest revision, or the one `back` before it. */
export const readRevision = async (files: Files, jobId: string, back = 0) => {
  const revision = (await revisionsOf(files, jobId))[back];
  if (revision === undefined) {
    throw new StoredDataError('damaged');
  }
  const text = await files.readText(revisionPath(files, jobId, revision));
  return decoding(() => {
    const {version, ...stored} = JSON.parse(text);
    const file = v.parse(jobFileSchema, upgraded(stored, version, jobFormat));
    if (file.job.id !== jobId) {
      throw new StoredDataError('damaged');
    }
    return file;
  });
};

export const writeRevision = async (files: Files, file: JobFile) => {
  const {id} = file.job;
  const earlier = await revisionsOf(files, id);
  const aside = `${jobFolder(files, id)}/${unfinished}`;
  try {
    await files.writeText(
      aside,
      JSON.stringify({version: jobFormat.version, ...file}),
    );
    await files.move(aside, revisionPath(files, id, (earlier[0] ?? 0) + 1));
  } catch (error) {
    await tidyUp(files.remove(aside));
    throw error;
  }
  for (const revision of earlier.slice(revisionsKept - 1)) {
    await tidyUp(files.remove(revisionPath(files, id, revision)));
  }
};
