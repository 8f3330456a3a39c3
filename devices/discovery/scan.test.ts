import {makeDevice} from '../../stand-ins/site/makeDevice';
import {createSite} from '../../stand-ins/site/site';
import type {StandInSite} from '../../stand-ins/site/site';
import {scanSite, startScan} from '../../tests/support/siteScan';
import type {Device} from '../../domain/device';

jest.useFakeTimers();

const shopRows = 22;
const advance = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const rowAt = (devices: Device[], host: number) =>
  devices.find(({ip}) => ip === `192.168.1.${host}`)!;
const requestsTo = ({sent}: StandInSite) =>
  sent.filter(({over}) => over === 'http').map(({address}) => address);

const expectNothingLeft = async (site: StandInSite) => {
  expect(site.inUse()).toEqual({udpSockets: 0, wifiHolds: 0});
  const sent = site.sent.length;
  await advance(10000);
  expect(site.sent).toHaveLength(sent);
  expect(jest.getTimerCount()).toBe(0);
};

test('lists the shop in IP order as replies arrive, without its printer', async () => {
  const site = createSite();
  const counts: number[] = [];
  const {end, notices, devices, tookMs} = await scanSite(site, {
    onDevices: rows => counts.push(rows.length),
  });
  expect({end, notices, tookMs}).toEqual({
    end: 'completed',
    notices: [],
    tookMs: 8000,
  });
  expect(devices.map(({ip}) => ip)).toEqual(
    site.state.devices
      .filter(({printer}) => !printer)
      .map(({ip}) => ip)
      .sort((a, b) => a.localeCompare(b, 'en', {numeric: true})),
  );
  expect(counts[0]).toBeLessThan(shopRows);
  expect(counts.at(-1)).toBe(shopRows);
  expect(
    devices.filter(row => row.duplicateIp).map(({maker}) => maker),
  ).toEqual(['Dahua', 'Hikvision']);
  expect(rowAt(devices, 10).kind).toBe('recorder');
  expect(rowAt(devices, 108).activated).toBe(false);
  await expectNothingLeft(site);
});

test.each([
  [1, 3000],
  [99, 30000],
  [NaN, 8000],
])('a window of %d s lasts %d ms', async (windowSeconds, ms) => {
  expect(
    (await scanSite(createSite({devices: []}), {windowSeconds})).tookMs,
  ).toBe(ms);
});

test('a protocol that is off sends nothing and lists nothing', async () => {
  const site = createSite();
  const {devices} = await scanSite(site, {protocols: ['sadp']});
  expect(new Set(site.sent.map(({port}) => port))).toEqual(new Set([37020]));
  expect(new Set(devices.flatMap(({protocols}) => protocols))).toEqual(
    new Set(['sadp']),
  );
});

describe('a scan that cannot run says why', () => {
  test.each([
    [{network: undefined}, 'notOnWifi'],
    [{sendFault: 'denied'}, 'denied'],
    [{sendFault: 'other'}, 'failed'],
    [{busyPorts: [0, 3702, 37020, 37810]}, 'failed'],
  ] as const)('%j', async (state, end) => {
    const site = createSite(state);
    expect(await scanSite(site)).toMatchObject({
      end,
      devices: [],
      packetsSent: 0,
    });
    await expectNothingLeft(site);
  });

  test('permission that is granted during the scan still finds everything', async () => {
    const site = createSite({sendFault: 'denied'});
    setTimeout(() => site.change({sendFault: undefined}), 4000);
    const {end, devices} = await scanSite(site);
    expect([end, devices.length]).toEqual(['completed', shopRows]);
  });

  test('busy ports are named, and cost only the other subnet', async () => {
    const {devices, notices} = await scanSite(
      createSite({busyPorts: [3702, 37020]}),
    );
    expect(notices).toEqual([{kind: 'portBusy', protocol: 'sadp'}]);
    expect(devices).toHaveLength(shopRows - 1);
  });
});

describe('a scan that is cut off keeps its rows and frees everything', () => {
  test.each(['stopped', 'backgrounded', 'wifiLost'] as const)(
    '%s',
    async end => {
      const site = createSite();
      const stop = new AbortController();
      const {result, toBackground} = startScan(site, {signal: stop.signal});
      await advance(1000);
      ({
        stopped: () => stop.abort(),
        backgrounded: toBackground,
        wifiLost: () => site.change({network: undefined}),
      })[end]();
      // No timer is advanced: a phone runs none in the background.
      expect(await result).toMatchObject({
        end,
        devices: {length: shopRows},
        notices: [],
      });
      await expectNothingLeft(site);
    },
  );

  test('Wi-Fi lost with no word from the system', async () => {
    const site = createSite({devices: []});
    setTimeout(() => (site.state.network = undefined), 100);
    expect((await scanSite(site)).end).toBe('wifiLost');
  });

  test.each([0, 1, 2, 3, 4, 5, 6])(
    'Stop after %d steps of starting, then Scan at once',
    async steps => {
      const site = createSite();
      const stop = new AbortController();
      const first = startScan(site, {signal: stop.signal});
      for (let step = 0; step < steps; step++) {
        await Promise.resolve();
      }
      stop.abort();
      expect((await scanSite(site, {windowSeconds: 3})).devices).toHaveLength(
        shopRows,
      );
      expect((await first.result).end).toBe('stopped');
      await expectNothingLeft(site);
    },
  );
});

describe('asking without a login', () => {
  test('fills in what an open camera tells, and spares the rest', async () => {
    const site = createSite();
    const {devices} = await scanSite(site);
    const {model, serial, firmware} = site.state.devices.find(
      ({maker}) => maker === 'Xiongmai',
    )!;
    expect(rowAt(devices, 51)).toMatchObject({model, serial, firmware});
    expect(new Set(requestsTo(site))).toEqual(
      new Set([41, 45, 51].map(host => `192.168.1.${host}`)),
    );
  });

  const pair = (replyDelayMs: number) =>
    createSite({
      devices: [
        makeDevice('xiongmai', '192.168.1.9'),
        makeDevice('axis', '192.168.1.9', {replyDelayMs}),
      ],
    });

  test('asks nothing of a duplicate IP', async () => {
    const site = pair(500);
    await scanSite(site);
    expect(requestsTo(site)).toEqual([]);
  });

  test('drops an answer once its IP turns out to be shared', async () => {
    const site = pair(4000);
    const {devices} = await scanSite(site);
    expect(requestsTo(site)).not.toEqual([]);
    expect(devices.map(({serial}) => serial)).toEqual([undefined, undefined]);
  });

  test('asks four at a time, and does not wait for them', async () => {
    const site = createSite({
      devices: [2, 3, 4, 5, 6, 7].map(host =>
        makeDevice('axis', `192.168.1.${host}`),
      ),
    });
    const request = jest.fn(() => new Promise<never>(() => {}));
    expect((await scanSite({...site, http: {request}})).tookMs).toBe(8000);
    expect(request).toHaveBeenCalledTimes(4);
  });
});

describe('a scan for one device', () => {
  test.each([
    [21, 1500],
    [41, 3000],
    [51, 1500],
  ])(
    'finds the one from .%d at its new address, and ends early',
    async (host, withinMs) => {
      const site = createSite();
      const only = rowAt((await scanSite(site)).devices, host);
      site.state.devices.find(({ip}) => ip === only.ip)!.ip = '192.168.1.222';
      const {end, devices, tookMs} = await scanSite(site, {only});
      expect(end).toBe('completed');
      expect(devices).toMatchObject([
        {ip: '192.168.1.222', serial: only.serial, protocols: only.protocols},
      ]);
      expect(tookMs).toBeLessThan(withinMs);
      await expectNothingLeft(site);
    },
  );

  test('waits for a slow unit while another with its endpoint answers', async () => {
    const slow = makeDevice('reolink', '192.168.1.9', {replyDelayMs: 1500});
    const site = createSite({devices: [slow]});
    const [only] = (await scanSite(site)).devices;
    site.change({
      devices: [slow, {...slow, ip: '192.168.1.8', replyDelayMs: 5}],
    });
    expect((await scanSite(site, {only})).devices).toMatchObject([
      {ip: slow.ip},
    ]);
  });

  test('still sees a duplicate, and waits out the window for one that is gone', async () => {
    const site = createSite();
    const only = rowAt((await scanSite(site)).devices, 64);
    expect((await scanSite(site, {only})).devices).toMatchObject([
      {mac: only.mac, duplicateIp: 'certain'},
    ]);
    site.change({
      devices: site.state.devices.filter(({mac}) => mac !== only.mac),
    });
    expect(await scanSite(site, {only})).toMatchObject({
      devices: [],
      tookMs: 8000,
    });
  });
});
