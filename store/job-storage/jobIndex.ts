/**
 * What the job list shows, kept in one file so that start-up need not read the jobs.
 * Saving a job leaves that file alone and only marks the job as changed.
 */
import * as v from 'valibot';
import type {JobFile} from '../../domain/job';
import {jobStatus, jobStatuses} from '../../domain/jobFacts';
import {limits} from '../../domain/limits';
import type {Files} from '../../platform/files';
import {problemOf, readProblems} from '../formats';
import {tidyUp} from '../tidyUp';
import {
  jobCache,
  jobFolder,
  jobsFolder,
  readRevision,
  revisionPath,
  revisionsOf,
  wasNeverSaved,
} from './revisions';

const summarySchema = v.object({
  customer: v.string(),
  address: v.string(),
  technician: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  status: v.picklist(jobStatuses),
});

const entrySchema = v.object({
  id: v.string(),
  /** Missing for a job that could never be read. */
  summary: v.optional(summarySchema),
  problem: v.optional(v.picklist(readProblems)),
});

/** It needs no migrations: an index of any other version is rebuilt. */
const version = 1;
const indexSchema = v.object({
  version: v.literal(version),
  jobs: v.array(entrySchema),
});

export type JobEntry = v.InferOutput<typeof entrySchema>;

export const summaryOf = (file: JobFile): JobEntry['summary'] => ({
  customer: file.job.customer,
  address: file.job.address.slice(0, limits.lineLength),
  technician: file.job.technician,
  createdAt: file.job.createdAt,
  status: jobStatus(file),
});

export const createJobIndex = (files: Files) => {
  const path = `${files.dataDir}/job-index.json`;
  const changedFolder = `${files.dataDir}/jobs-changed`;
  const deletedFolder = `${files.dataDir}/jobs-deleted`;
  /** Jobs whose mark is on disk. */
  const marked = new Set<string>();
  let outdated = false;

  const readStored = async () => {
    try {
      const {jobs} = v.parse(
        indexSchema,
        JSON.parse(await files.readText(path)),
      );
      return new Map(jobs.map(entry => [entry.id, entry]));
    } catch {
      return new Map<string, JobEntry>();
    }
  };

  const readEntry = async (id: string, known?: JobEntry) => {
    try {
      if (await wasNeverSaved(files, id)) {
        await tidyUp(files.remove(jobFolder(files, id)));
        return undefined;
      }
      return {id, summary: summaryOf(await readRevision(files, id))};
    } catch (error) {
      return {...known, id, problem: problemOf(error)};
    }
  };

  const finishDeleting = async (id: string) => {
    await files.remove(jobFolder(files, id));
    await files.remove(jobCache(files, id));
    await files.remove(`${deletedFolder}/${id}`);
  };

  return {
    /** Reads a job's own file only where the index lacks it or may be behind it. */
    async read() {
      const [stored, present, changed, deleted] = await Promise.all([
        readStored(),
        files.list(jobsFolder(files)),
        files.list(changedFolder),
        files.list(deletedFolder),
      ]);
      changed.forEach(id => marked.add(id));
      for (const id of deleted) {
        await tidyUp(finishDeleting(id));
      }
      const entries: JobEntry[] = [];
      for (const id of present.filter(name => !deleted.includes(name))) {
        const known = stored.get(id);
        const current = known && !known.problem && !marked.has(id);
        const entry = current ? known : await readEntry(id, known);
        outdated ||= !current;
        if (entry) {
          entries.push(entry);
        }
      }
      outdated ||= entries.length !== stored.size;
      return entries;
    },

    /** To be called before the job's file changes. */
    async markChanged(id: string) {
      outdated = true;
      if (!marked.has(id)) {
        await files.writeText(`${changedFolder}/${id}`, '');
        marked.add(id);
      }
    },

    /** From here on the job counts as deleted. A rename works on a full disk too. */
    async markDeleted(id: string) {
      outdated = true;
      const [newest] = await revisionsOf(files, id);
      if (newest !== undefined) {
        await files.move(
          revisionPath(files, id, newest),
          `${deletedFolder}/${id}`,
        );
      }
    },

    finishDeleting,

    /** Brings the file up to date, if it is behind, and clears the marks. */
    async write(jobs: JobEntry[]) {
      if (!outdated) {
        return;
      }
      const aside = `${path}.part`;
      await files.writeText(aside, JSON.stringify({version, jobs}));
      await files.remove(path);
      await files.move(aside, path);
      outdated = false;
      for (const id of [...marked]) {
        marked.delete(id);
        await files.remove(`${changedFolder}/${id}`);
      }
    },
  };
};
