import type {JobFile, LinkReading} from '../../domain/job';
import {latest, latestByPoint, plannedModel} from '../../domain/jobFacts';
import {linkScore, linkVerdict, lossPct} from '../../domain/linkScore';
import {uploadNeed, usableUploadPct} from '../../domain/upload';
import type {ReportSource} from '../types';
import {wordingIn} from '../wording';
import {commonContent, commonPositions, type Pictures} from './commonContent';
import {flagIfSet, ifKnown, printedTime, tenths, textIfAny} from './printed';
import type {SurveyContent, SurveyPosition, Unissued} from './schema';
import {surveyStatements} from './surveyStatements';

const readingOf = (
  reading: LinkReading,
  scored: boolean,
): SurveyPosition['reading'] => {
  const {sent, answered} = reading;
  return {
    sent,
    answered,
    lossPct: tenths(lossPct(reading)),
    latencyMs: answered > 0 ? ifKnown(reading.latencyMs, tenths) : undefined,
    jitterMs: answered > 1 ? ifKnown(reading.jitterMs, tenths) : undefined,
    rssiDbm: ifKnown(reading.rssiDbm, Math.round),
    channel: reading.channel,
    linkMbps: ifKnown(reading.linkMbps, Math.round),
    platform: reading.platform,
    at: printedTime(reading.at),
    score: ifKnown(
      scored ? linkScore(reading) : undefined,
      ({min, max, missing}) => ({min, max, missing}),
    ),
  };
};

const lineOf = (file: JobFile): SurveyContent['line'] =>
  ifKnown(latest(file.siteReadings), reading => ({
    downMbps: ifKnown(reading.downMbps, tenths),
    upMbps: tenths(reading.upMbps),
    latencyMs: ifKnown(reading.latencyMs, tenths),
    jitterMs: ifKnown(reading.jitterMs, tenths),
    lossPct: ifKnown(reading.lossPct, tenths),
    isp: textIfAny(reading.isp),
    enteredByHand: flagIfSet(reading.enteredByHand),
    overMobileData: flagIfSet(reading.overMobileData),
    at: printedTime(reading.at),
  }));

const uploadOf = (file: JobFile): SurveyContent['upload'] => {
  const need = uploadNeed(file);
  const {measuredMbps, usableMbps} = need;
  return {
    cameras:
      need.camerasMbps > 0
        ? {
            count: need.cameras,
            headroomPct: file.job.headroomPct,
            mbps: tenths(need.camerasMbps),
          }
        : undefined,
    viewers: {count: file.job.remoteViewers, mbps: tenths(need.viewersMbps)},
    requiredMbps: tenths(need.requiredMbps),
    measured:
      measuredMbps === undefined || usableMbps === undefined
        ? undefined
        : {
            mbps: tenths(measuredMbps),
            usablePct: usableUploadPct,
            usableMbps: tenths(usableMbps),
          },
    verdict: need.verdict,
  };
};

export const surveyContent = (
  source: ReportSource,
  pictures: Pictures,
): Unissued<SurveyContent> => {
  const {file, options} = source;
  const readings = latestByPoint(file.linkReadings);
  const positions = commonPositions(source, pictures).map(
    ({point, position}): SurveyPosition => {
      const reading = readings.get(point.id);
      const scored = !point.cabled && !position.leftOut;
      return {
        ...position,
        plannedModel: textIfAny(plannedModel(file.job, point)),
        mainKbps: point.mainKbps ?? file.job.mainKbps,
        subKbps: point.subKbps ?? file.job.subKbps,
        verdict: position.leftOut ? 'leftOut' : linkVerdict(point, reading),
        reading: reading && readingOf(reading, scored),
      };
    },
  );
  const findings = {positions, line: lineOf(file), upload: uploadOf(file)};
  return {
    ...commonContent(source, pictures),
    type: 'survey',
    ...findings,
    statements: surveyStatements(findings, wordingIn(options.language)),
  };
};
