import { once } from 'node:events';
import { createServer } from 'vite';
import { runCommand } from '../server/src/runCommand';
import { startServer } from '../server/src/server';
import { devDatabaseUrl } from './database';
import { markSamplesLoaded, prepareDevDatabase } from './devDatabase';
import { testLogins } from './logins';
import { startMetro } from './metro';
import { devPorts } from './ports';
import { apiProxy, previewConfig } from './previewConfig';
import { loadSamples } from './sample';
import { devSettings, MEDIA_ROOT } from './settings';
import { startStandIns } from './standIns';

await runCommand(async () => {
  const databaseUrl = devDatabaseUrl();
  // Before the database, which a copy that is already running may be filling.
  const ports = await devPorts();
  const { mediaDir, hasSamples } = await prepareDevDatabase(databaseUrl, {
    mediaRoot: MEDIA_ROOT,
    fresh: process.argv.includes('--fresh'),
  });

  const standIns = await startStandIns(ports.standIns, ({ channel, to, text }) => {
    console.log(`${channel} to ${to}: ${text.replaceAll(/\s+/g, ' ')}`);
  });
  const server = await startServer({ settings: devSettings(standIns, ports.api, mediaDir) });
  if (!hasSamples) {
    await loadSamples(server, (area) =>
      console.log(`Loading sample content, on this first run only: ${area}`),
    );
    await markSamplesLoaded(databaseUrl);
  }

  const preview = await createServer({
    ...previewConfig('development'),
    server: { proxy: apiProxy(server.url) },
  });
  await preview.listen();

  console.log(`
Pargar is running.
  App in a browser   ${preview.resolvedUrls?.local[0]}  (best at a phone's width)
  API                ${server.url}
  E-mails and SMS    ${standIns.url}
  Metro, for phones  ${await startMetro()}

Test logins. Each sign-in code shows here and on the e-mail page.`);
  for (const [name, { email }] of Object.entries(testLogins)) console.log(`  ${name.padEnd(18)} ${email}`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await Promise.all([preview.close(), server.stop(), standIns.stop()]);
  process.exit();
});
