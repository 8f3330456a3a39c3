import {putPoint} from '../domain/pointEdits';
import {createMemoryFiles} from '../stand-ins/files';
import {createPhoneState} from '../stand-ins/phone';
import {buildJob} from '../tests/support/buildJob';
import {startStore} from '../tests/support/store';
import {addJob, editJob, loadJob, peekJob, saveJobIndex} from './jobs';
import {selectJobEntries} from './jobsSlice';

const customers = store =>
  selectJobEntries(store.getState())
    .map(({summary}) => summary?.customer)
    .sort();
const rename = (id, customer) =>
  editJob(id, draft => (draft.job.customer = customer));

const withJobs = async (count, points = 2) => {
  const [files, phone] = [createMemoryFiles(), createPhoneState()];
  const store = await startStore(files, phone);
  for (let n = 0; n < count; n++) {
    await store.dispatch(
      addJob(buildJob(points, {job: {id: `job-${n}`, customer: `Shop ${n}`}})),
    );
  }
  await store.dispatch(saveJobIndex());
  return {files, phone, store};
};

test('edits made at the same moment all land, in order, past one that fails', async () => {
  const {store, files} = await withJobs(1, 0);
  const results = await Promise.allSettled(
    ['a', 'b', 'x'.repeat(201), 'c'].map(name =>
      store.dispatch(
        editJob('job-0', draft =>
          putPoint(draft, {id: name[0], name, notes: ''}),
        ),
      ),
    ),
  );
  expect(results.map(({status}) => status)).toEqual([
    'fulfilled',
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  const reread = await (await startStore(files)).dispatch(peekJob('job-0'));
  expect(reread.points.map(({name}) => name)).toEqual(['a', 'b', 'c']);
  expect(reread).toStrictEqual(store.getState().jobs.open['job-0']);
});

test.each([
  [
    'a number that JSON cannot hold',
    draft => (draft.points[0].order = Infinity),
  ],
  ['a latitude off the globe', draft => (draft.points[1].lat = 91)],
  [
    'a note past the limit',
    draft => (draft.points[0].notes = 'x'.repeat(20001)),
  ],
  [
    'a 513th position',
    draft => putPoint(draft, {id: 'more', name: '', notes: ''}),
  ],
  [
    '2,001 photos',
    draft =>
      (draft.photos = Array(2001).fill({
        id: 'p',
        pointId: 'point-1',
        fileUri: 'photos/p.jpg',
      })),
  ],
  ['a missing job', draft => delete draft.job],
  ['another id', draft => (draft.job.id = 'job-1')],
])('a change that could not be read back is refused: %s', async (_, change) => {
  const {store, files} = await withJobs(1, 512);
  const [before, paths] = [store.getState().jobs, files.paths()];
  await expect(store.dispatch(editJob('job-0', change))).rejects.toThrow();
  expect(store.getState().jobs).toBe(before);
  expect(files.paths()).toEqual(paths);
});

test('a field that the schema lacks reaches neither state nor disk', async () => {
  const {store, files} = await withJobs(1);
  await store.dispatch(
    editJob('job-0', draft => (draft.points[0].payload = 'secret')),
  );
  expect(JSON.stringify(store.getState())).not.toContain('secret');
  expect(await files.readText('/data/jobs/job-0/job-2.json')).not.toContain(
    'secret',
  );
});

test('a second job with the same id is refused', async () => {
  const {store} = await withJobs(1);
  await expect(
    store.dispatch(addJob(buildJob(0, {job: {id: 'job-0'}}))),
  ).rejects.toThrow(/already/);
});

test('an edit touches only its own job, and start-up reads only the index', async () => {
  const {store, files, phone} = await withJobs(20);
  const writes = jest.spyOn(files, 'writeText');
  await store.dispatch(rename('job-3', 'Renamed'));
  expect(writes.mock.calls.map(([path]) => path)).toEqual([
    '/data/jobs-changed/job-3',
    '/data/jobs/job-3/job.part',
  ]);

  phone.backgroundListeners.forEach(listener => listener());
  await store.dispatch(peekJob('job-3'));
  const reads = jest.spyOn(files, 'readText');
  expect(customers(await startStore(files))).toContain('Renamed');
  expect(reads.mock.calls).toEqual([['/data/job-index.json']]);
});

test('after a crash, only the changed jobs are read again', async () => {
  const {store, files} = await withJobs(20);
  await store.dispatch(rename('job-3', 'Renamed'));
  const reads = jest.spyOn(files, 'readText');
  expect(customers(await startStore(files))).toContain('Renamed');
  expect(reads.mock.calls).toEqual([
    ['/data/job-index.json'],
    ['/data/jobs/job-3/job-2.json'],
  ]);
});

test.each([
  ['lost', undefined],
  ['empty', ''],
  ['cut short', '{"version":1,"jobs":[{"id":"jo'],
  ['of another version', '{"version":2,"jobs":[]}'],
  ['out of date', '{"version":1,"jobs":[{"id":"gone"}]}'],
])('an index that is %s is rebuilt', async (_, text) => {
  const {files} = await withJobs(3);
  const path = '/data/job-index.json';
  const whole = await files.readText(path);
  await (text === undefined ? files.remove(path) : files.writeText(path, text));
  expect(customers(await startStore(files))).toEqual([
    'Shop 0',
    'Shop 1',
    'Shop 2',
  ]);
  expect(await files.readText(path)).toBe(whole);
});

test.each([
  ['damaged', '{"version":1,"job":'],
  ['newer', '{"version":2,"site":{}}'],
])('a %s job is never written over', async (problem, text) => {
  const {files} = await withJobs(1);
  await files.writeText('/data/jobs/job-0/job-1.json', text);
  await files.writeText('/data/jobs/job-0/photos/a.jpg', 'photo');
  const store = await startStore(files);
  const paths = files.paths();
  await store.dispatch(loadJob('job-0'));
  expect(store.getState().jobs.entries['job-0'].problem).toBe(problem);
  await expect(store.dispatch(rename('job-0', 'Lost'))).rejects.toThrow();
  expect(files.paths()).toEqual(paths);
  expect(await files.readText('/data/jobs/job-0/job-1.json')).toBe(text);
});

test('opening a job removes photos that a kill left, and nothing else', async () => {
  const files = createMemoryFiles();
  const photos = [{id: 'a', pointId: 'point-1', fileUri: 'photos/a.jpg'}];
  await (
    await startStore(files)
  ).dispatch(addJob(buildJob(1, {job: {id: 'j'}, photos})));
  for (const name of [
    'photos/a.jpg',
    'photos/left.jpg',
    'records/r.pdf',
    'records/b.jpg',
  ]) {
    await files.writeText(`/data/jobs/j/${name}`, 'x');
  }
  await (await startStore(files)).dispatch(loadJob('j'));
  expect(files.paths().filter(path => /jpg|pdf/.test(path))).toEqual([
    '/data/jobs/j/photos/a.jpg',
    '/data/jobs/j/records/b.jpg',
    '/data/jobs/j/records/r.pdf',
  ]);
});
