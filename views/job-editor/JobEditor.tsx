import {useState} from 'react';
import type {FC} from 'react';
import * as yup from 'yup';
import {ChoiceField, TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {useRules} from '../../components/forms/rules';
import type {Rules} from '../../components/forms/rules';
import {useForm} from '../../components/forms/useForm';
import {Block} from '../../components/layout';
import {newId} from '../../domain/ids';
import {emptyJobFile, recordingMethods} from '../../domain/job';
import type {Job} from '../../domain/job';
import {timestamp} from '../../domain/time';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import type {Translate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {addJob, editJob} from '../../store/jobs';
import {selectLastTechnician} from '../../store/jobsSlice';
import {identifierRule, modelRule} from '../unit/fieldRules';
import {bitrateRules} from './bitrateRules';
import {messages} from './messages';

const jobRules = (rules: Rules, t: Translate) => {
  const {text, whole, required} = rules;
  const {mainKbps, subKbps} = bitrateRules(rules);
  return yup.object({
    customer: text().required(required),
    address: text(),
    phone: identifierRule(rules),
    technician: text(),
    recordingMethod: yup.string().oneOf(recordingMethods).required(),
    cameraModel: modelRule(t, rules),
    mainKbps: mainKbps.required(required),
    subKbps: subKbps.required(required),
    headroomPct: whole(0, 200).required(required),
    remoteViewers: whole(0, 100).required(required),
  });
};

const fieldsOf = (job: Partial<Job>) => ({
  customer: job.customer ?? '',
  address: job.address ?? '',
  phone: job.phone ?? '',
  technician: job.technician ?? '',
  recordingMethod: job.recordingMethod ?? 'nvr',
  cameraModel: job.cameraModel ?? '',
  mainKbps: String(job.mainKbps ?? 4096),
  subKbps: String(job.subKbps ?? 512),
  headroomPct: String(job.headroomPct ?? 20),
  remoteViewers: String(job.remoteViewers ?? 1),
});

interface JobEditorProps {
  /** The job to change; a new one is made without it. */
  job?: Job;
  onCreated?(jobId: string): void;
}

export const JobEditor: FC<JobEditorProps> = ({job, onCreated}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {clock} = useApp().platform;
  const technician = useAppSelector(selectLastTechnician);
  const [id] = useState(() => job?.id ?? newId());

  const form = useForm({
    initialValues: fieldsOf(job ?? {technician}),
    schema: jobRules(useRules(), t),
    async onSubmit(values) {
      const createdAt = timestamp(clock.now());
      await dispatch(
        job
          ? editJob(id, draft => Object.assign(draft.job, values))
          : addJob(emptyJobFile({...values, id, createdAt})),
      );
      await navigation.back();
      onCreated?.(id);
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(job ? messages['title.edit'] : messages['title.new'])}>
      <Block>
        <TextField
          required
          name="customer"
          content="name"
          label={t(messages.customer)}
        />
        <TextField name="address" content="name" label={t(messages.address)} />
        <TextField name="phone" content="phone" label={t(messages.phone)} />
        <TextField
          name="technician"
          content="name"
          label={t(messages.technician)}
        />
      </Block>
      <Block header={t(messages.system)}>
        <ChoiceField
          name="recordingMethod"
          label={t(messages.recordingMethod)}
          options={recordingMethods}
          nameOf={method => t(messages[`method.${method}`])}
        />
        <TextField
          name="cameraModel"
          content="code"
          label={t(messages.cameraModel)}
          hint={t(messages['cameraModel.hint'])}
        />
      </Block>
      <Block header={t(messages.profile)}>
        {(['mainKbps', 'subKbps'] as const).map(name => (
          <TextField
            key={name}
            required
            name={name}
            content="whole"
            label={t(messages[`profile.${name}`])}
          />
        ))}
        {(['headroomPct', 'remoteViewers'] as const).map(name => (
          <TextField
            key={name}
            required
            name={name}
            content="whole"
            label={t(messages[`profile.${name}`])}
            hint={t(messages[`${name}.hint`])}
          />
        ))}
      </Block>
    </FormScreen>
  );
};
