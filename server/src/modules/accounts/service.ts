import { randomBytes } from 'node:crypto';
import {
  type Contact,
  limits,
  type Me,
  type ProfileChanges,
  type Role,
  type Session,
  type UserSummary,
} from '@pargar/contract';
import type { Selectable, Updateable } from 'kysely';
import { DAY } from '../../clock';
import type { Context } from '../../context';
import { sqlState } from '../../db/connection';
import type { Tables } from '../../db/tables';
import { hashToken, type SignedInUser } from '../../http/access';
import { ApiError, found } from '../../http/errors';
import { disconnect } from '../../realtime/push';
import { defineMediaHolder, mediaUrl, ownImageId } from '../media/service';

const avatars = defineMediaHolder({ type: 'avatar' });

type UserRow = Selectable<Tables['users']>;

/** Takes the `id`, `displayName` and `avatarId` of a row of `users`. */
export function toUserSummary(user: Pick<UserRow, 'id' | 'displayName' | 'avatarId'>): UserSummary {
  return {
    id: user.id,
    displayName: user.displayName,
    avatarUrl: user.avatarId && mediaUrl(user.avatarId, 'thumb'),
  };
}

const endOfGrace = (requestedAt: string): string =>
  new Date(Date.parse(requestedAt) + limits.deletionDays * DAY).toISOString();

function toMe(user: UserRow): Me {
  const { bio, role, phone, email, createdAt } = user;
  return {
    ...toUserSummary(user),
    bio,
    role,
    phone,
    email,
    createdAt,
    deletionRequested: user.deletionRequestedAt !== null,
    ...(user.deletionRequestedAt && { erasesAt: endOfGrace(user.deletionRequestedAt) }),
    suspended: user.suspendedAt !== null,
  };
}

export async function getMe({ db }: Context, userId: string): Promise<Me> {
  return toMe(
    found(await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst(), 'user'),
  );
}

async function updateUser(
  { db }: Pick<Context, 'db'>,
  id: string,
  changes: Updateable<Tables['users']>,
): Promise<Me> {
  // Setting the id keeps the statement valid when nothing else changes.
  const update = db
    .updateTable('users')
    .set({ id, ...changes })
    .where('id', '=', id);
  return toMe(found(await update.returningAll().executeTakeFirst(), 'user'));
}

export async function findAccount(
  { db }: Pick<Context, 'db'>,
  { phone, email }: Contact,
): Promise<Me | undefined> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where(phone ? 'phone' : 'email', '=', phone ?? email ?? '')
    .executeTakeFirst();
  return user && toMe(user);
}

/** The account that has this contact, made now if there is none. */
export async function ensureAccount(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  { phone, email }: Contact,
): Promise<Me> {
  const user = await db
    .insertInto('users')
    .values({ phone, email, createdAt: clock.iso() })
    .onConflict((conflict) => conflict.column(phone ? 'phone' : 'email').doUpdateSet({ phone, email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toMe(user);
}

/** Opens a session for someone who has proved that the contact is theirs. */
export async function signIn(ctx: Context, contact: Contact): Promise<Session> {
  const user = await ensureAccount(ctx, contact);
  const token = randomBytes(32).toString('base64url');
  await ctx.db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId: user.id, createdAt: ctx.clock.iso() })
    .execute();
  return { token, user };
}

export async function signOut(ctx: Context, { tokenHash }: SignedInUser): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  disconnect(ctx, { tokenHash });
}

/** Adds a proved contact to an account, in place of any other of its kind. */
export function setContact(ctx: Context, userId: string, { phone, email }: Contact): Promise<Me> {
  return updateUser(ctx, userId, { phone, email }).catch((error: unknown) => {
    throw sqlState(error) === '23505'
      ? new ApiError('contact_taken', 'Another account has this contact')
      : error;
  });
}

export async function updateProfile(
  ctx: Context,
  userId: string,
  { displayName, bio, avatarUrl }: ProfileChanges,
): Promise<Me> {
  const avatarId = await ownImageId(ctx, userId, avatarUrl, { field: 'avatarUrl' });
  const user = await updateUser(ctx, userId, { displayName, bio, avatarId });
  if (avatarId !== undefined) await avatars.hold(ctx, userId, [avatarId], 'public');
  for (const module of ctx.modules) await module.profileChanged?.(ctx, user);
  return user;
}

export function setRole(ctx: Pick<Context, 'db'>, userId: string, role: Role): Promise<Me> {
  return updateUser(ctx, userId, { role });
}
