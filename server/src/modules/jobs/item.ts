import { describePay } from '@pargar/contract';
import type { ItemKind } from '../../itemKind';
import { takeDown } from '../submissions/service';
import { isOpen } from './filters';

export const jobItem: ItemKind = {
  type: 'job',
  async find(ctx, id) {
    const ad = await ctx.db
      .selectFrom('jobs')
      .select(['ownerId', 'title', 'body as text', 'employer', 'city', 'pay', 'salaryText', 'logoId'])
      .where('id', '=', id)
      .where(isOpen(ctx))
      .executeTakeFirst();
    return ad && { ...ad, facts: [ad.employer, ad.city, describePay(ad)], fileIds: [ad.logoId] };
  },
  takeDown,
};
