import { hasPersianLetters } from '@pargar/calculators';
import { ltr } from '@pargar/persian';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Column, Row, Text, useDigits } from '../../common';
import { POWER, termsOf } from './terms';

/** Keeps a Latin unit or symbol, such as °C, in its own order inside Persian text. */
export const upright = (text: string): string =>
  hasPersianLetters(text) ? text : ltr(text.replace('%', '٪'));

function Term({ text }: { text: string }): ReactElement {
  const parts = text.split(POWER);
  if (parts.length === 1) return <Text ltr>{text}</Text>;
  return (
    <Row ltr align="start">
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          <Text key={index} ltr>
            {part}
          </Text>
        ) : (
          <Power key={index} ltr variant="caption">
            {part.replace(/[()]/g, '')}
          </Power>
        ),
      )}
    </Row>
  );
}

/** Every part of a broken line stays on the left, and whatever follows ^ is raised. */
export function Formula({ children }: { children: string }): ReactElement {
  const digits = useDigits();
  return (
    <Column accessible role="math" aria-label={digits(children)} gap={2}>
      {children.split('\n').map((line, row) => (
        <Terms key={row} ltr wrap>
          {termsOf(line).map((term, index) => (
            <Term key={index} text={term} />
          ))}
        </Terms>
      ))}
    </Column>
  );
}

const Power = styled(Text)`
  margin-top: -4px;
`;

const Terms = styled(Row)`
  column-gap: 4px;
`;
