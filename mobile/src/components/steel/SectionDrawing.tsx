import { flangeSlope, type SteelSection } from '@pargar/calculators';
import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { steelStrings } from '../../strings/steel';
import { fonts, layout, typeScale, useTheme } from '../../theme';
import { Card, Column, Row, Text, useDigits } from '../common';
import { planDrawing } from './drawingPlan';
import { outlinePath } from './SectionShape';

const WIDEST = 420;
const PADDING = 12;
/** From the middle of a label to its baseline. */
const BASELINE = 4;

export function SectionDrawing({ section }: { section: SteelSection }): ReactElement {
  const { colors, hues } = useTheme();
  const digits = useDigits();
  const width = Math.min(WIDEST, useSafeAreaFrame().width - 2 * (layout.gutter + PADDING));
  const { height, placement, dimensions, axes, labels } = planDrawing(section, width);
  return (
    <Card pad={PADDING} gap={0}>
      <Column accessible role="img" aria-label={steelStrings.drawing(section.spokenName)} align="center">
        <Svg width={width} height={height}>
          <Path
            d={outlinePath(section, placement)}
            fill={hues.blue.border}
            stroke={hues.blue.text}
            strokeWidth={1.25}
          />
          <Path d={axes} stroke={colors.outline} strokeWidth={0.75} strokeDasharray="9 3 2 3" />
          <Path d={dimensions} fill="none" stroke={colors.muted} strokeWidth={0.75} />
          {labels.map(({ text, x, y, upright }, index) => (
            <SvgText
              key={index}
              x={x}
              y={y + BASELINE}
              transform={upright ? `rotate(-90 ${x} ${y})` : undefined}
              textAnchor="middle"
              fontFamily={fonts.regular}
              fontSize={typeScale.secondary.size}
              fill={colors.text}
            >
              {digits(text)}
            </SvgText>
          ))}
        </Svg>
      </Column>
      <Row justify="between" gap={8}>
        <Text variant="caption" tone="muted">
          {steelStrings.millimetres}
        </Text>
        <Text variant="caption" tone="muted">
          {steelStrings.flanges(flangeSlope(section))}
        </Text>
      </Row>
    </Card>
  );
}
