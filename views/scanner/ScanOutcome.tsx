import type {FC} from 'react';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import type {ScanNotice, ScanResult} from '../../devices/discovery/types';
import {protocolName} from '../../devices/list/fields';
import {leftToRight} from '../../domain/language';
import {limits} from '../../domain/limits';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';

const valuesOf = (notice: ScanNotice): Record<string, string | number> => {
  switch (notice.kind) {
    case 'portBusy':
    case 'protocolFailed':
      return {protocol: protocolName(notice.protocol)};
    case 'partlySwept':
      return {range: leftToRight(`${notice.range.first}–${notice.range.last}`)};
    case 'sweepUnfinished':
      return notice;
    case 'deviceLimit':
      return {max: limits.devicesPerScan};
    case 'multicastRefused':
    case 'stillArriving':
      return {};
  }
};

interface ScanOutcomeProps extends Pick<ScanResult, 'end' | 'notices'> {
  /** Adds "Scan again", for a screen that has no Scan button in view. */
  onRetry?(): void;
}

/** Why a list may be incomplete. Shows nothing after a clean scan. */
export const ScanOutcome: FC<ScanOutcomeProps> = ({end, notices, onRetry}) => {
  const t = useTranslate();
  const {system} = useApp().platform;
  const wayOn =
    end === 'denied'
      ? {label: t(common.openSettings), onPress: () => system.openSettings()}
      : onRetry && {label: t(messages.again), onPress: onRetry};
  return (
    <>
      {end !== 'completed' && (
        <Notice
          tone={end === 'stopped' ? 'neutral' : 'warning'}
          title={
            end === 'notOnWifi' ? t(messages['end.notOnWifi.title']) : undefined
          }
          text={t(messages[`end.${end}`])}
          action={wayOn}
        />
      )}
      {notices.map((notice, index) => (
        <Notice
          key={index}
          tone="warning"
          text={t(messages[`notice.${notice.kind}`], valuesOf(notice))}
        />
      ))}
    </>
  );
};
