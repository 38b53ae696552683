import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { accountStrings } from '../../strings/account';
import { Button, useConfirm } from '../common';

const { label, ...question } = accountStrings.signOut;

export function SignOutButton(): ReactElement {
  const { signOut } = useServices();
  const confirm = useConfirm();

  async function ask(): Promise<void> {
    if (await confirm({ ...question, icon: 'log-out-outline', destructive: true })) await signOut();
  }

  return <Button label={label} icon="log-out-outline" variant="outline" hue="red" onPress={ask} />;
}
