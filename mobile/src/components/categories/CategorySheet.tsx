import type { Category, CategorySection } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { styled } from 'styled-components/native';
import { categoryStrings as words } from '../../strings/categories';
import { kitStrings } from '../../strings/kit';
import {
  Column,
  EmptyState,
  Icon,
  Loaded,
  OptionRow,
  Row,
  SearchField,
  SectionTitle,
  Sheet,
  Tap,
  Text,
} from '../common';
import { type CategoryTree, describePath } from './categoryTree';
import { useCategories } from './useCategories';

const MOST_MATCHES = 30;

interface Choice {
  value: string | null | undefined;
  onChange: (id: string | null) => void;
  /** It chooses a filter: "all" is offered, and a parent stands for everything below it. */
  filter?: boolean;
}

interface BranchProps extends Choice {
  tree: CategoryTree;
  category: Category;
}

function Branch({ category, ...shared }: BranchProps): ReactElement {
  const { tree, value, onChange, filter } = shared;
  const { id, name } = category;
  const holdsChoice = tree.pathTo(value).includes(category);
  const [open, setOpen] = useState(holdsChoice);
  const children = tree.childrenOf(id);
  const option = (label: string): ReactElement => (
    <OptionRow label={label} selected={id === value} onPress={() => onChange(id)} />
  );
  if (children.length === 0) return option(name);
  return (
    <>
      <Tap aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row gap={8} padX={4} padY={12}>
          <Text variant="strong" tone={holdsChoice ? 'blue' : 'text'} flex>
            {name}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
        </Row>
      </Tap>
      {open && (
        <Nested>
          {option(filter ? words.allOf(name) : words.generalOf(name))}
          {children.map((child) => (
            <Branch key={child.id} {...shared} category={child} />
          ))}
        </Nested>
      )}
    </>
  );
}

function WholeTree(props: Choice & { tree: CategoryTree }): ReactElement {
  const { tree, value, onChange, filter } = props;
  return (
    <>
      {tree.own.length > 0 && (
        <>
          <SectionTitle title={words.ownField} />
          {tree.own.map((category) => (
            <Branch key={category.id} {...props} category={category} />
          ))}
          <SectionTitle title={words.allCategories} />
        </>
      )}
      {filter && <OptionRow label={words.all} selected={!value} onPress={() => onChange(null)} />}
      {tree
        .childrenOf(null)
        .filter((root) => !tree.own.includes(root))
        .map((root) => (
          <Branch key={root.id} {...props} category={root} />
        ))}
    </>
  );
}

function Matches({
  tree,
  query,
  value,
  onChange,
}: Choice & { tree: CategoryTree; query: string }): ReactElement {
  const matches = tree.search(query).slice(0, MOST_MATCHES);
  return (
    <>
      {matches.map(({ id, name, parentId }) => (
        <OptionRow
          key={id}
          label={name}
          hint={describePath(tree.pathTo(parentId))}
          selected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
      {matches.length === 0 && (
        <EmptyState
          icon="search-outline"
          hue="grey"
          title={kitStrings.noMatch}
          hint={kitStrings.noMatchHint}
        />
      )}
    </>
  );
}

interface Props extends Choice {
  section: CategorySection;
  title?: string;
  open: boolean;
  onClose: () => void;
}

/** A section's category tree, to browse or search, with the user's own field on top. */
export function CategorySheet({
  section,
  title = words.title,
  open,
  onClose,
  ...given
}: Props): ReactElement {
  const categories = useCategories(section);
  const [query, setQuery] = useState('');

  function close(): void {
    setQuery('');
    onClose();
  }

  const choice: Choice = {
    ...given,
    onChange(id) {
      close();
      given.onChange(id);
    },
  };

  return (
    <Sheet
      open={open}
      onClose={close}
      title={title}
      tall
      gap={2}
      sticky={<SearchField value={query} onChange={setQuery} placeholder={words.search} />}
    >
      <Loaded query={categories} skeleton="rows">
        {(tree) =>
          query.trim() ? (
            <Matches {...choice} tree={tree} query={query} />
          ) : (
            <WholeTree {...choice} tree={tree} />
          )
        }
      </Loaded>
    </Sheet>
  );
}

const Nested = styled(Column)`
  margin-inline-start: 8px;
  padding-inline-start: 14px;
  border-start-width: 2px;
  border-color: ${({ theme }) => theme.colors.border};
`;
