import {linkRules} from '../../domain/linkScore';
import {usableUploadPct} from '../../domain/upload';
import type {Wording} from '../wording';
import type {SurveyContent, SurveyPosition} from './schema';

type Findings = Pick<SurveyContent, 'positions' | 'line' | 'upload'>;

const judged = [
  'good',
  'fair',
  'poor',
  'noAnswer',
  'notMeasured',
  'cabled',
] as const;

const isRange = ({reading}: SurveyPosition) =>
  reading?.score?.missing.includes('signal');

const conclusion = (
  {positions, line, upload}: Findings,
  {say, amount}: Wording,
) => {
  const listing = (
    key: `conclusion.${(typeof judged)[number] | 'range'}`,
    chosen: SurveyPosition[],
  ) => {
    const list = chosen
      .map(({number}) => say('position.reference', {number}))
      .join(say('listSeparator'));
    return list ? [say(key, {list})] : [];
  };
  return [
    say(`conclusion.upload.${upload.verdict}`, {
      required: amount(upload.requiredMbps, 'mbps'),
      usable: upload.measured ? amount(upload.measured.usableMbps, 'mbps') : '',
    }),
    ...(line?.enteredByHand ? [say('line.enteredByHand')] : []),
    ...(line?.overMobileData ? [say('line.overMobileData')] : []),
    ...judged.flatMap(verdict =>
      listing(
        `conclusion.${verdict}`,
        positions.filter(position => position.verdict === verdict),
      ),
    ),
    ...listing('conclusion.range', positions.filter(isRange)),
  ];
};

/** Worded when the report is made, so that they hold the rules then in force. */
export const surveyStatements = (
  findings: Findings,
  wording: Wording,
): SurveyContent['statements'] => {
  const {say, amount} = wording;
  const rules = {
    ...linkRules,
    latency: amount(linkRules.freeLatencyMs, 'ms', 0),
    latencyStep: amount(1 / linkRules.pointsPerLatencyMs, 'ms', 0),
    jitter: amount(linkRules.freeJitterMs, 'ms', 0),
    floor: amount(linkRules.signalFloorDbm, 'dbm', 0),
    usable: amount(usableUploadPct, 'percent', 0),
  };
  return {
    conclusion: conclusion(findings, wording),
    thresholds: [
      say('thresholds.score', rules),
      say('thresholds.signal', rules),
      say('thresholds.grades', rules),
      say('thresholds.upload', rules),
      say('thresholds.sources', rules),
    ],
    method: [
      say('method.probes'),
      say('method.jitter'),
      say('method.line'),
      say('method.upload'),
      say('method.limits'),
    ],
    integrity: say('integrity.text'),
  };
};
