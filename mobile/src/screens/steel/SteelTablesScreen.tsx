import {
  searchSteel,
  STEEL_FAMILIES,
  STEEL_FAMILY_NAMES,
  steelSectionsOf,
  type SteelFamily,
} from '@pargar/calculators';
import { useMemo, useState, type ReactElement } from 'react';
import { Column, localList, PagedList, Screen, SearchField, Segments, Text } from '../../components/common';
import { SteelRow } from '../../components/steel/SteelRow';
import type { ScreenProps } from '../../navigation/routes';
import { steelStrings } from '../../strings/steel';
import { layout } from '../../theme';

const FAMILY_OPTIONS = STEEL_FAMILIES.map((value) => ({ value, label: value }));

export function SteelTablesScreen({ navigation, route }: ScreenProps<'SteelTables'>): ReactElement {
  const [query, setQuery] = useState(route.params?.query ?? '');
  const [family, setFamily] = useState<SteelFamily>('IPE');
  const searching = query.trim() !== '';
  const sections = useMemo(
    () => (searching ? searchSteel(query) : steelSectionsOf(family)),
    [searching, query, family],
  );
  const { title, european } = STEEL_FAMILY_NAMES[family];

  const browsing = (
    <>
      <Segments options={FAMILY_OPTIONS} value={family} onChange={setFamily} />
    </>
  );

  return (
    <Screen title={steelStrings.title}>
      <Column padX={layout.gutter} style={{ paddingTop: 12 }}>
        <SearchField value={query} onChange={setQuery} placeholder={steelStrings.search} />
      </Column>
      <PagedList
        // Each search starts at the top of its results.
        key={query.trim()}
        list={localList(sections)}
        gap={8}
        header={
          <>
            {!searching && browsing}
            {sections.length > 0 && (
              <Text variant="label" tone="muted" aria-live="polite">
                {searching ? steelStrings.found(sections.length) : steelStrings.familyLine(title, european)}
              </Text>
            )}
          </>
        }
        renderItem={(section) => (
          <SteelRow
            section={section}
            onPress={() => navigation.navigate('SteelSection', { id: section.id })}
          />
        )}
        empty={{
          icon: 'search-outline',
          hue: 'grey',
          title: steelStrings.noMatch,
          hint: steelStrings.noMatchHint,
          action: { label: steelStrings.showAll, onPress: () => setQuery('') },
        }}
      />
    </Screen>
  );
}
