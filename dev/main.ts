import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createServer } from 'vite';
import { runCommand } from '../server/src/runCommand';
import { startServer } from '../server/src/server';
import { devDatabaseUrl, ensureDatabase } from './database';
import { testLogins } from './logins';
import { apiProxy, previewConfig } from './previewConfig';
import { loadSamples } from './sample';
import { devSettings } from './settings';
import { startStandIns } from './standIns';

function startMetro(port: string): ChildProcess {
  const reactNative = dirname(createRequire(import.meta.url).resolve('react-native/package.json'));
  return spawn(process.execPath, [join(reactNative, 'cli.js'), 'start', '--no-interactive', '--port', port], {
    cwd: new URL('../mobile', import.meta.url),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

await runCommand(async () => {
  await ensureDatabase(devDatabaseUrl());
  const port = Number(process.env.PORT || 3000);
  const metroPort = process.env.RCT_METRO_PORT ?? '8081';

  const standIns = await startStandIns(port + 1, ({ channel, to, text }) => {
    console.log(`${channel} to ${to}: ${text.replaceAll(/\s+/g, ' ')}`);
  });
  const server = await startServer({ settings: devSettings(standIns, port) });
  console.log('Loading sample content…');
  await loadSamples(server);

  const preview = await createServer({
    ...previewConfig('development'),
    server: { proxy: apiProxy(server.url) },
  });
  await preview.listen();
  const metro = startMetro(metroPort);
  process.on('exit', () => metro.kill());

  console.log(`
Pargar is running.
  App in a browser   ${preview.resolvedUrls?.local[0]}  (best at a phone's width)
  API                ${server.url}
  E-mails and SMS    ${standIns.url}
  Metro, for phones  http://localhost:${metroPort}

Test logins. Each sign-in code shows here and on the e-mail page.`);
  for (const [name, { email }] of Object.entries(testLogins)) console.log(`  ${name.padEnd(18)} ${email}`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await Promise.all([preview.close(), server.stop(), standIns.stop()]);
  process.exit();
});
