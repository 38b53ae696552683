import type { ReactElement } from 'react';
import { Chip, ChipWrap, type Option, type OptionValue } from '../controls/Chip';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { ChoiceProps } from './SelectField';

export function toggled<V>(values: readonly V[], value: V): V[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** One of a few options, all in view. */
export function ChoiceChips<V extends OptionValue>({
  options,
  value,
  onChange,
  onClear,
  ...field
}: ChoiceProps<V>): ReactElement {
  return (
    <FieldFrame {...field}>
      <ChipWrap role="radiogroup" aria-label={field.label}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Chip
              key={String(option.value)}
              {...option}
              role="radio"
              selected={selected}
              disabled={field.disabled}
              onPress={selected && onClear ? onClear : () => onChange(option.value)}
            />
          );
        })}
      </ChipWrap>
    </FieldFrame>
  );
}

export interface MultiChoiceProps<V extends OptionValue> extends FieldProps {
  options: readonly Option<V>[];
  value: readonly V[] | null | undefined;
  onChange: (values: NoInfer<V>[]) => void;
}

export function MultiChoiceChips<V extends OptionValue>({
  options,
  value,
  onChange,
  ...field
}: MultiChoiceProps<V>): ReactElement {
  const chosen = value ?? [];
  return (
    <FieldFrame {...field}>
      <ChipWrap role="group" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            {...option}
            selected={chosen.includes(option.value)}
            disabled={field.disabled}
            onPress={() => onChange(toggled(chosen, option.value))}
          />
        ))}
      </ChipWrap>
    </FieldFrame>
  );
}
