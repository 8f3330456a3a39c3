import {useCallback, useState} from 'react';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Slider} from 'react-native-ui-lib/incubator';
import {AppText} from '../../components/AppText';
import {LaunchDirection} from '../../components/LaunchDirection';
import {scanWindow} from '../../devices/discovery/types';
import {useTranslate} from '../../helpers/locale';
import {space, touchTarget, useColours} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {windowChosen} from '../../store/scanOptions';
import {IconButton} from './IconButton';
import {messages} from './messages';

const steps = [{name: 'increment'}, {name: 'decrement'}];

export const WindowSlider: FC = () => {
  const t = useTranslate();
  const colours = useColours();
  const dispatch = useAppDispatch();
  const seconds = useAppSelector(state => state.scanOptions.windowSeconds);
  const choose = useCallback(
    (value: number) => dispatch(windowChosen(value)),
    [dispatch],
  );

  // A new `value` makes the slider drop the user's next change, so it is
  // mounted afresh to move its thumb.
  const [placed, setPlaced] = useState({times: 0, value: seconds});
  const step = (by: number) => {
    const value = seconds + by;
    if (value >= scanWindow.min && value <= scanWindow.max) {
      choose(value);
      setPlaced({times: placed.times + 1, value});
    }
  };

  const label = t(messages['options.window']);
  const shown = t(messages['options.seconds'], {seconds});
  return (
    <View>
      <View style={styles.words}>
        <AppText kind="small">{label}</AppText>
        <AppText kind="strong">{shown}</AppText>
      </View>
      <LaunchDirection>
        <View style={styles.controls}>
          <IconButton
            icon="minus"
            label={t(messages['options.shorter'])}
            disabled={seconds <= scanWindow.min}
            onPress={() => step(-1)}
          />
          <View
            accessible
            role="slider"
            aria-label={label}
            aria-valuemin={scanWindow.min}
            aria-valuemax={scanWindow.max}
            aria-valuenow={seconds}
            aria-valuetext={shown}
            accessibilityActions={steps}
            onAccessibilityAction={({nativeEvent}) =>
              step(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            style={styles.slider}>
            <Slider
              key={placed.times}
              accessible={false}
              value={placed.value}
              step={1}
              minimumValue={scanWindow.min}
              maximumValue={scanWindow.max}
              throttleTime={50}
              onValueChange={choose}
              minimumTrackTintColor={colours.link}
              maximumTrackTintColor={colours.border}
              thumbTintColor={colours.link}
              thumbStyle={styles.thumb}
              enableThumbShadow={false}
              containerStyle={styles.track}
            />
          </View>
          <IconButton
            icon="plus"
            label={t(messages['options.longer'])}
            disabled={seconds >= scanWindow.max}
            onPress={() => step(1)}
          />
        </View>
      </LaunchDirection>
    </View>
  );
};

const styles = StyleSheet.create({
  words: {flexDirection: 'row', alignItems: 'baseline', gap: space.s},
  controls: {flexDirection: 'row', alignItems: 'center'},
  slider: {flex: 1, paddingHorizontal: space.m},
  track: {height: touchTarget},
  thumb: {width: 24, height: 24, borderRadius: 12},
});
