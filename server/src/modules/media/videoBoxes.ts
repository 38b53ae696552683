import type { FileHandle } from 'node:fs/promises';

interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

const CONTAINERS = ['moov', 'trak'];
const METADATA = ['udta', 'meta'];
/** How Android, 3GPP and Apple each name the place of recording. */
const LOCATION_TAGS = ['©xyz', 'loci', 'location.ISO6709'];
const LARGEST_METADATA = 16 * 2 ** 20;

async function* boxesIn(file: FileHandle, from: number, to: number): AsyncGenerator<Box> {
  for (let start = from; start + 8 <= to;) {
    const { buffer: header } = await file.read(Buffer.alloc(16), 0, 16, start);
    // A size of 1 means that a longer one follows, and 0 that the box runs to the end.
    const shortSize = header.readUInt32BE(0);
    const contentStart = start + (shortSize === 1 ? 16 : 8);
    const end =
      shortSize === 0 ? to : start + (shortSize === 1 ? Number(header.readBigUInt64BE(8)) : shortSize);
    if (end < contentStart) return;
    yield { type: header.toString('latin1', 4, 8), start, contentStart, end };
    start = end;
  }
}

/** Only these boxes count: some phones and messengers append bytes of their own, which players skip. */
export async function isCutOff(file: FileHandle, size: number): Promise<boolean> {
  for await (const { type, end } of boxesIn(file, 0, size)) {
    if (end > size) return ['moov', 'moof', 'mdat'].includes(type);
  }
  return false;
}

/** Turns each metadata box of an MP4 or MOV that names a place into padding, so that nothing else moves. */
export async function blankLocation(file: FileHandle, from: number, to: number, depth = 0): Promise<void> {
  for await (const { type, start, contentStart, end } of boxesIn(file, from, to)) {
    if (end > to) return;
    const length = end - contentStart;
    if (type === CONTAINERS[depth]) await blankLocation(file, contentStart, end, depth + 1);
    if (!METADATA.includes(type) || length > LARGEST_METADATA) continue;
    const { buffer: content } = await file.read(Buffer.alloc(length), 0, length, contentStart);
    if (!LOCATION_TAGS.some((tag) => content.includes(tag, 0, 'latin1'))) continue;
    await file.write('free', start + 4);
    await file.write(content.fill(0), 0, length, contentStart);
    await file.sync();
  }
}
