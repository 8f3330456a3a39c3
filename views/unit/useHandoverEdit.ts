import {useDialogs} from '../../components/dialogs';
import type {JobFile} from '../../domain/job';
import {useAppDispatch} from '../../store/hooks';
import {editJob} from '../../store/jobs';

/** Saves a change made outside a form, and resolves to whether that worked. */
export const useHandoverEdit = (jobId: string) => {
  const dispatch = useAppDispatch();
  const {saving} = useDialogs();
  return (change: (draft: JobFile) => void) =>
    saving(() => dispatch(editJob(jobId, change)));
};
