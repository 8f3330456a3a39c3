import type {Fact} from '../../components/Facts';
import {serialOf} from '../../domain/handover/unit';
import type {Unit} from '../../domain/handover/unit';
import type {Holder, LinkWarning} from '../../domain/handover/warnings';
import type {Point} from '../../domain/job';
import type {LabelDoubt} from '../../domain/labels/label';
import {leftToRight} from '../../domain/language';
import type {Translate} from '../../helpers/locale';
import {labelMessages} from '../label-scanner/messages';
import {unitMessages} from './messages';

/** Identifiers, one to a line. */
export const identifierLines = (...identifiers: (string | undefined)[]) =>
  identifiers.flatMap(text => (text ? leftToRight(text) : [])).join('\n');

/** The shortest thing that names it, which is what its label shows. */
export const unitName = (unit: Unit) =>
  unit.labelSerial ?? unit.deviceSerial ?? unit.deviceMac;

export const unitSummary = (unit: Unit) =>
  identifierLines(unit.model, unitName(unit), unit.deviceIp);

export const unitFacts = (t: Translate, unit: Unit): Fact[] => {
  const fact = (label: string, value?: string): Fact => [
    label,
    value && leftToRight(value),
  ];
  return [
    fact(t(unitMessages.model), unit.model),
    fact(t(unitMessages.serial), serialOf(unit)),
    ...(unit.labelSerial
      ? [fact(t(unitMessages.labelSerial), unit.labelSerial)]
      : []),
    fact(
      t(unit.macInferred ? unitMessages.macInferred : unitMessages.mac),
      unit.deviceMac,
    ),
    fact(t(unitMessages.ip), unit.deviceIp),
    fact(t(unitMessages.firmware), unit.firmware),
  ];
};

/** Names where a unit is installed: its position, or its kind of equipment. */
export const placeNamer = (t: Translate, points: readonly Point[]) => {
  const names = new Map(points.map(({id, name}) => [id, name]));
  return (holder: Holder) =>
    'pointId' in holder
      ? (names.get(holder.pointId) ?? '')
      : t(unitMessages[`kind.${holder.kind}`]);
};

/** All that the user should weigh before saving, a sentence each. */
export const cautionsFor = (
  t: Translate,
  points: readonly Point[],
  warnings: readonly LinkWarning[],
  doubt?: LabelDoubt,
) => [
  ...(doubt ? [t(labelMessages[`doubt.${doubt}`])] : []),
  ...warnings.map(warning =>
    t(unitMessages[`warning.${warning.kind}`], {
      ...('holder' in warning && {
        place: placeNamer(t, points)(warning.holder),
      }),
      ...('planned' in warning && {planned: warning.planned}),
    }),
  ),
];
