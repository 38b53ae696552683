import type { SeriesBlock } from '@pargar/calculators';
import { useState, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { toolStrings } from '../../../strings/tools';
import { useTheme, type Hue } from '../../../theme';
import { Text } from '../../common';
import { AxisName, FOOT, type Label, labelWidth, Legend, Plot, valueFrame } from './Plot';
import { axisOf, scaleOf, shortTicks } from './scale';

/** A chart's data, ready to draw. */
export interface Plotted {
  name: string;
  categories: string[];
  series: { label: string; hue: Hue; values: number[]; text: (index: number) => string }[];
  unit: string;
}

interface SeriesChartProps extends Plotted {
  shape: SeriesBlock['kind'] | 'arrows';
  width: number;
}

const WIDEST_BAR = 36;

/** Each series is one path, so 600 installments cost no more views than 12. */
export function SeriesChart({
  name,
  shape,
  categories,
  series,
  unit,
  width,
}: SeriesChartProps): ReactElement {
  const { colors, hues } = useTheme();
  const [touched, setTouched] = useState<number>();

  const baseOf = (order: number, index: number): number =>
    shape === 'stackedBars'
      ? series.slice(0, order).reduce((sum, { values }) => sum + (values[index] ?? 0), 0)
      : 0;
  const axis = axisOf([
    0,
    ...series.flatMap(({ values }, order) => values.map((value, index) => baseOf(order, index) + value)),
  ]);
  const { word, label } = shortTicks(axis);
  const { y, from, to, grid, labels } = valueFrame(axis, label, width);
  const x = scaleOf({ low: -0.5, high: categories.length - 0.5 }, from, to);
  const slot = (to - from) / categories.length;

  function pathOf(values: number[], order: number): string {
    const abreast = shape === 'bars' ? series.length : 1;
    // Gaps between very thin bars would only shimmer.
    const bar = Math.min(WIDEST_BAR, (slot < 5 ? slot : slot * 0.75) / abreast);
    const marks = values.map((value, index) => {
      if (value === 0) return '';
      const base = baseOf(order, index);
      if (shape === 'arrows') {
        const barb = Math.min(4, slot / 3);
        const back = Math.sign(value) * barb * 1.5;
        return `M${x(index)} ${y(0)}V${y(value)}m${-barb} ${back}l${barb} ${-back}l${barb} ${back}`;
      }
      const edge = x(index) + bar * ((shape === 'bars' ? order : 0) - abreast / 2);
      return `M${edge} ${y(base)}V${y(base + value)}h${bar}V${y(base)}Z`;
    });
    return marks.join('');
  }

  const needed = (Math.max(...categories.map(labelWidth)) + 6) / slot;
  const stride = [1, 2, 5, 10, 20, 50, 100].find((step) => step >= needed) ?? Math.ceil(needed);
  const tick = (index: number): Label => ({ x: x(index), y: FOOT, text: categories[index] ?? '' });
  const countsFromOne = Number(categories[0] === '۱');
  const ticks = categories.flatMap((_, index) => ((index + countsFromOne) % stride === 0 ? tick(index) : []));
  const stroked = shape === 'arrows';
  const caption = `${word} ${unit}`.trim();

  return (
    <>
      <AxisName name={caption} align="end" />
      <Plot
        {...{ name, width, grid }}
        axes={`M${from} ${y(0)}H${to}`}
        labels={[
          ...(touched === undefined ? [] : [{ ...tick(touched), tone: 'blue' } as const]),
          ...labels,
          ...ticks,
        ]}
        onTouch={(at) =>
          setTouched(Math.max(0, Math.min(categories.length - 1, Math.floor((at - from) / slot))))
        }
      >
        {series.map(({ hue, values }, order) => (
          <Path
            key={order}
            d={pathOf(values, order)}
            fill={stroked ? 'none' : hues[hue].base}
            stroke={stroked ? hues[hue].base : 'none'}
            strokeWidth={Math.min(2.5, slot)}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        ))}
        {touched !== undefined && (
          <Rect
            x={x(touched) - slot / 2}
            y={y(axis.high)}
            width={Math.max(2, slot)}
            height={y(axis.low) - y(axis.high)}
            fill={colors.text}
            opacity={slot < 5 ? 0.6 : 0.12}
          />
        )}
      </Plot>
      <Legend
        items={series.map(({ label: title, hue, text }) => ({
          hue,
          label: touched === undefined ? title : `${title}: ${text(touched)}`,
        }))}
      />
      {touched === undefined && (
        <Text variant="caption" tone="muted">
          {toolStrings.chart.touch}
        </Text>
      )}
    </>
  );
}
