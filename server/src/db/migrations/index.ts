import { accounts } from './010-accounts';
import { requests } from './015-requests';

/** Plain SQL, run once each, in the order of the names. */
export const migrations: Record<string, string> = {
  '010-accounts': accounts,
  '015-requests': requests,
};
