import { followSides, peopleRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { PagedList, Screen, Segments } from '../../components/common';
import { FollowRow } from '../../components/social/FollowRow';
import { useList } from '../../hooks/useList';
import type { ScreenProps } from '../../navigation/routes';
import { peopleStrings as words } from '../../strings/social';

const sides = followSides.map((value) => ({ value, label: words.sides[value] }));

export function FollowsScreen({ route, navigation }: ScreenProps<'Follows'>): ReactElement {
  const { id, side, name } = route.params;
  const people = useList(peopleRoutes[side], { params: { id } });
  const findPeople = { label: words.title, onPress: () => navigation.navigate('People') };
  return (
    <Screen title={name}>
      <PagedList
        list={people}
        renderItem={(person) => <FollowRow person={person} />}
        empty={{ ...words.nobody[side], icon: 'people-outline', action: findPeople }}
        header={
          <Segments options={sides} value={side} onChange={(next) => navigation.setParams({ side: next })} />
        }
      />
    </Screen>
  );
}
