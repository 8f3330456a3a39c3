import {useState} from 'react';
import type {FC} from 'react';
import * as yup from 'yup';
import {AppText} from '../../components/AppText';
import {DateField} from '../../components/forms/DateField';
import {TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {useRules} from '../../components/forms/rules';
import {useForm} from '../../components/forms/useForm';
import {upsert} from '../../domain/handover/upsert';
import {newId} from '../../domain/ids';
import {limits} from '../../domain/limits';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useAppDispatch} from '../../store/hooks';
import {editJob, useJobFile} from '../../store/jobs';
import {acceptanceMessages} from './messages';

interface DefectFormProps {
  jobId: string;
  pointId?: string;
  defectId?: string;
}

export const DefectForm: FC<DefectFormProps> = ({jobId, pointId, defectId}) => {
  const t = useTranslate();
  const rules = useRules();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {acceptance, points} = useJobFile(jobId);
  const [id] = useState(defectId ?? newId);
  const before = acceptance.defects.find(defect => defect.id === id);
  const position = points.find(point => point.id === pointId)?.name;

  const form = useForm({
    initialValues: {
      description: before?.description ?? '',
      dueDate: before?.dueDate ?? '',
    },
    schema: yup.object({
      description: rules.text(limits.noteLength).required(rules.required),
      dueDate: yup.string(),
    }),
    onSubmit: async ({description, dueDate}) => {
      const defect = {id, pointId, description, dueDate: dueDate || undefined};
      await dispatch(
        editJob(jobId, draft => upsert(draft.acceptance.defects, defect)),
      );
      await navigation.back();
    },
  });

  return (
    <FormScreen title={t(acceptanceMessages['defect.title'])} form={form}>
      <AppText colour="muted">
        {position === undefined
          ? t(acceptanceMessages['defect.general'])
          : t(acceptanceMessages['defect.position'], {position})}
      </AppText>
      <TextField
        required
        name="description"
        content="notes"
        label={t(acceptanceMessages['defect.description'])}
      />
      <DateField
        label={t(acceptanceMessages['defect.dueDate'])}
        value={form.values.dueDate || undefined}
        onChange={(day = '') => form.setFieldValue('dueDate', day)}
      />
    </FormScreen>
  );
};
