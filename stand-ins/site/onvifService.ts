import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {toHex} from '@exodus/bytes/hex.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';
import {md5, sha1} from '@noble/hashes/legacy.js';
import {sha256} from '@noble/hashes/sha2.js';
import {concatBytes} from '@noble/hashes/utils.js';
import {escapeXml, findOne, readXml, textOf} from '../../devices/xml';
import type {XmlElement} from '../../devices/xml';
import type {HttpResponse} from '../../platform/http';
import type {HttpListener} from './listeners';
import type {StandInDevice} from './standInDevice';

interface Habits {
  /** Few cameras have the right time, so by default this one is hours out. */
  clockOffsetMs?: number;
  algorithm?: 'MD5' | 'SHA-256';
}

const realm = 'IP Camera';
const clockToleranceMs = 5000;
const failuresBeforeLockOut = 5;

const soap = (status: number, body: string): HttpResponse => ({
  status,
  headers: {'content-type': 'application/soap+xml; charset=utf-8'},
  text:
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
    '<env:Envelope xmlns:env="http://www.w3.org/2003/05/soap-envelope" ' +
    'xmlns:tds="http://www.onvif.org/ver10/device/wsdl" ' +
    'xmlns:tt="http://www.onvif.org/ver10/schema" ' +
    `xmlns:ter="http://www.onvif.org/ver10/error"><env:Body>${body}</env:Body></env:Envelope>`,
});

const fault = (subcode: string) =>
  soap(
    400,
    '<env:Fault><env:Code><env:Value>env:Sender</env:Value>' +
      `<env:Subcode><env:Value>ter:${subcode}</env:Value></env:Subcode></env:Code></env:Fault>`,
  );

const elements = (prefix: string, values: Record<string, string | number>) =>
  Object.entries(values)
    .map(
      ([name, value]) =>
        `<${prefix}:${name}>${escapeXml(String(value))}</${prefix}:${name}>`,
    )
    .join('');

const answers: Record<string, (device: StandInDevice, now: Date) => string> = {
  GetSystemDateAndTime: (_device, now) =>
    '<tds:SystemDateAndTime><tt:DateTimeType>Manual</tt:DateTimeType><tt:UTCDateTime>' +
    `<tt:Time>${elements('tt', {Hour: now.getUTCHours(), Minute: now.getUTCMinutes(), Second: now.getUTCSeconds()})}</tt:Time>` +
    `<tt:Date>${elements('tt', {Year: now.getUTCFullYear(), Month: now.getUTCMonth() + 1, Day: now.getUTCDate()})}</tt:Date>` +
    '</tt:UTCDateTime></tds:SystemDateAndTime>',
  GetDeviceInformation: ({maker, model, firmware, serial}) =>
    elements('tds', {
      Manufacturer: maker,
      Model: model,
      FirmwareVersion: firmware,
      SerialNumber: serial,
      HardwareId: '1.0',
    }),
  GetNetworkInterfaces: ({mac, ip}) =>
    '<tds:NetworkInterfaces token="eth0"><tt:Enabled>true</tt:Enabled>' +
    `<tt:Info>${elements('tt', {Name: 'eth0', HwAddress: mac.toUpperCase()})}</tt:Info>` +
    `<tt:IPv4><tt:Config><tt:Manual>${elements('tt', {Address: ip})}</tt:Manual></tt:Config></tt:IPv4>` +
    '</tds:NetworkInterfaces>',
  GetNetworkProtocols: ({httpPort}) =>
    Object.entries({RTSP: 554, HTTP: httpPort})
      .map(
        ([Name, Port]) =>
          `<tds:NetworkProtocols>${elements('tt', {Name, Enabled: 'true', Port})}</tds:NetworkProtocols>`,
      )
      .join(''),
};

/** A camera's ONVIF device service. A nonce works once, and failures lock it. */
export const onvifService = (
  device: StandInDevice,
  {clockOffsetMs = -3 * 3600000, algorithm = 'MD5'}: Habits = {},
): HttpListener => {
  const now = () => new Date(Date.now() + clockOffsetMs);
  const openNonces = new Set<string>();
  const usedNonces = new Set<string>();
  let challenges = 0;
  let failures = 0;

  const tokenIsRight = (token: XmlElement) => {
    const nonce = textOf(token, 'Nonce') ?? '';
    const created = textOf(token, 'Created') ?? '';
    const fresh = !usedNonces.has(nonce);
    usedNonces.add(nonce);
    const secret = utf8fromString(created + device.login.password);
    return (
      fresh &&
      Math.abs(Date.parse(created) - now().getTime()) <= clockToleranceMs &&
      textOf(token, 'Username') === device.login.username &&
      textOf(token, 'Password') ===
        toBase64(sha1(concatBytes(fromBase64(nonce), secret)))
    );
  };

  const digestIsRight = (header: string) => {
    const field = (name: string) =>
      new RegExp(`\\b${name}="?([^",]*)`).exec(header)?.[1] ?? '';
    const hash = (text: string) =>
      toHex((algorithm === 'MD5' ? md5 : sha256)(utf8fromString(text)));
    const {username, password} = device.login;
    const [nonce, nc, cnonce, uri] = ['nonce', 'nc', 'cnonce', 'uri'].map(
      field,
    );
    return (
      openNonces.delete(nonce) &&
      field('username') === username &&
      field('response') ===
        hash(
          `${hash(`${username}:${realm}:${password}`)}:${nonce}:${nc}:${cnonce}:auth:${hash(`POST:${uri}`)}`,
        )
    );
  };

  const admits = (authorization?: string, token?: XmlElement) => {
    if (!authorization && !token) {
      return false;
    }
    const right =
      failures < failuresBeforeLockOut &&
      (device.onvifAuth === 'digest'
        ? digestIsRight(authorization ?? '')
        : !!token && tokenIsRight(token));
    failures = right ? 0 : failures + 1;
    return right;
  };

  const refusal = (): HttpResponse => {
    if (device.onvifAuth !== 'digest') {
      return fault('NotAuthorized');
    }
    const nonce = `4e6f6e6365${++challenges}`;
    openNonces.add(nonce);
    return {
      status: 401,
      headers: {
        'www-authenticate': `Digest realm="${realm}", qop="auth", nonce="${nonce}", algorithm=${algorithm}`,
      },
      text: '<html><body><h2>401 Unauthorized</h2></body></html>',
    };
  };

  return ({body = '', headers}) => {
    const request = readXml(body);
    const question = findOne(request, 'Body')?.children[0]?.name ?? '';
    if (!Object.keys(answers).includes(question)) {
      return fault('ActionNotSupported');
    }
    const allowed =
      question === 'GetSystemDateAndTime' ||
      device.onvifAuth === 'none' ||
      admits(headers?.authorization, findOne(request, 'UsernameToken'));
    return allowed
      ? soap(
          200,
          `<tds:${question}Response>${answers[question](device, now())}</tds:${question}Response>`,
        )
      : refusal();
  };
};
