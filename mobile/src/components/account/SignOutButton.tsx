import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { accountStrings } from '../../strings/account';
import { chatStrings } from '../../strings/chat';
import { Button, useConfirm } from '../common';

const { label, ...question } = accountStrings.signOut;

export function SignOutButton(): ReactElement {
  const { signOut, store } = useServices();
  const confirm = useConfirm();

  async function ask(): Promise<void> {
    const unsent = store.getState().outbox.length;
    const message =
      unsent > 0 ? `${chatStrings.unsentAtSignOut(unsent)} ${question.message}` : question.message;
    if (await confirm({ ...question, message, icon: 'log-out-outline', destructive: true })) await signOut();
  }

  return <Button label={label} icon="log-out-outline" variant="secondary" onPress={ask} />;
}
