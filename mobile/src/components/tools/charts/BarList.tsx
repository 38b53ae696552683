import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { Column, Row, Text } from '../../common';
import { Legend } from './Plot';
import type { Plotted } from './SeriesChart';

const BAR_HEIGHT = 12;
/** The rest of the width is for the longest bar's figure. */
const LONGEST_BAR = 0.62;

/** Bars that lie down, for categories whose names would not fit under standing ones. */
export function BarList({ categories, series, width }: Plotted & { width: number }): ReactElement {
  const { hues } = useTheme();
  const largest = Math.max(...series.flatMap(({ values }) => values.map(Math.abs))) || 1;
  return (
    <Column gap={8}>
      {series.length > 1 && <Legend items={series} />}
      {categories.map((category, index) => (
        <Column key={index} accessible>
          <Text variant="caption" weight="semibold">
            {category}
          </Text>
          {series.map(({ label, hue, values, text }) => {
            const value = values[index] ?? 0;
            const length = Math.max(2, (Math.abs(value) / largest) * width * LONGEST_BAR);
            return (
              <Row key={label} gap={6}>
                <Svg width={length} height={BAR_HEIGHT}>
                  <Rect
                    width={length}
                    height={BAR_HEIGHT}
                    rx={3}
                    fill={hues[value < 0 ? 'grey' : hue].base}
                  />
                </Svg>
                <Text variant="caption" tone="muted">
                  {text(index)}
                </Text>
              </Row>
            );
          })}
        </Column>
      ))}
    </Column>
  );
}
