/** Changes to a job's positions, made on a draft of the job. */
import type {JobFile, Photo, Point} from './job';

export type PointDetails = Omit<Point, 'order' | 'leftOutReason' | 'checks'>;

/** Adds the position at the end, or changes it, with `photos` as all of its photos. */
export const putPoint = (
  draft: JobFile,
  details: PointDetails,
  photos?: Photo[],
) => {
  const point = draft.points.find(({id}) => id === details.id);
  if (point) {
    Object.assign(point, details);
  } else {
    const last = Math.max(0, ...draft.points.map(({order}) => order));
    draft.points.push({...details, order: last + 1});
  }
  if (photos) {
    draft.photos = [
      ...draft.photos.filter(({pointId}) => pointId !== details.id),
      ...photos,
    ];
  }
};

/** Its defects stay, since the customer is still owed them. */
export const removePoint = (draft: JobFile, id: string) => {
  const elsewhere = ({pointId}: {pointId: string}) => pointId !== id;
  draft.points = draft.points.filter(point => point.id !== id);
  draft.photos = draft.photos.filter(elsewhere);
  draft.linkReadings = draft.linkReadings.filter(elsewhere);
  draft.handovers = draft.handovers.filter(elsewhere);
  draft.replacements = draft.replacements.filter(elsewhere);
  for (const defect of draft.acceptance.defects) {
    if (defect.pointId === id) {
      delete defect.pointId;
    }
  }
};
