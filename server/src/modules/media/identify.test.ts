import fc from 'fast-check';
import { expect, test } from 'vitest';
import { detectFormat, FORMATS } from './formats';
import { identify } from './identify';

const seeded = { seed: 1405 };

test('any name becomes one that a phone can save, and stays so when sent again', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 150 }),
    fc.constantFrom('/', '\\', '..', ' ', '\u202e', 'جزوه‌ها', '😀'.repeat(90)),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 6 }), (pieces) => {
      const { name } = identify('pdf', `${pieces.join('')}.PDF`);
      expect(name).toMatch(/^[^.\s][^/\\<>:"|?*\p{Cc}\p{Bidi_Control}]*\.pdf$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(identify('pdf', name).name).toBe(name);
    }),
    seeded,
  );
});

test('any first bytes give a format that we accept, or none', async () => {
  const opening = fc.constantFrom(
    '',
    '504b0304',
    '89504e470d0a1a0a',
    '0000001866747970',
    '49492a00',
    '494433',
  );
  await fc.assert(
    fc.asyncProperty(opening, fc.uint8Array({ maxLength: 200 }), async (start, rest) => {
      const format = await detectFormat(Buffer.concat([Buffer.from(start, 'hex'), rest]));
      expect([undefined, ...Object.keys(FORMATS)]).toContain(format);
    }),
    seeded,
  );
});
