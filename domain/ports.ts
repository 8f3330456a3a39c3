import {ipToNumber, parseIp} from './ipv4';
import {cleanTyped, compactTyped} from './typed';

export const maxPorts = 100;

/** TCP only: a handshake cannot test a UDP port. */
export const portPresets = {
  common: [80, 443, 554, 8000, 8080, 8443],
  Hikvision: [80, 443, 554, 8000],
  Dahua: [80, 443, 554, 37777],
  Xiongmai: [80, 554, 8899, 34567],
  Uniview: [80, 443, 554],
  Reolink: [80, 443, 554, 1935, 8000, 9000],
};

type PortsProblem = 'empty' | 'notPort' | 'backwards' | 'tooMany';

type TypedPorts =
  | {ports: number[]; problem?: undefined}
  | {problem: PortsProblem; part: string};

const isPort = (port: number) => port >= 1 && port <= 65535;

/** `80, 554, 8000-8010` as distinct ports, in the order typed. */
export const parsePorts = (text: string): TypedPorts => {
  const parts = cleanTyped(text)
    .replace(/\s+/g, ' ')
    .replace(/ ?- ?/g, '-')
    .split(/[ ,;\u061b]/)
    .filter(Boolean);
  const ports = new Set<number>();
  for (const part of parts) {
    const [, from, to = from] = /^(\d+)(?:-(\d+))?$/.exec(part) ?? [];
    const [first, last] = [Number(from), Number(to)];
    if (!isPort(first) || !isPort(last)) {
      return {problem: 'notPort', part};
    }
    if (first > last) {
      return {problem: 'backwards', part};
    }
    for (let port = first; port <= last; port++) {
      if (ports.add(port).size > maxPorts) {
        return {problem: 'tooMany', part};
      }
    }
  }
  return ports.size > 0 ? {ports: [...ports]} : {problem: 'empty', part: ''};
};

const label = /^[a-z\d_]([\w-]{0,61}[a-z\d_])?$/;

const hostOf = (text: string) => {
  const ip = parseIp(text);
  if (ip) {
    // One host only: not "this network", multicast or broadcast.
    const first = (ipToNumber(ip) ?? 0) >>> 24;
    return first > 0 && first < 224 ? ip : undefined;
  }
  const labels = text.split('.');
  // A resolver would read `192.168.1` or `0x7f` as some other address.
  const numeric = /^(\d+|0x[\da-f]*)$/.test(labels[labels.length - 1]);
  return text.length <= 253 && !numeric && labels.every(one => label.test(one))
    ? text
    : undefined;
};

/** `user:password@`, where the password may hold what would end a URL's host. */
const login = /^[^/?#:@]*:(?!\d+\/).*?@(?=[\w.-]+(?::\d+)?(?:\/|$))/;

/** The host and port of a name, an IPv4 address or a pasted URL. A login is dropped. */
export const parseTarget = (
  text: string,
): {host: string; port?: number} | undefined => {
  const [authority] = compactTyped(text)
    .replace(/[İı]/g, 'i')
    .toLowerCase()
    .replace(/^[a-z]+:\/\//, '')
    .replace(login, '')
    .split(/[/?#]/);
  const [, name = '', digits] =
    /^([^:]+?)\.?(?::(\d+))?$/.exec(
      authority.slice(authority.lastIndexOf('@') + 1),
    ) ?? [];
  const host = hostOf(name);
  const port = digits === undefined ? undefined : Number(digits);
  return host && (port === undefined || isPort(port))
    ? {host, port}
    : undefined;
};
