import TcpSocket from 'react-native-tcp-socket';
import {refuseIfCancelled, watchDeadline} from '../deadline';
import type {Tcp} from '../tcp';
import {socketFault} from './socketFault';

/** iOS says this when the peer hangs up straight after the handshake. */
const hungUpAtOnce = 'Socket disconnected before connect could be reported';

export const phoneTcp: Tcp = {
  connect: options =>
    new Promise((resolve, reject) => {
      const {host, port, timeoutMs, signal, onData, onClose} = options;
      refuseIfCancelled(signal);
      const socket = new TcpSocket.Socket();
      let state: 'connecting' | 'open' | 'closed' = 'connecting';
      let unsent = 0;

      // Writes run on another thread, and `destroy` would overtake them.
      const releaseWhenSent = () => {
        if (state === 'closed' && unsent === 0) {
          socket.destroy();
        }
      };
      const close = () => {
        state = 'closed';
        releaseWhenSent();
      };
      const write = (bytes: Uint8Array) => {
        if (state === 'open') {
          unsent++;
          socket.write(bytes, undefined, () => {
            unsent--;
            releaseWhenSent();
          });
        }
      };
      const opened = () => {
        if (state === 'connecting') {
          stopWatching();
          state = 'open';
          resolve({remoteAddress: socket.remoteAddress ?? host, write, close});
        }
      };
      const ended = (error: Error) => {
        const wasOpen = state === 'open';
        stopWatching();
        close();
        reject(error);
        if (wasOpen) {
          onClose?.();
        }
      };
      const closedByPeer = () => ended(socketFault('closed by the peer'));
      const stopWatching = watchDeadline(options, ended);

      socket.on('connect', opened);
      socket.on('data', chunk => {
        if (state === 'open' && typeof chunk !== 'string') {
          // Copied, since a Buffer's methods differ from a Uint8Array's.
          onData?.(new Uint8Array(chunk));
        }
      });
      socket.on('error', error => {
        if (String(error) === hungUpAtOnce) {
          opened();
        }
        ended(socketFault(String(error)));
      });
      socket.on('end', closedByPeer);
      socket.on('close', closedByPeer);
      // iOS counts whole seconds, so our timer comes first. This one is for
      // when Android pauses timers in the background.
      const connectTimeout = (Math.ceil(timeoutMs / 1000) + 1) * 1000;
      socket.connect({host, port, connectTimeout});
    }),
};
