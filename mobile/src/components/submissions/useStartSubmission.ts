import type { SubmissionKind } from '@pargar/contract';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { kindRowOf } from './kinds';

/** Opens the empty form of a kind. A guest signs in first. */
export function useStartSubmission(): (kind: SubmissionKind) => Promise<void> {
  const navigation = useAppNavigation();
  const { session } = useServices();
  return async (kind) => {
    if (await session.require()) kindRowOf(kind)?.openForm(navigation);
  };
}
