import {useCallback, useEffect, useRef, useState} from 'react';
import type {Work} from '../../reports';
import {tidyUp} from '../../store/tidyUp';

/** Runs one long report step at a time, with progress, and stops it on leaving. */
export const useReportWork = () => {
  const [progress, setProgress] = useState<number>();
  const [error, setError] = useState<unknown>();
  const running = useRef<AbortController>(undefined);
  const ended = useRef<Promise<unknown>>(Promise.resolve());
  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  /** Resolves to undefined if the step failed or was stopped. */
  const run = useCallback(
    async <Result>(step: (work: Required<Work>) => Promise<Result>) => {
      running.current?.abort();
      const own = (running.current = new AbortController());
      const {signal} = own;
      setError(undefined);
      setProgress(0);
      // A stopped step may still be writing a file that this one needs.
      const result = ended.current.then(() =>
        step({
          signal,
          onProgress: fraction => signal.aborted || setProgress(fraction),
        }),
      );
      ended.current = tidyUp(result);
      try {
        return await result;
      } catch (thrown) {
        if (!signal.aborted) {
          setError(thrown);
        }
      } finally {
        if (running.current === own) {
          setProgress(undefined);
        }
      }
    },
    [],
  );

  return {run, cancel, progress, error};
};
