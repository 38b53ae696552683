import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { kitStrings } from '../../../strings/kit';
import { opacity } from '../../../theme';
import { Text } from '../base/Text';
import { useDigits } from '../base/useDigits';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Input, inputWell, type InputHandle, type InputProps, type WellState } from './Input';

const COUNT_FROM_SHARE = 0.8;
const severalLines = { minHeight: 112, maxHeight: 220, lineHeight: 24 };

export interface TextFieldProps
  extends
    FieldProps,
    Omit<InputProps, 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'onFocus' | 'style'> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  /** Shows a count near the limit. Longer text is marked, never cut, so a paste loses nothing. */
  maxLength?: number;
  /** Inside the box, at its end: a word such as a unit, or a control. */
  end?: ReactNode;
  /** Between the box and its hint. */
  children?: ReactNode;
}

export function TextField(props: TextFieldProps): ReactElement {
  const {
    ref,
    label,
    hideLabel,
    optional,
    hint,
    error,
    disabled,
    flex,
    value,
    onChange,
    onFocus,
    onBlur,
    maxLength,
    placeholder,
    end,
    children,
    ...input
  } = props;
  const digits = useDigits();
  const box = useRef<InputHandle>(null);
  const [focused, setFocused] = useState(false);
  const text = value ?? '';
  // In code points, as the rules count.
  const { length } = [...text];
  const counter = maxLength !== undefined && length >= maxLength * COUNT_FROM_SHARE && (
    <Text variant="caption" tone={length > maxLength ? 'red' : 'muted'}>
      {kitStrings.countOf(length, maxLength)}
    </Text>
  );
  return (
    <FieldFrame
      {...{ ref, box, label, hideLabel, optional, hint, error, flex, counter }}
      labelAtEnd={input.align === 'end'}
    >
      <Well
        aria-disabled={disabled}
        style={disabled && { opacity: opacity.disabled }}
        $focused={focused}
        $invalid={Boolean(error)}
      >
        <Input
          ref={box}
          aria-label={label}
          accessibilityHint={error ?? hint}
          readOnly={disabled}
          {...input}
          style={input.multiline && severalLines}
          placeholder={placeholder && digits(placeholder)}
          value={text}
          onChangeText={onChange}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
        />
        {typeof end === 'string' ? <FieldSuffix>{end}</FieldSuffix> : end}
      </Well>
      {children}
    </FieldFrame>
  );
}

const Well = styled(View)<WellState>`
  ${inputWell}
`;

export const FieldSuffix = styled(Text).attrs({ variant: 'secondary', tone: 'muted' })`
  flex-shrink: 0;
  padding-inline-end: 8px;
`;
