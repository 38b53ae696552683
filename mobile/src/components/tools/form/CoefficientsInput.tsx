import { coefficientKey, type CoefficientsField } from '@pargar/calculators';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Column, NumberField, Row, SignKey, Text, useDigits } from '../../common';

/** With more boxes than this in a row, the ± key moves above its box to leave room for digits. */
const ROOMY_ROW = 3;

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
        <Row ltr justify="between">
          <Text ltr variant="label">
            {symbol}
          </Text>
          <SignKey {...binding} />
        </Row>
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
  return (
    <Column role="group" aria-label={spec.label} gap={4}>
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
              narrow={symbols.length > ROOMY_ROW}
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
