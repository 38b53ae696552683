import type { ServerEventName } from '@pargar/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Server } from 'socket.io';
import type { Context } from '../context';

const CHANNEL_PREFIX = 'socket.io';
const MISSED: ServerEventName = 'events:missed';

/**
 * Links this process's sockets to the others' through PostgreSQL. What is sent while a connection is cut is lost,
 * so the sockets are then told to catch up. The adapter reports no recovery; the sign of one is the next thing
 * heard on its channel, at the latest its own heartbeat.
 */
export function relayThroughDatabase(io: Server, pool: pg.Pool, log: Context['log']): void {
  const watched = new WeakSet<pg.PoolClient>();
  let listener: pg.PoolClient | undefined;
  let everCut = false;
  let eventDropped = false;

  function onHeard(connection: pg.PoolClient): void {
    // An event that we could not pass on is missing in every process; one that we did not hear, only in ours.
    if (eventDropped) io.emit(MISSED, {});
    else if (everCut && connection !== listener) io.local.emit(MISSED, {});
    eventDropped = false;
    listener = connection;
  }

  pool.on('acquire', (connection) => {
    if (watched.has(connection)) return;
    watched.add(connection);
    connection.on('error', () => (everCut = true));
    connection.on('notification', ({ channel }) => {
      if (channel.startsWith(CHANNEL_PREFIX)) onHeard(connection);
    });
  });

  io.adapter(
    createAdapter(pool, {
      channelPrefix: CHANNEL_PREFIX,
      payloadThreshold: 7000,
      errorHandler(err) {
        eventDropped = true;
        log.warn({ err }, 'socket relay failed');
      },
    }),
  );
}
