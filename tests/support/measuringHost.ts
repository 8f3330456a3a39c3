import {nodeHttp} from '../../desktop/node/http';
import {nodeTcp} from '../../desktop/node/tcp';
import {nodeTransfer} from '../../desktop/node/transfer';
import {nodeUdp} from '../../desktop/node/udp';
import {systemClock} from '../../platform/clock';
import type {Wifi} from '../../platform/wifi';
import {createSite} from '../../stand-ins/site/site';

/** Real sockets. The stand-in Wi-Fi keeps a test from learning of the computer's own network. */
export const measuringHost = (wifi: Wifi = createSite().wifi) => ({
  tcp: nodeTcp,
  udp: nodeUdp,
  http: nodeHttp,
  transfer: nodeTransfer,
  clock: systemClock,
  system: {os: 'android' as const},
  wifi,
});
