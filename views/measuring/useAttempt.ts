import {useCallback, useState} from 'react';
import {useRunningWork} from '../../components/useRunningWork';
import {useApp} from '../../helpers/app';
import {measuringFault} from '../../services/measuring/fault';
import type {MeasuringFault} from '../../services/measuring/fault';

type Attempt<Result, Progress> =
  | {status: 'idle'}
  | {status: 'running'; progress?: Progress}
  | {status: 'failed'; fault: MeasuringFault}
  | {status: 'done'; result: Result};

export interface AttemptTools<Progress> {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
}

/** Drawing shares a thread with the probes' timer, so progress is drawn sparingly. */
const redrawMs = 250;

/** One piece of network work at a time. It ends when the screen or the app is left. */
export const useAttempt = <Result, Progress = never>() => {
  const {system, clock} = useApp().platform;
  const [attempt, setAttempt] = useState<Attempt<Result, Progress>>({
    status: 'idle',
  });
  const running = useRunningWork();

  const reset = useCallback(() => {
    running.abort();
    setAttempt({status: 'idle'});
  }, [running]);

  /** Resolves to the result, or to undefined if the work failed or was ended. */
  const start = useCallback(
    async (work: (tools: AttemptTools<Progress>) => Promise<Result>) => {
      const controller = running.replace();
      const {signal} = controller;
      const show = (next: Attempt<Result, Progress>) =>
        signal.aborted || setAttempt(next);
      let drawnAt = -Infinity;
      const onProgress = (progress: Progress) => {
        if (clock.monotonicMs() - drawnAt >= redrawMs) {
          drawnAt = clock.monotonicMs();
          show({status: 'running', progress});
        }
      };
      const unsubscribe = system.onBackground(() => {
        show({status: 'failed', fault: 'backgrounded'});
        controller.abort();
      });
      show({status: 'running'});
      try {
        const result = await work({signal, onProgress});
        show({status: 'done', result});
        return signal.aborted ? undefined : result;
      } catch (error) {
        show({status: 'failed', fault: measuringFault(error)});
        return undefined;
      } finally {
        unsubscribe();
        controller.abort();
      }
    },
    [running, system, clock],
  );

  return {attempt, start, reset};
};
