import { isolateRuns, toPersianDigits } from '@pargar/persian';
import { Children, createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  fonts,
  toneColor,
  typeScale,
  useTheme,
  type FontWeight,
  type TextVariant,
  type Tone,
} from '../../../theme';
import { cachedStyle, FILL } from './cachedStyle';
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
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  const nested = useContext(InsideText);
  const theme = useTheme();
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
  const color = nested && !tone ? undefined : toneColor(theme, tone ?? 'text');
  const own = letters(size, weight ?? (size && typeScale[size].weight), color, align, flex);
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} {...rest} style={style ? [own, style] : own}>
      {parts.every((part) => typeof part === 'string') ? (
        parts.join('')
      ) : (
        <InsideText value>{parts}</InsideText>
      )}
    </NativeText>
  );
}

const letters = cachedStyle(
  (
    variant?: TextVariant,
    weight?: FontWeight,
    color?: string,
    align?: TextProps['align'],
    flex?: boolean,
  ) => ({
    writingDirection: 'rtl',
    fontSize: variant && typeScale[variant].size,
    lineHeight: variant && typeScale[variant].line,
    fontFamily: weight && fonts[weight],
    color,
    textAlign: align === 'center' ? 'center' : undefined,
    alignSelf: align === 'end' ? 'flex-end' : undefined,
    ...(flex ? FILL : { flexShrink: 1 }),
  }),
);
