import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../helpers/theme';
import {AppText} from './AppText';

/** Children side by side, wrapping when they do not fit. */
export const Inline: FC<PropsWithChildren> = ({children}) => (
  <View style={styles.inline}>{children}</View>
);

/** A part of a screen under a bold header. */
export const Block: FC<PropsWithChildren<{header?: string}>> = ({
  header,
  children,
}) => (
  <View style={styles.block}>
    {header !== undefined && (
      <AppText kind="header" role="heading">
        {header}
      </AppText>
    )}
    {children}
  </View>
);

/** Rows that run from edge to edge inside padded content. */
export const Rows: FC<PropsWithChildren> = ({children}) => (
  <View style={styles.rows}>{children}</View>
);

/** The page's margins, for a list's header or footer. */
export const Padded: FC<PropsWithChildren> = ({children}) => (
  <View style={styles.padded}>{children}</View>
);

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
  },
  block: {gap: space.m},
  rows: {marginHorizontal: -space.l},
  padded: {padding: space.l, gap: space.l},
});
