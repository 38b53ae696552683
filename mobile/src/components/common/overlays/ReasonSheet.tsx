import { useState, type ReactElement } from 'react';
import { kitStrings } from '../../../strings/kit';
import { Button } from '../controls/Button';
import { Chip, ChipWrap } from '../controls/Chip';
import { Notice } from '../display/Notice';
import { TextField } from '../fields/TextField';
import { Sheet, type SheetProps } from './Sheet';

interface ReasonSheetProps extends Pick<SheetProps, 'open' | 'onClose' | 'title' | 'subtitle'> {
  value: string;
  onChange: (text: string) => void;
  label?: string;
  /** Common reasons; a tap adds one to the text. */
  presets?: readonly string[];
  maxLength?: number;
  submitLabel: string;
  destructive?: boolean;
  /** Resolves to whether the reason was saved. If so the sheet closes; if not the text stays. */
  onSubmit: (reason: string) => Promise<boolean>;
  error?: string;
  disabledReason?: string;
}

export function ReasonSheet(props: ReasonSheetProps): ReactElement {
  const {
    value,
    onChange,
    label = kitStrings.reason.label,
    presets = [],
    maxLength,
    submitLabel,
    destructive,
    onSubmit,
    error,
    disabledReason,
    ...sheet
  } = props;
  const [stage, setStage] = useState<'writing' | 'refused' | 'sending'>('writing');
  const reason = value.trim();
  const lines = reason ? reason.split('\n') : [];

  function togglePreset(preset: string): void {
    onChange(
      (lines.includes(preset) ? lines.filter((line) => line !== preset) : [...lines, preset]).join('\n'),
    );
  }

  async function submit(): Promise<void> {
    if (!reason) return setStage('refused');
    setStage('sending');
    try {
      if (await onSubmit(reason)) {
        sheet.onClose();
        onChange('');
      }
    } finally {
      setStage('writing');
    }
  }

  return (
    <Sheet
      {...sheet}
      footer={
        <Button
          label={submitLabel}
          variant={destructive ? 'danger' : 'primary'}
          loading={stage === 'sending'}
          disabledReason={disabledReason}
          onPress={submit}
        />
      }
    >
      {presets.length > 0 && (
        <ChipWrap>
          {presets.map((preset) => (
            <Chip
              key={preset}
              label={preset}
              selected={lines.includes(preset)}
              onPress={() => togglePreset(preset)}
            />
          ))}
        </ChipWrap>
      )}
      <TextField
        label={label}
        value={value}
        onChange={onChange}
        multiline
        maxLength={maxLength}
        error={stage === 'refused' && !reason ? kitStrings.reason.required : undefined}
      />
      {error ? <Notice hue="red" message={error} /> : null}
    </Sheet>
  );
}
