/** A LibreSpeed backend whose line is held to a known rate, shared by all connections. */
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {IncomingMessage, ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {setTimeout as wait} from 'node:timers/promises';

interface ServerOptions {
  downMbps?: number;
  upMbps?: number;
  host?: string;
  /** Answers in the backend's place when it returns true. */
  intercept?(request: IncomingMessage, response: ServerResponse): unknown;
}

/** How far a line may run ahead to make up for a late timer. */
const burstMs = 60;
const noise = randomBytes(256 * 1024);

/** Gives a function that waits until the line has carried that many bytes more. */
const lineOf = (mbps: number) => {
  let freeAt = 0;
  return async (bytes: number) => {
    const now = performance.now();
    freeAt = Math.max(freeAt, now - burstMs) + (bytes * 8) / mbps / 1000;
    if (freeAt > now) {
      await wait(freeAt - now);
    }
  };
};

/** About 5 ms of the line. */
const pieceBytes = (mbps: number) =>
  Math.min(noise.length, Math.max(1400, Math.round(mbps * 625)));

export const startLibreSpeed = async ({
  downMbps = Infinity,
  upMbps = Infinity,
  host = '127.0.0.1',
  intercept,
}: ServerOptions = {}) => {
  const [down, up] = [lineOf(downMbps), lineOf(upMbps)];

  const garbage = async (response: ServerResponse, mebibytes: number) => {
    const piece = noise.subarray(0, pieceBytes(downMbps));
    response.setHeader('Content-Type', 'application/octet-stream');
    let left = mebibytes * 2 ** 20;
    for (; left > 0 && !response.destroyed; left -= piece.length) {
      await down(piece.length);
      await new Promise(written => response.write(piece, written));
    }
  };

  const swallow = async (request: IncomingMessage) => {
    const piece = pieceBytes(upMbps);
    for await (const {length} of request) {
      for (
        let left = length;
        left > 0 && !request.socket.destroyed;
        left -= piece
      ) {
        await up(Math.min(left, piece));
      }
    }
  };

  const answer = async (request: IncomingMessage, response: ServerResponse) => {
    const {pathname, searchParams} = new URL(request.url ?? '', 'http://any');
    if (pathname === '/backend/garbage.php') {
      await garbage(response, Number(searchParams.get('ckSize')));
    } else if (pathname === '/backend/empty.php') {
      await swallow(request);
    } else if (pathname === '/backend/getIP.php') {
      response.write(
        JSON.stringify({
          processedString: '203.0.113.7 - Example Telecom, TR',
          rawIspInfo: {org: 'AS64500 Example Telecom'},
        }),
      );
    } else {
      response.statusCode = 404;
    }
    response.end();
  };

  const server = createServer((request, response) => {
    if (!intercept?.(request, response)) {
      answer(request, response).catch(() => response.destroy());
    }
  });
  await once(server.listen(0, host), 'listening');
  return {
    address: `http://${host}:${(server.address() as AddressInfo).port}/backend`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
};
