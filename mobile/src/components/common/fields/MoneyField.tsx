import { formatNumber, parseMoney, RIALS_PER_TOMAN, tomanInWords } from '@pargar/persian';
import type { ReactElement } from 'react';
import { kitStrings } from '../../../strings/kit';
import { TextField, type TextFieldProps } from './TextField';
import { useTypedValue, type Reading } from './typedValue';

export interface MoneyFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'end'> {
  /** Whole rials. Empty is `null`; unreadable is `NaN`, so that a form refuses it even when optional. */
  value: number | null | undefined;
  onChange: (rials: number | null) => void;
}

function readTomans(text: string): Reading<number> {
  const parsed = parseMoney(text, 'toman');
  return parsed.kind === 'money'
    ? { value: parsed.rials }
    : { value: NaN, problem: kitStrings.money.problems[parsed.reason] };
}

const writeTomans = (rials: number): string =>
  Number.isNaN(rials) ? '' : formatNumber(rials / RIALS_PER_TOMAN);

/** Typed in toman and echoed in words. */
export function MoneyField(props: MoneyFieldProps): ReactElement {
  const { value, hint } = props;
  const text = useTypedValue(props, readTomans, writeTomans);
  const words = typeof value === 'number' && !Number.isNaN(value) ? tomanInWords(value) : hint;
  return (
    <TextField
      ltr
      align="start"
      inputMode="numeric"
      {...props}
      {...text}
      hint={words}
      end={kitStrings.money.unit}
    />
  );
}
