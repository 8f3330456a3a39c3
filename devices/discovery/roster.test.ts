import fc from 'fast-check';
import {makeDevice} from '../../stand-ins/site/makeDevice';
import type {MakeName} from '../../stand-ins/site/makeDevice';
import {onvifMatch} from '../../stand-ins/site/onvifMatch';
import {shopDevices} from '../../stand-ins/site/shop';
import type {StandInDevice} from '../../stand-ins/site/standInDevice';
import {repliesOf, rowsAfter} from '../../tests/support/datagrams';
import type {Received} from '../../tests/support/datagrams';

const ip = '10.0.0.9';
const otherMac = '02:00:00:00:00:02';
const one = (make: MakeName, changes: Partial<StandInDevice> = {}) =>
  repliesOf(makeDevice(make, ip, changes));
const edited = (received: Received[], from: RegExp, to: string): Received[] =>
  received.map(([sender, data]) => [
    sender,
    (data as string).replace(from, to),
  ]);
const dahuaDhip = one('dahua', {speaks: ['dhip']});
const dahuaOnvif = (changes: Partial<StandInDevice>) =>
  one('dahua', {speaks: ['onvif'], ...changes});
const clone = makeDevice('xiongmai', ip);
const twoAddresses = edited(
  one('axis'),
  /<d:XAddrs>/,
  '$&http://169.254.3.3/onvif/a ',
);

/** Each pair names the unit whose endpoint a reply has, and the probe that it answers. */
const answers = (...pairs: string[]): Received[] =>
  pairs.map(([unit, probe]) => [
    ip,
    onvifMatch(
      makeDevice('dahua', ip, {mac: `02:00:00:00:02:0${unit}`}),
      probe,
    ),
  ]);

const cases: [string, Received[], string[]][] = [
  ['one camera on two protocols, by its MAC', one('hikvision'), ['onvif+sadp']],
  [
    'one camera on two protocols, with no MAC on one',
    one('dahua'),
    ['onvif+dhip'],
  ],
  [
    'a model spelt two ways',
    [...dahuaDhip, ...dahuaOnvif({model: 'DH-IPC-HDW2441TP'})],
    ['onvif+dhip'],
  ],
  [
    'a rebadged unit that names both makers',
    [...dahuaDhip, ...dahuaOnvif({maker: 'Amcrest'})],
    ['onvif+dhip'],
  ],
  [
    'an ONVIF reply that names no maker',
    [...dahuaDhip, ...dahuaOnvif({maker: 'IPC', model: 'X'})],
    ['onvif+dhip'],
  ],
  [
    'an inferred MAC beside a stated one for the same model',
    [
      ...one('hikvision', {speaks: ['sadp']}),
      ...one('hikvision', {
        speaks: ['onvif'],
        onvifMacIn: 'endpoint',
        mac: '44:19:b6:00:00:07',
      }),
    ],
    ['onvif+sadp'],
  ],
  [
    'one camera that answers from two of its addresses',
    [...twoAddresses, ['169.254.3.3', twoAddresses[0][1]]],
    ['onvif'],
  ],
  [
    'two makes on one IP',
    [...one('dahua'), ...one('hikvision')],
    ['onvif+dhip certain', 'onvif+sadp certain'],
  ],
  [
    'two makes, one with no MAC',
    [...dahuaDhip, ...one('axis')],
    ['dhip probable', 'onvif probable'],
  ],
  [
    'an unbranded Dahua and an Axis',
    [...one('dahua', {maker: 'General'}).slice(0, 1), ...one('axis')],
    ['dhip probable', 'onvif probable'],
  ],
  [
    'a Dahua on two protocols and an Axis',
    [...one('dahua'), ...one('axis')],
    ['onvif probable', 'onvif+dhip probable'],
  ],
  [
    'two ONVIF cameras with no MAC',
    [...one('axis'), ...one('axis', {mac: otherMac})],
    ['onvif probable', 'onvif probable'],
  ],
  [
    'an inferred MAC of another make',
    [...dahuaDhip, ...one('reolink')],
    ['dhip certain', 'onvif certain'],
  ],
  [
    'serials that differ',
    [
      ...dahuaDhip,
      ...edited(
        dahuaOnvif({}),
        /<d:Scopes>/,
        '$&onvif://www.onvif.org/serial/OTHER ',
      ),
    ],
    ['dhip probable', 'onvif probable'],
  ],
  [
    'a reply that could be from either of two devices',
    [...one('dahua'), ...one('dahua', {speaks: ['dhip'], mac: otherMac})],
    ['dhip certain', 'dhip certain', 'onvif probable'],
  ],
  [
    'two identical cameras, each on two protocols',
    [...one('dahua'), ...one('dahua', {mac: otherMac})],
    ['onvif+dhip certain', 'onvif+dhip certain'],
  ],
  [
    'two Dahuas and two cameras of no known make',
    [0, 1].flatMap(nth => {
      const mac = `02:00:00:00:01:0${nth}`;
      return [
        ...one('dahua', {speaks: ['dhip'], mac}),
        ...dahuaOnvif({maker: 'IPC', model: 'X', mac}),
      ];
    }),
    ['dhip certain', 'dhip certain', 'onvif probable', 'onvif probable'],
  ],
  [
    'a camera with a new endpoint in every reply',
    [...dahuaDhip, ...answers('a1', 'b2', 'c3', 'c3', 'd4')],
    ['onvif+dhip'],
  ],
  [
    'three identical cameras, one of which answers twice',
    answers('a1', 'b2', 'c3', 'a4'),
    Array(3).fill('onvif probable'),
  ],
  [
    'three identical cameras, two of which answer one probe',
    answers('a1', 'b2', 'c2'),
    Array(3).fill('onvif probable'),
  ],
  [
    'one endpoint on two IPs',
    [ip, '10.0.0.10'].map(at => [at, onvifMatch({...clone, ip: at}, 'id')]),
    ['onvif', 'onvif'],
  ],
  [
    'two devices that are waiting for an address',
    [otherMac, '02:00:00:00:00:03'].flatMap(mac =>
      one('hikvision', {speaks: ['sadp'], ip: '0.0.0.0', mac}),
    ),
    ['sadp', 'sadp'],
  ],
];

const expectSameInAnyOrder = (received: Received[], numRuns: number) => {
  const rows = rowsAfter(received);
  fc.assert(
    fc.property(
      fc.shuffledSubarray(received, {minLength: received.length}),
      order => {
        // Listing after each reply must leave no trace either.
        expect(rowsAfter(order, roster => roster.list())).toEqual(rows);
      },
    ),
    {seed: 2, numRuns},
  );
};

test.each(cases)('%s, in any order', (_, received, expected) => {
  const summary = rowsAfter(received).map(row =>
    `${row.protocols.join('+')} ${row.duplicateIp ?? ''}`.trim(),
  );
  expect(summary.sort()).toEqual(expected);
  expectSameInAnyOrder(received, 25);
});

test('all those cases on top of each other, and the shop, in any order', () => {
  fc.assert(
    fc.property(fc.subarray(cases, {minLength: 2, maxLength: 4}), some =>
      expectSameInAnyOrder(
        some.flatMap(([, received]) => received),
        4,
      ),
    ),
    {seed: 6, numRuns: 40},
  );
  expectSameInAnyOrder(shopDevices().flatMap(repliesOf), 10);
});

test('a row has the fields of both protocols, and a stated MAC over an inferred one', () => {
  const device = makeDevice('hikvision', ip, {
    onvifMacIn: 'endpoint',
    onvifPort: 8080,
  });
  expect(rowsAfter(repliesOf(device))).toMatchObject([
    {
      mac: device.mac,
      macInferred: undefined,
      serial: device.serial,
      httpPort: 80,
      onvifPort: 8080,
    },
  ]);
});

test('an endpoint that names no one device is not kept, nor the MAC in it', () => {
  const twins = [...one('dahua'), ...one('dahua', {mac: otherMac})];
  for (const received of [twins, answers('a1', 'b2', 'c3')]) {
    expect(rowsAfter(received)[0]).toMatchObject({
      onvifEndpoint: undefined,
      onvifPort: 80,
    });
  }
  const clones = rowsAfter(
    [ip, '10.0.0.10'].map(at => [at, onvifMatch({...clone, ip: at}, 'id')]),
  );
  expect(clones.map(({mac}) => mac)).toEqual([undefined, undefined]);
});
