import { postRoutes } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { Button, ChoiceChips, Column, PagedList, Row, SearchButton } from '../../components/common';
import { PostCard } from '../../components/social/PostCard';
import { SuggestedPeople } from '../../components/social/SuggestedPeople';
import { useMemberScreen } from '../../components/social/useMemberScreen';
import { useList } from '../../hooks/useList';
import { useUser } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { feedStrings as words, peopleStrings, postStrings } from '../../strings/social';

const sources = [
  { value: 'followed', label: words.followed },
  { value: 'everyone', label: words.everyone },
] as const;

export function FeedSegment(): ReactElement {
  const [navigation, user] = [useAppNavigation(), useUser()];
  const compose = { label: postStrings.create, onPress: useMemberScreen('NewPost') };
  const findPeople = { label: peopleStrings.title, onPress: () => navigation.navigate('People') };

  const feed = useList(postRoutes.feed, {}, { skip: !user });
  const isNewcomer =
    feed.status === 'ready' && !feed.hasMore && feed.items.every(({ authorId }) => authorId === user?.id);
  // The suggestions outlast the first follow, so that a second can be made.
  const [welcomedId, setWelcomedId] = useState<string>();

  const [chosen, setChosen] = useState<(typeof sources)[number]['value']>();
  const source = user ? (chosen ?? (isNewcomer ? 'everyone' : 'followed')) : 'everyone';
  const recent = useList(postRoutes.list, {}, { skip: source !== 'everyone' });

  // The feed too: a newcomer leaves everyone's posts once someone whom they follow has posted.
  function refreshBoth(): void {
    recent.refresh();
    feed.refresh();
  }

  return (
    <PagedList
      list={source === 'followed' ? feed : { ...recent, refresh: refreshBoth }}
      renderItem={(post) => <PostCard post={post} />}
      empty={
        source === 'followed'
          ? { ...words.nothingFollowed, icon: 'people-outline', action: findPeople }
          : { ...words.nothingAtAll, icon: 'images-outline', action: compose }
      }
      header={
        <>
          <Row gap={8}>
            <Column flex>
              <SearchButton placeholder={peopleStrings.search} onPress={findPeople.onPress} />
            </Column>
            <Button {...compose} small icon="add" />
          </Row>
          {user && (isNewcomer || welcomedId === user.id) && (
            <SuggestedPeople onFollow={() => setWelcomedId(user.id)} />
          )}
          {user && (
            <ChoiceChips
              label={words.source}
              hideLabel
              options={sources}
              value={source}
              onChange={setChosen}
            />
          )}
        </>
      }
    />
  );
}
