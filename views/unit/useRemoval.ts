import {useDialogs} from '../../components/dialogs';
import {common} from '../../components/messages';
import type {JobFile} from '../../domain/job';
import {useTranslate} from '../../helpers/locale';
import {useHandoverEdit} from './useHandoverEdit';

interface Question {
  title: string;
  text?: string;
  /** "Delete" unless given. */
  confirm?: string;
}

/** Takes something out of the job, after asking. */
export const useRemoval = (jobId: string) => {
  const t = useTranslate();
  const {confirm} = useDialogs();
  const edit = useHandoverEdit(jobId);
  return async (question: Question, remove: (draft: JobFile) => void) => {
    if (
      await confirm({confirm: t(common.delete), destructive: true, ...question})
    ) {
      await edit(remove);
    }
  };
};
