import {useEffect, useEffectEvent} from 'react';
import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Block, Inline} from '../../components/layout';
import {common} from '../../components/messages';
import {Meter} from '../../components/Meter';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {newId} from '../../domain/ids';
import type {LinkReading} from '../../domain/job';
import {linkRules} from '../../domain/linkScore';
import {timestamp} from '../../domain/time';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {measureLink} from '../../services/linkProbe';
import {useAppDispatch} from '../../store/hooks';
import {useJobFile} from '../../store/jobs';
import {saveLinkReading} from '../../store/readings';
import {measuring} from '../measuring/messages';
import {FaultNotice, SaveNotice} from '../measuring/notices';
import {useReading} from '../measuring/useReading';
import {LinkFacts} from './LinkFacts';
import {messages} from './messages';
import {VerdictBadge} from './VerdictBadge';

const total = linkRules.probes;

/** Starts as it opens: on a ladder, every tap counts. */
export const LinkMeasurement: FC<{jobId: string; pointId: string}> = ({
  jobId,
  pointId,
}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {platform} = useApp();
  const point = useJobFile(jobId).points.find(({id}) => id === pointId);
  const {attempt, measure, reset, save, saved} = useReading<
    LinkReading,
    number
  >(
    async tools => ({
      ...(await measureLink(platform, tools)),
      id: newId(),
      pointId,
      platform: platform.system.os,
      at: timestamp(platform.clock.now()),
    }),
    reading => dispatch(saveLinkReading(jobId, reading)),
  );
  const begin = useEffectEvent(measure);
  useEffect(() => void begin(), []);

  const footer =
    attempt.status === 'running' ? (
      <Button label={t(common.cancel)} onPress={reset} />
    ) : attempt.status === 'done' ? (
      <Inline>
        <Button grow label={t(measuring.again)} onPress={measure} />
        <Button
          grow
          kind="primary"
          label={t(measuring.done)}
          disabled={!saved}
          onPress={navigation.back}
        />
      </Inline>
    ) : (
      <Button kind="primary" label={t(common.retry)} onPress={measure} />
    );

  return (
    <Screen title={t(messages.title)} footer={footer}>
      <Block header={point?.name}>
        {attempt.status === 'idle' && <Notice text={t(messages.stopped)} />}
        {attempt.status === 'running' && (
          <>
            <AppText>{t(messages.hold)}</AppText>
            <Meter
              fraction={(attempt.progress ?? 0) / total}
              label={
                attempt.progress
                  ? t(messages.probing, {done: attempt.progress, total})
                  : t(messages.finding)
              }
            />
          </>
        )}
        {attempt.status === 'failed' && (
          <FaultNotice
            title={t(measuring.nothingSaved)}
            fault={attempt.fault}
          />
        )}
        {attempt.status === 'done' && (
          <>
            {point && attempt.result.answered > 0 && (
              <VerdictBadge point={point} reading={attempt.result} />
            )}
            <SaveNotice saved={saved} onSave={() => save(attempt.result)} />
            <LinkFacts reading={attempt.result} />
          </>
        )}
      </Block>
    </Screen>
  );
};
