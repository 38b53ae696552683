import { because, day } from '@pargar/contract';
import { addDays } from '@pargar/persian';
import type { ReactElement } from 'react';
import { jobFormStrings as words } from '../../strings/hiring';
import { tehranToday } from '../../utils/today';
import { Chip, ChipWrap, Column, DateField, type FieldProps, formField } from '../common';

const SPANS = [14, 30, 60];

const inDays = (days: number): string => addDays(tehranToday(), days);
export const usualLastDay = (): string => inDays(30);
export const lastDay = day.refine((value) => value >= inDays(0), because('in_the_past'));

interface Props extends FieldProps {
  value: string | null | undefined;
  onChange: (value: string | null) => void;
}

function LastDay(props: Props): ReactElement {
  const { ref, label, value, error, onChange } = props;
  return (
    <Column>
      <DateField ref={ref} label={label} value={value} error={error} onChange={onChange} min={inDays(0)} />
      <ChipWrap role="radiogroup" aria-label={label}>
        {SPANS.map((days) => (
          <Chip
            key={days}
            role="radio"
            label={words.days(days)}
            selected={value === inDays(days)}
            onPress={() => onChange(inDays(days))}
          />
        ))}
      </ChipWrap>
    </Column>
  );
}

export const LastDayField = formField<string, FieldProps>(LastDay);
