import type {Device, Protocol} from '../../domain/device';
import type {LocalNetwork} from '../../platform/wifi';

export const scanWindow = {min: 3, max: 30, default: 8} as const;

/** First and last address, both included. */
export interface AddressRange {
  first: string;
  last: string;
}

export interface ScanOptions {
  /** Clamped to `scanWindow`. */
  windowSeconds: number;
  protocols: readonly Protocol[];
  /** Swept besides the phone's own subnet, for a routed camera VLAN. */
  extraRange?: AddressRange;
  /** A computer's further interfaces, scanned along with the main one. */
  otherNetworks?: readonly LocalNetwork[];
  /** Looks for this device alone, wherever it now is, and ends once it is found. */
  only?: Device;
  signal?: AbortSignal;
  /** All rows so far in numeric IP order, a few times a second at most. */
  onDevices?(devices: Device[]): void;
}

/** Only `completed` with no notices lets an empty list mean "nothing found". */
export type ScanEnd =
  | 'completed'
  | 'stopped'
  | 'notOnWifi'
  | 'wifiLost'
  | 'backgrounded'
  | 'denied'
  | 'failed';

export type ScanNotice =
  /** The protocol ran from another port, so devices on other subnets go unheard. */
  | {kind: 'portBusy'; protocol: Protocol}
  | {kind: 'protocolFailed'; protocol: Protocol}
  /** The phone refused multicast and broadcast; only the sweep ran. */
  | {kind: 'multicastRefused'}
  /** The subnet is larger than a /22, so only this part was swept. */
  | {kind: 'partlySwept'; range: AddressRange}
  /** The window ended before every address was asked; a longer one finishes. */
  | {kind: 'sweepUnfinished'; swept: number; total: number}
  /** New devices were still answering as the window closed, so more may follow. */
  | {kind: 'stillArriving'}
  | {kind: 'deviceLimit'};

export interface ScanResult {
  end: ScanEnd;
  devices: Device[];
  notices: ScanNotice[];
  network?: LocalNetwork;
  packetsSent: number;
}
