import {sleep} from '../../platform/clock';
import type {Http} from '../../platform/http';
import {NetworkError} from '../../platform/networkError';
import type {Tcp, TcpConnection, TcpOptions} from '../../platform/tcp';
import {dvripService} from './dvripService';
import type {TcpListener} from './listeners';
import {onvifService} from './onvifService';
import {deviceAt} from './siteState';
import type {Sent, SiteState} from './siteState';
import type {StandInDevice} from './standInDevice';

const hopMs = 2;
const rtspPort = 554;

/** A service remembers things, such as failed logins, between connections. */
const oncePerDevice = <Service>(start: (device: StandInDevice) => Service) => {
  const running = new WeakMap<StandInDevice, Service>();
  return (device: StandInDevice) => {
    const service = running.get(device) ?? start(device);
    running.set(device, service);
    return service;
  };
};

const connection = (
  {host, onData, onClose}: TcpOptions,
  listener?: TcpListener,
): TcpConnection => {
  let open = true;
  const toPhone = (deliver: () => void) =>
    void setTimeout(() => open && deliver(), hopMs);
  const receive = listener?.({
    write: bytes => toPhone(() => onData?.(bytes)),
    close: () =>
      toPhone(() => {
        open = false;
        onClose?.();
      }),
  });
  return {
    remoteAddress: host,
    write(bytes) {
      if (open) {
        setTimeout(() => receive?.(bytes), hopMs);
      }
    },
    close() {
      open = false;
    },
  };
};

/** The site's TCP and HTTP. */
export const siteConnections = (
  state: SiteState,
  sent: Sent[],
): {tcp: Tcp; http: Http} => {
  const dvripOf = oncePerDevice(dvripService);
  const onvifOf = oncePerDevice(onvifService);
  let gatewayHandshakes = 0;

  /** Resolves with the device that accepted, or undefined for the gateway. */
  const handshake = async (
    over: Sent['over'],
    {host, port, timeoutMs, signal}: TcpOptions,
  ) => {
    if (!state.network) {
      throw new NetworkError('unreachable');
    }
    sent.push({over, address: host, port});
    const isGateway = host === state.network.gateway;
    const device = isGateway ? undefined : deviceAt(state, host);
    const roundTripMs =
      (isGateway
        ? state.gatewayRoundTripMs(gatewayHandshakes++)
        : device && 2 * hopMs) ?? Infinity;
    await sleep(Math.min(roundTripMs, timeoutMs), signal);
    if (signal?.aborted || roundTripMs > timeoutMs) {
      throw new NetworkError(signal?.aborted ? 'cancelled' : 'timeout');
    }
    const openPorts = device
      ? [device.httpPort, device.tcpPort, device.onvifPort, rtspPort]
      : [80];
    if (!openPorts.includes(port)) {
      throw new NetworkError('refused');
    }
    return device;
  };

  return {
    tcp: {
      async connect(options) {
        const device = await handshake('tcp', options);
        return device?.dvrip && options.port === device.tcpPort
          ? connection(options, dvripOf(device))
          : connection(options);
      },
    },
    http: {
      async request(request) {
        const [, tls, host = '', given] =
          /^http(s?):\/\/([^/:]+)(?::(\d+))?/.exec(request.url) ?? [];
        const port = Number(given ?? (tls ? 443 : 80));
        const device = await handshake('http', {...request, host, port});
        return device && port === device.onvifPort
          ? onvifOf(device)(request)
          : {status: 404, headers: {}, text: ''};
      },
    },
  };
};
