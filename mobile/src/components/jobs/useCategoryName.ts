import { jobCategoryOf } from '@pargar/contract';
import { shortFieldName } from '@pargar/persian';
import { useCategories } from '../categories/useCategories';
import { fieldOfCategory } from './looks';

/** A sub-field's name, or its field's until the categories have loaded. */
export function useCategoryName(categoryId: string): string {
  const field = fieldOfCategory(categoryId);
  const category = useCategories('job').data?.find(categoryId);
  return category && categoryId !== jobCategoryOf(field) ? category.name : shortFieldName(field);
}
