import type { GroupSummary } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { groupStrings as words } from '../../strings/groups';
import { ListCard, Text } from '../common';
import { kindOf } from './groupLooks';

/** Opens the chat for a member, and the group's page for anyone else. `marked` says which they are. */
export function GroupCard({ group, marked }: { group: GroupSummary; marked: boolean }): ReactElement {
  const { id, conversationId, description, joined } = group;
  const navigation = useAppNavigation();
  const { icon, label } = kindOf(group);
  return (
    <ListCard
      title={group.name}
      icon={icon}
      hue="violet"
      facts={[label, words.size(group.memberCount)]}
      tags={[marked && joined && { label: words.youAreIn, hue: 'emerald', icon: 'checkmark' }]}
      onPress={() =>
        joined ? navigation.navigate('Chat', { id: conversationId }) : navigation.navigate('Group', { id })
      }
    >
      {description ? (
        <Text variant="secondary" numberOfLines={2}>
          {description}
        </Text>
      ) : null}
    </ListCard>
  );
}
