import {once} from 'node:events';
import {createServer} from 'node:http';
import {nodeHttp} from '../desktop/node/http';
import {createWarranty} from './warranty';

const serial = 'K12345678';
let server;
afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

const serviceThat = async (answer, http = nodeHttp) => {
  const requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    answer(response, request);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = `http://127.0.0.1:${server.address().port}/api`;
  return {...createWarranty({http}, () => address), requests};
};

const found = {
  serial,
  found: true,
  status: 'active',
  endDate: '2029-01-14',
  model: 'DS-2CD2143G2-I',
};

test.each([
  [
    200,
    found,
    {
      kind: 'found',
      status: 'active',
      endDate: '2029-01-14',
      model: found.model,
    },
  ],
  [
    200,
    {...found, status: 'void', endDate: null, model: '', region: 'EU'},
    {kind: 'found', status: 'void'},
  ],
  [200, {serial: 'k12345678', found: false}, {kind: 'notFound'}],
  [200, `\ufeff{"serial":"${serial}","found":false}\n`, {kind: 'notFound'}],
  [404, {serial, found: false}, {kind: 'notUnderstood'}],
  [404, '<h1>Not Found</h1>', {kind: 'notUnderstood'}],
  [200, '<html>Sign in to the Wi-Fi</html>', {kind: 'notUnderstood'}],
  [302, '', {kind: 'notUnderstood'}],
  [200, {found: false}, {kind: 'notUnderstood'}],
  [200, {...found, serial: 'K00000000'}, {kind: 'notUnderstood'}],
  [200, {...found, status: 'maybe'}, {kind: 'notUnderstood'}],
  [200, {...found, endDate: '14/01/2029'}, {kind: 'notUnderstood'}],
  [429, '', {kind: 'unavailable'}],
  [503, {serial, found: false}, {kind: 'unavailable'}],
])('status %d with %j', async (status, body, expected) => {
  const {find} = await serviceThat(response =>
    response
      .writeHead(status)
      .end(typeof body === 'string' ? body : JSON.stringify(body)),
  );
  expect(await find(serial)).toEqual(expected);
});

test('the serial alone is sent, and arrives as it was', async () => {
  const odd = 'DS-7608NI-K2/8P(C)+&a=1#';
  const {find, requests} = await serviceThat(response => response.end());
  await find(odd);
  const [{method, url, headers}] = requests;
  const {pathname, searchParams} = new URL(url, 'http://127.0.0.1');
  expect([method, pathname, [...searchParams]]).toEqual([
    'GET',
    '/api/warranty',
    [['serial', odd]],
  ]);
  expect(Object.keys(headers).sort()).toEqual(['accept', 'connection', 'host']);
});

test('a server that is silent or gone is unavailable', async () => {
  const hurried = {
    request: request =>
      nodeHttp.request({...request, timeoutMs: request.timeoutMs / 100}),
  };
  const {find} = await serviceThat(() => {}, hurried);
  expect(await find(serial)).toEqual({kind: 'unavailable'});
  server.closeAllConnections();
  await once(server.close(), 'close');
  expect(await find(serial)).toEqual({kind: 'unavailable'});
});

test('with no address nothing is asked', async () => {
  const request = jest.fn();
  expect(
    await createWarranty({http: {request}}, () => '').find(serial),
  ).toEqual({kind: 'noService'});
  expect(request).not.toHaveBeenCalled();
});
