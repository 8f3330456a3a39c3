import {portField} from '../sighting';

interface ServiceAddress {
  tls: boolean;
  /** As advertised; IPv6 keeps its brackets. */
  host: string;
  port: number;
  path: string;
}

const maxAddresses = 16;
const url = /^http(s?):\/\/(\[[^\]]*\]|[^/:@]*)(?::(\d*))?(\/[!-~]{0,200})?$/i;

/** The usable entries of an XAddrs list. */
export const readServiceAddresses = (list: string): ServiceAddress[] =>
  list.split(/\s+/, maxAddresses).flatMap(entry => {
    const [, secure, host, given, path = '/'] = url.exec(entry) ?? [];
    const port = portField(given || (secure ? 443 : 80));
    return host !== undefined && port
      ? [{tls: !!secure, host, port, path}]
      : [];
  });

/**
 * The entry to take port and path from. Its host is not to be trusted: lists
 * start with link-local, stale or loopback addresses.
 */
export const bestServiceAddress = (
  addresses: ServiceAddress[],
  sender: string,
): ServiceAddress | undefined => {
  const rank = ({tls, host}: ServiceAddress) =>
    (tls ? 3 : 0) + (host === sender ? 0 : host.startsWith('[') ? 2 : 1);
  return [...addresses].sort((a, b) => rank(a) - rank(b))[0];
};
