import {utf8fromString} from '@exodus/bytes/utf8.js';
import {v4 as uuid} from 'uuid';
import type {Probe} from '../wireProtocol';

const soap = 'http://www.w3.org/2003/05/soap-envelope';
const addressing = 'http://schemas.xmlsoap.org/ws/2004/08/addressing';
const discovery = 'http://schemas.xmlsoap.org/ws/2005/04/discovery';
const network = 'http://www.onvif.org/ver10/network/wsdl';
const device = 'http://www.onvif.org/ver10/device/wsdl';

// Some cameras match the prefix as text, or need both declarations on Types.
// Several types in one probe would all have to match, so each has its own.
const types = (prefix: string, namespace: string, type: string) =>
  `<d:Types xmlns:d="${discovery}" xmlns:${prefix}="${namespace}">${prefix}:${type}</d:Types>`;

const probe = (idScheme: string, body: string): Probe => ({
  bytes: () =>
    utf8fromString(
      '<?xml version="1.0" encoding="UTF-8"?>' +
        `<s:Envelope xmlns:s="${soap}" xmlns:a="${addressing}"><s:Header>` +
        `<a:Action s:mustUnderstand="1">${discovery}/Probe</a:Action>` +
        `<a:MessageID>${idScheme}${uuid()}</a:MessageID>` +
        `<a:ReplyTo><a:Address>${addressing}/role/anonymous</a:Address></a:ReplyTo>` +
        '<a:To s:mustUnderstand="1">urn:schemas-xmlsoap-org:ws:2005:04:discovery</a:To>' +
        `</s:Header><s:Body><Probe xmlns="${discovery}">${body}</Probe></s:Body></s:Envelope>`,
    ),
});

const transmitter = 'NetworkVideoTransmitter';

export const typed = [
  // TP-Link answers only to the `dp0` prefix.
  probe('uuid:', types('dp0', network, transmitter)),
  // The one type that the standard requires; some recorders have no other.
  probe('uuid:', types('dp0', device, 'Device')),
  // The prefix and id scheme that most other clients use.
  probe('urn:uuid:', types('dn', network, transmitter)),
];

/** For devices with odd or missing types. Many others fault on it. */
export const untyped = probe('uuid:', '');
