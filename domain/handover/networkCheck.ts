import type {Device} from '../device';
import type {Equipment, JobFile, NetworkCheck} from '../job';
import {latest} from '../jobFacts';
import {matcherFor} from './matching';
import {filledFrom} from './unit';
import type {Unit} from './unit';

export type Units = Pick<JobFile, 'handovers' | 'equipment'>;

export const isNetworked = (item: Equipment) => item.kind !== 'disk';

export const checkableUnits = ({handovers, equipment}: Units): Unit[] => [
  ...handovers,
  ...equipment.filter(isNetworked),
];

/** Each unit with what one whole scan showed of it, and filled in where it was seen. */
export const checkedAgainst = (
  units: Units,
  devices: readonly Device[],
  at: string,
): Units => {
  const match = matcherFor(devices);
  const matches = new Map(
    checkableUnits(units).map(unit => [unit, match(unit)]),
  );
  const claims = new Map<Device | undefined, number>();
  matches.forEach(found =>
    claims.set(found?.device, (claims.get(found?.device) ?? 0) + 1),
  );

  const checked = <Kept extends Unit>(unit: Kept): Kept => {
    const found = matches.get(unit);
    // Some makes give every unit one serial, so one answer cannot stand for two of them.
    if (!found || (found.by === 'serial' && claims.get(found.device) !== 1)) {
      return {...unit, networkCheck: {result: 'unconfirmed', at}};
    }
    const {ip} = found.device;
    const result =
      unit.deviceIp && unit.deviceIp !== ip ? 'seenElsewhere' : 'seen';
    return {...filledFrom(unit, found.device), networkCheck: {result, ip, at}};
  };

  return {
    handovers: units.handovers.map(checked),
    equipment: units.equipment.map(item =>
      isNetworked(item) ? checked(item) : item,
    ),
  };
};

interface CheckTally extends Record<NetworkCheck['result'], number> {
  /** Undefined until a check has been made. */
  at?: string;
}

export const tallyOfChecks = (units: Units): CheckTally => {
  const checks = checkableUnits(units).flatMap(unit => unit.networkCheck ?? []);
  const tally = {seen: 0, seenElsewhere: 0, unconfirmed: 0};
  checks.forEach(({result}) => tally[result]++);
  return {...tally, at: latest(checks)?.at};
};

/** As happens on the wrong Wi-Fi, where recording would throw good evidence away. */
export const losesEverySighting = (
  units: Units,
  devices: readonly Device[],
) => {
  const {seen, seenElsewhere} = tallyOfChecks(units);
  return (
    seen + seenElsewhere > 0 && !checkableUnits(units).some(matcherFor(devices))
  );
};

/** The change that makes the address where a unit was seen its own. */
export const atSeenAddress = (check: NetworkCheck): Unit => ({
  deviceIp: check.ip,
  networkCheck: {...check, result: 'seen'},
});
