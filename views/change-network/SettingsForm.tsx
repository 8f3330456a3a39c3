import type {FC} from 'react';
import {TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {Block} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {speaksDahua} from '../../devices/readdress/reach';
import type {Device} from '../../domain/device';
import {useTranslate} from '../../helpers/locale';
import {LoginFields} from '../device-sign-in/login';
import {messages} from './messages';
import {DeviceHeading} from './parts';
import type {useSettingsForm} from './useSettingsForm';

interface SettingsFormProps {
  device: Device;
  form: ReturnType<typeof useSettingsForm>['form'];
}

export const SettingsForm: FC<SettingsFormProps> = ({device, form}) => {
  const t = useTranslate();
  return (
    <FormScreen
      title={t(messages.title)}
      submitLabel={t(messages.review)}
      form={form}>
      <Block>
        <DeviceHeading device={device} />
        {!speaksDahua(device) && <Notice text={t(messages.onlyXiongmai)} />}
        {(['ip', 'mask', 'gateway'] as const).map(name => (
          <TextField
            required
            key={name}
            name={name}
            content="decimal"
            label={t(messages[`setting.${name}`])}
            hint={name === 'ip' ? t(messages['ip.hint']) : undefined}
          />
        ))}
        {(['httpPort', 'tcpPort'] as const).map(name => (
          <TextField
            key={name}
            name={name}
            content="whole"
            label={t(messages[`setting.${name}`])}
            hint={device[name] ? undefined : t(messages['port.hint'])}
          />
        ))}
      </Block>
      <Block header={t(messages.login)}>
        <LoginFields
          required={speaksDahua(device)}
          hint={t(messages['password.hint'])}
        />
      </Block>
    </FormScreen>
  );
};
