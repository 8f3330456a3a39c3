import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Lets the user choose a place, and copies the file there. False if cancelled. */
  save(path: string, name: string, mimeType: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  'NativeDocumentSaverAndroid',
);
