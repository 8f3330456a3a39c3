import type {FC} from 'react';
import {ActivityIndicator} from 'react-native';
import {Block} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {obstacleTo} from '../../devices/readdress/reach';
import type {Device} from '../../domain/device';
import {useTranslate} from '../../helpers/locale';
import {useSavedLogin} from '../device-sign-in/login';
import {ChangeSteps} from './ChangeSteps';
import {messages} from './messages';
import {DeviceHeading, WebInterfaceButton} from './parts';
import {StopNotice} from './StopNotice';

export const ChangeNetwork: FC<{device: Device}> = ({device}) => {
  const t = useTranslate();
  const obstacle = obstacleTo(device);
  const keychain = useSavedLogin(device);

  if (keychain && !obstacle) {
    return <ChangeSteps device={device} saved={keychain.saved} />;
  }
  return (
    <Screen title={t(messages.title)}>
      {obstacle ? (
        <Block>
          <DeviceHeading device={device} />
          <StopNotice stop={{reason: obstacle}} ip={device.ip} />
          {obstacle !== 'outOfReach' && <WebInterfaceButton device={device} />}
        </Block>
      ) : (
        <ActivityIndicator />
      )}
    </Screen>
  );
};
