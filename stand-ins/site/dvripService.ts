import {dahuaDvrip} from './dahuaDvrip';
import type {DvripDevice} from './dvripUnit';
import type {TcpListener} from './listeners';
import {xiongmaiDvrip} from './xiongmaiDvrip';

export const dvripService = (device: DvripDevice): TcpListener =>
  device.dvrip === 'dahua' ? dahuaDvrip(device) : xiongmaiDvrip(device);
