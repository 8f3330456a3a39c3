import {sleep, systemClock} from '../platform/clock';
import {NetworkError} from '../platform/networkError';
import {createSite} from '../stand-ins/site/site';
import {settle} from '../tests/support/settle';
import {measureLink} from './linkProbe';

beforeEach(() => jest.useFakeTimers());

const measure = (
  site,
  {os = 'android' as any, tcp = site.tcp, signal = undefined as any} = {},
) =>
  settle(
    measureLink(
      {tcp, wifi: site.wifi, clock: systemClock, system: {os}},
      {signal},
    ),
  );

const failing = fault => ({
  connect: () => Promise.reject(new NetworkError(fault)),
});

test('50 probes give the mean, and the mean step between round trips, in about 5 s', async () => {
  const site = createSite({gatewayRoundTripMs: nth => (nth % 2 ? 10 : 30)});
  const {result, ms} = await measure(site);
  expect(result).toEqual({
    sent: 50,
    answered: 50,
    latencyMs: 20,
    jitterMs: 20,
    ...site.state.radio,
  });
  expect(ms).toBeLessThan(5300);
  expect(new Set(site.sent.map(({address}) => address))).toEqual(
    new Set([site.state.network?.gateway]),
  );
  expect(site.inUse().wifiHolds).toBe(0);
});

test('an answer that took a resend counts as lost, and not as latency', async () => {
  const site = createSite({
    gatewayRoundTripMs: nth => (nth % 5 === 4 ? 1010 : 10),
  });
  expect((await measure(site)).result).toMatchObject({
    answered: 40,
    latencyMs: 10,
    jitterMs: 0,
  });
});

test('a port that accepts is chosen over one that refuses sooner', async () => {
  const ports: number[] = [];
  const connect = async ({host, port}) => {
    ports.push(port);
    if (port !== 53) {
      throw new NetworkError('refused');
    }
    await sleep(20);
    return {remoteAddress: host, close() {}};
  };
  await measure(createSite(), {tcp: {connect}});
  expect(ports.slice(-50)).toEqual(Array(50).fill(53));
});

test('a dead link ends within 10 s, with no figures', async () => {
  const site = createSite({gatewayRoundTripMs: () => undefined, radio: {}});
  const {result, ms} = await measure(site);
  expect(result).toEqual({sent: site.sent.length, answered: 0});
  expect(ms).toBeLessThan(10000);
});

test.each([
  ['notOnWifi', undefined],
  ['noGateway', {address: '192.168.1.50', mask: '255.255.255.0'}],
])('%s sends nothing', async (fault, network) => {
  const site = createSite({network});
  expect((await measure(site)).fault).toBe(fault);
  expect(site.sent).toEqual([]);
});

test('Wi-Fi that drops out and comes back is not read as loss', async () => {
  const site = createSite();
  const {network} = site.state;
  setTimeout(() => site.change({network: undefined}), 2000);
  setTimeout(() => site.change({network}), 2500);
  expect((await measure(site)).fault).toBe('networkChanged');
  expect(site.inUse().wifiHolds).toBe(0);
});

test.each([
  ['android', 'denied', 'denied'],
  ['ios', 'unreachable', 'denied'],
  ['android', 'unreachable', 'routerUnreachable'],
  ['android', 'other', 'failed'],
])('on %s, sockets that fail as %s give %s', async (os, cause, fault) => {
  expect((await measure(createSite(), {os, tcp: failing(cause)})).fault).toBe(
    fault,
  );
});

test('the seconds that iOS spends asking for permission are not read as loss', async () => {
  const site = createSite();
  const tcp = failing('unreachable');
  setTimeout(() => Object.assign(tcp, site.tcp), 4000);
  expect((await measure(site, {os: 'ios', tcp})).result.answered).toBe(50);
});

test('cancelling stops the probes at once', async () => {
  const site = createSite();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 1000);
  const {result, ms} = await measure(site, {signal: controller.signal});
  expect([result, ms]).toEqual([undefined, 1000]);
  expect(site.sent.length).toBeLessThan(20);
});
