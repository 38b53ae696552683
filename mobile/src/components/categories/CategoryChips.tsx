import type { Category, CategorySection } from '@pargar/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { categoryStrings as words } from '../../strings/categories';
import { Chip, ChipRail } from '../common';
import { CategorySheet } from './CategorySheet';
import type { CategoryTree } from './categoryTree';
import { useCategories } from './useCategories';

interface Props {
  section: CategorySection;
  value: string | null;
  onChange: (id: string | null) => void;
  /** Chips of other filters. */
  children?: ReactNode;
}

/** The next steps from a choice: down if there is a way, and otherwise sideways. */
function nextChoices(tree: CategoryTree, chosen: Category | undefined): Category[] {
  if (!chosen) return [...new Set([...tree.own, ...tree.childrenOf(null)])];
  const below = tree.childrenOf(chosen.id);
  return below.length > 0 ? below : tree.childrenOf(chosen.parentId).filter((sibling) => sibling !== chosen);
}

/** Filters a list by category: a rail that walks down the tree, and a chip that opens all of it. */
export function CategoryChips({ section, value, onChange, children }: Props): ReactElement {
  const tree = useCategories(section).data;
  const [open, setOpen] = useState(false);
  const chosen = tree?.find(value);
  return (
    <>
      {/* A new choice is a new rail, scrolled to its start. */}
      <ChipRail key={value}>
        <Chip icon="list-outline" label={words.browse} onPress={() => setOpen(true)} />
        {chosen && <Chip selected label={chosen.name} endIcon="close" onPress={() => onChange(null)} />}
        {children}
        {tree &&
          nextChoices(tree, chosen).map((category) => (
            <Chip
              key={category.id}
              label={category.name}
              icon={tree.own.includes(category) ? 'school-outline' : undefined}
              tinted={tree.own.includes(category)}
              selected={false}
              onPress={() => onChange(category.id)}
            />
          ))}
      </ChipRail>
      <CategorySheet
        filter
        section={section}
        open={open}
        onClose={() => setOpen(false)}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
