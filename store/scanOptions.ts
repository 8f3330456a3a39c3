import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {scanWindow} from '../devices/discovery/types';
import {protocols} from '../domain/device';
import type {Protocol} from '../domain/device';

export const scanOptionsSchema = v.object({
  protocols: v.optional(
    v.pipe(v.array(v.picklist(protocols)), v.nonEmpty()),
    () => [...protocols],
  ),
  windowSeconds: v.optional(
    v.pipe(
      v.number(),
      v.toMinValue<number, number>(scanWindow.min),
      v.toMaxValue<number, number>(scanWindow.max),
    ),
    scanWindow.default,
  ),
  /** As typed; empty for none. */
  extraRange: v.optional(v.string(), ''),
});

export const scanOptionsSlice = createSlice({
  name: 'scanOptions',
  initialState: () => v.parse(scanOptionsSchema, {}),
  reducers: {
    /** The last one stays on. */
    protocolToggled(state, {payload}: PayloadAction<Protocol>) {
      const next = protocols.filter(
        name => state.protocols.includes(name) !== (name === payload),
      );
      if (next.length > 0) {
        state.protocols = next;
      }
    },
    windowChosen(state, {payload}: PayloadAction<number>) {
      state.windowSeconds = v.parse(
        scanOptionsSchema.entries.windowSeconds,
        Math.round(payload),
      );
    },
    extraRangeChosen(state, {payload}: PayloadAction<string>) {
      state.extraRange = payload;
    },
  },
});

export const {protocolToggled, windowChosen, extraRangeChosen} =
  scanOptionsSlice.actions;
