import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
}

export const EmptyState: FC<PropsWithChildren<EmptyStateProps>> = ({
  icon,
  title,
  text,
  children,
}) => (
  <View style={styles.empty}>
    <Icon name={icon} size={48} colour="muted" />
    <AppText kind="header" centred>
      {title}
    </AppText>
    {text !== undefined && (
      <AppText colour="muted" centred>
        {text}
      </AppText>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  empty: {alignItems: 'center', gap: space.m, padding: space.xl},
});
