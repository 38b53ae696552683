import { useState, type ReactElement } from 'react';
import type { Option, OptionValue } from '../controls/Chip';
import { OptionSheet } from '../overlays/OptionSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

export interface ChoiceProps<V extends OptionValue> extends FieldProps {
  options: readonly Option<V>[];
  value: V | null | undefined;
  onChange: (value: NoInfer<V>) => void;
  /** Lets the user take the choice back. */
  onClear?: () => void;
}

export interface SelectFieldProps<V extends OptionValue> extends ChoiceProps<V> {
  placeholder?: string;
}

export function SelectField<V extends OptionValue>({
  options,
  value,
  onChange,
  onClear,
  ...field
}: SelectFieldProps<V>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <FieldFrame {...field}>
      <PickerBox
        {...field}
        text={chosen?.label}
        icon={chosen?.icon}
        open={open}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
        onClear={chosen && onClear}
      />
    </FieldFrame>
  );
}
