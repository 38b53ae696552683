import type { Category, CategorySection } from '@pargar/contract';
import type { Context } from '../../context';
import { ApiError } from '../../http/errors';

export interface CategoryTrees {
  /** In display order. */
  all: Category[];
  nameOf(id: string): string;
  /** Refuses, on the field `categoryId`, an id that the section lacks. */
  check(section: CategorySection, id: string): Category;
  /** The ids that a filter on `id` covers: itself and everything below it. */
  within(section: CategorySection, id: string): string[];
  /** Itself, its parent, and so on up. */
  upFrom(id: string): string[];
  /** What people type for this category and those above it: «عمران», «مهندسی عمران», or after `kind`, «جزوه عمران». */
  subjectsOf(id: string, kind: string): string[];
}

function buildTrees(all: Category[]): CategoryTrees {
  const byId = new Map(all.map((category) => [category.id, category]));
  const upFrom = (id?: string | null): string[] => (id ? [id, ...upFrom(byId.get(id)?.parentId)] : []);
  const covered = new Map<string, string[]>(all.map(({ id }) => [id, []]));
  for (const { id } of all) for (const above of upFrom(id)) covered.get(above)?.push(id);
  const check: CategoryTrees['check'] = (section, id) => {
    const category = byId.get(id);
    if (category?.section === section) return category;
    throw new ApiError('invalid_input', `There is no ${section} category "${id}"`, {
      fields: { categoryId: 'not_found' },
    });
  };
  const subjectsOf: CategoryTrees['subjectsOf'] = (id, kind) =>
    upFrom(id).flatMap((each) => {
      const { name = '', field, parentId } = byId.get(each) ?? {};
      const [first = name, ...others] = name.replace(/^نرم‌افزارهای /, '').split(/، | و /);
      const headsField = field && !byId.get(parentId ?? '')?.field;
      return [
        name,
        first,
        `${kind} ${first}`,
        // Of «مکانیک و هوافضا» above it, an item has only the first part for certain.
        ...(each === id ? others : []),
        ...(headsField ? [`مهندسی ${first}`] : []),
      ];
    });
  return {
    all,
    subjectsOf,
    check,
    upFrom,
    nameOf: (id) => byId.get(id)?.name ?? '',
    within: (section, id) => covered.get(check(section, id).id) ?? [],
  };
}

// Only a migration changes categories, so a process reads them once.
let trees: CategoryTrees | undefined;

export async function categoryTrees(ctx: Context): Promise<CategoryTrees> {
  trees ??= buildTrees(await ctx.db.selectFrom('categories').selectAll().orderBy('sort').execute());
  return trees;
}
