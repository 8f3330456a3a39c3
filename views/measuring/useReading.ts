import {useState} from 'react';
import {useDialogs} from '../../components/dialogs';
import {useAppDispatch} from '../../store/hooks';
import {withoutScan} from '../../store/readings';
import {useAttempt} from './useAttempt';
import type {AttemptTools} from './useAttempt';

/** Takes a reading and saves it. One that could not be saved is kept for another try. */
export const useReading = <Reading, Progress>(
  take: (tools: AttemptTools<Progress>) => Promise<Reading>,
  store: (reading: Reading) => Promise<void>,
) => {
  const dispatch = useAppDispatch();
  const {saving} = useDialogs();
  const {attempt, start, reset} = useAttempt<Reading, Progress>();
  const [outcome, setOutcome] = useState<{of: Reading; saved: boolean}>();

  const save = async (reading: Reading) =>
    setOutcome({of: reading, saved: await saving(() => store(reading))});
  const measure = async () => {
    const reading = await start(({signal: cancel, onProgress}) =>
      dispatch(withoutScan(signal => take({signal, onProgress}), cancel)),
    );
    if (reading) {
      await save(reading);
    }
  };
  const known = attempt.status === 'done' && outcome?.of === attempt.result;
  return {
    attempt,
    measure,
    reset,
    save,
    saved: known ? outcome?.saved : undefined,
  };
};
