import {
  type Follow,
  type FollowSide,
  limits,
  type Page,
  type PageQuery,
  type PersonSummary,
} from '@pargar/contract';
import type { Context } from '../../context';
import { countRows } from '../../db/countRows';
import type { SignedInUser } from '../../http/access';
import { ApiError } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { notify } from '../inbox/service';
import { requireReachable } from './blocks';
import { nameOfUser, reachableBy, selectPeople, toPerson } from './profiles';

export async function follow(ctx: Context, followerId: string, followeeId: string): Promise<Follow> {
  if (followerId === followeeId) throw new ApiError('follow_self', 'You cannot follow yourself');
  await requireReachable(ctx, followerId, followeeId);
  const own = ctx.db.selectFrom('follows').where('followerId', '=', followerId);
  const earlier = await own.selectAll().where('followeeId', '=', followeeId).executeTakeFirst();
  if (earlier) return earlier;
  if ((await countRows(own)) >= limits.follows) {
    throw new ApiError('too_many_follows', `One member follows at most ${limits.follows} people`);
  }

  await notify(
    ctx,
    followeeId,
    { type: 'followed', userId: followerId, name: await nameOfUser(ctx, followerId) },
    { onceKey: `followed ${followerId}`, actorId: followerId },
  );
  return ctx.db
    .insertInto('follows')
    .values({ followerId, followeeId, createdAt: ctx.clock.iso() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function unfollow({ db }: Context, followerId: string, followeeId: string): Promise<void> {
  await db
    .deleteFrom('follows')
    .where((eb) => eb.and({ followerId, followeeId }))
    .execute();
}

export function listOwnFollows({ db }: Context, followerId: string, page: PageQuery): Promise<Page<Follow>> {
  return keysetPage(db.selectFrom('follows').selectAll().where('followerId', '=', followerId), page, ['seq']);
}

const COLUMNS = {
  followers: { subject: 'followeeId', listed: 'followerId' },
  following: { subject: 'followerId', listed: 'followeeId' },
} as const;

export async function listFollows(
  ctx: Context,
  viewer: SignedInUser | null,
  userId: string,
  side: FollowSide,
  page: PageQuery,
): Promise<Page<PersonSummary>> {
  const { subject, listed } = COLUMNS[side];
  const people = selectPeople(ctx, viewer)
    .innerJoin('follows', listed, 'users.id')
    .where(subject, '=', userId)
    .where(reachableBy(viewer));
  return mapPage(await keysetPage(people, page, ['follows.seq']), toPerson);
}
