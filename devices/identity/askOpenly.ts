import type {Device, DeviceDetails} from '../../domain/device';
import type {Platform} from '../../platform/platform';
import {gatherDetails} from './answers';
import {deviceService} from './deviceService';

/** Short, since a silent device holds one of a scan's few places. */
const timeoutMs = 2000;

/** Asks an ONVIF device who it is, with no credentials. Never rejects. */
export const askOpenly = async (
  {http}: Pick<Platform, 'http'>,
  device: Device,
  signal: AbortSignal,
): Promise<DeviceDetails | undefined> => {
  const service = deviceService(http, device, {timeoutMs, signal});
  const reply = await service
    ?.ask('GetDeviceInformation')
    .catch(() => undefined);
  return service && reply?.answer
    ? gatherDetails(device, reply.answer, service.ask)
    : undefined;
};
