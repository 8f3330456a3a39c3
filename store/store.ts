import {combineReducers, configureStore} from '@reduxjs/toolkit';
import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {DeviceLink} from '../devices/deviceLink';
import type {Platform} from '../platform/platform';
import type {Services} from '../services/createServices';
import {cameraGroupsSlice} from './cameraGroups';
import {createJobStorage} from './job-storage/jobStorage';
import type {JobStorage} from './job-storage/jobStorage';
import {listJobs, saveJobIndex} from './jobs';
import {jobsSlice} from './jobsSlice';
import {createPreferenceStorage} from './preferences';
import type {PreferenceStorage} from './preferences';
import {preferencesSlice} from './preferencesSlice';
import {scannerSlice} from './scanner';
import {scanOptionsSlice} from './scanOptions';
import {settingsSlice} from './settings';

/** What thunks and screens work with. */
export interface Backing {
  platform: Platform;
  deviceLink: DeviceLink;
  services: Services;
}

interface ThunkBacking extends Backing {
  jobStorage: JobStorage;
  preferenceStorage: PreferenceStorage;
}

const reducer = combineReducers({
  settings: settingsSlice.reducer,
  cameraGroups: cameraGroupsSlice.reducer,
  scanOptions: scanOptionsSlice.reducer,
  scanner: scannerSlice.reducer,
  jobs: jobsSlice.reducer,
  preferences: preferencesSlice.reducer,
});

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkBacking, UnknownAction>;
export type Thunk<Result> = ThunkAction<
  Result,
  RootState,
  ThunkBacking,
  UnknownAction
>;

/**
 * `loaded` resolves, and never rejects, once the screens may be shown. It does
 * not wait for the job list, which has a state of its own for that.
 */
export const createAppStore = (backing: Backing) => {
  const {files, keyValues, system} = backing.platform;
  const preferenceStorage = createPreferenceStorage(keyValues);
  const extraArgument: ThunkBacking = {
    ...backing,
    jobStorage: createJobStorage(files),
    preferenceStorage,
  };
  const store = configureStore({
    reducer: preferenceStorage.wrap(reducer),
    // Both checks walk the whole of an open job on every action.
    middleware: defaults =>
      defaults({
        thunk: {extraArgument},
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
  const loaded = preferenceStorage.start(store);
  void store.dispatch(listJobs());
  system.onBackground(() => {
    void preferenceStorage.flush();
    void store.dispatch(saveJobIndex());
  });
  return {store, loaded};
};

export type AppStore = ReturnType<typeof createAppStore>['store'];
