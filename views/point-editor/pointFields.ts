/** A position as its form holds it, and back. */
import * as yup from 'yup';
import type {Rules} from '../../components/forms/rules';
import {fieldText} from '../../components/forms/useForm';
import {formatCoordinates, parseCoordinates} from '../../domain/coordinates';
import type {Photo, Point} from '../../domain/job';
import {limits} from '../../domain/limits';
import type {PointDetails} from '../../domain/pointEdits';
import type {Translate} from '../../helpers/locale';
import {bitrateRules} from '../job-editor/bitrateRules';
import {modelRule} from '../unit/fieldRules';
import {messages} from './messages';

export const fieldsOf = (point: Partial<Point>, photos: Photo[]) => {
  const {lat, lon} = point;
  const coordinates =
    lat === undefined || lon === undefined ? '' : formatCoordinates({lat, lon});
  return {
    name: point.name ?? '',
    notes: point.notes ?? '',
    photos,
    coordinates,
    fix: {coordinates, accuracyM: point.gpsAccuracyM},
    cameraOverride: point.cameraOverride ?? '',
    mainKbps: fieldText(point.mainKbps),
    subKbps: fieldText(point.subKbps),
    cabled: point.cabled ?? false,
  };
};

export type PointFields = ReturnType<typeof fieldsOf>;

/** The GPS accuracy says nothing of coordinates that were typed over it. */
export const accuracyOf = ({coordinates, fix}: PointFields) =>
  coordinates === fix.coordinates ? fix.accuracyM : undefined;

export const pointRules = (rules: Rules, t: Translate) =>
  yup.object({
    name: rules.text(),
    notes: rules.text(limits.noteLength),
    coordinates: rules.parsed(
      text => {
        const place = parseCoordinates(text);
        return place && formatCoordinates(place);
      },
      t(messages['coordinates.wrong'], {example: '38.4237, 27.1428'}),
    ),
    cameraOverride: modelRule(t, rules),
    ...bitrateRules(rules),
  });

export const detailsOf = (
  {id, name}: Pick<Point, 'id' | 'name'>,
  fields: PointFields,
  parsed: yup.InferType<ReturnType<typeof pointRules>>,
): PointDetails => {
  const place = parseCoordinates(fields.coordinates);
  return {
    id,
    name: parsed.name || name,
    notes: parsed.notes,
    lat: place?.lat,
    lon: place?.lon,
    gpsAccuracyM: accuracyOf(fields),
    cameraOverride: parsed.cameraOverride || undefined,
    mainKbps: parsed.mainKbps,
    subKbps: parsed.subKbps,
    cabled: fields.cabled || undefined,
  };
};
