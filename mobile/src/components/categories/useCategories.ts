import { categoryRoutes, type CategorySection } from '@pargar/contract';
import { useMemo } from 'react';
import type { LoadState } from '../../hooks/useLoadState';
import { useRead } from '../../hooks/useRead';
import { usePreferences } from '../../hooks/useStore';
import { buildCategoryTree, type CategoryTree } from './categoryTree';

export function useCategories(section: CategorySection): LoadState<CategoryTree> {
  const { data, ...state } = useRead(categoryRoutes.list, { query: { section } }, { stable: true });
  const { field } = usePreferences();
  return { ...state, data: useMemo(() => data && buildCategoryTree(data.items, field), [data, field]) };
}
