import {fireEvent} from '@testing-library/react-native';
import {Image} from 'react-native';
import {dontSee, launch, press, see, shown} from '../../tests/support/app';
import {buildJob, openJob} from '../../tests/support/jobs';

test('an installed photo is saved at once, and one that cannot be leaves no file', async () => {
  const app = await launch();
  const at = '2027-01-06T10:00:00+03:00';
  const file = buildJob(1, {
    handovers: [
      {
        id: 'h',
        pointId: 'point-1',
        deviceSerial: 'SN0001',
        source: 'typed',
        at,
      },
    ],
  });
  const photos = () => app.store.getState().jobs.open[file.job.id].photos;
  const pictures = () =>
    app.files.paths().filter(path => path.endsWith('.jpg'));
  await openJob(app, file);
  await press('Handover');
  await press('Position 1');
  await press('Take photo');
  await press('Capture');
  expect(photos()).toMatchObject([{pointId: 'point-1', phase: 'installed'}]);

  jest.spyOn(app.files, 'writeText').mockRejectedValueOnce(new Error('full'));
  await press('Capture');
  see('Photo not added');
  await press('OK');
  expect(pictures()).toHaveLength(1);

  await press('Done');
  await press('Photo 1');
  await press('Shows a device label');
  expect(photos()[0].showsLabel).toBe(true);
  await press('Delete photo');
  await press('Delete');
  dontSee('Delete photo');
  expect([photos(), pictures()]).toEqual([[], []]);
});

test('a photo whose file cannot be shown is marked, so that it can be found and deleted', async () => {
  const photos = [{id: 'p', pointId: 'point-1', fileUri: 'photos/gone.jpg'}];
  await openJob(await launch(), buildJob(1, {photos}));
  await press('Position 1');
  dontSee('Damaged');
  fireEvent(shown().UNSAFE_getByType(Image), 'error');
  see('Damaged');
});
