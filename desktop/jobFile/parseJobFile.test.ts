import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {parseJobFile} from './parseJobFile';

const example = readFileSync('examples/job.json', 'utf8');
const parse = (text: string) => parseJobFile(Buffer.from(text));
/** The example, with the value at a dotted path set. */
const withField = (path: string, value: unknown) => {
  const json = JSON.parse(example);
  const keys = path.split('.');
  keys.slice(0, -1).reduce((inner, key) => inner[key], json)[keys.at(-1)!] =
    value;
  return JSON.stringify(json);
};
const clean = parse(example);

test('a byte order mark, CRLF and the case of a key make no difference', () => {
  expect(
    parse(
      `\ufeff${example.replace(/\n/g, '\r\n').replace(/deviceSerial/g, 'Device_serial')}`,
    ),
  ).toEqual(clean);
});

test.each([
  ['job.phone', null],
  ['job.status', 'installed'],
  ['job.mainKbps', '4,096'],
  ['job.subKbps', '٥١٢'],
  ['job.recordingMethod', ' NVR'],
  ['job.createdAt', '2027-03-01 8:30 +0100'],
  ['photos', null],
  ['points.0.cabled', 'TRUE'],
  ['points.0.leftOutReason', ''],
  ['linkReadings.0.latencyMs', '11,4'],
  ['linkReadings.0.rssiDbm', '−70'],
  ['handovers.0.deviceMac', '3CEF.8C00.0101'],
  ['handovers.0.deviceIp', '192.168.000.051 '],
  ['handovers.0.pointId', 'counter '],
  ['acceptance.outcome', 'With reservations'],
  ['acceptance.guaranteeStart', '2027/3/8'],
])('%s may be %j', (path, value) => {
  expect(parse(withField(path, value))).toEqual(clean);
});

test.each([
  ['job.customer', null, 'job.customer is missing'],
  ['job.mainKbps', 'fast', 'job.mainKbps must be a whole number, not "fast"'],
  ['job.subKbps', -1, 'job.subKbps must be at least 0'],
  ['job.recordingMethod', 'tape', 'must be one of nvr, dvr, sdCard, cloud'],
  [
    'issuedAt',
    '2027-03-08T16:00:00',
    'issuedAt must be a time with its UTC offset',
  ],
  ['issuedAt', '2027-02-30T16:00:00Z', 'is not a day of the calendar'],
  ['acceptance.guaranteeStart', '03/08/2027', 'must be a date such as'],
  ['siteReadings.0.upMbps', '1,000', 'siteReadings[0].upMbps is ambiguous'],
  ['points', Array(513).fill({}), 'points has 513 entries; the limit is 512'],
  [
    'points.1.notes',
    'x'.repeat(20001),
    'has 20001 characters; the limit is 20000',
  ],
  ['points.1.note', 'Keep', 'points[1].note is not a field; is it "notes"?'],
  ['points.1.id', 'counter', 'points[1].id repeats "counter"'],
  ['points.1.lat', 38, 'needs both lat and lon'],
  ['points.1.leftOutReason', 'No', 'is left out, yet has a device'],
  [
    'handovers.1.pointId',
    'roof',
    'handovers[1].pointId names no point: "roof"',
  ],
  ['handovers.1.pointId', 'counter', 'a point has one device'],
  ['handovers.0.deviceMac', '3c:ef:8c', 'handovers[0].deviceMac must be'],
  ['handovers.0.deviceIp', '192.168.1.300', 'must be an IPv4 address'],
  [
    'acceptance.defects.0.pointId',
    'roof',
    'acceptance.defects[0].pointId names no point',
  ],
  ['linkReadings.0.answered', 51, 'is more than the 50 sent'],
  ['linkReadings.0.latencyMs', null, 'is missing, though probes were answered'],
  [
    'signing',
    {customer: {name: 'A', method: 'screen'}},
    'strokes must be given',
  ],
  [
    'signing',
    {customer: {name: 'A', method: 'screen', strokes: [[1, 401]]}},
    'within 1000 by 400',
  ],
])('a wrong %s is named (%#)', (path, value, message) => {
  expect(() => parse(withField(path, value))).toThrow(message);
});

test('a field of someone else’s is listed', () => {
  expect(parse(withField('points.0.ladder', '4 m')).ignored).toEqual([
    'points[].ladder',
  ]);
});

test('a file that is not JSON in UTF-8 says why', () => {
  expect(() => parse('{\n"job": {},\n}')).toThrow('not valid JSON');
  expect(() => parse('[]')).toThrow('the file must be an object');
  expect(() =>
    parseJobFile(Buffer.from(`\ufeff${example}`, 'utf16le')),
  ).toThrow('save it as UTF-8');
});

test('any value anywhere is read, or refused by name', () => {
  const paths = [
    'job',
    'job.id',
    'job.createdAt',
    'points',
    'points.0',
    'points.0.checks',
    'points.0.cabled',
    'handovers.0.deviceMac',
    'handovers.0.source',
    'counter',
    'signing',
  ];
  fc.assert(
    fc.property(fc.constantFrom(...paths), fc.jsonValue(), (path, value) => {
      let message = 'job was read';
      try {
        parse(withField(path, value));
      } catch (error) {
        message = (error as Error).message;
      }
      expect(message).toMatch(
        /^(job|points|handovers|linkReadings|counter|signing)\b/,
      );
    }),
    {seed: 3, numRuns: 300},
  );
});
