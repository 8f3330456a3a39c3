import type {Device} from '../../domain/device';
import {sleep} from '../../platform/clock';
import type {Platform} from '../../platform/platform';
import {OpenQuestions, settleMs} from './openQuestions';
import type {Pace} from './pace';
import type {Roster} from './roster';
import type {ScanOptions} from './types';

const publishEveryMs = 200;
/** Long enough for a slow device to answer from the address that it had. */
const doubtMs = 2500;

/** An endpoint heard from another address may be that of another unit. */
const isInDoubt = (wanted: Device, row: Device) =>
  row.ip !== wanted.ip && (!row.mac || !!row.macInferred);

/** The rows that are `wanted`, by the most lasting thing that both have. */
const rowsOf = (wanted: Device, rows: Device[]) => {
  const same = rows.filter(row => {
    const field = (['mac', 'onvifEndpoint', 'serial'] as const).find(
      name => wanted[name] && row[name],
    );
    return field ? wanted[field] === row[field] : wanted.key === row.key;
  });
  // Units of one cheap make may share an endpoint.
  const unmoved = same.filter(({ip}) => ip === wanted.ip);
  return unmoved.length > 0 ? unmoved : same;
};

/** The rows that this scan reports. */
export const listed = (roster: Roster, {only}: ScanOptions) =>
  only ? rowsOf(only, roster.list()) : roster.list();

/**
 * Publishes the rows as they change, and has their details asked for. Resolves
 * when the scan ends, or sooner if it is for one device and that is complete.
 */
export const keepListing = async (
  platform: Pick<Platform, 'http'>,
  options: ScanOptions,
  {roster, pace, signal}: {roster: Roster; pace: Pace; signal: AbortSignal},
) => {
  const questions = new OpenQuestions(platform, roster, signal);
  let all = roster.list();
  let rows: Device[] = [];
  let askedAtMs = 0;
  // Between updates it keeps to the rows that had settled at the last one.
  const ask = () => questions.askAmong(rows, askedAtMs, ask);
  const {only} = options;
  const isComplete = (row: Device) =>
    only !== undefined &&
    askedAtMs - row.firstSeenMs >=
      (isInDoubt(only, row) ? doubtMs : settleMs) &&
    !questions.isWaitingFor(row);

  while (!rows.some(isComplete)) {
    await sleep(publishEveryMs, signal);
    if (signal.aborted) {
      return;
    }
    if (roster.list() !== all) {
      all = roster.list();
      rows = listed(roster, options);
      options.onDevices?.(rows);
    }
    askedAtMs = pace.elapsedMs();
    ask();
  }
};
