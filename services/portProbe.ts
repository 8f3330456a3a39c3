import {ipToNumber, isLinkLocal, isPrivate, sameSubnet} from '../domain/ipv4';
import type {Platform} from '../platform/platform';
import type {InternetRoute, LocalNetwork} from '../platform/wifi';
import {MeasuringError} from './measuring/fault';
import {timeHandshake, timeSeries, wasAnswered} from './measuring/handshake';
import {holdingWifi, onSteadyNetwork} from './measuring/scope';

interface PortResult {
  port: number;
  state: 'open' | 'closed' | 'blocked';
  /** To the answer, or for a blocked port to giving up. */
  ms: number;
}

export interface PortCheck {
  results: PortResult[];
  over: Exclude<InternetRoute, 'none'>;
  /** The host is on the site's own side of the router. */
  local: boolean;
}

interface PortRun {
  signal?: AbortSignal;
  onProgress?(done: number): void;
}

export interface PortProbe {
  /** Gives a row for every port or rejects; `measuringFault` says why. */
  check(
    host: string,
    ports: readonly number[],
    options?: PortRun,
  ): Promise<PortCheck>;
}

type PortHost = Pick<Platform, 'tcp' | 'clock' | 'wifi'>;

const blockedAfterMs = 3000;
/** Spaced, so that one port's time does not include the work for the others. */
const gapMs = 20;
const lookupTimeoutMs = 5000;

const states = {
  accepted: 'open',
  refused: 'closed',
  timeout: 'blocked',
  unreachable: 'blocked',
} as const;

const isAddress = (host: string) => ipToNumber(host) !== undefined;

const isLocal = (host: string, network?: LocalNetwork) =>
  isAddress(host)
    ? isPrivate(host) ||
      isLinkLocal(host) ||
      (!!network && sameSubnet(host, network.address, network.mask))
    : /^[^.]+$|\.(local|lan|home|internal|home\.arpa)$/.test(host);

/** An untimed first try, so that no port's time includes the name lookup. */
const lookUp = async (
  platform: PortHost,
  host: string,
  port: number,
  signal: AbortSignal,
) =>
  (
    await timeHandshake(platform, {
      host,
      port,
      timeoutMs: lookupTimeoutMs,
      signal,
    })
  ).address ?? host;

export const createPortProbe = (platform: PortHost): PortProbe => ({
  async check(host, ports, {signal: outer, onProgress} = {}) {
    const {wifi} = platform;
    const network = await wifi.localNetwork();
    const local = isLocal(host, network);
    const onSite = local && network !== undefined;
    const over = onSite ? 'wifi' : await wifi.internetRoute();
    if (over === 'none') {
      throw new MeasuringError(local ? 'notOnWifi' : 'offline');
    }

    const probe = () =>
      onSteadyNetwork(wifi, {signal: outer, local: onSite}, async signal =>
        timeSeries(platform, {
          host: isAddress(host)
            ? host
            : await lookUp(platform, host, ports[0], signal),
          ports,
          gapMs,
          timeoutMs: blockedAfterMs,
          signal,
          onProgress,
        }),
      );
    const handshakes = await (onSite ? holdingWifi(wifi, probe) : probe());

    // Off the Wi-Fi only a VPN reaches a local host, so silence says nothing of its ports.
    if (local && !onSite && !handshakes.some(wasAnswered)) {
      throw new MeasuringError('notOnWifi');
    }
    if (handshakes.every(({outcome}) => outcome === 'unreachable')) {
      throw new MeasuringError('unreachable');
    }
    const results = handshakes.map(({outcome, ms}, nth) => ({
      port: ports[nth],
      state: states[outcome],
      ms,
    }));
    return {results, over, local};
  },
});
