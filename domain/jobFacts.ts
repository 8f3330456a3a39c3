/** What screens and reports both read off a job. */
import type {Job, JobFile, Point} from './job';

export const jobStatuses = ['draft', 'surveyed', 'installed'] as const;
export type JobStatus = (typeof jobStatuses)[number];

export const orderedPoints = (points: readonly Point[]) =>
  [...points].sort((a, b) => a.order - b.order);

export const plannedModel = (job: Job, point: Point) =>
  point.cameraOverride || job.cameraModel;

const isNoOlder = (a: {at: string}, b?: {at: string}) =>
  !b || Date.parse(a.at) >= Date.parse(b.at);

export const latest = <T extends {at: string}>(entries: readonly T[]) =>
  entries.reduce<T | undefined>(
    (newest, entry) => (isNoOlder(entry, newest) ? entry : newest),
    undefined,
  );

export const latestByPoint = <T extends {pointId: string; at: string}>(
  entries: readonly T[],
) => {
  const newest = new Map<string, T>();
  for (const entry of entries) {
    if (isNoOlder(entry, newest.get(entry.pointId))) {
      newest.set(entry.pointId, entry);
    }
  }
  return newest;
};

/** Positions with neither a device nor a reason for leaving them out. */
export const openPoints = ({
  points,
  handovers,
}: Pick<JobFile, 'points' | 'handovers'>) => {
  const linked = new Set(handovers.map(handover => handover.pointId));
  return orderedPoints(points).filter(
    point => !linked.has(point.id) && point.leftOutReason === undefined,
  );
};

export const jobStatus = (file: JobFile): JobStatus => {
  if (file.handovers.length > 0 && openPoints(file).length === 0) {
    return 'installed';
  }
  const surveyed =
    file.linkReadings.length > 0 ||
    file.siteReadings.length > 0 ||
    file.records.some(record => record.type === 'survey');
  return surveyed ? 'surveyed' : 'draft';
};
