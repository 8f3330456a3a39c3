import type {ComponentType, FC, PropsWithChildren} from 'react';
import {RawIntlProvider} from 'react-intl';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Navigation} from 'react-native-navigation';
import type {NavigationFunctionComponent} from 'react-native-navigation';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {DialogHost} from '../components/dialogs';
import {createDeviceLink} from '../devices/deviceLink';
import {isRightToLeft, languageOfLocale} from '../domain/language';
import {AppContext, useApp} from '../helpers/app';
import type {App} from '../helpers/app';
import {intlFor} from '../helpers/locale';
import {ScreenIdContext} from '../helpers/navigation';
import type {Route} from '../helpers/navigation';
import {useColours} from '../helpers/theme';
import type {NativeViews} from '../platform/nativeViews';
import type {Platform} from '../platform/platform';
import type {createServices} from '../services/createServices';
import {useAppSelector} from '../store/hooks';
import {selectServiceAddresses} from '../store/settings';
import {createAppStore} from '../store/store';
import type {AppStore, RootState} from '../store/store';
import {FaultBoundary} from './FaultBoundary';
import {routes} from './routes';
import {showTabs} from './tabs';

/** What a phone, the browser or a test picks for the app. */
export interface Host {
  platform: Platform;
  views: NativeViews;
  createServices: typeof createServices;
}

const languageIn = ({settings}: RootState, {system}: Platform) =>
  settings.appLanguage === 'system'
    ? languageOfLocale(system.locale())
    : settings.appLanguage;

const Surroundings: FC<PropsWithChildren> = ({children}) => {
  const {platform} = useApp();
  const language = useAppSelector(state => languageIn(state, platform));
  const direction = isRightToLeft(language) ? 'rtl' : 'ltr';
  const backgroundColor = useColours().background;
  return (
    <RawIntlProvider value={intlFor(language)}>
      <GestureHandlerRootView
        style={[styles.root, {direction, backgroundColor}]}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <DialogHost>
            <FaultBoundary>{children}</FaultBoundary>
          </DialogHost>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RawIntlProvider>
  );
};

const register = (name: string, route: Route, app: App, store: AppStore) => {
  const Registered: NavigationFunctionComponent = ({componentId, ...props}) => {
    const View = route.view() as ComponentType<object>;
    return (
      <AppContext value={app}>
        <Provider store={store}>
          <ScreenIdContext value={componentId}>
            <Surroundings>
              <View {...props} />
            </Surroundings>
          </ScreenIdContext>
        </Provider>
      </AppContext>
    );
  };
  Registered.options = {bottomTabs: {visible: !route.fullScreen}};
  Navigation.registerComponent(name, () => Registered);
};

/** Registers the screens, and shows the tabs once stored state has been read. */
export const startApp = ({platform, views, ...host}: Host) => {
  const app: App = {
    platform,
    views,
    deviceLink: createDeviceLink(platform),
    services: host.createServices(platform, () =>
      selectServiceAddresses(store.getState()),
    ),
  };
  const {store, loaded} = createAppStore(app);
  for (const [name, route] of Object.entries(routes)) {
    register(name, route, app, store);
  }

  const language = () => languageIn(store.getState(), platform);
  let shown: string | undefined;
  Navigation.events().registerAppLaunchedListener(async () => {
    await loaded;
    shown = language();
    await showTabs(language(), 'scanner');
  });
  store.subscribe(() => {
    if (shown && shown !== language()) {
      shown = language();
      void showTabs(language(), 'settings');
    }
  });
  return {app, store};
};

const styles = StyleSheet.create({root: {flex: 1}});
