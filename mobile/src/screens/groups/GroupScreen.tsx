import { type Group, groupRoutes, limits } from '@pargar/contract';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Column,
  IconTile,
  joinFacts,
  Loaded,
  localList,
  PagedList,
  Row,
  Screen,
  SectionTitle,
  Text,
} from '../../components/common';
import { kindOf } from '../../components/groups/groupLooks';
import { GroupMenu } from '../../components/groups/GroupMenu';
import { MemberRow } from '../../components/groups/MemberRow';
import { useList } from '../../hooks/useList';
import { useRead } from '../../hooks/useRead';
import { useUser } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { describeFailure } from '../../strings/errors';
import { groupStrings as words } from '../../strings/groups';

function About({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const isOwner = useUser()?.id === group.ownerId;
  const { icon, label } = kindOf(group);
  const invite = {
    label: words.invitePeople,
    icon: 'person-add-outline',
    onPress: () => navigation.navigate('GroupInvite', { id: group.id }),
  } as const;
  return (
    <>
      <Card pad={16} gap={10}>
        <Row gap={14}>
          <IconTile icon={icon} hue="violet" size={64} />
          <Column flex gap={2}>
            <Text variant="header">{group.name}</Text>
            <Text variant="secondary" tone="muted">
              {joinFacts([label, words.size(group.memberCount)])}
            </Text>
          </Column>
        </Row>
        {group.description ? <Text selectable>{group.description}</Text> : null}
      </Card>
      {group.joined && <SectionTitle title={words.members} action={isOwner ? invite : undefined} />}
    </>
  );
}

function WayIn({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const joining = useWrite(groupRoutes.join);
  const openChat = (): void => navigation.navigate('Chat', { id: group.conversationId });
  if (group.joined) return <Button label={words.openChat} icon="chatbubbles-outline" onPress={openChat} />;

  async function join(): Promise<void> {
    if ((await joining.send({ params: { id: group.id } })).ok) openChat();
  }
  const isFull = group.memberCount >= limits.groupMembers;
  return (
    <Button
      {...joining.button}
      {...(isFull && { disabledReason: describeFailure({ code: 'group_full' }) })}
      label={words.join}
      icon="person-add-outline"
      onPress={join}
    />
  );
}

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactElement {
  const params = { id: route.params.id };
  const read = useRead(groupRoutes.get, { params });
  const group = read.data;
  const members = useList(groupRoutes.members, { params }, { skip: !useUser() || !group?.joined });

  function refresh(): void {
    read.refresh();
    members.refresh();
  }

  if (!group) {
    return (
      <Screen title={words.title} scroll>
        <Loaded query={read}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <Screen title={words.title} actions={<GroupMenu group={group} />} footer={<WayIn group={group} />}>
      <PagedList
        list={{ ...(group.joined ? members : localList([])), refresh, refreshing: read.refreshing }}
        renderItem={(member) => <MemberRow key={member.id} group={group} member={member} />}
        empty={{ ...words.forMembers, icon: 'chatbubbles-outline' }}
        header={<About group={group} />}
      />
    </Screen>
  );
}
