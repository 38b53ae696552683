import { id, searchSections } from '@pargar/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { transaction } from '../../context';
import { defineTask, enqueue, type Task } from '../../tasks/task';
import { registry } from './service';

const BATCH = 200;
const progress = z.object({ section: z.enum(searchSections).optional(), after: id.optional() });

/** Indexes every findable row again, a batch at a time. A migration queues it when the tokenizer or its names change. */
export const rebuildIndex: Task<z.infer<typeof progress>> = defineTask({
  name: 'search.rebuild',
  payload: progress,
  run: (outer, { section, after }) =>
    transaction(outer, async (ctx) => {
      const registered = section && registry.get(section);
      if (!registered) {
        for (const each of registry.keys()) await enqueue(ctx, rebuildIndex, { section: each });
        return;
      }
      const { rows } = await sql<{ id: string }>`
        select id from ${sql.table(registered.table)}
        where search is not null and ${after ? sql`id > ${after}` : sql`true`}
        order by id limit ${BATCH} for no key update`.execute(ctx.db);
      for (const row of rows) await registered.add(ctx, row);
      if (rows.length === BATCH) await enqueue(ctx, rebuildIndex, { section, after: rows.at(-1)?.id });
    }),
});
