import {useEffect, useState} from 'react';
import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Block, Inline} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {copyTextOf} from '../../devices/list/fields';
import {flagsOf, obstacleOf} from '../../devices/list/flags';
import {portsToCheck} from '../../devices/list/ports';
import type {Device} from '../../domain/device';
import {leftToRight} from '../../domain/language';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useAppSelector} from '../../store/hooks';
import {selectIsScanning, selectReach} from '../../store/scanner';
import {messages as scanner} from '../scanner/messages';
import {useDeviceWords} from '../scanner/useDeviceWords';
import {makeAndModel, toneOf} from '../scanner/wording';
import {DeviceFacts} from './DeviceFacts';
import {messages} from './messages';
import {RescanDevice} from './RescanDevice';
import {useListedDevice} from './useListedDevice';

const copiedShownMs = 2000;

const CopyButton: FC<{device: Device}> = ({device}) => {
  const t = useTranslate();
  const {sharing} = useApp().platform;
  const {words, notesOf} = useDeviceWords();
  const [copied, setCopied] = useState(false);
  useEffect(() => {
    const timer = copied
      ? setTimeout(() => setCopied(false), copiedShownMs)
      : undefined;
    return () => clearTimeout(timer);
  }, [copied]);
  return (
    <Button
      grow
      icon={copied ? 'check' : 'copy'}
      label={t(copied ? messages.copied : messages.copy)}
      onPress={() => {
        sharing.copyText(copyTextOf(device, words, notesOf(device)));
        setCopied(true);
      }}
    />
  );
};

const SignInOffer: FC<{device: Device}> = ({device}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const obstacle = obstacleOf(device, useAppSelector(selectReach));
  const {serial, firmware, mac, macInferred, httpPort, onvifPort} = device;
  if (!onvifPort || (serial && firmware && mac && !macInferred && httpPort)) {
    return null;
  }
  return obstacle ? (
    <AppText kind="small" colour="muted">
      {t(
        messages[
          obstacle === 'duplicate' ? 'signIn.duplicate' : 'signIn.unreachable'
        ],
      )}
    </AppText>
  ) : (
    <Button
      icon="login"
      label={t(messages.signIn)}
      onPress={() => navigation.push('DeviceSignIn', {device})}
    />
  );
};

export const DeviceDetail: FC<{device: Device}> = props => {
  const t = useTranslate();
  const navigation = useNavigation();
  const {device, listed} = useListedDevice(props.device);
  const reach = useAppSelector(selectReach);
  const scanning = useAppSelector(selectIsScanning);
  const model = makeAndModel(device);
  return (
    <Screen
      title={leftToRight(device.ip)}
      footer={
        <Button
          kind="primary"
          icon="global"
          label={t(messages.web)}
          onPress={() => navigation.push('WebInterface', {device})}
        />
      }>
      <Block header={model ? leftToRight(model) : t(scanner.unknownModel)}>
        {!listed && !scanning && (
          <Notice tone="warning" text={t(messages.unlisted)} />
        )}
        {flagsOf(device, reach).map(flag => (
          <Notice
            key={flag}
            tone={toneOf(flag)}
            title={t(scanner[`flag.${flag}`])}
            text={t(scanner[`advice.${flag}`])}
          />
        ))}
        <Inline>
          <CopyButton device={device} />
          <Button
            grow
            icon="api"
            label={t(messages.portCheck)}
            onPress={() =>
              navigation.push('PortChecker', {
                host: device.ip,
                ports: portsToCheck(device),
              })
            }
          />
        </Inline>
        <Button
          icon="edit"
          label={t(messages.changeNetwork)}
          onPress={() => navigation.push('ChangeNetwork', {device})}
        />
      </Block>
      <DeviceFacts device={device}>
        <SignInOffer device={device} />
      </DeviceFacts>
      <Block>
        <RescanDevice device={device} />
      </Block>
    </Screen>
  );
};
