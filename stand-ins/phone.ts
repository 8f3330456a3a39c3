import type {Files} from '../platform/files';
import type {Login} from '../platform/keychain';
import {PermissionError} from '../platform/permissionError';
import type {Platform} from '../platform/platform';
import type {OutgoingFile} from '../platform/sharing';
import type {Darkroom} from './pictures';

export type Permission = 'camera' | 'location' | 'library';

/** What the stand-in phone holds and what it was asked to do. */
export const createPhoneState = () => ({
  os: 'android' as Platform['system']['os'],
  locale: 'en-GB',
  denied: new Set<Permission>(),
  keyValues: new Map<string, string>(),
  keychain: new Map<string, Login>(),
  clipboard: '',
  /** Files that were shared or saved, as they were then. */
  exported: [] as (OutgoingFile & {bytes: Uint8Array})[],
  /** Whether the user goes through with the share sheet. */
  completesSharing: true,
  savedToLibrary: [] as string[],
  settingsOpened: 0,
  backgroundListeners: new Set<() => void>(),
});

export type PhoneState = ReturnType<typeof createPhoneState>;

export const createStandInPhone = (
  state: PhoneState,
  files: Files,
  darkroom: Darkroom,
): Pick<
  Platform,
  'keyValues' | 'keychain' | 'pictures' | 'locator' | 'sharing' | 'system'
> => {
  const need = (permission: Permission) => {
    if (state.denied.has(permission)) {
      throw new PermissionError();
    }
  };
  const send = async (file: OutgoingFile) => {
    const bytes = await files.readBytes(file.path);
    if (state.completesSharing) {
      state.exported.push({...file, bytes});
    }
    return state.completesSharing;
  };
  return {
    keyValues: {
      getItem: async key => state.keyValues.get(key) ?? null,
      setItem: async (key, value) => void state.keyValues.set(key, value),
      removeItem: async key => void state.keyValues.delete(key),
    },
    keychain: {
      load: async key => state.keychain.get(key),
      save: async (key, login) => void state.keychain.set(key, login),
      forget: async key => void state.keychain.delete(key),
      keys: async () => [...state.keychain.keys()],
    },
    pictures: {
      shrink: darkroom.shrink,
      async library() {
        need('library');
        return {uris: Array.from({length: 6}, (_, nth) => darkroom.scene(nth))};
      },
      async saveToLibrary(path) {
        need('library');
        state.savedToLibrary.push(path);
      },
    },
    locator: {
      async locate() {
        need('location');
        return {lat: 38.4237, lon: 27.1428, accuracyM: 8};
      },
    },
    sharing: {
      share: send,
      save: send,
      copyText: text => void (state.clipboard = text),
    },
    system: {
      os: state.os,
      model: 'Stand-in phone',
      appVersion: 'demo',
      locale: () => state.locale,
      onBackground(listener) {
        state.backgroundListeners.add(listener);
        return () => state.backgroundListeners.delete(listener);
      },
      openSettings: () => void state.settingsOpened++,
    },
  };
};
