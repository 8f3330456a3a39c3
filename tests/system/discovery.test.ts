/** `camera-survey scan` on real sockets, between private network namespaces. */
import {makeDevice} from '../../stand-ins/site/makeDevice';
import type {StandInDevice} from '../../stand-ins/site/standInDevice';
import {createLab} from '../support/namespaces';
import type {Lab, Lan, Namespace} from '../support/namespaces';
import {plugDevices} from '../support/siteOnSockets';

let lab: Lab;
let lan: Lan;
let laptop: Namespace;
let cable: string;

// The laptop has no default route, as on a site whose line is not yet live.
beforeEach(() => {
  lab = createLab();
  lan = lab.lan();
  laptop = lab.host();
  cable = lan.plug(laptop, '10.7.0.5/24');
});
afterEach(() => lab.close());

const plug = (...devices: StandInDevice[]) => plugDevices(lab, lan, {devices});

const startScan = (...args: string[]) =>
  laptop.start(
    process.execPath,
    'desktop/bin.js',
    'scan',
    '--window',
    '3',
    ...args,
  );

const scan = async (...args: string[]) => {
  const {status, stdout, stderr} = await startScan('--json', ...args).finished;
  expect({status, stderr: stderr.replace(/^Note: .*\n/gm, '')}).toEqual({
    status: 0,
    stderr: '',
  });
  const result = JSON.parse(stdout);
  return {...result, ips: result.devices.map(({ip}) => ip)};
};

const oneOfEach = (prefix: string) => [
  makeDevice('axis', `${prefix}.2`),
  makeDevice('dahua', `${prefix}.130`, {speaks: ['dhip']}),
  makeDevice('hikvision', `${prefix}.254`, {speaks: ['sadp']}),
];
const ipsOf = (devices: StandInDevice[]) => devices.map(({ip}) => ip);

const drop = (host: Namespace, match: string, hook = 'input') =>
  host.nft(`table ip site {
    chain pass { type filter hook ${hook} priority 0; ${match} drop; }
  }`);

test('lists all three protocols by multicast alone', async () => {
  const devices = oneOfEach('10.7.0');
  const site = await plug(...devices, makeDevice('printer', '10.7.0.200'));
  drop(site, 'ip daddr != 224.0.0.0/4');
  const [, dahua, hikvision] = devices;
  expect((await scan()).devices).toMatchObject([
    {
      ip: '10.7.0.2',
      mac: null,
      model: 'M3086-V',
      serial: null,
      firmware: null,
      httpPort: null,
      tcpPort: null,
      onvifPort: 80,
      activated: null,
      protocols: ['onvif'],
      duplicateIp: false,
      firstSeenMs: expect.any(Number),
    },
    {
      mac: dahua.mac,
      serial: dahua.serial,
      tcpPort: 37777,
      activated: true,
      protocols: ['dhip'],
    },
    {
      mac: hikvision.mac,
      firmware: hikvision.firmware,
      httpPort: 80,
      protocols: ['sadp'],
    },
  ]);
});

test('the npm onvif client finds the stand-in camera too', async () => {
  await plug(makeDevice('axis', '10.7.0.2', {onvifPort: 8080}));
  laptop.ip(`route add 224.0.0.0/4 dev ${cable}`);
  const {stdout} = await laptop.run(
    process.execPath,
    '-e',
    `require('onvif').Discovery.probe({timeout: 1500, resolve: false}, (error, found) =>
      console.log(JSON.stringify(found.map(reply => reply.probeMatches.probeMatch.XAddrs))))`,
  );
  expect(JSON.parse(stdout)).toEqual([
    'http://10.7.0.2:8080/onvif/device_service',
  ]);
});

test('sweeps a sparse /24 in 3 s when multicast and broadcast are dropped', async () => {
  const devices = oneOfEach('10.7.0');
  drop(await plug(...devices), 'meta pkttype { broadcast, multicast }');
  expect(await scan()).toMatchObject({ips: ipsOf(devices), notices: []});
});

test('sweeps a sparse /22 in the default window', async () => {
  laptop.ip(`addr flush dev ${cable}`);
  laptop.ip(`addr add 10.7.0.5/22 dev ${cable}`);
  const devices = oneOfEach('10.7.3').map(device => ({
    ...device,
    mask: '255.255.252.0',
  }));
  drop(await plug(...devices), 'meta pkttype { broadcast, multicast }');
  expect(await scan('--window', '8')).toMatchObject({
    ips: ipsOf(devices),
    notices: [],
  });
});

test('hears factory addresses on another subnet, and two makes on one IP', async () => {
  await plug(
    makeDevice('hikvision', '192.168.1.64'),
    makeDevice('dahua', '192.168.1.108'),
  );
  await plug(makeDevice('hikvision', '10.7.0.9'));
  await plug(makeDevice('dahua', '10.7.0.9'));
  expect((await scan()).devices).toMatchObject([
    {ip: '10.7.0.9', protocols: ['onvif', 'dhip'], duplicateIp: true},
    {ip: '10.7.0.9', protocols: ['onvif', 'sadp'], duplicateIp: true},
    {ip: '192.168.1.64', protocols: ['sadp'], duplicateIp: false},
    {ip: '192.168.1.108', protocols: ['dhip'], duplicateIp: false},
  ]);
});

test('ends cleanly while cameras leave its requests unanswered', async () => {
  const devices = [12, 13, 14, 15, 16, 17].map(host =>
    makeDevice('axis', `10.7.0.${host}`),
  );
  drop(await plug(...devices), 'ip protocol tcp');
  expect((await scan()).ips).toEqual(ipsOf(devices));
});

test('scans every interface', async () => {
  const second = lab.lan();
  second.plug(laptop, '10.8.0.5/28');
  await plug(makeDevice('axis', '10.7.0.2'));
  await plugDevices(lab, second, {
    devices: [makeDevice('dahua', '192.168.1.108')],
  });
  expect((await scan()).ips).toEqual(['10.7.0.2', '192.168.1.108']);
});

test('broadcasts to other subnets on every interface, where the group is not passed on', async () => {
  const second = lab.lan();
  second.plug(laptop, '10.8.0.5/28');
  for (const site of [
    await plug(makeDevice('hikvision', '192.168.1.64')),
    await plugDevices(lab, second, {
      devices: [makeDevice('dahua', '192.168.1.108')],
    }),
  ]) {
    drop(site, 'ip daddr 224.0.0.0/4');
  }
  expect((await scan()).ips).toEqual(['192.168.1.64', '192.168.1.108']);
});

test('reaches a routed VLAN with --range', async () => {
  const [router, vlan, devices] = [lab.host(), lab.lan(), oneOfEach('10.9.0')];
  lan.plug(router, '10.7.0.1/24');
  vlan.plug(router, '10.9.0.1/24');
  await router.run('sh', '-c', 'echo 1 > /proc/sys/net/ipv4/ip_forward');
  (await plugDevices(lab, vlan, {devices})).ip(
    'route add 10.7.0.0/24 via 10.9.0.1',
  );
  laptop.ip('route add 10.9.0.0/24 via 10.7.0.1');
  expect((await scan('--range', '10.9.0.0/24')).ips).toEqual(ipsOf(devices));
});

test('works round ports that another program holds', async () => {
  const devices = oneOfEach('10.7.0');
  await plug(...devices);
  await laptop
    .start(
      process.execPath,
      '-e',
      `for (const port of [3702, 37020, 37810]) dgram.createSocket('udp4').bind(port, () => console.log('holding ' + port))`,
    )
    .printed('holding 37810');
  expect(await scan()).toMatchObject({
    ips: ipsOf(devices),
    notices: ['dhip', 'sadp'].map(protocol => ({kind: 'portBusy', protocol})),
  });
});

test('finds everything through a flood of junk', async () => {
  const devices = oneOfEach('10.7.0');
  const site = await plug(...devices);
  await (
    await site.startEntry('tests/system/discoveryFlood.entry.ts', '10.7.0.5')
  ).printed('ready');
  expect((await scan()).ips).toEqual(ipsOf(devices));
});

test("prints a table with none of a device's control characters", async () => {
  await plug(
    makeDevice('dahua', '10.7.0.9', {
      model: 'A\x1b[2J\x9b\nB',
      activated: false,
    }),
  );
  const {stdout} = await startScan('--protocols', 'DHIP, sadp').finished;
  expect(stdout).toMatch(
    /^IP +MAC.*\n10\.7\.0\.9 .* A \[2J B .* dhip +not activated\n$/,
  );
});

describe('fails with the reason, and prints no empty list', () => {
  const expectFailure = async (reason: string, running = startScan('--json')) =>
    expect(await running.finished).toEqual({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(reason),
    });

  test('on no network', () => {
    laptop.ip(`link set ${cable} down`);
    return expectFailure('on no network');
  });

  test('when a firewall refuses every packet', () => {
    drop(laptop, 'ip protocol udp', 'output');
    return expectFailure('refused to send');
  });

  test('when the link goes down meanwhile', async () => {
    const running = startScan('--window', '30');
    while (!(await laptop.run('ip', 'neigh')).stdout) {
      // The sweep's first ARP entry shows that the scan is under way.
    }
    laptop.ip(`link set ${cable} down`);
    await expectFailure('went away', running);
  });

  test.each([
    ['--window', 'soon'],
    ['--protocols', 'rtsp'],
    ['--protocols', ''],
    ['--range', '203.0.113.0/24'],
  ])('on %s "%s"', (option, value) =>
    expectFailure(option, startScan(option, value)),
  );
});
