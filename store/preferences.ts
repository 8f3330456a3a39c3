/** Keeps the settings, the scan options and the camera groups, through redux-persist. */
import type {Reducer, Store} from '@reduxjs/toolkit';
import {getStoredState, persistReducer, persistStore} from 'redux-persist';
import type {PersistedState, Persistor} from 'redux-persist';
import * as v from 'valibot';
import type {KeyValues} from '../platform/files';
import {cameraGroupsSchema} from './cameraGroups';
import {
  decoding,
  preferencesFormat,
  problemOf,
  StoredDataError,
  upgraded,
} from './formats';
import {preferencesSlice} from './preferencesSlice';
import type {PreferencesProblem} from './preferencesSlice';
import {scanOptionsSchema} from './scanOptions';
import {settingsSchema} from './settings';

const key = 'preferences';
const storedKey = `persist:${key}`;
/** How long start-up waits before it shows the app on default settings. */
const patienceMs = 3000;
/** Android cannot read back a value of 2 MB, and a character takes up to three bytes. */
const maxLength = 300000;

const preferencesSchema = v.partial(
  v.object({
    settings: settingsSchema,
    scanOptions: scanOptionsSchema,
    cameraGroups: cameraGroupsSchema,
  }),
);

const parsePreferences = async (text: string) => {
  const storage = {getItem: async () => text, setItem() {}, removeItem() {}};
  const stored = (await getStoredState({key, storage}).catch(() => {
    throw new StoredDataError('damaged');
  })) as NonNullable<PersistedState>;
  return decoding(() => ({
    ...v.parse(
      preferencesSchema,
      upgraded({...stored}, stored._persist.version, preferencesFormat),
    ),
    _persist: stored._persist,
  }));
};

export const createPreferenceStorage = (keyValues: KeyValues) => {
  let store: Store;
  let persistor: Persistor;
  let showApp = () => {};
  let readAgain = () => {};
  /** The latest value, until the phone has it. */
  let unsaved: string | undefined;

  const report = (problem?: PreferencesProblem) =>
    store.dispatch(preferencesSlice.actions.reported(problem));

  /** redux-persist writes nothing before this resolves, so what is stored stays as it is. */
  const readUntilReadable = async () => {
    for (;;) {
      try {
        const text = await keyValues.getItem(storedKey);
        const stored = text === null ? undefined : await parsePreferences(text);
        report();
        return stored;
      } catch (error) {
        report(problemOf(error));
        showApp();
        await new Promise<void>(resolve => (readAgain = resolve));
      }
    }
  };

  /** Stores nothing that the next launch could not read back. */
  const write = async (text: string) => {
    unsaved = text;
    try {
      await parsePreferences(text);
      if (text.length > maxLength) {
        throw new RangeError('The preferences are too large to store.');
      }
      await keyValues.setItem(storedKey, text);
      if (unsaved === text) {
        unsaved = undefined;
        report();
      }
    } catch {
      report('notSaved');
    }
  };

  /** Writes whatever is waiting or failed before; resolves to whether all is stored. */
  const flush = async () => {
    await persistor.flush();
    if (unsaved !== undefined) {
      await write(unsaved);
    }
    return persistor.getState().bootstrapped && unsaved === undefined;
  };

  return {
    wrap: <State>(reducer: Reducer<State>) =>
      persistReducer(
        {
          key,
          version: preferencesFormat.version,
          whitelist: Object.keys(preferencesSchema.entries),
          storage: {...keyValues, setItem: (_, text) => write(text)},
          getStoredState: readUntilReadable,
          // After its own timeout, redux-persist would store the defaults.
          timeout: 0,
        },
        reducer,
      ) as unknown as Reducer<State>,

    /** Resolves once the preferences are in, or are known to be late or unreadable. */
    start: (started: Store) =>
      new Promise<void>(resolve => {
        const late = setTimeout(() => {
          report('slow');
          resolve();
        }, patienceMs);
        showApp = () => {
          clearTimeout(late);
          resolve();
        };
        store = started;
        persistor = persistStore(store, null, showApp);
      }),

    flush,

    async retry() {
      readAgain();
      await flush();
    },

    /** Carries on from the present values, keeping the old ones under another key. */
    async startAfresh() {
      const text = await keyValues.getItem(storedKey);
      if (text !== null) {
        await keyValues.setItem(`${storedKey}:set-aside`, text);
        await keyValues.removeItem(storedKey);
      }
      readAgain();
    },
  };
};

export type PreferenceStorage = ReturnType<typeof createPreferenceStorage>;
