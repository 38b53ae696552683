import { makeEntries, unitKey, type Entries, type Fields, type ListField } from '@pargar/calculators';
import { memo, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { toolStrings } from '../../../strings/tools';
import { jalaliToday } from '../../../utils/today';
import { Collapsible } from '../../common';
import { FieldSet, useShownFields, type NamedField } from './FieldSet';
import { ListInput } from './ListInput';

const renderList = (spec: ListField, name: string): ReactElement => <ListInput spec={spec} name={name} />;

/** How many folded fields differ from what the choices in view would give them. */
function countChanges(fields: Fields, folded: NamedField[], entries: Entries): number {
  const choices = Object.entries(fields).filter(
    ([, { kind, advanced }]) => !advanced && (kind === 'choice' || kind === 'switch'),
  );
  const usual = makeEntries(
    fields,
    jalaliToday(),
    Object.fromEntries(choices.map(([name]) => [name, entries[name]])),
  );
  const differs = (key: string): boolean => JSON.stringify(entries[key]) !== JSON.stringify(usual[key]);
  return folded.filter(([name]) => differs(name) || differs(unitKey(name))).length;
}

function FoldedFields({ fields, shown }: { fields: Fields; shown: NamedField[] }): ReactElement {
  const { errors } = useFormState();
  const changes = useWatch({ compute: (entries: Entries) => countChanges(fields, shown, entries) });
  return (
    <Collapsible
      title={toolStrings.form.advanced}
      icon="options-outline"
      note={changes > 0 ? toolStrings.form.changed(changes) : undefined}
      forceOpen={shown.some(([name]) => errors[name])}
    >
      <FieldSet {...{ fields, shown, renderList }} />
    </Collapsible>
  );
}

export const ToolFields = memo(function ToolFields({ fields }: { fields: Fields }): ReactElement {
  const shown = useShownFields(fields);
  const folded = shown.filter(([, { advanced }]) => advanced);
  return (
    <>
      <FieldSet
        fields={fields}
        shown={shown.filter(([, { advanced }]) => !advanced)}
        renderList={renderList}
      />
      {folded.length > 0 && <FoldedFields fields={fields} shown={folded} />}
    </>
  );
});
