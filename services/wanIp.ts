import {isCarrierGrade, isPrivate, parseIp} from '../domain/ipv4';
import type {Platform} from '../platform/platform';
import {MeasuringError} from './measuring/fault';
import {askCaller} from './measuring/libreSpeed';
import {askRouter} from './measuring/routerAddress';
import {holdingWifi} from './measuring/scope';

/** Both reject when there is no answer; `measuringFault` says why. */
export interface WanIp {
  /** The site's IPv4 address: from the speed test server if one is set, else the router. */
  get(signal?: AbortSignal): Promise<string>;
  /** The router's own, which differs where another NAT stands before it. */
  ofRouter(signal?: AbortSignal): Promise<string>;
}

/** Why the internet cannot reach that address; undefined where it can. */
export const unreachableKind = (ip: string) => {
  if (isPrivate(ip)) {
    return 'private';
  }
  return isCarrierGrade(ip) ? 'carrierGrade' : undefined;
};

export const createWanIp = (
  platform: Pick<Platform, 'udp' | 'http' | 'wifi'>,
  address: () => string,
): WanIp => {
  const {http, wifi} = platform;

  /** Over mobile data, any answer would be the carrier's address and not the site's. */
  const siteNetwork = async () => {
    const network = await wifi.localNetwork();
    if (!network) {
      const offline = (await wifi.internetRoute()) === 'none';
      throw new MeasuringError(offline ? 'offline' : 'notOnWifi');
    }
    return network;
  };

  const ofRouter = async (signal?: AbortSignal) => {
    const {gateway, address: localAddress} = await siteNetwork();
    if (!gateway) {
      throw new MeasuringError('noGateway');
    }
    return holdingWifi(wifi, () =>
      askRouter(platform, {gateway, localAddress, signal}),
    );
  };

  /** Undefined where the server saw an IPv6 address, or one from inside a NAT. */
  const ofServer = async (signal?: AbortSignal) => {
    await siteNetwork();
    return holdingWifi(wifi, async () => {
      if ((await wifi.internetRoute()) === 'cellular') {
        return undefined;
      }
      const ip = parseIp((await askCaller(http, address(), signal)).address);
      return ip && !unreachableKind(ip) ? ip : undefined;
    });
  };

  return {
    get: async signal =>
      (address() && (await ofServer(signal))) || ofRouter(signal),
    ofRouter,
  };
};
