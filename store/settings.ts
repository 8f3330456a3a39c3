import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {companySchema} from '../domain/job';
import {languages} from '../domain/language';
import {unitSystems} from '../domain/units';
import {presetAddresses} from '../services/presetAddresses';
import type {ServiceAddresses} from '../services/presetAddresses';
import type {RootState} from './store';

export const languageChoices = ['system', ...languages] as const;
export const themeChoices = ['system', 'light', 'dark'] as const;

export const settingsSchema = v.object({
  appLanguage: v.optional(v.picklist(languageChoices), 'system'),
  theme: v.optional(v.picklist(themeChoices), 'system'),
  units: v.optional(v.picklist(unitSystems), 'metres'),
  company: v.optional(companySchema, {}),
  speedTestAddress: v.optional(v.string(), ''),
  warrantyAddress: v.optional(v.string(), ''),
  adFreeUntil: v.optional(v.string()),
  watermarkCredits: v.optional(v.number(), 0),
});

type SettingsState = v.InferOutput<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: () => v.parse(settingsSchema, {}),
  reducers: {
    settingsChanged: (
      state,
      {payload}: PayloadAction<Partial<SettingsState>>,
    ) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {settingsChanged} = settingsSlice.actions;

export const selectServiceAddresses = ({
  settings,
}: RootState): ServiceAddresses => ({
  speedTest: settings.speedTestAddress || presetAddresses.speedTest,
  warranty: settings.warrantyAddress || presetAddresses.warranty,
});
