import fc from 'fast-check';
import {bestReading, readScannedCode, readTypedSerial} from './readLabel';
import {sameSerial} from './serials';

const scan = (payload, productBarcode = false) =>
  readScannedCode({payload, productBarcode});
const dahua = '7A01B2CPAZ3D4E5';
const imou = {serial: dahua, model: 'IPC-C22EP'};
const ezviz = {serial: 'K12345678', model: 'CS-C6N'};
const lines = ['www.example.com', 'K12345678', 'ABCDEF', 'CS-C6N'];
const camera = 'DS-2CD2143G2-I20240115AAWRK12345678';
const recorder = 'DS-7608NI-K20820240115CCRRK12345678WCVU';
const axis = {serial: 'B8A44F123456', mac: 'b8:a4:4f:12:34:56'};

test.each([
  ...['\r', '\n', '\r\n', '\n\r', ' '].map(gap => [
    lines.join(gap) + gap,
    ezviz,
  ]),
  ['www.example.com\r508214467\rABCDEF\r', {serial: '508214467'}],
  ['K12345678', {serial: 'K12345678'}],
  [camera, {serial: camera}],
  [recorder, {serial: recorder}],
  [`{SN:${dahua},DT:IPC-C22EP,SC:L2ABCDEF,NC:015}`, imou],
  [`{rc：SECRET；dt：IPC-C22EP；sn：${dahua}；pid：x1；imei：86000}`, imou],
  [`{"SN": "${dahua}", "DT": "IPC-C22EP", "SC": "L2ABCDEF"}`, imou],
  [
    `S/N: ${dahua} MAC: 3C:EF:8C:00:00:32`,
    {serial: dahua, mac: '3c:ef:8c:00:00:32'},
  ],
  [`${dahua}:IPC-C22EP:L2ABCDEF`, imou],
  [`${dahua}:IPC-C22EP`, imou],
  [`${dahua}:L2ABCDEF`, {serial: dahua}],
  [`IPC-C22EP,${dahua}`, imou],
  [`https://example.com/add?id=${dahua}`, {serial: dahua}],
  [`https://example.com/add?sn=${dahua}&sc=L2ABCDEF`, {serial: dahua}],
  [dahua, {serial: dahua}],
  ['210235C1AB3240000123', {serial: '210235C1AB3240000123'}],
  ['B8A44F123456', axis],
  ['b8:a4:4f:12:34:56', axis],
  ['00408C123456', {serial: '00408C123456', mac: '00:40:8c:12:34:56'}],
])('%j is read, scanned or pasted', (payload, label) => {
  expect(scan(payload)).toEqual({label});
  expect(readTypedSerial(payload)).toEqual({label});
});

test.each([
  ['https://example.com/store/apps/details?id=com.example.viewer', 'appLink'],
  ['https://example.com/app?id=1234567890', 'appLink'],
  [`https://example.com/app?token=${dahua}`, 'appLink'],
  ['www.example.com', 'appLink'],
  ['95270000ABCD1234', 'cloudId'],
  ['c41d7e09b2a1b2c3', 'cloudId'],
  ['{SN:c41d7e09b2a1b2c3}', 'cloudId'],
  ['3A1B2C3D4E5F6G7H8J9K0L1M2N', 'registerCode'],
  ['ABCDEF', 'secret'],
  ['L2ABCDEF', 'secret'],
  ['K12345678ABCDEF', 'secret'],
  [`${dahua}L2ABCDEF`, 'secret'],
  ['44:47:cc:00:00:31', 'macAddress'],
  ['WIFI:T:WPA;S:Shop;P:hunter2hunter2;;', 'unrecognised'],
  ['{DT:IPC-C22EP,SC:L2ABCDEF}', 'unrecognised'],
  [`{SN:${dahua},SN:8A01B2CPAZ3D4E5}`, 'unrecognised'],
  ['', 'unrecognised'],
])('%j is refused as %s, with nothing of it kept', (payload, refusal) => {
  expect(scan(payload)).toStrictEqual({refusal});
  expect(readTypedSerial(payload)).toStrictEqual({refusal});
});

test('a payload longer than any label is refused', () => {
  expect(scan(`{SN:${dahua},${'A:1,'.repeat(200)}}`)).toEqual({
    refusal: 'unrecognised',
  });
});

test('a product barcode is refused by its symbology, and only doubted as typed digits', () => {
  for (const digits of [
    '2001234567893',
    '036000291452',
    '0036000291452',
    '96385074',
  ]) {
    expect(scan(digits, true)).toEqual({refusal: 'productBarcode'});
    expect(readTypedSerial(digits)).toEqual({
      label: {serial: digits},
      doubt: 'checkDigit',
    });
  }
  expect(readTypedSerial('2001234567894').doubt).toBeUndefined();
});

test('what might be a material code or a MAC is doubted', () => {
  expect(scan('311315987').doubt).toBe('materialCode');
  expect(scan('4447CC000031').doubt).toBe('macAddress');
});

test('a model barcode or a short code is not taken from the camera, but odd serials can be typed', () => {
  expect(scan('DS-2CD2143G2-I').refusal).toBe('unrecognised');
  expect(scan('ZFL1AB2D').refusal).toBe('unrecognised');
  expect(readTypedSerial('zfl1ab2d')).toEqual({
    label: {serial: 'ZFL1AB2D'},
    doubt: 'short',
  });
  expect(readTypedSerial('WD-WCC7K1234567').label.serial).toBe(
    'WD-WCC7K1234567',
  );
});

test('a serial is the same however it is typed', () => {
  expect(readTypedSerial(' k١٢٣٤ ٥٦٧٨\u200f').label).toEqual({
    serial: 'K12345678',
  });
  expect(
    readTypedSerial('ds-2cd2143g2-ı 20240115 aawr k12345678').label,
  ).toEqual({serial: camera});
  expect(readTypedSerial('7a01b 2cpaz 3d4e5').label).toEqual({serial: dahua});
});

test('of several codes in a frame the fullest wins, and two units are never guessed between', () => {
  const frame = (...payloads) =>
    bestReading(payloads.map(payload => scan(payload)));
  expect(
    frame('311315987', 'www.example.com', lines.join('\r'), 'K12345678').label,
  ).toEqual(ezviz);
  expect(frame('4447CC000031', 'K12345678', camera).label.serial).toBe(
    'K12345678',
  );
  expect(frame('K12345678', 'K12345679')).toEqual({refusal: 'severalLabels'});
});

test('short and long serials name one unit, on recorders too', () => {
  expect(sameSerial('k12345678', camera)).toBe(true);
  expect(sameSerial(recorder, 'K12345678')).toBe(true);
  expect(sameSerial('K12345679', camera)).toBe(false);
  expect(sameSerial('2345678', camera)).toBe(false);
  expect(sameSerial(dahua.slice(0, 9), dahua)).toBe(false);
});

describe('no secret comes out', () => {
  const runs = {seed: 4, numRuns: 1500};
  const secret = fc.oneof(
    fc.stringMatching(/^[A-Z]{6}$/),
    fc.stringMatching(/^L2[A-Z0-9]{6}$/),
    fc.stringMatching(/^[A-Z0-9]{8}$/),
  );
  const spelling = fc.constantFrom(
    text => text,
    text => text.toLowerCase(),
    text => text.replace(/:/g, '：').replace(/,/g, '，'),
    text => text.replace(/:/g, ' : '),
    text => `\ufeff ${text}\r\n`,
  );
  const gap = fc.constantFrom(
    ',',
    ';',
    ', ',
    '\r',
    '\n',
    '\r\n',
    '\n\r',
    ',\n',
    ' ',
    '\t',
    '|',
  );
  const shuffled = list => fc.shuffledSubarray(list, {minLength: list.length});
  const bothWays = payload => [scan(payload), readTypedSerial(payload)];

  test('of named fields, which are read in any order and spelling', () => {
    const payloads = secret.chain(code =>
      fc.tuple(
        shuffled([
          `SN:${dahua}`,
          'DT:IPC-C22EP',
          'NC:015',
          ...['SC', 'RC', 'RD', 'ZZ'].map(key => `${key}:${code}`),
        ]),
        gap,
        spelling,
      ),
    );
    fc.assert(
      fc.property(payloads, ([fields, between, spell]) => {
        expect(bothWays(spell(`{${fields.join(between)}}`))).toEqual([
          {label: imou},
          {label: imou},
        ]);
      }),
      runs,
    );
  });

  test('of fields in any order, with any separator and any of them missing', () => {
    const cases = secret.chain(code =>
      fc.tuple(
        fc.constant(code),
        fc
          .constantFrom(
            ['www.example.com', 'K12345678', code, 'CS-C6N'],
            [dahua, 'IPC-C22EP', code],
            [`SN:${dahua}`, 'DT:IPC-C22EP', `SC:${code}`],
            ['https://example.com/?a=1', `sn=${dahua}`, `sc=${code}`],
          )
          .chain(fields => fc.shuffledSubarray(fields, {minLength: 2})),
        fc.oneof(gap, fc.constantFrom(':', '&')),
        spelling,
      ),
    );
    fc.assert(
      fc.property(cases, ([code, fields, between, spell]) => {
        expect(
          JSON.stringify(bothWays(spell(fields.join(between)))),
        ).not.toContain(code);
      }),
      {...runs, numRuns: 6000},
    );
  });

  test('of a payload that was cut short', () => {
    const payloads = fc.constantFrom(
      `{SN:${dahua},DT:IPC-C22EP,SC:L2QZXWVU}`,
      `${dahua}:IPC-C22EP:L2QZXWVU`,
      'www.example.com\rK12345678\rQZXWVU\rCS-C6N',
    );
    fc.assert(
      fc.property(payloads, fc.nat(50), (payload, end) => {
        expect(JSON.stringify(bothWays(payload.slice(0, end)))).not.toContain(
          'QZ',
        );
      }),
      runs,
    );
  });

  test('of arbitrary text, which gives a refusal or one plain serial', () => {
    fc.assert(
      fc.property(
        fc.oneof(
          fc.string(),
          fc.string({unit: 'binary'}),
          fc.json(),
          fc.webUrl(),
        ),
        payload => {
          const reading = scan(payload);
          expect(JSON.stringify(reading)).toMatch(
            /^\{("refusal":"\w+"|"label":\{"serial":"[A-Z0-9]{9,24}"\}(,"doubt":"\w+")?)\}$/,
          );
        },
      ),
      runs,
    );
  });
});
