import type {NetworkSettings, SettingName} from '../../domain/networkChange';
import type {Login} from '../../platform/keychain';
import type {FrameLink} from './frameLink';
import type {Framing} from './frames';

/** The device's settings as just read, and the means to edit the tables that held them. */
export interface Reading {
  settings: NetworkSettings;
  /** Of every interface; first, the one that `settings` are of. */
  macs: string[];
  /** Writes the whole table that holds `name`, with all of `changes` that belong in it. */
  write(
    name: SettingName,
    changes: NetworkSettings,
  ): Promise<{restartNeeded: boolean}>;
}

export interface Session {
  /** `chosen` picks the interface, on a device with several. */
  read(chosen: {ip: string; mac?: string}): Promise<Reading>;
}

/** One of the two unrelated protocols called DVRIP. Whatever fails throws a Stop. */
export interface Dialect {
  usualPort: number;
  framing: Framing;
  /** The settings that are written together, in order. The address comes last. */
  writes: SettingName[][];
  logIn(link: FrameLink, login: Login): Promise<Session>;
}
