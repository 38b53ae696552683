import type { PyramidBlock } from '@pargar/calculators';
import { formatPercent } from '@pargar/persian';
import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { toolStrings } from '../../../strings/tools';
import { useTheme } from '../../../theme';
import { Row } from '../../common';
import { labelWidth, Legend, Plot } from './Plot';
import { axisOf, scaleOf } from './scale';

const ROW_HEIGHT = 18;
/** Men are on the left by the demographers' convention, whatever the page's direction. */
const SIDES = [
  { sex: 'male', direction: -1, hue: 'blue' },
  { sex: 'female', direction: 1, hue: 'amber' },
] as const;

export function PyramidChart({
  block: { groups, title },
  width,
}: {
  block: PyramidBlock;
  width: number;
}): ReactElement {
  const { hues } = useTheme();
  const total = groups.reduce((sum, { male, female }) => sum + male + female, 0) || 1;
  const share = (people: number): number => (100 * people) / total;
  const axis = axisOf([0, 1, ...groups.flatMap(({ male, female }) => [share(male), share(female)])]);
  const middle = width / 2;
  const spine = Math.max(...groups.map(({ label }) => labelWidth(label))) / 2;
  const reach = scaleOf(axis, spine, middle - 8);
  const floor = groups.length * ROW_HEIGHT;
  const top = (index: number): number => floor - (index + 1) * ROW_HEIGHT;
  const ticks = SIDES.flatMap(({ direction }) =>
    axis.ticks.map((tick) => ({
      x: middle + direction * reach(tick),
      y: floor + 14,
      text: formatPercent(tick),
    })),
  );

  return (
    <>
      <Row ltr justify="between">
        {SIDES.map(({ sex, hue }) => (
          <Legend key={sex} items={[{ label: toolStrings.chart[sex], hue }]} />
        ))}
      </Row>
      <Plot
        name={title ?? toolStrings.chart.pyramid}
        width={width}
        height={floor + 24}
        grid={ticks.map(({ x }) => `M${x} 0V${floor}`).join('')}
        axes={`M0 ${floor + 1}H${width}`}
        labels={[
          ...groups.map(({ label }, index) => ({ x: middle, y: top(index) + ROW_HEIGHT / 2, text: label })),
          ...ticks,
        ]}
      >
        {SIDES.flatMap(({ sex, direction, hue }) =>
          groups.map((group, index) => {
            const end = reach(share(group[sex]));
            return (
              <Rect
                key={sex + index}
                x={middle + (direction < 0 ? -end : spine)}
                y={top(index) + 1.5}
                width={Math.max(0, end - spine)}
                height={ROW_HEIGHT - 3}
                rx={2}
                fill={hues[hue].base}
              />
            );
          }),
        )}
      </Plot>
    </>
  );
}
