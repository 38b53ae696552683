import { Fragment, type ReactElement, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import type { Hue, Tone } from '../../../theme';
import { IconTile, type IconName } from '../base/Icon';
import { Column, Divider, inRows, Row } from '../base/Layout';
import { Text } from '../base/Text';
import { Card } from './Card';

export interface Fact {
  label: string;
  value: string;
  /** Small and grey, after the value. */
  unit?: string;
  /** The value and its unit read left to right. */
  ltr?: boolean;
  tone?: Tone;
}

/** Absent entries are skipped, so that a list can be written with `&&`. */
type Entries<T> = readonly (T | null | undefined | false | '')[];

function present<T>(entries: Entries<T>): T[] {
  return entries.flatMap((entry) => (entry ? [entry] : []));
}

function aside(text: string | undefined): ReactNode {
  return text ? <Text variant="caption" tone="muted">{` ${text}`}</Text> : null;
}

interface FactTilesProps {
  facts: Entries<Fact & { onPress?: () => void }>;
  columns?: number;
}

export function FactTiles({ facts, columns = 2 }: FactTilesProps): ReactElement {
  return (
    <Column gap={10}>
      {inRows(present(facts), columns).map((row, index) => (
        <Row key={index} gap={10} align="stretch">
          {row.map(({ label, value, unit, ltr, tone, onPress }) => (
            <Card key={label} flex gap={0} padX={12} padY={8} onPress={onPress}>
              <Text variant="caption" tone="muted">
                {label}
              </Text>
              <Text weight="bold" tone={tone} ltr={ltr}>
                {value}
                {aside(unit)}
              </Text>
            </Card>
          ))}
        </Row>
      ))}
    </Column>
  );
}

interface KeyValueRowsProps {
  /** `symbol` is grey, after the label, and `note` under the row; `strong` marks a total. */
  rows: Entries<Fact & { symbol?: string; note?: string; strong?: boolean }>;
  /** Without the card around them. */
  bare?: boolean;
}

export function KeyValueRows({ rows, bare }: KeyValueRowsProps): ReactElement {
  const lines = present(rows).map(({ label, symbol, note, value, unit, ltr, tone, strong }, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider />}
      <Row accessible gap={12} padY={10} justify="between">
        <Text variant="secondary" weight={strong ? 'bold' : 'regular'}>
          {label}
          {aside(symbol)}
        </Text>
        <Value variant={strong ? 'header' : 'strong'} weight="bold" tone={tone} ltr={ltr}>
          {value}
          {aside(unit)}
        </Value>
      </Row>
      {note ? (
        <Note variant="caption" tone="muted">
          {note}
        </Note>
      ) : null}
    </Fragment>
  ));
  return bare ? (
    <Column>{lines}</Column>
  ) : (
    <Card gap={0} padY={2}>
      {lines}
    </Card>
  );
}

interface ShortcutTileProps {
  label: string;
  icon: IconName;
  hue?: Hue;
  onPress: () => void;
}

/** An icon over a word, for a Grid of shortcuts. */
export function ShortcutTile({ label, icon, hue, onPress }: ShortcutTileProps): ReactElement {
  return (
    <Shortcut align="center" gap={6} padX={2} padY={10} onPress={onPress}>
      <IconTile icon={icon} hue={hue} />
      <Text variant="caption" weight="semibold" align="center">
        {label}
      </Text>
    </Shortcut>
  );
}

const Value = styled(Text)`
  flex-shrink: 0;
  max-width: 65%;
`;

const Note = styled(Text)`
  margin-top: -10px;
  margin-bottom: 8px;
`;

const Shortcut = styled(Card)`
  flex-grow: 1;
  justify-content: flex-start;
`;
