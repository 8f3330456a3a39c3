import {parseArgs} from 'node:util';
import {parseAddressRange} from '../../devices/discovery/addressRange';
import type {RangeProblem} from '../../devices/discovery/addressRange';
import {scan as scanNetwork} from '../../devices/discovery/scan';
import {scanWindow} from '../../devices/discovery/types';
import type {ScanEnd, ScanNotice} from '../../devices/discovery/types';
import {protocols} from '../../domain/device';
import {foldTyped, parseDecimal} from '../../domain/typed';
import {systemClock} from '../../platform/clock';
import {nodeHttp} from '../node/http';
import {nodeTcp} from '../node/tcp';
import {nodeUdp} from '../node/udp';
import {localNetworks, nodeWifi} from '../node/wifi';
import {deviceJson, deviceTable} from './scanOutput';

const rangeProblems: Record<RangeProblem, string> = {
  notAnAddress: 'takes an address, a block such as 10.0.5.0/24, or FIRST-LAST',
  notPrivate: 'must lie within 10.0.0.0/8, 172.16.0.0/12 or 192.168.0.0/16',
  tooLarge: 'may hold at most 1,024 addresses, a /22',
};

const failures: Partial<Record<ScanEnd, string>> = {
  notOnWifi: 'this computer is on no network; join the one the equipment is on',
  wifiLost: 'the network went away during the scan',
  denied: 'the system refused to send; check the firewall and permissions',
  failed: 'no probe could be sent',
};

const noticeText = (notice: ScanNotice) => {
  switch (notice.kind) {
    case 'portBusy':
      return `another program holds the ${notice.protocol} port, so its devices on other subnets went unheard`;
    case 'protocolFailed':
      return `no ${notice.protocol} probe could be sent`;
    case 'multicastRefused':
      return 'multicast and broadcast were refused, so addresses were only asked one by one';
    case 'partlySwept':
      return `the subnet is larger than a /22, so only ${notice.range.first}-${notice.range.last} is asked one by one`;
    case 'sweepUnfinished':
      return `${notice.swept} of ${notice.total} addresses were asked one by one; a longer --window asks the rest`;
    case 'stillArriving':
      return 'new devices were still answering at the end; a longer --window may find more';
    case 'deviceLimit':
      return 'more devices answered than one scan can list';
  }
};

const readWindow = (text: string) => {
  const seconds = parseDecimal(text);
  if (seconds === undefined) {
    throw new Error(
      `--window takes seconds, from ${scanWindow.min} to ${scanWindow.max}`,
    );
  }
  if (seconds < scanWindow.min || seconds > scanWindow.max) {
    console.error(
      `Note: the window is kept within ${scanWindow.min} to ${scanWindow.max} seconds.`,
    );
  }
  return seconds;
};

const readProtocols = (text: string) =>
  (text.match(/[^,\s]+/g) ?? ['']).map(word => {
    const protocol = protocols.find(
      name => name.toUpperCase() === foldTyped(word),
    );
    if (!protocol) {
      throw new Error(
        `--protocols takes one or more of ${protocols.join(',')}`,
      );
    }
    return protocol;
  });

const readRange = (text: string) => {
  const {range, problem} = parseAddressRange(text);
  if (problem) {
    throw new Error(`--range ${rangeProblems[problem]}`);
  }
  return range;
};

export const scan = async (args: string[]) => {
  const {values} = parseArgs({
    args,
    options: {
      window: {type: 'string', default: String(scanWindow.default)},
      protocols: {type: 'string', default: protocols.join(',')},
      range: {type: 'string'},
      json: {type: 'boolean'},
    },
  });
  const {end, devices, notices, packetsSent} = await scanNetwork(
    {
      udp: nodeUdp,
      tcp: nodeTcp,
      http: nodeHttp,
      wifi: nodeWifi,
      clock: systemClock,
      system: {onBackground: () => () => {}},
    },
    {
      windowSeconds: readWindow(values.window),
      protocols: readProtocols(values.protocols),
      extraRange:
        values.range === undefined ? undefined : readRange(values.range),
      otherNetworks: (await localNetworks()).slice(1),
    },
  );
  const failure = failures[end];
  // An empty list from a scan that failed would read as "nothing there".
  if (!failure || devices.length > 0) {
    console.log(
      values.json
        ? JSON.stringify(
            {devices: devices.map(deviceJson), notices, packetsSent},
            null,
            2,
          )
        : deviceTable(devices),
    );
  }
  notices.forEach(notice => console.error(`Note: ${noticeText(notice)}.`));
  if (failure) {
    throw new Error(failure);
  }
};
