import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import type {ComponentProps, ComponentType} from 'react';
import {Keyboard} from 'react-native';
import {Navigation} from 'react-native-navigation';
import type {routes} from '../views/routes';

export interface Route<View = ComponentType<never>> {
  /** A function, so that a phone loads a screen's code when it first opens. */
  view: () => View;
  /** Hides the tabs: for forms, cameras and what the customer is handed. */
  fullScreen?: boolean;
}

type Routes = typeof routes;
export type RouteName = keyof Routes;
type PropsOf<Name extends RouteName> = ComponentProps<
  ReturnType<Routes[Name]['view']>
>;
type PropsArgument<Name extends RouteName> =
  Record<string, never> extends PropsOf<Name>
    ? [props?: PropsOf<Name>]
    : [props: PropsOf<Name>];

export const ScreenIdContext = createContext('');

export const useScreenId = () => useContext(ScreenIdContext);

export const useNavigation = () => {
  const id = useScreenId();
  return useMemo(() => {
    // A second tap during the transition must not stack the screen twice.
    let pushing = false;
    return {
      push<Name extends RouteName>(
        name: Name,
        ...[props]: PropsArgument<Name>
      ) {
        if (!pushing) {
          pushing = true;
          Keyboard.dismiss();
          void Navigation.push<object>(id, {
            component: {name, passProps: props},
          }).finally(() => (pushing = false));
        }
      },
      /** Closes this screen; resolves once it has gone. */
      async back() {
        Keyboard.dismiss();
        await Navigation.pop(id);
      },
    };
  }, [id]);
};

/** False while another screen or tab covers this one. */
export const useIsShown = () => {
  const id = useScreenId();
  const [shown, setShown] = useState(true);
  useEffect(() => {
    const events = Navigation.events();
    const follow = (value: boolean) => (event: {componentId: string}) => {
      if (event.componentId === id) {
        setShown(value);
      }
    };
    const listeners = [
      events.registerComponentDidAppearListener(follow(true)),
      events.registerComponentDidDisappearListener(follow(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, [id]);
  return shown;
};
