import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, useColours} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {tones} from './tones';
import type {Tone} from './tones';

export const Badge: FC<{label: string; tone?: Tone}> = ({
  label,
  tone = 'neutral',
}) => {
  const {ink, ground, icon} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: useColours()[ground]}]}>
      {tone !== 'neutral' && <Icon name={icon} size={14} colour={ink} />}
      <AppText kind="tag" colour={ink} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radius,
    maxWidth: '100%',
  },
  label: {flexShrink: 1},
});
