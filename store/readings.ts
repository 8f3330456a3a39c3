import type {LinkReading, SiteReading} from '../domain/job';
import {editJob} from './jobs';

/** A new reading replaces the old, so it counts even if the phone's clock went back. */
export const saveLinkReading = (jobId: string, reading: LinkReading) =>
  editJob(jobId, draft => {
    draft.linkReadings = [
      ...draft.linkReadings.filter(({pointId}) => pointId !== reading.pointId),
      reading,
    ];
  });

export const saveSiteReading = (jobId: string, reading: SiteReading) =>
  editJob(jobId, draft => {
    draft.siteReadings = [reading];
  });
