import {useEffect, useRef} from 'react';
import {Navigation} from 'react-native-navigation';
import type {OptionsTopBarButton} from 'react-native-navigation';
import {useScreenId} from './navigation';
import {themes} from './theme';

export interface BarAction {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export interface TopBar {
  title: string;
  action?: BarAction;
  /** Replaces every way back: the arrow, the swipe and Android's button. */
  cancel?: BarAction;
}

const button = (
  id: string,
  text: string,
  disabled?: boolean,
): OptionsTopBarButton => ({
  id,
  text,
  accessibilityLabel: text,
  enabled: !disabled,
  color: themes.dark.onBar,
  disabledColor: themes.dark.onBarMuted,
  allCaps: false,
  showAsAction: 'always',
});

export const useTopBar = ({title, action, cancel}: TopBar) => {
  const id = useScreenId();
  const handlers = useRef({action, cancel});
  handlers.current = {action, cancel};

  const {label: actionLabel, disabled} = action ?? {};
  const {label: cancelLabel, disabled: cancelDisabled} = cancel ?? {};
  useEffect(() => {
    Navigation.mergeOptions(id, {
      topBar: {
        title: {text: title},
        rightButtons: actionLabel
          ? [button('action', actionLabel, disabled)]
          : [],
        // An empty list would take Android's back arrow away.
        ...(cancelLabel && {
          leftButtons: [button('cancel', cancelLabel, cancelDisabled)],
          // Android would bring the arrow back when the phone turns.
          backButton: {visible: false},
        }),
      },
      ...(cancelLabel && {
        popGesture: false,
        hardwareBackButton: {popStackOnPress: false},
      }),
    });
  }, [id, title, actionLabel, disabled, cancelLabel, cancelDisabled]);

  useEffect(() => {
    const listener =
      Navigation.events().registerNavigationButtonPressedListener(
        ({componentId, buttonId}) => {
          if (componentId === id) {
            handlers.current[
              buttonId === 'action' ? 'action' : 'cancel'
            ]?.onPress();
          }
        },
      );
    return () => listener.remove();
  }, [id]);
};
