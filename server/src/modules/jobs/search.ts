import type { WrittenAd } from '../../db/tables/jobs';
import { mediaUrl } from '../media/service';
import { defineSearch } from '../search/service';
import { isOpen } from './filters';

const NAMED = ['employer', 'city', 'skills', 'kind', 'otherKinds', 'internship', 'amrieh'] as const;

/** What finds an ad beside its title and description. Terms that people search for count as if written out. */
export function keywordsOf(ad: Pick<WrittenAd, (typeof NAMED)[number]>): string[] {
  const kinds = [ad.kind, ...ad.otherKinds];
  const terms = [
    ad.internship && 'کارآموزی',
    ad.amrieh && 'امریه',
    kinds.includes('part') && 'پاره‌وقت',
    kinds.includes('remote') && 'دورکاری',
  ];
  return [ad.employer, ad.city, ...ad.skills, ...terms.filter((term) => term !== false)];
}

export const jobSearch = defineSearch({
  section: 'job',
  table: 'jobs',
  visible: (ctx) =>
    ctx.db
      .selectFrom('jobs')
      .select(['id', 'title', 'body', 'logoId', 'publishedAt', ...NAMED])
      .where(isOpen(ctx)),
  describe: (_ctx, ad) => ({
    title: ad.title,
    keywords: keywordsOf(ad),
    body: ad.body,
    facts: [ad.employer, ad.city],
    imageUrl: ad.logoId && mediaUrl(ad.logoId, 'thumb'),
    publishedAt: ad.publishedAt,
  }),
});
