import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createSpeedTest} from '../../services/speedTest';
import {startLibreSpeed} from '../support/libreSpeedServer';
import {measuringHost} from '../support/measuringHost';
import {createLab} from '../support/namespaces';
import {routedSite} from '../support/routedSite';

let lab;
beforeEach(() => {
  lab = createLab();
});
afterEach(() => lab.close());

const input = rules => `table inet lab { chain input {
  type filter hook input priority 0
  ${rules}
}
}`;

describe('the link', () => {
  test('a router that drops every fifth handshake reads as 20% loss', async () => {
    const {router, serve, measure} = await routedSite(lab);
    await serve(router, 'listen', '80');
    router.nft(input('tcp flags syn numgen inc mod 5 == 4 drop'));
    const {result} = await measure('link');
    expect(result.sent).toBe(50);
    expect(result.answered).toBeGreaterThanOrEqual(38);
    expect(result.answered).toBeLessThanOrEqual(41);
  });

  test.each(['drop', 'reject'])(
    'a firewall that would %s all but DNS is not read as loss',
    async verb => {
      const {router, serve, measure} = await routedSite(lab);
      await serve(router, 'listen', '53');
      router.nft(input(`tcp dport != 53 ${verb}`));
      expect((await measure('link')).result).toMatchObject({
        sent: 50,
        answered: 50,
      });
    },
  );

  test('refusals count as answers', async () => {
    const {measure} = await routedSite(lab);
    expect((await measure('link')).result.answered).toBe(50);
  });

  test('a silent router gives no figures', async () => {
    const {router, measure} = await routedSite(lab);
    router.nft(input('meta l4proto tcp drop'));
    expect((await measure('link')).result).toEqual({sent: 50, answered: 0});
  });
});

test('ports beyond the router are open, closed or blocked', async () => {
  const {server, serve, measure} = await routedSite(lab);
  await serve(server, 'listen', '554');
  server.nft(
    input(
      'tcp dport 8000 drop\ntcp dport 8001 reject with icmpx admin-prohibited',
    ),
  );
  const {result} = await measure(
    'ports',
    '203.0.113.20',
    '554',
    '80',
    '8000',
    '8001',
  );
  expect(result.results.map(({state}) => state)).toEqual([
    'open',
    'closed',
    'blocked',
    'blocked',
  ]);
});

describe('the WAN IP from miniupnpd', () => {
  const askMiniupnpd = async (wanPrefix, protocol) => {
    const {router, lanPort, wanPort, measure} = await routedSite(
      lab,
      wanPrefix,
    );
    const folder = mkdtempSync(join(tmpdir(), 'miniupnpd'));
    const settings = join(folder, 'conf');
    const yes = name => (name === protocol ? 'yes' : 'no');
    writeFileSync(
      settings,
      [
        `ext_ifname=${wanPort}`,
        `listening_ip=${lanPort}`,
        `enable_natpmp=${yes('NAT-PMP')}`,
        `enable_upnp=${yes('UPnP')}`,
        'uuid=3f0c7c1e-5b1a-4c53-9d52-0123456789ab',
        '',
      ].join('\n'),
    );
    try {
      await router
        .start('miniupnpd', '-d', '-f', settings, '-P', join(folder, 'pid'))
        .printed(
          protocol === 'UPnP' ? 'HTTP listening' : 'Listening for NAT-PMP',
        );
      return await measure('wanIp');
    } finally {
      rmSync(folder, {recursive: true});
    }
  };

  // It withholds documentation addresses as it does private ones. The lab has no way out.
  test.each(['NAT-PMP', 'UPnP'])('by %s', async protocol => {
    expect((await askMiniupnpd('11.22.33', protocol)).result).toBe(
      '11.22.33.7',
    );
  });

  test.each(['NAT-PMP', 'UPnP'])(
    'a carrier-grade address is not public, by %s',
    async protocol => {
      const {result, fault} = await askMiniupnpd('100.64.1', protocol);
      // Releases differ in whether they show such an address.
      expect(['noPublicAddress', '100.64.1.7']).toContain(fault ?? result);
    },
  );

  test('a router with neither says nothing', async () => {
    const {measure} = await routedSite(lab);
    expect((await measure('wanIp')).fault).toBe('routerSilent');
  });
});

test.each([
  [2, 0.5],
  [200, 60],
])(
  'a loopback line of %d down and %d up is read within 10%%',
  async (downMbps, upMbps) => {
    const server = await startLibreSpeed({downMbps, upMbps});
    try {
      const line = await createSpeedTest(
        measuringHost(),
        () => server.address,
      ).run();
      expect(Math.abs(line.downMbps! / downMbps - 1)).toBeLessThan(0.1);
      expect(Math.abs(line.upMbps / upMbps - 1)).toBeLessThan(0.1);
      expect(line).toMatchObject({lossPct: 0, isp: 'Example Telecom'});
    } finally {
      server.close();
    }
  },
);
