import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from './settings';

/** A hash that only the holder of SECRET can make. Let the first part say what it is for. */
export function keyedHash({ secret }: Settings, ...parts: (string | number)[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}

/** Takes as long wherever the two differ, so that a signature cannot be guessed letter by letter. */
export function sameSignature(given: string, expected: string): boolean {
  const [one, other] = [Buffer.from(given), Buffer.from(expected)];
  return one.length === other.length && timingSafeEqual(one, other);
}
