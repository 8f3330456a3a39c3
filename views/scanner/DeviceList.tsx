import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import type {FC, PropsWithChildren, Ref} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Inline} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {keyboardAware} from '../../components/Screen';
import {searchDevices} from '../../devices/list/search';
import type {Device} from '../../domain/device';
import {leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {space} from '../../helpers/theme';
import {useAppSelector} from '../../store/hooks';
import {selectChanges, selectDevices} from '../../store/scanner';
import {DeviceRow} from './DeviceRow';
import {ListFilter, noFilter} from './ListFilter';
import {Counts, DuplicateBanner} from './ListSummary';
import {messages} from './messages';
import {makeAndModel} from './wording';

const GoneRow: FC<{device: Device}> = ({device}) => {
  const t = useTranslate();
  return (
    <ListRow
      icon="disconnect"
      title={leftToRight(device.ip)}
      detail={leftToRight(makeAndModel(device) ?? t(messages.unknownModel))}>
      <Inline>
        <Badge tone="warning" label={t(messages['changes.gone'])} />
      </Inline>
    </ListRow>
  );
};

interface DeviceListProps {
  onRefresh(): void;
  ref: Ref<FlatList<Device>>;
}

/** The scan's rows, then those gone since the last one. Children go above them. */
export const DeviceList: FC<PropsWithChildren<DeviceListProps>> = ({
  onRefresh,
  ref,
  children,
}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const devices = useAppSelector(selectDevices);
  const changes = useAppSelector(selectChanges);
  const [filter, setFilter] = useState(noFilter);

  const latest = useMemo(() => {
    const gone = new Set(changes?.gone);
    const {query, protocol} = filter;
    return {gone, rows: searchDevices([...devices, ...gone], query, protocol)};
  }, [devices, changes, filter]);
  // Rows are drawn in slices, so that a batch of them holds up neither replies nor typing.
  const {gone, rows} = useDeferredValue(latest);
  const open = useCallback(
    (device: Device) => navigation.push('DeviceDetail', {device}),
    [navigation],
  );
  const renderItem = useCallback(
    ({item}: {item: Device}) => {
      if (gone.has(item)) {
        return <GoneRow device={item} />;
      }
      const from = changes?.movedFrom[item.key];
      const note = from
        ? t(messages['changes.moved'], {ip: from})
        : changes?.added[item.key] && t(messages['changes.added']);
      return <DeviceRow device={item} note={note} onPress={open} />;
    },
    [changes, gone, open, t],
  );

  const hasRows = devices.length + latest.gone.size > 0;
  return (
    <FlatList
      {...keyboardAware}
      ref={ref}
      testID="devices"
      data={rows}
      renderItem={renderItem}
      keyExtractor={row => (gone.has(row) ? `gone ${row.key}` : row.key)}
      initialNumToRender={24}
      windowSize={7}
      keyboardDismissMode="on-drag"
      // The progress bar stands in for the spinner.
      refreshing={false}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <DuplicateBanner devices={devices} />
          {hasRows && (
            <>
              <ListFilter filter={filter} onChange={setFilter} />
              <Counts
                devices={devices}
                shown={latest.rows.filter(row => !latest.gone.has(row)).length}
                changes={changes}
              />
            </>
          )}
        </View>
      }
      ListEmptyComponent={
        hasRows && latest.rows.length === 0 ? (
          <EmptyState icon="search" title={t(messages['filter.none'])}>
            <Button
              label={t(messages['filter.reset'])}
              onPress={() => setFilter(noFilter)}
            />
          </EmptyState>
        ) : null
      }
    />
  );
};

const styles = StyleSheet.create({
  header: {paddingHorizontal: space.l, paddingVertical: space.s, gap: space.s},
});
