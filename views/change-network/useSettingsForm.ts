import {useEffect, useState} from 'react';
import * as yup from 'yup';
import {useRules} from '../../components/forms/rules';
import {fieldText, useForm} from '../../components/forms/useForm';
import type {ChangeRequest} from '../../devices/readdress/changeNetwork';
import {speaksDahua} from '../../devices/readdress/reach';
import {settingProblems, wantedSettings} from '../../domain/networkChange';
import type {SettingName, Surroundings} from '../../domain/networkChange';
import {cleanTyped} from '../../domain/typed';
import {useTranslate} from '../../helpers/locale';
import type {Login} from '../../platform/keychain';
import {loginRules, usualLogin} from '../device-sign-in/login';
import {messages} from './messages';

/** `holdLogin` makes the form refuse the login that it holds, until that is edited. */
export const useSettingsForm = (
  surroundings: Surroundings,
  saved: Login | undefined,
  onValid: (request: ChangeRequest) => void,
) => {
  const t = useTranslate();
  const rules = useRules();
  const {ip, whole, required} = rules;
  const login = loginRules(rules);
  const {device} = surroundings;
  const [held, setHeld] = useState<Login>();

  const fitsTheRest: yup.TestFunction = (_, {path, parent, createError}) => {
    const problem = settingProblems(parent, surroundings)[path as SettingName];
    return (
      !problem ||
      createError({
        message: t(messages[`problem.${problem}`], {example: '255.255.255.0'}),
      })
    );
  };
  const address = ip().required(required).test(fitsTheRest);
  const port = whole(1, 65535).test(fitsTheRest);
  const password = login.password.test(
    'notHeld',
    t(messages['password.refused']),
    (typed, {parent}) =>
      !held ||
      typed !== held.password ||
      parent.username !== cleanTyped(held.username),
  );

  const form = useForm({
    initialValues: {
      ip: device.ip,
      mask: device.mask ?? '',
      gateway: device.gateway ?? '',
      httpPort: fieldText(device.httpPort),
      tcpPort: fieldText(device.tcpPort),
      ...(saved ?? usualLogin),
    },
    schema: yup.object({
      ip: address,
      mask: address,
      gateway: address,
      httpPort: port,
      tcpPort: port,
      username: login.username,
      // Xiongmai's devices come with an empty one.
      password: speaksDahua(device) ? password.required(required) : password,
    }),
    onSubmit: values =>
      onValid({
        device,
        wanted: wantedSettings(device, values),
        login: {username: values.username, password: values.password},
      }),
  });

  const {values} = form;
  useEffect(() => setHeld(undefined), [values.username, values.password]);
  return {
    form,
    holdLogin: () =>
      setHeld({username: values.username, password: values.password}),
  };
};
