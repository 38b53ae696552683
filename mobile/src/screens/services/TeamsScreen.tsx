import { nameOrUnnamed, type Team, teamRoutes, type UserSummary } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import {
  ActionSheet,
  Avatar,
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  PagedList,
  Row,
  Screen,
  Text,
  useConfirm,
} from '../../components/common';
import { ModeratorOnly } from '../../components/moderation/ModeratorOnly';
import { TeamMemberSheet, TeamNameSheet } from '../../components/services/TeamSheets';
import { useList } from '../../hooks/useList';
import { useMediaUrl } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import { teamStrings as words } from '../../strings/services';

type OpenSheet = { name: 'name'; team?: Team } | { name: 'menu' | 'member'; team: Team };

function MemberRow({ team, member }: { team: Team; member: UserSummary }): ReactElement {
  const confirm = useConfirm();
  const { send } = useWrite(teamRoutes.removeMember);
  const name = nameOrUnnamed(member.displayName);
  async function remove(): Promise<void> {
    if (await confirm({ ...words.removeMember, destructive: true }))
      await send({ params: { id: team.id, userId: member.id } });
  }
  return (
    <Row gap={12}>
      <Avatar name={name} uri={useMediaUrl(member.avatarUrl)} size={32} />
      <Text flex>{name}</Text>
      <IconButton icon="person-remove-outline" label={words.removeMemberOf(name)} onPress={remove} />
    </Row>
  );
}

function TeamCard({ team, onOpen }: { team: Team; onOpen: (sheet: OpenSheet) => void }): ReactElement {
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon="people-outline" />
        <Column flex>
          <Text variant="row">{team.name}</Text>
          <Text variant="caption" tone="muted">
            {words.load(team.members.length, team.openOrders)}
          </Text>
        </Column>
        <IconButton
          icon="ellipsis-vertical"
          label={words.menuOf(team.name)}
          onPress={() => onOpen({ name: 'menu', team })}
        />
      </Row>
      {team.members.map((member) => (
        <MemberRow key={member.id} team={team} member={member} />
      ))}
      <Button
        small
        variant="tinted"
        icon="person-add-outline"
        label={words.addMember}
        spokenLabel={words.addMemberTo(team.name)}
        onPress={() => onOpen({ name: 'member', team })}
      />
    </Card>
  );
}

function Teams(): ReactElement {
  const confirm = useConfirm();
  const list = useList(teamRoutes.list, {});
  const removal = useWrite(teamRoutes.remove);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const close = (): void => setSheet(null);
  const create = { label: words.create, onPress: () => setSheet({ name: 'name' }) };

  async function remove({ id }: Team): Promise<void> {
    if (await confirm({ ...words.remove, destructive: true })) await removal.send({ params: { id } });
  }

  return (
    <Screen title={words.title} actions={<IconButton {...create} icon="add" tone="blue" />}>
      <PagedList
        list={list}
        renderItem={(team) => <TeamCard team={team} onOpen={setSheet} />}
        empty={{ icon: 'people-outline', title: words.emptyTitle, hint: words.emptyHint, action: create }}
      />
      {sheet?.name === 'name' && <TeamNameSheet team={sheet.team} onClose={close} />}
      {sheet?.name === 'member' && <TeamMemberSheet team={sheet.team} onClose={close} />}
      {sheet?.name === 'menu' && (
        <ActionSheet
          open
          onClose={close}
          title={sheet.team.name}
          actions={[
            {
              label: words.rename,
              icon: 'create-outline',
              onPress: () => setSheet({ name: 'name', team: sheet.team }),
            },
            {
              label: words.remove.confirmLabel,
              icon: 'trash-outline',
              destructive: true,
              onPress: () => remove(sheet.team),
            },
          ]}
        />
      )}
    </Screen>
  );
}

export function TeamsScreen(): ReactElement {
  return (
    <ModeratorOnly>
      <Teams />
    </ModeratorOnly>
  );
}
