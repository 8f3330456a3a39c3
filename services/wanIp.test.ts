import fc from 'fast-check';
import {createSite} from '../stand-ins/site/site';
import {settle} from '../tests/support/settle';
import {readNatPmp, urlOnGateway} from './measuring/routerAddress';
import {createWanIp} from './wanIp';

beforeEach(() => jest.useFakeTimers());

const gateway = '192.168.1.1';
const server = 'https://speed.example.com/backend';
const natPmp = (result, ...ip) =>
  Uint8Array.of(0, 128, 0, result, 0, 0, 0, 9, ...ip);
const ssdp = location =>
  Buffer.from(`HTTP/1.1 200 OK\r\nLocation: ${location}\r\n\r\n`);
const service = (kind, url) =>
  `<service><serviceType>urn:schemas-upnp-org:service:${kind}:1</serviceType><controlURL>${url}</controlURL></service>`;
const soap = ip =>
  `<s:Envelope><NewExternalIPAddress>${ip}</NewExternalIPAddress></s:Envelope>`;
const caller = ip => ({
  [`${server}/getIP.php`]: JSON.stringify({processedString: `${ip} - Example`}),
});

/** `replies` go by UDP port, and `pages` by URL. */
const lookUp = async ({
  replies = {},
  pages = {},
  from = gateway,
  address = '',
  state = {},
}) => {
  const site = createSite(state);
  const asked: string[] = [];
  let sockets = 0;
  const udp = {
    async open({onDatagram}) {
      sockets++;
      return {
        send: async (_bytes, _address, port) =>
          replies[port] &&
          onDatagram({bytes: replies[port], address: from, port}),
        close: () => sockets--,
      };
    },
  };
  const http = {
    async request({url}) {
      asked.push(url);
      const text = pages[url.split('?')[0]];
      return {status: text ? 200 : 404, headers: {}, text};
    },
  };
  const outcome = await settle(
    createWanIp({udp, http, wifi: site.wifi}, () => address).get(),
  );
  expect([sockets, site.inUse().wifiHolds]).toEqual([0, 0]);
  return {answer: outcome.result ?? outcome.fault, asked};
};

const replies = {5351: natPmp(0, 198, 51, 100, 4)};

test.each([
  [
    'the server comes first',
    '203.0.113.7',
    {address: server, pages: caller('203.0.113.7')},
  ],
  ['the router answers without one', '198.51.100.4', {}],
  [
    'a server that saw IPv6 leaves it to the router',
    '198.51.100.4',
    {address: server, pages: caller('2001:db8::7')},
  ],
  [
    'the server is not asked over mobile data',
    '198.51.100.4',
    {address: server, pages: caller('203.0.113.7'), state: {route: 'cellular'}},
  ],
  [
    'off the Wi-Fi there is no site to ask about',
    'notOnWifi',
    {address: server, state: {route: 'cellular', network: undefined}},
  ],
  [
    'an offline phone is told so',
    'offline',
    {state: {route: 'none', network: undefined}},
  ],
  ['another host’s answer is ignored', 'routerSilent', {from: '192.168.1.66'}],
  [
    'a router with no address says so',
    'noPublicAddress',
    {replies: {5351: natPmp(3, 0, 0, 0, 0)}},
  ],
])('%s', async (_, answer, changes) => {
  expect((await lookUp({replies, ...changes})).answer).toBe(answer);
});

test('UPnP passes over an idle uplink, and over a URL that leaves the gateway', async () => {
  const origin = `http://${gateway}:5000`;
  const pages = {
    [`${origin}/igd/root.xml`]: `<root>${[
      service('WANIPConnection', 'http://192.168.1.66/ctl'),
      service('Layer3Forwarding', '/l3'),
      service('WANIPConnection', '/ip'),
      service('WANPPPConnection', 'ppp'),
    ].join('')}</root>`,
    [`${origin}/ip`]: soap(''),
    [`${origin}/igd/ppp`]: soap('100.72.0.9'),
  };
  expect(
    await lookUp({replies: {1900: ssdp(`${origin}/igd/root.xml`)}, pages}),
  ).toEqual({
    answer: '100.72.0.9',
    asked: Object.keys(pages),
  });
});

test.each([
  'http://192.168.1.10/root.xml',
  'http://192.168.1.1.example.com/',
  'http://192.168.1.1@example.com/',
  'http://192.168.1.1:80@example.com/',
  'file:///root.xml',
])('a description at %s is not fetched', async location => {
  expect(await lookUp({replies: {1900: ssdp(location)}})).toEqual({
    answer: 'routerSilent',
    asked: [],
  });
});

test('no text leads off the gateway, and no packet breaks the reader', () => {
  const piece = fc.constantFrom(
    'http://',
    gateway,
    '/',
    '@',
    ':',
    '5',
    '.',
    '\\',
    '?',
    'x',
  );
  const text = fc.array(piece).map(pieces => pieces.join(''));
  fc.assert(
    fc.property(text, text, fc.uint8Array(), (url, base, bytes) => {
      const followed = urlOnGateway(gateway, url, `http://${gateway}${base}`);
      expect(new URL(followed ?? `http://${gateway}`).hostname).toBe(gateway);
      expect(readNatPmp(Uint8Array.of(0, 128, ...bytes)) ?? '0').toMatch(
        /^[\d.]+$/,
      );
    }),
    {seed: 1, numRuns: 500},
  );
});
