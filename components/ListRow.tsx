import type {FC, PropsWithChildren, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {PressableProps} from 'react-native';
import {useRightToLeft} from '../helpers/locale';
import {space, themedStyles} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';

export interface ListRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  detail?: string;
  icon?: IconName;
  /** At the far end of the row, before the arrow. */
  trailing?: ReactNode;
  /** Turns the row red. Say why in a badge too. */
  alarming?: boolean;
  onPress?(): void;
}

/** Children, such as badges, go under the detail. */
export const ListRow: FC<PropsWithChildren<ListRowProps>> = ({
  title,
  detail,
  icon,
  trailing,
  alarming,
  onPress,
  children,
  ...accessibility
}) => {
  const styles = useLook();
  const onward = useRightToLeft() ? 'left' : 'right';
  const ink = alarming ? 'error' : 'text';
  const look = [styles.row, alarming && styles.alarming];
  const content = (
    <>
      {icon && <Icon name={icon} size={24} colour={ink} />}
      <View style={styles.words}>
        <AppText kind="strong" colour={ink}>
          {title}
        </AppText>
        {detail ? (
          <AppText kind="small" colour="muted" numberOfLines={3}>
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      {...accessibility}
      onPress={() => onPress()}
      style={({pressed}) => [look, pressed && styles.pressed]}>
      {content}
      <Icon name={onward} size={16} colour="muted" />
    </Pressable>
  ) : (
    <View {...accessibility} style={look}>
      {content}
    </View>
  );
};

const useLook = themedStyles(colours => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    backgroundColor: colours.background,
    borderBottomWidth: 1,
    borderColor: colours.divider,
  },
  alarming: {backgroundColor: colours.errorGround},
  pressed: {backgroundColor: colours.pressed},
  words: {flex: 1, gap: space.xs},
}));
