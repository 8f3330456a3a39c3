import {buildJob} from '../../tests/support/buildJob';
import {checkedAgainst} from './networkCheck';
import {retyped, unitOfDevice} from './unit';
import {isPlannedModel, warningsFor} from './warnings';

const at = '2027-01-06T14:30:00+03:00';
const long = 'DS-2CD2143G2-I20240115AAWRK12345678';
const mac = n => `44:47:cc:00:00:0${n}`;
const device = (n, more = {}) => ({
  key: `d${n}`,
  ip: `10.0.0.${n}`,
  mac: mac(n),
  protocols: ['sadp'],
  firstSeenMs: 1,
  ...more,
});
const checkAll = (handovers, devices) =>
  checkedAgainst({handovers, equipment: []}, devices, at).handovers;
const check = (unit, ...devices) => checkAll([unit], devices)[0];

test('a short serial is filled in from the one device that holds it', () => {
  expect(
    check(
      {deviceSerial: 'K12345678'},
      device(1, {serial: long, model: 'M', firmware: 'V5'}),
      device(2, {serial: long.replace('678', '679')}),
    ),
  ).toEqual({
    deviceSerial: long,
    labelSerial: 'K12345678',
    deviceMac: mac(1),
    deviceIp: '10.0.0.1',
    model: 'M',
    firmware: 'V5',
    networkCheck: {result: 'seen', ip: '10.0.0.1', at},
  });
});

test.each([
  [
    'a recorder’s serial',
    {deviceSerial: 'K12345678'},
    {serial: 'DS-7608NI-K20820240115CCRRK12345678WCVU'},
  ],
  [
    'a device that gives the short form',
    {deviceSerial: long},
    {serial: 'K12345678'},
  ],
  [
    'another letter case',
    {deviceSerial: '7A01B2CPAZ3D4E5'},
    {serial: '7a01b2cpaz3d4e5'},
  ],
  ['a MAC alone', {deviceMac: mac(1)}, {}],
  [
    'a serial where the device gives no MAC',
    {deviceSerial: long, deviceMac: mac(1)},
    {serial: long, mac: undefined},
  ],
])('%s is seen', (_, unit, found) => {
  expect(check(unit, device(1, found)).networkCheck.result).toBe('seen');
});

test('a moved device keeps its recorded address beside the new one', () => {
  expect(
    check({deviceMac: mac(1), deviceIp: '10.0.0.9'}, device(1)),
  ).toMatchObject({
    deviceIp: '10.0.0.9',
    networkCheck: {result: 'seenElsewhere', ip: '10.0.0.1', at},
  });
});

test.each([
  ['an address alone', {deviceIp: '10.0.0.1'}, [device(1)]],
  [
    'another device at its address',
    {deviceMac: mac(2), deviceIp: '10.0.0.1'},
    [device(1)],
  ],
  [
    'a serial that two devices share',
    {deviceSerial: long},
    [device(1, {serial: long}), device(2, {serial: long})],
  ],
  [
    'a short serial inside two',
    {deviceSerial: 'K12345678'},
    [device(1, {serial: long}), device(2, {serial: `X${long}`})],
  ],
  [
    'a short serial that is also whole',
    {deviceSerial: 'K12345678'},
    [device(1, {serial: long}), device(2, {serial: 'K12345678'})],
  ],
  [
    'a MAC that contradicts',
    {deviceSerial: long, deviceMac: mac(2)},
    [device(1, {serial: long})],
  ],
  [
    'a MAC and a serial of different devices',
    {deviceSerial: long, deviceMac: mac(2)},
    [device(1, {serial: long}), device(2)],
  ],
])('%s confirms nothing and fills nothing in', (_, unit, devices) => {
  expect(check(unit, ...devices)).toEqual({
    ...unit,
    networkCheck: {result: 'unconfirmed', at},
  });
});

test('a MAC tells apart devices that share a serial', () => {
  const twins = [device(1, {serial: long}), device(2, {serial: long})];
  expect(
    check({deviceSerial: long, deviceMac: mac(2)}, ...twins).deviceIp,
  ).toBe('10.0.0.2');
});

test('one answer does not confirm two units by their shared serial', () => {
  const units = checkAll(
    [{deviceSerial: long}, {deviceSerial: long}],
    [device(1, {serial: long})],
  );
  expect(units.map(unit => unit.networkCheck.result)).toEqual([
    'unconfirmed',
    'unconfirmed',
  ]);
});

test('a MAC stays marked as inferred until the device states it', () => {
  const inferred = device(1, {serial: long, macInferred: true});
  const unit = check({deviceSerial: long}, inferred);
  expect(unit.macInferred).toBe(true);
  expect(retyped(unit, {deviceSerial: 'K00000001', deviceMac: mac(1)})).toEqual(
    {deviceSerial: 'K00000001', deviceMac: mac(1), macInferred: true},
  );
  expect(check(unit, device(1)).macInferred).toBeUndefined();
  expect(check({deviceMac: mac(1)}, inferred).macInferred).toBeUndefined();
});

test('a disk is not looked for', () => {
  const equipment = [{kind: 'disk', deviceSerial: 'ZFL1AB2D'}];
  expect(checkedAgainst({handovers: [], equipment}, [], at).equipment).toEqual(
    equipment,
  );
});

test('a cloud id and a missing address are not taken from the network', () => {
  expect(
    unitOfDevice(device(1, {serial: 'c41d7e09b2a1b2c3', ip: '0.0.0.0'})),
  ).toEqual({deviceMac: mac(1)});
});

test.each([
  ['ds-2cd2143g2-ı', 'DS-2CD2143G2-I', true],
  ['DS-2CD2143G2-I', 'Hikvision DS-2CD2143G2-I (2.8 mm)', true],
  ['DH-IPC-HDW2441T-S', 'IPC-HDW2441T-S', true],
  ['DS-2CD2143G2-IU', 'DS-2CD2143G2-I', false],
  ['DS-2CD2143G2-I(4mm)', 'DS-2CD2143G2-I(2.8mm)', false],
  ['Ranger 2', 'Cruiser 2', false],
])('%s as planned %s: %s', (model, planned, same) => {
  expect(isPlannedModel(model, planned)).toBe(same);
});

test('each reason to look again is given', () => {
  const file = buildJob(2, {
    handovers: [
      {
        id: 'h',
        pointId: 'point-1',
        deviceSerial: long,
        deviceMac: mac(1),
        deviceIp: '10.0.0.1',
        source: 'scan',
        at,
      },
    ],
    replacements: [
      {id: 'r', pointId: 'point-1', oldSerial: 'K00000009', reason: 'Dead', at},
    ],
  });
  const kinds = (unit, circumstances = {}) =>
    warningsFor(file, unit, circumstances).map(({kind}) => kind);
  expect(
    kinds({deviceSerial: 'K12345679', model: 'A'}, {planned: 'a'}),
  ).toEqual([]);
  expect(kinds({deviceSerial: 'K12345678'})).toEqual(['alreadyLinked']);
  expect(kinds({deviceMac: mac(1), deviceIp: '10.0.0.1'})).toEqual([
    'alreadyLinked',
  ]);
  expect(kinds({deviceMac: mac(1)}, {ownId: 'h'})).toEqual([]);
  expect(
    kinds(
      {deviceMac: mac(2), deviceIp: '10.0.0.1', model: 'B'},
      {planned: 'A'},
    ),
  ).toEqual(['addressTaken', 'otherModel']);
  expect(kinds({deviceSerial: 'K00000009'})).toEqual(['takenOut']);
  expect(
    kinds({deviceIp: '10.0.0.2'}, {device: {duplicateIp: 'probable'}}),
  ).toEqual(['probableDuplicateIp', 'nameless']);
});
