import { followSides, nameOrUnnamed, type Profile } from '@pargar/contract';
import { formatDate, formatNumber } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { postStrings, profileStrings as words } from '../../strings/social';
import type { Tone } from '../../theme';
import { WriteToButton } from '../chat/WriteToButton';
import { Button, Card, Column, IconButton, Row, Tag, Tap, Text } from '../common';
import { SuspensionButton } from '../moderation/SuspensionButton';
import { FollowButton } from './FollowButton';
import { PersonAvatar } from './PersonAvatar';

function Count({ value, label, tone }: { value: number; label: string; tone?: Tone }): ReactElement {
  return (
    <Column align="center" padY={4}>
      <Text variant="header" tone={tone}>
        {formatNumber(value)}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Column>
  );
}

/** All that stands above a person's posts. */
export function ProfileSummary({ profile }: { profile: Profile }): ReactElement {
  const { id, bio, suspended } = profile;
  const navigation = useAppNavigation();
  const isSelf = useUser()?.id === id;
  const name = nameOrUnnamed(profile.displayName);
  const follows = { followers: profile.followerCount, following: profile.followingCount };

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
      <Card pad={4}>
        <Row>
          <Column flex accessible>
            <Count value={profile.postCount} label={words.counts.posts} />
          </Column>
          {followSides.map((side) => (
            <Tap
              key={side}
              style={{ flex: 1 }}
              onPress={() => navigation.navigate('Follows', { id, side, name })}
            >
              <Count value={follows[side]} label={words.counts[side]} tone="blue" />
            </Tap>
          ))}
        </Row>
      </Card>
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
