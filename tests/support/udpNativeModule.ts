import {Buffer} from 'node:buffer';
import {faultOf} from '../../platform/networkError';
import type {Udp, UdpOptions, UdpSocket} from '../../platform/udp';

type Callback = (error?: unknown, result?: unknown) => void;

interface Client {
  options?: UdpOptions;
  socket?: UdpSocket;
}

const errno: Record<string, string> = {
  addressInUse: 'EADDRINUSE (Address already in use)',
  denied: 'EPERM (Operation not permitted)',
  unreachable: 'ENETUNREACH (Network is unreachable)',
};

const iosFailure = (call: 'bind' | 'sendto', error: unknown) => {
  if (call === 'bind') {
    return 'Error in bind() function';
  }
  return faultOf(error) === 'denied'
    ? 'No route to host'
    : 'Network is unreachable';
};

/**
 * Stands in for react-native-udp's native module, over a stand-in site, with
 * the error shapes and habits of each system's source.
 */
export const udpNativeModule = (
  udp: Udp,
  os: 'android' | 'ios',
  emit: (event: string, body: object) => void,
) => {
  const clients = new Map<number, Client>();
  const failure = (call: 'bind' | 'sendto', error: unknown) =>
    os === 'ios'
      ? iosFailure(call, error)
      : {key: call, message: `${call} failed: ${errno[faultOf(error)]}`};

  const listen = async (client: Client, options: UdpOptions) => {
    client.options = options;
    const socket = await udp.open(options);
    client.socket?.close();
    client.socket = socket;
  };

  const methods = {
    createSocket: (id: number) => void clients.set(id, {}),
    bind(id: number, port: number, address: string, _: object, done: Callback) {
      const client = clients.get(id)!;
      listen(client, {
        port,
        onDatagram: ({bytes, ...from}) =>
          emit(`udp-${id}-data`, {
            ...from,
            data: Buffer.from(bytes).toString('base64'),
            ts: '0',
          }),
      }).then(
        () => done(null, {address, port}),
        error => done(failure('bind', error)),
      );
    },
    setBroadcast: (_id: number, _flag: boolean, done: Callback) => done(),
    addMembership(id: number, group: string) {
      const client = clients.get(id)!;
      void listen(client, {...client.options!, group});
    },
    send(
      id: number,
      data: string,
      port: number,
      address: string,
      done: Callback,
    ) {
      const client = clients.get(id)!;
      client.socket!.send(Buffer.from(data, 'base64'), address, port).then(
        () => done(),
        error => done(failure('sendto', error)),
      );
    },
    close(id: number, done: Callback) {
      const client = clients.get(id);
      client?.socket?.close();
      clients.delete(id);
      done(client ? undefined : `no client found with id ${id}`);
    },
  };
  return {methods, clients};
};
