import type { ReactElement, Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import type { OptionValue } from '../controls/Chip';
import { ChoiceChips, MultiChoiceChips, type MultiChoiceProps } from './ChipFields';
import { DateField, type DateFieldProps } from './DateField';
import type { InputHandle } from './Input';
import { MoneyField, type MoneyFieldProps } from './MoneyField';
import { NumberField, type NumberFieldProps } from './NumberField';
import {
  PlaceField,
  PlacesField,
  type PlaceChoice,
  type PlaceFieldProps,
  type PlacesFieldProps,
} from './PlaceField';
import { SelectField, type ChoiceProps, type SelectFieldProps } from './SelectField';
import { SwitchField, type SwitchFieldProps } from './SwitchField';
import { TextField, type TextFieldProps } from './TextField';

interface Binding<V> {
  value: V | null | undefined;
  onChange: (value: V | null) => void;
  onBlur: () => void;
  onClear?: () => void;
  error?: string;
  ref: Ref<InputHandle>;
}

type Own<P> = Omit<P, keyof Binding<unknown>>;

type FormField<V, P> = <T extends FieldValues, Output>(
  props: P & { control: Control<T, unknown, Output>; name: FieldPathByValue<T, V | null | undefined> },
) => ReactElement;

/** Makes a field take react-hook-form's `control` and `name`. An error's message is shown as it is. */
export function formField<V, P extends { label: string; optional?: boolean }>(
  Field: (props: P & Binding<V>) => ReactElement,
): FormField<V, P> {
  return function BoundField(props) {
    const { field, fieldState } = useController({ control: props.control, name: props.name });
    const binding: Binding<V> = {
      value: field.value,
      onChange: field.onChange,
      onBlur: field.onBlur,
      onClear: props.optional ? () => field.onChange(null) : undefined,
      error: fieldState.error?.message,
      ref: field.ref,
    };
    return <Field {...props} {...binding} />;
  };
}

export const Form = {
  Text: formField<string, Own<TextFieldProps>>(TextField),
  Number: formField<string, Own<NumberFieldProps>>(NumberField),
  Money: formField<number, Own<MoneyFieldProps>>(MoneyField),
  Date: formField<string, Own<DateFieldProps>>(DateField),
  Select: formField<OptionValue, Own<SelectFieldProps<OptionValue>>>(SelectField),
  Choice: formField<OptionValue, Own<ChoiceProps<OptionValue>>>(ChoiceChips),
  MultiChoice: formField<readonly OptionValue[], Own<MultiChoiceProps<OptionValue>>>(MultiChoiceChips),
  Place: formField<number, Own<PlaceFieldProps>>(PlaceField),
  Places: formField<PlaceChoice, Own<PlacesFieldProps>>(PlacesField),
  Switch: formField<boolean, Own<SwitchFieldProps>>(SwitchField),
};
