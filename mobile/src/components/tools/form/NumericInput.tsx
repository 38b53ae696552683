import { isSigned, readNumber, readNumeric, regroup, typedText, unitKey, unitsOf } from '@pargar/calculators';
import type { FieldUnit, NumericField } from '@pargar/calculators';
import { tomanInWords } from '@pargar/persian';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { toolStrings } from '../../../strings/tools';
import { FieldKey, NumberField, OptionSheet, useDigits } from '../../common';
import { upright } from '../result/Formula';

interface NumericInputProps {
  spec: NumericField;
  path: string;
  /** Names a cell of a grid, whose label is not shown. */
  cellLabel?: string;
}

/** Says what was understood: money in words, and a number whose slash was read as a decimal mark. */
function echo(spec: NumericField, text: string, unit?: FieldUnit): string | undefined {
  if (spec.kind === 'money') {
    const read = readNumeric(spec, text, unit);
    return 'value' in read && typeof read.value === 'bigint' && read.value !== 0n
      ? tomanInWords(read.value)
      : undefined;
  }
  const read = text.includes('/') && readNumber(text);
  return read && 'value' in read ? toolStrings.form.means(typedText(read.value.value)) : undefined;
}

export function NumericInput({ spec, path, cellLabel }: NumericInputProps): ReactElement {
  const { setValue } = useFormContext();
  const { field, fieldState } = useController({ name: path });
  const unitId: unknown = useWatch({ name: unitKey(path), exact: true });
  const [choosing, setChoosing] = useState(false);
  const digits = useDigits();

  const label = cellLabel ?? spec.label;
  const text: string = field.value ?? '';
  const units = unitsOf(spec);
  const unit = units.find(({ id }) => id === unitId);
  const fixedUnit = spec.kind === 'money' ? undefined : spec.unit;
  const hint = [echo(spec, text, unit), cellLabel ? undefined : spec.hint].filter(Boolean).join('\n');

  return (
    <>
      <NumberField
        ref={field.ref}
        label={label}
        hideLabel={cellLabel !== undefined}
        optional={spec.optional}
        placeholder={spec.placeholder}
        hint={hint || undefined}
        error={fieldState.error?.message}
        signed={isSigned(spec)}
        integer={
          spec.kind === 'money' || (spec.kind === 'number' && spec.integer && (unit?.factor ?? 1) === 1)
        }
        value={digits(text)}
        onChange={(typed) => field.onChange(regroup(text, typed))}
        onBlur={field.onBlur}
        end={
          unit ? (
            <FieldKey
              opens
              label={upright(unit.label)}
              spokenLabel={`${toolStrings.form.unitOf(label)}: ${unit.label}`}
              onPress={() => setChoosing(true)}
            />
          ) : (
            fixedUnit && upright(fixedUnit)
          )
        }
      />
      {unit && (
        <OptionSheet
          open={choosing}
          onClose={() => setChoosing(false)}
          title={toolStrings.form.unitOf(label)}
          options={units.map(({ id, label: symbol, name }) => ({
            value: id,
            label: upright(symbol),
            hint: name,
          }))}
          value={unit.id}
          onChange={(id) => {
            setValue(unitKey(path), id);
            // Checks the number again, in its new unit.
            field.onChange(text);
          }}
        />
      )}
    </>
  );
}
