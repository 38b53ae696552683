import type { PersonSummary, SearchableQuery, SearchedPage } from '@pargar/contract';
import type { Context } from '../../context';
import type { SignedInUser } from '../../http/access';
import { mapPage } from '../../http/paging';
import { defineSearch } from '../search/service';
import { reachableBy, selectPeople, toPerson } from './profiles';

/** Suggestions come from the authors of this many of the newest posts. */
const RECENT_POSTS = 500;
const KEYS = ['users.createdAt', 'users.id'] as const;

const findable: typeof selectPeople = (ctx, viewer) =>
  selectPeople(ctx, viewer).where('suspendedAt', 'is', null).where(reachableBy(viewer));

const personSearch = defineSearch({
  section: 'person',
  table: 'users',
  keys: [...KEYS],
  visible: findable,
  describe: (_ctx, row) => ({ title: row.displayName, body: row.bio, imageUrl: toPerson(row).avatarUrl }),
});

/** Only a member who has a name can be found. */
export function indexPerson(ctx: Context, user: { id: string; displayName: string }): Promise<void> {
  return user.displayName ? personSearch.add(ctx, user) : personSearch.remove(ctx, user);
}

export async function findPeople(
  ctx: Context,
  viewer: SignedInUser | null,
  query: SearchableQuery,
): Promise<SearchedPage<PersonSummary>> {
  const people = findable(ctx, viewer);
  if (query.q) return mapPage(await personSearch.page(ctx, people, query, [...KEYS]), toPerson);

  const recent = ctx.db
    .selectFrom('posts')
    .select(['authorId', 'seq'])
    .orderBy('seq', 'desc')
    .limit(RECENT_POSTS);
  const authors = ctx.db
    .selectFrom(recent.as('recent'))
    .select((eb) => ['authorId', eb.fn.max('seq').as('newest')])
    .where('authorId', 'is distinct from', viewer?.id ?? null)
    .groupBy('authorId');
  const rows = await people
    .innerJoin(authors.as('authors'), 'authors.authorId', 'users.id')
    .orderBy('authors.newest', 'desc')
    .limit(query.limit)
    .execute();
  return { items: rows.map(toPerson), nextCursor: null };
}
