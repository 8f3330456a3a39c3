import {useFormikContext} from 'formik';
import {useEffect, useRef, useState} from 'react';
import type {FC} from 'react';
import {TextField, useBinding} from '../../components/forms/fields';
import {TextBox} from '../../components/forms/TextBox';
import type {LabelRefusal} from '../../domain/labels/label';
import {readTypedSerial} from '../../domain/labels/readLabel';
import {useTranslate} from '../../helpers/locale';
import {labelMessages} from '../label-scanner/messages';
import {unitMessages} from './messages';
import type {UnitValues} from './unitForm';

/** So many characters in one change were pasted. */
const pasteLength = 9;

/** A pasted payload is read at once, so that its secret never stands in the field. */
const SerialField: FC<{autoFocus?: boolean}> = ({autoFocus}) => {
  const t = useTranslate();
  const {setValues, submitForm} = useFormikContext<UnitValues>();
  const {value, error, onChange} = useBinding<string>('serial');
  const [refusal, setRefusal] = useState<LabelRefusal>();
  useEffect(() => setRefusal(undefined), [value]);
  // Keystrokes can outrun rendering.
  const latest = useRef(value);
  latest.current = value;

  const onText = (text: string) => {
    const pasted =
      text.length - latest.current.length >= pasteLength
        ? readTypedSerial(text)
        : undefined;
    setRefusal(pasted?.refusal);
    const label = pasted?.label;
    if (label) {
      void setValues(values => ({
        ...values,
        serial: label.serial,
        model: label.model ?? values.model,
        mac: label.mac ?? values.mac,
      }));
    } else if (!pasted) {
      latest.current = text;
      onChange(text);
    }
  };

  return (
    <TextBox
      content="code"
      label={t(unitMessages.serial)}
      value={value}
      error={refusal ? t(labelMessages[`refused.${refusal}`]) : error}
      autoFocus={autoFocus}
      onChange={onText}
      onSubmitEditing={autoFocus ? submitForm : undefined}
    />
  );
};

interface UnitFieldsProps {
  /** For typing one serial after another: the field has the focus, and Enter saves. */
  serialFirst?: boolean;
}

export const UnitFields: FC<UnitFieldsProps> = ({serialFirst}) => {
  const t = useTranslate();
  return (
    <>
      <SerialField autoFocus={serialFirst} />
      <TextField name="model" content="code" label={t(unitMessages.model)} />
      <TextField name="mac" content="code" label={t(unitMessages.mac)} />
      <TextField name="ip" content="decimal" label={t(unitMessages.ip)} />
    </>
  );
};
