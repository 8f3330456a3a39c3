import {makeDevice, makeDevices} from '../../stand-ins/site/makeDevice';
import {createSite} from '../../stand-ins/site/site';
import type {SiteState} from '../../stand-ins/site/site';
import {scanSite} from '../../tests/support/siteScan';
import type {ScanOptions} from './types';

jest.useFakeTimers();

const wide = {address: '10.20.3.250', mask: '255.255.252.0'};
const onlyDp0 = /dp0:NetworkVideoTransmitter/;

/** Scans, expecting every device to be found at under 500 packets a second. */
const findAll = async (
  state: Partial<SiteState>,
  options?: Partial<ScanOptions>,
) => {
  const site = createSite(state);
  const result = await scanSite(site, options);
  expect(result.devices.map(({ip}) => ip).sort()).toEqual(
    site.state.devices.map(({ip}) => ip).sort(),
  );
  expect(result.packetsSent / result.tookMs).toBeLessThan(0.5);
  return {...result, site};
};

const oneOfEach = (prefix: string, changes = {}) => [
  makeDevice('axis', `${prefix}.2`, changes),
  makeDevice('dahua', `${prefix}.130`, {speaks: ['dhip'], ...changes}),
  makeDevice('hikvision', `${prefix}.254`, {speaks: ['sadp'], ...changes}),
];

describe('with no multicast or broadcast', () => {
  test.each([
    ['dropped', []],
    ['refused', [{kind: 'multicastRefused'}]],
  ] as const)('%s: a /24 is swept within 3 s', async (multicast, notices) => {
    const state = {
      multicast,
      devices: oneOfEach('192.168.1'),
      replySpreadMs: 500,
    };
    expect((await findAll(state, {windowSeconds: 3})).notices).toEqual(notices);
  });

  test("of a /16, the phone's /24 goes first and its /22 fits in 8 s", async () => {
    const {site, notices} = await findAll({
      multicast: 'dropped',
      network: {address: '10.20.6.9', mask: '255.255.0.0'},
      devices: [...oneOfEach('10.20.4'), ...oneOfEach('10.20.7')],
    });
    const swept = site.sent
      .map(({address}) => address)
      .filter(address => /^10\.20\.\d\./.test(address));
    expect(
      swept.slice(0, 750).every(address => address.startsWith('10.20.6.')),
    ).toBe(true);
    expect(notices).toEqual([
      {kind: 'partlySwept', range: {first: '10.20.4.0', last: '10.20.7.255'}},
      // It only just fits: the last addresses are asked in the final second.
      {kind: 'stillArriving'},
    ]);
  });

  test('a window too short for the sweep says so', async () => {
    const {notices} = await findAll(
      {network: wide, devices: []},
      {windowSeconds: 3},
    );
    expect(notices).toEqual([
      {kind: 'sweepUnfinished', swept: expect.any(Number), total: 1021},
    ]);
  });

  test('later passes try the other ONVIF probes', async () => {
    const devices = [onlyDp0, /dp0:Device/, /dn:Network/].map(
      (onvifProbe, nth) =>
        makeDevice('axis', `192.168.1.${250 + nth}`, {onvifProbe}),
    );
    await findAll({multicast: 'dropped', devices});
  });
});

test('every typed ONVIF probe is broadcast in turn, for switches that filter the group', async () => {
  const site = createSite({
    devices: [onlyDp0, /dp0:Device/, /dn:Network/].map((onvifProbe, nth) =>
      makeDevice('axis', `192.168.1.${2 + nth}`, {onvifProbe}),
    ),
  });
  const open: typeof site.udp.open = async options => {
    const socket = await site.udp.open(options);
    return {
      ...socket,
      send: async (bytes, address, port) =>
        address.endsWith('.255')
          ? socket.send(bytes, address, port)
          : undefined,
    };
  };
  expect((await scanSite({...site, udp: {open}})).devices).toHaveLength(3);
});

test('a routed VLAN is found by its range, and only so', async () => {
  const devices = oneOfEach('10.9.8', {routed: true});
  await findAll(
    {devices},
    {extraRange: {first: '10.9.8.0', last: '10.9.8.255'}},
  );
  expect((await scanSite(createSite({devices}))).devices).toEqual([]);
});

test('factory addresses on another subnet are heard through the group', async () => {
  await findAll({
    network: {address: '10.0.0.5', mask: '255.255.255.0'},
    devices: [
      makeDevice('dahua', '192.168.1.108'),
      makeDevice('hikvision', '192.168.1.64'),
    ],
  });
});

test('choosy, slow and old devices are found behind loss, among many quick ones', async () => {
  const odd = [
    {onvifProbe: onlyDp0},
    {onvifProbe: /dp0:Device/},
    {onvifProbe: /urn:uuid:/},
    {onvifProbe: /discovery"><\/Probe>/},
    {replyDelayMs: 5000},
    {speaks: ['dhip' as const], legacyDahua: true},
  ].map((changes, nth) =>
    makeDevice('dahua', `10.20.1.${nth + 1}`, {speaks: ['onvif'], ...changes}),
  );
  await findAll({
    network: wide,
    loss: 0.1,
    devices: [...makeDevices(60, ['axis', 'dahua', 'hikvision']), ...odd],
  });
});

test.each([1, 2, 3, 4, 5])(
  '200 cameras behind 30%% loss: none missed, 95%% within 1 s (seed %d)',
  async seed => {
    let listedInTime = 0;
    const start = Date.now();
    await findAll(
      {
        network: wide,
        devices: makeDevices(200, ['uniview']),
        loss: 0.3,
        replySpreadMs: 500,
        seed,
      },
      {
        onDevices: rows =>
          Date.now() - start < 1000 && (listedInTime = rows.length),
      },
    );
    expect(listedInTime).toBeGreaterThanOrEqual(190);
  },
);

test('a lone camera behind 60% loss is found', async () => {
  for (const seed of [1, 2, 3, 4, 5]) {
    await findAll(
      {devices: [makeDevice('axis', '192.168.1.9')], loss: 0.6, seed},
      {protocols: ['onvif']},
    );
  }
});

test('1,000 mixed devices behind loss: none missed', async () => {
  const devices = makeDevices(1000, ['axis', 'dahua', 'hikvision']);
  expect(
    (await findAll({network: wide, devices, loss: 0.2, replySpreadMs: 500}))
      .notices,
  ).toEqual([]);
});

test('on a large site, each protocol is heard out before the next is asked', async () => {
  const devices = makeDevices(900, ['axis', 'dahua', 'hikvision']);
  const site = createSite({network: wide, devices, replySpreadMs: 500});
  const toGroup = () =>
    site.sent.filter(({address}) => address.startsWith('239.')).length;
  const sentBy: number[] = [];
  [600, 2000].forEach(ms => setTimeout(() => sentBy.push(toGroup()), ms));
  await scanSite(site, {windowSeconds: 3});
  expect(sentBy).toEqual([1, 2]);
});

test('probing thins out once it adds nothing', async () => {
  const site = createSite();
  const sentBy: number[] = [];
  [5000, 20000, 25000].forEach(ms =>
    setTimeout(() => sentBy.push(site.sent.length), ms),
  );
  await scanSite(site, {windowSeconds: 30});
  expect(sentBy[2] - sentBy[1]).toBeLessThan(sentBy[0] / 1.5);
});

test('a scan that ends while devices are still answering says so', async () => {
  const site = createSite({
    network: wide,
    devices: makeDevices(60, ['axis']),
    replySpreadMs: 20_000,
  });
  const {devices, notices} = await scanSite(site, {windowSeconds: 3});
  expect(devices.length).toBeLessThan(60);
  expect(notices).toContainEqual({kind: 'stillArriving'});
});
