import type { FollowSide, Profile } from '@pargar/contract';
import { formatDate, formatNumber } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { nameOrUnnamed } from '../../strings/chat';
import { postStrings, profileStrings as words } from '../../strings/social';
import { WriteToButton } from '../chat/WriteToButton';
import { Button, Card, Column, FactTiles, IconButton, Row, Tag, Text } from '../common';
import { SuspensionButton } from '../moderation/SuspensionButton';
import { FollowButton } from './FollowButton';
import { PersonAvatar } from './PersonAvatar';

/** All that stands above a person's posts. */
export function ProfileSummary({ profile }: { profile: Profile }): ReactElement {
  const { id, bio, suspended } = profile;
  const navigation = useAppNavigation();
  const isSelf = useUser()?.id === id;
  const name = nameOrUnnamed(profile.displayName);
  const open = (side: FollowSide) => (): void => navigation.navigate('Follows', { id, side, name });

  return (
    <Column gap={10}>
      <Card hue="emerald" pad={16} gap={10}>
        <Row gap={14}>
          <PersonAvatar person={profile} size={72} />
          <Column flex gap={2}>
            <Text variant="header">{name}</Text>
            <Text variant="secondary" tone="muted">
              {words.since(formatDate(profile.createdAt))}
            </Text>
            {suspended && <Tag label={words.suspended} hue="red" icon="ban-outline" />}
          </Column>
        </Row>
        {bio ? <Text selectable>{bio}</Text> : null}
      </Card>
      <FactTiles
        columns={3}
        facts={[
          { label: words.counts.posts, value: formatNumber(profile.postCount) },
          {
            label: words.counts.followers,
            value: formatNumber(profile.followerCount),
            tone: 'blue',
            onPress: open('followers'),
          },
          {
            label: words.counts.following,
            value: formatNumber(profile.followingCount),
            tone: 'blue',
            onPress: open('following'),
          },
        ]}
      />
      {isSelf && (
        <Row gap={10}>
          <Button flex icon="add" label={postStrings.create} onPress={() => navigation.navigate('NewPost')} />
          <IconButton
            variant="well"
            icon="create-outline"
            label={words.edit}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Row>
      )}
      {!isSelf && profile.reachable && (
        <Row gap={10}>
          <FollowButton person={profile} main />
          <WriteToButton userId={id} label={words.write} variant="well" />
        </Row>
      )}
      {!isSelf && suspended !== undefined && <SuspensionButton userId={id} suspended={suspended} />}
    </Column>
  );
}
