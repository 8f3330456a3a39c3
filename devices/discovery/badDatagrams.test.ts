import fc from 'fast-check';
import {ipToNumber} from '../../domain/ipv4';
import {limits} from '../../domain/limits';
import {makeDevice, makeDevices} from '../../stand-ins/site/makeDevice';
import {onvifMatch} from '../../stand-ins/site/onvifMatch';
import {
  dhipReply,
  legacyDahuaReply,
  sadpReply,
} from '../../stand-ins/site/vendorReplies';
import {bytesOf, repliesOf, rowsAfter} from '../../tests/support/datagrams';
import {Roster} from './roster';

const sender = '10.0.0.9';
const device = makeDevice('uniview', sender);
const samples = {
  ONVIF: bytesOf(onvifMatch(device, 'id')),
  SADP: bytesOf(sadpReply(device, 'id')),
  DHIP: dhipReply(device),
  'legacy Dahua': legacyDahuaReply(device),
};

const expectSoundRows = (data: Uint8Array | string) => {
  for (const row of rowsAfter([[sender, data]])) {
    expect(ipToNumber(row.ip)).toBeDefined();
    expect(row.mac ?? '02:00:00:00:00:00').toMatch(
      /^([\da-f]{2}:){5}[\da-f]{2}$/,
    );
    for (const text of [
      row.maker,
      row.model,
      row.name,
      row.serial,
      row.firmware,
    ]) {
      expect(text ?? 'x').toMatch(/^\P{Cc}{1,200}$/u);
    }
    for (const port of [row.httpPort, row.tcpPort, row.onvifPort]) {
      expect(port === undefined || (port > 0 && port < 65536)).toBe(true);
    }
  }
};

describe.each(Object.entries(samples))('a %s reply', (_, sample) => {
  test('gives sound rows or none, however it is damaged', () => {
    const edit = fc.tuple(
      fc.nat(sample.length),
      fc.nat(6),
      fc.uint8Array({maxLength: 6}),
    );
    fc.assert(
      fc.property(fc.array(edit, {minLength: 1, maxLength: 4}), edits => {
        const bytes = [...sample];
        edits.forEach(([at, cut, put]) => bytes.splice(at, cut, ...put));
        expectSoundRows(Uint8Array.from(bytes));
      }),
      {seed: 3, numRuns: 400},
    );
  });

  test('gives no row when cut short', () => {
    const cuts = Array.from(
      {length: sample.length - 2},
      (__, length) => [sender, sample.subarray(0, length)] as const,
    );
    expect(rowsAfter(cuts)).toEqual([]);
  });
});

const dhipHeader = ' \0\0\0DHIP'.padEnd(32, '\0');

test('a DHIP field may hold any JSON', () => {
  const names = [
    'DeviceType',
    'SerialNo',
    'Version',
    'HttpPort',
    'Port',
    'Init',
    'IPv4Address',
    'Vendor',
    'DeviceClass',
  ];
  fc.assert(
    fc.property(
      fc.dictionary(fc.constantFrom(...names), fc.jsonValue()),
      deviceInfo =>
        expectSoundRows(
          dhipHeader +
            JSON.stringify({
              mac: device.mac,
              method: 'client.notifyDevInfo',
              params: {deviceInfo},
            }),
        ),
    ),
    {seed: 4, numRuns: 300},
  );
});

test('junk, and huge or deep datagrams, do not hide the next device', () => {
  const junk = [
    ...fc.sample(fc.uint8Array({maxLength: 300, size: 'max'}), {
      seed: 5,
      numRuns: 300,
    }),
    `<ProbeMatch>${'<a>'.repeat(20000)}`,
    `<Envelope><Body><ProbeMatch ${'"'.repeat(60001)}`,
    `${dhipHeader}{"notifyDevInfo":${'['.repeat(30000)}${']'.repeat(30000)}}`,
  ];
  const rows = rowsAfter([
    ...junk.map(data => ['10.0.0.66', data] as const),
    [sender, samples.ONVIF],
  ]);
  expect(rows.map(({ip}) => ip)).toEqual([sender]);
});

test('a repeat is not parsed again, though its ids differ', () => {
  const parsed = jest.spyOn(Roster.prototype, 'add');
  rowsAfter(
    ['a', 'b', 'c'].flatMap(id => [
      [sender, onvifMatch(device, id)] as const,
      [sender, sadpReply(device, id)] as const,
    ]),
  );
  expect(parsed).toHaveBeenCalledTimes(2);
  parsed.mockRestore();
});

test('a flood of invented devices stops at the limit and keeps the early rows', () => {
  const flood = makeDevices(9000, ['dahua'], {speaks: ['dhip']}).flatMap(
    repliesOf,
  );
  const rows = rowsAfter([[sender, samples.ONVIF], ...flood]);
  expect(rows).toHaveLength(limits.devicesPerScan);
  expect(rows[0].ip).toBe(sender);
});

test('one device whose reply keeps changing leaves room for others', () => {
  const restless = Array.from(
    {length: 9000},
    (_, nth) => [sender, dhipReply({...device, firmware: `${nth}`})] as const,
  );
  expect(
    rowsAfter([...restless, ...repliesOf(makeDevice('axis', '10.0.0.10'))]),
  ).toHaveLength(2);
});
