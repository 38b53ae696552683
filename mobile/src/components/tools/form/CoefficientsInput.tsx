import { coefficientKey, type CoefficientsField } from '@pargar/calculators';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { styled } from 'styled-components/native';
import { radius } from '../../../theme';
import { Column, NumberField, Row, SignKey, Text, useDigits, useRoom } from '../../common';

/** With less of the window than this for each box, the ± key moves above it to leave room for digits. */
const ROOM_FOR_A_KEY = 115;

function Coefficient({
  symbol,
  path,
  narrow,
}: {
  symbol: string;
  path: string;
  narrow: boolean;
}): ReactElement {
  const { field, fieldState } = useController({ name: path });
  const binding = { label: symbol, value: useDigits()(field.value ?? ''), onChange: field.onChange };
  return (
    <Column flex>
      {narrow && (
        <Cap ltr justify="between">
          <Text ltr variant="label">
            {symbol}
          </Text>
          <SignKey {...binding} />
        </Cap>
      )}
      <NumberField
        {...binding}
        ref={field.ref}
        align={narrow ? 'center' : 'end'}
        hideLabel={narrow}
        signed={!narrow}
        error={fieldState.error?.message}
        onBlur={field.onBlur}
      />
    </Column>
  );
}

export function CoefficientsInput({ spec, path }: { spec: CoefficientsField; path: string }): ReactElement {
  const room = useRoom();
  return (
    <Column role="group" aria-label={spec.label} gap={8}>
      <Text ltr variant="header" align="center">
        {spec.formula}
      </Text>
      {spec.symbols.map((symbols, row) => (
        <Row key={row} ltr gap={8} align="start">
          {symbols.map((symbol, column) => (
            <Coefficient
              key={column}
              symbol={symbol}
              path={`${path}.${row}.${coefficientKey(column)}`}
              narrow={room / symbols.length < ROOM_FOR_A_KEY}
            />
          ))}
        </Row>
      ))}
      {spec.hint ? (
        <Text variant="caption" tone="muted">
          {spec.hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** Joined to the box under it, since bare symbols and keys in a row would read as the formula a ± b ± c. */
const Cap = styled(Row)`
  margin-bottom: -${2 * radius.control}px;
  padding-bottom: ${2 * radius.control}px;
  padding-inline-end: 6px;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.hues.blue.tint};
`;
