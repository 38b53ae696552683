import { searchRoutes, type SearchSection } from '@pargar/contract';
import { parseQuery } from '@pargar/persian';
import { type ReactElement, useMemo } from 'react';
import { useList } from '../../hooks/useList';
import { searchStrings } from '../../strings/search';
import { PagedList } from '../common';
import { CorrectionNote } from './CorrectionNote';
import { HitRow } from './HitRow';
import type { ResultsProps } from './ResultGroup';

export function SectionResults({
  section,
  query,
  onScope,
  onOpen,
}: ResultsProps & { section: SearchSection }): ReactElement {
  const list = useList(
    searchRoutes.section,
    { params: { section }, query: { q: query } },
    { keepPrevious: true },
  );
  const correctedQuery = list.firstPage?.correctedQuery;
  const marked = useMemo(() => parseQuery(correctedQuery ?? query), [correctedQuery, query]);
  return (
    <PagedList
      // New results start at the top.
      key={list.items[0]?.id}
      // An earlier query's empty reply says nothing about this one.
      list={list.fetching && list.items.length === 0 ? { ...list, status: 'loading' } : list}
      gap={0}
      header={correctedQuery && <CorrectionNote correctedQuery={correctedQuery} />}
      renderItem={(hit) => <HitRow section={section} hit={hit} query={marked} onOpen={onOpen} />}
      empty={{
        icon: 'search-outline',
        title: searchStrings.nothing(query),
        hint: searchStrings.nothingHereHint,
        action: { label: searchStrings.searchEverywhere, onPress: () => onScope(undefined) },
      }}
    />
  );
}
