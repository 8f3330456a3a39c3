import {useEffect, useRef, useState} from 'react';
import type {FC} from 'react';
import {Keyboard} from 'react-native';
import * as yup from 'yup';
import {AppText} from '../../components/AppText';
import {useDialogs} from '../../components/dialogs';
import {TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {useRules} from '../../components/forms/rules';
import {useForm} from '../../components/forms/useForm';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Waiting} from '../../components/Waiting';
import type {ReadFailure} from '../../devices/identity/readDetails';
import type {Device} from '../../domain/device';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import type {Login} from '../../platform/keychain';
import {savedLogin, signInToDevice} from '../../store/deviceSignIn';
import {useAppDispatch} from '../../store/hooks';
import {useListedDevice} from '../device-detail/useListedDevice';
import {messages} from './messages';

const SignInForm: FC<{device: Device; saved?: Login}> = ({device, saved}) => {
  const t = useTranslate();
  const rules = useRules();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {tell} = useDialogs();
  const [failure, setFailure] = useState<ReadFailure>();
  const refused = useRef(new Set<string>());
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  const signIn = async (login: Login) => {
    const attempt = JSON.stringify([login.username, login.password]);
    if (refused.current.has(attempt)) {
      return setFailure('refused');
    }
    // Two submits may both pass validation before the form shows as busy.
    if (running.current) {
      return;
    }
    Keyboard.dismiss();
    setFailure(undefined);
    running.current = new AbortController();
    const outcome = await dispatch(
      signInToDevice(device, login, running.current.signal),
    );
    running.current = undefined;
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
    initialValues: saved ?? {username: 'admin', password: ''},
    schema: yup.object({
      username: rules.text().required(rules.required),
      // Some makes ship with an empty one, and a space may be part of it.
      password: yup.string().default(''),
    }),
    onSubmit: signIn,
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
      <TextField
        required
        name="username"
        content="plain"
        label={t(messages.username)}
      />
      <TextField
        name="password"
        content="password"
        label={t(messages.password)}
        hint={filledIn ? t(messages.saved) : undefined}
        autoFocus={!saved}
        onSubmitEditing={() => form.isSubmitting || form.submitForm()}
      />
    </FormScreen>
  );
};

export const DeviceSignIn: FC<{device: Device}> = ({device: opened}) => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  // A running scan may yet find a second device on this address.
  const {device} = useListedDevice(opened);
  const [keychain, setKeychain] = useState<{saved?: Login}>();
  useEffect(() => {
    void dispatch(savedLogin(opened)).then(saved => setKeychain({saved}));
  }, [dispatch, opened]);
  return keychain ? (
    <SignInForm device={device} saved={keychain.saved} />
  ) : (
    <Screen title={t(messages.title)} />
  );
};
