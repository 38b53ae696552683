import { formatDate } from '@pargar/persian';
import type { ItemKind } from '../../itemKind';
import { removeMagazine } from './service';

export const magazineItem: ItemKind = {
  type: 'magazine',
  async find({ db }, id) {
    const row = await db
      .selectFrom('magazines')
      .select(['title', 'description as text', 'date', 'coverId', 'fileId'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (!row) return undefined;
    const facts = [formatDate(row.date, 'monthYear')];
    return { ...row, ownerId: null, facts, fileIds: [row.coverId, row.fileId] };
  },
  takeDown: (ctx, _moderatorId, id) => removeMagazine(ctx, id),
};
