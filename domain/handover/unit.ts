import type {Device} from '../device';
import type {Handover} from '../job';
import type {LabelFields} from '../labels/label';
import {isShortFormOf, serialKey} from '../labels/serials';
import {isCloudId} from '../labels/shapes';
import {limits} from '../limits';

/** An installed device, at a position or without one. */
export type Unit = Omit<Handover, 'id' | 'pointId' | 'source' | 'at'>;

export const serialOf = (unit: Unit) => unit.deviceSerial ?? unit.labelSerial;

export const unitOfLabel = ({serial, model, mac}: LabelFields): Unit => ({
  deviceSerial: serial,
  deviceMac: mac,
  model,
});

/** A device may say anything, and a stored line has a limit. */
const line = (text?: string) => text?.slice(0, limits.lineLength);

/** Xiongmai gives its cloud id as its serial, which a record must not print. */
const keptSerial = (serial?: string) =>
  serial && !isCloudId(serialKey(serial)) ? line(serial) : undefined;

export const unitOfDevice = (device: Device): Unit => ({
  deviceSerial: keptSerial(device.serial),
  deviceMac: device.mac,
  macInferred: device.macInferred,
  deviceIp: device.ip === '0.0.0.0' ? undefined : device.ip,
  model: line(device.model),
  firmware: line(device.firmware),
});

/** Adds what the network knows of the same unit. A short serial is kept beside the long one. */
export const filledFrom = <Kept extends Unit>(
  unit: Kept,
  device: Device,
): Kept => {
  const found = unitOfDevice(device);
  const serial = serialOf(unit);
  const lengthened =
    serial &&
    found.deviceSerial &&
    isShortFormOf(serialKey(serial), serialKey(found.deviceSerial));
  const macKnown = unit.deviceMac && !(unit.macInferred && found.deviceMac);
  return {
    ...unit,
    deviceSerial: lengthened
      ? found.deviceSerial
      : (unit.deviceSerial ?? found.deviceSerial),
    labelSerial: lengthened ? serial : unit.labelSerial,
    deviceMac: macKnown ? unit.deviceMac : found.deviceMac,
    macInferred: macKnown ? unit.macInferred : found.macInferred,
    deviceIp: unit.deviceIp ?? found.deviceIp,
    model: unit.model ?? found.model,
    firmware: found.firmware ?? unit.firmware,
  };
};

/** What a user can type of a unit. */
export type TypedUnit = Pick<
  Unit,
  'deviceSerial' | 'deviceMac' | 'deviceIp' | 'model'
>;

/** What was learnt of a unit stays only while the typed fields still name that unit. */
export const retyped = (before: Unit, typed: TypedUnit): Unit => {
  const sameMac = typed.deviceMac === before.deviceMac;
  const unit = {
    ...typed,
    macInferred: sameMac ? before.macInferred : undefined,
  };
  return sameMac && typed.deviceSerial === serialOf(before)
    ? {
        ...unit,
        labelSerial: before.labelSerial,
        firmware: before.firmware,
        networkCheck:
          typed.deviceIp === before.deviceIp ? before.networkCheck : undefined,
      }
    : unit;
};
