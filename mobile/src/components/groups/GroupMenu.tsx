import { type Group, groupRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/routes';
import { groupStrings as words } from '../../strings/groups';
import { type Question, useConfirm } from '../common';
import { ItemMenu } from '../social/ItemMenu';

export function GroupMenu({ group }: { group: Group }): ReactElement {
  const { id, isPublic, ownerId } = group;
  const [navigation, confirm] = [useAppNavigation(), useConfirm()];
  const isOwner = useUser()?.id === ownerId;
  const leaving = useWrite(groupRoutes.leave, { done: words.departed });
  const deletion = useWrite(groupRoutes.remove, { done: words.removed });

  async function partWith(writer: typeof leaving | typeof deletion, question: Question): Promise<void> {
    if (!(await confirm({ ...question, destructive: true }))) return;
    // Not back: the group's chat may be the screen beneath.
    if ((await writer.send({ params: { id } })).ok)
      navigation.popTo('Tabs', { screen: 'Social', params: { segment: 'groups' } });
  }

  const leave = (): Promise<void> =>
    partWith(leaving, {
      title: words.leaveQuestion,
      message: words.leaving[isOwner ? 'owner' : isPublic ? 'public' : 'private'],
      confirmLabel: words.leave,
      icon: 'log-out-outline',
    });
  const remove = (): Promise<void> => partWith(deletion, { ...words.removal, icon: 'trash-outline' });

  return (
    <ItemMenu
      type="group"
      id={id}
      title={group.name}
      ownerId={ownerId}
      unshared={!isPublic}
      busy={leaving.pending || deletion.pending}
      actions={[
        isOwner && {
          label: words.edit,
          icon: 'create-outline',
          onPress: () => navigation.navigate('GroupForm', { id }),
        },
        group.joined &&
          group.memberCount > 1 && {
            label: words.leave,
            icon: 'log-out-outline',
            destructive: true,
            onPress: leave,
          },
        isOwner && { label: words.remove, icon: 'trash-outline', destructive: true, onPress: remove },
      ]}
    />
  );
}
