import { id } from '@pargar/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { DAY } from '../../clock';
import { type Context, transaction } from '../../context';
import { defineTask, enqueue } from '../../tasks/task';
import { isUnheld, lastingHolderTypes } from './holders';
import { removeAbandonedStaging, removeStored } from './store';

const SWEEP_BATCH = 500;

// Queued with the deletion of their rows, so that neither a rollback nor a crash parts a file from its row.
export const removeFiles = defineTask({
  name: 'removeFiles',
  payload: z.object({ ids: z.array(id) }),
  async run({ settings }, { ids }) {
    for (const mediaId of ids) await removeStored(settings.mediaDir, mediaId);
  },
});

async function removeFilesOf(ctx: Context, rows: { id: string }[]): Promise<number> {
  if (rows.length > 0) await enqueue(ctx, removeFiles, { ids: rows.map((row) => row.id) });
  return rows.length;
}

async function sweepBatch(ctx: Context): Promise<number> {
  const unheld = ctx.db
    .selectFrom('media')
    .select('id')
    .where('createdAt', '<', ctx.clock.iso(-DAY))
    .where(isUnheld)
    .limit(SWEEP_BATCH)
    .forUpdate()
    .skipLocked();
  return removeFilesOf(
    ctx,
    await ctx.db.deleteFrom('media').where('id', 'in', unheld).returning('id').execute(),
  );
}

/** Removes uploads that are a day old and that nothing holds. */
export const sweepUploads = defineTask({
  name: 'sweepUploads',
  every: 'day',
  async run(ctx) {
    while ((await transaction(ctx, sweepBatch)) >= SWEEP_BATCH);
    await removeAbandonedStaging(ctx.settings.mediaDir, new Date(ctx.clock.iso(-DAY)));
  },
});

/** Erases every file that a person uploaded, whatever holds it, except those that must outlive them. */
export function eraseFilesOf(outer: Context, userId: string): Promise<void> {
  return transaction(outer, async (ctx) => {
    // A file that stays loses its other holds too, or an erased post or profile would keep it public.
    await ctx.db
      .deleteFrom('mediaHolds')
      .where('mediaId', 'in', ctx.db.selectFrom('media').select('id').where('ownerId', '=', userId))
      .where('holderType', '<>', sql<string>`all(${lastingHolderTypes()})`)
      .execute();
    const unheld = ctx.db.deleteFrom('media').where('ownerId', '=', userId).where(isUnheld);
    await removeFilesOf(ctx, await unheld.returning('id').execute());
    await ctx.db.updateTable('media').set({ ownerId: null }).where('ownerId', '=', userId).execute();
  });
}
