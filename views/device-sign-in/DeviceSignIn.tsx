import {useRef, useState} from 'react';
import type {FC} from 'react';
import {Keyboard} from 'react-native';
import * as yup from 'yup';
import {AppText} from '../../components/AppText';
import {useDialogs} from '../../components/dialogs';
import {FormScreen} from '../../components/forms/FormScreen';
import {useRules} from '../../components/forms/rules';
import {useForm} from '../../components/forms/useForm';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useRunningWork} from '../../components/useRunningWork';
import {Waiting} from '../../components/Waiting';
import type {ReadFailure} from '../../devices/identity/readDetails';
import type {Device} from '../../domain/device';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import type {Login} from '../../platform/keychain';
import {signInToDevice} from '../../store/deviceSignIn';
import {useAppDispatch} from '../../store/hooks';
import {useListedDevice} from '../device-detail/useListedDevice';
import {LoginFields, loginRules, usualLogin, useSavedLogin} from './login';
import {messages} from './messages';

const SignInForm: FC<{device: Device; saved?: Login}> = ({device, saved}) => {
  const t = useTranslate();
  const rules = useRules();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {tell} = useDialogs();
  const [failure, setFailure] = useState<ReadFailure>();
  const refused = useRef(new Set<string>());
  const {runAlone} = useRunningWork();

  const signIn = async (login: Login, signal: AbortSignal) => {
    const attempt = JSON.stringify([login.username, login.password]);
    if (refused.current.has(attempt)) {
      return setFailure('refused');
    }
    Keyboard.dismiss();
    setFailure(undefined);
    const outcome = await dispatch(signInToDevice(device, login, signal));
    if (outcome === 'refused') {
      refused.current.add(attempt);
    }
    if (outcome === 'readButNotSaved') {
      await tell({
        title: t(messages['notSaved.title']),
        text: t(messages['notSaved.text']),
      });
    } else if (outcome !== 'read') {
      return setFailure(outcome);
    }
    await navigation.back();
  };

  const form = useForm({
    initialValues: saved ?? usualLogin,
    schema: yup.object(loginRules(rules)),
    // Two submits may both pass validation before the form shows as busy.
    onSubmit: login => runAlone(signal => signIn(login, signal)),
  });
  const filledIn = saved && form.values.password === saved.password && !failure;
  return (
    <FormScreen
      title={t(messages.title)}
      submitLabel={t(messages.submit)}
      form={form}>
      {form.isSubmitting ? (
        <Waiting label={t(messages.waiting)} />
      ) : failure ? (
        <Notice tone="error" text={t(messages[`failure.${failure}`])} />
      ) : null}
      <AppText>{t(messages.intro, {ip: device.ip})}</AppText>
      <LoginFields
        hint={filledIn ? t(messages.saved) : undefined}
        autoFocus={!saved}
        onSubmitEditing={() => form.isSubmitting || form.submitForm()}
      />
    </FormScreen>
  );
};

export const DeviceSignIn: FC<{device: Device}> = ({device: opened}) => {
  const t = useTranslate();
  // A running scan may yet find a second device on this address.
  const {device} = useListedDevice(opened);
  const keychain = useSavedLogin(opened);
  return keychain ? (
    <SignInForm device={device} saved={keychain.saved} />
  ) : (
    <Screen title={t(messages.title)} />
  );
};
