import type {LinkReading, Point} from './job';

/** The app's own thresholds; no standard sets them. Reports print them. */
export const linkRules = {
  probes: 50,
  freeLatencyMs: 20,
  pointsPerLatencyMs: 0.5,
  freeJitterMs: 10,
  pointsPerJitterMs: 2,
  pointsPerLossPct: 10,
  signalFloorDbm: -67,
  pointsPerDb: 3,
  signalPoints: 25,
  goodFrom: 80,
  fairFrom: 50,
} as const;

export type Grade = 'good' | 'fair' | 'poor';
export type RadioItem = 'signal' | 'channel' | 'linkRate';
type Figures = Omit<LinkReading, 'id' | 'pointId' | 'at' | 'platform'>;

export interface LinkScore {
  /** Equal where the signal was measured. The grade goes by `max`. */
  min: number;
  max: number;
  grade: Grade;
  missing: RadioItem[];
}

export type LinkVerdict = Grade | 'noAnswer' | 'notMeasured' | 'cabled';

export const lossPct = ({sent, answered}: {sent: number; answered: number}) =>
  (100 * (sent - answered)) / sent;

const over = (value: number, free: number) => Math.max(0, value - free);

/** Undefined when the router did not answer, which is not a score of 0. */
export const linkScore = (reading: Figures): LinkScore | undefined => {
  const {latencyMs, jitterMs = 0, rssiDbm, channel, linkMbps} = reading;
  if (reading.answered === 0 || latencyMs === undefined) {
    return undefined;
  }
  const weakBy =
    rssiDbm === undefined ? 0 : over(linkRules.signalFloorDbm, rssiDbm);
  const penalty =
    over(latencyMs, linkRules.freeLatencyMs) * linkRules.pointsPerLatencyMs +
    over(jitterMs, linkRules.freeJitterMs) * linkRules.pointsPerJitterMs +
    lossPct(reading) * linkRules.pointsPerLossPct +
    Math.min(linkRules.signalPoints, weakBy * linkRules.pointsPerDb);
  const max = Math.round(over(100, penalty));
  const radio = {signal: rssiDbm, channel, linkRate: linkMbps};
  return {
    min: rssiDbm === undefined ? over(max, linkRules.signalPoints) : max,
    max,
    grade:
      max >= linkRules.goodFrom
        ? 'good'
        : max >= linkRules.fairFrom
          ? 'fair'
          : 'poor',
    missing: (Object.keys(radio) as RadioItem[]).filter(
      item => radio[item] === undefined,
    ),
  };
};

export const linkVerdict = (point: Point, reading?: Figures): LinkVerdict => {
  if (point.cabled) {
    return 'cabled';
  }
  return reading ? (linkScore(reading)?.grade ?? 'noAnswer') : 'notMeasured';
};
