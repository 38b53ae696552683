import type { Query } from '@pargar/persian';
import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Column, Icon, joinFacts, Row, Tap } from '../common';
import { MarkedText } from './MarkedText';

export const THUMBNAIL_SIZE = 44;

interface ResultRowProps {
  query: Query | string;
  leading: ReactNode;
  title: string;
  facts: readonly (string | null)[];
  excerpt?: string | null;
  onPress: () => void;
}

export function ResultRow({ query, leading, title, facts, excerpt, onPress }: ResultRowProps): ReactElement {
  return (
    <Line onPress={onPress}>
      <Row gap={12} padY={10}>
        {leading}
        <Column flex>
          <MarkedText query={query} text={title} variant="strong" numberOfLines={2} />
          {[joinFacts(facts), excerpt].map((text, index) =>
            text ? (
              <MarkedText
                key={index}
                query={query}
                text={text}
                variant="caption"
                tone="muted"
                numberOfLines={2}
              />
            ) : null,
          )}
        </Column>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Row>
    </Line>
  );
}

const Line = styled(Tap)`
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
`;
