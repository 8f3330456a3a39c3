import {settingNames} from './networkChange';
import type {
  NetworkSettings,
  SettingName,
  WantedSettings,
} from './networkChange';

export type ChangeVerdict =
  'applied' | 'partlyApplied' | 'notApplied' | 'unconfirmed';

const writtenWithIp: SettingName[] = ['mask', 'gateway', 'dhcp'];

/** Judges a change by what is `there` afterwards, not by what was sent or acknowledged. */
export const judgeChange = (
  before: NetworkSettings,
  wanted: WantedSettings,
  there: NetworkSettings,
): ChangeVerdict => {
  // A device with no DHCP setting to read has none to change.
  const hasDhcp = (before.dhcp ?? there.dhcp) !== undefined;
  const given = settingNames.filter(
    name => wanted[name] !== undefined && (name !== 'dhcp' || hasDhcp),
  );
  const changes = given.filter(name => wanted[name] !== before[name]);
  const missed = given.some(
    name => there[name] !== undefined && there[name] !== wanted[name],
  );
  if (missed && changes.some(name => there[name] === wanted[name])) {
    return 'partlyApplied';
  }
  // ONVIF discovery shows only the IP, which then stands for the write that carried it.
  const moves = changes.includes('ip');
  const unseen = changes.some(
    name =>
      there[name] === undefined && !(moves && writtenWithIp.includes(name)),
  );
  if (unseen) {
    return 'unconfirmed';
  }
  return missed ? 'notApplied' : 'applied';
};
