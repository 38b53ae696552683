import { sql } from 'kysely';
import type { Context } from '../../context';
import type { ProductRow } from '../../db/tables/store';

const STOCKED = [
  'title',
  'status',
  'decidedAt',
  'ownerId',
  'price',
  'onHand',
  'reserved',
  'imageIds',
  'fileId',
  'file',
] as const;
export type StockedProduct = Pick<ProductRow, (typeof STOCKED)[number]>;

type Lines = readonly { productId: string; qty: number }[];

/** What can still be ordered, or `null` for no limit. A seller may have lowered the stock under what is reserved. */
export function unitsLeft({ onHand, reserved }: Pick<ProductRow, 'onHand' | 'reserved'>): number | null {
  return onHand === null ? null : Math.max(0, onHand - reserved);
}

/** Locks in the order of the ids, so that two carts with the same goods never wait on each other. */
export async function lockProducts({ db }: Context, lines: Lines): Promise<Map<string, StockedProduct>> {
  const ids = lines.map((line) => line.productId);
  const rows = await db
    .selectFrom('products')
    .select(['id', ...STOCKED])
    .where('id', 'in', ids)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

// Only a sale or the seller changes the units on hand, so a cancellation can never add one.
const MOVES = {
  reserve: { reserved: 1, onHand: 0 },
  release: { reserved: -1, onHand: 0 },
  sell: { reserved: -1, onHand: -1 },
};

/** The caller has locked the products. */
export async function moveStock({ db }: Context, move: keyof typeof MOVES, lines: Lines): Promise<void> {
  const { reserved, onHand } = MOVES[move];
  const [ids, quantities] = [lines.map((line) => line.productId), lines.map((line) => line.qty)];
  await sql`
    update products set reserved = reserved + qty * ${reserved}, on_hand = on_hand + qty * ${onHand}
    from unnest(${ids}::uuid[], ${quantities}::integer[]) as moved (id, qty)
    where products.id = moved.id`.execute(db);
}
