import {memo, useEffect, useMemo, useState} from 'react';
import type {FC} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {TextBox} from '../../components/forms/TextBox';
import {Inline, Padded} from '../../components/layout';
import {keyboardAware} from '../../components/Screen';
import {searchDevices} from '../../devices/list/search';
import type {Device} from '../../domain/device';
import {unitOfDevice} from '../../domain/handover/unit';
import {useTranslate} from '../../helpers/locale';
import {touchTarget} from '../../helpers/theme';
import {selectMatcher} from '../../store/handover';
import {useAppSelector} from '../../store/hooks';
import {useJobFile} from '../../store/jobs';
import {selectDevices} from '../../store/scanner';
import {DeviceRow} from '../scanner/DeviceRow';
import {ScanOutcome} from '../scanner/ScanOutcome';
import {ScanProgress} from '../scanner/ScanProgress';
import {unitMessages} from './messages';
import {identifierLines, placeNamer} from './unitWords';
import {useFullScan} from './useFullScan';
import {usePick} from './usePick';

interface PickRowProps {
  device: Device;
  place?: string;
  waiting: boolean;
  onPress(device: Device): void;
}

const PickRow = memo<PickRowProps>(({device, place, waiting, onPress}) => {
  const t = useTranslate();
  const {deviceSerial, deviceMac} = unitOfDevice(device);
  const identity = identifierLines(deviceSerial ?? deviceMac);
  return (
    <DeviceRow
      device={device}
      onPress={onPress}
      note={waiting ? t(unitMessages['picker.waiting']) : undefined}>
      {identity !== '' && (
        <AppText kind="small" colour="muted">
          {identity}
        </AppText>
      )}
      {place !== undefined && (
        <Inline>
          <Badge
            tone="good"
            label={t(unitMessages['picker.linked'], {place})}
          />
        </Inline>
      )}
    </DeviceRow>
  );
});

/** Where each scanned device is already installed, by its row's key. */
const usePlaces = (jobId: string) => {
  const t = useTranslate();
  const {points, handovers, equipment} = useJobFile(jobId);
  const match = useAppSelector(selectMatcher);
  return useMemo(() => {
    const placeOf = placeNamer(t, points);
    return new Map(
      [...handovers, ...equipment].map(holder => [
        match(holder)?.device.key,
        placeOf(holder),
      ]),
    );
  }, [t, points, handovers, equipment, match]);
};

/** Scans afresh, since an earlier list may be from another site, and offers what answers. */
export const NetworkDevices: FC<{
  jobId: string;
  onPick(device: Device): void;
}> = ({jobId, onPick}) => {
  const t = useTranslate();
  const {scan, running, result} = useFullScan();
  useEffect(() => void scan(), [scan]);

  const [query, setQuery] = useState('');
  const latestScan = useAppSelector(selectDevices);
  const offWifi = result?.end === 'notOnWifi';
  const devices = useMemo(
    () => (offWifi ? [] : searchDevices(latestScan, query)),
    [offWifi, latestScan, query],
  );
  const places = usePlaces(jobId);

  const {pick, waitingKey} = usePick(latestScan, !!running, onPick);

  const empty =
    latestScan.length > 0 ? (
      <EmptyState icon="search" title={t(unitMessages['picker.noMatch'])} />
    ) : (
      <EmptyState
        icon="wifi"
        title={t(unitMessages['picker.empty'])}
        text={t(unitMessages['picker.empty.text'])}
      />
    );

  return (
    <FlatList
      {...keyboardAware}
      data={devices}
      renderItem={({item}) => (
        <PickRow
          device={item}
          place={places.get(item.key)}
          waiting={item.key === waitingKey}
          onPress={pick}
        />
      )}
      ListHeaderComponent={
        <Padded>
          {!offWifi && (
            <TextBox
              content="plain"
              label={t(unitMessages['picker.search'])}
              value={query}
              onChange={setQuery}
            />
          )}
          {/* The progress and the button share a height, so that rows stay under the thumb. */}
          <View style={styles.status}>
            {running ? (
              <ScanProgress />
            ) : (
              <Button
                icon="reload"
                label={t(unitMessages['picker.again'])}
                onPress={scan}
              />
            )}
          </View>
          {result && <ScanOutcome end={result.end} notices={result.notices} />}
        </Padded>
      }
      ListEmptyComponent={result?.end === 'completed' ? empty : null}
    />
  );
};

const styles = StyleSheet.create({
  status: {minHeight: touchTarget, justifyContent: 'center'},
});
