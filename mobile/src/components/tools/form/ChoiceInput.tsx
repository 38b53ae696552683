import { fillsOf, type ChoiceField, type Fields } from '@pargar/calculators';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { FieldFrame, Segments, SelectField } from '../../common';
import { today } from './useToolForm';

/** As many letters as fit across a small phone. */
const SEGMENT_LETTERS = 36;

interface ChoiceInputProps {
  spec: ChoiceField;
  name: string;
  /** The fields beside it, which it may fill. */
  fields: Fields;
  /** The path of its list row with a final dot, or empty. */
  prefix: string;
}

export function ChoiceInput({ spec, name, fields, prefix }: ChoiceInputProps): ReactElement {
  const { getValues, setValue, clearErrors } = useFormContext();
  const { field, fieldState } = useController({ name: prefix + name });
  const { label, options, optional } = spec;

  function choose(value: string): void {
    field.onChange(value);
    const entries = prefix ? getValues(prefix.slice(0, -1)) : getValues();
    for (const [other, entry] of Object.entries(fillsOf(fields, name, entries, today()))) {
      setValue(prefix + other, entry);
      clearErrors(prefix + other);
    }
  }

  const error = fieldState.error?.message;
  const letters = options.reduce((sum, option) => sum + option.label.length + 2, 0);
  if (!optional && options.length <= 4 && letters <= SEGMENT_LETTERS / (spec.half ? 2.25 : 1)) {
    const hint = options.find(({ value }) => value === field.value)?.hint ?? spec.hint;
    return (
      <FieldFrame label={label} hint={hint} error={error}>
        <Segments label={label} options={options} value={field.value} onChange={choose} />
      </FieldFrame>
    );
  }
  return (
    <SelectField
      {...{ label, options, optional, error }}
      hint={spec.hint}
      value={field.value}
      onChange={choose}
      onClear={optional ? () => choose('') : undefined}
    />
  );
}
