import {makeDevice} from '../../stand-ins/site/makeDevice';
import {dontSee, pass, press, see, shown} from '../../tests/support/app';
import {openNetworkSettings, review} from '../../tests/support/changeNetwork';
import {tableRow} from '../../tests/support/tables';

const openDahua = () =>
  openNetworkSettings(
    [
      makeDevice('dahua', '192.168.1.21', {dhcp: true}),
      makeDevice('axis', '192.168.1.41'),
    ],
    '192.168.1.21',
  );

test('acceptance check 4: 192.168.1.300 is a validation error, and nothing is sent', async () => {
  const {site} = await openDahua();
  await review({'IP address': '192.168.1.300', Password: 'demo1234'});
  see(/Enter four numbers from 0 to 255/);
  dontSee('Confirm');
  await pass(15000);
  expect(site.sent).toEqual([]);
});

test('acceptance check 5: a valid change shows before and after, and Cancel sends no packet', async () => {
  const {site} = await openDahua();
  await review({
    'IP address': '192.168.1.77',
    'HTTP port': '8080',
    Password: 'demo1234',
  });
  expect(
    [
      'IP address',
      'Subnet mask',
      'Gateway',
      'DHCP',
      'HTTP port',
      'TCP port',
    ].map(tableRow),
  ).toEqual([
    ['192.168.1.21', '192.168.1.77'],
    ['255.255.255.0', '255.255.255.0'],
    ['192.168.1.1', '192.168.1.1'],
    ['On', 'Off'],
    ['80', '8080'],
    ['37777', '37777'],
  ]);
  see(/DHCP will be off/);
  see('The new address is on the phone’s subnet.');

  await press('Cancel');
  expect(shown().getByLabelText('IP address').props.value).toBe('192.168.1.77');
  await press('Cancel');
  await press('Discard');
  await pass(15000);
  see('Port check');
  expect(site.sent).toEqual([]);
});

test('each mistake is named beside its field', async () => {
  await openDahua();
  await review({});
  see('This is required.');
  const valid = {
    'IP address': '192.168.1.77',
    'Subnet mask': '255.255.255.0',
    Gateway: '192.168.1.1',
    'TCP port': '37777',
    Password: 'x',
  };
  for (const [mistake, message] of [
    [{'IP address': '192.168.1.150'}, /phone’s own/],
    [{'IP address': '192.168.1.41'}, /Another device in the scan/],
    [{'IP address': '192,168,1,255'}, /broadcast address/],
    [{'Subnet mask': '255.0.255.0'}, /no gaps/],
    [{Gateway: '192.168.2.1'}, /inside the subnet/],
    [{'TCP port': '65536'}, /from 1 to 65535/],
    [{'TCP port': '٨٠'}, /has this port/],
  ]) {
    await review({...valid, ...mistake});
    see(message);
  }
});

test('Arabic digits, commas and spaces give the same change, and leaving the subnet is pointed out', async () => {
  await openDahua();
  await review({
    'IP address': ' ١٠,٠,٠,٠٢١',
    'Subnet mask': '255. 255. 0. 0',
    Gateway: '۱۰٫۰٫۰٫۱',
    'HTTP port': '٨ ٠٨٠',
    Password: 'x',
  });
  expect(
    ['IP address', 'Subnet mask', 'Gateway', 'HTTP port'].map(
      label => tableRow(label)[1],
    ),
  ).toEqual(['10.0.0.21', '255.255.0.0', '10.0.0.1', '8080']);
  see(/outside the phone’s subnet \(192\.168\.1\.0\/24\)/);
});

test('what the scan did not tell is unknown, and is not probed for', async () => {
  const {site} = await openNetworkSettings(
    [makeDevice('uniview', '192.168.1.31')],
    '192.168.1.31',
  );
  expect(shown().getByLabelText('Subnet mask').props.value).toBe('');
  await review({
    'IP address': '192.168.1.77',
    'Subnet mask': '255.255.255.0',
    Gateway: '192.168.1.1',
  });
  expect(['Gateway', 'DHCP', 'TCP port'].map(tableRow)).toEqual([
    ['Unknown', '192.168.1.1'],
    ['Unknown', 'Off'],
    ['Unknown', 'Unchanged'],
  ]);
  expect(site.sent).toEqual([]);

  await press('Confirm');
  see(/TCP port 34567 is closed, so no password was sent/);
  see('Open web interface');
  expect(site.sent).toEqual([
    {over: 'tcp', address: '192.168.1.31', port: 34567},
  ]);
});

test.each([
  ['hikvision', {}, 'This make cannot be changed here'],
  ['dahua', {activated: false}, 'The device is not activated'],
])(
  '%s %j gets the reason and the web interface at once',
  async (make, changes, reason) => {
    const {site} = await openNetworkSettings(
      [makeDevice(make, '192.168.1.11', changes)],
      '192.168.1.11',
    );
    see(reason);
    dontSee('Review');
    expect(site.sent).toEqual([]);
    await press('Open web interface');
    dontSee(reason);
  },
);
