import type { ReactElement } from 'react';
import type { SearchScope } from '../../navigation/routes/search';
import { searchStrings } from '../../strings/search';
import { Column, SectionTitle } from '../common';

export interface ResultsProps {
  query: string;
  onScope: (scope?: SearchScope) => void;
  /** A result of this query is being opened. */
  onOpen: (query: string) => void;
}

interface ResultGroupProps {
  title: string;
  /** Given when there are more results than rows. */
  onMore?: () => void;
  children: ReactElement[];
}

export function ResultGroup({ title, onMore, children }: ResultGroupProps): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <Column>
      {/* The padding keeps the link's touch area off the first row. */}
      <Column padY={6}>
        <SectionTitle title={title} action={onMore && { label: searchStrings.more, onPress: onMore }} />
      </Column>
      {children}
    </Column>
  );
}
