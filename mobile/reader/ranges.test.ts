import { partLimits } from '@pargar/contract';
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
    expect(length).toBeLessThanOrEqual(partLimits.bytes);
    reads.push(length);
    return file.subarray(position, position + length);
  });
  const chunk = (index: number) => readRange(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
  return { unasked: reads.splice(0), reads, readRange, chunk };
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

test('both ends of the file are on their way before they are asked for', async () => {
  const { unasked, reads, readRange, chunk } = open();
  expect(unasked).toHaveLength(2);
  await chunk(0);
  await readRange(file.length - 1024, file.length);
  expect(reads).toEqual([]);
});

test('a walk through neighbouring chunks takes one read', async () => {
  const { reads, chunk } = open();
  for (const index of [1012, 1013, 1011, 1010]) await chunk(index);
  expect(reads).toHaveLength(1);
});

test('a range that reaches into a remembered block fetches only the rest', async () => {
  const { unasked, reads, readRange } = open();
  await readRange(file.length - 100_000, file.length);
  expect(reads).toEqual([100_000 - unasked[0]!]);
});

test('a burst joins near chunks, and fetches nothing extra around far ones', async () => {
  const { reads, chunk } = open();
  await Promise.all([1002, 1000, 1100, 1200].map(chunk));
  expect(reads).toEqual([3 * CHUNK_BYTES, CHUNK_BYTES, CHUNK_BYTES]);
});
