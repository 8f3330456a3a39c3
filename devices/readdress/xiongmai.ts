/** Where Xiongmai's firmware keeps its network settings. */
import {
  flagField,
  macField,
  objectField,
  portField,
  textField,
} from '../discovery/sighting';
import type {Dialect} from './dialect';
import {asTable} from './frames';
import {ifThere, Stop} from './stop';
import {xiongmaiFraming, xiongmaiSession} from './xiongmaiSession';

const commonTable = 'NetWork.NetCommon';
const dhcpTable = 'NetWork.NetDHCP';

/** Addresses are hex with the bytes reversed: 192.168.1.10 is 0x0A01A8C0. */
export const toReversedHex = (ip: string) =>
  `0x${ip
    .split('.')
    .reverse()
    .map(octet => Number(octet).toString(16).padStart(2, '0').toUpperCase())
    .join('')}`;

export const fromReversedHex = (value: unknown) =>
  /^0x(?!0{8})([\da-f]{8})$/i
    .exec(textField(value) ?? '')?.[1]
    .match(/../g)
    ?.reverse()
    .map(pair => parseInt(pair, 16))
    .join('.');

export const xiongmai: Dialect = {
  usualPort: 34567,
  framing: xiongmaiFraming,
  // With DHCP still on, the next lease would replace the address.
  writes: [['httpPort'], ['tcpPort'], ['dhcp'], ['ip', 'mask', 'gateway']],

  async logIn(link, login) {
    const {get, set} = await xiongmaiSession(link, login);
    return {
      async read() {
        const common = asTable(await get(commonTable));
        const leases = await ifThere(get(dhcpTable));
        const interfaces: unknown[] = Array.isArray(leases) ? leases : [];
        // The common table is the cable socket's. Wi-Fi keeps its own DHCP switch.
        const wired = objectField(
          interfaces.find(entry => objectField(entry)?.Interface === 'eth0'),
        );
        const mac = macField(common.MAC);
        const ip = fromReversedHex(common.HostIP);
        if (!ip) {
          throw new Stop('unsupported');
        }
        return {
          macs: mac ? [mac] : [],
          settings: {
            ip,
            mask: fromReversedHex(common.Submask),
            gateway: fromReversedHex(common.GateWay),
            dhcp: flagField(wired?.Enable),
            httpPort: portField(common.HttpPort),
            tcpPort: portField(common.TCPPort),
          },
          write(setting, changes) {
            if (setting === 'dhcp') {
              return set(
                dhcpTable,
                interfaces.map(entry =>
                  entry === wired ? {...wired, Enable: changes.dhcp} : entry,
                ),
              );
            }
            return set(commonTable, {
              ...common,
              ...(changes.httpPort && {HttpPort: changes.httpPort}),
              ...(changes.tcpPort && {TCPPort: changes.tcpPort}),
              ...(changes.ip && {HostIP: toReversedHex(changes.ip)}),
              ...(changes.mask && {Submask: toReversedHex(changes.mask)}),
              ...(changes.gateway && {GateWay: toReversedHex(changes.gateway)}),
            });
          },
        };
      },
    };
  },
};
