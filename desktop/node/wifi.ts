import {readFile} from 'node:fs/promises';
import {networkInterfaces} from 'node:os';
import {numberToIp} from '../../domain/ipv4';
import type {LocalNetwork, Wifi} from '../../platform/wifi';

const watchMs = 500;

/** Each interface's default gateway. Only Linux publishes this as a file. */
const gateways = async () => {
  const table = await readFile('/proc/net/route', 'utf8').catch(() => '');
  return new Map(
    [...table.matchAll(/^(\S+)\t0{8}\t(?!0{8})(\w{8})/gm)].map(
      ([, name, hex]) => [
        name,
        numberToIp(Buffer.from(hex, 'hex').readUInt32LE()),
      ],
    ),
  );
};

/** Loopback and VPN tunnels have no MAC, and no cameras on their own link. */
const lanAddresses = () =>
  Object.entries(networkInterfaces()).flatMap(([name, addresses = []]) =>
    addresses
      .filter(
        ({family, internal, mac}) =>
          family === 'IPv4' && !internal && mac !== '00:00:00:00:00:00',
      )
      .map(({address, netmask}) => ({name, address, mask: netmask})),
  );

/** Every network that this computer is on, those with a gateway first. */
export const localNetworks = async (): Promise<LocalNetwork[]> => {
  const gatewayOf = await gateways();
  return lanAddresses()
    .map(({name, ...network}) => ({...network, gateway: gatewayOf.get(name)}))
    .sort((a, b) => Number(!a.gateway) - Number(!b.gateway));
};

export const nodeWifi: Wifi = {
  localNetwork: async () => (await localNetworks())[0],
  internetRoute: async () => ((await gateways()).size > 0 ? 'other' : 'none'),
  radio: async () => ({}),
  // A computer routes by subnet, so there is nothing to pin.
  hold: async () => () => {},
  onChange(listener) {
    let last = JSON.stringify(lanAddresses());
    const timer = setInterval(() => {
      const before = last;
      last = JSON.stringify(lanAddresses());
      if (last !== before) {
        listener();
      }
    }, watchMs);
    return () => clearInterval(timer);
  },
};
