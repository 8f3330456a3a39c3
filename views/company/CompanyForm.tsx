import {useEffect} from 'react';
import type {FC} from 'react';
import {Image, StyleSheet} from 'react-native';
import * as yup from 'yup';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {Labelled} from '../../components/forms/Labelled';
import {useRules} from '../../components/forms/rules';
import {useForm} from '../../components/forms/useForm';
import {Block, Inline} from '../../components/layout';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {
  importLogo,
  logoPath,
  removeUnusedLogos,
  saveCompany,
} from '../../store/company';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {StorageNotice} from '../storage-notice/StorageNotice';
import {identifierRule} from '../unit/fieldRules';
import {messages} from './messages';

export const CompanyForm: FC = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {files} = useApp().platform;
  const rules = useRules();
  const company = useAppSelector(state => state.settings.company);
  useEffect(() => () => void dispatch(removeUnusedLogos()), [dispatch]);

  const form = useForm({
    initialValues: {...company, logoUri: company.logoUri ?? ''},
    schema: yup.object({
      name: rules.text(),
      address: rules.text(),
      phone: identifierRule(rules),
      // Loose, because an address may be in any script.
      email: identifierRule(rules).matches(/\S@\S/, {
        excludeEmptyString: true,
        message: t(messages['email.wrong'], {example: 'office@example.com'}),
      }),
      logoUri: yup.string(),
    }),
    async onSubmit({logoUri, ...details}) {
      await dispatch(saveCompany({...details, logoUri: logoUri || undefined}));
      await navigation.back();
    },
  });

  const {logoUri} = form.values;
  const setLogo = (uri: string) => void form.setFieldValue('logoUri', uri);
  const choose = () =>
    navigation.push('LibraryPicker', {
      onPick: uri => dispatch(importLogo(uri)).then(setLogo),
    });

  return (
    <FormScreen form={form} title={t(messages.title)}>
      <StorageNotice />
      <Block>
        <AppText>{t(messages.intro)}</AppText>
        <TextField name="name" content="name" label={t(messages.name)} />
        <TextField name="address" content="notes" label={t(messages.address)} />
        <TextField name="phone" content="phone" label={t(messages.phone)} />
        <TextField name="email" content="email" label={t(messages.email)} />
        <Labelled label={t(messages.logo)}>
          {logoUri !== '' && (
            <Image
              source={{uri: files.uriOf(logoPath(files, logoUri))}}
              resizeMode="contain"
              aria-label={t(messages.logo)}
              style={styles.logo}
            />
          )}
          <Inline>
            <Button
              grow
              icon="picture"
              label={t(messages['logo.choose'])}
              onPress={choose}
            />
            {logoUri !== '' && (
              <Button
                grow
                kind="danger"
                label={t(messages['logo.remove'])}
                onPress={() => setLogo('')}
              />
            )}
          </Inline>
        </Labelled>
      </Block>
    </FormScreen>
  );
};

const styles = StyleSheet.create({logo: {width: '100%', height: 120}});
