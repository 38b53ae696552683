import { hash } from 'node:crypto';
import type { Access, Role } from '@pargar/contract';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import { fixedQuery, type Slots } from '../db/fixedQuery';
import { ApiError } from './errors';

export interface SignedInUser {
  id: string;
  role: Role;
  suspended: boolean;
  /** Names the session that made this request. */
  tokenHash: string;
}

export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

const sessionUsers = fixedQuery((db: Db, slot: Slots<{ tokenHash: string }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.role', 'users.suspendedAt'])
    .where('sessions.tokenHash', '=', slot('tokenHash')),
);

/** Asks the database each time, so that a sign-out or a suspension holds at once in every process. */
export async function userOfToken({ db }: Context, token: string): Promise<SignedInUser | null> {
  const tokenHash = hashToken(token);
  const [row] = await sessionUsers(db, { tokenHash });
  return row ? { id: row.id, role: row.role, suspended: row.suspendedAt !== null, tokenHash } : null;
}

/** A suspended person keeps a member's right to read, and loses every other. */
export function checkAccess(access: Access, user: SignedInUser | null, openToSuspended: boolean): void {
  if (access === 'guest') return;
  if (!user) throw new ApiError('unauthorized', 'Sign in first');
  if (access !== 'member' && user.role !== access) {
    throw new ApiError('forbidden', `This needs the ${access} role`);
  }
  if (user.suspended && !(access === 'member' && openToSuspended)) {
    throw new ApiError('account_suspended', 'This account is suspended');
  }
}
