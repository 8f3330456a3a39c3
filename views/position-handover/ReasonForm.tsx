import type {FC} from 'react';
import * as yup from 'yup';
import {AppText} from '../../components/AppText';
import {TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {useRules} from '../../components/forms/rules';
import {useForm} from '../../components/forms/useForm';
import {pointIn, takeOut} from '../../domain/handover/positions';
import {limits} from '../../domain/limits';
import {timestamp} from '../../domain/time';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useAppDispatch} from '../../store/hooks';
import {editJob} from '../../store/jobs';
import {messages} from './messages';

interface ReasonFormProps {
  jobId: string;
  pointId: string;
  purpose: 'replace' | 'leaveOut';
}

export const ReasonForm: FC<ReasonFormProps> = ({jobId, pointId, purpose}) => {
  const t = useTranslate();
  const rules = useRules();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {clock} = useApp().platform;
  const form = useForm({
    initialValues: {reason: ''},
    schema: yup.object({
      reason: rules.text(limits.noteLength).required(rules.required),
    }),
    onSubmit: async ({reason}) => {
      await dispatch(
        editJob(jobId, draft => {
          if (purpose === 'replace') {
            takeOut(draft, pointId, reason, timestamp(clock.now()));
          } else {
            pointIn(draft, pointId).leftOutReason = reason;
          }
        }),
      );
      await navigation.back();
    },
  });
  return (
    <FormScreen title={t(messages[`${purpose}.title`])} form={form}>
      <AppText>{t(messages[`${purpose}.intro`])}</AppText>
      <TextField
        required
        autoFocus
        name="reason"
        content="notes"
        label={t(messages.reason)}
      />
    </FormScreen>
  );
};
