/** Where Dahua's firmware keeps its network settings. */
import {
  addressField,
  flagField,
  macField,
  objectField,
  portField,
} from '../discovery/sighting';
import {dahuaFraming, dahuaSession} from './dahuaSession';
import type {Dialect, Session} from './dialect';
import {asTable} from './frames';
import type {Table} from './frames';
import {ifThere, Stop} from './stop';

/**
 * Likeliest first: a recorder has several ports, a bond shares the MAC of one,
 * and a Wi-Fi camera may announce the MAC of its cable socket.
 */
const interfacesIn = (network: Table, chosen: Parameters<Session['read']>[0]) =>
  Object.entries(network)
    .flatMap(([name, value]) => {
      const table = objectField(value);
      if (!table || !('IPAddress' in table)) {
        return [];
      }
      const mac = macField(table.PhysicalAddress);
      const fit =
        4 * Number(addressField(table.IPAddress) === chosen.ip) +
        2 * Number(mac !== undefined && mac === chosen.mac) +
        Number(name === network.DefaultInterface);
      return [{name, table, mac, fit}];
    })
    .sort((a, b) => b.fit - a.fit);

export const dahua: Dialect = {
  usualPort: 37777,
  framing: dahuaFraming,
  writes: [['httpPort'], ['tcpPort'], ['ip', 'mask', 'gateway', 'dhcp']],

  async logIn(link, login) {
    const call = await dahuaSession(link, login);
    const get = async (name: string) =>
      asTable(
        asTable((await call('configManager.getConfig', {name})).params).table,
      );
    const set = async (name: string, table: Table) => {
      const answer = await call('configManager.setConfig', {
        name,
        table,
        options: [],
      });
      const options = objectField(answer.params)?.options ?? answer.options;
      return {
        restartNeeded: Array.isArray(options) && options.includes('NeedReboot'),
      };
    };

    return {
      async read(chosen) {
        const network = await get('Network');
        const web = await ifThere(get('Web'));
        const dvrip = await ifThere(get('DVRIP'));
        const interfaces = interfacesIn(network, chosen);
        if (interfaces.length === 0) {
          throw new Stop('unsupported');
        }
        const {name, table} = interfaces[0];
        return {
          macs: interfaces.flatMap(({mac}) => mac ?? []),
          settings: {
            ip: addressField(table.IPAddress),
            mask: addressField(table.SubnetMask),
            gateway: addressField(table.DefaultGateway),
            dhcp: flagField(table.DhcpEnable),
            httpPort: portField(web?.Port),
            tcpPort: portField(dvrip?.TCPPort),
          },
          write(setting, {ip, mask, gateway, dhcp, httpPort, tcpPort}) {
            if (setting === 'httpPort') {
              return set('Web', {...web, Port: httpPort});
            }
            if (setting === 'tcpPort') {
              return set('DVRIP', {...dvrip, TCPPort: tcpPort});
            }
            return set('Network', {
              ...network,
              [name]: {
                ...table,
                IPAddress: ip,
                SubnetMask: mask,
                DefaultGateway: gateway,
                DhcpEnable: dhcp,
              },
            });
          },
        };
      },
    };
  },
};
