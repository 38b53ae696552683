import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { searchesCleared, searchForgotten } from '../../store/slices/recentSearches';
import { searchStrings } from '../../strings/search';
import { Chip, Column, EmptyState, Icon, IconButton, Row, SectionTitle, Tap, Text } from '../common';

/** Before anything is typed: recent searches, and examples of what can be found. */
export function SearchStart({ onPick }: { onPick: (query: string) => void }): ReactElement {
  const dispatch = useAppDispatch();
  const recent = useAppSelector((state) => state.recentSearches);
  const examples = (
    <Examples wrap justify={recent.length === 0 ? 'center' : 'start'}>
      {searchStrings.examples.map((example) => (
        <Chip key={example} label={example} onPress={() => onPick(example)} />
      ))}
    </Examples>
  );
  if (recent.length === 0) {
    return (
      <EmptyState icon="search-outline" title={searchStrings.idleTitle} hint={searchStrings.idleHint}>
        {examples}
      </EmptyState>
    );
  }
  return (
    <>
      <SectionTitle
        title={searchStrings.recent}
        action={{ label: searchStrings.clearRecent, onPress: () => dispatch(searchesCleared()) }}
      />
      <Column>
        {recent.map((query) => (
          <Row key={query}>
            <Again onPress={() => onPick(query)}>
              <Row gap={12}>
                <Icon name="time-outline" size={18} tone="muted" />
                <Text flex numberOfLines={1}>
                  {query}
                </Text>
              </Row>
            </Again>
            <IconButton
              icon="close"
              label={searchStrings.forget(query)}
              onPress={() => dispatch(searchForgotten(query))}
            />
          </Row>
        ))}
      </Column>
      <SectionTitle title={searchStrings.suggested} />
      {examples}
    </>
  );
}

const Again = styled(Tap)`
  flex: 1;
`;

const Examples = styled(Row)`
  column-gap: 8px;
`;
