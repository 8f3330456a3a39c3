import fc from 'fast-check';
import Papa from 'papaparse';
import {changesBetween} from './changes';
import {devicesAsCsv} from './csv';
import {detailsToKeep} from './details';
import {flagsOf} from './flags';
import {portsToCheck, webAddressesOf} from './ports';
import {withRow} from './rows';
import {searchDevices} from './search';

const network = {address: '192.168.1.150', mask: '255.255.255.0'};
const vlan = {first: '10.0.5.0', last: '10.0.5.255'};
const row = (host, more = {}) => {
  const mac = `44:19:b6:00:00:${host.toString(16).padStart(2, '0')}`;
  return {
    key: mac,
    mac,
    ip: `192.168.1.${host}`,
    protocols: ['onvif'],
    firstSeenMs: 0,
    ...more,
  };
};
const ips = rows => rows.map(({ip}) => ip);

describe('search', () => {
  const wanted = row(64, {
    mac: '00:12:31:ab:cd:10',
    maker: 'Hikvision',
    model: 'DS-2CD2143G2-I',
    serial: 'K9C04E7',
  });
  const rows = [row(5, {serial: '19216816400', protocols: ['dhip']}), wanted];

  test.each([
    '192.168.1.64',
    ' ١٩٢٫١٦٨٫١٫٦٤ ',
    '192,168,1,64',
    '192.168.001.064',
    '\u2066.64\u2069',
    '00:12:31:AB:CD:10',
    '00-12-31-ab-cd-10',
    '0012.31ab.cd10',
    '00 12 31 ab',
    '001231abcd10',
    '00.12.31',
    'hıkvısıon',
    'HİKVİSİON ds-2cd',
    'ds2cd2143g2-ı',
    'k9c04',
  ])('%j finds the one device', query => {
    expect(searchDevices(rows, query)).toEqual([wanted]);
  });

  test('a chip narrows it, and a match never spans two fields', () => {
    expect(searchDevices(rows, ' ')).toEqual(rows);
    expect(ips(searchDevices(rows, '192', 'dhip'))).toEqual(['192.168.1.5']);
    expect(searchDevices(rows, 'G2-IK9')).toEqual([]);
  });

  test('any part of a serial finds its device', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^[A-Za-z0-9 (*+?\\[-]{1,30}$/),
        fc.nat(20),
        (serial, from) => {
          expect(
            searchDevices([row(1, {serial})], serial.slice(from)),
          ).toHaveLength(1);
        },
      ),
      {seed: 3},
    );
  });
});

test.each([
  [{}, []],
  [
    {activated: false, duplicateIp: 'probable'},
    ['probableDuplicate', 'notActivated'],
  ],
  [{ip: '192.0.0.64'}, ['otherSubnet']],
  [{ip: '10.0.5.9'}, []],
  [
    {ip: '169.254.3.4', mask: '255.255.0.0', gateway: '192.168.1.1'},
    ['linkLocal'],
  ],
  [{ip: '0.0.0.0'}, ['noAddress']],
  [{mask: '255.255.255.0', gateway: '192.168.0.1'}, ['gatewayOutside']],
  [{gateway: '192.168.0.1'}, []],
])('%j is flagged %j', (more, flags) => {
  expect(flagsOf(row(9, more), {network, extraRange: vlan})).toEqual(flags);
});

test.each([
  [{httpPort: 81, onvifPort: 80}, ['http://192.168.1.9:81']],
  [{onvifPort: 8899}, ['http://192.168.1.9:80']],
  [{onvifPort: 8080}, ['http://192.168.1.9:8080', 'http://192.168.1.9:80']],
  [
    {onvifPort: 443, onvifTls: true},
    ['https://192.168.1.9:443', 'http://192.168.1.9:80'],
  ],
  [{advertisedHost: '192.168.1.77'}, ['http://192.168.1.9:80']],
])('the web interface of %j is at %j', (more, addresses) => {
  expect(webAddressesOf(row(9, more))).toEqual(addresses);
});

test('a port check covers each port of the device once', () => {
  expect(
    portsToCheck(row(9, {httpPort: 80, onvifPort: 80, tcpPort: 37777})),
  ).toEqual([80, 554, 37777]);
});

describe('changes after a rescan', () => {
  const scan = (devices, more = {}) => ({
    devices,
    end: 'completed',
    notices: [],
    protocols: ['onvif', 'dhip', 'sadp'],
    reach: {network},
    ...more,
  });
  const macless = (host, onvifEndpoint) =>
    row(host, {mac: undefined, onvifEndpoint, key: `${onvifEndpoint}@${host}`});

  test('new, moved and gone', () => {
    const before = [row(1), row(2), row(3), macless(4, 'a'), macless(5, 'b')];
    const after = [
      row(1),
      row(2, {ip: '192.168.1.20'}),
      macless(40, 'a'),
      row(5, {onvifEndpoint: 'b'}),
      row(6),
    ];
    expect(changesBetween(scan(before), scan(after))).toEqual({
      added: {[row(6).key]: true},
      movedFrom: {[row(2).key]: '192.168.1.2', 'a@40': '192.168.1.4'},
      gone: [row(3)],
    });
  });

  test('units that share an endpoint or a serial are told apart', () => {
    const before = [macless(1, 'a'), macless(2, 'a'), row(3, {serial: 's'})];
    const changes = changesBetween(
      scan(before),
      scan([macless(2, 'a'), row(4, {serial: 's'})]),
    );
    expect(ips(changes.gone)).toEqual(['192.168.1.1', '192.168.1.3']);
    expect(changes.movedFrom).toEqual({});
  });

  test.each([
    {end: 'stopped'},
    {end: 'wifiLost'},
    {protocols: ['sadp']},
    {notices: [{kind: 'protocolFailed', protocol: 'onvif'}]},
    {notices: [{kind: 'sweepUnfinished'}]},
    {notices: [{kind: 'deviceLimit'}]},
  ])('nothing is gone after, or new since, a scan with %j', limited => {
    const [both, one] = [scan([row(1), row(2)]), scan([row(1)], limited)];
    expect(changesBetween(both, one).gone).toEqual([]);
    expect(changesBetween(one, both).added).toEqual({});
  });

  test('a device is not gone for lying where this scan could not hear it', () => {
    const routed = scan([row(1), row(2, {ip: '10.0.5.2'})], {
      reach: {network, extraRange: vlan},
    });
    expect(changesBetween(routed, scan([row(1)])).gone).toEqual([]);
    const factory = scan([row(1), row(2, {ip: '192.0.0.64'})]);
    expect(
      changesBetween(
        factory,
        scan([row(1)], {notices: [{kind: 'multicastRefused'}]}),
      ).gone,
    ).toEqual([]);
  });

  test('another site is not compared, even on the same subnet', () => {
    const at = address => ({reach: {network: {...network, address}}});
    expect(
      changesBetween(scan([row(1)]), scan([row(1)], at('10.0.0.2'))),
    ).toBeUndefined();
    expect(changesBetween(scan([row(1)]), scan([row(2)]))).toBeUndefined();
    expect(
      changesBetween(scan([row(1)]), scan([], at('192.168.1.7'))),
    ).toBeUndefined();
  });
});

test('a re-addressed row takes its place in order, and duplicates are judged again', () => {
  const twin = row(7, {ip: '192.168.1.64', duplicateIp: 'certain'});
  const rows = [row(9), twin, row(64, {duplicateIp: 'certain'}), row(100)];
  const apart = withRow(rows, {...twin, ip: '192.168.1.70'});
  expect(apart).toEqual([
    row(9),
    row(64),
    row(7, {ip: '192.168.1.70'}),
    row(100),
  ]);
  expect(apart[0]).toBe(rows[0]);
  const clash = withRow(apart, row(7, {ip: '192.168.1.9'}));
  expect(clash.map(({duplicateIp}) => duplicateIp)).toEqual([
    'certain',
    'certain',
    undefined,
    undefined,
  ]);
  expect(withRow(apart, row(9, {key: 'from another scan'}))).toHaveLength(4);
});

test('details outlast a scan only on a row that no other unit could take over', () => {
  const rows = [
    row(1, {onvifEndpoint: 'shared'}),
    row(2, {mac: undefined, onvifEndpoint: 'own'}),
    row(3, {mac: undefined, onvifEndpoint: 'shared'}),
    row(4, {mac: undefined}),
  ];
  const said = {serial: 'S1', firmware: '1.0'};
  const details = Object.fromEntries(rows.map(({key}) => [key, said]));
  expect(detailsToKeep(details, rows)).toEqual({
    [rows[0].key]: {serial: 'S1'},
    [rows[1].key]: {serial: 'S1'},
  });
});

describe('CSV', () => {
  const words = new Proxy({}, {get: (_, key) => key});
  const csvOf = (device, locale = 'en-GB') =>
    devicesAsCsv([device], words, () => [], locale);
  const cellsOf = device =>
    Papa.parse(csvOf(device), {header: true, delimiter: ','}).data[0];

  test.each([
    ['DS-2CD', 'DS-2CD'],
    ['Вход, "A"; 2', 'Вход, "A"; 2'],
    ['000123456789012345678', '="000123456789012345678"'],
    ['12E45', '="12E45"'],
    ['11.11.73', '="11.11.73"'],
    ['١٢٣', '="١٢٣"'],
    ['Mar-21', '="Mar-21"'],
    ['10:30 AM', '="10:30 AM"'],
    ['true', '="true"'],
    ['#N/A', '="#N/A"'],
    ['Market 2 door', 'Market 2 door'],
    ['=1+2', "'=1+2"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['-2+3', "'-2+3"],
  ])('the serial %j is written %j', (serial, cell) => {
    expect(cellsOf(row(9, {serial})).serial).toBe(cell);
  });

  test('addresses and ports are plain, and what is unknown is empty', () => {
    expect(cellsOf(row(9, {httpPort: 80}))).toMatchObject({
      ip: '192.168.1.9',
      mac: '44:19:b6:00:00:09',
      httpPort: '80',
      tcpPort: '',
    });
    expect(cellsOf(row(9, {ip: '192.168.100.200'})).ip).toBe(
      '="192.168.100.200"',
    );
  });

  test('it starts with a byte order mark, and splits as the region’s spreadsheets do', () => {
    expect(csvOf(row(9))).toMatch(/^\ufeff"ip","mac"/);
    expect(csvOf(row(9), 'tr-TR')).toMatch(/^\ufeff"ip";"mac"/);
  });

  test('no text becomes a formula or leaves its cell', () => {
    fc.assert(
      fc.property(fc.string(), model => {
        const cells = cellsOf(row(9, {model, name: 'next'}));
        expect(cells.name).toBe('next');
        expect(cells.model).toContain(model);
        expect(cells.model.replace(/^="[^"]*"$/, '')).not.toMatch(/^\s*[=+@-]/);
      }),
      {seed: 4},
    );
  });
});
