/** What a stand-in device does with logins and writes, whichever DVRIP carries them. */
import type {NetworkSettings, SettingName} from '../../domain/networkChange';
import type {Peer} from './listeners';
import type {StandInDevice} from './standInDevice';

type WriteQuirk =
  /** Answers with an error. */
  | 'refuses'
  /** Answers as if it had applied it. */
  | 'ignores'
  /** Neither applies nor answers. */
  | 'loses'
  /** Applies it and does not answer. */
  | 'silent'
  /** Applies it and closes the connection. */
  | 'drops'
  /** Keeps the old value until a restart, and says so. */
  | 'needsRestart';

export interface DvripDevice extends StandInDevice {
  /** How it takes a write that changes that setting. A new IP is `silent` unless set here. */
  writeQuirks?: Partial<Record<SettingName, WriteQuirk>>;
}

const triesBeforeLock = 5;

export const dvripUnit = (device: DvripDevice) => {
  let failedLogins = 0;
  return {
    logIn(isRight: boolean) {
      if (!device.activated) {
        return 'notActivated';
      }
      if (failedLogins >= triesBeforeLock) {
        return 'locked';
      }
      failedLogins = isRight ? 0 : failedLogins + 1;
      return isRight ? 'done' : 'wrongPassword';
    },

    /** Returns what to answer, if anything. */
    write(settings: NetworkSettings, peer: Peer) {
      const changed = (Object.keys(settings) as SettingName[]).filter(
        name => settings[name] !== device[name],
      );
      const quirks = {ip: 'silent', ...device.writeQuirks} as const;
      const quirk = changed.map(name => quirks[name]).find(Boolean);
      switch (quirk) {
        case 'refuses':
        case 'needsRestart':
          return quirk;
        case 'ignores':
          return 'done';
        case 'loses':
          return undefined;
      }
      if (settings.httpPort && device.onvifPort === device.httpPort) {
        device.onvifPort = settings.httpPort;
      }
      Object.assign(device, settings);
      if (quirk === 'drops') {
        peer.close();
      }
      return quirk ? undefined : 'done';
    },
  };
};

/** A body in the pieces that a device sends as separate frames. */
export const fragments = (body: Uint8Array, size = 200) =>
  Array.from({length: Math.ceil(body.length / size)}, (_, nth) =>
    body.subarray(nth * size, (nth + 1) * size),
  );

/** Whether a written table still has every field of the device's own. */
export const isWhole = (written: unknown, own: unknown): boolean =>
  typeof own !== 'object' || own === null
    ? written !== undefined
    : Object.entries(own).every(([key, value]) =>
        isWhole(Object(written)[key], value),
      );
