import {linkRules} from '../domain/linkScore';
import {sleep} from '../platform/clock';
import type {Platform} from '../platform/platform';
import type {RadioReading} from '../platform/wifi';
import {MeasuringError} from './measuring/fault';
import {
  probePath,
  probeTimeoutMs,
  timeHandshake,
  wasAnswered,
} from './measuring/handshake';
import type {Handshake, PathFigures} from './measuring/handshake';
import {holdingWifi, onSteadyNetwork, withinScope} from './measuring/scope';

type LinkHost = Pick<Platform, 'tcp' | 'clock' | 'wifi'> & {
  system: Pick<Platform['system'], 'os'>;
};

interface LinkRun {
  signal?: AbortSignal;
  /** Probes settled so far. Not called while a port is still being looked for. */
  onProgress?(done: number): void;
}

/** A router's own page, and its DNS, which even a guest network leaves open. */
const routerPorts = [80, 443, 53, 8080, 8443];
const searchRounds = linkRules.probes / routerPorts.length;

/**
 * Tries every port at once. One that accepts wins straight away; a refusal
 * waits for the rest, since routers often ration their refusals.
 */
const searchOnce = (host: LinkHost, gateway: string, outer: AbortSignal) =>
  withinScope(outer, signal => {
    const tries = routerPorts.map(async port => ({
      port,
      ...(await timeHandshake(host, {
        host: gateway,
        port,
        timeoutMs: probeTimeoutMs,
        signal,
      })),
    }));
    return new Promise<(Handshake & {port: number})[]>((resolve, reject) => {
      for (const one of tries) {
        one.then(got => got.outcome === 'accepted' && resolve([got]), reject);
      }
      Promise.all(tries).then(resolve, reject);
    });
  });

/** A port that answers, so that a firewalled one is not read as loss. */
const findPort = async (
  host: LinkHost,
  gateway: string,
  signal: AbortSignal,
) => {
  let neverLeft = true;
  for (let round = 0; round < searchRounds; round++) {
    const tries = await searchOnce(host, gateway, signal);
    const answer = tries.find(wasAnswered);
    if (answer) {
      return answer.port;
    }
    neverLeft &&= tries.every(({outcome}) => outcome === 'unreachable');
    // Failing at once must not use up the rounds while iOS asks for permission.
    await sleep(probeTimeoutMs - Math.max(...tries.map(({ms}) => ms)), signal);
  }
  if (neverLeft) {
    // iOS reports a refused local network permission as "no route".
    throw new MeasuringError(
      host.system.os === 'ios' ? 'denied' : 'routerUnreachable',
    );
  }
  return undefined;
};

/** The link from the phone to the Wi-Fi's gateway. */
export const measureLink = (
  host: LinkHost,
  {signal: outer, onProgress}: LinkRun = {},
): Promise<PathFigures & RadioReading> => {
  const {wifi} = host;
  return holdingWifi(wifi, () =>
    onSteadyNetwork(wifi, {signal: outer, local: true}, async signal => {
      const network = await wifi.localNetwork();
      if (!network?.gateway) {
        throw new MeasuringError(network ? 'noGateway' : 'notOnWifi');
      }
      const port = await findPort(host, network.gateway, signal);
      const figures =
        port === undefined
          ? {sent: linkRules.probes, answered: 0}
          : await probePath(host, {
              host: network.gateway,
              port,
              signal,
              onProgress,
            });
      return {...figures, ...(await wifi.radio())};
    }),
  );
};
