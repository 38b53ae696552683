import { randomUUID } from 'node:crypto';
import {
  type InboxEvent,
  inboxEvent,
  type InboxItem,
  limits,
  type Page,
  type PageQuery,
} from '@pargar/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { found } from '../../http/errors';
import { keysetPage } from '../../http/paging';
import { push } from '../../realtime/push';

interface NotifyOptions {
  /** Someone who already got an event with this key is skipped. */
  onceKey?: string;
  /** The person whom the event names or quotes. It is erased with them. */
  actorId?: string;
}

/**
 * Puts an event in the inbox of one person or of many, in one statement, and tells their running apps after the
 * commit. Resolves to those who got it.
 */
export async function notify(
  ctx: Context,
  to: string | readonly string[],
  event: InboxEvent,
  { onceKey, actorId }: NotifyOptions = {},
): Promise<string[]> {
  const item = { id: randomUUID(), event: inboxEvent.parse(event), createdAt: ctx.clock.iso(), read: false };
  const { rows } = await sql<{ userId: string }>`
    insert into inbox_items (user_id, id, event, once_key, actor_id, created_at)
    select id, ${item.id}, ${JSON.stringify(item.event)}, ${onceKey ?? null}, ${actorId ?? null}, ${item.createdAt}
    from users where id = any(${[to].flat()}) order by 1
    on conflict do nothing
    returning user_id`.execute(ctx.db);
  const userIds = rows.map((row) => row.userId);
  push(ctx, userIds, 'inbox:new', item);
  return userIds;
}

export async function notifyModerators(ctx: Context, event: InboxEvent): Promise<void> {
  const moderators = await ctx.db.selectFrom('users').select('id').where('role', '=', 'moderator').execute();
  await notify(
    ctx,
    moderators.map(({ id }) => id),
    event,
  );
}

export function listInbox({ db }: Context, userId: string, page: PageQuery): Promise<Page<InboxItem>> {
  const items = db
    .selectFrom('inboxItems')
    .select(['id', 'event', 'createdAt', 'read'])
    .where('userId', '=', userId);
  return keysetPage(items, page, ['seq']);
}

export function countUnread({ db }: Context, userId: string): Promise<{ count: number }> {
  const unread = db
    .selectFrom('inboxItems')
    .select('userId')
    .where('userId', '=', userId)
    .where(sql<boolean>`not read`)
    .limit(limits.unreadCount);
  return db
    .selectFrom(unread.as('unread'))
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
}

/** Marks one item as read, or with `<=` that item and all before it. */
export async function markRead(
  { db }: Context,
  userId: string,
  id: string,
  reach: '=' | '<=',
): Promise<void> {
  const item = db.selectFrom('inboxItems').select('seq').where('userId', '=', userId).where('id', '=', id);
  const { seq } = found(await item.orderBy('seq', 'desc').limit(1).executeTakeFirst(), 'inbox item');
  await db
    .updateTable('inboxItems')
    .set({ read: true })
    .where('userId', '=', userId)
    .where('seq', reach, seq)
    .where(sql<boolean>`not read`)
    .execute();
}
