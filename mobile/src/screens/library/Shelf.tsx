import type { CategorySection } from '@pargar/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { CategoryChips } from '../../components/categories/CategoryChips';
import { useCategories } from '../../components/categories/useCategories';
import {
  Column,
  type EmptyStateProps,
  type ListState,
  PagedList,
  type PagedListProps,
  Row,
  SectionTitle,
} from '../../components/common';
import { FieldLinks } from '../../components/home/FieldLinks';
import { SearchBar } from '../../components/search/SearchBar';
import { useSettledQuery } from '../../components/search/useSettledQuery';
import { libraryStrings as words } from '../../strings/library';

export interface SegmentProps {
  /** What is typed in the search bar. */
  text: string;
  onTextChange: (text: string) => void;
}

interface ShelfFilters extends SegmentProps {
  /** For the list's route. */
  query: { q?: string; categoryId?: string };
  setCategoryId: (id: string | null) => void;
}

export function useShelfFilters(search: SegmentProps): ShelfFilters {
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const q = useSettledQuery(search.text);
  return { ...search, setCategoryId, query: { q: q || undefined, categoryId: categoryId ?? undefined } };
}

interface Props<Item> extends Pick<PagedListProps<Item>, 'renderItem' | 'columns' | 'bottomSpace'> {
  section: CategorySection;
  list: ListState<Item> & { firstPage?: { correctedQuery?: string } };
  filters: ShelfFilters;
  /** A filter that only this section has. */
  extra?: { chip: ReactNode; active: boolean; clear: () => void };
  searchLabel: string;
  /** Over the search bar. */
  above?: ReactNode;
  besideSearch?: ReactNode;
  /** For a section that holds nothing at all. Its action is also offered above the list. */
  empty: EmptyStateProps;
}

/** One section of the library: its search bar, its categories and its list. */
export function Shelf<Item>({
  section,
  list,
  filters,
  extra,
  searchLabel,
  above,
  besideSearch,
  empty,
  ...rows
}: Props<Item>): ReactElement {
  const { q, categoryId } = filters.query;
  const field = useCategories(section).data?.find(categoryId)?.field;
  const narrowed = Boolean(categoryId) || extra?.active;

  // The filters go first, since the word may well be found without them.
  function widen(): void {
    if (!narrowed) filters.onTextChange('');
    filters.setCategoryId(null);
    extra?.clear();
  }

  const noMatch: EmptyStateProps = {
    icon: 'search-outline',
    hue: 'grey',
    title: words.noMatch,
    hint: words.noMatchHint,
    action: { label: q && narrowed ? words.clearCategory : words.clearFilters, onPress: widen },
  };

  return (
    <PagedList
      {...rows}
      list={list}
      empty={q || narrowed ? noMatch : empty}
      header={
        <>
          {above}
          <Row gap={8} align="start">
            <Column flex>
              <SearchBar
                value={filters.text}
                onChange={filters.onTextChange}
                placeholder={searchLabel}
                correctedQuery={list.firstPage?.correctedQuery}
              />
            </Column>
            {besideSearch}
          </Row>
          <CategoryChips section={section} value={categoryId ?? null} onChange={filters.setCategoryId}>
            {extra?.chip}
          </CategoryChips>
          {field && !q && <FieldLinks field={field} />}
          {list.items.length > 0 && (
            <SectionTitle title={q ? words.results : words.newest} action={empty.action} />
          )}
        </>
      }
    />
  );
}
