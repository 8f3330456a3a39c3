import {setMaxListeners} from 'node:events';
import {sleep, systemClock} from '../platform/clock';
import {createStandInPortProbe} from '../stand-ins/services/portProbe';
import {createSite} from '../stand-ins/site/site';
import {settle} from '../tests/support/settle';
import {createPortProbe} from './portProbe';

// Every port under way listens to the one signal.
setMaxListeners(200);
beforeEach(() => jest.useFakeTimers());

const check = (site, host, ports) =>
  settle(createStandInPortProbe(site).check(host, ports));

test('100 silent ports of a named host finish within 15 s', async () => {
  const ports = Array.from({length: 100}, (_, nth) => 9001 + 2 * nth);
  const {result, ms} = await check(createSite(), 'shop.example.com', ports);
  expect(result.results).toEqual(
    ports.map(port => ({port, state: 'blocked', ms: 3000})),
  );
  expect(ms).toBeLessThan(15000);
});

test('a slow name lookup is in no port’s time', async () => {
  const connect = async ({host}) => {
    await sleep(host === '203.0.113.7' ? 15 : 4000);
    return {remoteAddress: '203.0.113.7', write() {}, close() {}};
  };
  const probe = createPortProbe({
    tcp: {connect},
    wifi: createSite().wifi,
    clock: systemClock,
  });
  const {result} = await settle(probe.check('shop.example.com', [80, 554]));
  expect(result.results.map(({ms}) => ms)).toEqual([15, 15]);
});

test.each(['cellular', 'none'] as const)(
  'a device on the site is probed over held Wi-Fi when the internet route is %s',
  async route => {
    const site = createSite({route});
    let holds;
    setTimeout(() => (holds = site.inUse().wifiHolds), 10);
    const {result} = await check(site, site.state.network?.gateway, [80, 81]);
    expect(result).toMatchObject({
      over: 'wifi',
      local: true,
      results: [{state: 'open'}, {state: 'closed'}],
    });
    expect([holds, site.inUse().wifiHolds]).toEqual([1, 0]);
  },
);

test('a host on the internet is left to the default route', async () => {
  const {result} = await check(
    createSite({route: 'cellular'}),
    '203.0.113.7',
    [554],
  );
  expect(result).toMatchObject({over: 'cellular', local: false});
});

test.each([
  ['unknownHost', 'shop.invalid', {}],
  ['offline', '203.0.113.7', {route: 'none'}],
  ['notOnWifi', '192.168.1.64', {route: 'cellular', network: undefined}],
] as const)('%s gives no rows', async (fault, host, state) => {
  expect((await check(createSite(state), host, [80, 554])).fault).toBe(fault);
});

test('going offline on the way is not read as blocked ports', async () => {
  const site = createSite();
  setTimeout(() => site.change({route: 'none'}), 500);
  expect((await check(site, '203.0.113.7', [554, 8001])).fault).toBe(
    'networkChanged',
  );
});
