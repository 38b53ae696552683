import { z } from 'zod';
import { limits } from './limits';
import { type Page, pageOf, pageQuery } from './paging';
import { defineRoute } from './route';
import { anyText, id, timestamp } from './values';

/** In the order that results are shown. */
export const searchSections = ['job', 'material', 'video', 'magazine', 'product', 'person', 'group'] as const;
export type SearchSection = (typeof searchSections)[number];

const queryText = anyText(limits.searchLength);
/** What was searched instead, when the query as typed found nothing. */
const correctedQuery = z.string().optional();

/** The query of a list that can be searched. An empty `q` filters nothing. */
export const searchableQuery = pageQuery.extend({ q: queryText.optional() });
export type SearchableQuery = z.infer<typeof searchableQuery>;

export interface SearchedPage<Item> extends Page<Item> {
  correctedQuery?: string;
}

export function searchedPageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<ReturnType<typeof pageOf<Item>>['shape'] & { correctedQuery: typeof correctedQuery }> {
  return z.object({ ...pageOf(item).shape, correctedQuery });
}

/** A result from any section. */
const searchHit = z.object({
  id,
  title: z.string(),
  /** Short facts for the line under the title, such as an employer and a city. */
  facts: z.array(z.string()),
  /** The passage that matched, when the title and facts do not show why. */
  excerpt: z.string().nullable(),
  imageUrl: z.string().nullable(),
  publishedAt: timestamp.nullable(),
});
export type SearchHit = z.infer<typeof searchHit>;

const searchQuery = pageQuery.extend({ q: queryText, section: z.enum(searchSections).optional() });
export type SearchQuery = z.infer<typeof searchQuery>;

const searchGroup = pageOf(searchHit).extend({ section: z.enum(searchSections) });
export type SearchGroup = z.infer<typeof searchGroup>;

/** A section with no results has no group. A group's cursor is followed with its `section`. */
const searchResults = z.object({ groups: z.array(searchGroup), correctedQuery });
export type SearchResults = z.infer<typeof searchResults>;

export const searchRoutes = {
  search: defineRoute({
    method: 'GET',
    path: '/search',
    access: 'guest',
    query: searchQuery,
    reply: searchResults,
  }),
  /** One group alone, in the shape of any other list. */
  section: defineRoute({
    method: 'GET',
    path: '/search/:section',
    access: 'guest',
    params: z.object({ section: z.enum(searchSections) }),
    query: searchQuery.omit({ section: true }),
    reply: searchedPageOf(searchHit),
  }),
};
