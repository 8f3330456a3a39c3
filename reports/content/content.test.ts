import {loadNodeFont} from '../../desktop/node/fonts';
import {reportDesk} from '../../tests/support/reportDesk';
import {fullJob} from '../../tests/support/reportJobs';
import {printedTime} from './printed';

const draftOf = async (file = fullJob(), changes = {}) =>
  (await reportDesk(file, loadNodeFont)).draft(changes);

test.each([
  ['2027-01-06T23:59:59.999-03:30', '2027-01-06 23:59 -03:30'],
  ['2027-01-06T14:30:00Z', '2027-01-06 14:30 +00:00'],
  ['2027-01-06 14:30:00 +03', '2027-01-06 14:30 +03:00'],
])('%s prints as %s', (timestamp, printed) => {
  expect(printedTime(timestamp)).toBe(printed);
});

test('what a record does not show does not change what people sign', async () => {
  const file = fullJob();
  file.linkReadings = [];
  file.job.mainKbps = 1;
  file.reportCounter = 9;
  file.signing = undefined;
  file.points.reverse();
  file.points[0].name += ' ';
  expect((await draftOf(file)).digest).toBe((await draftOf()).digest);
});

test('text is kept whole, but for half a character', async () => {
  const file = fullJob({positions: 1});
  file.points[0].notes = '仓库 😀\r\nC\u0327\ud83d';
  expect((await draftOf(file)).content.positions[0].notes).toBe(
    '仓库 😀\nÇ\ufffd',
  );
});

test('characters that no page shows stay out of the content', async () => {
  const file = fullJob({positions: 1});
  file.points[0].notes = 'not \u202epaid\u202c in\u200b full\u00ad';
  expect((await draftOf(file)).content.positions[0].notes).toBe(
    'not paid in full',
  );
});

test.each([
  ['DH-IPC-HFW2431S', undefined],
  ['ipc-hfw2431s (2.8mm)', undefined],
  ['IPC-HFW2831S', 'Dahua IPC-HFW2431S'],
  [undefined, 'Dahua IPC-HFW2431S'],
])('beside the model %s, the plan is printed as %s', async (model, printed) => {
  const file = fullJob({positions: 1});
  file.job.cameraModel = 'Dahua IPC-HFW2431S';
  file.handovers[0].model = model;
  expect((await draftOf(file)).content.positions[0].plannedModel).toBe(printed);
});

test('the address at which a device was seen is kept unless it is the listed one', async () => {
  const file = fullJob({positions: 2});
  for (const handover of file.handovers) {
    handover.networkCheck = {
      result: 'seen',
      ip: '192.168.1.100',
      at: handover.at,
    };
  }
  const {positions} = (await draftOf(file)).content as any;
  expect(positions.map(({device}: any) => device.networkCheck.ip)).toEqual([
    undefined,
    '192.168.1.100',
  ]);
});

test('a test over mobile data gives the line no verdict', async () => {
  const file = fullJob();
  file.siteReadings[0].overMobileData = true;
  const {line, upload, statements} = (await draftOf(file, {type: 'survey'}))
    .content as any;
  expect([line.upMbps, upload.verdict, upload.measured]).toEqual([
    120,
    'notMeasured',
    undefined,
  ]);
  expect(statements.conclusion.join(' ')).toMatch(/not judged.*mobile data/);
});

test('a survey scores only answered, wireless positions', async () => {
  const file = fullJob({positions: 6});
  file.points[4].cabled = true;
  const {positions} = (await draftOf(file, {type: 'survey'})).content as any;
  expect(
    positions.map(({verdict, reading}: any) => [
      verdict,
      reading?.score?.min,
      reading?.score?.max,
    ]),
  ).toEqual([
    ['good', 100, 100],
    ['fair', 46, 71],
    ['poor', 0, 0],
    ['noAnswer', undefined, undefined],
    ['cabled', undefined, undefined],
    ['notMeasured', undefined, undefined],
  ]);
});

test('a location’s accuracy is in the chosen units', async () => {
  const {positions} = (await draftOf(fullJob(), {units: 'feet'})).content;
  expect(positions[0].location?.accuracy).toEqual({value: 26, unit: 'feet'});
});
