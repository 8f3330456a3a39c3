/** Every way to read or change a stored job. State changes only once the disk has it. */
import {createNextState, freeze} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {JobFile} from '../domain/job';
import {problemOf} from './formats';
import {useAppSelector} from './hooks';
import {summaryOf} from './job-storage/jobIndex';
import {removeUnusedPhotos, storedPhotos} from './job-storage/photoFiles';
import {readBack} from './job-storage/readBack';
import {
  readRevision,
  revisionPath,
  revisionsOf,
  writeRevision,
} from './job-storage/revisions';
import {jobsSlice} from './jobsSlice';
import type {Thunk} from './store';
import {tidyUp} from './tidyUp';

export {jobFolder} from './job-storage/revisions';

const {actions} = jobsSlice;

type Task<Result = void> = Thunk<Promise<Result>>;

const inTurn =
  <Result>(task: Task<Result>): Task<Result> =>
  (dispatch, _, {jobStorage}) =>
    jobStorage.inTurn(() => dispatch(task));

const commit =
  (file: JobFile): Task =>
  async (dispatch, _, {platform, jobStorage}) => {
    await jobStorage.index.markChanged(file.job.id);
    await writeRevision(platform.files, file);
    dispatch(actions.stored(freeze(file, true)));
  };

const current =
  (jobId: string): Task<JobFile> =>
  async (_, getState, {platform}) =>
    getState().jobs.open[jobId] ?? readRevision(platform.files, jobId);

const writeIndex: Task = async (_, getState, {jobStorage}) => {
  const {listing, entries} = getState().jobs;
  if (listing === 'ready') {
    await tidyUp(jobStorage.index.write(Object.values(entries)));
  }
};

export const saveJobIndex = () => inTurn(writeIndex);

export const listJobs = () =>
  inTurn(async (dispatch, _, {jobStorage}) => {
    dispatch(
      await jobStorage.index
        .read()
        .then(actions.listed, () => actions.listingFailed()),
    );
    await dispatch(writeIndex);
  });

/** Stores a new job, and leaves it open. */
export const addJob = (file: JobFile) =>
  inTurn(async (dispatch, _, {platform}) => {
    if ((await revisionsOf(platform.files, file.job.id)).length > 0) {
      throw new Error('A job with this id is stored already.');
    }
    await dispatch(commit(readBack(file)));
  });

/** Changes a job, and removes the files of photos that it drops. Rejects if nothing was saved. */
export const editJob = (jobId: string, change: (draft: JobFile) => void) =>
  inTurn(async (dispatch, _, {platform}) => {
    const before = await dispatch(current(jobId));
    const changed = createNextState(before, draft => void change(draft));
    if (changed === before) {
      return;
    }
    const after = readBack(changed, before);
    if (after.job.id !== jobId) {
      throw new Error('A job keeps its id.');
    }
    await dispatch(commit(after));
    if (after.photos !== before.photos) {
      const earlier = before.photos.map(photo => photo.fileUri);
      await removeUnusedPhotos(platform.files, after, earlier);
    }
  });

/** Removes those of these photo files that the job has not taken up. */
export const discardPhotos = (jobId: string, fileUris: string[]) =>
  inTurn((dispatch, _, {platform}) =>
    tidyUp(
      dispatch(current(jobId)).then(file =>
        removeUnusedPhotos(platform.files, file, fileUris),
      ),
    ),
  );

/** Reads a job without opening it. */
export const peekJob = (jobId: string) => inTurn(current(jobId));

/** Makes this the one job in memory. A failure shows as its entry's `problem`. */
export const loadJob = (jobId: string) =>
  inTurn(async (dispatch, getState, {platform: {files}, jobStorage}) => {
    dispatch(actions.othersClosed(jobId));
    const {open, entries} = getState().jobs;
    if (open[jobId]) {
      return;
    }
    try {
      const file = await readRevision(files, jobId);
      // No form of this job is open yet, so a file that it does not name is left over.
      const onDisk = await storedPhotos(files, jobId).catch(() => []);
      await removeUnusedPhotos(files, file, onDisk);
      if (!shallowEqual(entries[jobId]?.summary, summaryOf(file))) {
        await tidyUp(jobStorage.index.markChanged(jobId));
      }
      dispatch(actions.stored(freeze(file, true)));
    } catch (error) {
      dispatch(actions.readFailed({id: jobId, problem: problemOf(error)}));
    }
  });

/** Goes back one save where the last is damaged. The damaged file stays, under another name. */
export const restoreEarlierCopy = (jobId: string) =>
  inTurn(async (dispatch, _, {platform: {files}}) => {
    const earlier = await readRevision(files, jobId, 1);
    const onDisk = new Set(await storedPhotos(files, jobId));
    const [newest] = await revisionsOf(files, jobId);
    const damaged = revisionPath(files, jobId, newest);
    await files.remove(`${damaged}.damaged`);
    await files.copy(damaged, `${damaged}.damaged`);
    await dispatch(
      commit({
        ...earlier,
        photos: earlier.photos.filter(photo => onDisk.has(photo.fileUri)),
        // The lost save may have issued a report, whose id must not be given again.
        reportCounter: earlier.reportCounter + 1,
      }),
    );
  });

/** Removes a job with all its files. If that is cut short, the next launch finishes it. */
export const deleteJob = (jobId: string) =>
  inTurn(async (dispatch, _, {jobStorage}) => {
    await jobStorage.index.markDeleted(jobId);
    dispatch(actions.removed(jobId));
    await jobStorage.index.finishDeleting(jobId);
    await dispatch(writeIndex);
  });

/** For screens under the job overview, which has opened the job. */
export const useJobFile = (jobId: string): JobFile =>
  useAppSelector(state => state.jobs.open[jobId]);
