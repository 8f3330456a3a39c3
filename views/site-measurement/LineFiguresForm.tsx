import type {FC} from 'react';
import * as yup from 'yup';
import {AppText} from '../../components/AppText';
import {TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {useRules} from '../../components/forms/rules';
import {fieldText, useForm} from '../../components/forms/useForm';
import {Notice} from '../../components/Notice';
import {newId} from '../../domain/ids';
import {latest} from '../../domain/jobFacts';
import {timestamp} from '../../domain/time';
import {useApp} from '../../helpers/app';
import {shownMoment, useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useAppDispatch} from '../../store/hooks';
import {useJobFile} from '../../store/jobs';
import {saveSiteReading} from '../../store/readings';
import {messages} from './messages';

const figures = [
  'upMbps',
  'downMbps',
  'latencyMs',
  'jitterMs',
  'lossPct',
] as const;
const mostMbps = 10000;
const mostMs = 10000;

export const LineFiguresForm: FC<{jobId: string}> = ({jobId}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {clock} = useApp().platform;
  const rules = useRules();
  const last = latest(useJobFile(jobId).siteReadings);
  const typed = last?.enteredByHand ? last : undefined;
  const form = useForm({
    initialValues: {
      ...Object.fromEntries(
        figures.map(name => [name, fieldText(typed?.[name])]),
      ),
      isp: typed?.isp ?? '',
    },
    schema: yup.object({
      upMbps: rules.decimal(0.01, mostMbps).required(rules.required),
      downMbps: rules.decimal(0.01, mostMbps),
      latencyMs: rules.decimal(0, mostMs),
      jitterMs: rules.decimal(0, mostMs),
      lossPct: rules.decimal(0, 100),
      isp: rules.text(),
    }),
    async onSubmit({isp, ...values}) {
      await dispatch(
        saveSiteReading(jobId, {
          ...values,
          id: newId(),
          isp: isp || undefined,
          enteredByHand: true,
          at: timestamp(clock.now()),
        }),
      );
      await navigation.back();
    },
  });
  return (
    <FormScreen title={t(messages['form.title'])} form={form}>
      <AppText>{t(messages['form.intro'])}</AppText>
      {last && !typed && (
        <Notice
          tone="warning"
          text={t(messages['form.replaces'], {at: shownMoment(last.at)})}
        />
      )}
      {figures.map(name => (
        <TextField
          key={name}
          name={name}
          content="decimal"
          required={name === 'upMbps'}
          label={t(messages[`form.${name}`])}
        />
      ))}
      <TextField name="isp" content="name" label={t(messages.isp)} />
    </FormScreen>
  );
};
