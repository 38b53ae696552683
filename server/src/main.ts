import { once } from 'node:events';
import { runCommand } from './runCommand';
import { startServer } from './server';
import { loadEnvironment, readSettings } from './settings';

await runCommand(async () => {
  const askedToStop = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const server = await startServer({ settings: readSettings(loadEnvironment()) });
  // The task queue records each outcome without awaiting it, so losing the database then would end the process.
  process.on('unhandledRejection', (err) => server.ctx.log.error({ err }, 'background work failed'));
  await askedToStop;
  server.ctx.log.info('stopping');
  await server.stop();
  process.exit();
});
