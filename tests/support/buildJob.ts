import * as v from 'valibot';
import {newId} from '../../domain/ids';
import {jobFileSchema} from '../../domain/job';
import type {Job, JobFile} from '../../domain/job';

type Parts = Partial<Omit<v.InferInput<typeof jobFileSchema>, 'job'>> & {
  job?: Partial<Job>;
};

/** A job whose positions are `point-1`, named "Position 1", and so on. `parts` replace its own. */
export const buildJob = (points = 0, {job, ...parts}: Parts = {}): JobFile =>
  v.parse(jobFileSchema, {
    job: {
      id: newId(),
      customer: 'Example Market',
      address: '1 Example Street',
      technician: 'Technician 1',
      recordingMethod: 'nvr',
      mainKbps: 4096,
      subKbps: 512,
      headroomPct: 20,
      remoteViewers: 1,
      createdAt: '2027-01-06T09:00:00+03:00',
      ...job,
    },
    points: Array.from({length: points}, (_, index) => ({
      id: `point-${index + 1}`,
      name: `Position ${index + 1}`,
      order: index + 1,
    })),
    ...parts,
  });
