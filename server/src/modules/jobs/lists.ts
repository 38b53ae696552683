import {
  activeFilters,
  jobCategoryOf,
  type JobCounts,
  type JobCriteria,
  jobLimits,
  type JobQuery,
  type JobSummary,
  type Page,
  type PageQuery,
  type SearchedPage,
  withoutFilter,
} from '@pargar/contract';
import { type SelectQueryBuilder, type Simplify, sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import type { Slots } from '../../db/fixedQuery';
import type { Tables } from '../../db/tables';
import type { JobRow } from '../../db/tables/jobs';
import { fixedList, keysetPage, mapPage } from '../../http/paging';
import { categoryTrees } from '../categories/service';
import {
  boundsOf,
  type Condition,
  hasDaysLeft,
  inCategory,
  isOpen,
  isOpenOn,
  isPublished,
  publishedWithin,
  today,
} from './filters';
import { amongFirst, conditionOf, keysOf, leadingAds, type Selection } from './picking';
import { LISTED, toSummary } from './replies';
import { jobSearch } from './search';

/** Starts the cursors of what follows the seeker's own field. */
const OTHER_FIELDS = '~';
const SIMILAR = { shown: 3, considered: 40 };

/** Ads with certain columns: all of them, and the page of the newest open ones that most requests ask for. */
interface AdList<Row> {
  all(db: Db): SelectQueryBuilder<Tables, 'jobs', Row>;
  newest(db: Db, page: PageQuery, values: { day: string }): Promise<Page<Simplify<Row>>>;
}

function adList<Row>(all: AdList<Row>['all']): AdList<Row> {
  const newest = fixedList(
    (db: Db, slot: Slots<{ day: string }>) => all(db).where(isOpenOn(slot('day'))),
    ['seq'],
  );
  return { all, newest };
}

const shownAds = adList((db) => db.selectFrom('jobs').select(LISTED));
const countedAds = adList((db) => db.selectFrom('jobs').select('seq'));

async function pageOfAds<Row>(
  ctx: Context,
  list: AdList<Row>,
  query: JobQuery,
  also: Condition[] = [],
): Promise<SearchedPage<Simplify<Row>>> {
  const { q, days, sort, cursor, limit } = query;
  const bounds = await boundsOf(ctx, query);
  const narrowing = days === undefined ? also : [...also, publishedWithin(ctx, days)];
  const isFiltered = narrowing.length > 0 || Object.values(bounds).some((bound) => bound !== null);
  if (!isFiltered && !q && sort !== 'pay') return list.newest(ctx.db, query, { day: today(ctx) });

  const ads = list.all(ctx.db);
  const selection: Selection = {
    bounds,
    conditions: [...narrowing, hasDaysLeft(ctx)],
    byPay: sort === 'pay',
  };
  const keys = keysOf(selection);
  if (q) {
    const filtered = ads.where(isPublished).where(conditionOf(selection));
    return jobSearch.page(ctx, filtered, query, selection.byPay ? keys : ['seq'], {
      ranked: sort === 'relevance',
      leading: isFiltered ? leadingAds(ctx, selection) : undefined,
    });
  }
  return keysetPage(
    ads.where(isFiltered ? amongFirst(limit + 1, selection, cursor) : isOpen(ctx)),
    query,
    keys,
  );
}

async function summaries(
  ctx: Context,
  query: JobQuery,
  also?: Condition[],
): Promise<SearchedPage<JobSummary>> {
  return mapPage(await pageOfAds(ctx, shownAds, query, also), toSummary);
}

async function ownFieldFirst(ctx: Context, query: JobQuery, categoryId: string): Promise<Page<JobSummary>> {
  const isPastOwn = query.cursor?.startsWith(OTHER_FIELDS);
  const own = isPastOwn ? { items: [], nextCursor: null } : await summaries(ctx, { ...query, categoryId });
  const limit = query.limit - own.items.length;
  if (limit === 0) return { ...own, nextCursor: own.nextCursor ?? OTHER_FIELDS };

  const cursor = isPastOwn ? query.cursor?.slice(OTHER_FIELDS.length) : undefined;
  const others = await summaries(ctx, { ...query, cursor, limit }, [sql`not ${inCategory(categoryId)}`]);
  return {
    items: [...own.items, ...others.items],
    nextCursor: others.nextCursor && OTHER_FIELDS + others.nextCursor,
  };
}

export function listJobs(ctx: Context, query: JobQuery): Promise<SearchedPage<JobSummary>> {
  const { field, sort, q, categoryId } = query;
  return field && sort === 'relevance' && !q && !categoryId
    ? ownFieldFirst(ctx, query, jobCategoryOf(field))
    : summaries(ctx, query);
}

export async function newestJobs(ctx: Context, criteria: JobCriteria, limit: number): Promise<JobSummary[]> {
  return (await summaries(ctx, { ...criteria, sort: 'newest', limit })).items;
}

/** One more than `jobLimits.counted` stands for any larger number. */
export async function countJobs(ctx: Context, criteria: JobCriteria): Promise<number> {
  const query = { ...criteria, sort: 'newest', limit: jobLimits.counted } as const;
  const { items, nextCursor } = await pageOfAds(ctx, countedAds, query);
  return items.length + (nextCursor ? 1 : 0);
}

export async function countWithAdvice(ctx: Context, criteria: JobCriteria): Promise<JobCounts> {
  const count = await countJobs(ctx, criteria);
  const without: JobCounts['without'] = [];
  // One after another, so that one request never takes every connection.
  for (const filter of count > 0 ? [] : activeFilters(criteria)) {
    without.push({ filter, count: await countJobs(ctx, withoutFilter(criteria, filter)) });
  }
  return { count, without: without.filter((each) => each.count > 0).sort((a, b) => b.count - a.count) };
}

/** Of the field's newest ads, those that share the sub-field or the place. */
export async function similarJobs(
  ctx: Context,
  ad: Pick<JobRow, 'id' | 'categoryId' | 'placeKey'>,
): Promise<JobSummary[]> {
  const categoryId = (await categoryTrees(ctx)).upFrom(ad.categoryId).at(-1);
  const rows = await ctx.db
    .selectFrom('jobs')
    .select(LISTED)
    .where(
      amongFirst(SIMILAR.considered, {
        bounds: { categoryId },
        conditions: [hasDaysLeft(ctx)],
        byPay: false,
      }),
    )
    .where('id', '<>', ad.id)
    .orderBy(sql`(category_id = ${ad.categoryId})::int + (place_key = ${ad.placeKey})::int`, 'desc')
    .orderBy('seq', 'desc')
    .limit(SIMILAR.shown)
    .execute();
  return rows.map(toSummary);
}

export async function listEmployerJobs(
  ctx: Context,
  employerId: string,
  page: PageQuery,
): Promise<Page<JobSummary>> {
  const ads = ctx.db
    .selectFrom('jobs')
    .select(LISTED)
    .where('employerId', '=', employerId)
    .where(isOpen(ctx));
  return mapPage(await keysetPage(ads, page, ['seq']), toSummary);
}
