import {act, fireEvent} from '@testing-library/react-native';
import {makeDevice} from '../../stand-ins/site/makeDevice';
import {createSite} from '../../stand-ins/site/site';
import {scannerSlice, selectDevices, startScan} from '../../store/scanner';
import {
  allText,
  dontSee,
  launch,
  pass,
  press,
  see,
  shown,
  type,
  until,
} from '../../tests/support/app';

const at = host => `192.168.1.${host}`;
const small = (more = {}) =>
  createSite({
    devices: [
      makeDevice('hikvision', at(11)),
      makeDevice('dahua', at(21)),
      makeDevice('axis', at(100)),
    ],
    ...more,
  });
const scan = async () => {
  await press('Scan');
  await until('Scan');
};
const listed = () =>
  allText(/^\d+(\.\d+){3}$/).map(node => node.props.children.slice(1, -1));

describe.each(['ios', 'android'])('on %s', os => {
  test('acceptance check 2: on mobile data only, Scan gives the Wi-Fi notice and no scan starts', async () => {
    const site = createSite({network: undefined, route: 'cellular'});
    await launch({os, site});
    await press('Scan');
    see('Join the same Wi-Fi as the equipment');
    dontSee('Stop');
    await pass(10000);
    dontSee('No devices answered');
    expect(site.sent).toEqual([]);
  });

  test('acceptance check 3: two devices on one IP are both flagged, under a banner', async () => {
    await launch({os});
    await scan();
    see('Devices share an IP address: 192.168.1.64');
    expect(allText('Duplicate IP')).toHaveLength(2);
    await type('Search', '1.64');
    expect(listed()).toEqual([at(64), at(64)]);
    expect(allText('Duplicate IP')).toHaveLength(2);
  });
});

test('rows come during the scan in numeric order, with counts and flags', async () => {
  await launch();
  await press('Scan');
  await pass(2000);
  see(/^Scanning: 22 found, [67] s left$/);
  see('22 devices · 21 cameras · 1 recorder');
  expect(listed().slice(0, 2)).toEqual(['192.0.0.64', at(10)]);
  expect(listed().at(-1)).toBe(at(108));
  see('Other subnet');
  see('Not activated');
});

test('two cameras with no MAC on one IP are "probably" duplicates', async () => {
  const devices = [
    makeDevice('axis', at(5)),
    makeDevice('axis', at(5), {mac: 'b8:a4:4f:00:00:02'}),
  ];
  await launch({site: createSite({devices})});
  await scan();
  see('Devices probably share an IP address: 192.168.1.5');
  expect(allText('Probably a duplicate IP')).toHaveLength(2);
});

test('search and chips narrow the list', async () => {
  const site = small();
  await launch({site});
  await scan();
  await type(
    'Search',
    site.state.devices[1].mac.toUpperCase().replace(/:/g, '-'),
  );
  expect(listed()).toEqual([at(21)]);
  see('1 of 3 shown');
  await press('Show: SADP');
  see('No device matches');
  await press('Clear search');
  expect(listed()).toEqual([at(11)]);
  await type('Search', 'nothing');
  await press('Show all devices');
  expect(listed()).toHaveLength(3);
});

test('one protocol stays on, the window keeps to 3–30 s, and both are remembered', async () => {
  const {phone, files} = await launch();
  for (const protocol of ['ONVIF', 'SADP', 'DHIP']) {
    await press(`Scan over ${protocol}`);
  }
  see('At least one protocol stays on.');
  const adjust = async (actionName, times) => {
    for (let nth = 0; nth < times; nth++) {
      fireEvent(shown().getByLabelText('Scan window'), 'accessibilityAction', {
        nativeEvent: {actionName},
      });
    }
    await pass();
  };
  see('8 s');
  await adjust('increment', 25);
  see('30 s');
  await adjust('decrement', 30);
  see('3 s');
  await pass(2000);

  const {store} = await launch({phone, files, site: small()});
  see('3 s');
  await press('Scan');
  await until('Scan', 3250);
  expect(listed()).toEqual([at(21)]);

  await act(
    async () =>
      void store.dispatch(startScan({protocols: ['onvif', 'dhip', 'sadp']})),
  );
  await until('Scan');
  expect(listed()).toHaveLength(3);
  dontSee('New');
});

test('Stop keeps the rows, and Scan works at once after it', async () => {
  const {site, store} = await launch({site: small()});
  await press('Scan');
  await pass(1500);
  await press('Stop');
  see(/Scan stopped early/);
  expect(listed()).toHaveLength(3);
  expect(site.inUse()).toEqual({udpSockets: 0, wifiHolds: 0});

  await press('Scan');
  let ends;
  await act(
    async () =>
      void Promise.all([1, 2].map(() => store.dispatch(startScan()))).then(
        all => (ends = all.map(({end}) => end)),
      ),
  );
  await pass(9000);
  expect(ends).toEqual(['stopped', 'completed']);
  dontSee(/Scan stopped early/);
  expect(listed()).toHaveLength(3);
  expect(site.inUse()).toEqual({udpSockets: 0, wifiHolds: 0});
});

test('an empty result gives tips', async () => {
  await launch({os: 'ios', site: createSite({devices: []})});
  await scan();
  see('No devices answered');
  see(/Hikvision ships with ONVIF off/);
  see(/PoE ports/);
  see(/Guest Wi-Fi/);
  see(/Local Network/);
});

test.each([
  [/Wi-Fi dropped/, ({site}) => site.change({network: undefined})],
  [
    /left the screen/,
    ({phone}) => [...phone.backgroundListeners].forEach(listener => listener()),
  ],
])(
  'a scan cut short says %s, not that nothing was found',
  async (words, interrupt) => {
    const app = await launch({site: createSite({devices: []})});
    await press('Scan');
    await act(async () => interrupt(app));
    await until(words, 1000);
    dontSee('No devices answered');
  },
);

test('a refused permission leads to the phone’s settings', async () => {
  const {phone} = await launch({site: small({sendFault: 'denied'})});
  await scan();
  dontSee('No devices answered');
  await press('Open phone settings');
  expect(phone.settingsOpened).toBe(1);
});

test('a busy port is named, and does not pass for an empty network', async () => {
  await launch({site: createSite({devices: [], busyPorts: [37020]})});
  await scan();
  see(/Another app holds the SADP port/);
  dontSee('No devices answered');
});

test('an extra range is checked, then finds a routed camera', async () => {
  const site = createSite({
    devices: [makeDevice('uniview', '10.0.5.20', {routed: true})],
  });
  await launch({site});
  for (const [typed, error] of [
    ['10.0.5', /^Enter one address/],
    ['203.0.113.0/24', /Only private/],
    ['10.0.0.0/16', /1,024 addresses at most/],
  ]) {
    await type('Extra addresses', typed);
    await press('Scan');
    see(error);
  }
  expect(site.sent).toEqual([]);
  await type('Extra addresses', ' ١٠.٠.٥.٠/٢٤');
  await scan();
  expect(listed()).toEqual(['10.0.5.20']);
  dontSee('Other subnet');
});

test('pulling the list down scans again and shows what is new, moved and gone', async () => {
  const site = small();
  await launch({site});
  await scan();
  const [hikvision, , axis] = site.state.devices;
  axis.ip = at(101);
  site.state.devices = [hikvision, axis, makeDevice('uniview', at(31))];

  await press('Scan');
  await pass(2000);
  await press('Stop');
  dontSee('Gone since the last scan');

  fireEvent(shown().getByTestId('devices'), 'refresh');
  await until('Since the last scan: 1 new, 1 moved, 1 gone');
  see('New');
  see('Moved from 192.168.1.100');
  see('Gone since the last scan');
  expect(listed()).toEqual([at(11), at(31), at(101), at(21)]);
});

test('a row stays the same object while others arrive', async () => {
  const site = small();
  const {store} = await launch({site});
  await press('Scan');
  await pass(1500);
  const [first] = selectDevices(store.getState());
  site.state.devices.push(makeDevice('dahua', at(22)));
  await until(at(22));
  expect(selectDevices(store.getState())[0]).toBe(first);
});

test('of 1,000 rows only a screenful is drawn, and search reaches the last', async () => {
  const {store} = await launch();
  const rows = Array.from({length: 1000}, (_, nth) => ({
    key: `${nth}`,
    ip: `10.0.${nth >> 8}.${nth & 255}`,
    serial: `UNIT${nth}`,
    protocols: ['onvif'],
  }));
  await act(async () => void store.dispatch(scannerSlice.actions.listed(rows)));
  see(/^1,000 devices/);
  expect(listed().length).toBeLessThan(50);
  await type('Search', 'unit999');
  expect(listed()).toEqual(['10.0.3.231']);
});

test('the list is shared as CSV, and no file is left behind', async () => {
  const {phone, files} = await launch();
  await scan();
  await press('Share CSV');
  const [{bytes, name, path}] = phone.exported;
  expect(name).toMatch(/^devices-\d{8}-\d{6}\.csv$/);
  const lines = Buffer.from(bytes).toString().split('\r\n');
  expect(lines).toHaveLength(23);
  expect(lines[0]).toMatch(/^\ufeff"IP address","MAC"/);
  expect(lines.filter(line => line.endsWith('"Duplicate IP"'))).toHaveLength(2);
  expect(await files.size(path)).toBeUndefined();

  jest.spyOn(files, 'writeText').mockRejectedValue(new Error('full'));
  await press('Share CSV');
  see(/could not be shared/);
});
