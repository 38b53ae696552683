import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import { ApiError } from '../../http/errors';

type UserId = string | Expression<string | null>;

export function hasBlocked(blocker: UserId, blocked: UserId): RawBuilder<boolean> {
  return sql`exists (select from blocks where blocker_id = ${blocker} and blocked_id = ${blocked})`;
}

export function eitherHasBlocked(one: UserId, other: UserId): RawBuilder<boolean> {
  return sql`(${hasBlocked(one, other)} or ${hasBlocked(other, one)})`;
}

/** For a query on `messages` and `conversations`. Only in a group does a block hide messages. */
export function shownTo(readerId: string): RawBuilder<boolean> {
  return sql`(conversations.kind <> 'group' or not ${hasBlocked(readerId, sql.ref('messages.senderId'))})`;
}

export const chatClosed = (): ApiError =>
  new ApiError('chat_closed', 'Messages cannot be sent to this person');

export async function refuseIfBlocked({ db }: Context, one: string, other: string): Promise<void> {
  const { blocked } = await db
    .selectNoFrom(eitherHasBlocked(one, other).as('blocked'))
    .executeTakeFirstOrThrow();
  if (blocked) throw chatClosed();
}
