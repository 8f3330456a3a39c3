/** How much disk recordings take, and how long a disk lasts. Sizes are decimal. */
import type {CameraGroup, MotionLevel} from './storageGroups';

export const storageModes = ['disk', 'days'] as const;
export const retentionRange = {min: 1, max: 3650} as const;
export const diskRangeTb = {min: 0.001, max: 10000} as const;

export const kbPerGb = 1e6;
export const kbPerTb = 1e9;

/** In tenths, which keeps every size a whole number of kB and the rounding exact. */
export const motionTenths: Record<MotionLevel, number> = {
  low: 4,
  medium: 7,
  high: 10,
};

export const bitrateOf = (group: CameraGroup) =>
  group.overrideKbps ?? group.suggestedKbps;

const kbPerDay = (group: CameraGroup, motion = group.motion) =>
  (bitrateOf(group) * group.channels * motionTenths[motion] * 86400) / 80;

/** What the groups record in a day: each, in all, and with motion all the time. */
export const dailyUse = (groups: readonly CameraGroup[]) => {
  const eachKb = groups.map(group => kbPerDay(group));
  return {
    eachKb,
    estimateKb: eachKb.reduce((sum, kb) => sum + kb, 0),
    worstKb: groups.reduce((sum, group) => sum + kbPerDay(group, 'high'), 0),
  };
};

/** Rounded up to whole TB, or to whole GB for what fits a memory card. */
export const diskKbFor = (recordedKb: number) => {
  const step = recordedKb < kbPerTb ? kbPerGb : kbPerTb;
  return Math.ceil(recordedKb / step) * step;
};

/** Whole days, rounded down. */
export const daysOn = (diskTb: number, dailyKb: number) =>
  Math.floor(Math.round(diskTb * kbPerTb) / dailyKb);
