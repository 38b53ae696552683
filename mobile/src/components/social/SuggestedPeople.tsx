import { nameOrUnnamed, peopleRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useList } from '../../hooks/useList';
import { useAppNavigation } from '../../navigation/routes';
import { feedStrings } from '../../strings/social';
import { Card, Column, Rail, SectionTitle, Tap, Text } from '../common';
import { FollowButton } from './FollowButton';
import { PersonAvatar } from './PersonAvatar';

const CARD_WIDTH = 132;

/** People who posted lately, for someone whose feed is still empty. */
export function SuggestedPeople({ onFollow }: { onFollow: () => void }): ReactElement | null {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const { items } = useList(peopleRoutes.list, { query: { limit: 8 } });
  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={feedStrings.welcome}
        action={{ label: feedStrings.seeAll, onPress: () => navigation.navigate('People') }}
      />
      <Rail gap={10}>
        {items.map((person) => (
          <Card key={person.id} pad={10} justify="between" style={{ width: CARD_WIDTH * fontScale }}>
            <Tap onPress={() => navigation.navigate('Profile', { id: person.id })}>
              <Column align="center" gap={4}>
                <PersonAvatar person={person} size={52} />
                <Text variant="label" align="center" numberOfLines={2}>
                  {nameOrUnnamed(person.displayName)}
                </Text>
              </Column>
            </Tap>
            <FollowButton person={person} onChanged={onFollow} />
          </Card>
        ))}
      </Rail>
    </>
  );
}
