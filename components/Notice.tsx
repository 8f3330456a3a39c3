import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, useColours} from '../helpers/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';
import {tones} from './tones';
import type {Tone} from './tones';

interface NoticeProps {
  tone?: Tone;
  title?: string;
  text?: string;
  /** The way on, such as Retry. */
  action?: {label: string; onPress(): void};
}

export const Notice: FC<PropsWithChildren<NoticeProps>> = ({
  tone = 'neutral',
  title,
  text,
  action,
  children,
}) => {
  const {ink, ground, icon} = tones[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, {backgroundColor: useColours()[ground]}]}>
      <Icon name={icon} colour={ink} />
      <View style={styles.words}>
        {title !== undefined && (
          <AppText kind="strong" colour={ink}>
            {title}
          </AppText>
        )}
        {text !== undefined && <AppText kind="small">{text}</AppText>}
        {children}
        {action && <Button kind="link" {...action} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.m,
    padding: space.m,
    borderRadius: radius,
  },
  words: {flex: 1, gap: space.xs},
});
