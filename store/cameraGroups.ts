import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {storageModes} from '../domain/storage';
import {cameraGroupSchema} from '../domain/storageGroups';
import type {CameraGroup} from '../domain/storageGroups';

export const cameraGroupsSchema = v.object({
  groups: v.optional(v.array(cameraGroupSchema), () => []),
  /** What the calculator works out. */
  mode: v.optional(v.picklist(storageModes), 'disk'),
  /** Both as typed. */
  days: v.optional(v.string(), '30'),
  diskTb: v.optional(v.string(), '4'),
});

type StorageInputs = Omit<v.InferOutput<typeof cameraGroupsSchema>, 'groups'>;

export const cameraGroupsSlice = createSlice({
  name: 'cameraGroups',
  initialState: () => v.parse(cameraGroupsSchema, {}),
  reducers: {
    groupSaved({groups}, {payload: group}: PayloadAction<CameraGroup>) {
      const at = groups.findIndex(({id}) => id === group.id);
      groups[at < 0 ? groups.length : at] = group;
    },
    groupDeleted(state, {payload}: PayloadAction<string>) {
      state.groups = state.groups.filter(({id}) => id !== payload);
    },
    storageInputChanged: (
      state,
      {payload}: PayloadAction<Partial<StorageInputs>>,
    ) => ({...state, ...payload}),
  },
});

export const {groupSaved, groupDeleted, storageInputChanged} =
  cameraGroupsSlice.actions;
