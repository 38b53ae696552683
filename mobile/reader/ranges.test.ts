import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CHUNK_BYTES, createRangeReader } from './ranges';

const file = Buffer.from(
  Uint8Array.from({ length: 1_000_003 }, (_, index) => (index * 31 + (index >> 8)) % 251),
);

function open() {
  const reads: number[] = [];
  const readRange = createRangeReader(file.length, async (position, length) => {
    expect(position + length).toBeLessThanOrEqual(file.length);
    reads.push(length);
    return file.subarray(position, position + length);
  });
  const chunk = (index: number) => readRange(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
  return { reads, readRange, chunk };
}

test('every range gets its own bytes, however the requests overlap', async () => {
  const range = fc
    .tuple(fc.nat(file.length - 1), fc.integer({ min: 1, max: 600_000 }))
    .map(([begin, length]) => [begin, Math.min(file.length, begin + length)] as const);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(range, { maxLength: 5 }), { maxLength: 4 }), async (bursts) => {
      const { readRange } = open();
      for (const burst of bursts) {
        const parts = await Promise.all(burst.map(([begin, end]) => readRange(begin, end)));
        burst.forEach(([begin, end], index) =>
          expect(file.subarray(begin, end).equals(parts[index]!)).toBe(true),
        );
      }
    }),
    { seed: 3, numRuns: 60 },
  );
});

test('a walk through neighbouring chunks takes one read', async () => {
  const { reads, chunk } = open();
  for (const index of [12, 13, 11, 10]) await chunk(index);
  expect(reads).toHaveLength(1);
});

test('a burst joins near chunks, and fetches nothing extra around far ones', async () => {
  const { reads, chunk } = open();
  await Promise.all([2, 0, 100, 200].map(chunk));
  expect(reads).toEqual([3 * CHUNK_BYTES, CHUNK_BYTES, CHUNK_BYTES]);
});
