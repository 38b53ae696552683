import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { Bounds } from '../../db/tables/jobs';
import { beyondCursor } from '../../http/paging';
import type { Leading } from '../search/service';
import { allOf, type Condition, isPublished, withinBounds } from './filters';

// The planner takes filters to be independent, and they are not: few well-paid ads suit students. Left to
// choose, it would walk the whole list for matches that it wrongly expects at every step. So the query walks
// a fixed stretch, which is enough whenever matches are common, and otherwise gathers them all by an index,
// which is quick because they are not.

/** Among a million ads, a walk that falls short then costs about as much as the gathering after it can. */
const stretchFor = (count: number): number => 1300 * Math.sqrt(count);
/** A long walk is taken only if its first part goes well. */
const TRIAL = { fromCount: 200, share: 0.05 };

export interface Selection {
  bounds: Partial<Bounds>;
  /** Further conditions on the columns that the list indexes hold. */
  conditions: Condition[];
  byPay: boolean;
}

export const keysOf = ({ byPay }: Selection): Expression<unknown>[] =>
  byPay ? [sql`jobs.pay_key`, sql`jobs.seq`] : [sql`jobs.seq`];

export const conditionOf = ({ bounds, conditions }: Selection): Condition =>
  allOf([...withinBounds(bounds), ...conditions]);

/** An array of the `seq` of the selection's first `count` published ads after the cursor. */
function firstSeqs(count: number, selection: Selection, cursor?: string): RawBuilder<unknown> {
  const { traits, ...otherBounds } = selection.bounds;
  const keys = keysOf(selection);
  const remaining = cursor ? allOf([isPublished, beyondCursor(cursor, keys)]) : isPublished;
  const matching = conditionOf(selection);
  const first = (limit: number): RawBuilder<unknown> =>
    sql`order by ${sql.join(keys.map((key) => sql`${key} desc`))} limit ${sql.lit(limit)}`;

  /** Null if it falls short. */
  const walk = (share: number): RawBuilder<unknown> => {
    const [wanted, stretch] = [Math.ceil(count * share), Math.ceil(stretchFor(count) * share)];
    return sql`(select array_agg(seq) from (
      select seq from (select * from jobs where ${remaining} ${first(stretch)}) as jobs where ${matching} ${first(wanted)}
    ) as walked having count(*) = ${sql.lit(wanted)})`;
  };
  const walked =
    count < TRIAL.fromCount ? walk(1) : sql`case when ${walk(TRIAL.share)} is not null then ${walk(1)} end`;

  // Beginners' ads are many, yet far down in the order of pay, so there each value of traits gives only its best.
  const gathered =
    selection.byPay && traits
      ? sql`unnest(${traits}::smallint[]) as accepted, lateral (
          select seq, pay_key from jobs
          where ${remaining} and traits = accepted and ${conditionOf({ ...selection, bounds: otherBounds })}
          ${first(count)})`
      : sql`(select seq, pay_key from jobs where ${remaining} and ${matching} offset 0)`;

  return sql`coalesce(${walked}, array(select seq from ${gathered} as jobs ${first(count)}))`;
}

const among = (seqs: Expression<unknown>): Condition =>
  sql`${isPublished} and jobs.seq = any(${seqs}::bigint[])`;

export const amongFirst = (count: number, selection: Selection, cursor?: string): Condition =>
  among(firstSeqs(count, selection, cursor));

/** A search asks again for each rank of its matches, and mostly the earlier answer will do. */
export function leadingAds({ db }: Context, selection: Selection): Leading {
  let last: { cursor?: string; asked: number; seqs: string; found: number } | undefined;
  return async (asked, cursor) => {
    if (!last || last.cursor !== cursor || (last.found === last.asked && last.asked < asked)) {
      const picked = await db
        .selectFrom(sql`(select ${firstSeqs(asked, selection, cursor)} as seqs offset 0)`.as('picked'))
        .select([sql<string>`seqs::text`.as('seqs'), sql<number>`cardinality(seqs)`.as('found')])
        .executeTakeFirstOrThrow();
      last = { ...picked, cursor, asked };
    }
    // In a subquery, so that the planner does not weigh each of thousands of values.
    return { rows: among(sql`(select ${last.seqs}::bigint[])`), areAll: last.found < last.asked };
  };
}
