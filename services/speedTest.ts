import {ipToNumber, sameSubnet} from '../domain/ipv4';
import type {SiteReading} from '../domain/job';
import {linkRules, lossPct} from '../domain/linkScore';
import {parseTarget} from '../domain/ports';
import type {Platform} from '../platform/platform';
import {MeasuringError} from './measuring/fault';
import {probePath, timeHandshake} from './measuring/handshake';
import {askCaller, downloadStream, uploadStream} from './measuring/libreSpeed';
import {onSteadyNetwork} from './measuring/scope';
import {measureThroughput} from './measuring/throughput';
import type {Stream, ThroughputPlan} from './measuring/throughput';

export const speedTestStages = ['latency', 'download', 'upload'] as const;

export interface SpeedTestProgress {
  stage: (typeof speedTestStages)[number];
  /** Of that stage, from 0 to 1. */
  fraction: number;
}

interface SpeedTestRun {
  signal?: AbortSignal;
  onProgress?(progress: SpeedTestProgress): void;
}

type LineFigures = Omit<SiteReading, 'id' | 'at' | 'enteredByHand'>;

export interface SpeedTest {
  hasServer(): boolean;
  /** Gives every figure or rejects; `measuringFault` says why. */
  run(options?: SpeedTestRun): Promise<LineFigures>;
}

type SpeedTestHost = Pick<
  Platform,
  'tcp' | 'http' | 'transfer' | 'wifi' | 'clock'
>;

const usualPlan: ThroughputPlan = {
  // Android runs five requests to one host at a time, and queues the rest.
  streams: 4,
  warmUpMs: 2000,
  windowMs: 6000,
  graceMs: 6000,
};
const connectTimeoutMs = 8000;

/** Looks the server's name up once, so that no probe's time includes a lookup. */
const locate = async (
  platform: SpeedTestHost,
  server: string,
  signal: AbortSignal,
) => {
  const {host = '', port = server.startsWith('https:') ? 443 : 80} =
    parseTarget(server) ?? {};
  const {outcome, address = host} = await timeHandshake(platform, {
    host,
    port,
    timeoutMs: connectTimeoutMs,
    signal,
  });
  if (outcome !== 'accepted') {
    throw new MeasuringError(outcome);
  }
  const network = await platform.wifi.localNetwork();
  if (
    network &&
    ipToNumber(address) !== undefined &&
    sameSubnet(address, network.address, network.mask)
  ) {
    throw new MeasuringError('serverOnSite');
  }
  return {host: address, port};
};

export const createSpeedTest = (
  platform: SpeedTestHost,
  address: () => string,
  plan = usualPlan,
): SpeedTest => ({
  hasServer: () => address() !== '',

  async run({signal: outer, onProgress} = {}) {
    const {http, transfer, wifi, clock} = platform;
    const server = address();
    if (!server) {
      throw new MeasuringError('noServer');
    }
    return onSteadyNetwork(
      wifi,
      {signal: outer, local: false},
      async signal => {
        const route = await wifi.internetRoute();
        if (route === 'none') {
          throw new MeasuringError('offline');
        }
        // First, as only a real server can answer it: a sign-in page ends the run here.
        const {isp} = await askCaller(http, server, signal);

        // Before any load, which would fill the line's queues.
        const path = await probePath(platform, {
          ...(await locate(platform, server, signal)),
          signal,
          onProgress: done =>
            onProgress?.({stage: 'latency', fraction: done / linkRules.probes}),
        });
        const rate = (stage: 'download' | 'upload', stream: Stream) =>
          measureThroughput(
            clock,
            {
              plan,
              signal,
              onProgress: fraction => onProgress?.({stage, fraction}),
            },
            stream,
          );
        return {
          downMbps: await rate('download', downloadStream(transfer, server)),
          upMbps: await rate('upload', uploadStream(platform, server)),
          latencyMs: path.latencyMs,
          jitterMs: path.jitterMs,
          // A line that carried the test but answered no probe in time is slow, not lossy.
          lossPct: path.answered > 0 ? lossPct(path) : undefined,
          isp,
          overMobileData: route === 'cellular',
        };
      },
    );
  },
});
