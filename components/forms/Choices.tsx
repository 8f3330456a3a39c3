import {Chip} from '../Chip';
import {Inline} from '../layout';
import {Labelled} from './Labelled';
import type {LabelledProps} from './Labelled';

export interface ChoicesProps<Value> extends LabelledProps {
  options: readonly Value[];
  nameOf(option: Value): string;
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One of a few, all in view, so that choosing takes one tap. */
export const Choices = <Value,>({
  options,
  nameOf,
  value,
  onChange,
  ...labelled
}: ChoicesProps<Value>) => (
  <Labelled {...labelled}>
    <Inline>
      {options.map(option => (
        <Chip
          key={String(option)}
          role="radio"
          label={nameOf(option)}
          accessibilityLabel={`${labelled.label}: ${nameOf(option)}`}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Inline>
  </Labelled>
);
