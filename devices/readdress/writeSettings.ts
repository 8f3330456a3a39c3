import {clashingPort} from '../../domain/networkChange';
import type {
  NetworkSettings,
  SettingName,
  WantedSettings,
} from '../../domain/networkChange';
import type {Reading} from './dialect';
import {dialectOf, dvripPortOf} from './reach';
import {Stop} from './stop';
import {visit, visitAgain} from './visit';
import type {Caller, Visit} from './visit';

/** A device that has applied a write often never answers it. */
const writeAnswerMs = 2500;

/** How far an exchange got. */
export interface Progress {
  /** The device's own settings. Set once the chosen device has taken the login. */
  before?: NetworkSettings;
  /** As last read. What was written and not read back is unknown. */
  now: NetworkSettings;
  /** Writes that the device did not refuse, and so may have applied. */
  writes: number;
  restartNeeded: boolean;
}

const each = (names: SettingName[], source: NetworkSettings): NetworkSettings =>
  Object.fromEntries(names.map(name => [name, source[name]]));

/** Resolves to undefined for silence or a dropped link, and throws only if nothing was applied. */
const send = async (
  {link}: Visit,
  write: () => ReturnType<Reading['write']>,
) => {
  if (!link.isOpen()) {
    throw new Stop('timeout');
  }
  const timer = setTimeout(link.close, writeAnswerMs);
  try {
    return await write();
  } catch (error) {
    if (
      error instanceof Stop &&
      error.reason !== 'timeout' &&
      error.reason !== 'unsupported'
    ) {
      throw error;
    }
    link.close();
    return undefined;
  } finally {
    clearTimeout(timer);
  }
};

/** Undefined if the link is lost first. */
const readBack = async ({link, read}: Visit) => {
  const timer = setTimeout(link.close, writeAnswerMs);
  try {
    return await read();
  } catch (error) {
    if (link.isOpen()) {
      throw error;
    }
    return undefined;
  } finally {
    clearTimeout(timer);
  }
};

const refuseUnsafePorts = (wanted: WantedSettings, now: NetworkSettings) => {
  if ((wanted.httpPort && !now.httpPort) || (wanted.tcpPort && !now.tcpPort)) {
    throw new Stop('unsupported');
  }
  const clash = clashingPort(wanted, now);
  if (clash) {
    throw new Stop('portInUse', String(wanted[clash]));
  }
};

/**
 * Writes what differs, one table at a time, noting each step in `progress`.
 * It throws at the first write that does not take, so the address, which goes
 * last, is changed only on a device that took everything else.
 */
export const writeSettings = async (
  caller: Caller,
  wanted: WantedSettings,
  progress: Progress,
) => {
  const {device} = caller;
  let current = await visit(caller);
  let reading = await current.read();
  // Under DHCP the table may hold an old fixed address, not the one that answered.
  const settingsNow = () => ({...reading.settings, ip: device.ip});
  progress.before = progress.now = settingsNow();
  refuseUnsafePorts(wanted, progress.before);

  // Changes add up, so that a port that waits for a restart is not written back as it was.
  const changes: NetworkSettings = {};
  for (const names of dialectOf(device).writes) {
    const isAsWanted = () =>
      names.every(
        name =>
          wanted[name] === undefined || wanted[name] === reading.settings[name],
      );
    const moves = names.includes('ip') && wanted.ip !== device.ip;
    const lacksTable = names.every(
      name => reading.settings[name] === undefined,
    );
    if (!moves && (isAsWanted() || lacksTable)) {
      continue;
    }
    Object.assign(changes, each(names, wanted));
    const answer = await send(current, () => reading.write(names[0], changes));
    progress.writes++;
    progress.now = {...progress.now, ...each(names, {})};
    progress.restartNeeded ||= answer?.restartNeeded ?? false;
    if (moves) {
      return;
    }

    let next = await readBack(current);
    if (!next) {
      current.link.close();
      const oldPort = dvripPortOf(device);
      current = await visitAgain(caller, [wanted.tcpPort ?? oldPort, oldPort]);
      next = await current.read();
    }
    reading = next;
    if (isAsWanted() || !answer?.restartNeeded) {
      progress.now = {...progress.now, ...each(names, settingsNow())};
      if (!isAsWanted()) {
        throw new Stop('ignored');
      }
    }
  }
};
