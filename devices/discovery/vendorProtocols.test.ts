import {makeDevice} from '../../stand-ins/site/makeDevice';
import {legacyDahuaReply, sadpReply} from '../../stand-ins/site/vendorReplies';
import {rowsAfter} from '../../tests/support/datagrams';
import {legacyProbe} from './dahuaLegacy';
import {dhip} from './dhip';
import {wireProtocols} from './wireProtocols';

const sender = '10.0.0.9';
const mac = '02:00:00:00:00:09';
const read = (data: string | Uint8Array) => rowsAfter([[sender, data]])[0];

test('the Dahua probes are the bytes that devices answer', () => {
  const search = Buffer.from(dhip.round(0)[0].bytes());
  expect(search.toString('hex', 0, 32)).toBe(
    '200000004448495000000000000000003a000000000000003a00000000000000',
  );
  expect(search.toString('utf8', 32)).toBe(
    '{"method":"DHDiscover.search","params":{"mac":"","uni":1}}',
  );
  expect(Buffer.from(legacyProbe.bytes()).toString('hex')).toBe(
    `a3010001${'00'.repeat(12)}02${'00'.repeat(15)}`,
  );
});

test('our own probes, which the sockets hear, are not devices', () => {
  const probes = Object.values(wireProtocols).flatMap(({round}) => round(0));
  expect(rowsAfter(probes.map(probe => [sender, probe.bytes()]))).toEqual([]);
});

describe('DHIP', () => {
  // A length byte that equals "{" must not be taken for the body's start.
  const frame = (message: object, tail = '\n\0') =>
    ' \0\0\0DHIP'.padEnd(16, '\0') +
    '{'.padEnd(16, '\0') +
    JSON.stringify(message) +
    tail;
  const method = 'client.notifyDevInfo';
  const withInfo = (deviceInfo: object, tail?: string) =>
    read(frame({mac, method, params: {deviceInfo}}, tail));

  test.each([
    [{Init: 3733}, {activated: false}],
    [{Init: 3734}, {activated: true}],
    [{Init: 4}, {activated: true}],
    [{}, {activated: undefined, kind: undefined, httpPort: undefined}],
    [{IPv4Address: {IPAddress: '0.0.0.0'}}, {ip: sender}],
    [{IPv4Address: {IPAddress: '192.168.1.108'}}, {ip: '192.168.1.108'}],
    [
      {IPv4Address: null, HttpPort: '8081', Port: 0},
      {httpPort: 8081, tcpPort: undefined},
    ],
    [{DeviceClass: 'HCVR'}, {kind: 'recorder'}],
    [{DeviceClass: 'VTH'}, {kind: 'other'}],
    [{DeviceClass: 'MHDX', DeviceType: 'MHDX 3108'}, {kind: 'recorder'}],
    [{DeviceClass: 'XYZ', RemoteVideoInputChannels: 8}, {kind: 'recorder'}],
    [{DeviceClass: 'XYZ', VideoInputChannels: 1}, {kind: undefined}],
    [{DeviceClass: 'VTH', RemoteVideoInputChannels: 8}, {kind: 'other'}],
    [{DeviceClass: 'SD', VideoInputChannels: 5}, {kind: 'camera'}],
    [{Vendor: 'Private', DeviceType: 'IPC-HFW1'}, {maker: 'Dahua'}],
    [{Vendor: 'General', DeviceType: 'N841'}, {maker: undefined}],
    [{Vendor: 'General', Manufacturer: 'Amcrest'}, {maker: 'Amcrest'}],
    [
      {MachineName: 'Вход', DeviceType: ['x']},
      {name: 'Вход', model: undefined},
    ],
  ])('reads %j', (info, row) => {
    expect(withInfo(info)).toMatchObject({mac, ...row});
  });

  test.each(['', '\n', '\0', '\n\0', '\n\0a}b'])('takes the tail %j', tail => {
    expect(withInfo({SerialNo: 'S'}, tail).serial).toBe('S');
  });

  test('takes fields that lie directly in params', () => {
    expect(
      read(frame({method, params: {Mac: mac, SoftwareVersion: '1.0'}})),
    ).toMatchObject({mac, firmware: '1.0'});
  });

  test('reads the legacy record, and refuses one cut short', () => {
    const device = makeDevice('dahua', '192.168.200.130', {
      firmware: '2.400.0.16',
    });
    const {ip, model, serial, firmware, mask, gateway} = device;
    const reply = legacyDahuaReply(device);
    expect(read(reply)).toMatchObject({
      ip,
      model,
      serial,
      firmware,
      mask,
      gateway,
      tcpPort: 37777,
    });
    expect(read(reply.subarray(0, -5))).toBeUndefined();
  });
});

describe('SADP', () => {
  const reply = (changes = {}) =>
    sadpReply(makeDevice('hikvision', '10.0.0.64', changes), 'id');

  test.each([
    [
      {ip: '0.0.0.0', gateway: '0.0.0.0'},
      {ip: sender, gateway: undefined},
    ],
    [
      {serial: 'NULL', httpPort: 0},
      {serial: undefined, httpPort: undefined},
    ],
    [
      {activated: 'flase', dhcp: 'TRUE'},
      {activated: false, dhcp: true},
    ],
    [
      {model: 'X(C)/L', kind: 'recorder'},
      {model: 'X(C)/L', kind: 'recorder'},
    ],
    // Firmware that borrows the format gives cameras no channels.
    [
      {model: 'X', kind: 'other'},
      {kind: undefined, maker: undefined},
    ],
    [
      {model: 'DS-6704HUHI', kind: 'recorder'},
      {kind: 'other', maker: 'Hikvision'},
    ],
    [{model: 'DS-2CD6D54', kind: 'recorder'}, {kind: 'camera'}],
  ])('reads %j', (changes, row) => {
    expect(read(`${reply(changes)}\0\0`)).toMatchObject(row);
  });

  test('takes a Hello, and not the answer to a command', () => {
    expect(read(reply().replace(/ProbeMatch/g, 'Hello')).protocols).toEqual([
      'sadp',
    ]);
    expect(
      read(
        `<ProbeMatch><MAC>${mac}</MAC><Result>success</Result></ProbeMatch>`,
      ),
    ).toBeUndefined();
  });
});
