import {useMemo} from 'react';
import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Notice} from '../../components/Notice';
import type {Changes} from '../../devices/list/changes';
import {countByKind, sharedAddresses} from '../../devices/list/counts';
import type {Device} from '../../domain/device';
import {leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';

const kinds = ['camera', 'recorder', 'other', 'unknown'] as const;
const maxNamed = 4;

const named = (addresses: string[]) =>
  leftToRight(
    addresses.slice(0, maxNamed).join(', ') +
      (addresses.length > maxNamed ? ` +${addresses.length - maxNamed}` : ''),
  );

export const DuplicateBanner: FC<{devices: Device[]}> = ({devices}) => {
  const t = useTranslate();
  const shared = useMemo(() => sharedAddresses(devices), [devices]);
  const lines = (['certain', 'probable'] as const)
    .filter(degree => shared[degree].length > 0)
    .map(degree =>
      t(messages[`duplicates.${degree}`], {addresses: named(shared[degree])}),
    );
  return lines.length > 0 ? (
    <Notice tone="error" text={lines.join('\n')} />
  ) : null;
};

interface CountsProps {
  devices: Device[];
  /** How many pass the filter. */
  shown: number;
  changes?: Changes;
}

export const Counts: FC<CountsProps> = ({devices, shown, changes}) => {
  const t = useTranslate();
  const counts = useMemo(() => countByKind(devices), [devices]);
  const total = devices.length;
  const byKind = kinds
    .filter(kind => counts[kind] > 0)
    .map(kind => t(messages[`count.${kind}`], {count: counts[kind]}));
  return (
    <>
      <AppText kind="small" colour="muted">
        <AppText kind="tag">
          {shown < total
            ? t(messages['filter.shown'], {shown, total})
            : t(messages['count.all'], {count: total})}
        </AppText>
        {shown === total && byKind.map(words => ` · ${words}`).join('')}
      </AppText>
      {changes && (
        <AppText kind="small" colour="muted">
          {t(messages['changes.summary'], {
            added: Object.keys(changes.added).length,
            moved: Object.keys(changes.movedFrom).length,
            gone: changes.gone.length,
          })}
        </AppText>
      )}
    </>
  );
};
