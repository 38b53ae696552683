import type { SearchSection } from '@pargar/contract';

/** Tools and steel sections are searched on the phone; the rest, on the server. */
export type SearchScope = SearchSection | 'tool';

export interface SearchRequest {
  q?: string;
  scope?: SearchScope;
}
