import { groupRoutes } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import {
  ChoiceChips,
  Column,
  type EmptyStateProps,
  IconButton,
  PagedList,
  Row,
} from '../../components/common';
import { GroupCard } from '../../components/groups/GroupCard';
import { SearchBar } from '../../components/search/SearchBar';
import { useSettledQuery } from '../../components/search/useSettledQuery';
import { useMemberScreen } from '../../components/social/useMemberScreen';
import { useList } from '../../hooks/useList';
import { useUser } from '../../hooks/useStore';
import { groupStrings as words } from '../../strings/groups';

const scopes = [
  { value: 'mine', label: words.mine },
  { value: 'public', label: words.publicOnes },
] as const;
type Scope = (typeof scopes)[number]['value'];

export function GroupsSegment(): ReactElement {
  const user = useUser();
  const create = { label: words.create, onPress: useMemberScreen('GroupForm') };
  const [text, setText] = useState('');
  const q = useSettledQuery(text);

  const mine = useList(groupRoutes.mine, {}, { skip: !user });
  const hasNone = mine.status === 'ready' && mine.items.length === 0;
  const [chosen, setChosen] = useState<Scope>();
  const scope = user && !q ? (chosen ?? (hasNone ? 'public' : 'mine')) : 'public';
  const found = useList(
    groupRoutes.list,
    { query: { q: q || undefined } },
    { skip: scope !== 'public', keepPrevious: true },
  );

  function choose(next: Scope): void {
    if (next === 'mine') setText('');
    setChosen(next);
  }

  const empty: EmptyStateProps = q
    ? { ...words.noMatch, icon: 'search-outline', hue: 'grey' }
    : { ...(scope === 'mine' ? words.noneJoined : words.nonePublic), icon: 'people-outline', action: create };

  return (
    <PagedList
      list={scope === 'mine' ? mine : found}
      renderItem={(group) => <GroupCard group={group} marked={scope === 'public'} />}
      empty={empty}
      header={
        <>
          <Row gap={8} align="start">
            <Column flex>
              <SearchBar
                value={text}
                onChange={setText}
                placeholder={words.search}
                correctedQuery={found.firstPage?.correctedQuery}
              />
            </Column>
            <IconButton {...create} variant="filled" icon="add" />
          </Row>
          {user && (
            <ChoiceChips label={words.scope} hideLabel options={scopes} value={scope} onChange={choose} />
          )}
        </>
      }
    />
  );
}
