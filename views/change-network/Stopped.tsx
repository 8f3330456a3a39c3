import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {common} from '../../components/messages';
import type {Stop, StopReason} from '../../devices/readdress/stop';
import type {Surroundings} from '../../domain/networkChange';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';
import {Page, SharedIpNotice, WebInterfaceButton} from './parts';
import {StopNotice} from './StopNotice';

/** A refused login is not among these: it is never sent again as it is. */
const worthRetrying: StopReason[] = [
  'notOnWifi',
  'outOfReach',
  'timeout',
  'busy',
  'otherDevice',
];
const leftToTheWeb: StopReason[] = [
  'notActivated',
  'portClosed',
  'unsupported',
  'loginRefused',
  'refused',
];

interface StoppedProps extends Pick<Surroundings, 'device' | 'others'> {
  stop: Stop;
  onSend(checkedMac?: string): void;
  onEdit(): void;
}

/** The exchange ended before anything was written. */
export const Stopped: FC<StoppedProps> = ({
  device,
  others,
  stop,
  onSend,
  onEdit,
}) => {
  const t = useTranslate();
  const {detail} = stop;
  // A MAC that another row has is no candidate for this one.
  const reason =
    stop.reason === 'unidentified' && others.some(({mac}) => mac === detail)
      ? 'otherDevice'
      : stop.reason;
  const mayRetry =
    worthRetrying.includes(reason) ||
    (reason === 'portClosed' && device.duplicateIp);
  return (
    <Page
      device={device}
      leave={{label: t(common.cancel), onPress: onEdit}}
      footer={
        <>
          {reason === 'unidentified' && (
            <Button
              kind="primary"
              label={t(messages.rightDevice)}
              onPress={() => onSend(detail)}
            />
          )}
          {mayRetry && (
            <Button
              kind="primary"
              label={t(common.retry)}
              onPress={() => onSend()}
            />
          )}
          {leftToTheWeb.includes(reason) && (
            <WebInterfaceButton device={device} />
          )}
          <Button label={t(messages.backToForm)} onPress={onEdit} />
        </>
      }>
      <StopNotice stop={{reason, detail}} ip={device.ip}>
        <AppText kind="tag">{t(messages.unchanged)}</AppText>
      </StopNotice>
      <SharedIpNotice device={device} />
    </Page>
  );
};
