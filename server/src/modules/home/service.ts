import { type Home, type HomeQuery, type JobCriteria, type JobSummary, jobsWithin } from '@pargar/contract';
import type { Context } from '../../context';
import { countJobs, latestMovedApplication, newestJobs } from '../jobs/service';
import { listMagazines } from '../magazines/service';
import { listMaterials } from '../materials/service';
import { unpaidOrderOf } from '../orders/service';
import { listProducts } from '../products/service';
import { waitingQuoteOf } from '../services/service';
import { listVideos } from '../videos/service';

const FIELD_ROWS = 3;
const NEWEST_ROWS = 2;
const RAIL_CARDS = 6;

function besides<Item extends { id: string }>(shown: Item[], items: Item[]): Item[] {
  return items.filter((item) => !shown.some(({ id }) => id === item.id));
}

async function freshJobsFor(ctx: Context, query: HomeQuery): Promise<Home['freshJobs']> {
  const scope = { field: query.field ?? null, placeCode: query.placeCode ?? null };
  const count = await countJobs(ctx, { ...jobsWithin(scope), days: 1 });
  if (count > 0 || (!scope.field && !scope.placeCode)) return { count, ...scope };
  return freshJobsFor(ctx, scope.placeCode ? { field: query.field } : {});
}

/** The field's newest ads, those in the user's city and, for a student, those open to students first. */
async function fieldJobsFor(ctx: Context, { field, standing, placeCode }: HomeQuery): Promise<JobSummary[]> {
  if (!field) return [];
  const narrowings: JobCriteria[] = [
    ...(placeCode ? [{ placeCode: [placeCode] }] : []),
    ...(standing === 'student' ? [{ student: true }] : []),
    {},
  ];
  const found: JobSummary[] = [];
  for (const narrowing of narrowings) {
    found.push(
      ...besides(found, await newestJobs(ctx, { ...jobsWithin({ field }), ...narrowing }, FIELD_ROWS)),
    );
    if (found.length >= FIELD_ROWS) break;
  }
  return found.slice(0, FIELD_ROWS);
}

type Ongoing = Pick<Home, 'movedApplication' | 'unpaidOrder' | 'waitingQuote'>;

async function ongoingFor(ctx: Context, userId: string | undefined): Promise<Ongoing> {
  const [movedApplication, unpaidOrder, waitingQuote] = userId
    ? await Promise.all([
        latestMovedApplication(ctx, userId),
        unpaidOrderOf(ctx, userId),
        waitingQuoteOf(ctx, userId),
      ])
    : [null, null, null];
  return { movedApplication, unpaidOrder, waitingQuote };
}

export async function getHome(ctx: Context, userId: string | undefined, query: HomeQuery): Promise<Home> {
  const { field } = query;
  const [freshJobs, fieldJobs, fieldMaterials, jobs, materials, videos, magazines, products, ongoing] =
    await Promise.all([
      freshJobsFor(ctx, query),
      fieldJobsFor(ctx, query),
      field ? listMaterials(ctx, { field, limit: FIELD_ROWS }).then(({ items }) => items) : [],
      newestJobs(ctx, {}, FIELD_ROWS + NEWEST_ROWS),
      listMaterials(ctx, { limit: FIELD_ROWS + NEWEST_ROWS }),
      listVideos(ctx, { limit: NEWEST_ROWS }),
      listMagazines(ctx, { limit: RAIL_CARDS }),
      listProducts(ctx, { limit: RAIL_CARDS }),
      ongoingFor(ctx, userId),
    ]);

  return {
    freshJobs,
    fieldJobs,
    fieldMaterials,
    jobs: besides(fieldJobs, jobs).slice(0, NEWEST_ROWS),
    materials: besides(fieldMaterials, materials.items).slice(0, NEWEST_ROWS),
    videos: videos.items,
    magazines: magazines.items,
    products: products.items,
    ...ongoing,
  };
}
