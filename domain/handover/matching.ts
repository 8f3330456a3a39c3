import type {Device} from '../device';
import {serialKey, shortFormsOf} from '../labels/serials';
import {shortSerialLength} from '../labels/shapes';
import {serialOf} from './unit';
import type {Unit} from './unit';

/** A key that several devices share maps to `null`. */
type Index = Map<string, Device | null>;

const indexBy = (
  devices: readonly Device[],
  keysOf: (device: Device) => string[],
) => {
  const index: Index = new Map();
  for (const device of devices) {
    for (const key of keysOf(device)) {
      const holder = index.get(key);
      index.set(key, holder === undefined || holder === device ? device : null);
    }
  }
  return index;
};

interface Match {
  device: Device;
  by: 'mac' | 'serial';
}

type Matcher = (unit: Unit) => Match | undefined;

/**
 * Finds a unit among scanned devices by MAC or serial. An address proves
 * nothing, and wherever the evidence is split there is no match.
 */
export const matcherFor = (devices: readonly Device[]): Matcher => {
  const byMac = indexBy(devices, ({mac}) => (mac ? [mac] : []));
  const bySerial = indexBy(devices, ({serial}) =>
    serial ? [serialKey(serial)] : [],
  );
  // Some 30 keys a device, so it waits until a short serial is asked for.
  let byShortForm: Index | undefined;

  const withSerial = (serial: string) => {
    const key = serialKey(serial);
    const hits = [key, ...shortFormsOf(key)].map(form => bySerial.get(form));
    if (key.length === shortSerialLength) {
      byShortForm ??= indexBy(devices, device =>
        shortFormsOf(serialKey(device.serial ?? '')),
      );
      hits.push(byShortForm.get(key));
    }
    const found = hits.filter(hit => hit !== undefined);
    return found.length === 1 ? found[0] : undefined;
  };

  return unit => {
    const serial = serialOf(unit);
    const serialHolder = serial ? withSerial(serial) : undefined;
    const macHolder = unit.deviceMac ? byMac.get(unit.deviceMac) : undefined;
    if (macHolder) {
      return serialHolder && serialHolder !== macHolder
        ? undefined
        : {device: macHolder, by: 'mac'};
    }
    const contradicted =
      unit.deviceMac &&
      serialHolder?.mac &&
      serialHolder.mac !== unit.deviceMac;
    return serialHolder && !contradicted
      ? {device: serialHolder, by: 'serial'}
      : undefined;
  };
};
