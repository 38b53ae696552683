/**
 * Small, because pdf.js visits the dictionary of every page in a flat page tree before it shows the
 * first, and in a scanned book each one lies far from the next.
 */
export const CHUNK_BYTES = 512;

/** A lone request is a step in a walk through the file, and the next step often lies in the same block. */
const BLOCK_BYTES = 32 * 1024;
/** What lies in a gap this small is likely to be asked for next. */
const GAP_BYTES = 4 * CHUNK_BYTES;
/** All that the server gives in one request. */
const LARGEST_READ = 256 * 1024;
const REMEMBERED_BLOCKS = 16;
const GATHER_MS = 2;

interface Range {
  begin: number;
  end: number;
}
interface Request extends Range {
  resolve: (bytes: Promise<Uint8Array>) => void;
}
interface Span extends Range {
  bytes: Promise<Uint8Array>;
}
type Read = (position: number, length: number) => Promise<Uint8Array>;

const cut = async (span: Span, { begin, end }: Range): Promise<Uint8Array> =>
  (await span.bytes).subarray(begin - span.begin, end - span.begin);

async function join(pending: Promise<Uint8Array>[]): Promise<Uint8Array> {
  const pieces = await Promise.all(pending);
  const whole = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}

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
    const reads: Promise<Uint8Array>[] = [];
    for (let at = begin; at < end; at += LARGEST_READ) reads.push(read(at, Math.min(LARGEST_READ, end - at)));
    return { begin, end, bytes: join(reads) };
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
      for (const request of group.requests) request.resolve(cut(span, request));
    }
  }

  /** What a remembered block holds of the range, and requests for the rest. */
  function piecesOf(begin: number, end: number): Promise<Uint8Array>[] {
    if (begin >= end) return [];
    const known = blocks.find((span) => span.begin < end && begin < span.end);
    if (known) {
      const shared = { begin: Math.max(begin, known.begin), end: Math.min(end, known.end) };
      return [...piecesOf(begin, shared.begin), cut(known, shared), ...piecesOf(shared.end, end)];
    }
    if (gathered.length === 0) setTimeout(flush, GATHER_MS);
    return [new Promise((resolve) => gathered.push({ begin, end, resolve }))];
  }

  // pdf.js asks for the start and only then for the end. Both come while its worker is still loading.
  if (fetchAround({ begin: size - 1, end: size }).begin > 0) fetchAround({ begin: 0, end: CHUNK_BYTES });

  return (begin, end) => join(piecesOf(begin, end));
}
