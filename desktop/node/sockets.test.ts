import {once} from 'node:events';
import {createServer as createHttpServer} from 'node:http';
import {createServer, type AddressInfo, type Server} from 'node:net';
import {maxResponseBytes} from '../../platform/http';
import {nodeHttp} from './http';
import {nodeTcp} from './tcp';

const host = '127.0.0.1';
let server: Server;

const listen = async (created: Server) => {
  server = created;
  await once(server.listen(0, host), 'listening');
  return (server.address() as AddressInfo).port;
};
afterEach(() => void server.close());

const serve = async (handler: Parameters<typeof createHttpServer>[1]) =>
  `http://${host}:${await listen(createHttpServer(handler))}/`;

test('TCP carries bytes both ways and reports the peer hanging up', async () => {
  const port = await listen(
    createServer(socket => socket.once('data', data => socket.end(data))),
  );
  const received: number[] = [];
  await new Promise<void>(onClose =>
    nodeTcp
      .connect({
        host,
        port,
        timeoutMs: 5000,
        onData: bytes => received.push(...bytes),
        onClose,
      })
      .then(connection => connection.write(Uint8Array.of(1, 200))),
  );
  expect(received).toEqual([1, 200]);
});

test('a closed port is refused, and an abort cancels', async () => {
  const port = await listen(createServer());
  const abort = new AbortController();
  const aborted = nodeTcp.connect({
    host,
    port,
    timeoutMs: 5000,
    signal: abort.signal,
  });
  abort.abort();
  await expect(aborted).rejects.toMatchObject({fault: 'cancelled'});

  await once(server.close(), 'close');
  await expect(
    nodeTcp.connect({host, port, timeoutMs: 5000}),
  ).rejects.toMatchObject({fault: 'refused'});
});

test('HTTP returns a redirect as it is, with repeated headers joined', async () => {
  const url = await serve((request, response) => {
    response.writeHead(302, {
      Location: '/next',
      'WWW-Authenticate': ['Digest', 'Basic'],
    });
    request.pipe(response);
  });
  expect(
    await nodeHttp.request({
      url,
      method: 'POST',
      body: 'Вход',
      timeoutMs: 5000,
    }),
  ).toMatchObject({
    status: 302,
    headers: {location: '/next', 'www-authenticate': 'Digest, Basic'},
    text: 'Вход',
  });
});

test('a body that stalls times out, and one that is too long is refused', async () => {
  const url = await serve((request, response) =>
    response.write(
      request.url === '/long' ? Buffer.alloc(maxResponseBytes + 1) : '<',
    ),
  );
  await expect(
    nodeHttp.request({url, method: 'GET', timeoutMs: 50}),
  ).rejects.toMatchObject({fault: 'timeout'});
  await expect(
    nodeHttp.request({url: `${url}long`, method: 'GET', timeoutMs: 5000}),
  ).rejects.toThrow('too long');
});
