import {useState} from 'react';
import type {FC} from 'react';
import * as yup from 'yup';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/dialogs';
import {ChoiceField, TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {useRules} from '../../components/forms/rules';
import {useForm} from '../../components/forms/useForm';
import {Inline} from '../../components/layout';
import {isNetworked} from '../../domain/handover/networkCheck';
import {retyped, unitOfDevice, unitOfLabel} from '../../domain/handover/unit';
import type {Unit} from '../../domain/handover/unit';
import {upsert} from '../../domain/handover/upsert';
import {warningsFor} from '../../domain/handover/warnings';
import {newId} from '../../domain/ids';
import {equipmentKinds} from '../../domain/job';
import {limits} from '../../domain/limits';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {lookUpUnit} from '../../store/handover';
import {useAppDispatch} from '../../store/hooks';
import {editJob, useJobFile} from '../../store/jobs';
import {unitMessages} from '../unit/messages';
import {NetworkResult} from '../unit/NetworkResult';
import {UnitFields} from '../unit/UnitFields';
import {typedUnit, unitFieldRules, unitValues} from '../unit/unitForm';
import {cautionsFor, unitSummary} from '../unit/unitWords';
import {equipmentMessages} from './messages';

export const EquipmentForm: FC<{jobId: string; equipmentId?: string}> = ({
  jobId,
  equipmentId,
}) => {
  const t = useTranslate();
  const rules = useRules();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {confirm} = useDialogs();
  const file = useJobFile(jobId);
  const [id] = useState(equipmentId ?? newId);
  const before = file.equipment.find(item => item.id === id);
  // The unit that the fields were last filled from.
  const [known, setKnown] = useState<Unit>(before ?? {});

  const form = useForm({
    initialValues: {
      kind: before?.kind ?? 'recorder',
      ...unitValues(before),
      notes: before?.notes ?? '',
    },
    schema: yup.object({
      kind: yup.string().oneOf(equipmentKinds).required(),
      ...unitFieldRules(t, rules, {known, modelIsEnough: true}),
      notes: rules.text(limits.noteLength),
    }),
    onSubmit: async ({kind, notes, ...values}) => {
      const typed = typedUnit(values, known);
      const {unit, device} = dispatch(lookUpUnit(retyped(known, typed.unit)));
      const cautions = cautionsFor(
        t,
        file.points,
        warningsFor(file, unit, {device, ownId: id}),
        typed.doubt,
      );
      const agreed =
        cautions.length === 0 ||
        (await confirm({
          title: t(equipmentMessages.question),
          text: [...cautions, unitSummary(unit)].join('\n\n'),
          confirm: t(equipmentMessages.saveAnyway),
        }));
      if (agreed) {
        const item = {...unit, id, kind, notes: notes || undefined};
        if (!isNetworked(item)) {
          delete item.networkCheck;
        }
        await dispatch(editJob(jobId, draft => upsert(draft.equipment, item)));
        await navigation.back();
      }
    },
  });

  const fillFrom = (unit: Unit) => {
    setKnown(unit);
    void form.setValues(values => ({...values, ...unitValues(unit)}), false);
    form.setErrors({});
  };

  return (
    <FormScreen title={t(equipmentMessages.form)} form={form}>
      <ChoiceField
        name="kind"
        label={t(equipmentMessages.kind)}
        options={equipmentKinds}
        nameOf={kind => t(unitMessages[`kind.${kind}`])}
      />
      <Inline>
        <Button
          grow
          icon="scan"
          label={t(unitMessages.scanLabel)}
          onPress={() =>
            navigation.push('LabelScanner', {
              onRead: label =>
                fillFrom(dispatch(lookUpUnit(unitOfLabel(label))).unit),
            })
          }
        />
        <Button
          grow
          icon="wifi"
          label={t(unitMessages.fromNetwork)}
          onPress={() =>
            navigation.push('DevicePicker', {
              jobId,
              onPick: device => fillFrom(unitOfDevice(device)),
            })
          }
        />
      </Inline>
      {known.networkCheck && (
        <NetworkResult
          check={known.networkCheck}
          onAdopt={change => {
            setKnown({...known, ...change});
            void form.setFieldValue('ip', change.deviceIp ?? '');
          }}
        />
      )}
      <UnitFields />
      <TextField
        name="notes"
        content="notes"
        label={t(equipmentMessages.notes)}
      />
    </FormScreen>
  );
};
