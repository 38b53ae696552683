import { columnUnits, valueText, type Currency, type TableBlock, type Value } from '@pargar/calculators';
import { stripInvisible } from '@pargar/persian';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import { toolStrings } from '../../../strings/tools';
import { Card, Column, Icon, Row, Text, useMeasured } from '../../common';
import { Pager, usePage } from '../Pager';
import { upright } from './Formula';

const LETTER_WIDTH = 6.8;
const CELL_PADDING = 3;
/** The card's borders and a line's padding. */
const FRAME = 6;
/** Words wrap past this many letters; a number never does. */
const WRAP_AT = 14;

/** In Vazirmatn, «۳» is wide enough to break ۸۳٬۳۳۳٬۳۳۳ over two lines if it counts as one letter. */
const WIDTHS: Record<string, number> = { '۳': 1.2, '٬': 0.5, '٫': 0.8 };

const letters = (text: string): number =>
  [...stripInvisible(text)].reduce((sum, letter) => sum + (WIDTHS[letter] ?? 1), 0);
const longestWord = (text: string): number => Math.max(...text.split(' ').map(letters));

/** Widens the columns in view so that the edge cuts no number, which would then read as a smaller one. */
function fitColumns(needed: number[], room: number): { widths: number[]; overflows: boolean } {
  const upTo = (count: number): number => needed.slice(0, count).reduce((sum, width) => sum + width, 0);
  const inView = needed.findIndex((_, index) => upTo(index + 1) > room);
  if (inView <= 0) return { widths: needed, overflows: false };
  const extra = (room - upTo(inView)) / inView;
  return { widths: needed.map((width, index) => (index < inView ? width + extra : width)), overflows: true };
}

type Look = 'heading' | 'total' | 'chosen' | 'plain';

export function ResultTable({ block, currency }: { block: TableBlock; currency: Currency }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [room, measure] = useMeasured('width');
  const page = usePage(block.rows.length, block.highlight);
  const units = columnUnits(block, currency);
  const format = (row: readonly Value[]): string[] =>
    row.map((value, index) => valueText({ ...block.columns[index], value }, currency));
  const rows = block.rows.slice(page.from, page.to).map(format);
  const totals = block.totals && format(block.totals);

  const needed = block.columns.map(({ label }, index) => {
    const cells = [...rows, totals ?? []].map((row) => row[index] ?? '');
    const needs = cells.map((cell) => Math.max(longestWord(cell), Math.min(WRAP_AT, letters(cell))));
    return (
      Math.max(longestWord(`${label} ${units[index] ?? ''}`), ...needs) * LETTER_WIDTH * fontScale +
      2 * CELL_PADDING
    );
  });

  const { widths, overflows } = fitColumns(needed, room - FRAME);

  const line = (cells: string[], look: Look, key: string | number = look): ReactElement => (
    <Line key={key} role="row" padX={2} padY={8} align={look === 'heading' ? 'start' : 'center'} $look={look}>
      {widths.map((width, index) => (
        <Column
          key={index}
          role={look === 'heading' ? 'columnheader' : 'cell'}
          style={{ width, flexGrow: 1 }}
        >
          <Text
            variant="caption"
            align="center"
            weight={look === 'plain' ? 'regular' : 'semibold'}
            tone={look === 'chosen' ? 'emerald' : 'text'}
          >
            {cells[index]}
          </Text>
          {look === 'heading' && units[index] ? (
            <Text variant="caption" align="center" tone="muted">
              {upright(units[index])}
            </Text>
          ) : null}
        </Column>
      ))}
    </Line>
  );

  return (
    <Column gap={8} onLayout={measure}>
      <Pager {...page} />
      {overflows && (
        <Row gap={6}>
          <Icon name="swap-horizontal" size={14} tone="muted" />
          <Text variant="caption" tone="muted">
            {toolStrings.result.wideTable}
          </Text>
        </Row>
      )}
      <Frame pad={0}>
        <ScrollView horizontal persistentScrollbar tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
          <Column role="table" aria-label={block.title} style={{ flexGrow: 1 }}>
            {line(
              block.columns.map(({ label }) => label),
              'heading',
            )}
            {rows.map((cells, offset) =>
              line(cells, page.from + offset === block.highlight ? 'chosen' : 'plain', offset),
            )}
            {totals && line(totals, 'total')}
          </Column>
        </ScrollView>
      </Frame>
    </Column>
  );
}

const Frame = styled(Card)`
  overflow: hidden;
`;

const Line = styled(Row)<{ $look: Look }>`
  border-top-width: ${({ $look }) => ($look === 'heading' ? 0 : 1)}px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme: { colors, hues }, $look }) =>
    ({ heading: colors.well, total: colors.well, chosen: hues.emerald.tint, plain: colors.card })[$look]};
`;
