import {
  allText,
  dontSee,
  fact,
  launch,
  press,
  see,
  swipeToDelete,
  type,
} from '../../tests/support/app';
import {buildJob, openJob} from '../../tests/support/jobs';

const at = '2027-01-06T10:00:00+03:00';
const reading = {sent: 50, answered: 50, latencyMs: 5, jitterMs: 1, at};

test('the upload need is set against the line, and follows the bitrate profile', async () => {
  const siteReadings = [{id: 's', upMbps: 30, enteredByHand: true, at}];
  await openJob(
    await launch(),
    buildJob(4, {job: {recordingMethod: 'cloud'}, siteReadings}),
  );
  expect(fact('Required')).toBe('22.6 Mbps');
  expect(fact('Usable (80%)')).toBe('24.0 Mbps');
  see('Pass');
  see('Entered by hand');
  see('Surveyed');

  await press('Edit');
  await type('Main stream (kbps)', '٨,١٩٢');
  await press('Save');
  expect(fact('Required')).toBe('42.3 Mbps');
  see('Fail');
});

test('a test over mobile data gives the site’s line no verdict', async () => {
  const siteReadings = [{id: 's', upMbps: 30, overMobileData: true, at}];
  await openJob(await launch(), buildJob(0, {siteReadings}));
  see('Measured over mobile data');
  see('Not measured');
  dontSee('Pass');
});

test('with no line reading there is no verdict, and a range names what it lacks', async () => {
  const linkReadings = [
    {...reading, id: 'l', pointId: 'point-1', platform: 'ios'},
  ];
  await openJob(await launch(), buildJob(1, {linkReadings}));
  expect(fact('Required')).toBe('4.1 Mbps');
  see('Not measured');
  dontSee('Pass');
  see(/Good 75.100/);
  see('Not measured: signal, channel, link rate');
});

test('deleting a position names what goes, and leaves nothing that points at it', async () => {
  const app = await launch();
  const of = pointId => ({id: `of-${pointId}`, pointId, at});
  const both = entry =>
    ['point-1', 'point-2'].map(id => ({...of(id), ...entry(id)}));
  const file = buildJob(2, {
    photos: both(id => ({fileUri: `photos/${id}.jpg`})),
    linkReadings: both(() => ({...reading, platform: 'android'})),
    handovers: both(() => ({deviceSerial: 'SN0001', source: 'typed'})),
    replacements: both(() => ({reason: 'Dead'})),
    acceptance: {defects: both(() => ({description: 'Loose'}))},
  });
  await openJob(app, file);
  await app.files.writeText(`/data/jobs/${file.job.id}/photos/point-1.jpg`, '');
  await swipeToDelete('Position 1');
  see(
    /device SN0001 • Photos: 1 • Link readings: 1 • Replaced devices: 1 Its defects stay/,
  );
  await press('Delete');

  const left = app.store.getState().jobs.open[file.job.id];
  expect(JSON.stringify(left)).not.toContain('"point-1"');
  expect(left.acceptance.defects).toHaveLength(2);
  expect(left.handovers).toHaveLength(1);
  expect(app.files.paths().filter(path => path.endsWith('.jpg'))).toEqual([]);
});

test('a job of 512 positions draws only the first rows, and refuses another', async () => {
  await openJob(await launch(), buildJob(512));
  expect(allText(/^Position \d+$/).length).toBeLessThan(40);
  await press('Add point');
  see(/512 positions at most/);
});
