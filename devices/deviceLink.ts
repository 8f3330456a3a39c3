import type {Platform} from '../platform/platform';
import {scan} from './discovery/scan';
import {readDetails} from './identity/readDetails';
import {changeNetwork} from './readdress/changeNetwork';

export type DevicePlatform = Pick<
  Platform,
  'udp' | 'tcp' | 'http' | 'wifi' | 'clock'
> & {system: Pick<Platform['system'], 'onBackground'>};

/** Everything that the app says to equipment, over one host's sockets. */
export const createDeviceLink = (platform: DevicePlatform) => ({
  scan: scan.bind(null, platform),
  readDetails: readDetails.bind(null, platform),
  changeNetwork: changeNetwork.bind(null, platform),
});

export type DeviceLink = ReturnType<typeof createDeviceLink>;
