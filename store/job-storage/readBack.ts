import * as v from 'valibot';
import {jobFileSchema} from '../../domain/job';
import type {JobFile} from '../../domain/job';
import {limits} from '../../domain/limits';

const throughJson = (value: unknown): unknown =>
  value === undefined ? undefined : JSON.parse(JSON.stringify(value));

/**
 * The job as a later launch would read it; throws if it could not. Whatever it
 * shares with `before` was checked already, so an edit costs only what it changed.
 */
export const readBack = (file: JobFile, before?: JobFile): JobFile => {
  if (
    file.points.length > limits.pointsPerJob ||
    file.photos.length > limits.photosPerJob
  ) {
    throw new RangeError(
      `A job holds ${limits.pointsPerJob} positions and ${limits.photosPerJob} photos at most.`,
    );
  }
  const checked = (key: keyof JobFile): unknown => {
    const [part, earlier] = [file[key], before?.[key]];
    const parse = (value: unknown) =>
      v.parse(jobFileSchema.entries[key], throughJson(value));
    if (before && part === earlier) {
      return part;
    }
    if (!Array.isArray(part) || !Array.isArray(earlier)) {
      return parse(part);
    }
    const known = new Set<unknown>(earlier);
    const fresh = parse(part.filter(item => !known.has(item))) as unknown[];
    let next = 0;
    return part.map(item => (known.has(item) ? item : fresh[next++]));
  };
  const keys = Object.keys(jobFileSchema.entries) as (keyof JobFile)[];
  return Object.fromEntries(
    keys
      .map(key => [key, checked(key)])
      .filter(([, part]) => part !== undefined),
  );
};
