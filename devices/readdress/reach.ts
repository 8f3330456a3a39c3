/** What a scan row alone says about changing a device. Nothing here sends. */
import type {Device} from '../../domain/device';
import {noAddress} from '../discovery/sighting';
import {dahua} from './dahua';
import type {StopReason} from './stop';
import {xiongmai} from './xiongmai';

/** Any other device may be Xiongmai's; only a connection can tell. */
export const speaksDahua = (device: Device) =>
  device.protocols.includes('dhip');

export const dialectOf = (device: Device) =>
  speaksDahua(device) ? dahua : xiongmai;

export const dvripPortOf = (device: Device) =>
  device.tcpPort ?? dialectOf(device).usualPort;

/** Why it is no use trying. */
export const obstacleTo = (device: Device): StopReason | undefined => {
  if (!speaksDahua(device) && device.protocols.includes('sadp')) {
    return 'otherMake';
  }
  if (device.activated === false) {
    return 'notActivated';
  }
  // A connection to this would reach the phone itself.
  return device.ip === noAddress ? 'outOfReach' : undefined;
};
