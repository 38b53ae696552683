import type { ReactElement } from 'react';
import { welcomeStrings as words } from '../../strings/home';
import { Button, Sheet } from '../common';
import { OwnFieldForm, useOwnFieldDraft } from './OwnFieldForm';

export function OwnFieldSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useOwnFieldDraft();

  function save(): void {
    form.save();
    onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={words.sheetTitle}
      subtitle={words.sheetHint}
      footer={<Button label={words.save} onPress={save} />}
    >
      <OwnFieldForm {...form} />
    </Sheet>
  );
}
