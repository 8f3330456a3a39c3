import type {FC} from 'react';
import {Badge} from '../../components/Badge';
import {Notice} from '../../components/Notice';
import {atSeenAddress} from '../../domain/handover/networkCheck';
import type {Unit} from '../../domain/handover/unit';
import type {NetworkCheck} from '../../domain/job';
import {leftToRight} from '../../domain/language';
import {shownMoment, useTranslate} from '../../helpers/locale';
import {unitMessages} from './messages';

/** Silence is neutral: a sound camera behind a recorder is silent too. */
const toneOf = {
  seen: 'good',
  seenElsewhere: 'warning',
  unconfirmed: 'neutral',
} as const;

export const NetworkBadge: FC<{
  result: NetworkCheck['result'];
  count?: number;
}> = ({result, count}) => {
  const words = useTranslate()(unitMessages[`network.${result}`]);
  return (
    <Badge
      tone={toneOf[result]}
      label={count === undefined ? words : `${words}: ${count}`}
    />
  );
};

export const NetworkResult: FC<{
  check: NetworkCheck;
  onAdopt(change: Unit): void;
}> = ({check, onAdopt}) => {
  const {result, ip = '', at} = check;
  const t = useTranslate();
  const title = t(unitMessages[`network.${result}`]);
  const when = shownMoment(at);
  return result === 'seenElsewhere' ? (
    <Notice
      tone="warning"
      title={title}
      text={t(unitMessages['network.moved'], {at: when, ip: leftToRight(ip)})}
      action={{
        label: t(unitMessages['network.adopt']),
        onPress: () => onAdopt(atSeenAddress(check)),
      }}
    />
  ) : (
    <Notice
      tone={toneOf[result]}
      title={title}
      text={result === 'seen' ? when : `${when}\n${t(unitMessages.silence)}`}
    />
  );
};
