import { nameOrUnnamed, peopleRoutes, type UserSummary } from '@pargar/contract';
import { useWrite } from '../../hooks/useWrite';
import { blockStrings as words } from '../../strings/social';
import { type Action, useConfirm } from '../common';

export function useBlocking({ id, displayName }: UserSummary): {
  block: Action;
  unblock: Action;
  pending: boolean;
} {
  const confirm = useConfirm();
  const blocking = useWrite(peopleRoutes.block, { done: words.blocked });
  const unblocking = useWrite(peopleRoutes.unblock, { done: words.unblocked });

  async function askAndBlock(): Promise<void> {
    const confirmed = await confirm({
      title: words.question(nameOrUnnamed(displayName)),
      message: words.consequence,
      confirmLabel: words.block,
      icon: 'ban-outline',
      destructive: true,
    });
    if (confirmed) await blocking.send({ body: { userId: id } });
  }

  return {
    block: { label: words.block, icon: 'ban-outline', onPress: askAndBlock },
    unblock: {
      label: words.unblock,
      icon: 'lock-open-outline',
      onPress: () => unblocking.send({ params: { id } }),
    },
    pending: blocking.pending || unblocking.pending,
  };
}
