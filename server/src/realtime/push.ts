import { type ServerEvent, type ServerEventName, serverEvents } from '@pargar/contract';
import type { Context } from '../context';
import { shapeReply } from '../http/validation';

// Each socket is in two rooms, named by its user's id and by its token's hash. No room stands for a conversation,
// so no process holds a membership that could go stale.

/** Sends an event to every connected device of these people, in any process, once the transaction commits. */
export function push<Name extends ServerEventName>(
  ctx: Context,
  userIds: string[],
  name: Name,
  event: ServerEvent<Name>,
): void {
  // To Socket.IO, no room means everyone.
  if (userIds.length === 0) return;
  const payload = shapeReply(serverEvents[name], event);
  ctx.afterCommit(() => ctx.sockets.to(userIds).emit(name, payload));
}

/** Closes the sockets of one session, or all of a user's, once the transaction commits. */
export function disconnect(ctx: Context, whose: { tokenHash: string } | { userId: string }): void {
  const room = 'tokenHash' in whose ? whose.tokenHash : whose.userId;
  ctx.afterCommit(() => ctx.sockets.to(room).disconnectSockets(true));
}
