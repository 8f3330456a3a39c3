/** What a device's network settings may be changed to. */
import type {LocalNetwork} from '../platform/wifi';
import type {Device} from './device';
import {
  broadcastAddress,
  ipToNumber,
  networkAddress,
  prefixLength,
  sameSubnet,
} from './ipv4';

export const settingNames = [
  'ip',
  'mask',
  'gateway',
  'dhcp',
  'httpPort',
  'tcpPort',
] as const;
export type SettingName = (typeof settingNames)[number];

/** What is missing is unknown. */
export type NetworkSettings = Partial<Pick<Device, SettingName>>;

/** A port that is missing stays as the device has it. */
export interface WantedSettings extends NetworkSettings {
  ip: string;
  mask: string;
  gateway: string;
  dhcp: false;
}

/** The known settings of a device or a reading, and nothing else. */
export const knownSettings = (source: NetworkSettings = {}): NetworkSettings =>
  Object.fromEntries(
    settingNames
      .filter(name => source[name] !== undefined)
      .map(name => [name, source[name]]),
  );

/** A port left as the scan gave it is not written: the device may know better. */
export const wantedSettings = (
  device: Device,
  {ip, mask, gateway, httpPort, tcpPort}: Omit<WantedSettings, 'dhcp'>,
): WantedSettings => ({
  ip,
  mask,
  gateway,
  dhcp: false,
  httpPort: httpPort === device.httpPort ? undefined : httpPort,
  tcpPort: tcpPort === device.tcpPort ? undefined : tcpPort,
});

/** Whether the phone and a device can talk without a router, in both directions. */
export const isOnPhoneSubnet = (
  {ip, mask}: {ip: string; mask?: string},
  phone: LocalNetwork,
) =>
  sameSubnet(ip, phone.address, phone.mask) &&
  sameSubnet(ip, phone.address, mask ?? phone.mask);

type SettingProblem =
  | 'brokenMask'
  | 'maskSize'
  | 'reserved'
  | 'network'
  | 'broadcast'
  | 'gateway'
  | 'phone'
  | 'taken'
  | 'outsideSubnet'
  | 'portInUse';

export interface Surroundings {
  device: Device;
  /** The other rows of the scan. */
  others: readonly Device[];
  phone?: LocalNetwork;
}

const maskProblem = (mask: string): SettingProblem | undefined => {
  const length = prefixLength(mask);
  if (length === undefined) {
    return 'brokenMask';
  }
  return length < 1 || length > 30 ? 'maskSize' : undefined;
};

/** "This network", loopback, multicast and above. */
const isReserved = (ip: string) => {
  const first = parseInt(ip, 10);
  return first === 0 || first === 127 || first >= 224;
};

const edgeProblem = (ip: string, member: string, mask: string) => {
  if (ip === networkAddress(member, mask)) {
    return 'network';
  }
  return ip === broadcastAddress(member, mask) ? 'broadcast' : undefined;
};

const ipProblem = (
  ip: string,
  {mask, gateway}: NetworkSettings,
  {others, phone}: Surroundings,
): SettingProblem | undefined => {
  if (isReserved(ip)) {
    return 'reserved';
  }
  if (ip === gateway || ip === phone?.gateway) {
    return 'gateway';
  }
  if (ip === phone?.address) {
    return 'phone';
  }
  if (others.some(other => other.ip === ip)) {
    return 'taken';
  }
  return (
    (mask ? edgeProblem(ip, ip, mask) : undefined) ??
    (phone && edgeProblem(ip, phone.address, phone.mask))
  );
};

/**
 * The port that would take another of the device's services. Ports are written
 * one at a time, so what a service holds now counts as well as what it will hold.
 */
export const clashingPort = (
  wanted: NetworkSettings,
  now: NetworkSettings & Pick<Device, 'onvifPort'>,
) => {
  const clashes = (name: 'httpPort' | 'tcpPort', other: typeof name) => {
    const port = wanted[name];
    return (
      port !== undefined &&
      port !== now[name] &&
      [wanted[other], now[other], now.onvifPort].includes(port)
    );
  };
  if (clashes('tcpPort', 'httpPort')) {
    return 'tcpPort';
  }
  return clashes('httpPort', 'tcpPort') ? 'httpPort' : undefined;
};

const readable = (address?: string) =>
  ipToNumber(address ?? '') === undefined ? undefined : address;

/** What is wrong with each field. A field that is blank or no address is passed over. */
export const settingProblems = (
  typed: NetworkSettings,
  surroundings: Surroundings,
): Partial<Record<SettingName, SettingProblem>> => {
  const [ip, typedMask, gateway] = [typed.ip, typed.mask, typed.gateway].map(
    readable,
  );
  const problems: ReturnType<typeof settingProblems> = {};
  if (typedMask) {
    problems.mask = maskProblem(typedMask);
  }
  const mask = problems.mask ? undefined : typedMask;
  if (ip) {
    problems.ip = ipProblem(ip, {mask, gateway}, surroundings);
  }
  if (ip && mask && gateway) {
    problems.gateway = sameSubnet(ip, gateway, mask)
      ? edgeProblem(gateway, ip, mask)
      : 'outsideSubnet';
  }
  const port = clashingPort(typed, surroundings.device);
  return port ? {...problems, [port]: 'portInUse'} : problems;
};
