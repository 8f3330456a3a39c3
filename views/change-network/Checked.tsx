import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import type {
  ChangeAttempt,
  ChangeRequest,
} from '../../devices/readdress/changeNetwork';
import type {ChangeCheck} from '../../devices/readdress/checkChange';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {messages} from './messages';
import {Page} from './parts';
import {SettingsTable} from './SettingsTable';
import {StopNotice} from './StopNotice';

const tones = {
  applied: 'good',
  restartNeeded: 'warning',
  unconfirmed: 'warning',
  partlyApplied: 'warning',
  notApplied: 'error',
} as const;

interface CheckedProps {
  request: ChangeRequest;
  attempt: ChangeAttempt;
  check: ChangeCheck;
  onLookAgain(): void;
}

/** What the device has after the writes. */
export const Checked: FC<CheckedProps> = ({
  request: {device, wanted},
  attempt: {before, stop, restartNeeded},
  check: {verdict, there, found},
  onLookAgain,
}) => {
  const t = useTranslate();
  const {back} = useNavigation();
  const isDone = verdict === 'applied';
  // Until its restart a device may show either value, so a scan cannot overrule its word.
  const findings = !restartNeeded
    ? [verdict]
    : stop
      ? ([verdict, 'restartNeeded'] as const)
      : (['restartNeeded'] as const);
  return (
    <Page
      device={device}
      leave={{label: t(messages.close), onPress: back}}
      footer={
        <>
          {!isDone && (
            <Button
              icon="reload"
              label={t(messages.lookAgain)}
              onPress={onLookAgain}
            />
          )}
          <Button kind="primary" label={t(messages.done)} onPress={back} />
        </>
      }>
      {findings.map(finding => (
        <Notice
          key={finding}
          tone={tones[finding]}
          title={t(messages[`verdict.${finding}`])}
          text={t(messages[`verdictText.${finding}`])}
        />
      ))}
      {stop && !isDone && <StopNotice stop={stop} ip={device.ip} />}
      {found?.duplicateIp && (
        <Notice tone="error" text={t(messages.stillShared, {ip: found.ip})} />
      )}
      {isDone && (before?.dhcp ?? there.dhcp) === undefined && (
        <Notice tone="warning" text={t(messages.dhcpUnknown)} />
      )}
      <SettingsTable
        columns={[
          {
            title: t(messages.wanted),
            settings: wanted,
            missing: t(messages.kept),
          },
          {
            title: t(messages.now),
            settings: there,
            isBold: name =>
              wanted[name] !== undefined && wanted[name] !== there[name],
          },
        ]}
      />
    </Page>
  );
};
