import {connect} from 'node:net';
import {refuseIfCancelled, watchDeadline} from '../../platform/deadline';
import type {Tcp} from '../../platform/tcp';
import {toNetworkError} from './nodeFault';

export const nodeTcp: Tcp = {
  connect: options =>
    new Promise((resolve, reject) => {
      const {host, port, signal, onData, onClose} = options;
      refuseIfCancelled(signal);
      const socket = connect({host, port, family: 4, noDelay: true});
      let open = false;
      const stopWatching = watchDeadline(options, error =>
        socket.destroy(error),
      );
      socket.on('error', error => {
        stopWatching();
        reject(toNetworkError(error));
      });
      socket.on('data', chunk => onData?.(new Uint8Array(chunk)));
      socket.on('close', () => open && onClose?.());
      socket.on('connect', () => {
        stopWatching();
        open = true;
        resolve({
          remoteAddress: socket.remoteAddress ?? host,
          write: bytes => void socket.write(bytes),
          close() {
            open = false;
            socket.destroy();
          },
        });
      });
    }),
};
