import { peopleRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { PagedList, Screen } from '../../components/common';
import { PersonRow } from '../../components/social/PersonRow';
import { UnblockButton } from '../../components/social/UnblockButton';
import { useList } from '../../hooks/useList';
import { blockStrings as words } from '../../strings/social';

export function BlockedScreen(): ReactElement {
  const blocked = useList(peopleRoutes.blocked, {});
  return (
    <Screen title={words.title}>
      <PagedList
        list={blocked}
        renderItem={(person) => (
          <PersonRow person={person}>
            <UnblockButton key={person.id} person={person} />
          </PersonRow>
        )}
        empty={{ ...words.empty, icon: 'ban-outline', hue: 'grey' }}
      />
    </Screen>
  );
}
