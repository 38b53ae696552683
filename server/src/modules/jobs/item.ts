import { describePay } from '@pargar/contract';
import type { ItemKind } from '../../itemKind';
import { takeDown } from '../submissions/service';
import { findShownJob } from './reading';

export const jobItem: ItemKind = {
  type: 'job',
  // Fraud mostly shows after applying, so closing or editing the ad must not put it beyond a report.
  async find(ctx, id, viewer) {
    const ad = await findShownJob(ctx, viewer, id);
    return (
      ad && { ...ad, text: ad.body, facts: [ad.employer, ad.city, describePay(ad)], fileIds: [ad.logoId] }
    );
  },
  takeDown,
};
