import {broadcastAddress} from '../../domain/ipv4';
import {NetworkError} from '../../platform/networkError';
import type {Udp, UdpOptions} from '../../platform/udp';
import {answersTo, discoveryGroups} from './probeAnswers';
import {deviceAt, isReachable, seededRandom} from './siteState';
import type {Sent, SiteState} from './siteState';

const isMulticast = (address: string) => /^2(2[4-9]|3\d)\./.test(address);

/** The site's datagram network. `sockets` holds the phone's open sockets. */
export const siteUdp = (
  state: SiteState,
  sent: Sent[],
  sockets: Set<UdpOptions>,
): Udp => {
  const random = seededRandom(state.seed ?? 1);
  const survives = () => random() >= (state.loss ?? 0);

  const listeners = (port: number) =>
    state.multicast
      ? []
      : [...sockets].filter(
          socket =>
            socket.port === port && socket.group === discoveryGroups[port],
        );

  /** The devices that a datagram reaches. Throws what the phone would. */
  const audience = (address: string, port: number) => {
    const {network, multicast, sendFault} = state;
    if (!network || sendFault) {
      throw new NetworkError(sendFault ?? 'unreachable');
    }
    const toSubnet =
      address === broadcastAddress(network.address, network.mask);
    const toAll = address === '255.255.255.255';
    if (!toSubnet && !toAll && !isMulticast(address)) {
      const device = deviceAt(state, address);
      return device ? [device] : [];
    }
    if (multicast === 'refused') {
      throw new NetworkError('denied');
    }
    return state.devices.filter(
      device =>
        !multicast &&
        !device.routed &&
        (toSubnet
          ? isReachable(state, device)
          : toAll || address === discoveryGroups[port]),
    );
  };

  const carry = (
    from: UdpOptions,
    probe: Uint8Array,
    address: string,
    port: number,
  ) => {
    const devices = audience(address, port).filter(survives);
    sent.push({over: 'udp', address, port});
    if (devices.length === 0) {
      return;
    }
    const answersOf = answersTo(probe, port);
    for (const device of devices) {
      const direct = isReachable(state, device) ? [from] : [];
      const group = device.routed ? [] : listeners(port);
      for (const {bytes, to} of answersOf(device).filter(survives)) {
        const datagram = {bytes, address: device.ip, port};
        setTimeout(
          () =>
            (to === 'group' ? group : direct)
              .filter(socket => state.network && sockets.has(socket))
              .forEach(socket => socket.onDatagram(datagram)),
          device.replyDelayMs ?? 2 + random() * (state.replySpreadMs ?? 300),
        );
      }
    }
  };

  return {
    async open(options) {
      if (state.busyPorts?.includes(options.port)) {
        throw new NetworkError('addressInUse');
      }
      const socket = {...options};
      sockets.add(socket);
      return {
        async send(bytes, address, port) {
          if (!sockets.has(socket)) {
            throw new NetworkError('cancelled');
          }
          carry(socket, bytes, address, port);
        },
        close: () => void sockets.delete(socket),
      };
    },
  };
};
