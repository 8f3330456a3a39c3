import {AppState, Linking, Platform} from 'react-native';
import {getModel, getVersion} from 'react-native-device-info';
import type {PhoneSystem} from '../system';

// Screens ask on every change of state, and Hermes builds a native formatter to
// answer. The user can change the locale only while outside the app.
let locale: string | undefined;
AppState.addEventListener('change', () => (locale = undefined));

export const phoneSystem: PhoneSystem = {
  os: Platform.OS === 'ios' ? 'ios' : 'android',
  // Getters, so that start-up does not wait for the library.
  get model() {
    return getModel();
  },
  get appVersion() {
    return getVersion();
  },
  locale: () => (locale ??= new Intl.DateTimeFormat().resolvedOptions().locale),
  onBackground(listener) {
    // Not on `inactive`, which on iOS includes the local network prompt.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        listener();
      }
    });
    return () => subscription.remove();
  },
  openSettings: () => void Linking.openSettings(),
};
