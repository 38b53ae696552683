import { groupRoutes, nameOrUnnamed, peopleRoutes, type PersonSummary } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { Button, Column, Notice, PagedList, Screen, SectionTitle, Tag } from '../../components/common';
import { SearchBar } from '../../components/search/SearchBar';
import { useSettledQuery } from '../../components/search/useSettledQuery';
import { PersonRow } from '../../components/social/PersonRow';
import { useList } from '../../hooks/useList';
import { useRead } from '../../hooks/useRead';
import { useAppDispatch, useUser } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/routes';
import { patchReplies } from '../../services/cachePatches';
import { groupStrings as words } from '../../strings/groups';
import { peopleStrings } from '../../strings/social';

function InviteButton({ groupId, person }: { groupId: string; person: PersonSummary }): ReactElement {
  const dispatch = useAppDispatch();
  const invitation = useWrite(groupRoutes.invite);

  async function invite(): Promise<void> {
    const outcome = await invitation.send({ params: { id: groupId }, body: { userId: person.id } });
    if (!outcome.ok) return;
    dispatch(
      patchReplies(groupRoutes.get, (group) => group.id === groupId && Object.assign(group, outcome.reply)),
    );
  }

  return (
    <Button
      small
      variant="tinted"
      label={words.invite}
      spokenLabel={words.inviteOf(nameOrUnnamed(person.displayName))}
      loading={invitation.pending}
      onPress={invite}
    />
  );
}

export function GroupInviteScreen({ route }: ScreenProps<'GroupInvite'>): ReactElement {
  const { id } = route.params;
  const user = useUser();
  const group = useRead(groupRoutes.get, { params: { id } }).data;
  const [text, setText] = useState('');
  const q = useSettledQuery(text);
  const followed = useList(
    peopleRoutes.following,
    { params: { id: user?.id ?? '' } },
    { skip: !user || Boolean(q) },
  );
  const found = useList(peopleRoutes.list, { query: { q } }, { skip: !q, keepPrevious: true });
  const people = q ? found : followed;

  return (
    <Screen title={words.invitePeople} subtitle={group?.name}>
      <PagedList
        list={people}
        renderItem={(person) => (
          <PersonRow person={person} note={person.bio}>
            {group?.memberIds.includes(person.id) ? (
              <Column>
                <Tag label={words.isMember} hue="emerald" icon="checkmark" />
              </Column>
            ) : (
              <InviteButton key={person.id} groupId={id} person={person} />
            )}
          </PersonRow>
        )}
        empty={{ ...(q ? peopleStrings.noMatch : peopleStrings.start), icon: 'search-outline' }}
        header={
          <>
            <SearchBar
              value={text}
              onChange={setText}
              placeholder={peopleStrings.search}
              correctedQuery={found.firstPage?.correctedQuery}
            />
            <Notice hue="blue" message={words.inviteHint} />
            {people.items.length > 0 && (
              <SectionTitle title={q ? peopleStrings.results : peopleStrings.sides.following} />
            )}
          </>
        }
      />
    </Screen>
  );
}
