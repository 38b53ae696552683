import { accountRoutes } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { userLoaded } from '../../store/slices/session';
import { deletionStrings as words } from '../../strings/ownProfile';
import { Button, type ButtonProps, Column, Dialog, Notice, Text, useScreenFocused } from '../common';

function useWithdrawal(): Pick<ButtonProps, 'onPress' | 'loading' | 'disabledReason'> {
  const dispatch = useAppDispatch();
  const withdrawal = useWrite(accountRoutes.withdrawDeletion, { done: words.withdrawn, refetch: false });
  return {
    ...withdrawal.button,
    async onPress() {
      const outcome = await withdrawal.send({});
      if (outcome.ok) dispatch(userLoaded(outcome.reply));
    },
  };
}

/** On every screen, so that nobody goes on using an account that they forgot is about to go. */
export function DeletionBanner({ erasesAt }: { erasesAt: string }): ReactElement {
  const { onPress } = useWithdrawal();
  return (
    <Notice
      banner
      hue="red"
      icon="trash-outline"
      message={words.banner(erasesAt)}
      action={{ label: words.withdrawShort, onPress }}
    />
  );
}

export function PendingDeletion({ erasesAt }: { erasesAt: string }): ReactElement {
  return (
    <Column gap={8}>
      <Notice icon="hourglass-outline" title={words.pendingTitle} message={words.pending(erasesAt)} />
      <Button {...useWithdrawal()} variant="tinted" icon="arrow-undo-outline" label={words.withdraw} />
    </Column>
  );
}

export function DeletionButton(): ReactElement {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  // A 401 opens sign-in, which the locked dialog would cover.
  const inFront = useScreenFocused();
  const request = useWrite(accountRoutes.requestDeletion, { refetch: false });

  async function send(): Promise<void> {
    const outcome = await request.send({});
    setAsking(false);
    if (outcome.ok) dispatch(userLoaded(outcome.reply));
  }

  return (
    <>
      <Button
        label={words.label}
        icon="trash-outline"
        variant="outline"
        hue="red"
        disabledReason={request.button.disabledReason}
        onPress={() => setAsking(true)}
      />
      <Dialog
        open={asking && inFront}
        destructive
        icon="trash-outline"
        title={words.title}
        confirmLabel={words.confirmLabel}
        loading={request.pending}
        onConfirm={send}
        onClose={() => setAsking(false)}
      >
        <Text variant="strong" align="center">
          {words.consequence}
        </Text>
        <Text variant="secondary" tone="muted" align="center">
          {words.details}
        </Text>
      </Dialog>
    </>
  );
}
