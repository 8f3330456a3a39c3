import {useMemo} from 'react';
import type {FC} from 'react';
import {FlatList} from 'react-native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Block, Inline, Padded} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {Meter} from '../../components/Meter';
import {Screen} from '../../components/Screen';
import {checkableUnits} from '../../domain/handover/networkCheck';
import {latestByPoint, openPoints, orderedPoints} from '../../domain/jobFacts';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useJobFile} from '../../store/jobs';
import {acceptanceMessages} from '../acceptance/messages';
import {equipmentMessages} from '../equipment/messages';
import {LinkButtons} from './LinkButtons';
import {messages} from './messages';
import {NetworkCheckPanel} from './NetworkCheckPanel';
import {PositionRow} from './PositionRow';

const outcomeTones = {
  accepted: 'good',
  withReservations: 'warning',
  notAccepted: 'error',
} as const;

/** All that is not a position stands above the list, which may be 512 rows long. */
const Summary: FC<{jobId: string; openCount: number}> = ({
  jobId,
  openCount,
}) => {
  const t = useTranslate();
  const {push} = useNavigation();
  const file = useJobFile(jobId);
  const {outcome, defects} = file.acceptance;
  const total = file.points.length;
  const done = total - openCount;
  const count = file.equipment.length;
  return (
    <>
      <Padded>
        <Meter
          label={t(messages.progress, {done, total})}
          fraction={total && done / total}
        />
        {checkableUnits(file).length > 0 && <NetworkCheckPanel jobId={jobId} />}
      </Padded>
      <ListRow
        icon="hdd"
        title={t(equipmentMessages.title)}
        detail={
          count > 0
            ? t(messages.equipmentCount, {count})
            : t(messages.equipmentHint)
        }
        onPress={() => push('EquipmentList', {jobId})}
      />
      <ListRow
        icon="audit"
        title={t(acceptanceMessages.title)}
        detail={outcome ? undefined : t(messages.noOutcome)}
        onPress={() => push('AcceptanceSheet', {jobId})}>
        {(outcome || defects.length > 0) && (
          <Inline>
            {outcome && (
              <Badge
                tone={outcomeTones[outcome]}
                label={t(acceptanceMessages[`outcome.${outcome}`])}
              />
            )}
            {defects.length > 0 && (
              <Badge
                label={t(acceptanceMessages['against.defects'], {
                  count: defects.length,
                })}
              />
            )}
          </Inline>
        )}
      </ListRow>
      <Padded>
        <Block header={t(messages.positions)} />
      </Padded>
    </>
  );
};

export const HandoverList: FC<{jobId: string}> = ({jobId}) => {
  const t = useTranslate();
  const {push} = useNavigation();
  const {points, handovers, acceptance} = useJobFile(jobId);
  const ordered = useMemo(() => orderedPoints(points), [points]);
  const linked = useMemo(() => latestByPoint(handovers), [handovers]);
  const open = useMemo(
    () => openPoints({points, handovers}),
    [points, handovers],
  );

  const onward =
    open.length > 0 ? (
      <LinkButtons jobId={jobId} pointId={open[0].id} />
    ) : (
      <Inline>
        <Button
          grow
          kind={acceptance.outcome ? 'primary' : 'secondary'}
          icon="file-pdf"
          label={t(messages.reports)}
          onPress={() => push('Reports', {jobId})}
        />
        {!acceptance.outcome && (
          <Button
            grow
            kind="primary"
            label={t(acceptanceMessages.outcome)}
            icon="audit"
            onPress={() => push('AcceptanceSheet', {jobId})}
          />
        )}
      </Inline>
    );

  return (
    <Screen
      fixed
      title={t(messages.title)}
      footer={points.length > 0 && onward}>
      <FlatList
        data={ordered}
        renderItem={({item}) => (
          <PositionRow
            jobId={jobId}
            point={item}
            handover={linked.get(item.id)}
          />
        )}
        ListHeaderComponent={<Summary jobId={jobId} openCount={open.length} />}
        ListEmptyComponent={
          <EmptyState
            icon="environment"
            title={t(messages['empty.title'])}
            text={t(messages['empty.text'])}
          />
        }
      />
    </Screen>
  );
};
