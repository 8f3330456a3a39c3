/** What the schema cannot see, and a report would otherwise drop or misstate. */
import {signatureBox, type JobFile} from '../../domain/job';
import {fieldError, quoted, type FieldPath} from './fieldError';

const lists = [
  'points',
  'photos',
  'linkReadings',
  'siteReadings',
  'handovers',
  'replacements',
  'equipment',
] as const;

const refuseRepeats = (
  path: FieldPath,
  field: string,
  values: string[],
  advice = '',
) => {
  const firstAt = new Map<string, number>();
  values.forEach((value, index) => {
    if (firstAt.has(value)) {
      throw fieldError(
        [...path, index, field],
        `repeats ${quoted(value)} from entry ${firstAt.get(value)}${advice}`,
      );
    }
    firstAt.set(value, index);
  });
};

const checkReferences = (file: JobFile) => {
  const pointIds = new Set(file.points.map(point => point.id));
  const entries: [FieldPath, {id: string; pointId?: string}[]][] = [
    ...lists.map((name): [FieldPath, {id: string}[]] => [[name], file[name]]),
    [['acceptance', 'defects'], file.acceptance.defects],
  ];
  for (const [path, list] of entries) {
    refuseRepeats(
      path,
      'id',
      list.map(entry => entry.id),
    );
    list.forEach(({pointId}, index) => {
      if (pointId !== undefined && !pointIds.has(pointId)) {
        throw fieldError(
          [...path, index, 'pointId'],
          `names no point: ${quoted(pointId)}`,
        );
      }
    });
  }
  refuseRepeats(
    ['handovers'],
    'pointId',
    file.handovers.map(handover => handover.pointId),
    '; a point has one device, and an earlier one belongs in replacements',
  );
};

const checkPoints = ({points, handovers}: JobFile) => {
  const linked = new Set(handovers.map(handover => handover.pointId));
  points.forEach(({id, lat, lon, leftOutReason}, index) => {
    if ((lat === undefined) !== (lon === undefined)) {
      throw fieldError(['points', index], 'needs both lat and lon, or neither');
    }
    if (leftOutReason !== undefined && linked.has(id)) {
      throw fieldError(
        ['points', index],
        'is left out, yet has a device in handovers',
      );
    }
  });
};

const checkReadings = ({linkReadings}: JobFile) =>
  linkReadings.forEach(
    ({sent, answered, latencyMs, jitterMs, rssiDbm = -1}, index) => {
      const refuse = (field: string, problem: string) => {
        throw fieldError(['linkReadings', index, field], problem);
      };
      if (answered > sent) {
        refuse('answered', `is more than the ${sent} sent`);
      }
      if (answered > 0 && latencyMs === undefined) {
        refuse('latencyMs', 'is missing, though probes were answered');
      }
      if (answered > 1 && jitterMs === undefined) {
        refuse('jitterMs', 'is missing, though probes were answered');
      }
      if (rssiDbm >= 0) {
        refuse(
          'rssiDbm',
          'must be negative, such as -67 (leave it out if unknown)',
        );
      }
    },
  );

const fitsTheBox = (stroke: number[]) =>
  stroke.length > 0 &&
  stroke.length % 2 === 0 &&
  stroke.every(
    (at, index) => at <= (index % 2 ? signatureBox.height : signatureBox.width),
  );

const checkSignatures = ({signing}: JobFile) => {
  for (const party of ['customer', 'technician'] as const) {
    const {method, strokes = []} = signing?.[party] ?? {};
    const path = ['signing', party, 'strokes'];
    if ((method === 'screen') !== strokes.length > 0) {
      throw fieldError(
        path,
        'must be given when method is "screen", and only then',
      );
    }
    if (!strokes.every(fitsTheBox)) {
      throw fieldError(
        path,
        `must be lists of x, y pairs within ${signatureBox.width} by ${signatureBox.height}`,
      );
    }
  }
};

export const crossCheck = (file: JobFile) => {
  checkReferences(file);
  checkPoints(file);
  checkReadings(file);
  checkSignatures(file);
};
