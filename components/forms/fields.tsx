/** The controls, bound by name to the surrounding Formik form. */
import {useField, useFormikContext} from 'formik';
import {useEffect, useRef} from 'react';
import type {FC} from 'react';
import type {TextInput} from 'react-native';
import {Choices} from './Choices';
import type {ChoicesProps} from './Choices';
import {TextBox} from './TextBox';
import type {TextBoxProps} from './TextBox';
import {Toggle} from './Toggle';
import type {ToggleProps} from './Toggle';

type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  name: string;
};

export const useBinding = <Value,>(name: string) => {
  const [{value}, {touched, error}, {setValue}] = useField<Value>(name);
  return {
    value,
    error: touched ? error : undefined,
    onChange: (next: Value) => void setValue(next),
  };
};

export const TextField: FC<Bound<TextBoxProps>> = ({name, ...props}) => {
  const {values, errors, submitCount, isSubmitting, setFieldTouched} =
    useFormikContext<Record<string, unknown>>();
  const input = useRef<TextInput>(null);

  // After a refused submit, focus brings the first wrong field into view.
  const firstWrong = Object.keys(values).find(key => errors[key]) === name;
  const handled = useRef(submitCount);
  useEffect(() => {
    if (!isSubmitting && handled.current !== submitCount) {
      handled.current = submitCount;
      if (firstWrong) {
        input.current?.focus();
      }
    }
  }, [submitCount, isSubmitting, firstWrong]);

  return (
    <TextBox
      {...props}
      {...useBinding<string>(name)}
      ref={input}
      onBlur={() => void setFieldTouched(name)}
    />
  );
};

export const ChoiceField = <Value,>({
  name,
  ...props
}: Bound<ChoicesProps<Value>>) => (
  <Choices {...props} {...useBinding<Value>(name)} />
);

export const ToggleField: FC<Bound<ToggleProps>> = ({name, ...props}) => (
  <Toggle {...props} {...useBinding<boolean>(name)} />
);
