import type {Device} from '../../domain/device';
import {ipToNumber} from '../../domain/ipv4';
import type {Http} from '../../platform/http';
import {findOne, readXml} from '../xml';
import type {XmlElement} from '../xml';

export type Question =
  | 'GetSystemDateAndTime'
  | 'GetDeviceInformation'
  | 'GetNetworkInterfaces'
  | 'GetNetworkProtocols';

/** One kind or the other, never both. */
export type LoginProof = {authorization: string} | {security: string};

export interface Reply {
  /** The response element, if the device answered the question. */
  answer?: XmlElement;
  wantsLogin: boolean;
  headers: Record<string, string>;
}

export interface DeviceService {
  path: string;
  /** Rejects with a NetworkError. */
  ask(question: Question, credentials?: LoginProof): Promise<Reply>;
}

const wsdl = 'http://www.onvif.org/ver10/device/wsdl';
const standardPath = '/onvif/device_service';
/** A device supplies its path, which must stay a path in any URL parser. */
const plainPath = /^\/[\w.~%/?=&+,;:-]*$/;
const loginFault =
  /not ?authori[sz]ed|unauthori[sz]ed|authenticat|authority failure|security ?token|InvalidSecurity/i;

const envelope = (question: Question, security?: string) =>
  '<?xml version="1.0" encoding="UTF-8"?>' +
  '<s:Envelope xmlns:s="http://www.w3.org/2003/05/soap-envelope">' +
  (security ? `<s:Header>${security}</s:Header>` : '') +
  `<s:Body><${question} xmlns="${wsdl}"/></s:Body></s:Envelope>`;

const allText = ({text, children}: XmlElement): string =>
  [text, ...children.map(allText)].join(' ');

/**
 * The ONVIF service at the address that the device answered from, whatever host
 * it advertised. None on a duplicate IP, where either device could answer.
 */
export const deviceService = (
  http: Http,
  {ip, onvifPort, onvifPath = '', onvifTls, duplicateIp}: Device,
  limits: {timeoutMs: number; signal?: AbortSignal},
): DeviceService | undefined => {
  if (duplicateIp || !onvifPort || !ipToNumber(ip)) {
    return undefined;
  }
  const path = plainPath.test(onvifPath) ? onvifPath : standardPath;
  return {
    path,
    async ask(question, credentials) {
      const {security, ...authorization} = {
        security: undefined,
        ...credentials,
      };
      const {status, headers, text} = await http.request({
        ...limits,
        url: `${onvifTls ? 'https' : 'http'}://${ip}:${onvifPort}${path}`,
        method: 'POST',
        headers: {
          'content-type': `application/soap+xml; charset=utf-8; action="${wsdl}/${question}"`,
          ...authorization,
        },
        body: envelope(question, security),
      });
      const root = readXml(text);
      const fault = findOne(root, 'Fault');
      return {
        answer:
          status === 200 ? findOne(root, `${question}Response`) : undefined,
        wantsLogin:
          status === 401 ||
          status === 403 ||
          (!!fault && loginFault.test(allText(fault))),
        headers,
      };
    },
  };
};
