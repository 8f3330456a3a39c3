import {startLibreSpeed} from '../tests/support/libreSpeedServer';
import {measuringHost} from '../tests/support/measuringHost';
import {measuringFault} from './measuring/fault';
import {createSpeedTest} from './speedTest';

const brief = {streams: 2, warmUpMs: 50, windowMs: 200, graceMs: 20000};

const outcomeAt = address =>
  createSpeedTest(measuringHost(), () => address, brief)
    .run()
    .catch(measuringFault);

const outcomeWith = async intercept => {
  const server = await startLibreSpeed({downMbps: 20, upMbps: 20, intercept});
  return outcomeAt(server.address).finally(server.close);
};

const answering =
  (script, status, headers = {}, body = '') =>
  (request, response) =>
    request.url.includes(script) &&
    request
      .resume()
      .on('end', () => response.writeHead(status, headers).end(body));

const page = [{'Content-Type': 'text/html'}, '<html>Sign in</html>'] as const;

test.concurrent('a whole run gives every figure', async () => {
  expect(await outcomeWith(undefined)).toEqual({
    downMbps: expect.any(Number),
    upMbps: expect.any(Number),
    latencyMs: expect.any(Number),
    jitterMs: expect.any(Number),
    lossPct: expect.any(Number),
    isp: 'Example Telecom',
    overMobileData: false,
  });
});

test.concurrent.each([
  ['a sign-in page', 'notSpeedTest', answering('', 200, ...page)],
  ['a redirect', 'notSpeedTest', answering('', 302, {Location: '/login'})],
  ['511', 'notSpeedTest', answering('', 511)],
  ['a page for a download', 'notSpeedTest', answering('garbage', 200, ...page)],
  ['403', 'refused', answering('', 403)],
  ['503 on download', 'refused', answering('garbage', 503)],
  ['413 on upload', 'uploadRefused', answering('empty', 413)],
  [
    'a cut download',
    'failed',
    (request, response) =>
      request.url.includes('garbage') &&
      response.write('x', () => response.destroy()),
  ],
])('%s ends the run as %s', async (_, fault, intercept) => {
  expect(await outcomeWith(intercept)).toBe(fault);
});

test('a server that is not running refuses', async () => {
  const server = await startLibreSpeed();
  server.close();
  expect(await outcomeAt(server.address)).toBe('refused');
});
