import {Platform} from 'react-native';
import dgram from 'react-native-udp';
import {NetworkError} from '../networkError';
import type {Udp, UdpOptions} from '../udp';
import {socketFault} from './socketFault';

/** An Error on iOS, a plain object on Android. */
type NativeError = {message?: string};

const translate = (error: NativeError) => socketFault(error.message ?? '');

/** What iOS answers when it lacks the user's consent, or the multicast entitlement. */
const sendFault = (error: NativeError) =>
  Platform.OS === 'ios' && error.message === 'No route to host'
    ? new NetworkError('denied', error.message)
    : translate(error);

const bind = (options: UdpOptions) => {
  const socket = dgram.createSocket({
    type: 'udp4',
    // On iOS any value turns reuse on, even false.
    reusePort: options.port === 0 ? undefined : true,
  });
  return new Promise<typeof socket>((resolve, reject) => {
    // An error with no listener would be thrown, and a failed bind emits one.
    socket.on('error', () => {});
    socket.bind(options.port, (error?: NativeError) => {
      if (error) {
        socket.close();
        // iOS says only that it was bind() that failed.
        const {fault, message} = translate(error);
        const taken = fault === 'other' && options.port !== 0;
        reject(new NetworkError(taken ? 'addressInUse' : fault, message));
      } else {
        resolve(socket);
      }
    });
  });
};

/** The library cannot choose an interface, so `wifi.hold` does that. */
export const phoneUdp: Udp = {
  async open(options) {
    const socket = await bind(options);
    const pending = new Set<(error: Error) => void>();
    let open = true;

    socket.on('error', (error: NativeError) => {
      if (open) {
        options.onError?.(translate(error));
      }
    });
    socket.on(
      'message',
      (data: Uint8Array, from: {address: string; port: number}) => {
        if (open) {
          // The library's Buffer misbehaves on Hermes; a plain view of it does not.
          const bytes = new Uint8Array(
            data.buffer,
            data.byteOffset,
            data.length,
          );
          options.onDatagram({bytes, address: from.address, port: from.port});
        }
      },
    );
    socket.setBroadcast(true);
    if (options.group) {
      socket.addMembership(options.group);
    }

    return {
      send: (bytes, address, port) =>
        new Promise((resolve, reject) => {
          if (!open) {
            throw new NetworkError('cancelled');
          }
          pending.add(reject);
          socket.send(bytes, 0, bytes.length, port, address, error => {
            pending.delete(reject);
            return error ? reject(sendFault(error)) : resolve();
          });
        }),
      close() {
        if (open) {
          open = false;
          // On Android, sends that are still queued never call back.
          pending.forEach(reject => reject(new NetworkError('cancelled')));
          socket.close();
        }
      },
    };
  },
};
