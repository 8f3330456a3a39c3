/** The samples in tests/stored are what released versions wrote. They never change. */
import {readFileSync} from 'node:fs';
import {createMemoryFiles} from '../stand-ins/files';
import {createPhoneState} from '../stand-ins/phone';
import {startStore} from '../tests/support/store';
import {upgraded} from './formats';
import {peekJob} from './jobs';

const sample = name => readFileSync(`tests/stored/${name}.json`, 'utf8');

test('a job of version 1 opens whole', async () => {
  const {version, ...job} = JSON.parse(sample('job-v1'));
  const files = createMemoryFiles();
  await files.writeText(
    `/data/jobs/${job.job.id}/job-7.json`,
    sample('job-v1'),
  );
  const store = await startStore(files);
  expect(version).toBe(1);
  expect(store.getState().jobs.entries[job.job.id].summary?.status).toBe(
    'installed',
  );
  expect(await store.dispatch(peekJob(job.job.id))).toMatchObject(job);
});

test('preferences of version 1 open whole', async () => {
  const slices = JSON.parse(sample('preferences-v1'));
  const phone = createPhoneState();
  // redux-persist stores each slice as JSON text within a JSON object.
  const stored = Object.entries({
    ...slices,
    _persist: {version: 1, rehydrated: true},
  }).map(([name, slice]) => [name, JSON.stringify(slice)]);
  phone.keyValues.set(
    'persist:preferences',
    JSON.stringify(Object.fromEntries(stored)),
  );
  expect((await startStore(undefined, phone)).getState()).toMatchObject(slices);
});

test('migrations run in order, from the stored version on', () => {
  const step =
    n =>
    ({trail}) => ({trail: `${trail}${n}`});
  const format = {version: 4, migrations: {2: step(2), 3: step(3), 4: step(4)}};
  expect(upgraded({trail: ''}, 2, format)).toEqual({trail: '34'});
  expect(upgraded({trail: ''}, 4, format)).toEqual({trail: ''});
  expect(() => upgraded({}, 5, format)).toThrow(/newer/);
  expect(() => upgraded({}, undefined, format)).toThrow(/damaged/);
});
