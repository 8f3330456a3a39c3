import {rowsAfter} from '../../../tests/support/datagrams';

const sender = '10.0.0.9';

const match = ({
  endpoint = 'urn:uuid:7d1f0c52-91aa-4e03-8b6d-52c0e19a44f1',
  types = 'dn:NetworkVideoTransmitter',
  scopes = '',
  xaddrs = `http://${sender}/onvif/device_service`,
  element = 'ProbeMatch',
}) =>
  `<x:${element}><EndpointReference><Address>${endpoint}</Address></EndpointReference>` +
  `<x:Types a="b">${types}</x:Types><x:Scopes MatchBy="c">${scopes.replace(/@/g, 'onvif://www.onvif.org/')}</x:Scopes>` +
  `<x:XAddrs>${xaddrs}</x:XAddrs></x:${element}>`;

const rowsOf = (body: string) =>
  rowsAfter([
    [
      sender,
      `<Envelope><Header><Address>urn:other</Address></Header><Body>${body}</Body></Envelope>`,
    ],
  ]);

const read = (fields: Parameters<typeof match>[0]) => rowsOf(match(fields))[0];

test.each([
  ['@Model/X1 @Name/IPCAM', {model: 'X1', maker: undefined, name: 'IPCAM'}],
  ['@hardware/MODEL @name/TP-IPC', {model: undefined, maker: 'TP-Link'}],
  ['@hardware/IPC-model @model/G5', {model: 'G5'}],
  ['@hardware/A%2FB%20C/D', {model: 'A/B C/D'}],
  ['@hardware/100%', {model: '100%'}],
  [
    '@hardware/Dome 4 Pro\r\n @name/ http:123',
    {model: 'Dome 4 Pro', name: undefined},
  ],
  ['@type/manufacturer/FOSCAM', {maker: 'Foscam'}],
  ['@manufacturer/Example%20Optics', {maker: 'Example Optics'}],
  ['@name/AXIS%20P1 odm:name:Till', {maker: 'Axis', name: 'Till'}],
  ['@SerialNumber/S1 @version/2.0', {serial: 'S1', firmware: '2.0'}],
  [
    '@MacAddress/02-AB-00-00-00-01',
    {mac: '02:ab:00:00:00:01', macInferred: undefined},
  ],
  ['@MAC/00:00:00:00:00:00', {mac: undefined}],
  ['@hardware/NVR301-08', {kind: 'recorder'}],
  ['@hardware/XRN-820S', {kind: 'recorder', maker: 'Hanwha'}],
  ['@hardware/X1 @name/Network%20Video%20Recorder', {kind: 'recorder'}],
  ['@hardware/X1 @name/NVR%20room @Profile/Streaming', {kind: 'camera'}],
  ['@hardware/N841 @type/ptz @Profile/G', {kind: undefined}],
  ['@hardware/X1 @type/IPC @Profile/G', {kind: 'camera'}],
  ['@hardware/P3265-LV @Profile/G', {kind: 'camera'}],
  ['@name/Vigilancia%20patio', {maker: undefined}],
  ['@name/Canon_VB-H47', {maker: 'Canon'}],
  ['@hardware/A%1B%5B2J%E2%80%AEB', {model: 'A [2J B'}],
])('reads the scopes %j', (scopes, row) => {
  expect(read({scopes})).toMatchObject(row);
});

test.each([
  ['Hikvision', '0a1b2c3d-4e5f-11b4-8123-c0517e010203', 'c0:51:7e:01:02:03'],
  ['Panasonic', '4D454930-0000-1000-8000-080023010203', '08:00:23:01:02:03'],
  ['TP-Link', '3fa1fe68-b915-4053-a3e1-5ca6e6010203', '5c:a6:e6:01:02:03'],
  [
    'old Reolink',
    '2419d68a-2dd2-21b2-a205-ec:71:db:01:02:03',
    'ec:71:db:01:02:03',
  ],
  ['Xiongmai', '11223344-5566-7788-99aa-001231010203', '00:12:31:01:02:03'],
  ['Bosch', '00075f01-0203-0302-015f-0700075f015f', '00:07:5f:01:02:03'],
  ['Uniview', '00010010-0001-1020-8000-c47905010203', 'c4:79:05:01:02:03'],
  ['a copied', '2419d68a-2dd2-21b2-a205-4a0102030405', undefined],
  ['a counting', '1419d68a-1dd2-11b2-a105-001122334455', undefined],
  ['a random', '7d1f0c52-91aa-4e03-8b6d-52c0e19a44f1', undefined],
  ['a multicast', '2419d68a-2dd2-21b2-a205-010203040506', undefined],
])('infers the MAC, or none, from %s endpoint', (_, id, mac) => {
  expect(read({endpoint: `uuid:${id}`})).toMatchObject({
    mac,
    macInferred: mac && true,
  });
});

test.each([
  [
    'http://169.254.1.1:81/onvif/a\nhttp://10.0.0.9:82/onvif/b ',
    {onvifPort: 82, onvifPath: '/onvif/b', advertisedHost: undefined},
  ],
  [
    'https://10.0.0.9/onvif/a http://10.0.0.9/onvif/a',
    {onvifPort: 80, onvifTls: false},
  ],
  ['https://10.0.0.9/onvif/a', {onvifPort: 443, onvifTls: true}],
  [
    'http://[fe80::1]:81/onvif/a http://0.0.0.0:8899/onvif/a',
    {onvifPort: 8899, advertisedHost: '0.0.0.0'},
  ],
  ['http://[fe80::240:8cff:fe01:2%25eth0]/onvif/a', {mac: '00:40:8c:01:00:02'}],
  ['http://10.0.0.9:99999/onvif/a', {onvifPort: undefined}],
  ['', {onvifPort: undefined}],
])('keeps the sender as the IP with the addresses %j', (xaddrs, row) => {
  expect(read({xaddrs})).toMatchObject({ip: sender, ...row});
});

test('takes a Hello and every match of a reply, and no Bye or fault', () => {
  expect(rowsOf(match({element: 'Hello'}))).toHaveLength(1);
  expect(rowsOf(match({endpoint: 'a'}) + match({endpoint: 'b'}))).toHaveLength(
    2,
  );
  expect(rowsOf(match({element: 'Bye'}))).toEqual([]);
  expect(rowsOf('<Fault>No ProbeMatch</Fault>')).toEqual([]);
});

test.each([
  ['tds:Device', '@Profile/C @Profile/A', 'other'],
  ['dn:NetworkVideoDisplay', '', 'other'],
  ['tds:Device', '@type/Network_Video_Storage', 'recorder'],
  ['tds:Device', '@name/x', undefined],
])('a %s that sends no video, with %j', (types, scopes, kind) => {
  expect(read({types, scopes}).kind).toBe(kind);
});

test.each([
  ['a byte order mark', '\ufeff', ''],
  ['line ends and NULs around it', '\r\n', '\r\n\0\0'],
])('reads a reply with %s, and a bare & in a name', (_, before, after) => {
  const body = match({scopes: '@name/B&B'});
  const xml = `${before}<?xml version="1.0"?><Envelope><Body>${body}</Body></Envelope>${after}`;
  expect(rowsAfter([[sender, xml]])).toMatchObject([{name: 'B&B'}]);
});

test('leaves out what is only a Device', () => {
  const plain = {types: 'wsdp:Device', xaddrs: 'http://nas:5357/x'};
  expect(read(plain)).toBeUndefined();
  expect(read({...plain, scopes: '@name/x'})).toBeDefined();
});
