import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {NetworkError} from '../../platform/networkError';
import type {Udp} from '../../platform/udp';
import {toNetworkError} from './nodeFault';

/** Hundreds of devices may answer in the same instant. The system may grant less. */
const recvBufferSize = 4 * 1024 * 1024;

export const nodeUdp: Udp = {
  // Node could read more; this is about as much as a busy Wi-Fi should carry.
  readsPerSecond: 3000,
  async open({port, group, localAddress, onDatagram, onError}) {
    // With reuse, Linux may give two sockets the same "free" port.
    const socket = createSocket({type: 'udp4', reuseAddr: port !== 0});
    try {
      await once(socket.bind(port), 'listening');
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
    socket.on('message', (bytes, from) =>
      onDatagram({bytes, address: from.address, port: from.port}),
    );
    let open = true;
    return {
      send: (bytes, address, toPort) =>
        new Promise((resolve, reject) => {
          if (!open) {
            throw new NetworkError('cancelled');
          }
          socket.send(bytes, toPort, address, error =>
            error ? reject(toNetworkError(error)) : resolve(),
          );
        }),
      close() {
        if (open) {
          open = false;
          socket.close();
        }
      },
    };
  },
};
