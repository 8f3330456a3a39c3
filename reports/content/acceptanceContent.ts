import {isPlannedModel} from '../../domain/handover/warnings';
import type {Equipment, Handover} from '../../domain/job';
import {latestByPoint, plannedModel} from '../../domain/jobFacts';
import type {ReportSource} from '../types';
import {wordingIn} from '../wording';
import {
  commonContent,
  commonPositions,
  groupByPoint,
  type Pictures,
} from './commonContent';
import {
  flagIfSet,
  ifKnown,
  printedText,
  printedTime,
  textIfAny,
} from './printed';
import type {AcceptanceContent, Unissued, Unit} from './schema';

const macOf = (given?: string, inferred?: boolean) => {
  const mac = textIfAny(given);
  return {mac, macInferred: flagIfSet(!!mac && inferred)};
};

const unitOf = (unit: Handover | Equipment): Unit => {
  const serial = textIfAny(unit.deviceSerial);
  const labelSerial = textIfAny(unit.labelSerial);
  return {
    model: textIfAny(unit.model),
    serial: serial ?? labelSerial,
    labelSerial: serial && labelSerial !== serial ? labelSerial : undefined,
    firmware: textIfAny(unit.firmware),
    ip: textIfAny(unit.deviceIp),
    ...macOf(unit.deviceMac, unit.macInferred),
    linked:
      'source' in unit
        ? {source: unit.source, at: printedTime(unit.at)}
        : undefined,
    networkCheck: ifKnown(unit.networkCheck, ({result, ip, at}) => ({
      result,
      ip:
        result === 'unconfirmed' || ip === unit.deviceIp
          ? undefined
          : textIfAny(ip),
      at: printedTime(at),
    })),
  };
};

const checksIfAny = <Checks extends object>(checks?: Checks) =>
  checks && Object.values(checks).some(Boolean) ? checks : undefined;

export const acceptanceContent = (
  source: ReportSource,
  pictures: Pictures,
): Unissued<AcceptanceContent> => {
  const {file, options} = source;
  const {acceptance} = file;
  const {say} = wordingIn(options.language);
  const handovers = latestByPoint(file.handovers);
  const replacementsOf = groupByPoint(file.replacements);
  const positions = commonPositions(source, pictures);
  const numbers = new Map(
    positions.map(({point, position}) => [point.id, position.number]),
  );
  return {
    ...commonContent(source, pictures),
    type: 'acceptance',
    positions: positions.map(({point, position}) => {
      const device = ifKnown(handovers.get(point.id), unitOf);
      const planned = plannedModel(file.job, point);
      const asPlanned = device?.model && isPlannedModel(device.model, planned);
      return {
        ...position,
        leftOut: device ? undefined : position.leftOut,
        plannedModel: asPlanned ? undefined : textIfAny(planned),
        device,
        checks: checksIfAny(point.checks),
        replaced: replacementsOf(point).map(old => ({
          model: textIfAny(old.oldModel),
          serial: textIfAny(old.oldSerial),
          ...macOf(old.oldMac, old.oldMacInferred),
          reason: textIfAny(old.reason),
          at: printedTime(old.at),
        })),
      };
    }),
    equipment: file.equipment.map(item => ({
      kind: item.kind,
      device: unitOf(item),
      notes: textIfAny(item.notes),
    })),
    systemChecks: checksIfAny(acceptance.checks),
    defects: acceptance.defects.map(({pointId, description, dueDate}) => ({
      position: ifKnown(pointId, id => numbers.get(id)),
      description: printedText(description),
      dueDate,
    })),
    guaranteeStart: acceptance.guaranteeStart,
    outcome: acceptance.outcome,
    statements: {
      notClaimed: [
        say('notClaimed.later'),
        say('notClaimed.checks'),
        say('notClaimed.identity'),
        say('notClaimed.standards'),
        say('notClaimed.contract'),
      ],
      integrity: say('integrity.text'),
      declaration: say('signing.declaration'),
    },
  };
};
