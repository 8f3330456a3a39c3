import {createServices} from '../../services/createServices';
import {createSite} from '../../stand-ins/site/site';
import {
  back,
  dontSee,
  fact,
  launch,
  pass,
  press,
  see,
  tab,
  type,
  until,
} from '../../tests/support/app';
import {buildJob, openJob} from '../../tests/support/jobs';

const openMeasurement = async (options = {}) => {
  const app = await launch(options);
  const file = buildJob(4, {job: {recordingMethod: 'cloud'}});
  await openJob(app, file);
  await press('Measure site');
  const readings = () =>
    app.store.getState().jobs.open[file.job.id].siteReadings;
  return {...app, readings};
};

const withRealServices = {
  adapt: host => {
    host.createServices = createServices;
  },
};

test('acceptance check 7: four cloud cameras need 22.6 Mbps, and pass on a 30 Mbps upload', async () => {
  await openMeasurement();
  await press('Start test');
  see('Measuring latency…');
  await until('Saved to the job.');
  expect(
    ['Download', 'Upload', 'Latency', 'Jitter', 'Packet loss', 'Provider'].map(
      fact,
    ),
  ).toEqual([
    '95.0 Mbps',
    '30.0 Mbps',
    '18.0 ms',
    '3.0 ms',
    '0 %',
    'Example Telecom',
  ]);
  await press('Done');
  expect([fact('Required'), fact('Measured')]).toEqual([
    '22.6 Mbps',
    '30.0 Mbps',
  ]);
  see('Pass');
});

test('offline gives an error and saves nothing, until Retry works', async () => {
  const {site, readings} = await openMeasurement({
    site: createSite({route: 'none'}),
  });
  await press('Start test');
  see(/The phone is offline/);
  dontSee('Change the server');
  expect(readings()).toEqual([]);
  site.change({route: 'wifi'});
  await press('Retry');
  await until('Saved to the job.');
});

test('cancelling keeps the earlier reading', async () => {
  const {readings} = await openMeasurement();
  await press('Start test');
  await until('Saved to the job.');
  const before = readings();
  await press('Measure again');
  await press('Cancel');
  await pass(5000);
  see('Last reading');
  expect(readings()).toEqual(before);
});

test('mobile data is announced before the test, and stays with the reading', async () => {
  await openMeasurement({site: createSite({route: 'cellular'})});
  see('The phone is on mobile data');
  await press('Start test');
  await until('Saved to the job.');
  await press('Done');
  see('Measured over mobile data');
});

test('with no server the figures can be typed, and are marked', async () => {
  await openMeasurement(withRealServices);
  see('No speed test server is set');
  dontSee('Start test');
  await press('Type the figures');
  await type('Packet loss (%)', '120');
  await press('Save');
  see('This is required.');
  see('Enter a value from 0 to 100.');

  await type('Packet loss (%)', '');
  await type('Upload (Mbps)', ' ١٢,٥ ');
  await press('Save');
  expect([fact('Upload'), fact('Packet loss')]).toEqual([
    '12.5 Mbps',
    'Not measured',
  ]);
  await back();
  see('Entered by hand');
  see('Fail');
});

test('a server set from here can be used at once', async () => {
  const {readings} = await openMeasurement(withRealServices);
  await press('Set a server');
  await type('Speed test server', 'speed.example.com/backend');
  await press('Save');
  await press('Start test');
  await until(/did not answer in time/);
  see('Retry');
  expect(readings()).toEqual([]);
});

test('a scan and a test never overlap: the later one ends the other', async () => {
  const {readings, site} = await openMeasurement();
  await press('Start test');
  await tab('scanner');
  await press('Scan');
  await pass(2000);
  await tab('jobs');
  see(/A scan was started/);
  expect(readings()).toEqual([]);

  await press('Retry');
  expect(site.inUse().udpSockets).toBe(0);
  await until('Saved to the job.');
  await tab('scanner');
  see(/Scan stopped early/);
});

test('the form says when typed figures would replace a measured reading', async () => {
  await openMeasurement();
  await press('Start test');
  await until('Saved to the job.');
  await press('Done');
  await press('Measure site');
  await press('Type the figures');
  see(/replaces the reading measured on/);
});
