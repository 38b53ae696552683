import {
  addDays,
  addJalaliMonths,
  formatDate,
  fromJalali,
  toJalali,
  weekday,
  type IsoDay,
} from '@pargar/persian';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { kitStrings } from '../../../strings/kit';
import { layout, radius } from '../../../theme';
import { tehranToday } from '../../../utils/today';
import type { IconName } from '../base/Icon';
import { Column, Grid, Row } from '../base/Layout';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';

const words = kitStrings.date;
/** Every month gets six weeks, so that the arrows stay under the thumb. */
const CELLS = 6 * 7;

const firstOfMonth = (day: IsoDay): IsoDay => fromJalali({ ...toJalali(day), day: 1 });

export interface DayRange {
  min?: IsoDay;
  max?: IsoDay;
}

function clamp(day: IsoDay, { min, max }: DayRange): IsoDay {
  if (min && day < min) return min;
  return max && day > max ? max : day;
}

interface CalendarProps extends DayRange {
  value?: IsoDay;
  onChange: (day: IsoDay) => void;
}

/** A Solar Hijri month, with weeks from Saturday. */
export function Calendar({ value, onChange, ...range }: CalendarProps): ReactElement {
  const today = tehranToday();
  const [month, setMonth] = useState(() => firstOfMonth(clamp(value ?? today, range)));
  const nextMonth = addJalaliMonths(month, 1);

  function arrow(months: number, icon: IconName, label: string): ReactElement {
    const target = firstOfMonth(clamp(addJalaliMonths(month, months), range));
    return (
      <IconButton icon={icon} label={label} disabled={target === month} onPress={() => setMonth(target)} />
    );
  }

  function cell(index: number): ReactElement {
    const day = addDays(month, index - weekday(month));
    if (day < month || day >= nextMonth) return <Blank key={day} />;
    const selected = day === value;
    return (
      <Day
        key={day}
        role="radio"
        aria-label={formatDate(day, 'full')}
        aria-checked={selected}
        disabled={clamp(day, range) !== day}
        haptic="select"
        onPress={() => onChange(day)}
        $shade={selected ? 'fill' : day === today ? 'tint' : undefined}
      >
        <Text
          variant="strong"
          align="center"
          tone={selected ? 'onFill' : day === today ? 'blue' : index % 7 === 6 ? 'red' : 'text'}
        >
          {index - weekday(month) + 1}
        </Text>
      </Day>
    );
  }

  return (
    <Month gap={4}>
      <Row>
        {arrow(-12, 'arrow-back', words.previousYear)}
        {arrow(-1, 'chevron-back', words.previousMonth)}
        <Text aria-live="polite" variant="row" align="center" flex>
          {formatDate(month, 'monthYear')}
        </Text>
        {arrow(1, 'chevron-forward', words.nextMonth)}
        {arrow(12, 'arrow-forward', words.nextYear)}
      </Row>
      <Row aria-hidden>
        {words.weekdays.map((initial) => (
          <Text key={initial} variant="label" tone="muted" align="center" flex>
            {initial}
          </Text>
        ))}
      </Row>
      <Grid columns={7} gap={0}>
        {Array.from({ length: CELLS }, (_, index) => cell(index))}
      </Grid>
    </Month>
  );
}

/** Reaches into the sheet's gutter, which gives each day 44 points on a phone 320 wide. */
const Month = styled(Column)`
  margin-inline: -14px;
`;

const Blank = styled(View)`
  height: ${layout.touch}px;
`;

const Day = styled(Tap)<{ $shade?: 'fill' | 'tint' }>`
  border-radius: ${radius.tile}px;
  background-color: ${({ theme, $shade }) => ($shade ? theme.hues.blue[$shade] : theme.colors.card)};
  ${({ disabled }) => disabled && 'opacity: 0.3;'}
`;
