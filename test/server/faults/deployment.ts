import { afterAll, vi } from 'vitest';
import { createClient } from '../../../dev/apiClient';
import { type ProcessOptions, type ServerProcess, startServerProcess } from '../../../dev/serverProcess';
import { startStandIns } from '../../../dev/standIns';
import type { Environment } from '../../../server/src/settings';
import { startTestServer } from '../support/testServer';

export const eventually = <T>(check: () => T | Promise<T>) =>
  vi.waitFor(check, { timeout: 100_000, interval: 100 });

const ofBuiltServers = `datname = current_database() and application_name = 'built'`;

/**
 * A database, a media folder and the stand-ins, on which a test file runs the built server. `server` shares them
 * from inside the test's process: it sets scenes, and runs no deferred work.
 */
export async function deploymentForFile() {
  const standIns = await startStandIns();
  const server = await startTestServer({ env: { ...standIns.environment, DATABASE_CONNECTIONS: '7' } });
  const { pool } = server;
  const started: ServerProcess[] = [];

  async function kill({ child, exited }: ServerProcess) {
    child.kill('SIGKILL');
    await exited;
  }
  afterAll(async () => {
    await Promise.all(started.map(kill));
    await Promise.all([server.stop(), standIns.stop()]);
  });

  async function start(changes: Environment = {}, options: ProcessOptions = {}) {
    let log = '';
    const built = await startServerProcess(
      { ...server.environment, PGAPPNAME: 'built', ...changes },
      { ...options, onLog: (text) => (log += text) },
    );
    started.push(built);
    return {
      ...built,
      as: (person?: { token: string }) => createClient(built.url, person?.token),
      kill: () => kill(built),
      /** The errors logged since the last call. */
      takeErrors() {
        const lines = log.split('\n');
        log = lines.pop()!;
        return lines.filter((line) => line.startsWith('{"level":50'));
      },
    };
  }

  /** Lets `begin` set work going, and runs `fault` once a write to each table is stuck halfway. */
  async function amidWritesTo(tables: string[], begin: () => unknown, fault: () => unknown) {
    const holder = await pool.connect();
    try {
      await holder.query(`begin; lock ${tables.join()} in share mode`);
      await begin();
      await eventually(async () => {
        const { rows } = await pool.query(`
          select relation::regclass::text as name from pg_locks
          where not granted and database = (select oid from pg_database where datname = current_database())`);
        const untouched = tables.filter((table) => !rows.some(({ name }) => name === table));
        if (untouched.length > 0) throw new Error(`Nothing writes to ${untouched.join()}`);
      });
      await fault();
    } finally {
      await holder.query('rollback');
      holder.release();
    }
  }

  return {
    server,
    standIns,
    start,
    amidWritesTo,
    /** What a restart of PostgreSQL does, to the built servers on this database alone. */
    cutConnections: () =>
      pool.query(`select pg_terminate_backend(pid, 30000) from pg_stat_activity where ${ofBuiltServers}`),
    /** Resolves once this many built servers can hear each other's socket events. */
    untilRelaying: (count: number) =>
      eventually(async () => {
        const { rowCount } = await pool.query(`
          select from pg_stat_activity
          where ${ofBuiltServers} and state = 'idle' and query like 'LISTEN "socket.io%'`);
        if (rowCount !== count) throw new Error(`${rowCount} of ${count} processes are listening`);
      }),
  };
}
