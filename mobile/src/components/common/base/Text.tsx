import { isolateRuns, toPersianDigits } from '@pargar/persian';
import { Children, createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { styled } from 'styled-components/native';
import { fonts, toneColor, typeScale, type FontWeight, type TextVariant, type Tone } from '../../../theme';
import { useDigits } from './useDigits';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  /** `end` moves the text to the far side of its Column. */
  align?: 'start' | 'center' | 'end';
  /** Reads left to right as a whole: formulas, phone numbers, e-mail addresses. */
  ltr?: boolean;
  /** Takes the free space of its Row. */
  flex?: boolean;
}

const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const END_OF_ISOLATE = '\u2069';
const STARTS_WITH_PERSIAN_LETTER = /^[\u0621-\u064a\u067e-\u06d3]/;
export const MAX_FONT_SCALE = 2;

const InsideText = createContext(false);

/** JSX splits `{a} °C` into pieces; a run can be isolated only when it is one string. */
function joinStrings(children: ReactNode): ReactNode[] {
  if (typeof children === 'string') return [children];
  const parts: ReactNode[] = [];
  for (const child of Children.toArray(children)) {
    const part = typeof child === 'number' ? toPersianDigits(String(child)) : child;
    const previous = parts[parts.length - 1];
    if (typeof part === 'string' && typeof previous === 'string') parts[parts.length - 1] = previous + part;
    else parts.push(part);
  }
  return parts;
}

/** All text in the app. A Text inside another inherits whatever it does not set. */
export function Text({
  variant,
  tone,
  weight,
  align,
  ltr,
  flex,
  children,
  ...rest
}: TextProps): ReactElement {
  const nested = useContext(InsideText);
  const digits = useDigits();
  const parts = joinStrings(children).map((part) =>
    typeof part === 'string' ? digits(ltr ? part : isolateRuns(part)) : part,
  );
  if (ltr) {
    parts.unshift(LEFT_TO_RIGHT_ISOLATE);
    parts.push(END_OF_ISOLATE);
  }
  // Android orders a line by its first strong letter, whatever the layout's direction.
  const startsPersian = typeof parts[0] === 'string' && STARTS_WITH_PERSIAN_LETTER.test(parts[0]);
  if (!nested && !startsPersian) parts.unshift(RIGHT_TO_LEFT_MARK);

  const size = variant ?? (nested ? undefined : 'body');
  return (
    <Letters
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...rest}
      $variant={size}
      $weight={weight ?? (size && typeScale[size].weight)}
      $tone={tone ?? (nested ? undefined : 'text')}
      $align={align}
      $flex={flex}
    >
      {parts.every((part) => typeof part === 'string') ? (
        parts.join('')
      ) : (
        <InsideText value>{parts}</InsideText>
      )}
    </Letters>
  );
}

const alignments = { start: '', center: 'text-align: center;', end: 'align-self: flex-end;' };

const Letters = styled(NativeText)<{
  $variant?: TextVariant;
  $weight?: FontWeight;
  $tone?: Tone;
  $align: TextProps['align'];
  $flex?: boolean;
}>`
  writing-direction: rtl;
  ${({ $variant }) => $variant && `font-size: ${typeScale[$variant].size}px; line-height: ${typeScale[$variant].line}px;`}
  ${({ $weight }) => $weight && `font-family: ${fonts[$weight]};`}
  ${({ theme, $tone }) => $tone && `color: ${toneColor(theme, $tone)};`}
  ${({ $align }) => $align && alignments[$align]}
  ${({ $flex }) => ($flex ? 'flex: 1;' : 'flex-shrink: 1;')}
`;
