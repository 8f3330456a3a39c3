import {useDialogs} from '../../components/dialogs';
import {common} from '../../components/messages';
import type {JobFile} from '../../domain/job';
import {leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import {useAppDispatch} from '../../store/hooks';
import {deleteJob, peekJob} from '../../store/jobs';
import {messages as reportMessages} from '../reports/messages';
import {messages} from './messages';

/** Asks first, naming the issued records that would go with the job. */
export const useDeleteJob = () => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const {confirm, tell} = useDialogs();

  // All of them: one may be signed on paper, or by the technician alone.
  const issuedRecords = ({records}: JobFile) => {
    const lines = records.map(({reportId, signed, sharedAt}) =>
      [
        leftToRight(reportId),
        signed && t(reportMessages['issued.signed']),
        !sharedAt && t(messages['delete.onlyCopy']),
      ]
        .filter(Boolean)
        .join(' · '),
    );
    return lines.length > 0
      ? [t(messages['delete.issued']), ...lines].join('\n• ')
      : '';
  };

  return async (jobId: string, customer: string) => {
    const warning = await dispatch(peekJob(jobId)).then(issuedRecords, () =>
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
