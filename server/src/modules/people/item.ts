import { nameOrUnnamed } from '@pargar/contract';
import type { ItemKind } from '../../itemKind';
import { updateProfile } from '../accounts/service';

/** A block hides nothing here, so that it cannot be used to escape a report. */
export const personItem: ItemKind = {
  type: 'person',
  async find({ db }, id) {
    const row = await db
      .selectFrom('users')
      .select(['displayName', 'bio', 'avatarId'])
      .where('id', '=', id)
      .executeTakeFirst();
    return (
      row && { ownerId: id, title: nameOrUnnamed(row.displayName), text: row.bio, fileIds: [row.avatarId] }
    );
  },
  takeDown: (ctx, _moderatorId, id) =>
    updateProfile(ctx, id, { displayName: '', bio: null, avatarUrl: null }),
};
