import type { Role } from '@pargar/contract';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    phone: string | null;
    email: string | null;
    displayName: Generated<string>;
    bio: string | null;
    avatarId: string | null;
    role: Generated<Role>;
    createdAt: string;
    suspendedAt: string | null;
    deletionRequestedAt: string | null;
  };
  sessions: { tokenHash: string; userId: string; createdAt: string };
  signInCodes: {
    /** A keyed hash of the recipient and of what the code is for. */
    key: string;
    codeHash: string;
    tries: number;
    expiresAt: string;
  };
}
