import type { Point } from '@pargar/calculators';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { styled } from 'styled-components/native';
import { useTheme, type Hue, type Tone } from '../../../theme';
import { Row, Text } from '../../common';
import { scaleOf, type Axis, type Scale } from './scale';

const PLOT_HEIGHT = 190;
/** The middle of the labels under a plot. */
export const FOOT = PLOT_HEIGHT - 10;
const LABEL_HEIGHT = 20;
const SERIES_HUES: Hue[] = ['blue', 'amber', 'emerald', 'orange', 'violet', 'red'];

export const seriesHue = (index: number): Hue => SERIES_HUES[index] ?? 'grey';
export const labelWidth = (text: string): number => text.length * 6.5;
export const linePath = (points: readonly Point[]): string =>
  points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');

/** Text centred on a point. */
export interface Label extends Point {
  text: string;
  tone?: Tone;
}

export interface ValueFrame {
  y: Scale;
  /** The plot's sides, clear of the tick labels. */
  from: number;
  to: number;
  grid: string;
  labels: Label[];
}

/** The value axis, with its grid lines and labels. */
export function valueFrame(axis: Axis, label: (tick: number) => string, width: number): ValueFrame {
  const y = scaleOf(axis, PLOT_HEIGHT - 26, 10);
  const margin = Math.max(...axis.ticks.map((tick) => labelWidth(label(tick))));
  const [from, to] = [margin + 8, width - 4];
  return {
    y,
    from,
    to,
    grid: axis.ticks.map((tick) => `M${from} ${y(tick)}H${to}`).join(''),
    labels: axis.ticks.map((tick) => ({ x: margin / 2, y: y(tick), text: label(tick) })),
  };
}

/** Keeps labels inside the plot, and drops each one that would cover an earlier one. */
function withoutOverlaps(labels: Label[], width: number): Label[] {
  const kept: Label[] = [];
  for (const label of labels) {
    const half = labelWidth(label.text) / 2;
    const x = Math.max(half, Math.min(width - half, label.x));
    const covers = (other: Label): boolean =>
      Math.abs(other.y - label.y) < 14 && Math.abs(other.x - x) < half + labelWidth(other.text) / 2 + 2;
    if (!kept.some(covers)) kept.push({ ...label, x });
  }
  return kept;
}

/** What an axis measures, written above or below the plot. */
export function AxisName({ name, align }: { name?: string; align: 'center' | 'end' }): ReactElement | null {
  return name ? (
    <Text variant="caption" tone="muted" align={align}>
      {name}
    </Text>
  ) : null;
}

interface PlotProps {
  name: string;
  width: number;
  height?: number;
  grid: string;
  /** The zero lines. */
  axes: string;
  /** The most important first. */
  labels: Label[];
  onTouch?: (x: number) => void;
  children: ReactNode;
}

/** Labels are ordinary Text over the drawing, since SVG text does not join Persian letters on every phone. */
export function Plot({
  name,
  width,
  height = PLOT_HEIGHT,
  grid,
  axes,
  labels,
  onTouch,
  children,
}: PlotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={name} style={{ height }}>
      <Svg width={width} height={height}>
        <Path d={grid} stroke={colors.border} />
        <Path d={axes} stroke={colors.outline} />
        {children}
      </Svg>
      {withoutOverlaps(labels, width).map(({ x, y, text, tone }, index) => {
        const room = labelWidth(text) * 1.4 + 8;
        return (
          <Pinned
            key={index}
            variant="caption"
            align="center"
            tone={tone ?? 'muted'}
            weight={tone ? 'semibold' : 'regular'}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={{ width: room, top: y - LABEL_HEIGHT / 2, insetInlineEnd: x - room / 2 }}
          >
            {text}
          </Pinned>
        );
      })}
      {onTouch && (
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => onTouch(event.nativeEvent.locationX)}
        />
      )}
    </View>
  );
}

export function Legend({ items }: { items: { label: string; hue: Hue }[] }): ReactElement {
  return (
    <Keys wrap>
      {items.map(({ label, hue }, index) => (
        <Row key={index} gap={6}>
          <Dot $hue={hue} />
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </Keys>
  );
}

const Pinned = styled(Text)`
  position: absolute;
`;

const Keys = styled(Row)`
  column-gap: 16px;
`;

const Dot = styled(View)<{ $hue: Hue }>`
  width: 10px;
  height: 10px;
  border-radius: 5px;
  background-color: ${({ theme, $hue }) => theme.hues[$hue].base};
`;
