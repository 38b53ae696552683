import { MINUS, parseNumber, toPersianDigits } from '@pargar/persian';
import type { ReactElement } from 'react';
import { kitStrings } from '../../../strings/kit';
import { Column } from '../base/Layout';
import { Text } from '../base/Text';
import { Chip, ChipWrap } from '../controls/Chip';
import { FieldKey } from './FieldKey';
import { FieldSuffix, TextField, type TextFieldProps } from './TextField';
import { useTypedDigits } from './typedValue';

const SIGN = /^\s*[-+−]|[-−]\s*$/;

function flipSign(text: string): string {
  const sign = SIGN.exec(text)?.[0].trim() ?? '+';
  return (sign === '+' ? MINUS : '') + text.replace(SIGN, '');
}

export function SignKey({
  label,
  value,
  onChange,
}: Pick<TextFieldProps, 'label' | 'value' | 'onChange'>): ReactElement {
  return (
    <FieldKey
      label="±"
      spokenLabel={kitStrings.number.flipSign(label)}
      onPress={() => onChange(flipSign(value ?? ''))}
    />
  );
}

export interface NumberFieldProps extends TextFieldProps {
  /** Adds a ± key, since a phone's decimal keypad has no minus. */
  signed?: boolean;
  /** Offers the keypad without a decimal mark. */
  integer?: boolean;
}

/** Holds the text as typed, for `parseNumber`. `end` takes a unit, as a word or a FieldKey. */
export function NumberField({ signed, integer, value, end, ...field }: NumberFieldProps): ReactElement {
  const text = useTypedDigits()(value ?? '');
  const parsed = parseNumber(text);
  return (
    <TextField
      ltr
      align="start"
      inputMode={integer ? 'numeric' : 'decimal'}
      autoCorrect={false}
      {...field}
      value={text}
      end={
        <>
          {signed && <SignKey label={field.label} value={text} onChange={field.onChange} />}
          {typeof end === 'string' ? <FieldSuffix>{end}</FieldSuffix> : end}
        </>
      }
    >
      {parsed.kind === 'ambiguous' && (
        <Column>
          <Text variant="caption" tone="amber">
            {kitStrings.number.whichReading}
          </Text>
          <ChipWrap>
            {parsed.readings.map(({ decimal }) => {
              const spelling = toPersianDigits(decimal).replace('.', '٫');
              return <Chip key={decimal} tinted label={spelling} onPress={() => field.onChange(spelling)} />;
            })}
          </ChipWrap>
        </Column>
      )}
    </TextField>
  );
}
