import { FIELDS } from '@pargar/persian';
import { type ReactElement, useState } from 'react';
import { useAppDispatch, usePreferences } from '../../hooks/useStore';
import { type OwnField, ownFieldChosen } from '../../store/slices/preferences';
import { welcomeStrings as words } from '../../strings/home';
import { ChoiceTiles, PlaceField, type TileOption } from '../common';
import { fieldLooks } from '../jobs/looks';

const fields = FIELDS.map(({ id, name }) => ({ value: id, label: name, ...fieldLooks[id] }));
const standings: TileOption<'student' | 'engineer'>[] = [
  { value: 'student', label: words.standings.student, icon: 'school-outline', hue: 'emerald' },
  { value: 'engineer', label: words.standings.engineer, icon: 'ribbon-outline', hue: 'amber' },
];

interface OwnFieldDraft {
  draft: OwnField;
  change(part: Partial<OwnField>): void;
  save(): void;
}

export function useOwnFieldDraft(): OwnFieldDraft {
  const dispatch = useAppDispatch();
  const { field, standing, placeCode } = usePreferences();
  const [draft, setDraft] = useState<OwnField>({ field, standing, placeCode });
  return {
    draft,
    change: (part) => setDraft({ ...draft, ...part }),
    save: () => dispatch(ownFieldChosen(draft)),
  };
}

export function OwnFieldForm({ draft, change }: OwnFieldDraft): ReactElement {
  return (
    <>
      <ChoiceTiles
        label={words.standing}
        options={standings}
        value={draft.standing}
        onChange={(standing) => change({ standing })}
        onClear={() => change({ standing: null })}
      />
      <PlaceField
        label={words.city}
        value={draft.placeCode}
        onChange={(placeCode) => change({ placeCode })}
        onClear={() => change({ placeCode: null })}
      />
      <ChoiceTiles
        label={words.field}
        options={fields}
        value={draft.field}
        onChange={(field) => change({ field })}
        onClear={() => change({ field: null })}
      />
    </>
  );
}
