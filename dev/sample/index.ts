import type { RunningServer } from '../../server/src/server';
import { testLogins } from '../logins';
import { loadChats } from './chat';
import { loadJobs } from './jobs';
import { loadLibrary } from './library';
import { loadModeration } from './moderation';
import { loadServices } from './services';
import { loadSocial } from './social';
import { createStage, type Stage } from './stage';
import { loadStore } from './store';

const samples: Record<string, (stage: Stage) => Promise<unknown>> = {
  logins: (stage) => Promise.all(Object.values(testLogins).map(stage.as)),
  library: loadLibrary,
  jobs: loadJobs,
  store: loadStore,
  services: loadServices,
  chats: loadChats,
  social: loadSocial,
  moderation: loadModeration,
};

/** Loads each area's sample content into a database once. */
export async function loadSamples(server: Pick<RunningServer, 'url' | 'ctx' | 'pool'>): Promise<void> {
  const { pool } = server;
  await pool.query('create table if not exists loaded_samples (name text primary key)');
  for (const [name, load] of Object.entries(samples)) {
    const { rowCount } = await pool.query('select from loaded_samples where name = $1', [name]);
    if (rowCount) continue;
    await load(createStage(server));
    await pool.query('insert into loaded_samples values ($1)', [name]);
  }
}
