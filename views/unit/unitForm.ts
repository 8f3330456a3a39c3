import * as yup from 'yup';
import type {Rules} from '../../components/forms/rules';
import {serialOf} from '../../domain/handover/unit';
import type {TypedUnit, Unit} from '../../domain/handover/unit';
import type {LabelDoubt, LabelReading} from '../../domain/labels/label';
import {readTypedSerial} from '../../domain/labels/readLabel';
import type {Translate} from '../../helpers/locale';
import {labelMessages} from '../label-scanner/messages';
import {modelRule} from './fieldRules';
import {unitMessages} from './messages';

export const unitValues = (unit: Unit = {}) => ({
  serial: serialOf(unit) ?? '',
  model: unit.model ?? '',
  mac: unit.deviceMac ?? '',
  ip: unit.deviceIp ?? '',
});

export type UnitValues = ReturnType<typeof unitValues>;

/** The serial of `known` came from the device or was confirmed, so it is taken as it is. */
const readSerial = (text = '', known: Unit = {}): LabelReading | undefined => {
  if (text.trim() === '') {
    return undefined;
  }
  return text === serialOf(known)
    ? {label: {serial: text}}
    : readTypedSerial(text);
};

interface UnitFieldOptions {
  known?: Unit;
  /** For equipment. A camera needs what a scan can find it by. */
  modelIsEnough?: boolean;
}

export const unitFieldRules = (
  t: Translate,
  rules: Rules,
  {known, modelIsEnough}: UnitFieldOptions = {},
) => ({
  serial: yup.string().test('serial', (text, {parent, createError}) => {
    const reading = readSerial(text, known);
    if (reading?.refusal) {
      return createError({
        message: t(labelMessages[`refused.${reading.refusal}`]),
      });
    }
    return (
      !!(reading || parent.mac || (modelIsEnough && parent.model)) ||
      createError({
        message: t(
          modelIsEnough
            ? unitMessages.needsAnything
            : unitMessages.needsIdentity,
        ),
      })
    );
  }),
  model: modelRule(t, rules),
  mac: rules.mac(),
  ip: rules.ip(),
});

export const typedUnit = (
  {serial, model, mac, ip}: Partial<UnitValues>,
  known?: Unit,
): {unit: TypedUnit; doubt?: LabelDoubt} => {
  const {label, doubt} = readSerial(serial, known) ?? {};
  return {
    doubt,
    unit: {
      deviceSerial: label?.serial,
      model: model || label?.model,
      deviceMac: mac ?? label?.mac,
      deviceIp: ip,
    },
  };
};
