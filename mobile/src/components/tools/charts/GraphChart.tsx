import { num, type GraphBlock, type Point } from '@pargar/calculators';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { toolStrings } from '../../../strings/tools';
import { useTheme } from '../../../theme';
import { upright } from '../result/Formula';
import {
  AxisName,
  FOOT,
  type Label,
  labelWidth,
  Legend,
  linePath,
  Plot,
  seriesHue,
  valueFrame,
} from './Plot';
import { axisOf, scaleOf, shortTicks } from './scale';

/** Points all along a line, which may have been given by its ends alone. */
function along(line: Point[]): Point[] {
  return line.flatMap((from, index) => {
    const to = line[index + 1] ?? from;
    const steps = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / 8) || 1;
    return Array.from({ length: steps }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / steps,
      y: from.y + ((to.y - from.y) * step) / steps,
    }));
  });
}

/** The first place around a mark that the curves leave free. */
function besideMark(mark: Point, text: string, drawn: Point[]): Label {
  const half = labelWidth(text) / 2;
  const places = [0, half + 4, -half - 4].flatMap((dx) =>
    [-16, 16, -26, 26, -38, 38, -52, 52].map((dy) => ({ x: mark.x + dx, y: mark.y + dy })),
  );
  const free = places.find(
    ({ x, y }) =>
      y > 4 &&
      y < FOOT - 14 &&
      drawn.every((point) => Math.abs(point.x - x) > half + 2 || Math.abs(point.y - y) > 10),
  );
  return { ...(free ?? { x: mark.x, y: mark.y - 16 }), text, tone: 'emerald' };
}

export function GraphChart({ block, width }: { block: GraphBlock; width: number }): ReactElement {
  const { colors, hues } = useTheme();
  const { curves, marks = [] } = block;
  const points = [...curves.flatMap((curve) => curve.points), ...marks];
  const across = axisOf(
    points.map(({ x }) => x),
    false,
  );
  const heights = points.map(({ y }) => y);
  const { low, high } = axisOf(heights, false);
  // Zero is shown unless that would flatten the curve.
  const up = axisOf(Math.max(low, -high) > 2 * (high - low) ? heights : [0, ...heights]);
  const { word, label } = shortTicks(up);
  const { y, from, to, grid, labels } = valueFrame(up, label, width);
  const x = scaleOf(across, from, to);
  const place = (point: Point): Point => ({ x: x(point.x), y: y(point.y) });
  const drawn = curves.map((curve) => curve.points.map(place));

  const markLabels = marks.map((mark) => {
    const text = mark.label ?? `(${num(mark.x, { digits: 4 })}, ${num(mark.y, { digits: 4 })})`;
    return besideMark(place(mark), upright(text), drawn.flatMap(along));
  });
  const ticks = across.ticks.map((tick) => ({ x: x(tick), y: FOOT, text: num(tick, { digits: 12 }) }));
  const caption = [block.yLabel && upright(block.yLabel), word].filter(Boolean).join('، ');
  const yAxis = across.low <= 0 && across.high >= 0 ? `M${x(0)} ${y(up.low)}V${y(up.high)}` : '';

  return (
    <>
      <AxisName name={caption} align="end" />
      <Plot
        name={block.title ?? toolStrings.chart.name}
        width={width}
        grid={grid}
        axes={`M${from} ${y(0)}H${to}${yAxis}`}
        labels={[...markLabels, ...labels, ...ticks]}
      >
        {drawn.map((curve, index) => (
          <Path
            key={index}
            d={linePath(curve)}
            fill="none"
            stroke={hues[seriesHue(index)].base}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        ))}
        {marks.map(place).map((mark, index) => (
          <Circle
            key={index}
            cx={mark.x}
            cy={mark.y}
            r={5}
            fill={hues.emerald.text}
            stroke={colors.card}
            strokeWidth={2}
          />
        ))}
      </Plot>
      <AxisName name={block.xLabel && upright(block.xLabel)} align="center" />
      {curves.length > 1 && (
        <Legend
          items={curves.map((curve, index) => ({ label: upright(curve.label ?? ''), hue: seriesHue(index) }))}
        />
      )}
    </>
  );
}
