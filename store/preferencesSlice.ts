import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {ReadProblem} from './formats';
import type {RootState, Thunk} from './store';

export type PreferencesProblem = ReadProblem | 'slow' | 'notSaved';

/** How the stored preferences are faring; the preferences themselves have their own slices. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {} as {problem?: PreferencesProblem},
  reducers: {
    reported(state, {payload}: PayloadAction<PreferencesProblem | undefined>) {
      state.problem = payload;
    },
  },
});

/** False while the app runs on defaults in place of what is stored. */
export const selectPreferencesRead = ({preferences: {problem}}: RootState) =>
  problem === undefined || problem === 'notSaved';

export const retryPreferences =
  (): Thunk<Promise<void>> =>
  (_dispatch, _getState, {preferenceStorage}) =>
    preferenceStorage.retry();

export const setPreferencesAside =
  (): Thunk<Promise<void>> =>
  (_dispatch, _getState, {preferenceStorage}) =>
    preferenceStorage.startAfresh();
