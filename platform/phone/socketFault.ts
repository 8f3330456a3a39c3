import {NetworkError, type NetworkFault} from '../networkError';

const apple = (domain: string, ...codes: number[]) =>
  `${domain} (${codes.join('|')}):`;

// Android's messages and the C library's are never translated. iOS's own are, so
// our patches put the error's domain and code before them.
const signs: [NetworkFault, string[]][] = [
  [
    'refused',
    [
      'ECONNREFUSED|Connection refused',
      apple('NSPOSIXErrorDomain', 61),
      apple('NSURLErrorDomain', -1004),
    ],
  ],
  [
    'unreachable',
    [
      'E(HOST|NET)(UNREACH|DOWN)|ENONET|NoRouteToHost',
      'No route to host|unreachable|(Host|Network) is down',
      apple('NSPOSIXErrorDomain', 50, 51, 64, 65),
      apple('NSURLErrorDomain', -1009, -1020),
    ],
  ],
  [
    'unknownHost',
    [
      'Unable to resolve host',
      'kCFStreamErrorDomainNetDB',
      apple('NSURLErrorDomain', -1003, -1006),
    ],
  ],
  [
    'denied',
    [
      'EACCES|EPERM|Permission denied|not permitted',
      apple('NSPOSIXErrorDomain', 1, 13),
      apple('NSURLErrorDomain', -1022),
    ],
  ],
  ['addressInUse', ['EADDRINUSE|Address already in use']],
  [
    'timeout',
    [
      'ETIMEDOUT|timed out|after \\d+ms$',
      apple('NSPOSIXErrorDomain', 60),
      apple('GCDAsyncSocketErrorDomain', 3),
      apple('NSURLErrorDomain', -1001),
    ],
  ],
];

/** The socket and HTTP libraries report a failure as text, with no code. */
export const socketFault = (text: string) =>
  new NetworkError(
    signs.find(([, marks]) => new RegExp(marks.join('|')).test(text))?.[0] ??
      'other',
    text,
  );
