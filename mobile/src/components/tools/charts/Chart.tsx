import { formatValue, typedText, unitText } from '@pargar/calculators';
import type { CashFlowBlock, ChartBlock, Currency, SeriesBlock } from '@pargar/calculators';
import { RIALS_PER_TOMAN } from '@pargar/persian';
import type { ReactElement } from 'react';
import { toolStrings } from '../../../strings/tools';
import type { Hue } from '../../../theme';
import { Card, Column, Text, useMeasured } from '../../common';
import { upright } from '../result/Formula';
import { BarList } from './BarList';
import { GraphChart } from './GraphChart';
import { seriesHue } from './Plot';
import { PyramidChart } from './PyramidChart';
import { SeriesChart, type Plotted } from './SeriesChart';

function plotted(
  { title, categories, series, unit }: Omit<SeriesBlock, 'kind'>,
  currency: Currency,
  hues: Hue[] = [],
): Plotted {
  const perUnit = currency === 'toman' ? RIALS_PER_TOMAN : 1;
  const shownUnit = unitText({ value: series[0]?.values[0] ?? 0, unit }, currency);
  return {
    name: title ?? toolStrings.chart.name,
    unit: shownUnit ? upright(shownUnit) : '',
    categories: categories.map((category) => (typeof category === 'number' ? typedText(category) : category)),
    series: series.map(({ label, values }, order) => ({
      label,
      hue: hues[order] ?? seriesHue(order),
      values: values.map((value) => (typeof value === 'bigint' ? Number(String(value)) / perUnit : value)),
      text: (index) => formatValue({ value: values[index] ?? '—', unit }, currency),
    })),
  };
}

function plottedFlows(
  { title = toolStrings.chart.cashFlow, flows }: CashFlowBlock,
  currency: Currency,
): Plotted {
  const zero = typeof flows[0] === 'bigint' ? 0n : 0;
  const series = [
    { label: toolStrings.chart.inflow, values: flows.map((flow) => (flow > 0 ? flow : zero)) },
    { label: toolStrings.chart.outflow, values: flows.map((flow) => (flow < 0 ? flow : zero)) },
  ];
  return plotted({ title, categories: flows.map((_, period) => period), series }, currency, [
    'emerald',
    'red',
  ]);
}

interface ChartProps {
  block: ChartBlock;
  currency: Currency;
}

function Drawing({ block, currency, width }: ChartProps & { width: number }): ReactElement {
  switch (block.kind) {
    case 'graph':
      return <GraphChart block={block} width={width} />;
    case 'pyramid':
      return <PyramidChart block={block} width={width} />;
    case 'cashFlow':
      return <SeriesChart {...plottedFlows(block, currency)} shape="arrows" width={width} />;
    default:
      return block.kind === 'bars' && block.categories.some((name) => String(name).length > 4) ? (
        <BarList {...plotted(block, currency)} width={width} />
      ) : (
        <SeriesChart {...plotted(block, currency)} shape={block.kind} width={width} />
      );
  }
}

export function Chart({ block, currency }: ChartProps): ReactElement {
  const [width, measure] = useMeasured('width');
  return (
    <Card>
      <Column gap={4} onLayout={measure}>
        {block.title ? <Text variant="label">{upright(block.title)}</Text> : null}
        {width > 0 && <Drawing {...{ block, currency, width }} />}
      </Column>
    </Card>
  );
}
