import { toLatinDigits, toPersianDigits } from '@pargar/persian';
import { useState } from 'react';
import { useTheme } from '../../../theme';

/** Shows typed digits in the user's style. Marks stay as typed, since changing one could change the reading. */
export function useTypedDigits(): (text: string) => string {
  return useTheme().digits === 'latin' ? toLatinDigits : toPersianDigits;
}

export interface Reading<V> {
  value: V;
  problem?: string;
}

interface Holder<V> {
  value: V | null | undefined;
  onChange: (value: V | null) => void;
  onBlur?: () => void;
  error?: string;
}

interface TextBinding {
  value: string;
  onChange: (text: string) => void;
  onBlur: () => void;
  error: string | undefined;
}

/**
 * Binds a text box to a value that is read from it. The text stays as typed until the value is changed from
 * outside; it is tidied on leaving the box, which is also when a problem with it first shows.
 */
export function useTypedValue<V>(
  holder: Holder<V>,
  read: (text: string) => Reading<V>,
  write: (value: V) => string,
): TextBinding {
  const digits = useTypedDigits();
  const [typed, setTyped] = useState<Reading<V | null> & { text: string; finished?: boolean }>();
  const value = holder.value ?? null;
  const current = typed && Object.is(typed.value, value) ? typed : undefined;
  return {
    value: digits(current?.text ?? (value === null ? '' : write(value))),
    error: ((current?.finished || holder.error) && current?.problem) || holder.error,
    onChange: (text) => {
      const reading = text.trim() ? read(text) : { value: null };
      setTyped({ ...reading, text });
      holder.onChange(reading.value);
    },
    onBlur: () => {
      setTyped(current?.problem ? { ...current, finished: true } : undefined);
      holder.onBlur?.();
    },
  };
}
