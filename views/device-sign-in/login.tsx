/** What the two forms that ask for a device's login share. */
import {useEffect, useState} from 'react';
import type {ComponentProps, FC} from 'react';
import * as yup from 'yup';
import {TextField} from '../../components/forms/fields';
import type {Rules} from '../../components/forms/rules';
import type {Device} from '../../domain/device';
import {cleanTyped} from '../../domain/typed';
import {useTranslate} from '../../helpers/locale';
import type {Login} from '../../platform/keychain';
import {savedLogin} from '../../store/deviceLogins';
import {useAppDispatch} from '../../store/hooks';
import {messages} from './messages';

export const usualLogin: Login = {username: 'admin', password: ''};

export const loginRules = ({text, required}: Rules) => ({
  username: text().transform(cleanTyped).required(required),
  // Some makes ship with an empty one, and a space may be part of it.
  password: yup.string().default(''),
});

/** Undefined until the keychain has answered. */
export const useSavedLogin = (device: Device) => {
  const dispatch = useAppDispatch();
  const [keychain, setKeychain] = useState<{saved?: Login}>();
  useEffect(() => {
    void dispatch(savedLogin(device)).then(saved => setKeychain({saved}));
  }, [dispatch, device]);
  return keychain;
};

/** The props go to the password's field. */
export const LoginFields: FC<
  Omit<ComponentProps<typeof TextField>, 'name' | 'label'>
> = password => {
  const t = useTranslate();
  return (
    <>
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
        {...password}
      />
    </>
  );
};
