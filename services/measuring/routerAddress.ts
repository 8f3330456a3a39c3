/** Asks the gateway, and no other host, for its WAN address. */
import {utf8fromString, utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {findAll, findOne, readXml, textOf} from '../../devices/xml';
import {numberToIp, parseIp} from '../../domain/ipv4';
import {sleep} from '../../platform/clock';
import {faultOf} from '../../platform/networkError';
import type {Platform} from '../../platform/platform';
import {MeasuringError} from './fault';
import {withinScope} from './scope';

type RouterClient = Pick<Platform, 'udp' | 'http'>;

export interface Router {
  gateway: string;
  /** The phone's address on the router's network. */
  localAddress: string;
  signal?: AbortSignal;
}

/** What a router gives when it is offline, or will not show a private address. */
const noAddress = '0.0.0.0';
const httpTimeoutMs = 3000;

interface Question<Answer> {
  packets: {bytes: Uint8Array; address: string; port: number}[];
  /** The wait after each try. */
  waitsMs: number[];
  read(bytes: Uint8Array): Answer | undefined;
}

const askOverUdp = <Answer>(
  {udp}: RouterClient,
  {gateway, localAddress, signal: outer}: Router,
  {packets, waitsMs, read}: Question<Answer>,
) =>
  withinScope(outer, async (signal, stop) => {
    let answer: Answer | undefined;
    const socket = await udp.open({
      port: 0,
      localAddress,
      onDatagram({bytes, address}) {
        if (address === gateway && (answer ??= read(bytes))) {
          stop();
        }
      },
    });
    for (const waitMs of waitsMs) {
      if (!signal.aborted) {
        // A phone that may not send multicast can still ask the gateway directly.
        packets.forEach(({bytes, address, port}) =>
          socket.send(bytes, address, port).catch(() => {}),
        );
        await sleep(waitMs, signal);
      }
    }
    socket.close();
    return answer;
  });

const networkFailure = 3;

export const readNatPmp = (bytes: Uint8Array) => {
  if (bytes.length < 12 || bytes[0] !== 0 || bytes[1] !== 128) {
    return undefined;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const result = view.getUint16(2);
  if (result === networkFailure) {
    return noAddress;
  }
  return result === 0 ? numberToIp(view.getUint32(8)) : undefined;
};

const byNatPmp = (client: RouterClient, router: Router) =>
  askOverUdp(client, router, {
    packets: [{bytes: new Uint8Array(2), address: router.gateway, port: 5351}],
    waitsMs: [250, 500],
    read: readNatPmp,
  });

/** `url`, taken from `base` where it is relative; undefined unless on the gateway. */
export const urlOnGateway = (gateway: string, url = '', base = '') => {
  const start = url.startsWith('/')
    ? /^http:\/\/[^/]+/.exec(base)?.[0]
    : /^http:\/\/[^/]+(\/[^?]*\/)?/.exec(base)?.[0].replace(/\/?$/, '/');
  const whole = /^\w+:/.test(url) ? url : `${start}${url}`;
  const host = /^http:\/\/([\d.]+)(?::\d{1,5})?(?:\/[!-~]*)?$/.exec(whole)?.[1];
  return url && host === gateway ? whole : undefined;
};

const searchFor = (address: string) => ({
  address,
  port: 1900,
  bytes: utf8fromString(
    [
      'M-SEARCH * HTTP/1.1',
      'HOST: 239.255.255.250:1900',
      'MAN: "ssdp:discover"',
      'MX: 1',
      'ST: urn:schemas-upnp-org:device:InternetGatewayDevice:1',
      '\r\n',
    ].join('\r\n'),
  ),
});

const wanService = /^urn:schemas-upnp-org:service:WAN(IP|PPP)Connection:\d$/;
/** A router lists one for each uplink that it could have. */
const mostServices = 4;

const addressQuery = (type: string) => ({
  headers: {
    'Content-Type': 'text/xml; charset="utf-8"',
    SOAPAction: `"${type}#GetExternalIPAddress"`,
  },
  body:
    '<?xml version="1.0"?>' +
    '<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/" ' +
    's:encodingStyle="http://schemas.xmlsoap.org/soap/encoding/">' +
    `<s:Body><u:GetExternalIPAddress xmlns:u="${type}"/></s:Body></s:Envelope>`,
});

const byUpnp = async (client: RouterClient, router: Router) => {
  const {gateway, signal} = router;
  const location = await askOverUdp(client, router, {
    packets: [searchFor(gateway), searchFor('239.255.255.250')],
    waitsMs: [1000, 1200],
    read: bytes =>
      urlOnGateway(
        gateway,
        /^location: *(\S+)/im.exec(utf8toStringLoose(bytes))?.[1],
      ),
  });
  if (!location) {
    return undefined;
  }
  const fetchXml = (url: string, post?: ReturnType<typeof addressQuery>) =>
    client.http
      .request({
        url,
        method: post ? 'POST' : 'GET',
        ...post,
        timeoutMs: httpTimeoutMs,
        signal,
      })
      .then(
        ({status, text}) => (status === 200 ? readXml(text) : undefined),
        error =>
          faultOf(error) === 'cancelled' ? Promise.reject(error) : undefined,
      );

  const description = await fetchXml(location);
  const base = textOf(description, 'URLBase') ?? location;
  const services = findAll(description, 'service').flatMap(service => {
    const type = textOf(service, 'serviceType') ?? '';
    const url = urlOnGateway(gateway, textOf(service, 'controlURL'), base);
    return url && wanService.test(type) ? [{type, url}] : [];
  });
  let address: string | undefined;
  for (const {type, url} of services.slice(0, mostServices)) {
    const reply = await fetchXml(url, addressQuery(type));
    const field = findOne(reply, 'NewExternalIPAddress');
    address = field ? (parseIp(field.text) ?? noAddress) : address;
    if (address && address !== noAddress) {
      break;
    }
  }
  return address;
};

/** By NAT-PMP, then UPnP. The address may be a private or carrier-grade one. */
export const askRouter = async (client: RouterClient, router: Router) => {
  const first = await byNatPmp(client, router);
  const address =
    first && first !== noAddress
      ? first
      : ((await byUpnp(client, router)) ?? first);
  if (!address || address === noAddress) {
    throw new MeasuringError(address ? 'noPublicAddress' : 'routerSilent');
  }
  return address;
};
