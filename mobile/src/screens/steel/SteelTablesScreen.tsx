import {
  searchSteel,
  STEEL_FAMILIES,
  STEEL_FAMILY_NAMES,
  steelSectionsOf,
  type SteelFamily,
} from '@pargar/calculators';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, Column, localList, PagedList, Row, Screen, Segments, Text } from '../../components/common';
import { SearchBar } from '../../components/search/SearchBar';
import { SteelRow } from '../../components/steel/SteelRow';
import { FavouriteButton } from '../../components/tools/FavouriteButton';
import { useToolVisit } from '../../components/tools/useToolVisit';
import type { ScreenProps } from '../../navigation/routes';
import { steelStrings } from '../../strings/steel';
import { layout } from '../../theme';

const FAMILY_OPTIONS = STEEL_FAMILIES.map((value) => ({ value, label: value }));

export function SteelTablesScreen({ navigation, route }: ScreenProps<'SteelTables'>): ReactElement {
  useToolVisit('steel-tables');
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
      <Row gap={8}>
        <Button
          flex
          small
          variant="tinted"
          icon="funnel-outline"
          label={steelStrings.lightest}
          onPress={() => navigation.navigate('Tool', { id: 'lightest-section', preset: { family } })}
        />
        <Button
          flex
          small
          variant="tinted"
          icon="barbell-outline"
          label={steelStrings.weigh}
          onPress={() => navigation.navigate('Tool', { id: 'steel-weight' })}
        />
      </Row>
      <Segments options={FAMILY_OPTIONS} value={family} onChange={setFamily} />
    </>
  );

  return (
    <Screen title={steelStrings.title} actions={<FavouriteButton toolId="steel-tables" />}>
      <Column padX={layout.gutter} style={{ paddingTop: 12 }}>
        <SearchBar value={query} onChange={setQuery} placeholder={steelStrings.search} />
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
