import type { ReviewFlag, SubmissionStatus } from '@pargar/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import { fraudSigns } from './fraudSigns';

const TWINS_SHOWN = 2;

interface Twin {
  name: string;
  status: SubmissionStatus;
  ownerId: string;
}

const standing = {
  pending: 'در انتظار بررسی',
  published: 'منتشرشده',
  rejected: 'ردشده',
  withdrawn: 'برداشته‌شده',
};

function flagsById(
  items: { id: string; ownerId: string; text: string; twins: Twin[] }[],
): Map<string, ReviewFlag[]> {
  return new Map(
    items.map(({ id, ownerId, text, twins }) => {
      const duplicates = twins.map((twin): ReviewFlag => {
        const sender = twin.ownerId === ownerId ? 'همین فرستنده' : 'فرستنده‌ای دیگر';
        return { code: 'duplicate', detail: `«${twin.name}» از ${sender}، ${standing[twin.status]}` };
      });
      return [id, [...fraudSigns(text), ...duplicates]];
    }),
  );
}

/** A likely duplicate has the same title, employer and city, or the same description, however they are spelt. */
export async function flagJobs({ db }: Context, ids: string[]): Promise<Map<string, ReviewFlag[]>> {
  const ads = db
    .selectFrom('jobs')
    .select(({ selectFrom }) => [
      'id',
      'ownerId',
      sql<string>`concat_ws('، ', title, employer, city, salary_text, array_to_string(skills, '، '), body)`.as(
        'text',
      ),
      jsonArrayFrom(
        selectFrom('jobs as twin')
          .select([
            sql<string>`twin.title || '، ' || twin.employer`.as('name'),
            'twin.status',
            'twin.ownerId',
          ])
          .where(
            sql<boolean>`twin.status <> 'withdrawn' and (twin.heading_hash = jobs.heading_hash or twin.body_hash = jobs.body_hash)`,
          )
          .whereRef('twin.id', '<>', 'jobs.id')
          .limit(TWINS_SHOWN),
      ).as('twins'),
    ])
    .where('id', 'in', ids);
  return flagsById(await ads.execute());
}

/** A second profile by one name may be someone passing as that employer. */
export async function flagEmployers({ db }: Context, ids: string[]): Promise<Map<string, ReviewFlag[]>> {
  const profiles = db
    .selectFrom('employers')
    .select(({ selectFrom }) => [
      'id',
      'ownerId',
      sql<string>`concat_ws('، ', title, description)`.as('text'),
      jsonArrayFrom(
        selectFrom('employers as twin')
          .select(['twin.title as name', 'twin.status', 'twin.ownerId'])
          .whereRef('twin.nameKey', '=', 'employers.nameKey')
          .whereRef('twin.id', '<>', 'employers.id')
          .limit(TWINS_SHOWN),
      ).as('twins'),
    ])
    .where('id', 'in', ids);
  return flagsById(await profiles.execute());
}
