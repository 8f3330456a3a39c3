import {useState} from 'react';
import type {FC} from 'react';
import * as yup from 'yup';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Choices} from '../../components/forms/Choices';
import {ChoiceField, TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {Labelled} from '../../components/forms/Labelled';
import {useRules} from '../../components/forms/rules';
import type {Rules} from '../../components/forms/rules';
import {fieldText, useForm} from '../../components/forms/useForm';
import {common} from '../../components/messages';
import {newId} from '../../domain/ids';
import {leftToRight} from '../../domain/language';
import {motionTenths} from '../../domain/storage';
import {
  bitrateRange,
  codecName,
  codecs,
  fullFrameRate,
  maxChannels,
  motionLevels,
  resolutions,
  suggestedKbps,
  videoStandards,
} from '../../domain/storageGroups';
import type {CameraGroup} from '../../domain/storageGroups';
import {parseWhole} from '../../domain/typed';
import {useQuantity, useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {groupSaved} from '../../store/cameraGroups';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {messages} from './messages';
import {useDeleteGroup} from './useDeleteGroup';

const oneOf = <Option extends string>(options: readonly Option[]) =>
  yup.string().oneOf(options).required();

const schemaWith = ({text, whole, required}: Rules) =>
  yup.object({
    name: text().required(required),
    channels: whole(1, maxChannels).required(required),
    standard: oneOf(videoStandards),
    codec: oneOf(codecs),
    resolution: oneOf(resolutions),
    fps: whole(1, fullFrameRate.NTSC)
      .required(required)
      .when('standard', {
        is: 'PAL',
        then: () => whole(1, fullFrameRate.PAL).required(required),
      }),
    motion: oneOf(motionLevels),
    overrideKbps: whole(bitrateRange.min, bitrateRange.max),
  });

export const CameraGroupForm: FC<{group?: CameraGroup}> = ({group}) => {
  const t = useTranslate();
  const quantity = useQuantity();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const deleteGroup = useDeleteGroup();
  const count = useAppSelector(state => state.cameraGroups.groups.length);
  const [id] = useState(() => group?.id ?? newId());

  const form = useForm({
    initialValues: {
      name: group?.name ?? t(messages.defaultName, {number: count + 1}),
      channels: fieldText(group?.channels),
      standard: group?.standard ?? 'PAL',
      codec: group?.codec ?? 'H265',
      resolution: group?.resolution ?? '4MP',
      fps: fieldText(group?.fps ?? fullFrameRate.PAL),
      motion: group?.motion ?? 'high',
      overrideKbps: fieldText(group?.overrideKbps),
    },
    schema: schemaWith(useRules()),
    onSubmit: values => {
      dispatch(
        groupSaved({...values, id, suggestedKbps: suggestedKbps(values)}),
      );
      return navigation.back();
    },
  });

  const {values} = form;
  const fps = parseWhole(values.fps) ?? 0;
  const maxFps = fullFrameRate[values.standard];
  /** A group at its standard's full rate stays at the full rate. */
  const chooseStandard = (standard: CameraGroup['standard']) =>
    form.setValues({
      ...values,
      standard,
      fps: fps === maxFps ? fieldText(fullFrameRate[standard]) : values.fps,
    });

  return (
    <FormScreen
      title={t(group ? messages['form.edit'] : messages['form.new'])}
      form={form}>
      <TextField required name="name" label={t(messages.name)} />
      <TextField
        required
        name="channels"
        content="whole"
        label={t(messages.channels)}
      />
      <Choices
        label={t(messages.standard)}
        options={videoStandards}
        nameOf={String}
        value={values.standard}
        onChange={chooseStandard}
      />
      <ChoiceField
        name="codec"
        label={t(messages.codec)}
        hint={t(messages['codec.hint'])}
        options={codecs}
        nameOf={codec => leftToRight(codecName(codec))}
      />
      <ChoiceField
        name="resolution"
        label={t(messages.resolution)}
        options={resolutions}
        nameOf={String}
      />
      <TextField
        required
        name="fps"
        content="whole"
        label={t(messages.fps)}
        hint={t(messages['fps.hint'], {standard: values.standard, max: maxFps})}
      />
      <ChoiceField
        name="motion"
        label={t(messages.motion)}
        hint={t(messages['motion.hint'], {
          percent: 10 * motionTenths[values.motion],
        })}
        options={motionLevels}
        nameOf={level => t(messages[`motion.${level}`])}
      />
      <Labelled label={t(messages.suggested)} hint={t(messages.typical)}>
        <AppText kind="strong">
          {fps >= 1 && fps <= maxFps
            ? quantity(suggestedKbps({...values, fps}), 'kbps')
            : t(common.unknown)}
        </AppText>
      </Labelled>
      <TextField
        name="overrideKbps"
        content="whole"
        label={t(messages.override)}
        hint={t(messages['override.hint'])}
      />
      {group && (
        <Button
          kind="danger"
          icon="delete"
          label={t(messages['delete.button'])}
          onPress={async () => (await deleteGroup(group)) && navigation.back()}
        />
      )}
    </FormScreen>
  );
};
