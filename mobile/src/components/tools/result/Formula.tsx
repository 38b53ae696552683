import { hasPersianLetters } from '@pargar/calculators';
import { ltr } from '@pargar/persian';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Column, Row, Text, useDigits } from '../../common';

/** Keeps a Latin unit or symbol, such as °C, in its own order inside Persian text. */
export const upright = (text: string): string =>
  hasPersianLetters(text) ? text : ltr(text.replace('%', '٪'));

/** A long line breaks before an operator, and every part of it stays on the left. */
export function Formula({ children }: { children: string }): ReactElement {
  const digits = useDigits();
  return (
    <Column accessible role="math" aria-label={digits(children)} gap={2}>
      {children.split('\n').map((line, row) => (
        <Terms key={row} ltr wrap>
          {line.split(/ (?=[=≈≤≥<>→⇒+−×/±] )/).map((term, index) => (
            <Text key={index} ltr>
              {term}
            </Text>
          ))}
        </Terms>
      ))}
    </Column>
  );
}

const Terms = styled(Row)`
  column-gap: 4px;
`;
