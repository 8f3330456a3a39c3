import {useCallback, useEffect, useState} from 'react';
import type {FC} from 'react';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/dialogs';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Waiting} from '../../components/Waiting';
import {useTranslate} from '../../helpers/locale';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {loadJob, restoreEarlierCopy} from '../../store/jobs';
import {messages} from './messages';
import {OpenJob} from './OpenJob';

/** Opens the job for every screen under it, or says why it cannot. */
export const JobOverview: FC<{jobId: string}> = ({jobId}) => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const {tell} = useDialogs();
  const file = useAppSelector(state => state.jobs.open[jobId]);
  const problem = useAppSelector(state => state.jobs.entries[jobId]?.problem);
  const [busy, setBusy] = useState(true);

  const wait = useCallback((work: Promise<void>) => {
    setBusy(true);
    return work.finally(() => setBusy(false));
  }, []);
  const load = useCallback(
    () => void wait(dispatch(loadJob(jobId))),
    [wait, dispatch, jobId],
  );
  useEffect(load, [load]);

  const restore = () =>
    wait(dispatch(restoreEarlierCopy(jobId))).catch(() =>
      tell({
        title: t(messages['restore.failed.title']),
        text: t(messages['restore.failed.text']),
      }),
    );

  return file ? (
    <OpenJob file={file} />
  ) : (
    <Screen title={t(messages.title)}>
      {busy || !problem ? (
        <Waiting label={t(messages.opening)} />
      ) : (
        <Notice
          tone="error"
          text={t(messages[`problem.${problem}`])}
          action={{label: t(common.retry), onPress: load}}
        />
      )}
      {!busy && problem === 'damaged' && (
        <Button kind="primary" label={t(messages.restore)} onPress={restore} />
      )}
    </Screen>
  );
};
