import {useEffect, useState} from 'react';

const createRunningWork = () => {
  let running: AbortController | undefined;
  let busy = false;
  const abort = () => running?.abort();
  const replace = () => {
    abort();
    return (running = new AbortController());
  };
  return {
    abort,
    /** Aborts the work before, and gives the controller of the next. */
    replace,
    /** Does nothing while an earlier call still runs, so that a double tap counts once. */
    async runAlone(work: (signal: AbortSignal) => Promise<void>) {
      if (!busy) {
        busy = true;
        await work(replace().signal).finally(() => (busy = false));
      }
    },
  };
};

/** A screen's one piece of running work, which is aborted when the screen closes. */
export const useRunningWork = () => {
  const [work] = useState(createRunningWork);
  useEffect(() => work.abort, [work]);
  return work;
};
