import { toLatinDigits, toPersianDigits } from '@pargar/persian';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { styled } from 'styled-components/native';
import { Row } from '../base/Layout';
import { Text } from '../base/Text';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Input, inputWell, type InputProps, type WellState } from './Input';

/** iOS sends no touches, and so offers no Paste, to a view that is fully transparent. */
const unseen = { opacity: 0.02, color: 'transparent' };

export interface CodeFieldProps extends FieldProps, Pick<InputProps, 'autoFocus'> {
  /** Latin digits, whichever were typed or pasted. */
  value: string;
  onChange: (code: string) => void;
  onComplete?: (code: string) => void;
  length?: number;
}

/** One real text box lies over the drawn ones, so paste, backspace and the system's code hint all just work. */
export function CodeField({
  value,
  onChange,
  onComplete,
  length = 6,
  ref,
  autoFocus,
  ...field
}: CodeFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);

  function change(text: string): void {
    const runs: string[] = toLatinDigits(text).match(/\d+/g) ?? [];
    // A pasted message may hold other numbers beside the code.
    const code = runs.find((run) => run.length === length) ?? runs.join('').slice(0, length);
    onChange(code);
    if (code.length === length && code !== value) onComplete?.(code);
  }

  return (
    <FieldFrame {...field}>
      <View>
        <Row aria-hidden ltr gap={8}>
          {Array.from({ length }, (_, index) => {
            const next = focused && index === Math.min(value.length, length - 1);
            return (
              <Box
                key={index}
                style={next && { borderWidth: 2 }}
                $focused={next || index < value.length}
                $invalid={Boolean(field.error)}
              >
                <Text variant="title" weight="bold" maxFontSizeMultiplier={1.3}>
                  {toPersianDigits(value.charAt(index))}
                </Text>
              </Box>
            );
          })}
        </Row>
        <Input
          ref={ref}
          aria-label={field.label}
          ltr
          caretHidden
          autoFocus={autoFocus}
          readOnly={field.disabled}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, unseen]}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
    </FieldFrame>
  );
}

const Box = styled(View)<WellState>`
  ${inputWell}
  flex: 1;
  justify-content: center;
  min-height: 54px;
`;
