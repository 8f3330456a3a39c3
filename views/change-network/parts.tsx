/** What the pages of this screen share. */
import type {FC, PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Block} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import type {Device} from '../../domain/device';
import {leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import type {BarAction} from '../../helpers/topBar';
import {makeAndModel} from '../scanner/wording';
import {messages} from './messages';

export const DeviceHeading: FC<{device: Device}> = ({device}) => (
  <View>
    <AppText kind="header" role="heading">
      {leftToRight(makeAndModel(device) ?? device.ip)}
    </AppText>
    {device.mac && (
      <AppText kind="small" colour="muted">
        {leftToRight(device.mac)}
      </AppText>
    )}
  </View>
);

interface PageProps {
  device: Device;
  leave: BarAction;
  footer?: ReactNode;
}

export const Page: FC<PropsWithChildren<PageProps>> = ({
  device,
  leave,
  footer,
  children,
}) => (
  <Screen title={useTranslate()(messages.title)} cancel={leave} footer={footer}>
    <Block>
      <DeviceHeading device={device} />
      {children}
    </Block>
  </Screen>
);

export const SharedIpNotice: FC<{device: Device}> = ({device}) => {
  const t = useTranslate();
  return device.duplicateIp ? (
    <Notice tone="warning" text={t(messages.sharedIp, {ip: device.ip})} />
  ) : null;
};

export const WebInterfaceButton: FC<{device: Device}> = ({device}) => {
  const navigation = useNavigation();
  return (
    <Button
      icon="global"
      label={useTranslate()(messages.openWeb)}
      onPress={() => navigation.push('WebInterface', {device})}
    />
  );
};
