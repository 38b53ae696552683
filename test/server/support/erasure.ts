import { readdir } from 'node:fs/promises';
import type { Person, TestServer } from './testServer';

/** Made-up words that nothing else in the database holds. An erasure must leave none of them. */
export const personal = {
  name: 'ژاوین خرمدژپور',
  phone: '09127654321',
  email: 'zhavin.khorram@example.com',
  street: 'کوچهٔ سپیدارکوهی، پلاک ۷',
  postalCode: '1939537713',
  /** For whatever the person writes. */
  words: 'واژهرازآلود',
};

const needles = ['ژاوین', 'خرمدژپور', '9127654321', 'zhavin', 'سپیدارکوهی', '1939537713', 'واژهراز'];

interface Life {
  server: TestServer;
  /** Will be erased. All three send an Idempotency-Key with each call, as the app does. */
  person: Person;
  /** Stays. */
  other: Person;
  moderator: Person;
  /** Names an upload of the person's that must outlive them, such as a file that someone bought. */
  outlives(mediaId: string): void;
}

/**
 * What the person did in one area, exported as `footprint` from erasure/<area>.ts. It resolves to the checks to
 * make after the erasure, above all of what must stay.
 */
export type Footprint = (life: Life) => Promise<(() => Promise<void>) | void>;

/** Each column, in any schema, that holds one of the personal words. */
export async function columnsWithTraces({ pool }: TestServer) {
  const { rows: tables } = await pool.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by 1`,
  );
  // A `bytea` column is spelled in hex.
  const pattern = needles.flatMap((needle) => [needle, Buffer.from(needle).toString('hex')]).join('|');
  const found: string[] = [];
  for (const { name } of tables) {
    const { rows } = await pool.query<{ key: string }>(
      `select distinct cell.key from only ${name} whole_row, jsonb_each_text(to_jsonb(whole_row)) cell
       where cell.value ~* $1 order by 1`,
      [pattern],
    );
    found.push(...rows.map(({ key }) => `${name}.${key}`));
  }
  return found;
}

/** Those of `mediaIds` that still have a file, of any variant, anywhere in the media folder. */
export async function onDisk({ environment }: TestServer, mediaIds: string[]) {
  const paths = await readdir(environment.MEDIA_DIR!, { recursive: true });
  return mediaIds.filter((id) => paths.some((path) => path.includes(id))).sort();
}
