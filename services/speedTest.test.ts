import {sleep, systemClock} from '../platform/clock';
import {refuseIfCancelled} from '../platform/deadline';
import {NetworkError} from '../platform/networkError';
import {createSite} from '../stand-ins/site/site';
import {settle} from '../tests/support/settle';
import {createSpeedTest} from './speedTest';

beforeEach(() => jest.useFakeTimers());

const roundTripMs = 40;
const stepMs = 20;

/** A line that its transfers share evenly, each after three round trips of set-up. */
const lineOf = (mbps: (atMs: number) => number) => {
  let active = 0;
  return async (bytes, signal, onStep = _moved => {}) => {
    await sleep(3 * roundTripMs, signal);
    active++;
    for (let moved = 0; moved < bytes && !signal.aborted;) {
      await sleep(stepMs, signal);
      const step = (mbps(performance.now()) * 125 * stepMs) / active;
      moved = Math.min(bytes, moved + step);
      if (step > 0) {
        onStep(moved);
      }
    }
    active--;
    refuseIfCancelled(signal);
  };
};

const run = (
  {
    down = (_atMs: number) => 50,
    up = (_atMs: number) => 10,
    site = createSite(),
    server = 'https://speed.example.com/backend',
    serverIp = '203.0.113.20',
    caller = {processedString: '203.0.113.7 - Example Telecom, TR'} as object,
    uploadStatus = _bytes => 200 as number,
    ...replaced
  } = {} as any,
) => {
  const [downLine, upLine] = [lineOf(down), lineOf(up)];
  const platform = {
    clock: systemClock,
    wifi: site.wifi,
    http: {
      request: async () => ({
        status: 200,
        headers: {},
        text: JSON.stringify(caller),
      }),
    },
    tcp: {
      async connect({host}) {
        await sleep(roundTripMs + (host === serverIp ? 0 : 700));
        return {remoteAddress: serverIp, close() {}};
      },
    },
    transfer: {
      async download({signal, onProgress}) {
        await downLine(50 * 2 ** 20, signal, onProgress);
        return {status: 200};
      },
      async upload({signal, onProgress}, bytes) {
        await upLine(bytes, signal);
        onProgress(bytes);
        return {status: uploadStatus(bytes)};
      },
    },
    ...replaced,
  };
  return settle(createSpeedTest(platform, () => server).run());
};

test.each([0.15, 0.7, 3, 30, 250])(
  'a line of %d Mbps is read within 10%%',
  async mbps => {
    const {result} = await run({down: () => mbps, up: () => mbps});
    expect(Math.abs(result.downMbps / mbps - 1)).toBeLessThan(0.1);
    expect(Math.abs(result.upMbps / mbps - 1)).toBeLessThan(0.1);
  },
);

test('the name lookup does not count as latency', async () => {
  expect((await run()).result).toMatchObject({
    latencyMs: roundTripMs,
    jitterMs: 0,
    lossPct: 0,
    overMobileData: false,
  });
});

test('a test over mobile data says so', async () => {
  const site = createSite({route: 'cellular', network: undefined});
  expect((await run({site})).result.overMobileData).toBe(true);
});

test.each([
  ['203.0.113.7', {org: 'AS64500 Example Telecom'}, 'Example Telecom'],
  ['203.0.113.7', {asn: {name: 'Example Telecom'}}, 'Example Telecom'],
  ['203.0.113.7', {asn: 'AS64500', as_name: 'Example, Inc.'}, 'Example, Inc.'],
  ['203.0.113.7 - Example, Inc., TR (20 km)', '', 'Example, Inc.'],
  ['203.0.113.7 - Unknown ISP', '', undefined],
  ['10.0.0.5 - private IPv4 access', '', undefined],
  ['203.0.113.7', null, undefined],
])(
  '%j with %j names the provider %j',
  async (processedString, rawIspInfo, isp) => {
    expect(
      (await run({caller: {processedString, rawIspInfo}})).result.isp,
    ).toBe(isp);
  },
);

const rejecting = fault => ({
  request: () => Promise.reject(new NetworkError(fault)),
});

test.each([
  ['noServer', {server: ''}],
  ['offline', {site: createSite({route: 'none'})}],
  ['timeout', {http: rejecting('timeout')}],
  ['unknownHost', {http: rejecting('unknownHost')}],
  [
    'needsHttps',
    {http: rejecting('denied'), server: 'http://speed.example.com'},
  ],
  ['serverOnSite', {serverIp: '192.168.1.9'}],
  [
    'uploadRefused',
    {uploadStatus: bytes => (bytes >= 2 ** 20 ? 413 : 200), up: () => 50},
  ],
])('%s gives no figures', async (fault, changes) => {
  expect((await run(changes)).fault).toBe(fault);
});

test.each([
  ['down', 9000],
  ['up', 18000],
])(
  'a line that stalls going %s times out, and is not read as slow',
  async (way, afterMs) => {
    const stallsAt = performance.now() + afterMs;
    const {fault, ms} = await run({[way]: atMs => (atMs < stallsAt ? 20 : 0)});
    expect(fault).toBe('timeout');
    expect(ms).toBeLessThan(30000);
  },
);

test('falling back to mobile data on the way ends the test', async () => {
  const site = createSite();
  setTimeout(() => site.change({route: 'cellular'}), 9000);
  expect((await run({site})).fault).toBe('networkChanged');
});
