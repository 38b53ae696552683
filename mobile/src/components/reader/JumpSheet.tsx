import { parseNumber } from '@pargar/persian';
import { type ReactElement, useState } from 'react';
import { readerStrings } from '../../strings/reader';
import { Button, NumberField, Sheet } from '../common';

interface Props {
  open: boolean;
  pages: number;
  onJump: (page: number) => void;
  onClose: () => void;
}

export function JumpSheet({ open, pages, onJump, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const text = readerStrings.jump;

  function change(next: string): void {
    setTyped(next);
    setRefused(false);
  }

  function jump(): void {
    const reading = parseNumber(typed);
    const page = reading.kind === 'number' ? reading.value : NaN;
    if (!Number.isInteger(page) || page < 1 || page > pages) return setRefused(true);
    onJump(page);
    onClose();
    change('');
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={text.title}
      footer={<Button label={text.action} onPress={jump} />}
    >
      <NumberField
        integer
        autoFocus
        label={text.label}
        hint={text.range(pages)}
        error={refused ? text.range(pages) : undefined}
        value={typed}
        onChange={change}
        onSubmitEditing={jump}
      />
    </Sheet>
  );
}
