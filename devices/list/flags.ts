import type {Device} from '../../domain/device';
import {isLinkLocal, sameSubnet} from '../../domain/ipv4';
import {noAddress} from '../discovery/sighting';
import {isWithinReach} from './reach';
import type {Reach} from './reach';

/** What an installer has to put right. */
export type Flag =
  | 'duplicate'
  | 'probableDuplicate'
  | 'notActivated'
  | 'noAddress'
  | 'linkLocal'
  | 'otherSubnet'
  | 'gatewayOutside';

/** One at most, as each would explain the ones after it. */
const addressFlag = ({ip}: Device, reach?: Reach): Flag | undefined => {
  if (ip === noAddress) {
    return 'noAddress';
  }
  if (isLinkLocal(ip)) {
    return 'linkLocal';
  }
  return reach && !isWithinReach(ip, reach) ? 'otherSubnet' : undefined;
};

const hasGatewayOutside = ({ip, mask, gateway}: Device) =>
  mask !== undefined &&
  gateway !== undefined &&
  ip !== noAddress &&
  !isLinkLocal(ip) &&
  !sameSubnet(ip, gateway, mask);

/** The most pressing first. */
export const flagsOf = (device: Device, reach?: Reach): Flag[] => {
  const raised: (Flag | false | undefined)[] = [
    device.duplicateIp === 'certain' && 'duplicate',
    device.duplicateIp === 'probable' && 'probableDuplicate',
    device.activated === false && 'notActivated',
    addressFlag(device, reach),
    hasGatewayOutside(device) && 'gatewayOutside',
  ];
  return raised.filter((flag): flag is Flag => !!flag);
};

/** Why a connection may fail, or reach another device. */
export const obstacleOf = (device: Device, reach?: Reach) => {
  if (device.duplicateIp) {
    return 'duplicate';
  }
  if (device.ip === noAddress) {
    return 'noAddress';
  }
  return reach && !isWithinReach(device.ip, reach) ? 'outOfReach' : undefined;
};
