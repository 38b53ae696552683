import { limits, type ServiceOrder, serviceOrderRoutes, type Team, teamRoutes } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { useList } from '../../hooks/useList';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/routes';
import { assignmentStrings as words, teamStrings } from '../../strings/services';
import { Button, EmptyState, Loaded, SettingsRow, Sheet, useConfirm } from '../common';

function TeamChoices({
  exceptId,
  onChoose,
}: {
  exceptId: string | null;
  onChoose: (team: Team) => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const list = useList(teamRoutes.list, { query: { limit: limits.maxPageSize } });
  const able = list.items.filter((team) => team.id !== exceptId && team.members.length > 0);
  const manage = { label: teamStrings.title, onPress: () => navigation.navigate('Teams') };
  return (
    <Loaded query={{ ...list, data: list.firstPage }}>
      {() => (
        <>
          {able.map((team) => (
            <SettingsRow
              key={team.id}
              icon="people-outline"
              title={team.name}
              subtitle={teamStrings.load(team.members.length, team.openOrders)}
              onPress={() => onChoose(team)}
            />
          ))}
          {list.hasMore ? (
            <Button
              variant="link"
              label={words.moreTeams}
              loading={list.loadingMore}
              onPress={list.loadMore}
            />
          ) : (
            able.length === 0 && (
              <EmptyState
                icon="people-outline"
                title={words.noTeams}
                hint={words.noTeamsHint}
                action={manage}
              />
            )
          )}
        </>
      )}
    </Loaded>
  );
}

export function AssignButton({ order: { id, teamId } }: { order: ServiceOrder }): ReactElement {
  const confirm = useConfirm();
  const [choosing, setChoosing] = useState(false);
  const { send, button } = useWrite(serviceOrderRoutes.assign, { done: words.assigned });
  const label = teamId ? words.reassign : words.assign;

  async function choose(team: Team): Promise<void> {
    setChoosing(false);
    const agreed = await confirm({
      title: words.question(team.name),
      message: teamId ? words.reassignConsequence : words.consequence,
      confirmLabel: words.confirm,
      icon: 'people-outline',
    });
    if (agreed) await send({ params: { id }, body: { teamId: team.id, fromTeamId: teamId } });
  }

  return (
    <>
      <Button
        {...button}
        variant={teamId ? 'secondary' : 'primary'}
        icon="people-outline"
        label={label}
        onPress={() => setChoosing(true)}
      />
      <Sheet open={choosing} onClose={() => setChoosing(false)} title={label} gap={8}>
        <TeamChoices exceptId={teamId} onChoose={choose} />
      </Sheet>
    </>
  );
}
