import { type ChildProcess, fork } from 'node:child_process';
import { extname } from 'node:path';
import pLimit from 'p-limit';
import { MINUTE, SECOND } from '../../clock';
import type { Measurement, MeasureRequest } from './measureProcess';

// A sibling of this file both in the source (.ts) and in the build (.js).
const EXTENSION = extname(import.meta.url);
const ENTRY = new URL(`measureProcess${EXTENSION}`, import.meta.url);
const LOADER = EXTENSION === '.ts' ? ['--import', 'tsx'] : [];

const GIVE_UP_MS = MINUTE;
/** Starting a process costs more than measuring most files, so one waits a while for the next. */
const IDLE_MS = 30 * SECOND;

// A 100 MB PDF takes about 400 MB to open, so only two are open at once.
const inTurn = pLimit(2);
const idle = new Map<ChildProcess, NodeJS.Timeout>();

function takeProcess(): ChildProcess {
  for (const [child, retirement] of idle) {
    clearTimeout(retirement);
    idle.delete(child);
    if (child.connected) return child;
  }
  const child = fork(ENTRY, {
    execArgv: LOADER,
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // It never keeps the server running, and ends by itself once its channel closes.
  child.unref();
  child.channel?.unref();
  return child;
}

async function ask(child: ChildProcess, request: MeasureRequest): Promise<Measurement> {
  const deadline = setTimeout(() => child.kill('SIGKILL'), GIVE_UP_MS);
  try {
    return await new Promise<Measurement>((resolve, reject) => {
      child.on('message', resolve).on('error', reject);
      child.on('exit', (code, signal) => {
        if (child.killed) resolve({ result: 'damaged' });
        else reject(new Error(`The measuring process ended with ${signal ?? code} and no answer`));
      });
      child.send(request);
    });
  } finally {
    clearTimeout(deadline);
    for (const event of ['message', 'error', 'exit']) child.removeAllListeners(event);
  }
}

/**
 * Opens a PDF or video in another process. Requests stay responsive, the memory goes back to the
 * system afterwards, and a file that hangs or crashes the parser takes nothing else with it.
 */
export function measure(request: MeasureRequest): Promise<Measurement> {
  return inTurn(async () => {
    const child = takeProcess();
    const measurement = await ask(child, request);
    const retire = (): void => {
      if (child.connected) child.disconnect();
    };
    // A bad file may have left the parser in a bad state.
    if (measurement.result === request.kind) idle.set(child, setTimeout(retire, IDLE_MS).unref());
    else retire();
    return measurement;
  });
}
