import type {CheckResult, JobFile} from '../job';
import {openPoints} from '../jobFacts';

export const countFailed = (
  checks: Partial<Record<string, CheckResult>> = {},
) => Object.values(checks).filter(result => result === 'fail').length;

/** What a plain "accepted" would stand beside in the record. Undefined if nothing does. */
export const againstAcceptance = (file: JobFile) => {
  const {checks, defects, outcome} = file.acceptance;
  const failed = file.points.reduce(
    (sum, point) => sum + countFailed(point.checks),
    countFailed(checks),
  );
  const counts = {
    failed,
    defects: defects.length,
    open: openPoints(file).length,
  };
  return outcome === 'accepted' && Object.values(counts).some(Boolean)
    ? counts
    : undefined;
};
