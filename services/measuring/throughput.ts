import {sleep} from '../../platform/clock';
import type {Clock} from '../../platform/clock';
import {refuseIfCancelled} from '../../platform/deadline';
import {MeasuringError} from './fault';
import {withinScope} from './scope';

export interface ThroughputPlan {
  streams: number;
  /** Left out of the figure, while TCP finds the line's rate. */
  warmUpMs: number;
  windowMs: number;
  /** The longest wait, after the window, for news of the bytes sent in it. */
  graceMs: number;
}

/** Moves data until `signal` aborts, telling `moved` of each further amount. */
export type Stream = (
  moved: (bytes: number) => void,
  signal: AbortSignal,
) => Promise<void>;

interface Run {
  plan: ThroughputPlan;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

const tickMs = 250;

/**
 * Megabits a second over parallel streams. Each amount is spread over the time
 * since its stream's last report, and only the part inside the window counts.
 */
export const measureThroughput = (
  clock: Clock,
  {plan, signal: outer, onProgress}: Run,
  stream: Stream,
) =>
  withinScope(outer, async (signal, stop) => {
    const start = clock.monotonicMs();
    const elapsed = () => clock.monotonicMs() - start;
    const opens = plan.warmUpMs;
    const closes = opens + plan.windowMs;
    // Streams that start together also pause together, leaving the line idle.
    const reportedAt = Array.from(
      {length: plan.streams},
      (_, nth) => (nth * opens) / plan.streams / 2,
    );
    let counted = 0;

    const book = (nth: number, bytes: number) => {
      const [from, to] = [reportedAt[nth], elapsed()];
      const inside = Math.min(to, closes) - Math.max(from, opens);
      if (inside >= 0) {
        counted += to > from ? (bytes * inside) / (to - from) : bytes;
      }
      reportedAt[nth] = to;
    };

    const errors: unknown[] = [];
    const running = reportedAt.map((startsAt, nth) =>
      sleep(startsAt, signal)
        .then(() => stream(bytes => book(nth, bytes), signal))
        .catch(error => {
          if (!signal.aborted) {
            errors.push(error);
            stop();
          }
        }),
    );
    while (
      !signal.aborted &&
      reportedAt.some(at => at < closes) &&
      elapsed() < closes + plan.graceMs
    ) {
      onProgress(Math.min(1, elapsed() / closes));
      await sleep(tickMs, signal);
    }
    stop();
    await Promise.all(running);

    refuseIfCancelled(outer);
    if (errors.length > 0) {
      throw errors[0];
    }
    // A line that stalled has no rate; part of a run would read as a slow line.
    if (reportedAt.every(at => at < closes)) {
      throw new MeasuringError('timeout');
    }
    return (counted * 8) / plan.windowMs / 1000;
  });
