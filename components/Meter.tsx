import type {FC} from 'react';
import {View} from 'react-native';
import {space, themedStyles} from '../helpers/theme';
import {AppText} from './AppText';

interface MeterProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Progress, with words that say what is going on. */
export const Meter: FC<MeterProps> = ({label, fraction}) => {
  const styles = useLook();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.meter}>
      <AppText kind="small">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.done, {width: `${percent}%`}]} />
      </View>
    </View>
  );
};

const useLook = themedStyles(colours => ({
  meter: {gap: space.xs},
  track: {
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colours.divider,
  },
  done: {height: '100%', backgroundColor: colours.link},
}));
