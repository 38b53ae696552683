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

/** Loads the test logins and each area's sample content into a server that has none of it. */
export async function loadSamples(
  server: Pick<RunningServer, 'url' | 'ctx'>,
  onArea?: (name: string) => void,
): Promise<void> {
  for (const [name, load] of Object.entries(samples)) {
    onArea?.(name);
    await load(createStage(server));
  }
}
