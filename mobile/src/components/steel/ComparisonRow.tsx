import type { SteelProperty, SteelSection } from '@pargar/calculators';
import { formatNumber, formatPercent } from '@pargar/persian';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Column, Row, Text } from '../common';

function change(value?: number, base?: number): string {
  if (!value || !base || value === base) return '';
  const percent = 100 * (value / base - 1);
  return (percent > 0 ? '+' : '') + formatPercent(percent, { significant: 2, maxDecimals: 2 });
}

/** One property of each section, with a bar and its difference from the first section's. */
export function ComparisonRow({
  property,
  sections,
}: {
  property: SteelProperty;
  sections: readonly SteelSection[];
}): ReactElement {
  const values = sections.map((section) => section[property.key]);
  const largest = Math.max(...values.map((value) => value ?? 0));
  return (
    <Column accessible gap={2} padY={6}>
      <Row justify="between" gap={8}>
        <Text variant="secondary">{property.label}</Text>
        <Text variant="caption" tone="muted" ltr>{`${property.symbol} (${property.unit})`}</Text>
      </Row>
      <Row gap={12} align="stretch">
        {values.map((value, index) => (
          <Column key={index} flex gap={2}>
            <Text weight="bold">{value ? formatNumber(value) : '—'}</Text>
            <Track>
              <Bar $largest={value === largest} style={{ width: `${(100 * (value ?? 0)) / largest}%` }} />
            </Track>
            <Text variant="caption" tone="muted" ltr>
              {change(value, values[0])}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const Track = styled(View)`
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.well};
`;

const Bar = styled(View)<{ $largest: boolean }>`
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme, $largest }) => theme.hues[$largest ? 'blue' : 'grey'].base};
`;
