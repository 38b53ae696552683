import type { Page, PageQuery, QueuedSuggestion, Suggestion } from '@pargar/contract';
import type { Context } from '../../context';
import { countRows } from '../../db/countRows';
import { ApiError, found } from '../../http/errors';
import { keysetPage, mapPage } from '../../http/paging';
import { toUserSummary } from '../accounts/service';
import { notify } from '../inbox/service';

export function suggest({ db, clock }: Context, userId: string, text: string): Promise<Suggestion> {
  return db
    .insertInto('suggestions')
    .values({ userId, text, createdAt: clock.iso() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function listOwnSuggestions(
  { db }: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<Suggestion>> {
  return keysetPage(db.selectFrom('suggestions').selectAll().where('userId', '=', userId), page, ['seq']);
}

export async function listSuggestionQueue(
  { db }: Context,
  { decided, ...page }: PageQuery & { decided?: boolean },
): Promise<Page<QueuedSuggestion>> {
  const query = db
    .selectFrom('suggestions')
    .innerJoin('users as author', 'author.id', 'userId')
    .leftJoin('users as reviewer', 'reviewer.id', 'reviewedBy')
    .selectAll('suggestions')
    .select(['author.displayName', 'author.avatarId', 'reviewer.displayName as reviewerName'])
    .where('reviewedAt', decided ? 'is not' : 'is', null);
  const rows = await (decided
    ? keysetPage(query, page, ['reviewedAt', 'suggestions.seq'])
    : keysetPage(query, page, ['suggestions.seq'], 'asc'));
  return mapPage(rows, (row) => ({ author: toUserSummary({ ...row, id: row.userId }), ...row }));
}

export function countUnreadSuggestions({ db }: Context): Promise<number> {
  return countRows(db.selectFrom('suggestions').where('reviewedAt', 'is', null));
}

export async function reviewSuggestion(
  ctx: Context,
  moderatorId: string,
  id: string,
  answer: string | null = null,
): Promise<Suggestion> {
  const locked = ctx.db.selectFrom('suggestions').selectAll().where('id', '=', id).forNoKeyUpdate();
  const unread = found(await locked.executeTakeFirst(), 'suggestion');
  if (unread.reviewedAt) throw new ApiError('wrong_status', 'A moderator has reviewed it already');

  const review = { answer, reviewedBy: moderatorId, reviewedAt: ctx.clock.iso() };
  await ctx.db.updateTable('suggestions').set(review).where('id', '=', id).execute();
  if (answer) await notify(ctx, unread.userId, { type: 'suggestion_answered', answer });
  return { ...unread, ...review };
}
