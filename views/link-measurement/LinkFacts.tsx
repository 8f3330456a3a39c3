import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Facts} from '../../components/Facts';
import type {Fact} from '../../components/Facts';
import {Block} from '../../components/layout';
import {Notice} from '../../components/Notice';
import type {LinkReading} from '../../domain/job';
import {linkScore, lossPct} from '../../domain/linkScore';
import {shownMoment, useTranslate} from '../../helpers/locale';
import {measuring} from '../measuring/messages';
import {useFigure, useProbeFacts} from '../measuring/useProbeFacts';
import {messages} from './messages';
import {missingText, scoreText} from './scoreWords';

export const LinkFacts: FC<{reading: LinkReading}> = ({reading}) => {
  const t = useTranslate();
  const figure = useFigure();
  const score = linkScore(reading);
  const missing = score && missingText(t, score);
  const facts: Fact[] = [
    [t(messages.score), score && t(messages.outOf, {score: scoreText(score)})],
    // With no answer at all, a firewall and a dead link look alike.
    ...useProbeFacts({...reading, lossPct: score && lossPct(reading)}),
    [t(messages.sent), String(reading.sent)],
    [t(messages.answered), String(reading.answered)],
    [t(messages.signal), figure(reading.rssiDbm, 'dBm')],
    [t(messages.channel), reading.channel?.toString()],
    [t(messages.linkRate), figure(reading.linkMbps, 'Mbps')],
    [t(measuring.at), shownMoment(reading.at)],
  ];
  return (
    <Block>
      {!score && (
        <Notice
          tone="warning"
          title={t(messages['verdict.noAnswer'])}
          text={t(messages.noAnswer)}
        />
      )}
      {reading.platform === 'ios' && <Notice text={t(messages.iosNotice)} />}
      <Facts facts={facts} missing="—" />
      {missing && <AppText kind="small">{missing}</AppText>}
    </Block>
  );
};
