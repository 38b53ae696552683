import { hasPersianLetters, unitText, valueText } from '@pargar/calculators';
import type { Block, Currency, PlainBlock, Reading, StepsBlock, TabsBlock } from '@pargar/calculators';
import { Fragment, memo, useState, type ReactElement } from 'react';
import { toolStrings } from '../../../strings/tools';
import {
  Button,
  Card,
  Column,
  Divider,
  FigureCard,
  KeyValueRows,
  Notice,
  SectionTitle,
  Segments,
  Text,
  type Fact,
} from '../../common';
import { Chart } from '../charts/Chart';
import { useHandOver } from '../useHandOver';
import { Formula, upright } from './Formula';
import { ResultTable } from './ResultTable';

const tones = { good: 'emerald', bad: 'red' } as const;

function factOf(reading: Reading, currency: Currency): Fact {
  const { label } = reading;
  const value = valueText(reading, currency);
  const unit = unitText(reading, currency);
  if (unit === '٪') return { label, value: value + unit };
  return { label, value, unit, ltr: !hasPersianLetters(value + (unit ?? '')) };
}

function Steps({ steps }: StepsBlock): ReactElement {
  return (
    <Card gap={10}>
      {steps.map(({ text, formula }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Column gap={2}>
            <Text variant="secondary" tone={formula ? 'muted' : 'text'}>
              {text}
            </Text>
            {formula ? <Formula>{formula}</Formula> : null}
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}

function PlainResult({ block, currency }: { block: PlainBlock; currency: Currency }): ReactElement {
  const handOver = useHandOver();
  switch (block.kind) {
    case 'figure': {
      const fact = factOf(block, currency);
      return (
        <FigureCard
          {...fact}
          ltr={block.ltr ?? fact.ltr}
          hint={block.note}
          gradient={block.tone === 'bad' ? 'failure' : 'figure'}
        />
      );
    }
    case 'rows':
      return (
        <KeyValueRows
          rows={block.rows.map((row) => ({
            ...factOf(row, currency),
            symbol: row.symbol && upright(row.symbol),
            note: row.note,
            strong: row.strong,
            tone: row.tone && tones[row.tone],
          }))}
        />
      );
    case 'table':
      return <ResultTable block={block} currency={currency} />;
    case 'steps':
      return <Steps {...block} />;
    case 'warning':
      return <Notice hue={block.tone === 'info' ? 'blue' : 'amber'} message={block.text} />;
    case 'handOver':
      return (
        <Button
          variant="tinted"
          icon="arrow-forward"
          label={block.label}
          onPress={() => handOver(block.toolId, block.preset)}
        />
      );
    default:
      return <Chart block={block} currency={currency} />;
  }
}

function Tabs({ tabs, currency }: TabsBlock & { currency: Currency }): ReactElement {
  const [chosen, setChosen] = useState(0);
  const tab = tabs[chosen];
  return (
    <>
      <Segments
        options={tabs.map(({ label }, value) => ({ label, value }))}
        value={chosen}
        onChange={setChosen}
      />
      {tab && <ResultBlocks key={chosen} blocks={tab.blocks} currency={currency} tabLabel={tab.label} />}
    </>
  );
}

function titleOf(block: PlainBlock): string | undefined {
  if (block.kind === 'steps') return toolStrings.result.steps;
  return block.kind === 'rows' || block.kind === 'table' ? block.title : undefined;
}

interface ResultBlocksProps {
  blocks: readonly Block[];
  currency: Currency;
  /** A block does not repeat the label of its tab. */
  tabLabel?: string;
}

export const ResultBlocks = memo(function Blocks({
  blocks,
  currency,
  tabLabel,
}: ResultBlocksProps): ReactElement[] {
  return blocks.map((block, index) => {
    if (block.kind === 'tabs') return <Tabs key={index} {...block} currency={currency} />;
    const title = titleOf(block);
    return (
      <Fragment key={index}>
        {title && title !== tabLabel ? <SectionTitle title={title} /> : null}
        <PlainResult block={block} currency={currency} />
      </Fragment>
    );
  });
});
