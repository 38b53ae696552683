import type { Category } from '@pargar/contract';
import { type FieldId, foldKey, matchesQuery } from '@pargar/persian';

export interface CategoryTree {
  find(id: string | null | undefined): Category | undefined;
  /** `null` gives the roots. */
  childrenOf(id: string | null): Category[];
  /** From its root down to itself. */
  pathTo(id: string | null | undefined): Category[];
  /** The highest categories that belong to the user's own field. */
  own: Category[];
  search(query: string): Category[];
}

export function buildCategoryTree(all: Category[], ownField: FieldId | null): CategoryTree {
  const byId = new Map(all.map((category) => [category.id, category]));
  const find: CategoryTree['find'] = (id) => (id ? byId.get(id) : undefined);
  const pathTo: CategoryTree['pathTo'] = (id) => {
    const category = find(id);
    return category ? [...pathTo(category.parentId), category] : [];
  };
  return {
    find,
    pathTo,
    childrenOf: (id) => all.filter(({ parentId }) => parentId === id),
    own: all.filter(
      ({ field, parentId }) => ownField && field === ownField && find(parentId)?.field !== ownField,
    ),
    search: (query) =>
      all.filter(({ name }) => foldKey(name).includes(foldKey(query)) || matchesQuery(query, name)),
  };
}

export const describePath = (path: Category[]): string => path.map(({ name }) => name).join(' › ');
