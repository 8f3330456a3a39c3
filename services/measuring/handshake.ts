/** The one timer behind the link, the line's latency and the port checker. */
import {linkRules} from '../../domain/linkScore';
import {sleep} from '../../platform/clock';
import {faultOf} from '../../platform/networkError';
import type {Platform} from '../../platform/platform';
import type {TcpOptions} from '../../platform/tcp';
import {withinScope} from './scope';

type Prober = Pick<Platform, 'tcp' | 'clock'>;

export interface Handshake {
  outcome: 'accepted' | 'refused' | 'timeout' | 'unreachable';
  ms: number;
  /** What the host's name stands for; known only once a port accepts. */
  address?: string;
}

export const wasAnswered = ({outcome}: Handshake) =>
  outcome === 'accepted' || outcome === 'refused';

/** Rejects for what says nothing about the path, such as an unknown name. */
export const timeHandshake = async (
  {tcp, clock}: Prober,
  options: TcpOptions,
): Promise<Handshake> => {
  const start = clock.monotonicMs();
  try {
    const connection = await tcp.connect(options);
    const ms = clock.monotonicMs() - start;
    connection.close();
    return {outcome: 'accepted', ms, address: connection.remoteAddress};
  } catch (error) {
    const ms = clock.monotonicMs() - start;
    const outcome = faultOf(error);
    if (
      outcome === 'refused' ||
      outcome === 'timeout' ||
      outcome === 'unreachable'
    ) {
      return {outcome, ms};
    }
    throw error;
  }
};

interface Series {
  host: string;
  ports: readonly number[];
  gapMs: number;
  timeoutMs: number;
  signal?: AbortSignal;
  onProgress?(done: number): void;
}

/** The screen redraws as a series starts, which would count in its first times. */
const leadInMs = 200;

/** Starts one handshake every `gapMs`, so that a silent one holds up no other. */
export const timeSeries = (
  prober: Prober,
  {host, ports, gapMs, timeoutMs, signal: outer, onProgress}: Series,
) =>
  withinScope(outer, async (signal, stop) => {
    const handshakes: Promise<Handshake>[] = [];
    const errors: unknown[] = [];
    let done = 0;
    for (const port of ports) {
      await sleep(handshakes.length > 0 ? gapMs : leadInMs, signal);
      if (signal.aborted) {
        break;
      }
      const handshake = timeHandshake(prober, {host, port, timeoutMs, signal});
      handshakes.push(handshake);
      handshake.then(
        () => onProgress?.(++done),
        error => {
          errors.push(error);
          stop();
        },
      );
    }
    // The first failure is the cause; the others were only cancelled by it.
    return Promise.all(handshakes).catch(() => Promise.reject(errors[0]));
  });

/** TCP resends a lost handshake after one second, which would hide the loss. */
export const probeTimeoutMs = 900;
const probeGapMs = 100;

export interface PathFigures {
  sent: number;
  answered: number;
  latencyMs?: number;
  jitterMs?: number;
}

const mean = (values: number[]) =>
  values.length > 0
    ? values.reduce((sum, value) => sum + value) / values.length
    : undefined;

/** Latency, jitter and loss to one address and port. */
export const probePath = async (
  prober: Prober,
  {
    port,
    ...series
  }: Pick<Series, 'host' | 'signal' | 'onProgress'> & {port: number},
): Promise<PathFigures> => {
  const handshakes = await timeSeries(prober, {
    ...series,
    ports: Array<number>(linkRules.probes).fill(port),
    gapMs: probeGapMs,
    timeoutMs: probeTimeoutMs,
  });
  const times = handshakes
    .filter(one => wasAnswered(one) && one.ms <= probeTimeoutMs)
    .map(one => one.ms);
  return {
    sent: handshakes.length,
    answered: times.length,
    latencyMs: mean(times),
    jitterMs: mean(times.slice(1).map((ms, nth) => Math.abs(ms - times[nth]))),
  };
};
