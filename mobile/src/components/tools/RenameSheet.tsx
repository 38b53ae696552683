import { MAX_TEXT_LENGTH } from '@pargar/calculators';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useAppDispatch } from '../../hooks/useStore';
import { type Calculation, calculationSaved } from '../../store/slices/toolHistory';
import { toolStrings } from '../../strings/tools';
import { Button, Sheet, TextField } from '../common';

const strings = toolStrings.history;

interface RenameSheetProps {
  calculation: Calculation;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function RenameSheet({ calculation, onClose }: RenameSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { form, dropDraft } = useDraftForm(`calculation:${calculation.id}`, {
    defaultValues: { name: calculation.name },
  });
  const { value: name, onChange } = useController({ control: form.control, name: 'name' }).field;
  const tooLong = name.length > MAX_TEXT_LENGTH;

  function rename(): void {
    if (tooLong) return;
    dispatch(calculationSaved({ ...calculation, name: name.trim() }));
    dropDraft();
    onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={strings.rename}
      footer={<Button label={strings.keepName} onPress={rename} />}
    >
      <TextField
        label={strings.name}
        placeholder={strings.namePlaceholder}
        maxLength={MAX_TEXT_LENGTH}
        error={tooLong ? strings.longName : undefined}
        value={name}
        onChange={onChange}
        onSubmitEditing={rename}
      />
    </Sheet>
  );
}
