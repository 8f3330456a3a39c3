import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/dialogs';
import {Block, Inline} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {
  losesEverySighting,
  tallyOfChecks,
} from '../../domain/handover/networkCheck';
import {shownMoment, useTranslate} from '../../helpers/locale';
import {ranProperly, recordNetworkCheck} from '../../store/handover';
import {useAppDispatch} from '../../store/hooks';
import {useJobFile} from '../../store/jobs';
import {ScanOutcome} from '../scanner/ScanOutcome';
import {ScanProgress} from '../scanner/ScanProgress';
import {unitMessages} from '../unit/messages';
import {NetworkBadge} from '../unit/NetworkResult';
import {useFullScan} from '../unit/useFullScan';
import {messages} from './messages';

const results = ['seen', 'seenElsewhere', 'unconfirmed'] as const;

export const NetworkCheckPanel: FC<{jobId: string}> = ({jobId}) => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const {confirm, saving} = useDialogs();
  const file = useJobFile(jobId);
  const {scan, stop, running, result} = useFullScan();
  const tally = tallyOfChecks(file);

  const check = async () => {
    const scanned = await scan();
    const wanted =
      ranProperly(scanned) &&
      (!losesEverySighting(file, scanned.devices) ||
        (await confirm({
          title: t(messages['check.noneSeen.title']),
          text: t(messages['check.noneSeen.text']),
          confirm: t(messages['check.noneSeen.record']),
          cancel: t(messages['check.noneSeen.keep']),
          destructive: true,
        })));
    if (wanted) {
      await saving(() => dispatch(recordNetworkCheck(jobId, scanned.devices)));
    }
  };

  if (running) {
    return (
      <Block>
        <ScanProgress />
        <Button label={t(messages['check.stop'])} onPress={stop} />
      </Block>
    );
  }
  return (
    <Block>
      <Button icon="wifi" label={t(messages['check.start'])} onPress={check} />
      {result && !ranProperly(result) && (
        <Notice tone="warning" text={t(messages['check.notRecorded'])} />
      )}
      {result && <ScanOutcome end={result.end} notices={result.notices} />}
      {tally.at !== undefined && (
        <>
          <Inline>
            {results
              .filter(kind => tally[kind] > 0)
              .map(kind => (
                <NetworkBadge key={kind} result={kind} count={tally[kind]} />
              ))}
          </Inline>
          <AppText kind="small" colour="muted">
            {t(messages['check.at'], {at: shownMoment(tally.at)})}
            {tally.unconfirmed > 0 && `\n${t(unitMessages.silence)}`}
          </AppText>
        </>
      )}
    </Block>
  );
};
