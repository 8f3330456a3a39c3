import {createSite} from '../../stand-ins/site/site';
import {
  allText,
  dontSee,
  launch,
  pass,
  press,
  see,
  shown,
  tab,
  type,
  until,
} from '../../tests/support/app';

const openChecker = async (options = {}) => {
  const app = await launch(options);
  await tab('tools');
  await press('Port checker');
  return app;
};

const run = async (host, ports) => {
  await type('Host', host);
  await type('Ports', ports);
  await press('Run');
  await pass(11000);
};

const field = label => shown().getByLabelText(label).props.value;
const states = () =>
  allText(/^(Open|Closed|Blocked)$/).map(({props}) => props.children);

test('acceptance check 9: 8000-8010 gives 11 rows with states and times', async () => {
  await openChecker();
  await run('shop.example.com', '8000-8010');
  expect(allText(/^80(0\d|10)$/)).toHaveLength(11);
  expect(states()).toEqual([
    'Open',
    ...Array(5).fill(['Blocked', 'Closed']).flat(),
  ]);
  expect(allText(/^[\d,]+ ms$/)).toHaveLength(11);
  see('Checked from this phone over Wi-Fi.');
});

test('the site’s own WAN IP proves nothing from inside, and does over mobile data', async () => {
  const {site} = await openChecker();
  await press('Use my WAN IP');
  expect(field('Host')).toBe('203.0.113.7');
  await press('Presets: Dahua');
  await press('Run');
  await until(/This is the site’s own WAN IP/);
  expect(states()).toEqual(['Closed', 'Open', 'Open', 'Open']);

  site.change({route: 'cellular', network: undefined});
  await press('Run');
  await until('Checked from this phone over mobile data.');
  dontSee(/proves nothing/);
});

test('a pasted link gives its host and port, and its password leaves the screen', async () => {
  await openChecker();
  await run('rtsp://admin:secret@192.168.1.1:554/live', '80');
  expect([field('Host'), field('Ports')]).toEqual(['192.168.1.1', '80, 554']);
  expect(states()).toEqual(['Open', 'Closed']);
  dontSee(/proves nothing/);
});

test('wrong input is named, and nothing is sent', async () => {
  const {site} = await openChecker();
  await run('192.168.1.300', '80, web');
  see(/Enter a host name/);
  see('“web” is not a port or range from 1 to 65535.');
  await run('192.168.1.1', '1-65535');
  see('Check 100 ports at most at a time.');
  expect(site.sent).toEqual([]);
});

test('an unknown host takes the earlier rows away', async () => {
  await openChecker();
  await run('shop.example.com', '554');
  await run('shop.invalid', '554');
  see(/That host name was not found/);
  see('Retry');
  expect(states()).toEqual([]);
});

test('offline, both the lookup and the check say so, and the host stays as typed', async () => {
  await openChecker({site: createSite({route: 'none', network: undefined})});
  await run('shop.example.com', '554');
  await press('Use my WAN IP');
  expect(allText(/The phone is offline/)).toHaveLength(2);
  expect([field('Host'), states()]).toEqual(['shop.example.com', []]);
});

test.each([
  ['100.72.0.9', '100.72.0.9', /100\.72\.0\.9, is carrier-grade/],
  ['203.0.113.7', '192.168.0.2', /192\.168\.0\.2, is private/],
])(
  'WAN IP %s with the router at %s is explained',
  async (site, router, words) => {
    await openChecker({
      adapt: host => {
        const services = host.createServices();
        const wanIp = {get: async () => site, ofRouter: async () => router};
        host.createServices = () => ({...services, wanIp});
      },
    });
    await press('Use my WAN IP');
    see(words);
    expect(field('Host')).toBe(site);
  },
);
