import {useRef, useState} from 'react';
import type {FC} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {FlatList} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Block} from '../../components/layout';
import {Screen} from '../../components/Screen';
import type {Device} from '../../domain/device';
import {useTranslate} from '../../helpers/locale';
import {space} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectDevices,
  selectScanStatus,
  startScan,
  stopScan,
} from '../../store/scanner';
import {DeviceList} from './DeviceList';
import {EmptyTips} from './EmptyTips';
import {messages} from './messages';
import {OptionsPanel, problemWithRange} from './OptionsPanel';
import {ScanOutcome} from './ScanOutcome';
import {ScanProgress} from './ScanProgress';
import {useShareList} from './useShareList';

export const Scanner: FC = () => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectScanStatus);
  const devices = useAppSelector(selectDevices);
  const rangeIsWrong = useAppSelector(
    state => problemWithRange(state.scanOptions.extraRange) !== undefined,
  );
  const list = useRef<FlatList<Device>>(null);
  // The options give way to the rows, until they are asked for.
  const [options, setOptions] = useState<'away' | 'open' | 'wrong'>('away');
  const scanning = status.phase === 'scanning';
  const hasRows = devices.length > 0;

  const showOptions = (next: typeof options) => {
    setOptions(next);
    list.current?.scrollToOffset({offset: 0, animated: false});
  };
  const scan = () => {
    Keyboard.dismiss();
    showOptions(rangeIsWrong ? 'wrong' : 'away');
    if (!rangeIsWrong) {
      void dispatch(startScan());
    }
  };

  const footer = (
    <View style={styles.footer}>
      {scanning ? (
        <>
          <View style={styles.wide}>
            <ScanProgress />
          </View>
          <Button
            label={t(messages.stop)}
            onPress={() => dispatch(stopScan())}
          />
        </>
      ) : (
        <>
          {hasRows && (
            <Button
              icon={options === 'away' ? 'control' : 'up'}
              label={t(messages['options.short'])}
              onPress={() => showOptions(options === 'away' ? 'open' : 'away')}
            />
          )}
          <View style={styles.wide}>
            <Button kind="primary" label={t(messages.scan)} onPress={scan} />
          </View>
        </>
      )}
    </View>
  );

  return (
    <Screen
      fixed
      withAd
      title={t(messages.title)}
      action={useShareList(devices)}
      footer={footer}>
      <DeviceList ref={list} onRefresh={scan}>
        {status.phase === 'idle' && (
          <View style={styles.part}>
            <Block header={t(messages['ready.title'])}>
              <AppText colour="muted">{t(messages['ready.text'])}</AppText>
            </Block>
          </View>
        )}
        {scanning && !hasRows && (
          <EmptyState icon="wifi" title={t(messages.listening)} />
        )}
        {status.phase === 'ended' && <ScanOutcome {...status} />}
        {status.phase === 'ended' &&
          status.end === 'completed' &&
          !hasRows &&
          options !== 'wrong' && (
            <EmptyTips hindered={status.notices.length > 0} />
          )}
        {!scanning && (!hasRows || options !== 'away') && (
          <View style={styles.part}>
            <OptionsPanel insist={options === 'wrong'} />
          </View>
        )}
      </DeviceList>
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  wide: {flex: 1},
  part: {paddingVertical: space.s},
});
