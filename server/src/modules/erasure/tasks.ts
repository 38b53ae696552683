import { id, limits } from '@pargar/contract';
import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { DAY } from '../../clock';
import { type Context, transaction } from '../../context';
import type { Tables } from '../../db/tables';
import { disconnect } from '../../realtime/push';
import { defineTask, enqueue } from '../../tasks/task';

function dueAccounts({ db, clock }: Context): SelectQueryBuilder<Tables, 'users', { id: string }> {
  return db
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<=', clock.iso(-limits.deletionDays * DAY));
}

/** All or nothing: if one module fails, the account stays whole and the task is tried again. */
export const eraseAccount = defineTask({
  name: 'eraseAccount',
  payload: z.object({ userId: id }),
  run: (outer, { userId }) =>
    transaction(outer, async (ctx) => {
      // The lock holds back a withdrawal, and every new row that would refer to them.
      const stillDue = await dueAccounts(ctx).where('id', '=', userId).forUpdate().executeTakeFirst();
      if (!stillDue) return;
      for (const module of [...ctx.modules].reverse()) await module.erase?.(ctx, userId);
      await ctx.db.deleteFrom('users').where('id', '=', userId).execute();
      disconnect(ctx, { userId });
    }),
});

export const findDueErasures = defineTask({
  name: 'findDueErasures',
  every: 'minute',
  async run(ctx) {
    for (const { id: userId } of await dueAccounts(ctx).execute()) {
      await enqueue(ctx, eraseAccount, { userId }, { key: userId });
    }
  },
});
