import type {Device, DeviceKind} from '../../domain/device';

export const countByKind = (devices: readonly Device[]) => {
  const counts: Record<DeviceKind | 'unknown', number> = {
    camera: 0,
    recorder: 0,
    other: 0,
    unknown: 0,
  };
  for (const {kind} of devices) {
    counts[kind ?? 'unknown']++;
  }
  return counts;
};

/** Each shared address once. It is certain where any two of its rows are. */
export const sharedAddresses = (devices: readonly Device[]) => {
  const certain = new Set<string>();
  const probable = new Set<string>();
  for (const {ip, duplicateIp} of devices) {
    if (duplicateIp) {
      (duplicateIp === 'certain' ? certain : probable).add(ip);
    }
  }
  return {
    certain: [...certain],
    probable: [...probable].filter(ip => !certain.has(ip)),
  };
};
