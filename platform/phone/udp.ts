import {Platform} from 'react-native';
import dgram from 'react-native-udp';
import {sleep} from '../clock';
import {NetworkError} from '../networkError';
import type {Udp, UdpOptions, UdpSocket} from '../udp';
import {socketFault} from './socketFault';

/**
 * On iOS a send that the system refuses closes the native socket, and the
 * library neither reports that nor calls back. Silence is the only sign.
 */
const refusedAfterMs = 1000;

/**
 * Android joins on one thread and closes on another, and gives the multicast
 * lock back only if the join came first. A join has no callback to wait for.
 */
const joinMs = 100;

/** An Error on iOS, a plain object on Android. */
type NativeError = {message?: string};

const translate = (error: NativeError) => socketFault(error.message ?? '');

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

/** One native socket. Calls `onDeath` if iOS closes it under us. */
const openNative = async (
  options: UdpOptions,
  onDeath: () => void,
): Promise<UdpSocket> => {
  const socket = await bind(options);
  const pending = new Set<(error: Error) => void>();
  let open = true;
  let watchdog: ReturnType<typeof setTimeout> | undefined;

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
        const bytes = new Uint8Array(data.buffer, data.byteOffset, data.length);
        options.onDatagram({bytes, address: from.address, port: from.port});
      }
    },
  );
  socket.setBroadcast(true);
  if (options.group) {
    socket.addMembership(options.group);
  }
  const joined = options.group ? sleep(joinMs) : Promise.resolve();

  const close = (why = new NetworkError('cancelled')) => {
    if (open) {
      open = false;
      clearTimeout(watchdog);
      // Sends that are still queued never call back.
      pending.forEach(reject => reject(why));
      void joined.then(() => socket.close());
    }
  };

  const watchOldestSend = () => {
    const [oldest] = pending;
    watchdog =
      oldest &&
      setTimeout(() => {
        if (pending.has(oldest)) {
          close(new NetworkError('denied', 'iOS refused to send'));
          onDeath();
        } else {
          watchOldestSend();
        }
      }, refusedAfterMs);
  };

  return {
    send: (bytes, address, port) =>
      new Promise((resolve, reject) => {
        if (!open) {
          throw new NetworkError('cancelled');
        }
        pending.add(reject);
        socket.send(bytes, 0, bytes.length, port, address, error => {
          pending.delete(reject);
          return error ? reject(translate(error)) : resolve();
        });
        if (Platform.OS === 'ios' && watchdog === undefined) {
          watchOldestSend();
        }
      }),
    close: () => close(),
  };
};

/** The library cannot choose an interface, so `wifi.hold` does that. */
export const phoneUdp: Udp = {
  async open(options) {
    const replace = () => {
      current = openNative(options, replace);
      current.catch(error => options.onError?.(error));
    };
    let current = openNative(options, replace);
    await current;
    return {
      send: (...datagram) => current.then(socket => socket.send(...datagram)),
      close: () =>
        void current.then(
          socket => socket.close(),
          () => {},
        ),
    };
  },
};
