import type { ServerEventName } from '@pargar/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Server } from 'socket.io';
import type { Context } from '../context';

const MISSED: ServerEventName = 'events:missed';

/**
 * Links this process's sockets to the others' through PostgreSQL. What is sent while a connection is cut is lost,
 * so the sockets are then told to catch up, and `onGap` is called. The adapter reports no recovery; the sign of one
 * is the next thing heard on its channel, at the latest its own heartbeat.
 */
export function relayThroughDatabase(
  io: Server,
  pool: pg.Pool,
  log: Context['log'],
  onGap: () => void,
): void {
  let wasDeaf = false;
  let eventDropped = false;

  function onHeard(): void {
    if (!eventDropped && !wasDeaf) return;
    // An event that we could not pass on is missing in every process; one that we did not hear, only in ours.
    (eventDropped ? io : io.local).emit(MISSED, {});
    eventDropped = wasDeaf = false;
    onGap();
  }

  async function lendListener(): Promise<pg.PoolClient> {
    const listener = await pool.connect();
    return listener.on('notification', onHeard).once('end', () => {
      wasDeaf = true;
      // The adapter takes another without returning this one, so each cut would shrink the pool for good.
      listener.release(true);
    });
  }

  const query = (text: string, values?: unknown[]): Promise<pg.QueryResult> => pool.query(text, values);
  io.adapter(
    createAdapter({ query, connect: lendListener } as pg.Pool, {
      payloadThreshold: 7000,
      errorHandler(err) {
        eventDropped = true;
        log.warn({ err }, 'socket relay failed');
      },
    }),
  );
}
