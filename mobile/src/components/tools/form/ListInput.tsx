import { isNumeric, nextRow, rowTitle } from '@pargar/calculators';
import type { Entries, ListField, Preset } from '@pargar/calculators';
import { useEffect, useState, type ReactElement } from 'react';
import { get, useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { kitStrings } from '../../../strings/kit';
import { toolStrings } from '../../../strings/tools';
import { jalaliToday } from '../../../utils/today';
import { Button, Column, Notice, Row, Text, useToast } from '../../common';
import { Pager, usePage } from '../Pager';
import { CardRow, GridHeadings, GridRow } from './ListRows';
import { PasteSheet } from './PasteSheet';

export function ListInput({ spec, name }: { spec: ListField; name: string }): ReactElement {
  const { columns } = spec;
  const toast = useToast();
  const { getValues, clearErrors } = useFormContext();
  const { fields: rows, append, insert, remove, replace } = useFieldArray({ name });
  const { errors, submitCount } = useFormState({ name });
  const [pasting, setPasting] = useState(false);
  const page = usePage(rows.length);
  const { showRow } = page;

  const error: string | undefined = get(errors, `${name}.message`) ?? get(errors, `${name}.root.message`);
  const isInvalid = (index: number): boolean => Boolean(get(errors, `${name}.${index}`));
  const firstInvalid = rows.findIndex((_, index) => isInvalid(index));
  useEffect(() => {
    if (firstInvalid >= 0) showRow(firstInvalid);
  }, [firstInvalid, submitCount, showRow]);

  const newRow = (preset?: Preset): Entries =>
    nextRow(columns, getValues(`${name}.${rows.length - 1}`) ?? {}, jalaliToday(), preset);

  function removeRow(index: number, title: string): void {
    const row: Entries = { ...getValues(`${name}.${index}`) };
    remove(index);
    const undo = (): void => insert(index, row, { shouldFocus: false });
    toast(toolStrings.form.removed(title), {
      kind: 'info',
      action: { label: toolStrings.form.undo, onPress: undo },
    });
  }

  const specs = Object.values(columns);
  const grid = specs.length <= 2 && specs.every(isNumeric);
  const ListRow = grid ? GridRow : CardRow;

  return (
    <Column gap={8}>
      <Column>
        <Row gap={8}>
          <Text variant="label" flex>
            {spec.label}
          </Text>
          <Text variant="caption" tone="muted">
            {kitStrings.countOf(rows.length, spec.maxRows)}
          </Text>
        </Row>
        {spec.hint ? (
          <Text variant="caption" tone="muted">
            {spec.hint}
          </Text>
        ) : null}
      </Column>
      {grid && specs.length > 1 && <GridHeadings columns={columns} />}
      {rows.slice(page.from, page.to).map(({ id }, offset) => {
        const index = page.from + offset;
        const title = rowTitle(spec, index, rows.length);
        return (
          <ListRow
            key={id}
            columns={columns}
            path={`${name}.${index}`}
            title={title}
            invalid={isInvalid(index)}
            onRemove={() => removeRow(index, title)}
          />
        );
      })}
      <Pager {...page} />
      {error ? <Notice hue="red" message={error} /> : null}
      <Row gap={8} align="start">
        <Button
          flex
          small
          variant="tinted"
          icon="add"
          label={toolStrings.form.add(spec.rowName)}
          disabled={rows.length >= spec.maxRows}
          onPress={() => {
            showRow(rows.length);
            append(newRow(), { shouldFocus: grid });
          }}
        />
        <Button
          flex
          small
          variant="secondary"
          icon="clipboard-outline"
          label={toolStrings.paste.open}
          onPress={() => setPasting(true)}
        />
      </Row>
      <PasteSheet
        spec={spec}
        open={pasting}
        onClose={() => setPasting(false)}
        toRow={newRow}
        onRows={(pasted) => {
          clearErrors(name);
          replace(pasted);
          showRow(0);
        }}
      />
    </Column>
  );
}
