import type {FC} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Switch from 'react-native-ui-lib/switch';
import {space, touchTarget, useColours} from '../../helpers/theme';
import {AppText} from '../AppText';
import {LaunchDirection} from '../LaunchDirection';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control. */
export const Toggle: FC<ToggleProps> = ({label, hint, value, onChange}) => {
  const colours = useColours();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={styles.words}>
        <AppText>{label}</AppText>
        {hint !== undefined && (
          <AppText kind="small" colour="muted">
            {hint}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.picture}>
        <LaunchDirection>
          <Switch
            value={value}
            onColor={colours.link}
            offColor={colours.border}
            thumbStyle={{backgroundColor: colours.background}}
          />
        </LaunchDirection>
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  words: {flex: 1},
  picture: {pointerEvents: 'none'},
});
