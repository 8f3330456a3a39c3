import type {Files} from '../../platform/files';
import {tidyUp} from '../tidyUp';
import {createJobIndex} from './jobIndex';

export const createJobStorage = (files: Files) => {
  let last: Promise<unknown> = Promise.resolve();
  return {
    index: createJobIndex(files),
    /** Runs `work` once all that was asked before has ended, so that no two overlap. */
    inTurn<Result>(work: () => Promise<Result>) {
      const result = last.then(work);
      last = tidyUp(result);
      return result;
    },
  };
};

export type JobStorage = ReturnType<typeof createJobStorage>;
