import { type Group, groupRoutes, nameOrUnnamed, type UserSummary } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { groupStrings as words } from '../../strings/groups';
import { IconButton, useConfirm } from '../common';
import { PersonRow } from '../social/PersonRow';

export function MemberRow({ group, member }: { group: Group; member: UserSummary }): ReactElement {
  const confirm = useConfirm();
  const expulsion = useWrite(groupRoutes.removeMember, { done: words.expelled });
  const isOwner = member.id === group.ownerId;
  const removable = useUser()?.id === group.ownerId && !isOwner;
  const name = nameOrUnnamed(member.displayName);

  async function expel(): Promise<void> {
    const question = { ...words.expulsion, title: words.expelQuestion(name), destructive: true };
    if (await confirm({ ...question, icon: 'person-remove-outline' })) {
      await expulsion.send({ params: { id: group.id, userId: member.id } });
    }
  }

  return (
    <PersonRow person={member} note={isOwner ? words.owner : null}>
      {removable && (
        <IconButton
          icon="person-remove-outline"
          label={words.expelOf(name)}
          loading={expulsion.pending}
          onPress={expel}
        />
      )}
    </PersonRow>
  );
}
