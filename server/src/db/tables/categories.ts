import type { Category } from '@pargar/contract';

export interface CategoryTables {
  categories: Category;
}
