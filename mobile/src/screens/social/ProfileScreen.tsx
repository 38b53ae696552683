import { peopleRoutes, postRoutes, type Profile } from '@pargar/contract';
import type { ReactElement } from 'react';
import { type EmptyStateProps, Loaded, PagedList, Screen, SectionTitle } from '../../components/common';
import { PersonMenu } from '../../components/social/PersonMenu';
import { PostCard } from '../../components/social/PostCard';
import { ProfileSummary } from '../../components/social/ProfileSummary';
import { UnblockButton } from '../../components/social/UnblockButton';
import { useList } from '../../hooks/useList';
import { useRead } from '../../hooks/useRead';
import { useUser } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { feedStrings, profileStrings as words } from '../../strings/social';

function withoutPosts(profile: Profile, isSelf: boolean): EmptyStateProps {
  const hidden = { icon: 'eye-off-outline', hue: 'grey', title: words.hidden } as const;
  if (profile.blocked)
    return { ...hidden, hint: words.blockedHint, children: <UnblockButton person={profile} /> };
  if (!profile.reachable) return { ...hidden, hint: words.unreachableHint };
  return {
    icon: 'images-outline',
    title: words.noPosts,
    hint: isSelf ? feedStrings.nothingAtAll.hint : words.noPostsHint,
  };
}

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactElement {
  const { id } = route.params;
  const isSelf = useUser()?.id === id;
  const read = useRead(peopleRoutes.get, { params: { id } });
  const posts = useList(postRoutes.list, { query: { authorId: id } });
  const profile = read.data;

  function refresh(): void {
    read.refresh();
    posts.refresh();
  }

  return (
    <Screen
      title={isSelf ? words.own.title : words.title}
      actions={profile && <PersonMenu person={profile} blocked={profile.blocked} />}
      scroll={!profile}
    >
      {profile ? (
        <PagedList
          list={{ ...posts, refresh }}
          renderItem={(post) => <PostCard post={post} />}
          empty={withoutPosts(profile, isSelf)}
          header={
            <>
              <ProfileSummary profile={profile} />
              {posts.items.length > 0 && <SectionTitle title={feedStrings.segment} />}
            </>
          }
        />
      ) : (
        <Loaded query={read}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
