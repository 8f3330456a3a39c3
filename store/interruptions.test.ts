/** Runs a day's work again and again, breaking it at each file operation in turn. */
import {removePoint} from '../domain/pointEdits';
import {createMemoryFiles} from '../stand-ins/files';
import {buildJob} from '../tests/support/buildJob';
import {startStore} from '../tests/support/store';
import {summaryOf} from './job-storage/jobIndex';
import {
  addJob,
  deleteJob,
  editJob,
  listJobs,
  peekJob,
  saveJobIndex,
} from './jobs';

const photo = n => ({
  id: `photo-${n}`,
  pointId: `point-${n}`,
  fileUri: `photos/${n}.jpg`,
});
const job = id =>
  buildJob(2, {job: {id, customer: id}, photos: [photo(1), photo(2)]});

const steps = [
  editJob('a', draft => (draft.job.customer = 'Renamed')),
  editJob('a', draft => removePoint(draft, 'point-1')),
  saveJobIndex(),
  editJob('a', draft => (draft.job.customer = 'Renamed again')),
  addJob(buildJob(1, {job: {id: 'c'}})),
  listJobs(),
  deleteJob('b'),
];

const usedPhone = async () => {
  const files = createMemoryFiles();
  const store = await startStore(files);
  for (const id of ['a', 'b']) {
    await store.dispatch(addJob(job(id)));
    await store.dispatch(editJob(id, draft => (draft.job.phone = '1')));
    await files.writeText(`/data/jobs/${id}/photos/1.jpg`, 'photo');
    await files.writeText(`/data/jobs/${id}/photos/2.jpg`, 'photo');
  }
  await store.dispatch(saveJobIndex());
  return files;
};

/** Operations for which `breaks` is true are left half done, and reject. */
const breakable = (files, breaks) => {
  const halfDone = {
    writeText: (path, text) =>
      files.writeText(path, text.slice(0, text.length / 2)),
    remove: path =>
      files.remove(
        files.paths().find(inner => inner.startsWith(`${path}/`)) ?? '/none',
      ),
  };
  const broken = {...files};
  for (const name of ['readText', 'writeText', 'move', 'remove', 'list']) {
    broken[name] = async (...args) => {
      const fault = breaks(name);
      if (fault === 'half') {
        await halfDone[name]?.(...args);
      }
      if (fault) {
        throw new Error('broken');
      }
      return files[name](...args);
    };
  }
  return broken;
};

/** Every job as a new launch finds it, each checked against the list and the disk. */
const jobsOn = async files => {
  const store = await startStore(files);
  const found = {};
  for (const [id, entry] of Object.entries(store.getState().jobs.entries)) {
    found[id] = await store.dispatch(peekJob(id));
    expect(entry).toEqual({id, summary: summaryOf(found[id])});
    for (const {fileUri} of found[id].photos) {
      expect(files.paths()).toContain(`/data/jobs/${id}/${fileUri}`);
    }
  }
  expect((await files.list('/data/jobs')).sort()).toEqual(
    Object.keys(found).sort(),
  );
  return found;
};

const run = async (work, faultAt = (_nth, _name) => undefined) => {
  const files = await usedPhone();
  let armed = false;
  let operations = 0;
  const store = await startStore(
    breakable(files, name => armed && faultAt(operations++, name)),
  );
  armed = true;
  const done = [];
  for (const step of work) {
    await store.dispatch(step).then(
      () => done.push(step),
      () => {},
    );
  }
  return {
    operations,
    done,
    listed: Object.keys(store.getState().jobs.entries),
    jobs: await jobsOn(files),
  };
};

const faults = {
  'a kill': at => nth => (nth === at ? 'half' : nth > at),
  'a single failure': at => nth => nth === at && 'half',
  'a disk that fills': at => (nth, name) =>
    nth >= at && name === 'writeText' && 'half',
};

test.each(Object.keys(faults))(
  '%s at any step keeps exactly what was reported as saved',
  async kind => {
    const {operations} = await run(steps);
    expect(operations).toBeGreaterThan(30);
    for (let at = 0; at < operations; at++) {
      const {done, listed, jobs} = await run(steps, faults[kind](at));
      // A job that left the list is deleted, even if its files could not all be removed then.
      const saved = steps.filter(
        step =>
          done.includes(step) ||
          (step === steps.at(-1) && !listed.includes('b')),
      );
      expect({at, jobs}).toEqual({at, jobs: (await run(saved)).jobs});
    }
  },
);

test('a job can be deleted from a full disk', async () => {
  const files = await usedPhone();
  const store = await startStore(files);
  files.setFull(true);
  await store.dispatch(deleteJob('b'));
  expect(Object.keys(await jobsOn(files))).toEqual(['a']);
});
