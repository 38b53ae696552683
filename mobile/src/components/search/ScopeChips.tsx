import { type ReactElement, useState } from 'react';
import type { SearchScope } from '../../navigation/routes/search';
import { searchStrings } from '../../strings/search';
import { Chip, ChipRail, Column } from '../common';

export const SCOPES = [
  'job',
  'material',
  'tool',
  'video',
  'magazine',
  'product',
  'person',
  'group',
] as const satisfies SearchScope[];

interface Props {
  value?: SearchScope;
  onChange: (scope?: SearchScope) => void;
}

export function ScopeChips({ value, onChange }: Props): ReactElement {
  // A scope chosen elsewhere may lie beyond the edge of the rail, so it moves to the front.
  const [{ seen, leading }, setRail] = useState({ seen: value, leading: value });
  if (value !== seen) setRail({ seen: value, leading: value });
  const scopes = new Set([undefined, leading, ...SCOPES]);

  return (
    <Column role="radiogroup" aria-label={searchStrings.scopes}>
      <ChipRail key={leading}>
        {[...scopes].map((scope) => (
          <Chip
            key={scope ?? 'all'}
            role="radio"
            label={scope ? searchStrings.sections[scope] : searchStrings.everywhere}
            selected={scope === value}
            onPress={() => {
              setRail({ seen: scope, leading });
              onChange(scope);
            }}
          />
        ))}
      </ChipRail>
    </Column>
  );
}
