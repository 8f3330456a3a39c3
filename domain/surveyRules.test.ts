import {linkScore, linkVerdict} from './linkScore';
import {uploadNeed} from './upload';

const reading = {sent: 50, answered: 49, latencyMs: 30, jitterMs: 12};

test('without a signal the score is a range, with what is missing', () => {
  expect(linkScore(reading)).toEqual({
    min: 46,
    max: 71,
    grade: 'fair',
    missing: ['signal', 'channel', 'linkRate'],
  });
});

test.each([
  [-67, 71],
  [-70, 62],
  [-95, 46],
])('at %i dBm the score is %i', (rssiDbm, score) => {
  expect(linkScore({...reading, rssiDbm})).toMatchObject({
    min: score,
    max: score,
  });
});

test('silence, a cable and no reading are not scores', () => {
  expect(linkVerdict({}, {sent: 50, answered: 0})).toBe('noAnswer');
  expect(linkVerdict({cabled: true}, reading)).toBe('cabled');
  expect(linkVerdict({})).toBe('notMeasured');
});

const need = (recordingMethod, points, upMbps?) =>
  uploadNeed({
    job: {
      recordingMethod,
      mainKbps: 4096,
      subKbps: 512,
      headroomPct: 20,
      remoteViewers: 1,
    },
    points,
    siteReadings: upMbps ? [{upMbps, at: '2027-01-04T09:30:00Z'}] : [],
  });
const four = [{}, {}, {}, {}];

test('cloud recording carries every stream, and is compared before rounding', () => {
  expect(need('cloud', four).requiredMbps).toBeCloseTo(22.6304, 6);
  expect(need('cloud', four).verdict).toBe('notMeasured');
  expect(need('cloud', four, 28.288).verdict).toBe('pass');
  expect(need('cloud', four, 28.28).verdict).toBe('fail');
});

test('an override has its own bitrates, and a position left out has none', () => {
  const points = [{mainKbps: 1000, subKbps: 0}, {leftOutReason: 'No cable'}];
  expect(need('cloud', points).camerasMbps).toBeCloseTo(1.2);
});

test('local recording needs only the viewers', () => {
  expect(need('nvr', four).requiredMbps).toBeCloseTo(4.096);
});
