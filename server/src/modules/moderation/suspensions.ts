import type { Page, PageQuery, Suspension } from '@pargar/contract';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import { ApiError, found } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { toUserSummary } from '../accounts/service';
import { notify } from '../inbox/service';
import { takeDown } from '../submissions/service';

/** The lock makes two moderators take turns, so the second finds it done. */
async function setSuspendedAt({ db }: Context, userId: string, suspendedAt: string | null): Promise<void> {
  const locked = db
    .selectFrom('users')
    .select(['role', 'suspendedAt'])
    .where('id', '=', userId)
    .forNoKeyUpdate();
  const user = found(await locked.executeTakeFirst(), 'user');
  if (suspendedAt && user.role === 'moderator') {
    throw new ApiError('suspend_moderator', 'The operator must revoke this moderator first');
  }
  if (Boolean(suspendedAt) === Boolean(user.suspendedAt)) {
    throw new ApiError(
      'wrong_status',
      `This account is ${suspendedAt ? 'suspended already' : 'not suspended'}`,
    );
  }
  await db.updateTable('users').set({ suspendedAt }).where('id', '=', userId).execute();
}

/** Nobody should pay, or send a CV to, someone who can no longer ship or answer. */
async function takeDownOffers(
  ctx: Context,
  moderatorId: string,
  userId: string,
  reason: string,
): Promise<void> {
  const offers = await ctx.db
    .selectFrom('submissions')
    .select('id')
    .where('ownerId', '=', userId)
    .where('submissionKind', 'in', ['job', 'product'])
    .where('status', 'in', ['pending', 'published'])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const { id } of offers) await takeDown(ctx, moderatorId, id, reason);
}

export async function suspend(
  ctx: Context,
  moderatorId: string,
  userId: string,
  reason: string,
): Promise<void> {
  const suspendedAt = ctx.clock.iso();
  await setSuspendedAt(ctx, userId, suspendedAt);
  await ctx.db
    .insertInto('suspensions')
    .values({ userId, reason, suspendedAt, suspendedBy: moderatorId })
    .execute();
  await takeDownOffers(ctx, moderatorId, userId, reason);
  await notify(ctx, userId, { type: 'account_suspended', reason });
}

export async function reinstate(
  ctx: Context,
  moderatorId: string,
  userId: string,
  reason: string,
): Promise<void> {
  await setSuspendedAt(ctx, userId, null);
  await ctx.db
    .updateTable('suspensions')
    .set({ liftedAt: ctx.clock.iso(), liftedBy: moderatorId, liftReason: reason })
    .where('userId', '=', userId)
    .where('liftedAt', 'is', null)
    .execute();
  await notify(ctx, userId, { type: 'account_reinstated', reason });
}

export async function listSuspensions({ db }: Context, page: PageQuery): Promise<Page<Suspension>> {
  const inForce = db
    .selectFrom('suspensions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['suspensions.id', 'suspensions.suspendedAt', 'reason', 'userId', 'displayName', 'avatarId'])
    .select((eb) =>
      jsonObjectFrom(
        eb
          .selectFrom('users as moderator')
          .select(['moderator.id', 'moderator.displayName', 'moderator.avatarId'])
          .whereRef('moderator.id', '=', 'suspensions.suspendedBy'),
      ).as('moderator'),
    )
    .where('liftedAt', 'is', null);
  return mapPage(await keysetPage(inForce, page, ['suspensions.seq']), (row) => ({
    id: row.id,
    user: toUserSummary({ ...row, id: row.userId }),
    decision: { by: row.moderator && toUserSummary(row.moderator), at: row.suspendedAt, reason: row.reason },
  }));
}
