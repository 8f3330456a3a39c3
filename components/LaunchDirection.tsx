import type {FC, PropsWithChildren} from 'react';
import {I18nManager, View} from 'react-native';

const direction = I18nManager.isRTL ? 'rtl' : 'ltr';

/**
 * ui-lib's switch and slider, and gesture-handler's swipe, read the direction
 * once at launch. This keeps their layout in step after a change of language.
 */
export const LaunchDirection: FC<PropsWithChildren> = ({children}) => (
  <View style={{direction}}>{children}</View>
);
