import { fillsOf, type ChoiceField, type Field, type Fields } from '@pargar/calculators';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { jalaliToday } from '../../../utils/today';
import { ChoiceChips, FieldFrame, Segments, SelectField } from '../../common';

/** As many letters as fit across a small phone. */
const LINE_LETTERS = 36;
const HALF_LINE_LETTERS = 16;

const fits = ({ options, optional }: ChoiceField, letters: number): boolean =>
  !optional &&
  options.length <= 4 &&
  options.reduce((sum, { label }) => sum + label.length + 2, 0) <= letters;

/** Two short options, which can share a line with another such choice. */
export const isSmallChoice = (spec: Field): boolean =>
  spec.kind === 'choice' && spec.options.length === 2 && fits(spec, HALF_LINE_LETTERS);

interface ChoiceInputProps {
  spec: ChoiceField;
  name: string;
  /** The fields beside it, which it may fill. */
  fields: Fields;
  /** The path of its list row with a final dot, or empty. */
  prefix: string;
  heads: boolean;
}

export function ChoiceInput({ spec, name, fields, prefix, heads }: ChoiceInputProps): ReactElement {
  const { getValues, setValue, clearErrors } = useFormContext();
  const { field, fieldState } = useController({ name: prefix + name });
  const { label, options, optional } = spec;

  function choose(value: string): void {
    field.onChange(value);
    const entries = prefix ? getValues(prefix.slice(0, -1)) : getValues();
    for (const [other, entry] of Object.entries(fillsOf(fields, name, entries, jalaliToday()))) {
      setValue(prefix + other, entry);
      clearErrors(prefix + other);
    }
  }

  const error = fieldState.error?.message;
  if (fits(spec, spec.half ? HALF_LINE_LETTERS : LINE_LETTERS)) {
    const hint = options.find(({ value }) => value === field.value)?.hint ?? spec.hint;
    // Only a choice that heads the form, as its mode, has the weight of segments.
    if (!heads)
      return <ChoiceChips {...{ label, hint, error, options }} value={field.value} onChange={choose} />;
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
