import {act} from '@testing-library/react-native';
import {addJob, editJob} from '../../store/jobs';
import {
  shown,
  back,
  dontSee,
  launch,
  press,
  see,
  swipeToDelete,
  tab,
  type,
} from '../../tests/support/app';
import {buildJob, openJob} from '../../tests/support/jobs';

test('acceptance check 1: an empty app shows the empty state, and a saved job is listed', async () => {
  const {files, phone} = await launch();
  await tab('jobs');
  see('Create your first job');
  await press('New job');
  await press('Save');
  see('This is required.');
  await type('Customer', ' Example Market ');
  await press('Save');
  see('Add point');
  await back();
  see('Example Market');
  see('Draft');
  dontSee('Create your first job');

  await launch({files, phone});
  await tab('jobs');
  see('Example Market');
});

test('acceptance check 12: deleting a job takes its photos off the disk', async () => {
  const app = await launch();
  const file = buildJob();
  await openJob(app, file);
  await press('Add point');
  await press('Take photo');
  await press('Capture');
  await press('Done');
  await press('From library');
  await press('Photo 2');
  await press('Add photos (1)');
  await press('Save');
  see('2 photos');
  await app.files.writeText(`/cache/jobs/${file.job.id}/preview.pdf`, 'draft');
  expect(app.files.paths().filter(path => path.endsWith('.jpg'))).toHaveLength(
    2,
  );

  await back();
  await swipeToDelete('Example Market');
  await press('Delete');
  see('Create your first job');
  expect(app.files.paths()).toEqual(['/data/job-index.json']);
  expect(await app.files.readText('/data/job-index.json')).not.toContain(
    'Example',
  );
});

test('deleting names every issued record, and Cancel keeps the job', async () => {
  const record = {
    type: 'acceptance',
    language: 'en',
    includePhotos: true,
    fingerprint: '0',
    createdAt: '2027-01-06T14:30:00+03:00',
    watermarked: false,
    signed: true,
    fileUri: 'records/1.pdf',
    bytes: 1,
  };
  const {store, files, phone} = await launch();
  const records = [
    {...record, reportId: 'A-01', signed: false},
    {...record, reportId: 'A-02', sharedAt: record.createdAt},
    {...record, reportId: 'A-03'},
  ];
  await act(() => store.dispatch(addJob(buildJob(1, {records}))));
  await launch({files, phone});
  await tab('jobs');
  await swipeToDelete('Example Market');
  see(
    /go with it: • A-01 · Never shared.* • A-02 · Signed • A-03 · Signed · Never shared/,
  );
  await press('Cancel');
  see('Example Market');
});

test('search ignores case, accents and word order; a new job gets the last technician', async () => {
  const {store} = await launch();
  const jobs = [
    {
      customer: 'Işık Çarşı',
      address: 'İzmir',
      technician: 'Technician 2',
      createdAt: '2027-01-05T09:00:00Z',
    },
    {customer: 'Example Market', createdAt: '2027-01-04T09:00:00Z'},
  ];
  for (const job of jobs) {
    await act(() => store.dispatch(addJob(buildJob(0, {job}))));
  }
  await tab('jobs');
  await type('Search by customer or address', 'izmir  isik');
  see('Işık Çarşı');
  dontSee('Example Market');
  await type('Search by customer or address', 'depot');
  see(/No job matches/);
  await press('New job');
  expect(shown().getByLabelText('Technician').props.value).toBe('Technician 2');
});

test('on a full disk the form stays, and saves once there is room', async () => {
  const app = await launch();
  await openJob(app, buildJob());
  await press('Edit');
  await type('Customer', 'Example Depot');
  app.files.setFull(true);
  await press('Save');
  see('Not saved');
  await press('OK');
  app.files.setFull(false);
  await press('Save');
  see('Example Depot');
  see('Add point');
});

test('a damaged job is marked in the list, and its earlier copy can be opened', async () => {
  const {store, files, phone} = await launch();
  await act(() => store.dispatch(addJob(buildJob(2, {job: {id: '3fa91c00'}}))));
  await act(() =>
    store.dispatch(editJob('3fa91c00', draft => (draft.job.phone = '1'))),
  );
  await files.writeText('/data/jobs/3fa91c00/job-2.json', '');
  await launch({files, phone});
  await tab('jobs');
  see('Damaged');
  await press('Job 3FA91C');
  await press('Open the earlier copy');
  see('Position 2');
  expect(files.paths()).toContain('/data/jobs/3fa91c00/job-2.json.damaged');
  await back();
  see('Example Market');
  dontSee('Damaged');
});

test('a list that cannot be read is not shown as empty', async () => {
  const {store, files, phone} = await launch();
  await act(() => store.dispatch(addJob(buildJob())));
  jest.spyOn(files, 'list').mockRejectedValueOnce(new Error('broken'));
  await launch({files, phone});
  await tab('jobs');
  see(/could not read your jobs/);
  dontSee('Create your first job');
  await press('Retry');
  see('Example Market');
});

test('a phone number and a model typed on an Arabic keyboard are stored as clean ones', async () => {
  const {store} = await launch();
  await tab('jobs');
  await press('New job');
  await type('Customer', 'Example Market');
  await type('Phone', '\u202a+٩٦٦ ٥٥٥ ٠١٠٠\u202c');
  await type('Camera model', 'DS\u2013٢CD٢١٤٣');
  await press('Save');
  expect(Object.values(store.getState().jobs.open)).toMatchObject([
    {job: {phone: '+966 555 0100', cameraModel: 'DS-2CD2143'}},
  ]);
});
