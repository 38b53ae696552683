import { matchRanges, type Query } from '@pargar/persian';
import type { ReactElement, ReactNode } from 'react';
import { Text, type TextProps } from '../common';

const LEFT_TO_RIGHT_MARK = '\u200e';

/** Text isolates a lone C++ or .NET; the marks keep it in order with the Latin words beside it. */
const heldInPlace = (word: string): string =>
  /^[ -~]+$/.test(word) && /^\.|[+#]$/.test(word) ? LEFT_TO_RIGHT_MARK + word + LEFT_TO_RIGHT_MARK : word;

interface MarkedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** A parsed query marks what the server matches; plain text marks any word that starts so. */
  query: Query | string;
}

/** Marks whole words only, since a change of style inside a Persian word would break its joining. */
export function MarkedText({ text, query, ...look }: MarkedTextProps): ReactElement {
  const parts: ReactNode[] = [];
  let shown = 0;
  for (const { start, end } of matchRanges(query, text)) {
    parts.push(
      text.slice(shown, start),
      <Text key={start} tone="blue" weight="bold">
        {heldInPlace(text.slice(start, end))}
      </Text>,
    );
    shown = end;
  }
  return <Text {...look}>{[...parts, text.slice(shown)]}</Text>;
}
