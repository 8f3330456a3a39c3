import type {FC, PropsWithChildren, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {contentWidth, space, themedStyles} from '../helpers/theme';
import {useTopBar} from '../helpers/topBar';
import type {TopBar} from '../helpers/topBar';
import {AdBanner} from './ads/AdBanner';

export interface ScreenProps extends TopBar {
  /** The children fill the screen and do their own scrolling: a list, a camera. */
  fixed?: boolean;
  /** Stays below the content, within reach of a thumb. */
  footer?: ReactNode;
  /** For the first screen of a tab only. */
  withAd?: boolean;
}

/** What a scrolling view with fields in it needs, to stay usable under the keyboard. */
export const keyboardAware = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
} as const;

export const Screen: FC<PropsWithChildren<ScreenProps>> = ({
  fixed,
  footer,
  withAd,
  children,
  ...topBar
}) => {
  const styles = useLook();
  useTopBar(topBar);
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.screen}>
      {fixed ? (
        <View style={[styles.column, styles.fixed]}>{children}</View>
      ) : (
        <ScrollView
          {...keyboardAware}
          contentContainerStyle={[styles.column, styles.content]}>
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.column, styles.footer]}>{footer}</View>
      ) : null}
      {withAd && <AdBanner />}
    </SafeAreaView>
  );
};

const useLook = themedStyles(colours => ({
  screen: {flex: 1, backgroundColor: colours.background},
  column: {width: '100%', maxWidth: contentWidth, alignSelf: 'center'},
  fixed: {flex: 1},
  content: {padding: space.l, gap: space.xl},
  footer: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    gap: space.s,
    borderTopWidth: 1,
    borderColor: colours.divider,
  },
}));
