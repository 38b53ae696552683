import type { PersonSummary, Profile } from '@pargar/contract';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import type { SignedInUser } from '../../http/access';
import { found } from '../../http/errors';
import { toUserSummary } from '../accounts/service';
import { hasBlocked } from '../chat/service';

type PersonRow = Omit<PersonSummary, 'avatarUrl'> & { avatarId: string | null };

/** A condition on a row of `users`: neither they nor the viewer has blocked the other. */
export function reachableBy(viewer: SignedInUser | null): RawBuilder<boolean> {
  if (!viewer) return sql`true`;
  const person = sql.ref<string>('users.id');
  return sql`(not ${hasBlocked(viewer.id, person)} and not ${hasBlocked(person, viewer.id)})`;
}

export function selectPeople(
  { db }: Context,
  viewer: SignedInUser | null,
): SelectQueryBuilder<Tables, 'users', PersonRow> {
  const following = sql<boolean>`exists (
    select from follows own where own.follower_id = ${viewer?.id ?? null} and own.followee_id = users.id)`;
  return db
    .selectFrom('users')
    .select(['users.id', 'displayName', 'avatarId', 'bio', following.as('following')]);
}

export const toPerson = (row: PersonRow): PersonSummary => ({
  bio: row.bio,
  following: row.following,
  ...toUserSummary(row),
});

export async function getProfile(ctx: Context, viewer: SignedInUser | null, id: string): Promise<Profile> {
  const query = selectPeople(ctx, viewer)
    .select([
      'createdAt',
      'suspendedAt',
      sql<number>`(select count(*) from posts where author_id = ${id})`.as('postCount'),
      sql<number>`(select count(*) from follows where followee_id = ${id})`.as('followerCount'),
      sql<number>`(select count(*) from follows where follower_id = ${id})`.as('followingCount'),
      hasBlocked(sql.val(viewer?.id ?? null), id).as('blocked'),
      reachableBy(viewer).as('reachable'),
    ])
    .where('id', '=', id);
  const row = found(await query.executeTakeFirst(), 'user');
  return {
    ...row,
    ...toPerson(row),
    suspended: viewer?.role === 'moderator' ? row.suspendedAt !== null : undefined,
  };
}

/** Refuses an id that is nobody's. */
export async function nameOfUser({ db }: Context, id: string): Promise<string> {
  const query = db.selectFrom('users').select('displayName').where('id', '=', id);
  return found(await query.executeTakeFirst(), 'user').displayName;
}
