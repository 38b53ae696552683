import type { WrittenAd } from '../../db/tables/jobs';
import { type CategoryTrees, categoryTrees } from '../categories/service';
import { mediaUrl } from '../media/service';
import { defineSearch, type SearchText } from '../search/service';
import { isOpen } from './filters';

const HIRING = 'استخدام';
const SEARCHED = [
  'title',
  'body',
  'categoryId',
  'employer',
  'city',
  'skills',
  'kind',
  'otherKinds',
  'internship',
  'amrieh',
] as const;

/** What finds an ad. Terms that people search for count as if written out. */
export function searchTextOf(
  ad: Pick<WrittenAd, (typeof SEARCHED)[number]>,
  categories: CategoryTrees,
): SearchText {
  const kinds = [ad.kind, ...ad.otherKinds];
  const terms = [
    ad.internship && 'کارآموزی',
    ad.amrieh && 'امریه',
    kinds.includes('part') && 'پاره‌وقت',
    kinds.includes('remote') && 'دورکاری',
  ];
  return {
    title: ad.title,
    keywords: [ad.employer, ad.city, ...ad.skills, ...terms.filter((term) => term !== false), HIRING],
    body: ad.body,
    subjects: categories.subjectsOf(ad.categoryId, HIRING),
  };
}

export const jobSearch = defineSearch({
  section: 'job',
  table: 'jobs',
  visible: (ctx) =>
    ctx.db
      .selectFrom('jobs')
      .select(['id', 'logoId', 'publishedAt', ...SEARCHED])
      .where(isOpen(ctx)),
  describe: async (ctx, ad) => ({
    ...searchTextOf(ad, await categoryTrees(ctx)),
    facts: [ad.employer, ad.city],
    imageUrl: ad.logoId && mediaUrl(ad.logoId, 'thumb'),
    publishedAt: ad.publishedAt,
  }),
});
