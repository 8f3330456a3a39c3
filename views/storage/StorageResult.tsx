import type {FC} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {DataTable} from '../../components/DataTable';
import {Block} from '../../components/layout';
import {
  dailyUse,
  daysOn,
  diskKbFor,
  kbPerGb,
  kbPerTb,
} from '../../domain/storage';
import type {storageModes} from '../../domain/storage';
import type {CameraGroup} from '../../domain/storageGroups';
import {useQuantity, useTranslate} from '../../helpers/locale';
import {messages} from './messages';

interface StorageResultProps {
  groups: CameraGroup[];
  mode: (typeof storageModes)[number];
  /** Days when working out the disk, TB when working out the days. */
  given: number;
}

export const StorageResult: FC<StorageResultProps> = ({
  groups,
  mode,
  given,
}) => {
  const t = useTranslate();
  const quantity = useQuantity();
  const size = (kb: number, decimals = 1) =>
    kb < kbPerTb
      ? quantity(kb / kbPerGb, 'GB', decimals)
      : quantity(kb / kbPerTb, 'TB', decimals);
  const answer = (dailyKb: number) =>
    mode === 'disk'
      ? size(diskKbFor(dailyKb * given), 0)
      : t(messages.dayCount, {count: daysOn(given, dailyKb)});

  const {eachKb, estimateKb, worstKb} = dailyUse(groups);
  const days = mode === 'disk' ? given : daysOn(given, estimateKb);
  const title = t(messages[`result.${mode}`]);
  const both = (label: string, show: (dailyKb: number) => string) => [
    label,
    show(estimateKb),
    show(worstKb),
  ];

  return (
    <Block>
      <View accessible aria-live="polite">
        <AppText kind="header">{title}</AppText>
        <AppText kind="figure">{answer(estimateKb)}</AppText>
      </View>
      <DataTable
        columns={[
          {title: ''},
          {title: t(messages.estimate)},
          {title: t(messages.worst)},
        ]}
        rows={[
          both(t(messages.perDay), kb => size(kb)),
          ...(mode === 'disk'
            ? [both(t(messages.recordings), kb => size(kb * days))]
            : []),
          both(t(messages[`mode.${mode}`]), answer),
        ]}
      />
      <DataTable
        columns={[
          {title: t(messages.group)},
          {title: t(messages.perDay)},
          {title: t(messages.dayCount, {count: Math.max(days, 1)})},
        ]}
        rows={groups.map(({name}, at) => [
          name,
          size(eachKb[at]),
          size(eachKb[at] * Math.max(days, 1)),
        ])}
      />
      <AppText kind="small" colour="muted">
        {t(messages.rounding)}
      </AppText>
      {groups.some(group => group.overrideKbps === undefined) && (
        <AppText kind="small" colour="muted">
          {t(messages.typical)}
        </AppText>
      )}
    </Block>
  );
};
