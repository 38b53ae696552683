import { z } from 'zod';
import type { KeyValueStorage } from '../device';

const FORMAT_VERSION = 1;
const envelope = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

export function writeEntry(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.set(key, JSON.stringify({ version: FORMAT_VERSION, value }));
}

/** Throws when the text is damaged or of another format. */
export function parseEntry<T>(text: string, schema: z.ZodType<T>): T {
  return schema.parse(envelope.parse(JSON.parse(text)).value);
}

/** A damaged entry moves to `damaged:<key>`, so that it neither blocks start-up nor is overwritten. */
export async function readEntry<T>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  const text = await storage.get(key);
  if (text === null) return undefined;
  try {
    return parseEntry(text, schema);
  } catch {
    await storage.set(`damaged:${key}`, text);
    await storage.remove(key);
    return undefined;
  }
}

/** Saves the newest value given, one write at a time, so that an older one never lands last. */
export function createEntryWriter(
  storage: KeyValueStorage,
  key: string,
  onResult: (saved: boolean) => void,
): (value: unknown) => void {
  let waiting: { value: unknown } | null = null;
  let writing = false;

  async function flush(): Promise<void> {
    writing = true;
    while (waiting) {
      const { value } = waiting;
      waiting = null;
      await writeEntry(storage, key, value).then(
        () => onResult(true),
        () => onResult(false),
      );
    }
    writing = false;
  }

  return (value) => {
    waiting = { value };
    if (!writing) void flush();
  };
}
