import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { Environment } from '../server/src/settings';

export const builtFile = (name: string): string =>
  fileURLToPath(new URL(`../server/dist/${name}`, import.meta.url));

export async function buildServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build']);
}

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Resolves to the exit code and the signal. */
  exited: Promise<unknown[]>;
}

export interface ProcessOptions {
  cwd?: string;
  /** A command that runs the server, which it gets as its last arguments. */
  under?: string[];
  onLog?(text: string): void;
}

/** Runs the built server in a process of its own, as in production, on a free port and with its log on. */
export async function startServerProcess(
  environment: Environment,
  { cwd, under = [], onLog }: ProcessOptions = {},
): Promise<ServerProcess> {
  const [command, ...args] = [...under, process.execPath, builtFile('main.js')];
  const env = { ...environment, PORT: '0', LOG_LEVEL: 'info' };
  const child = spawn(command, args, { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'close');
  const log = child.stdout.setEncoding('utf8');
  if (onLog) log.on('data', onLog);

  const url = await new Promise<string>((resolve, reject) => {
    let opening = '';
    log.on('data', function findAddress(text: string) {
      const address = /listening at (http:[^"]+)"/.exec((opening += text))?.[1];
      if (!address) return;
      log.off('data', findAddress);
      resolve(address);
    });
    exited.then(() => reject(new Error('The server did not start')), reject);
  });
  return { url, child, exited };
}
