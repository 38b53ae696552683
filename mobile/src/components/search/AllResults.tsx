import { searchRoutes } from '@pargar/contract';
import { parseQuery } from '@pargar/persian';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useRead } from '../../hooks/useRead';
import { kitStrings } from '../../strings/kit';
import { searchStrings } from '../../strings/search';
import { EmptyState, ErrorState, Notice, Skeleton } from '../common';
import { CorrectionNote } from './CorrectionNote';
import { HitRow } from './HitRow';
import { findLocally, LocalResults } from './LocalResults';
import { ResultGroup, type ResultsProps } from './ResultGroup';

const SHOWN = 4;

/** The phone's own results at once, then the first few of each section from the server. */
export function AllResults(props: ResultsProps): ReactElement {
  const { query, onScope, onOpen } = props;
  const local = useMemo(() => findLocally(query), [query]);
  const remote = useRead(searchRoutes.search, { query: { q: query, limit: SHOWN } }, { keepPrevious: true });
  // A query that names a tool was not mistyped, whatever the server guesses.
  const { groups = [], correctedQuery } =
    (local && remote.data?.correctedQuery ? undefined : remote.data) ?? {};
  const marked = useMemo(() => parseQuery(correctedQuery ?? query), [correctedQuery, query]);

  function withoutGroups(): ReactNode {
    const { offlineTitle, offlineHint } = searchStrings;
    if (remote.offline) {
      return local ? (
        <Notice hue="blue" message={offlineHint} />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          hue="amber"
          title={offlineTitle}
          hint={offlineHint}
          action={{ label: kitStrings.retry, onPress: remote.refresh }}
        />
      );
    }
    if (remote.fetching || remote.status === 'loading') return <Skeleton count={local ? 1 : 3} />;
    if (remote.error) return <ErrorState message={remote.error} onRetry={remote.refresh} />;
    return (
      !local && (
        <EmptyState
          icon="search-outline"
          title={searchStrings.nothing(query)}
          hint={searchStrings.nothingHint}
        />
      )
    );
  }

  return (
    <>
      <CorrectionNote correctedQuery={correctedQuery} />
      {local && <LocalResults {...props} hits={local} />}
      {groups.map(({ section, items, nextCursor }) => (
        <ResultGroup
          key={section}
          title={searchStrings.sections[section]}
          onMore={nextCursor ? () => onScope(section) : undefined}
        >
          {items.map((hit) => (
            <HitRow key={hit.id} section={section} hit={hit} query={marked} onOpen={onOpen} />
          ))}
        </ResultGroup>
      ))}
      {groups.length === 0 && withoutGroups()}
    </>
  );
}
