/** Changes to a position's handover. Each works on a draft of the job. */
import {newId} from '../ids';
import type {Handover, JobFile, Point} from '../job';
import {latestByPoint} from '../jobFacts';
import {serialOf} from './unit';
import type {Unit} from './unit';

export const pointIn = (file: JobFile, pointId: string): Point => {
  const point = file.points.find(({id}) => id === pointId);
  if (!point) {
    throw new Error('The position is no longer in the job.');
  }
  return point;
};

export const handoverAt = (file: JobFile, pointId: string) =>
  latestByPoint(
    file.handovers.filter(handover => handover.pointId === pointId),
  ).get(pointId);

/** The checks go too: they were made on that unit, and say nothing of the next. */
export const unlink = (file: JobFile, pointId: string) => {
  file.handovers = file.handovers.filter(
    handover => handover.pointId !== pointId,
  );
  delete pointIn(file, pointId).checks;
};

export const link = (
  file: JobFile,
  pointId: string,
  unit: Unit,
  how: Pick<Handover, 'source' | 'at'>,
) => {
  unlink(file, pointId);
  delete pointIn(file, pointId).leftOutReason;
  file.handovers.push({...unit, ...how, id: newId(), pointId});
};

/** Keeps the old unit in the position's history, and opens the position for the new one. */
export const takeOut = (
  file: JobFile,
  pointId: string,
  reason: string,
  at: string,
) => {
  const old = handoverAt(file, pointId);
  if (old) {
    file.replacements.push({
      id: newId(),
      pointId,
      oldSerial: serialOf(old),
      oldMac: old.deviceMac,
      oldMacInferred: old.macInferred,
      oldModel: old.model,
      reason,
      at,
    });
    unlink(file, pointId);
  }
};

/** The first of the open positions after this one, starting over at the end. */
export const nextAfter = (
  open: readonly Point[],
  point: Point,
): Point | undefined =>
  open.find(({order}) => order > point.order) ??
  open.find(({id}) => id !== point.id);
