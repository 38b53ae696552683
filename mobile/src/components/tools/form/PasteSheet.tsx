import { inputSummary, isBlank, readPastedTable, rowTitle } from '@pargar/calculators';
import type { Entries, ListField, Preset } from '@pargar/calculators';
import { useMemo, type ReactElement } from 'react';
import { useDevice } from '../../../device';
import { useDraftText } from '../../../hooks/useDraftText';
import { toolStrings } from '../../../strings/tools';
import { Button, Notice, Sheet, TextField } from '../../common';

interface PasteSheetProps {
  spec: ListField;
  open: boolean;
  onClose: () => void;
  toRow: (preset: Preset) => Entries;
  onRows: (rows: Entries[]) => void;
}

/** Shows how a pasted table was read, by its first and last rows, before it replaces the list. */
export function PasteSheet({ spec, open, onClose, toRow, onRows }: PasteSheetProps): ReactElement {
  const strings = toolStrings.paste;
  const { clipboard } = useDevice();
  const { value: text, onChange: setText } = useDraftText(`paste:${spec.label}`);
  const table = useMemo(() => (isBlank(text) ? undefined : readPastedTable(spec, text)), [spec, text]);
  const rows = table?.kind === 'rows' ? table.rows : [];
  const columns = Object.values(spec.columns).map(({ label }) => label);
  const preview = rows.flatMap((row, index) => {
    if (index >= 2 && index < rows.length - 1) return index === 2 ? '…' : [];
    return `${rowTitle(spec, index, rows.length)}: ${inputSummary(spec.columns, toRow(row))}`;
  });

  function accept(): void {
    onRows(rows.map((row) => toRow(row)));
    setText('');
    onClose();
  }

  return (
    <Sheet
      tall
      open={open}
      onClose={onClose}
      title={strings.open}
      subtitle={spec.label}
      footer={<Button label={strings.replace} disabled={rows.length === 0} onPress={accept} />}
    >
      <Button
        small
        variant="tinted"
        icon="clipboard-outline"
        label={strings.fromClipboard}
        onPress={() => void clipboard.read().then(setText)}
      />
      <TextField
        multiline
        autoCorrect={false}
        label={strings.label}
        hint={strings.hint(columns.join('، '))}
        error={table?.kind === 'error' ? table.message : undefined}
        value={text}
        onChange={setText}
      />
      {table?.kind === 'rows' && (
        <>
          <Notice
            hue="emerald"
            title={strings.found(rows.length, spec.rowName)}
            message={preview.join('\n')}
          />
          {table.notes.map((note) => (
            <Notice key={note} message={note} />
          ))}
        </>
      )}
    </Sheet>
  );
}
