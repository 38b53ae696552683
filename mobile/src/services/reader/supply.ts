import { type Failure, failureOf } from '../failure';
import type { ReadRange } from './source';

/** Android runs at most five requests to one host, and the rest of the app needs one. */
const PARALLEL_READS = 4;

export interface Read {
  id: number;
  position: number;
  length: number;
}

export interface SupplyListeners {
  onBytes: (id: number, base64: string) => void;
  /** Reads are held from now until `resume`. */
  onHeld: (failure: Failure) => void;
}

export interface Supply {
  request(read: Read): void;
  resume(): void;
  close(): void;
}

/** Serves the page's reads. pdf.js cannot ask twice, so one that fails is kept until it succeeds. */
export function createSupply(readRange: ReadRange, { onBytes, onHeld }: SupplyListeners): Supply {
  const closing = new AbortController();
  const waiting: Read[] = [];
  let running = 0;
  let held = false;

  async function serve(read: Read): Promise<void> {
    running += 1;
    try {
      const base64 = await readRange(read.position, read.length, closing.signal);
      if (!closing.signal.aborted) onBytes(read.id, base64);
    } catch (error) {
      waiting.push(read);
      held = true;
      if (!closing.signal.aborted) onHeld(failureOf(error));
    }
    running -= 1;
    pump();
  }

  function pump(): void {
    while (!held && !closing.signal.aborted && running < PARALLEL_READS) {
      // The newest first: after a fling, the older ones are for pages that have gone by.
      const read = waiting.pop();
      if (!read) return;
      void serve(read);
    }
  }

  return {
    request(read) {
      waiting.push(read);
      pump();
    },
    resume() {
      held = false;
      pump();
    },
    close: () => closing.abort(),
  };
}
