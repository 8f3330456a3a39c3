import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Empty when the phone has no IPv4 address on Wi-Fi. */
export type WifiLinkState = {
  address?: string;
  prefixLength?: number;
  gateway?: string;
  // Android only, and as the system gives them: unknown may be -127 or -1.
  rssiDbm?: number;
  frequencyMhz?: number;
  linkMbps?: number;
};

export interface Spec extends TurboModule {
  read(): Promise<WifiLinkState>;
  /**
   * Routes the app's new sockets over the Wi-Fi joined now, or as the system
   * chooses. Resolves to whether they are bound, which on iOS they never are.
   */
  setBound(bound: boolean): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWifiLink');
