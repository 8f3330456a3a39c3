import {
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
