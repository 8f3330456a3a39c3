import {useDialogs} from '../../components/dialogs';
import {common} from '../../components/messages';
import type {JobFile} from '../../domain/job';
import {leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import {useAppDispatch} from '../../store/hooks';
import {deleteJob, peekJob} from '../../store/jobs';
import {messages} from './messages';

/** Asks first, naming the signed records that would go with the job. */
export const useDeleteJob = () => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const {confirm, tell} = useDialogs();

  const signedRecords = ({records}: JobFile) => {
    const lines = records
      .filter(record => record.signed)
      .map(({reportId, sharedAt}) =>
        sharedAt
          ? leftToRight(reportId)
          : t(messages['delete.neverShared'], {reportId}),
      );
    return lines.length > 0
      ? [t(messages['delete.signed']), ...lines].join('\n')
      : '';
  };

  return async (jobId: string, customer: string) => {
    const warning = await dispatch(peekJob(jobId)).then(signedRecords, () =>
      t(messages['delete.unknown']),
    );
    const confirmed = await confirm({
      title: t(messages['delete.title'], {customer}),
      text: `${t(messages['delete.text'])}\n\n${warning}`.trim(),
      confirm: t(common.delete),
      destructive: true,
    });
    if (confirmed) {
      await dispatch(deleteJob(jobId)).catch(() =>
        tell({
          title: t(messages['delete.failed.title']),
          text: t(messages['delete.failed.text']),
        }),
      );
    }
  };
};
