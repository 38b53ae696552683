import { fork } from 'node:child_process';
import { extname } from 'node:path';
import pLimit from 'p-limit';
import type { Measurement, MeasureRequest } from './measureProcess';

// A sibling of this file both in the source (.ts) and in the build (.js).
const EXTENSION = extname(import.meta.url);
const ENTRY = new URL(`measureProcess${EXTENSION}`, import.meta.url);
const LOADER = EXTENSION === '.ts' ? ['--import', 'tsx'] : [];
const GIVE_UP_MS = 60_000;

// A 100 MB PDF takes about 300 MB to open, so only two are open at once.
const inTurn = pLimit(2);

/**
 * Opens a PDF or video in a process of its own. Requests stay responsive, the memory goes back to
 * the system afterwards, and a file that hangs or crashes the parser takes nothing else with it.
 */
export function measure(request: MeasureRequest): Promise<Measurement> {
  return inTurn(
    () =>
      new Promise<Measurement>((resolve, reject) => {
        const child = fork(ENTRY, {
          execArgv: LOADER,
          serialization: 'advanced',
          timeout: GIVE_UP_MS,
          killSignal: 'SIGKILL',
          stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
        });
        child.once('message', (measurement: Measurement) => resolve(measurement));
        child.once('error', reject);
        child.once('close', (code, signal) => {
          if (child.killed) resolve({ result: 'damaged' });
          else reject(new Error(`The measuring process ended with ${signal ?? code} and no answer`));
        });
        child.send(request);
      }),
  );
}
