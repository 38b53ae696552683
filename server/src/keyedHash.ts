import { createHmac } from 'node:crypto';
import type { Settings } from './settings';

/** A hash that only the holder of SECRET can make. Let the first part say what it is for. */
export function keyedHash({ secret }: Settings, ...parts: (string | number)[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
