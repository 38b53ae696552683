import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { tryPort } from './ports';

/** Runs Metro until this process ends. Only phones need it, so it resolves to its address or to why it has none. */
export async function startMetro(): Promise<string> {
  const port = process.env.RCT_METRO_PORT || '8081';
  if (!(await tryPort(Number(port)).catch(() => null)))
    return `not started, since port ${port} is taken: set RCT_METRO_PORT`;

  const cli = join(dirname(createRequire(import.meta.url).resolve('react-native/package.json')), 'cli.js');
  const metro = spawn(process.execPath, [cli, 'start', '--no-interactive', '--port', port], {
    cwd: new URL('../mobile', import.meta.url),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  metro.on('exit', (code) => {
    if (code) console.error('Metro has stopped: `npm start --workspace mobile` shows why.');
  });
  process.on('exit', () => metro.kill());
  return `http://localhost:${port}`;
}
