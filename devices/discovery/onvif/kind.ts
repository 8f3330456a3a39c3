import type {DeviceKind} from '../../../domain/device';
import {kindIn} from '../kinds';
import type {Scopes} from './scopes';

/** What firmware calls itself. Any other name may be a person's, such as "NVR room". */
const factoryWord =
  /^([NDX]VR|IPC(AM)?|IP.?Camera|Network.?Video.?Recorder|Embedded.Net.DVR)$/i;

/** ONVIF has no field for this: cameras and recorders are both "transmitters". */
export const onvifKind = (
  model: string | undefined,
  scopes: Scopes,
  types: string,
  extension: string | undefined,
): DeviceKind | undefined => {
  const words = [...scopes('type'), ...scopes('name')].filter(word =>
    factoryWord.test(word),
  );
  const stated = [model, extension, ...words].map(kindIn).find(Boolean);
  if (stated) {
    return stated;
  }
  const roles = [types, ...scopes('type'), ...scopes('profile')].join(' ');
  const streams = /Transmitter|video_encoder|Streaming/i.test(roles);
  const stores = /Video_?Storage/i.test(roles);
  if (!streams) {
    const isOther = /Video_?Display|\b[ACD]\b/.test(roles);
    return stores ? 'recorder' : isOther ? 'other' : undefined;
  }
  // Profile G is recording, which a camera with a memory card does too.
  return stores || scopes('profile').includes('G') ? undefined : 'camera';
};
