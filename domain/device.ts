export const protocols = ['onvif', 'dhip', 'sadp'] as const;
export type Protocol = (typeof protocols)[number];

export type DeviceKind = 'camera' | 'recorder' | 'other';

/** One physical device in a scan. What is missing is unknown. */
export interface Device {
  /** Names the row within one scan. */
  key: string;
  ip: string;
  mac?: string;
  /** The MAC was worked out from the ONVIF endpoint, not stated by the device. */
  macInferred?: boolean;
  maker?: string;
  model?: string;
  name?: string;
  serial?: string;
  firmware?: string;
  kind?: DeviceKind;
  mask?: string;
  gateway?: string;
  dhcp?: boolean;
  activated?: boolean;
  httpPort?: number;
  tcpPort?: number;
  onvifPort?: number;
  onvifPath?: string;
  onvifTls?: boolean;
  onvifEndpoint?: string;
  /** An ONVIF address that the device advertised and did not answer from. */
  advertisedHost?: string;
  protocols: Protocol[];
  /** Another row has this IP; `probable` where a MAC is missing. */
  duplicateIp?: 'certain' | 'probable';
  /** Since the scan began. */
  firstSeenMs: number;
}

/** What asking a device directly adds to its row. */
export type DeviceDetails = Pick<
  Device,
  'maker' | 'model' | 'serial' | 'firmware' | 'mac' | 'httpPort'
>;

/** What a device stays known by when its address changes. Keys saved logins. */
export const lastingId = (device: Device) => device.mac ?? device.onvifEndpoint;
