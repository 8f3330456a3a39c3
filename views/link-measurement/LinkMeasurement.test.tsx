import {act} from '@testing-library/react-native';
import {NetworkError} from '../../platform/networkError';
import {createSite} from '../../stand-ins/site/site';
import {
  back,
  dontSee,
  fact,
  launch,
  pass,
  press,
  see,
  until,
} from '../../tests/support/app';
import {buildJob, openJob} from '../../tests/support/jobs';

const startMeasuring = async (options = {}) => {
  const app = await launch(options);
  const file = buildJob();
  await openJob(app, file);
  await press('Add point');
  await press('Measure link');
  const readings = () =>
    app.store.getState().jobs.open[file.job.id].linkReadings;
  return {...app, readings};
};

test('acceptance check 6: on iOS the radio fields are blank, with the notice, a range and the missing list', async () => {
  const {readings} = await startMeasuring({os: 'ios'});
  await until('Saved to the job.', 6000);
  expect(['Signal', 'Channel', 'Link rate'].map(fact)).toEqual(['—', '—', '—']);
  see(/iPhone and iPad do not show apps the Wi-Fi signal/);
  see('Good 75–100');
  see('Not measured: signal, channel, link rate');
  expect(['Probes sent', 'Answered', 'Packet loss'].map(fact)).toEqual([
    '50',
    '50',
    '0 %',
  ]);
  expect(readings()).toMatchObject([{platform: 'ios', sent: 50}]);
});

test('acceptance check 6, on Android: the radio is shown and lowers a single score', async () => {
  const radio = {rssiDbm: -75, channel: 36, linkMbps: 58};
  await startMeasuring({
    site: createSite({radio, gatewayRoundTripMs: () => 30}),
  });
  await pass(1000);
  see(/^Probe \d+ of 50$/);
  await until('Saved to the job.', 6000);
  expect(
    ['Signal', 'Channel', 'Link rate', 'Latency', 'Score'].map(fact),
  ).toEqual(['-75 dBm', '36', '58 Mbps', '30.0 ms', '71 of 100']);
  dontSee(/Not measured|iPhone/);

  await press('Done');
  expect(fact('Score')).toBe('71 of 100');
  await press('Save');
  see('Fair 71');
});

test('a silent router is not a score, and measuring again replaces the reading', async () => {
  const site = createSite({gatewayRoundTripMs: () => undefined});
  const {readings} = await startMeasuring({site});
  await until('Router did not answer', 10000);
  expect(['Score', 'Packet loss', 'Answered'].map(fact)).toEqual([
    '—',
    '—',
    '0',
  ]);

  site.change({gatewayRoundTripMs: () => 5});
  await press('Measure again');
  await until('Good 100');
  await pass();
  expect(readings()).toMatchObject([{answered: 50}]);
});

test.each([
  ['cancelling', () => press('Cancel'), /Stopped/],
  [
    'losing Wi-Fi',
    ({site}) => site.change({network: undefined}),
    /lost or changed its network/,
  ],
  [
    'leaving the app',
    ({phone}) => act(() => phone.backgroundListeners.forEach(tell => tell())),
    /left the screen/,
  ],
  ['going back', back, 'Measure link'],
])('%s saves nothing and lets go of the Wi-Fi', async (_, interrupt, words) => {
  const app = await startMeasuring();
  await pass(2000);
  await interrupt(app);
  await pass(10000);
  see(words);
  expect(app.readings()).toEqual([]);
  expect(app.site.inUse().wifiHolds).toBe(0);
});

test('off the Wi-Fi it says so, and Retry works once joined', async () => {
  const site = createSite({network: undefined});
  await startMeasuring({site});
  see(/Join the site’s Wi-Fi/);
  site.change({network: createSite().state.network});
  await press('Retry');
  await until('Saved to the job.');
});

test('a refused permission leads to the phone’s settings', async () => {
  const {phone, readings} = await startMeasuring({
    adapt: ({platform}) => {
      platform.tcp = {
        connect: () => Promise.reject(new NetworkError('denied')),
      };
    },
  });
  await press('Open phone settings');
  expect([phone.settingsOpened, readings()]).toEqual([1, []]);
});

test('a reading that could not be stored is kept for another try', async () => {
  const {files, readings} = await startMeasuring();
  const full = jest
    .spyOn(files, 'writeText')
    .mockRejectedValue(new Error('ENOSPC'));
  await until('Not saved');
  await press('OK');
  see('This reading is not saved yet.');
  full.mockRestore();
  await press('Save');
  see('Saved to the job.');
  expect(readings()).toHaveLength(1);
});
