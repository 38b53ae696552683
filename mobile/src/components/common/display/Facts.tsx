import { Fragment, type ReactElement, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import type { Hue, Tone } from '../../../theme';
import { IconTile, type IconName } from '../base/Icon';
import { Column, Divider, Grid, inRows, Row } from '../base/Layout';
import { Text } from '../base/Text';
import { useCramped } from '../frame/room';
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

interface Shortcut {
  label: string;
  icon: IconName;
  hue?: Hue;
  onPress: () => void;
}

/** Four to a row, each an icon over a word; where words would not fit, two, with the icon beside. */
export function ShortcutTiles({ shortcuts }: { shortcuts: readonly Shortcut[] }): ReactElement {
  const cramped = useCramped();
  const Stack = cramped ? Row : Column;
  return (
    <Grid columns={cramped ? 2 : 4} gap={8}>
      {shortcuts.map(({ label, icon, hue, onPress }) => (
        <ShortcutCard key={label} padX={cramped ? 6 : 2} padY={10} onPress={onPress}>
          <Stack align="center" gap={6}>
            <IconTile icon={icon} hue={hue} size={cramped ? 30 : 40} />
            <Text variant="caption" weight="semibold" align={cramped ? 'start' : 'center'}>
              {label}
            </Text>
          </Stack>
        </ShortcutCard>
      ))}
    </Grid>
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

const ShortcutCard = styled(Card)`
  flex-grow: 1;
  justify-content: flex-start;
`;
