import {createSelector, createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {JobFile} from '../domain/job';
import type {ReadProblem} from './formats';
import {summaryOf} from './job-storage/jobIndex';
import type {JobEntry} from './job-storage/jobIndex';
import type {RootState} from './store';

interface JobsState {
  listing: 'loading' | 'ready' | 'failed';
  entries: Record<string, JobEntry>;
  /** Jobs that are in memory, each as the disk has it. */
  open: Record<string, JobFile>;
}

const initialState: JobsState = {listing: 'loading', entries: {}, open: {}};

export const jobsSlice = createSlice({
  name: 'jobs',
  initialState,
  reducers: {
    listed(state, {payload}: PayloadAction<JobEntry[]>) {
      state.listing = 'ready';
      state.entries = Object.fromEntries(
        payload.map(entry => [entry.id, entry]),
      );
    },
    listingFailed(state) {
      state.listing = 'failed';
    },
    stored(state, {payload}: PayloadAction<JobFile>) {
      const {id} = payload.job;
      const summary = summaryOf(payload);
      const known: JobEntry | undefined = state.entries[id];
      state.open[id] = payload;
      if (known?.problem || !shallowEqual(known?.summary, summary)) {
        state.entries[id] = {id, summary};
      }
    },
    othersClosed(state, {payload: id}: PayloadAction<string>) {
      state.open = id in state.open ? {[id]: state.open[id]} : {};
    },
    readFailed(
      state,
      {payload}: PayloadAction<{id: string; problem: ReadProblem}>,
    ) {
      state.entries[payload.id] = {...state.entries[payload.id], ...payload};
    },
    removed(state, {payload: id}: PayloadAction<string>) {
      delete state.entries[id];
      delete state.open[id];
    },
  },
});

/** Newest first, after any job that has no date because it could not be read. */
export const selectJobEntries = createSelector(
  (state: RootState) => state.jobs.entries,
  entries =>
    Object.values(entries)
      .map(entry => ({
        entry,
        time: entry.summary
          ? Date.parse(entry.summary.createdAt)
          : Number.MAX_VALUE,
      }))
      .sort((a, b) => b.time - a.time)
      .map(({entry}) => entry),
);

export const selectLastTechnician = (state: RootState) =>
  selectJobEntries(state).find(({summary}) => summary?.technician)?.summary
    ?.technician ?? '';
