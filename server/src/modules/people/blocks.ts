import type { Page, PageQuery, UserSummary } from '@pargar/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { ApiError } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { toUserSummary } from '../accounts/service';
import { eitherHasBlocked } from '../chat/service';
import { nameOfUser } from './profiles';

/** A block and whatever it forbids take turns on this lock, so that nothing slips in beside it. */
async function lockPair(ctx: Context, userId: string, otherId: string): Promise<void> {
  await nameOfUser(ctx, otherId);
  await sql`select pg_advisory_xact_lock(hashtextextended(${[userId, otherId].sort().join()}, 0))`.execute(
    ctx.db,
  );
}

export async function requireReachable(ctx: Context, userId: string, otherId: string): Promise<void> {
  await lockPair(ctx, userId, otherId);
  const { blocked } = await ctx.db
    .selectNoFrom(eitherHasBlocked(userId, otherId).as('blocked'))
    .executeTakeFirstOrThrow();
  if (blocked) throw new ApiError('person_unreachable', 'This person cannot be followed or invited');
}

/** Also ends the following in both directions, which is all that keeps their posts out of each other's feed. */
export async function block(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new ApiError('block_self', 'You cannot block yourself');
  await lockPair(ctx, blockerId, blockedId);
  await ctx.db
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: ctx.clock.iso() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const both = [blockerId, blockedId];
  await ctx.db
    .deleteFrom('follows')
    .where('followerId', 'in', both)
    .where('followeeId', 'in', both)
    .execute();
}

export async function unblock({ db }: Context, blockerId: string, blockedId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .execute();
}

export async function listBlocked(
  { db }: Context,
  blockerId: string,
  page: PageQuery,
): Promise<Page<UserSummary>> {
  const blocked = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['id', 'displayName', 'avatarId'])
    .where('blockerId', '=', blockerId);
  return mapPage(await keysetPage(blocked, page, ['blocks.createdAt', 'blockedId']), toUserSummary);
}
