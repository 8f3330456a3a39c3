import {useCallback, useRef, useState} from 'react';
import {useRunningWork} from '../../components/useRunningWork';
import type {Work} from '../../reports';
import {tidyUp} from '../../store/tidyUp';

/** Runs one long report step at a time, with progress, and stops it on leaving. */
export const useReportWork = () => {
  const [progress, setProgress] = useState<number>();
  const [error, setError] = useState<unknown>();
  const running = useRunningWork();
  const ended = useRef<Promise<unknown>>(Promise.resolve());

  /** Resolves to undefined if the step failed or was stopped. */
  const run = useCallback(
    async <Result>(step: (work: Required<Work>) => Promise<Result>) => {
      const {signal} = running.replace();
      setError(undefined);
      setProgress(0);
      // A stopped step may still be writing a file that this one needs.
      const result = ended.current.then(() =>
        step({
          signal,
          onProgress: fraction => signal.aborted || setProgress(fraction),
        }),
      );
      const own = (ended.current = tidyUp(result));
      try {
        return await result;
      } catch (thrown) {
        if (!signal.aborted) {
          setError(thrown);
        }
      } finally {
        if (ended.current === own) {
          setProgress(undefined);
        }
      }
    },
    [running],
  );

  return {run, cancel: running.abort, progress, error};
};
