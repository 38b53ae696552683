import { formatDate, parseDate, toPersianDigits, type IsoDay } from '@pargar/persian';
import { useState, type ReactElement } from 'react';
import { kitStrings } from '../../../strings/kit';
import { IconButton } from '../controls/IconButton';
import { Sheet } from '../overlays/Sheet';
import { Calendar, type DayRange } from './Calendar';
import { TextField, type TextFieldProps } from './TextField';
import { useTypedValue, type Reading } from './typedValue';

const words = kitStrings.date;
const isDay = (text: string): boolean => /^\d{4}-\d\d-\d\d$/.test(text);
const writeDay = (value: string): string => (isDay(value) ? formatDate(value, 'numeric') : value);

function readDay(text: string, { min, max }: DayRange): Reading<string> {
  const parsed = parseDate(text);
  const refuse = (problem: string): Reading<string> => ({ value: toPersianDigits(text), problem });
  if (parsed.kind !== 'date') return refuse(parsed.message);
  if (min && parsed.day < min) return refuse(words.tooEarly(formatDate(min)));
  if (max && parsed.day > max) return refuse(words.tooLate(formatDate(max)));
  return { value: parsed.day };
}

export interface DateFieldProps extends DayRange, Omit<TextFieldProps, 'onChange' | 'end'> {
  /** `YYYY-MM-DD`. Empty is `null`; a refused date is its text, so that a form refuses it even when optional. */
  onChange: (day: IsoDay | null) => void;
}

/** A Solar Hijri date, typed in any usual spelling or picked from a calendar. */
export function DateField({ min, max, ...field }: DateFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const text = useTypedValue(field, (typed) => readDay(typed, { min, max }), writeDay);
  const day = field.value && isDay(field.value) ? field.value : undefined;
  return (
    <TextField
      placeholder={words.placeholder}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      {...field}
      {...text}
      hint={day ? formatDate(day, 'full') : field.hint}
      end={
        <IconButton
          icon="calendar-outline"
          tone="blue"
          label={words.openCalendar(field.label)}
          disabled={field.disabled}
          onPress={() => setOpen(true)}
        />
      }
    >
      <Sheet open={open} onClose={() => setOpen(false)} title={field.label}>
        <Calendar
          value={day}
          min={min}
          max={max}
          onChange={(picked) => {
            setOpen(false);
            field.onChange(picked);
          }}
        />
      </Sheet>
    </TextField>
  );
}
