import type {FC} from 'react';
import * as yup from 'yup';
import {AppText} from '../../components/AppText';
import {TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {useRules} from '../../components/forms/rules';
import {useForm} from '../../components/forms/useForm';
import {parseWebAddress} from '../../domain/webAddress';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {presetAddresses} from '../../services/presetAddresses';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {settingsChanged} from '../../store/settings';
import {messages} from './messages';

export const ServiceAddressForm: FC = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {speedTestAddress, warrantyAddress} = useAppSelector(
    state => state.settings,
  );
  const address = useRules().parsed(
    parseWebAddress,
    t(messages['services.notAddress'], {
      example: 'https://example.com/backend',
    }),
  );
  const form = useForm({
    initialValues: {speedTest: speedTestAddress, warranty: warrantyAddress},
    schema: yup.object({speedTest: address, warranty: address}),
    onSubmit: ({speedTest = '', warranty = ''}) => {
      dispatch(
        settingsChanged({
          speedTestAddress: speedTest,
          warrantyAddress: warranty,
        }),
      );
      return navigation.back();
    },
  });
  return (
    <FormScreen title={t(messages['services.title'])} form={form}>
      <AppText>{t(messages['services.intro'])}</AppText>
      {(['speedTest', 'warranty'] as const).map(service => (
        <TextField
          key={service}
          name={service}
          content="url"
          label={t(messages[`services.${service}`])}
          hint={t(messages[`services.${service}.hint`])}
          placeholder={presetAddresses[service]}
        />
      ))}
    </FormScreen>
  );
};
