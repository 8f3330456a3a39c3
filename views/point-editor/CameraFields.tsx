import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {TextField, ToggleField} from '../../components/forms/fields';
import {Block} from '../../components/layout';
import type {Job} from '../../domain/job';
import {useTranslate} from '../../helpers/locale';
import {messages as jobMessages} from '../job-editor/messages';
import {messages} from './messages';
import type {PointFields} from './pointFields';

export const CameraFields: FC<{job: Job}> = ({job}) => {
  const t = useTranslate();
  const {cameraOverride, mainKbps, subKbps} =
    useFormikContext<PointFields>().values;
  // A bitrate that still counts is never hidden.
  const overridden = cameraOverride + mainKbps + subKbps !== '';
  return (
    <Block header={t(messages.camera)}>
      <TextField
        name="cameraOverride"
        content="code"
        label={t(messages.override)}
        hint={t(messages['override.hint'])}
        placeholder={job.cameraModel}
      />
      {overridden &&
        (['mainKbps', 'subKbps'] as const).map(name => (
          <TextField
            key={name}
            name={name}
            content="whole"
            label={t(jobMessages[`profile.${name}`])}
            hint={t(messages['bitrate.hint'])}
            placeholder={String(job[name])}
          />
        ))}
      <ToggleField
        name="cabled"
        label={t(messages.cabled)}
        hint={t(messages['cabled.hint'])}
      />
    </Block>
  );
};
