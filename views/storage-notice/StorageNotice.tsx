import type {FC} from 'react';
import {useDialogs} from '../../components/dialogs';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {useTranslate} from '../../helpers/locale';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  retryPreferences,
  setPreferencesAside,
} from '../../store/preferencesSlice';
import {messages} from './messages';

/** Says so when the settings could not be read or written, and is otherwise nothing. */
export const StorageNotice: FC = () => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const {confirm, saving} = useDialogs();
  const problem = useAppSelector(state => state.preferences.problem);
  if (!problem) {
    return null;
  }

  const label = t(messages.afresh);
  const afresh = {
    label,
    async onPress() {
      if (
        await confirm({
          title: label,
          text: t(messages['afresh.text']),
          confirm: label,
          destructive: true,
        })
      ) {
        await saving(() => dispatch(setPreferencesAside()));
      }
    },
  };
  const retry = {
    label: t(common.retry),
    onPress: () => dispatch(retryPreferences()),
  };
  const actions = {
    slow: undefined,
    unreadable: retry,
    notSaved: retry,
    damaged: afresh,
    newer: afresh,
  };
  return (
    <Notice
      tone={problem === 'slow' ? 'warning' : 'error'}
      text={t(messages[`problem.${problem}`])}
      action={actions[problem]}
    />
  );
};
