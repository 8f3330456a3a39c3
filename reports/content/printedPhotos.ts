import type {JobFile, Photo, ReportOptions} from '../../domain/job';

type Choice = Pick<ReportOptions, 'type' | 'includePhotos'>;

/** The survey comes before the installation, so its report has no installed photos. */
export const photosInScope = (
  {photos, points}: Pick<JobFile, 'photos' | 'points'>,
  {type, includePhotos}: Choice,
): Photo[] => {
  const pointIds = new Set(points.map(point => point.id));
  return photos.filter(
    photo =>
      includePhotos &&
      pointIds.has(photo.pointId) &&
      (type === 'acceptance' || photo.phase === 'survey'),
  );
};

/** The photos that a report prints. Reads no file. */
export const printedPhotos = (
  file: Pick<JobFile, 'photos' | 'points'>,
  choice: Choice,
): Photo[] => photosInScope(file, choice).filter(photo => !photo.showsLabel);
