import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Block} from '../../components/layout';
import {common} from '../../components/messages';
import {Meter} from '../../components/Meter';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useWifiState} from '../../components/useWifiState';
import {newId} from '../../domain/ids';
import type {SiteReading} from '../../domain/job';
import {latest} from '../../domain/jobFacts';
import {timestamp} from '../../domain/time';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import type {MeasuringFault} from '../../services/measuring/fault';
import {speedTestStages} from '../../services/speedTest';
import type {SpeedTestProgress} from '../../services/speedTest';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useJobFile} from '../../store/jobs';
import {saveSiteReading} from '../../store/readings';
import {measuring} from '../measuring/messages';
import {FaultNotice, SaveNotice} from '../measuring/notices';
import {useReading} from '../measuring/useReading';
import {messages} from './messages';
import {SiteFacts} from './SiteFacts';

/** No other server would help with these. */
const phoneFaults: MeasuringFault[] = [
  'offline',
  'networkChanged',
  'backgrounded',
  'scanStarted',
];

const StageMeter: FC<Partial<SpeedTestProgress>> = ({
  stage = 'latency',
  fraction = 0,
}) => (
  <Meter
    label={useTranslate()(messages[`stage.${stage}`])}
    fraction={
      (speedTestStages.indexOf(stage) + fraction) / speedTestStages.length
    }
  />
);

export const SiteMeasurement: FC<{jobId: string}> = ({jobId}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {platform, services} = useApp();
  // Asked again whenever the store changes, since the address lives there.
  const hasServer = useAppSelector(() => services.speedTest.hasServer());
  const onMobileData = useWifiState('internetRoute') === 'cellular';
  const last = latest(useJobFile(jobId).siteReadings);
  const {attempt, measure, reset, save, saved} = useReading<
    SiteReading,
    SpeedTestProgress
  >(
    async tools => ({
      ...(await services.speedTest.run(tools)),
      id: newId(),
      at: timestamp(platform.clock.now()),
    }),
    reading => dispatch(saveSiteReading(jobId, reading)),
  );

  const typeFigures = () => {
    reset();
    navigation.push('LineFiguresForm', {jobId});
  };
  const setServer = () => {
    reset();
    navigation.push('ServiceAddressForm');
  };

  const footer =
    attempt.status === 'running' ? (
      <Button label={t(common.cancel)} onPress={reset} />
    ) : attempt.status === 'done' ? (
      <>
        <Button label={t(measuring.again)} onPress={measure} />
        <Button
          kind="primary"
          label={t(measuring.done)}
          disabled={!saved}
          onPress={navigation.back}
        />
      </>
    ) : (
      <>
        <Button label={t(messages.type)} onPress={typeFigures} />
        {hasServer ? (
          <Button
            kind="primary"
            label={t(
              attempt.status === 'failed' ? common.retry : messages.start,
            )}
            onPress={measure}
          />
        ) : (
          <Button
            kind="primary"
            label={t(messages.setServer)}
            onPress={setServer}
          />
        )}
      </>
    );

  return (
    <Screen title={t(messages.title)} footer={footer}>
      {attempt.status === 'done' ? (
        <Block>
          <SaveNotice saved={saved} onSave={() => save(attempt.result)} />
          <SiteFacts reading={attempt.result} />
        </Block>
      ) : (
        <Block>
          {attempt.status === 'failed' && (
            <>
              <FaultNotice
                title={t(measuring.nothingSaved)}
                fault={attempt.fault}
              />
              {!phoneFaults.includes(attempt.fault) && (
                <Button
                  kind="link"
                  label={t(messages.changeServer)}
                  onPress={setServer}
                />
              )}
            </>
          )}
          {hasServer ? (
            <AppText>{t(messages.intro)}</AppText>
          ) : (
            <Notice
              title={t(measuring['fault.noServer'])}
              text={t(messages.noServer)}
            />
          )}
          {hasServer && onMobileData && (
            <Notice
              tone="warning"
              title={t(messages['onMobile.title'])}
              text={t(messages['onMobile.text'])}
            />
          )}
          {attempt.status === 'running' && <StageMeter {...attempt.progress} />}
        </Block>
      )}
      {last && attempt.status !== 'done' && (
        <Block header={t(messages.last)}>
          <SiteFacts reading={last} />
        </Block>
      )}
    </Screen>
  );
};
