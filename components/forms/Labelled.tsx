import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../helpers/theme';
import {AppText} from '../AppText';

export interface LabelledProps {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export const Labelled: FC<PropsWithChildren<LabelledProps>> = ({
  label,
  required,
  hint,
  error,
  children,
}) => (
  <View style={styles.field}>
    <View style={styles.label}>
      <AppText kind="small" style={styles.words}>
        {label}
      </AppText>
      {required && (
        <AppText kind="small" colour="error" aria-hidden>
          *
        </AppText>
      )}
    </View>
    {children}
    {error ? (
      <AppText kind="small" colour="error" role="alert">
        {error}
      </AppText>
    ) : hint ? (
      <AppText kind="small" colour="muted">
        {hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: space.xs},
  label: {flexDirection: 'row', gap: 2},
  words: {flexShrink: 1},
});
