import fc from 'fast-check';
import {dailyUse, daysOn, diskKbFor, kbPerGb, kbPerTb} from './storage';
import {motionLevels, suggestedKbps} from './storageGroups';

test('motion scales the estimate and not the worst case, and an entered bitrate comes first', () => {
  const group = {channels: 2, suggestedKbps: 9999, overrideKbps: 1000};
  expect(dailyUse(motionLevels.map(motion => ({...group, motion})))).toEqual({
    eachKb: [8.64e6, 15.12e6, 21.6e6],
    estimateKb: 45.36e6,
    worstKb: 64.8e6,
  });
});

test.each([
  [4 * kbPerTb, 4 * kbPerTb],
  [4 * kbPerTb + 1, 5 * kbPerTb],
  [63.1 * kbPerGb, 64 * kbPerGb],
])('%d kB need a disk of %d kB', (recorded, disk) => {
  expect(diskKbFor(recorded)).toBe(disk);
});

test('the two modes invert each other exactly', () => {
  const group = fc.record({
    channels: fc.integer({min: 1, max: 64}),
    suggestedKbps: fc.integer({min: 32, max: 20480}),
    motion: fc.constantFrom(...motionLevels),
  });
  fc.assert(
    fc.property(
      fc.array(group, {minLength: 1}),
      fc.integer({min: 1, max: 3650}),
      (groups, days) => {
        const {estimateKb} = dailyUse(groups);
        const recorded = estimateKb * days;
        expect(daysOn(recorded / kbPerTb, estimateKb)).toBe(days);
        expect(daysOn((recorded - 1) / kbPerTb, estimateKb)).toBe(days - 1);
        expect(
          daysOn(diskKbFor(recorded) / kbPerTb, estimateKb),
        ).toBeGreaterThanOrEqual(days);
      },
    ),
    {seed: 8, numRuns: 500},
  );
});

test.each([
  ['H264', '2MP', 25, 4096],
  ['H264', '2MP', 30, 4096],
  ['H264plus', '2MP', 25, 2458],
  ['H265', '4MP', 25, 4096],
  ['H265plus', '4MP', 25, 2458],
  ['H265', '8MP', 20, 6144],
  ['H265', '8MP', 12, 4096],
  ['H265', '12MP', 1, 3840],
  ['MJPEG', '2MP', 5, 8192],
])('%s at %s and %d fps suggests %d kbps', (codec, resolution, fps, kbps) => {
  expect(suggestedKbps({codec, resolution, fps})).toBe(kbps);
});
