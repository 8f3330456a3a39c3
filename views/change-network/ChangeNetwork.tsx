import {useEffect, useState} from 'react';
import type {FC} from 'react';
import {ActivityIndicator} from 'react-native';
import {Block} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {obstacleTo} from '../../devices/readdress/reach';
import type {Device} from '../../domain/device';
import {useTranslate} from '../../helpers/locale';
import type {Login} from '../../platform/keychain';
import {useAppDispatch} from '../../store/hooks';
import {loginToOffer} from '../../store/networkChange';
import {ChangeSteps} from './ChangeSteps';
import {messages} from './messages';
import {DeviceHeading, WebInterfaceButton} from './parts';
import {StopNotice} from './StopNotice';

export const ChangeNetwork: FC<{device: Device}> = ({device}) => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const obstacle = obstacleTo(device);
  const [keychain, setKeychain] = useState<{saved?: Login}>();
  useEffect(() => {
    if (!obstacle) {
      void dispatch(loginToOffer(device)).then(saved => setKeychain({saved}));
    }
  }, [dispatch, device, obstacle]);

  if (keychain) {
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
