import {useRef} from 'react';
import type {FC, PropsWithChildren} from 'react';
import {Pressable, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type {SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useDirection, useTranslate} from '../helpers/locale';
import {space, themedStyles} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {LaunchDirection} from './LaunchDirection';
import {ListRow} from './ListRow';
import type {ListRowProps} from './ListRow';
import {common} from './messages';

/** A row with a red Delete behind it, which a screen reader gets as an action. */
export const SwipeRow: FC<
  PropsWithChildren<ListRowProps & {onDelete(): void}>
> = ({onDelete, onPress, ...row}) => {
  const styles = useLook();
  const direction = useDirection();
  const label = useTranslate()(common.delete);
  const action = (
    _progress: unknown,
    _shift: unknown,
    swipeable: SwipeableMethods,
  ) => (
    <Pressable
      aria-hidden
      style={styles.action}
      onPress={() => {
        swipeable.close();
        onDelete();
      }}>
      <Icon name="delete" colour="onDestructive" />
      <AppText kind="tag" colour="onDestructive">
        {label}
      </AppText>
    </Pressable>
  );
  // A mouse that ends a swipe on the row also clicks it.
  const swiped = useRef(false);
  return (
    <LaunchDirection>
      <Swipeable
        overshootRight={false}
        renderRightActions={action}
        onSwipeableOpenStartDrag={() => (swiped.current = true)}
        onSwipeableClose={() => (swiped.current = false)}>
        <View style={{direction}}>
          <ListRow
            {...row}
            onPress={onPress && (() => swiped.current || onPress())}
            accessibilityActions={[{name: 'delete', label}]}
            onAccessibilityAction={onDelete}
          />
        </View>
      </Swipeable>
    </LaunchDirection>
  );
};

const useLook = themedStyles(colours => ({
  action: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: colours.destructive,
  },
}));
