import type {FC, PropsWithChildren} from 'react';
import {AppText} from '../../components/AppText';
import {Notice} from '../../components/Notice';
import type {Stop} from '../../devices/readdress/stop';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';

interface StopNoticeProps {
  stop: Pick<Stop, 'reason' | 'detail'>;
  ip: string;
}

export const StopNotice: FC<PropsWithChildren<StopNoticeProps>> = ({
  stop: {reason, detail = ''},
  ip,
  children,
}) => {
  const t = useTranslate();
  const unexplained = reason === 'refused' || reason === 'loginRefused';
  return (
    <Notice
      tone={
        reason === 'unidentified' || reason === 'otherMake'
          ? 'warning'
          : 'error'
      }
      title={t(messages[`stop.${reason}`])}
      text={t(messages[`stopText.${reason}`], {ip, detail})}>
      {unexplained && detail !== '' && (
        <AppText kind="small">{t(messages.code, {code: detail})}</AppText>
      )}
      {children}
    </Notice>
  );
};
