/**
 * Small, because pdf.js visits the dictionary of every page in a flat page tree before it shows the
 * first, and in a scanned book each one lies far from the next.
 */
export const CHUNK_BYTES = 2048;

/** A lone request is a step in a walk through the file, and the next step often lies in the same block. */
const BLOCK_BYTES = 16 * CHUNK_BYTES;
/** Fetching a gap this small costs less than another round trip. */
const GAP_BYTES = 4 * CHUNK_BYTES;
const LARGEST_READ = 128 * CHUNK_BYTES;
const REMEMBERED_BLOCKS = 16;
const GATHER_MS = 2;

interface Range {
  begin: number;
  end: number;
}
interface Request extends Range {
  resolve: (bytes: Uint8Array) => void;
}
interface Span extends Range {
  bytes: Promise<Uint8Array>;
}
type Read = (position: number, length: number) => Promise<Uint8Array>;

function mergeNeighbours(requests: Request[]): (Range & { requests: Request[] })[] {
  const groups: (Range & { requests: Request[] })[] = [];
  for (const request of requests.sort((a, b) => a.begin - b.begin)) {
    const last = groups[groups.length - 1];
    if (last && request.begin - last.end <= GAP_BYTES && request.end - last.begin <= LARGEST_READ) {
      last.end = Math.max(last.end, request.end);
      last.requests.push(request);
    } else {
      groups.push({ begin: request.begin, end: request.end, requests: [request] });
    }
  }
  return groups;
}

/** Turns the many small ranges that pdf.js asks for into few reads of a bounded size. */
export function createRangeReader(
  size: number,
  read: Read,
): (begin: number, end: number) => Promise<Uint8Array> {
  let gathered: Request[] = [];
  let blocks: Span[] = [];

  function fetchSpan({ begin, end }: Range): Span {
    const bytes = new Uint8Array(end - begin);
    const reads: Promise<void>[] = [];
    for (let at = begin; at < end; at += LARGEST_READ) {
      reads.push(read(at, Math.min(LARGEST_READ, end - at)).then((part) => bytes.set(part, at - begin)));
    }
    return { begin, end, bytes: Promise.all(reads).then(() => bytes) };
  }

  async function answer({ begin, end, resolve }: Request, span: Span): Promise<void> {
    resolve((await span.bytes).slice(begin - span.begin, end - span.begin));
  }

  function fetchAround({ begin, end }: Range): Span {
    // Counted from the file's end, so that the cross-reference table there comes in a full block.
    const edge = (at: number, round: (count: number) => number): number =>
      Math.max(0, size - round((size - at) / BLOCK_BYTES) * BLOCK_BYTES);
    const span = fetchSpan({ begin: edge(begin, Math.ceil), end: edge(end, Math.floor) });
    blocks = [span, ...blocks].slice(0, REMEMBERED_BLOCKS);
    return span;
  }

  let busy = 0;
  function flush(): void {
    const groups = mergeNeighbours(gathered);
    const lone = groups.length === 1 && busy === 0;
    gathered = [];
    for (const group of groups) {
      const span = lone && group.end - group.begin < BLOCK_BYTES ? fetchAround(group) : fetchSpan(group);
      busy++;
      void span.bytes.then(() => busy--);
      for (const request of group.requests) void answer(request, span);
    }
  }

  return (begin, end) =>
    new Promise((resolve) => {
      const request = { begin, end, resolve };
      const known = blocks.find((span) => span.begin <= begin && end <= span.end);
      if (known) void answer(request, known);
      else if (gathered.push(request) === 1) setTimeout(flush, GATHER_MS);
    });
}
