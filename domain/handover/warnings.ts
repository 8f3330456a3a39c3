import type {Device} from '../device';
import type {Equipment, Handover, JobFile} from '../job';
import {sameSerial} from '../labels/serials';
import {cleanTyped, foldTyped} from '../typed';
import {serialOf} from './unit';
import type {Unit} from './unit';

export type Holder = Handover | Equipment;

export type LinkWarning =
  | {kind: 'alreadyLinked' | 'addressTaken'; holder: Holder}
  | {kind: 'duplicateIp' | 'probableDuplicateIp' | 'takenOut' | 'nameless'}
  | {kind: 'otherModel'; planned: string};

const sameUnit = (a: Unit, b: Unit) => {
  const [one, other] = [serialOf(a), serialOf(b)];
  return (
    (!!a.deviceMac && a.deviceMac === b.deviceMac) ||
    (!!one && !!other && sameSerial(one, other))
  );
};

const lens = /\(.*\)/;

/** A plan may add the maker's name or the lens, and Dahua adds `DH-` in some places only. */
export const isPlannedModel = (model: string, planned: string) => {
  const bothNameLens = lens.test(model) && lens.test(planned);
  const spelling = (text: string) =>
    foldTyped(bothNameLens ? text : text.replace(lens, ''))
      .replace(/^DHI?-/, '')
      .replace(/-/g, '');
  const lessMaker = (text: string) =>
    cleanTyped(text).replace(/^[^\d\s-]{4,} +/, '');
  return (
    [planned, lessMaker(planned)].map(spelling).includes(spelling(model)) ||
    spelling(lessMaker(model)) === spelling(planned)
  );
};

interface Circumstances {
  /** The unit's row in the latest scan. */
  device?: Device;
  /** The position's planned model. Equipment has none. */
  planned?: string;
  /** The equipment that is being edited, which is no rival to itself. */
  ownId?: string;
}

/** What to point out before a unit is saved. None of it forbids saving. */
export const warningsFor = (
  file: JobFile,
  unit: Unit,
  {device, planned, ownId}: Circumstances,
): LinkWarning[] => {
  const warnings: LinkWarning[] = [];
  const others = [...file.handovers, ...file.equipment].filter(
    ({id}) => id !== ownId,
  );

  const twin = others.find(other => sameUnit(unit, other));
  if (twin) {
    warnings.push({kind: 'alreadyLinked', holder: twin});
  } else if (
    file.replacements.some(old =>
      sameUnit(unit, {deviceSerial: old.oldSerial, deviceMac: old.oldMac}),
    )
  ) {
    warnings.push({kind: 'takenOut'});
  }

  const rival =
    unit.deviceIp &&
    others.find(other => other.deviceIp === unit.deviceIp && other !== twin);
  if (rival) {
    warnings.push({kind: 'addressTaken', holder: rival});
  } else if (device?.duplicateIp) {
    warnings.push({
      kind:
        device.duplicateIp === 'certain'
          ? 'duplicateIp'
          : 'probableDuplicateIp',
    });
  }

  if (planned && unit.model && !isPlannedModel(unit.model, planned)) {
    warnings.push({kind: 'otherModel', planned});
  }
  if (device && !serialOf(unit) && !unit.deviceMac) {
    warnings.push({kind: 'nameless'});
  }
  return warnings;
};
