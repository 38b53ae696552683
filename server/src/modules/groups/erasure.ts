import type { Context } from '../../context';
import { leaveGroup } from './membership';
import { groupSearch } from './reading';

/** A group that has other members stays theirs, under its name. A description goes with its writer. */
export async function eraseFromGroups(ctx: Context, userId: string): Promise<void> {
  const owned = ctx.db.selectFrom('groups').select('id').where('ownerId', '=', userId).orderBy('id');
  for (const { id } of await owned.execute()) await leaveGroup(ctx, userId, id);

  const described = await ctx.db
    .updateTable('groups')
    .set({ description: null })
    .where('describedBy', '=', userId)
    .returning(['id', 'isPublic'])
    .execute();
  for (const group of described) if (group.isPublic) await groupSearch.add(ctx, group);
}
