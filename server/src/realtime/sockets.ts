import { limits } from '@pargar/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type pg from 'pg';
import type { Server, Socket } from 'socket.io';
import { MINUTE } from '../clock';
import type { Context } from '../context';
import { checkAccess, type SignedInUser, userOfToken } from '../http/access';
import { ApiError, toErrorReply } from '../http/errors';
import { relayThroughDatabase } from './relay';
import type { ServedEvent } from './serveEvent';

const MAX_WAITING_EVENTS = 200;

async function userOf(ctx: Context, socket: Socket): Promise<SignedInUser> {
  const token: unknown = socket.handshake.auth.token;
  const user = typeof token === 'string' && (await userOfToken(ctx, token));
  if (!user) throw new ApiError('unauthorized', 'Sign in first');
  return user;
}

async function admit(ctx: Context, socket: Socket, next: (refusal?: Error) => void): Promise<void> {
  try {
    const user = await userOf(ctx, socket);
    socket.data.tokenHash = user.tokenHash;
    await socket.join([user.id, user.tokenHash]);
    next();
  } catch (error) {
    const data = toErrorReply(error, ctx.log);
    // A client gives up after a refusal, but comes back after a cut: a fault of ours must be the latter.
    if (data.code === 'unauthorized') next(Object.assign(new Error(data.code), { data }));
    else socket.conn.close();
  }
}

function listen(ctx: Context, socket: Socket, events: ServedEvent[]): void {
  // One at a time, so that messages keep the order in which they were sent.
  const inTurn = pLimit(1);

  async function answer(name: unknown, payload: unknown): Promise<unknown> {
    const event = events.find((each) => each.name === name);
    if (!event) throw new ApiError('not_found', 'No such event');
    if (inTurn.pendingCount >= MAX_WAITING_EVENTS) {
      throw new ApiError('rate_limited', 'Wait for the earlier acks', { retryAfterSec: 1 });
    }
    return inTurn(async () => {
      // Again for each event, since the socket may have outlived its session.
      const user = await userOf(ctx, socket);
      checkAccess('member', user, false);
      const reply = await event.handle(ctx, user, payload);
      ctx.log.info({ event: event.name, userId: user.id }, 'event');
      return reply;
    });
  }

  socket.onAny(async (name: unknown, ...given: unknown[]) => {
    const ack = given.at(-1);
    const reply = await answer(name, given[0]).catch((error: unknown) => toErrorReply(error, ctx.log));
    if (typeof ack === 'function') ack(reply);
  });
}

/** Word of a sign-out can be lost between processes, and its sockets would go on getting messages. */
async function closeEndedSessions({ db, log }: Context, io: Server): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  if (sockets.length === 0) return;
  try {
    const sessions = await db
      .selectFrom('sessions')
      .select('tokenHash')
      .where('tokenHash', '=', sql<string>`any(${sockets.map(({ data }) => data.tokenHash)})`)
      .execute();
    const open = new Set(sessions.map(({ tokenHash }) => tokenHash));
    for (const socket of sockets) if (!open.has(socket.data.tokenHash)) socket.disconnect(true);
  } catch (err) {
    log.warn({ err }, 'the sessions of open sockets were not checked');
  }
}

/** Serves Socket.IO on the app's own port, and links it to the other processes through PostgreSQL. */
export function attachSockets(
  app: FastifyInstance,
  io: Server,
  ctx: Context,
  pool: pg.Pool,
  events: ServedEvent[],
): void {
  const checkSessions = (): void => void closeEndedSessions(ctx, io);
  const checking = setInterval(checkSessions, MINUTE).unref();
  relayThroughDatabase(io, pool, ctx.log, checkSessions);
  io.attach(app.server, { maxHttpBufferSize: limits.jsonBytes });
  io.use((socket, next) => void admit(ctx, socket, next));
  io.on('connection', (socket) => listen(ctx, socket, events));
  app.addHook('preClose', () => {
    clearInterval(checking);
    return io.close();
  });
}
