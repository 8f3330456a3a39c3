import fc from 'fast-check';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {nodeHttp} from '../../desktop/node/http';
import {systemClock} from '../../platform/clock';
import {demoLogin, makeDevice} from '../../stand-ins/site/makeDevice';
import {onvifService} from '../../stand-ins/site/onvifService';
import {createSite} from '../../stand-ins/site/site';
import {readXml, textOf} from '../xml';
import {askOpenly} from './askOpenly';
import {digestAuthorization, readChallenge} from './httpDigest';
import {readDetails} from './readDetails';
import {usernameToken} from './usernameToken';

const example = {username: 'admin', password: 'example-pass'};
const wrong = {username: 'admin', password: 'not-this-one'};
const path = '/onvif/device_service';
const never = new AbortController().signal;

describe('credentials', () => {
  test('a UsernameToken gives the known digest, and keeps the name as text', () => {
    const token = readXml(
      usernameToken(
        {...example, username: 'a<b>&"'},
        Uint8Array.from({length: 16}, (_, index) => index),
        new Date('2024-01-02T03:04:05.678Z'),
      ),
    );
    expect(textOf(token, 'Password')).toBe('Wap9a3RXlQoQk/RhfshQSby71ek=');
    expect(textOf(token, 'Created')).toBe('2024-01-02T03:04:05Z');
    expect(textOf(token, 'Username')).toBe('a<b>&"');
  });

  const md5 = '361dfacea5a06a680af1cb23c7a0126e';
  const sha256 =
    '5914a12c2a5fd3a2c40dfa62eaeaf127ca43a49c899fa64caeaf58cec0806e7d';
  const offer = 'realm="IP Camera", nonce="abc123", qop="auth"';
  test.each([
    [`Digest ${offer}`, md5],
    [`Digest ${offer}, algorithm=SHA-256, Digest ${offer}`, sha256],
    [`Basic realm="Digest, x", digest ${offer},algorithm="md5"`, md5],
    [`Digest ${offer}, algorithm=SHA-512-256, Digest ${offer}`, md5],
    ['Digest qop="auth-int, auth", nonce=abc123, Realm="IP\\ Camera"', md5],
  ])('HTTP Digest answers %s', (header, response) => {
    expect(
      digestAuthorization(readChallenge(header), example, path, '0a4f113b'),
    ).toContain(`response="${response}"`);
  });

  test('no challenge or user name breaks out of the header', () => {
    const anything = fc.string({unit: 'binary'});
    fc.assert(
      fc.property(
        fc.oneof(anything, fc.string()),
        anything,
        (realm, username) => {
          const challenge = readChallenge(`Digest nonce="n", realm="${realm}"`);
          const header = challenge
            ? digestAuthorization(challenge, {...example, username}, path, 'c')
            : '';
          expect(header).toMatch(/^[ -~]*$/);
        },
      ),
      {seed: 1},
    );
  });
});

describe('over real HTTP on loopback', () => {
  const servers = [];
  afterEach(() => servers.splice(0).forEach(server => server.close()));

  const serve = async listener => {
    const requests = [];
    const server = createServer(async (incoming, outgoing) => {
      const {url, method, headers} = incoming;
      const request = {url, method, headers, body: await text(incoming)};
      requests.push(request);
      const response = listener(request);
      outgoing.writeHead(response.status, response.headers).end(response.text);
    }).listen(0, '127.0.0.1');
    servers.push(server);
    await once(server, 'listening');
    const site = createSite({devices: []});
    return {
      site,
      requests,
      logins: () =>
        requests.filter(
          ({headers, body}) =>
            headers.authorization || body.includes('Security'),
        ),
      platform: {http: nodeHttp, wifi: site.wifi, clock: systemClock},
      row: {
        key: 'row',
        ip: '127.0.0.1',
        onvifPort: server.address().port,
        onvifPath: path,
        protocols: ['onvif'],
        firstSeenMs: 0,
      },
    };
  };

  const camera = (onvifAuth, changes = {}) =>
    makeDevice('axis', '127.0.0.1', {onvifAuth, httpPort: 8080, ...changes});
  const detailsOf = ({maker, model, serial, firmware, mac, httpPort}) => ({
    maker,
    model,
    serial,
    firmware,
    mac,
    httpPort,
  });
  const schemes = [
    ['token', {}],
    ['token', {clockOffsetMs: -Date.now() + 86400000}],
    ['digest', {algorithm: 'MD5'}],
    ['digest', {algorithm: 'SHA-256'}],
  ];

  test.each(schemes)('signs in by %s %j', async (auth, habits) => {
    const login = {username: 'admin', password: ' şifre<&"пароль '};
    const unit = camera(auth, {login});
    const {platform, row, requests, site} = await serve(
      onvifService(unit, habits),
    );
    expect(await readDetails(platform, row, login)).toEqual({
      outcome: 'read',
      details: detailsOf(unit),
      loginWorked: true,
    });
    expect(JSON.stringify(requests)).not.toContain('пароль');
    expect(
      requests.filter(
        ({headers, body}) => headers.authorization && body.includes('Security'),
      ),
    ).toEqual([]);
    expect(site.inUse().wifiHolds).toBe(0);
  });

  test.each(schemes)(
    'sends a wrong password once by %s %j',
    async (auth, habits) => {
      const {platform, row, logins} = await serve(
        onvifService(camera(auth), habits),
      );
      expect(await readDetails(platform, row, wrong)).toEqual({
        outcome: 'refused',
      });
      expect(logins()).toHaveLength(1);
    },
  );

  test('sends it once also where only the later questions need a login', async () => {
    const [open, shut] = [
      onvifService(camera('none')),
      onvifService(camera('token')),
    ];
    const {platform, row, logins} = await serve(request =>
      (request.body.includes('GetNetwork') ? shut : open)(request),
    );
    expect(await readDetails(platform, row, wrong)).toEqual({
      outcome: 'refused',
    });
    expect(logins()).toHaveLength(1);
  });

  test('dates the token by the HTTP date where even the time needs a login', async () => {
    const clockOffsetMs = 7200000;
    const service = onvifService(camera('token'), {clockOffsetMs});
    const date = new Date(Date.now() + clockOffsetMs).toUTCString();
    const {platform, row} = await serve(request =>
      request.body.includes('GetSystemDateAndTime')
        ? {status: 401, headers: {date}}
        : service(request),
    );
    expect((await readDetails(platform, row, demoLogin)).outcome).toBe('read');
  });

  test('never answers a Basic challenge', async () => {
    const {platform, row, requests} = await serve(() => ({
      status: 401,
      headers: {'www-authenticate': 'Basic realm="camera"'},
    }));
    expect(await readDetails(platform, row, demoLogin)).toEqual({
      outcome: 'refused',
    });
    expect(requests.filter(({headers}) => headers.authorization)).toEqual([]);
  });

  test('sends no login to a device that asks for none', async () => {
    const unit = camera('none');
    const {platform, row, logins} = await serve(onvifService(unit));
    expect(await askOpenly(platform, row, never)).toEqual(detailsOf(unit));
    expect(await readDetails(platform, row, wrong)).toMatchObject({
      outcome: 'read',
      loginWorked: false,
    });
    expect(logins()).toEqual([]);
  });

  test('asks a locked device once during a scan, with no login', async () => {
    const {platform, row, requests, logins} = await serve(
      onvifService(camera('digest')),
    );
    expect(await askOpenly(platform, row, never)).toBeUndefined();
    expect(requests).toHaveLength(1);
    expect(logins()).toEqual([]);
  });

  test('follows no redirect, and no path leads to another server', async () => {
    const other = await serve(onvifService(camera('token')));
    const elsewhere = `127.0.0.1:${other.row.onvifPort}`;
    const {platform, row, logins, requests} = await serve(() => ({
      status: 307,
      headers: {location: `http://${elsewhere}${path}`},
    }));
    for (const onvifPath of [
      path,
      `@${elsewhere}/`,
      `//${elsewhere}/`,
      `/\\@${elsewhere}`,
      '/a\r\nHost: b',
    ]) {
      expect(
        await readDetails(platform, {...row, onvifPath}, demoLogin),
      ).toEqual({outcome: 'notUnderstood'});
    }
    expect(requests).toHaveLength(10);
    expect(logins()).toEqual([]);
    expect(other.requests).toEqual([]);
  });

  test('sends nothing to a duplicate IP, or when off Wi-Fi', async () => {
    const {platform, row, requests, site} = await serve(
      onvifService(camera('none')),
    );
    const contested = {...row, duplicateIp: 'probable'};
    expect(await askOpenly(platform, contested, never)).toBeUndefined();
    expect(await readDetails(platform, contested, demoLogin)).toEqual({
      outcome: 'duplicateIp',
    });
    site.change({network: undefined});
    expect(await readDetails(platform, row, demoLogin)).toEqual({
      outcome: 'notOnWifi',
    });
    expect(requests).toEqual([]);
  });

  test('keeps nothing from another device that has taken the address', async () => {
    const {platform, row} = await serve(onvifService(camera('token')));
    const listed = {...row, mac: '44:19:b6:00:00:01'};
    expect(await readDetails(platform, listed, demoLogin)).toEqual({
      outcome: 'otherDevice',
    });
  });

  test('reads what it can from a device without the network calls', async () => {
    const unit = camera('token');
    const service = onvifService(unit);
    const {platform, row} = await serve(request =>
      request.body.includes('GetNetwork')
        ? {status: 500, text: '<html>'}
        : service(request),
    );
    expect((await readDetails(platform, row, demoLogin)).details).toEqual({
      ...detailsOf(unit),
      mac: undefined,
      httpPort: undefined,
    });
  });

  test('an independent client signs in to the stand-in, so the two ends do not merely agree', async () => {
    const {Cam} = require('onvif');
    const unit = camera('token');
    const {row} = await serve(onvifService(unit));
    const client = new Cam({
      hostname: row.ip,
      port: row.onvifPort,
      ...demoLogin,
      autoconnect: false,
    });
    await new Promise(resolve => client.getSystemDateAndTime(resolve));
    const information = await new Promise((resolve, reject) =>
      client.getDeviceInformation((error, answer) =>
        error ? reject(error) : resolve(answer),
      ),
    );
    expect(information.serialNumber).toBe(unit.serial);
  });
});

test('a reply with any part cut out is survived', async () => {
  const service = onvifService(makeDevice('xiongmai', '192.168.1.9'));
  const row = {
    key: 'row',
    ip: '192.168.1.9',
    onvifPort: 8899,
    protocols: ['onvif'],
  };
  await fc.assert(
    fc.asyncProperty(
      fc.nat(900),
      fc.nat(60),
      fc.string(),
      async (at, length, junk) => {
        const request = async sent => {
          const reply = service(sent);
          return {
            ...reply,
            text:
              reply.text.slice(0, at) + junk + reply.text.slice(at + length),
          };
        };
        const platform = {
          http: {request},
          wifi: createSite({devices: []}).wifi,
          clock: systemClock,
        };
        const {outcome} = await readDetails(platform, row, demoLogin);
        expect(['read', 'notUnderstood']).toContain(outcome);
      },
    ),
    {seed: 2},
  );
});
