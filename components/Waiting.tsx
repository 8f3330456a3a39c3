import type {FC} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {space, useColours} from '../helpers/theme';
import {AppText} from './AppText';

/** For a wait whose length is not known. */
export const Waiting: FC<{label: string}> = ({label}) => (
  <View aria-live="polite" style={styles.waiting}>
    <ActivityIndicator color={useColours().text} />
    <AppText colour="muted" centred>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  waiting: {alignItems: 'center', gap: space.m, padding: space.xl},
});
