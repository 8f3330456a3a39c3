/** What takes seconds, on the stand-in site under fake timers. */
import {systemClock} from '../../platform/clock';
import {demoLogin, makeDevice} from '../../stand-ins/site/makeDevice';
import {createSite} from '../../stand-ins/site/site';
import {createDeviceLink} from '../deviceLink';
import {checkChange} from './checkChange';

const oldIp = '192.168.1.21';
const newIp = '192.168.1.77';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const timed = async work => {
  const start = Date.now();
  let result;
  work.then(value => (result = {...value, tookMs: Date.now() - start}));
  while (!result) {
    await jest.advanceTimersByTimeAsync(100);
  }
  return result;
};

const scanned = async (make, changes = {}, ip = oldIp) => {
  const unit = makeDevice(make, ip, changes);
  const site = createSite({devices: [unit]});
  const platform = {
    ...site,
    clock: systemClock,
    system: {onBackground: () => () => {}},
  };
  const link = createDeviceLink(platform);
  const {devices} = await timed(
    link.scan({windowSeconds: 3, protocols: unit.speaks}),
  );
  site.sent.length = 0;
  const change = async (typed, beforeCheck = () => {}) => {
    const wanted = {
      ip: newIp,
      mask: '255.255.255.0',
      gateway: '192.168.1.1',
      dhcp: false,
      ...typed,
    };
    const request = {device: devices[0], wanted, login: demoLogin};
    const attempt = await timed(link.changeNetwork(request));
    beforeCheck();
    const check = attempt.writes
      ? await timed(
          checkChange({scan: link.scan, clock: systemClock}, request, attempt),
        )
      : {};
    expect(site.inUse()).toEqual({udpSockets: 0, wifiHolds: 0});
    return {...check, attempt};
  };
  return {unit, site, platform, change};
};

describe.each(['dahua', 'xiongmai'])('%s', make => {
  test('silence after the address write is settled by a rescan', async () => {
    const {change} = await scanned(make);
    const {verdict, there, attempt} = await change({httpPort: 8080});
    expect(attempt.now.ip).toBeUndefined();
    expect([verdict, there.ip, there.httpPort]).toEqual([
      'applied',
      newIp,
      8080,
    ]);
  });

  test('a device that takes 15 s to come up at its new address is waited for', async () => {
    const {unit, change} = await scanned(make, {writeQuirks: {ip: 'loses'}});
    const {verdict} = await change({}, () =>
      setTimeout(() => (unit.ip = newIp), 15000),
    );
    expect(verdict).toBe('applied');
  });

  test.each([
    [{}, 'notApplied'],
    [{httpPort: 8080}, 'partlyApplied'],
  ])(
    'an acknowledged address that never took, with %j, is %s',
    async (ports, verdict) => {
      const {change} = await scanned(make, {writeQuirks: {ip: 'ignores'}});
      expect(await change(ports)).toMatchObject({verdict, there: {ip: oldIp}});
    },
  );

  test('a device that is not heard again is unconfirmed, with its address unknown', async () => {
    const {site, change} = await scanned(make);
    const {verdict, there} = await change({}, () => site.change({devices: []}));
    expect([verdict, there.ip]).toEqual(['unconfirmed', undefined]);
  });

  test('an unanswered port write is read back on a new connection', async () => {
    const {change} = await scanned(make, {writeQuirks: {httpPort: 'silent'}});
    expect(await change({httpPort: 8080})).toMatchObject({verdict: 'applied'});
  });

  test('a lost TCP port write is found out on the old port, and the address stays', async () => {
    const {unit, site, change} = await scanned(make, {
      writeQuirks: {tcpPort: 'loses'},
    });
    const {verdict, attempt} = await change({tcpPort: 40000});
    const dialled = site.sent
      .filter(({over}) => over === 'tcp')
      .map(({port}) => port);
    expect(dialled).toEqual([unit.tcpPort, 40000, unit.tcpPort]);
    expect([verdict, attempt.stop.reason, unit.ip]).toEqual([
      'notApplied',
      'ignored',
      oldIp,
    ]);
  });

  test('the MAC is checked again after a reconnection', async () => {
    const {unit, site, change} = await scanned(make, {
      writeQuirks: {httpPort: 'silent'},
    });
    const rival = makeDevice(make, oldIp, {mac: '02:00:00:00:00:99'});
    setTimeout(() => site.change({devices: [rival, unit]}), 1000);
    const {attempt} = await change({httpPort: 8080});
    expect([attempt.stop.reason, rival.ip, rival.httpPort]).toEqual([
      'otherDevice',
      oldIp,
      80,
    ]);
  });

  test.each([
    ['takes no connection', ({site}) => site.change({devices: []})],
    ['says nothing', ({unit}) => (unit.dvrip = undefined)],
  ])('a device that %s times out at 10 s', async (_, spoil) => {
    const found = await scanned(make);
    spoil(found);
    expect((await found.change()).attempt).toMatchObject({
      stop: {reason: 'timeout'},
      writes: 0,
      tookMs: 10000,
    });
  });
});

test('reconnecting ends at 10 s too', async () => {
  const {site, change} = await scanned('dahua', {
    writeQuirks: {tcpPort: 'silent'},
  });
  setTimeout(() => site.change({devices: []}), 1000);
  const {verdict, attempt} = await change({tcpPort: 40000});
  expect(verdict).toBe('unconfirmed');
  expect(attempt).toMatchObject({
    stop: {reason: 'timeout'},
    writes: 1,
    tookMs: 10000,
  });
});

test('Wi-Fi is held while the device is spoken to', async () => {
  const {site, change} = await scanned('dahua');
  let holds;
  setTimeout(() => (holds = site.inUse().wifiHolds), 10);
  await change();
  expect(holds).toBe(1);
});

test('a device that is heard from another subnet is out of reach', async () => {
  const {change} = await scanned('dahua', {}, '10.1.1.108');
  expect((await change()).attempt.stop.reason).toBe('outOfReach');
});

test.each([
  ['hikvision', {}, 'otherMake'],
  ['dahua', {activated: false}, 'notActivated'],
])('nothing is sent to %s %j', async (make, changes, reason) => {
  const {site, change} = await scanned(make, changes);
  expect((await change()).attempt.stop.reason).toBe(reason);
  expect(site.sent).toEqual([]);
});

test('nothing is sent off Wi-Fi', async () => {
  const {site, change} = await scanned('dahua');
  site.change({network: undefined});
  expect((await change()).attempt.stop.reason).toBe('notOnWifi');
  expect(site.sent).toEqual([]);
});
