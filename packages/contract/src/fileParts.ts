import { z } from 'zod';

export interface FilePart {
  position: number;
  length: number;
}

/** The most that one request may ask for. The count keeps its address under 3 KB. */
export const partLimits = { count: 128, bytes: 256 * 1024 };

export const bytesIn = (parts: FilePart[]): number => parts.reduce((sum, { length }) => sum + length, 0);

/** The first and last byte of each, as a Range header writes them. */
export const formatParts = (parts: FilePart[]): string =>
  parts.map(({ position, length }) => `${position}-${position + length - 1}`).join();

function parsePart(span: string): FilePart {
  const [first = 0, last = 0] = span.split('-').map(Number);
  return { position: first, length: last - first + 1 };
}

/** `?parts=0-511,9000-9511`: several ranges of one file, answered one after another in one body. */
export const fileParts = z
  .string()
  .regex(/^\d{1,10}-\d{1,10}(,\d{1,10}-\d{1,10})*$/)
  .transform((text) => text.split(',').map(parsePart))
  .refine(
    (parts) =>
      parts.length <= partLimits.count &&
      parts.every(({ length }) => length > 0) &&
      bytesIn(parts) <= partLimits.bytes,
  );
