import type {Point} from '../../domain/job';
import {orderedPoints} from '../../domain/jobFacts';
import {fromMetres, type Units} from '../../domain/units';
import type {ReportSource} from '../types';
import {ifKnown, printedText, printedTime, textIfAny} from './printed';
import {photosInScope, printedPhotos} from './printedPhotos';
import {layoutVersion, recordFormat, type Picture} from './schema';

export interface Pictures {
  logo?: Picture;
  byPhotoId: ReadonlyMap<string, Picture>;
}

export const groupByPoint = <Entry extends {pointId: string}>(
  entries: readonly Entry[],
) => {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    const group = groups.get(entry.pointId) ?? [];
    group.push(entry);
    groups.set(entry.pointId, group);
  }
  return (point: Point) => groups.get(point.id) ?? [];
};

const degrees = (value: number) => Math.round(value * 1e6) / 1e6;

const locationOf = ({lat, lon, gpsAccuracyM}: Point, unit: Units) =>
  lat === undefined || lon === undefined
    ? undefined
    : {
        lat: degrees(lat),
        lon: degrees(lon),
        accuracy: ifKnown(gpsAccuracyM, metres => ({
          value: Math.max(1, Math.round(fromMetres(metres, unit))),
          unit,
        })),
      };

/** Each point in order, with what both reports say of it. */
export const commonPositions = (
  {file, options, units}: ReportSource,
  pictures: Pictures,
) => {
  const photosOf = groupByPoint(printedPhotos(file, options));
  return orderedPoints(file.points).map((point, index) => ({
    point,
    position: {
      number: index + 1,
      name: printedText(point.name),
      notes: textIfAny(point.notes),
      location: locationOf(point, units),
      leftOut: ifKnown(point.leftOutReason, reason => ({
        reason: textIfAny(reason),
      })),
      photos: photosOf(point).flatMap(({id, phase, takenAt}) => {
        const picture = pictures.byPhotoId.get(id);
        return picture
          ? [{...picture, phase, takenAt: ifKnown(takenAt, printedTime)}]
          : [];
      }),
    },
  }));
};

export const commonContent = (
  {file, company, options, replaces}: ReportSource,
  {logo}: Pictures,
) => ({
  format: recordFormat as typeof recordFormat,
  layoutVersion,
  language: options.language,
  replaces: textIfAny(replaces),
  company: {
    name: textIfAny(company?.name),
    address: textIfAny(company?.address),
    phone: textIfAny(company?.phone),
    email: textIfAny(company?.email),
    logo,
  },
  job: {
    customer: printedText(file.job.customer),
    address: textIfAny(file.job.address),
    phone: textIfAny(file.job.phone),
    technician: textIfAny(file.job.technician),
    signerName: textIfAny(options.signerName),
    recordingMethod: file.job.recordingMethod,
    cameraModel: textIfAny(file.job.cameraModel),
  },
  includePhotos: options.includePhotos,
  labelPhotosWithheld:
    photosInScope(file, options).filter(photo => photo.showsLabel).length ||
    undefined,
});
