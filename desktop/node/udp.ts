import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {NetworkError} from '../../platform/networkError';
import type {Udp, UdpOptions} from '../../platform/udp';
import {toNetworkError} from './nodeFault';

/** Hundreds of devices may answer in the same instant. The system may grant less. */
const recvBufferSize = 4 * 1024 * 1024;

const openSocket = async (
  {port, group, localAddress, onDatagram, onError}: UdpOptions,
  bindTo?: string,
) => {
  // With reuse, Linux may give two sockets the same "free" port.
  const socket = createSocket({type: 'udp4', reuseAddr: port !== 0});
  try {
    await once(socket.bind(port, bindTo), 'listening');
    socket.setRecvBufferSize(recvBufferSize);
    socket.setBroadcast(true);
    if (localAddress) {
      socket.setMulticastInterface(localAddress);
    }
    if (group) {
      socket.addMembership(group, localAddress);
    }
  } catch (error) {
    socket.close();
    throw toNetworkError(error as Error);
  }
  socket.on('error', error => onError?.(toNetworkError(error)));
  return socket.on('message', (bytes, from) =>
    onDatagram({bytes, address: from.address, port: from.port}),
  );
};

export const nodeUdp: Udp = {
  // Node could read more; this is about as much as a busy Wi-Fi should carry.
  readsPerSecond: 3000,
  async open(options) {
    const main = await openSocket(options);
    // The general broadcast follows the default route, if there is one, unless
    // its socket is bound to an interface's address. Such a socket hears no group.
    const pinned = options.localAddress
      ? await openSocket(
          {...options, group: undefined},
          options.localAddress,
        ).catch(() => undefined)
      : undefined;
    let open = true;
    return {
      send: (bytes, address, port) =>
        new Promise((resolve, reject) => {
          if (!open) {
            throw new NetworkError('cancelled');
          }
          const socket = (address === '255.255.255.255' && pinned) || main;
          socket.send(bytes, port, address, error =>
            error ? reject(toNetworkError(error)) : resolve(),
          );
        }),
      close() {
        if (open) {
          open = false;
          main.close();
          pinned?.close();
        }
      },
    };
  },
};
