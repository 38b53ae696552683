import type { ItemKind } from '../../itemKind';
import { closeGroup, lockGroup } from './lifecycle';
import { describeSize, visibleGroup } from './reading';

export const groupItem: ItemKind = {
  type: 'group',
  async find(ctx, id, viewer) {
    const row = await visibleGroup(ctx, viewer?.id, id).executeTakeFirst();
    return (
      row && { ownerId: row.ownerId, title: row.name, facts: [describeSize(row)], text: row.description }
    );
  },
  takeDown: async (ctx, _moderatorId, id) => closeGroup(ctx, await lockGroup(ctx, id)),
};
