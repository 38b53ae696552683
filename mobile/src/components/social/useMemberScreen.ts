import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';

/** Opens a form that only a member can send, after a guest has signed in. */
export function useMemberScreen(screen: 'NewPost' | 'GroupForm'): () => Promise<void> {
  const navigation = useAppNavigation();
  const { session } = useServices();
  return async () => {
    if (await session.require()) navigation.navigate(screen);
  };
}
