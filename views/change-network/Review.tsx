import type {FC} from 'react';
import {Button} from '../../components/Button';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {speaksDahua} from '../../devices/readdress/reach';
import {networkAddress, prefixLength} from '../../domain/ipv4';
import {isOnPhoneSubnet, knownSettings} from '../../domain/networkChange';
import type {Surroundings, WantedSettings} from '../../domain/networkChange';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';
import {Page, SharedIpNotice} from './parts';
import {SettingsTable} from './SettingsTable';

interface ReviewProps extends Pick<Surroundings, 'device' | 'phone'> {
  wanted: WantedSettings;
  onConfirm(): void;
  onCancel(): void;
}

export const Review: FC<ReviewProps> = ({
  device,
  phone,
  wanted,
  onConfirm,
  onCancel,
}) => {
  const t = useTranslate();
  const after = {...knownSettings(device), ...knownSettings(wanted)};
  return (
    <Page
      device={device}
      leave={{label: t(common.cancel), onPress: onCancel}}
      footer={
        <Button
          kind="primary"
          label={t(messages.confirm)}
          disabled={!phone}
          onPress={onConfirm}
        />
      }>
      {!phone && (
        <Notice
          tone="error"
          title={t(messages['stop.notOnWifi'])}
          text={t(messages['stopText.notOnWifi'])}
        />
      )}
      {phone && !isOnPhoneSubnet(wanted, phone) && (
        <Notice
          tone="warning"
          text={t(messages.leavesSubnet, {
            subnet: `${networkAddress(phone.address, phone.mask)}/${prefixLength(phone.mask)}`,
          })}
        />
      )}
      <SettingsTable
        columns={[
          {title: t(messages.before), settings: device},
          {
            title: t(messages.after),
            settings: after,
            missing: t(messages.kept),
            isBold: name => after[name] !== device[name],
          },
        ]}
      />
      <SharedIpNotice device={device} />
      {wanted.tcpPort && !speaksDahua(device) && (
        <Notice tone="warning" text={t(messages.hiddenPort)} />
      )}
      {device.dhcp !== false && <Notice text={t(messages.dhcpGoesOff)} />}
      {phone && isOnPhoneSubnet(wanted, phone) && (
        <Notice text={t(messages.staysOnSubnet)} />
      )}
    </Page>
  );
};
