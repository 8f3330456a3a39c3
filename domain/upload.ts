import type {JobFile} from './job';
import {latest} from './jobFacts';

/** The share of the measured upload that the cameras may take. The app's own rule. */
export const usableUploadPct = 80;

export interface UploadNeed {
  cameras: number;
  camerasMbps: number;
  viewersMbps: number;
  requiredMbps: number;
  measuredMbps?: number;
  usableMbps?: number;
  verdict: 'pass' | 'fail' | 'notMeasured';
}

/** Only cloud recording sends every stream off the site. */
export const uploadNeed = ({
  job,
  points,
  siteReadings,
}: Pick<JobFile, 'job' | 'points' | 'siteReadings'>): UploadNeed => {
  const cameras = points.filter(point => point.leftOutReason === undefined);
  const offSite = job.recordingMethod === 'cloud';
  const streamsKbps = cameras.reduce(
    (sum, point) =>
      sum + (point.mainKbps ?? job.mainKbps) + (point.subKbps ?? job.subKbps),
    0,
  );
  const camerasKbps = offSite
    ? (streamsKbps * (100 + job.headroomPct)) / 100
    : 0;
  const viewersKbps =
    job.remoteViewers * (offSite ? job.subKbps : job.mainKbps);
  const need = {
    cameras: cameras.length,
    camerasMbps: camerasKbps / 1000,
    viewersMbps: viewersKbps / 1000,
    requiredMbps: (camerasKbps + viewersKbps) / 1000,
  };
  const line = latest(siteReadings);
  // A test over mobile data did not measure the site's line.
  if (!line || line.overMobileData) {
    return {...need, verdict: 'notMeasured'};
  }
  const measuredMbps = line.upMbps;
  const usableMbps = (measuredMbps * usableUploadPct) / 100;
  // The margin is one millibit a second: it only absorbs binary rounding at equality.
  const fits = need.requiredMbps <= usableMbps + 1e-9;
  return {...need, measuredMbps, usableMbps, verdict: fits ? 'pass' : 'fail'};
};
