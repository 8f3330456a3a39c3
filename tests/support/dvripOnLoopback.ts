/** Stand-in devices on real TCP sockets, which cut what they send at odd places. */
import {once} from 'node:events';
import {createServer} from 'node:net';
import {setTimeout as pause} from 'node:timers/promises';
import {nodeTcp} from '../../desktop/node/tcp';
import {changeNetwork} from '../../devices/readdress/changeNetwork';
import {dvripService} from '../../stand-ins/site/dvripService';
import {demoLogin, makeDevice} from '../../stand-ins/site/makeDevice';

const loopback = '127.0.0.1';
const cuts = [1, 7, 31, 90, 300];
let closers = [];
afterEach(() => {
  closers.forEach(close => close());
  closers = [];
});

const listen = async (port, onSocket) => {
  const server = createServer({noDelay: true}, onSocket).listen(port, loopback);
  closers.push(() => server.close());
  await once(server, 'listening');
  return server;
};

export const freePort = async () => {
  const server = await listen(0);
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
};

const peerOn = socket => {
  let sending = Promise.resolve();
  let turn = 0;
  const trickle = async bytes => {
    for (let at = 0; at < bytes.length; await pause(1)) {
      socket.write(bytes.subarray(at, (at += cuts[turn++ % cuts.length])));
    }
  };
  return {
    write: bytes => void (sending = sending.then(() => trickle(bytes))),
    close: () => void sending.then(() => socket.destroy()),
  };
};

/** `listener` replaces the make's own service. `change` runs the real client against it. */
export const deviceOnLoopback = async (
  make,
  changes = {},
  listener = undefined,
) => {
  const unit = makeDevice(make, loopback, {gateway: '127.0.0.254', ...changes});
  const service = listener ?? dvripService(unit);
  const received = [];
  let port;

  const accept = socket => {
    const receive = service(peerOn(socket));
    closers.push(() => socket.destroy());
    socket.on('error', () => {});
    socket.on('data', async bytes => {
      received.push(bytes);
      receive(new Uint8Array(bytes));
      if (unit.tcpPort !== port) {
        port = unit.tcpPort;
        server.close();
        server = await listen(port, accept);
      }
    });
  };
  let server = await listen(0, accept);
  unit.tcpPort = port = server.address().port;

  const {ip, mac, tcpPort, speaks} = unit;
  const wifi = {
    localNetwork: async () => ({address: '127.0.0.150', mask: '255.255.255.0'}),
    hold: async () => () => {},
  };
  const change = (wanted, {device = {}, ...request} = {}) =>
    changeNetwork(
      {tcp: nodeTcp, wifi},
      {
        device: {
          key: mac,
          ip,
          mac,
          tcpPort,
          protocols: speaks,
          firstSeenMs: 0,
          ...device,
        },
        wanted: {
          ip,
          mask: unit.mask,
          gateway: unit.gateway,
          dhcp: false,
          ...wanted,
        },
        login: demoLogin,
        ...request,
      },
    );
  return {
    unit,
    change,
    received,
    said: () => Buffer.concat(received).toString('latin1'),
  };
};
