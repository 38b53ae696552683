import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { accountStrings } from '../../strings/account';
import { chatStrings } from '../../strings/chat';
import { Button, useConfirm } from '../common';

const { label, ...question } = accountStrings.signOut;

export function SignOutButton(): ReactElement {
  const { signOut, store } = useServices();
  const [navigation, confirm] = [useAppNavigation(), useConfirm()];

  async function ask(): Promise<void> {
    const unsent = store.getState().outbox.length;
    const message =
      unsent > 0 ? `${chatStrings.unsentAtSignOut(unsent)} ${question.message}` : question.message;
    if (!(await confirm({ ...question, message, icon: 'log-out-outline', destructive: true }))) return;
    // A member's screen left beneath this one would keep their text, and ask for a sign-in at once.
    navigation.dispatch((state) => {
      const routes = state.routes.filter((_, index) => index === 0 || index === state.index);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    await signOut();
  }

  return <Button label={label} icon="log-out-outline" variant="secondary" onPress={ask} />;
}
