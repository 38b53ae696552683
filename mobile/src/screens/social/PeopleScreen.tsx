import { peopleRoutes } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { PagedList, Screen, SectionTitle } from '../../components/common';
import { SearchBar } from '../../components/search/SearchBar';
import { useSettledQuery } from '../../components/search/useSettledQuery';
import { FollowRow } from '../../components/social/FollowRow';
import { useList } from '../../hooks/useList';
import { peopleStrings as words } from '../../strings/social';

export function PeopleScreen(): ReactElement {
  const [text, setText] = useState('');
  const q = useSettledQuery(text);
  const people = useList(peopleRoutes.list, { query: { q: q || undefined } }, { keepPrevious: true });
  return (
    <Screen title={words.title}>
      <PagedList
        list={people}
        renderItem={(person) => <FollowRow person={person} />}
        empty={{ ...(q ? words.noMatch : words.start), icon: 'search-outline' }}
        header={
          <>
            <SearchBar
              value={text}
              onChange={setText}
              placeholder={words.search}
              correctedQuery={people.firstPage?.correctedQuery}
            />
            {people.items.length > 0 && <SectionTitle title={q ? words.results : words.suggested} />}
          </>
        }
      />
    </Screen>
  );
}
