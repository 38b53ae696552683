import { type FilePart, partLimits } from '@pargar/contract';
import { type Failure, failureOf } from '../failure';
import type { ReadParts } from './source';

/** Android runs at most five requests to one host, and the rest of the app needs one. */
const PARALLEL_READS = 4;
/** Small reads that had to wait share a request, up to about a second of a poor link. */
const BATCH_BYTES = 64 * 1024;

interface Read extends FilePart {
  id: number;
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
export function createSupply(readParts: ReadParts, { onBytes, onHeld }: SupplyListeners): Supply {
  const closing = new AbortController();
  const waiting: Read[] = [];
  let running = 0;
  let held = false;

  async function serve(batch: Read[]): Promise<void> {
    running += 1;
    try {
      const parts = await readParts(batch, closing.signal);
      if (!closing.signal.aborted) batch.forEach(({ id }, index) => onBytes(id, parts[index] ?? ''));
    } catch (error) {
      waiting.push(...batch);
      held = true;
      if (!closing.signal.aborted) onHeld(failureOf(error));
    }
    running -= 1;
    pump();
  }

  // The newest first: after a fling, the older ones are for pages that have gone by.
  function takeBatch(): Read[] {
    let [count, bytes] = [0, 0];
    for (const { length } of waiting.slice(-partLimits.count).reverse()) {
      bytes += length;
      if (count > 0 && bytes > BATCH_BYTES) break;
      count += 1;
    }
    return waiting.splice(-count);
  }

  function pump(): void {
    while (!held && !closing.signal.aborted && running < PARALLEL_READS && waiting.length > 0) {
      void serve(takeBatch());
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
