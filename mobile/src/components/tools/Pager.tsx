import { useState, type ReactNode } from 'react';
import { toolStrings } from '../../strings/tools';
import { Chip, IconButton, OptionSheet, Row } from '../common';

/** Two years of a monthly schedule. Drawing one page keeps a list of any length cheap. */
const PAGE_SIZE = 24;

export interface Page {
  from: number;
  to: number;
  count: number;
  showRow: (index: number) => void;
}

export function usePage(count: number, firstRow = 0): Page {
  const [row, showRow] = useState(firstRow);
  const from = Math.floor(Math.max(0, Math.min(row, count - 1)) / PAGE_SIZE) * PAGE_SIZE;
  return { from, to: Math.min(count, from + PAGE_SIZE), count, showRow };
}

export function Pager({ from, to, count, showRow }: Page): ReactNode {
  const [choosing, setChoosing] = useState(false);
  if (count <= PAGE_SIZE) return null;
  const strings = toolStrings.pager;
  const label = (start: number): string =>
    strings.range(start + 1, Math.min(count, start + PAGE_SIZE), count);
  const starts = Array.from({ length: Math.ceil(count / PAGE_SIZE) }, (_, page) => page * PAGE_SIZE);
  return (
    <Row justify="between">
      <IconButton
        variant="outlined"
        icon="chevron-back"
        label={strings.previous}
        disabled={from === 0}
        onPress={() => showRow(from - 1)}
      />
      <Chip label={label(from)} endIcon="chevron-down" onPress={() => setChoosing(true)} />
      <IconButton
        variant="outlined"
        icon="chevron-forward"
        label={strings.next}
        disabled={to === count}
        onPress={() => showRow(to)}
      />
      <OptionSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={strings.title}
        options={starts.map((value) => ({ value, label: label(value) }))}
        value={from}
        onChange={showRow}
      />
    </Row>
  );
}
